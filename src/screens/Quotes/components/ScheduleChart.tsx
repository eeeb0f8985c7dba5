import type { Payment } from '@moftah/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { isRightToLeft } from '@/i18n';
import { formatMonth } from '@/lib/dates';
import { colors, globalStyles, spacing } from '@/theme';

const VIEW_BOX_WIDTH = 320;
const CHART_HEIGHT = 64;
const MIN_BAR_HEIGHT = 3;
const BAR_WIDTH_RATIO = 0.72;

/** One bar per payment, in order of due date, with a height proportional to its amount. */
export function ScheduleChart({ payments }: { payments: Payment[] }): ReactNode {
  const { t } = useTranslation();
  const maxAmountEgp = Math.max(...payments.map((payment) => payment.amountEgp));
  const barSpacing = VIEW_BOX_WIDTH / (payments.length - 1 + BAR_WIDTH_RATIO);
  const paymentsFromLeft = isRightToLeft() ? [...payments].reverse() : payments;
  const [start, end] = [payments[0], payments.at(-1)].map((payment) =>
    payment?.dueDate ? formatMonth(payment.dueDate) : t('schedule.onDelivery'),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t('schedule.chartLabel', { start, end })}
      style={styles.chart}
    >
      <Svg
        width="100%"
        height={CHART_HEIGHT}
        viewBox={`0 0 ${VIEW_BOX_WIDTH} ${CHART_HEIGHT}`}
        preserveAspectRatio="none"
      >
        {paymentsFromLeft.map(({ kind, amountEgp }, index) => {
          const height = Math.max((amountEgp / maxAmountEgp) * CHART_HEIGHT, MIN_BAR_HEIGHT);
          return (
            <Rect
              key={index}
              x={index * barSpacing}
              y={CHART_HEIGHT - height}
              width={barSpacing * BAR_WIDTH_RATIO}
              height={height}
              rx={2}
              fill={kind === 'instalment' ? colors.primary.soft : colors.primary.default}
            />
          );
        })}
      </Svg>
      <View style={globalStyles.rowBetween}>
        <AppText variant="footnote" color="secondary">
          {start}
        </AppText>
        <AppText variant="footnote" color="secondary">
          {end}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ chart: { gap: spacing.sm, marginVertical: spacing.xs } });
