import type { Earnings } from '@moftah/api-client';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Overline } from '@/components/Overline';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { PAYOUT_STEPS } from '@/lib/deals';
import { formatEgp, formatNumber } from '@/lib/numbers';
import { globalStyles, spacing } from '@/theme';

interface EarningsTotalsCardProps {
  /** Dashes stand in for the totals until they have loaded. */
  earnings: Earnings | undefined;
  onPress?: () => void;
}

export function EarningsTotalsCard({ earnings, onPress }: EarningsTotalsCardProps): ReactNode {
  const { t } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <Card onPress={onPress} style={[globalStyles.row, styles.card]}>
      <View style={[globalStyles.rowWrap, globalStyles.fill]}>
        {PAYOUT_STEPS.map((status) => {
          const label = t(`payout.status.${status}`);
          const totalEgp = earnings?.[`${status}Egp`];
          const isLoaded = totalEgp !== undefined;
          return (
            <View
              key={status}
              accessible={!onPress}
              aria-label={isLoaded ? `${label}: ${formatEgp(totalEgp)}` : label}
              style={styles.total}
            >
              <Overline>{label}</Overline>
              <AppText
                variant={isNarrowWindow ? 'title' : 'section'}
                weight="bold"
                color={status === 'paid' ? 'success' : 'primary'}
              >
                {isLoaded ? formatNumber(totalEgp) : '–'}
              </AppText>
              <AppText variant="footnote" color="secondary">
                {t('earnings.currency')}
              </AppText>
            </View>
          );
        })}
      </View>
      {onPress && <Icon icon={ChevronRight} size={18} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.md, paddingEnd: spacing.sm },
  total: { flexGrow: 1 },
});
