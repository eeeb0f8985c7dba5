import type { Payment } from '@moftah/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect, type RectProps } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { isRightToLeft } from '@/i18n';
import { formatMonth } from '@/lib/dates';
import { colors, globalStyles, spacing } from '@/theme';

const VIEW_BOX_WIDTH = 320;
const CHART_HEIGHT = 64;
const MIN_BAR_HEIGHT = 3;
const BAR_GAP_RATIO = 0.28;
// Among more bars than this, those of one-off payments stop narrowing, so that they stay visible.
const MAX_EQUAL_BAR_COUNT = 40;

function layOutBars(paymentsFromLeft: Payment[]): RectProps[] {
  const maxAmountEgp = Math.max(...paymentsFromLeft.map((payment) => payment.amountEgp));
  const oneOffWeight = Math.max(paymentsFromLeft.length / MAX_EQUAL_BAR_COUNT, 1);
  const getWeight = ({ kind }: Payment): number => (kind === 'instalment' ? 1 : oneOffWeight);
  const totalWeight = paymentsFromLeft.reduce((sum, payment) => sum + getWeight(payment), 0);
  const columnWidth = VIEW_BOX_WIDTH / (totalWeight - BAR_GAP_RATIO);

  const bars: RectProps[] = [];
  let x = 0;
  for (const payment of paymentsFromLeft) {
    const height = Math.max((payment.amountEgp / maxAmountEgp) * CHART_HEIGHT, MIN_BAR_HEIGHT);
    const width = (getWeight(payment) - BAR_GAP_RATIO) * columnWidth;
    const fill = payment.kind === 'instalment' ? colors.primary.soft : colors.primary.default;
    bars.push({ x, y: CHART_HEIGHT - height, width, height, fill });
    x += getWeight(payment) * columnWidth;
  }
  return bars;
}

/** One bar per payment, in order of due date, with a height proportional to its amount. */
export function ScheduleChart({ payments }: { payments: Payment[] }): ReactNode {
  const { t } = useTranslation();
  const bars = layOutBars(isRightToLeft() ? [...payments].reverse() : payments);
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
        {bars.map((bar, index) => (
          <Rect key={index} rx={2} {...bar} />
        ))}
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
