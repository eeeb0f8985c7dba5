import type { MonthlyEarnings } from '@moftah/api-client';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Overline } from '@/components/Overline';
import { TextButton } from '@/components/TextButton';
import { formatInCairo, formatMonth } from '@/lib/dates';
import { formatCompactNumber, formatEgp } from '@/lib/numbers';
import { colors, globalStyles, radius, spacing } from '@/theme';

const VISIBLE_MONTH_COUNT = 6;
const MAX_BAR_HEIGHT = 96;
const LABELS_HEIGHT = 48;

/** Shows the later half of months, or the earlier half on request, on one scale. */
export function EarningsChart({ months }: { months: MonthlyEarnings[] }): ReactNode {
  const { t } = useTranslation();
  const [isShowingEarlier, setIsShowingEarlier] = useState(false);
  const visibleMonths = isShowingEarlier
    ? months.slice(0, VISIBLE_MONTH_COUNT)
    : months.slice(-VISIBLE_MONTH_COUNT);
  const maxPaidEgp = Math.max(...months.map((month) => month.paidEgp));

  return (
    <Card>
      <View style={globalStyles.rowBetween}>
        <Overline role="heading">{t('earnings.paidByMonth')}</Overline>
        <TextButton
          label={isShowingEarlier ? t('earnings.laterMonths') : t('earnings.earlierMonths')}
          icon={isShowingEarlier ? ChevronRight : ChevronLeft}
          onPress={() => setIsShowingEarlier(!isShowingEarlier)}
        />
      </View>
      <View style={styles.plot}>
        {visibleMonths.map((month) => (
          <MonthColumn key={month.month} {...month} maxPaidEgp={maxPaidEgp} />
        ))}
      </View>
    </Card>
  );
}

function MonthColumn({
  month,
  paidEgp,
  maxPaidEgp,
}: MonthlyEarnings & { maxPaidEgp: number }): ReactNode {
  return (
    <View
      accessible
      aria-label={`${formatMonth(month)}: ${formatEgp(paidEgp)}`}
      style={styles.column}
    >
      {paidEgp > 0 ? (
        <>
          <AppText variant="label" align="center">
            {formatCompactNumber(paidEgp)}
          </AppText>
          <View style={[styles.bar, { height: (paidEgp / maxPaidEgp) * MAX_BAR_HEIGHT }]} />
        </>
      ) : (
        <View style={[styles.bar, styles.emptyBar]} />
      )}
      <AppText variant="footnote" color="secondary" numberOfLines={1} adjustsFontSizeToFit>
        {formatInCairo(month, 'MMM')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { minHeight: MAX_BAR_HEIGHT + LABELS_HEIGHT, flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  bar: {
    width: '60%',
    minHeight: 4,
    borderRadius: radius.badge,
    backgroundColor: colors.accent.success,
  },
  emptyBar: { backgroundColor: colors.background.track },
});
