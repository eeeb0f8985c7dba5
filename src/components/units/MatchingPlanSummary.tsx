import type { MatchingPlan } from '@moftah/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { formatNumber } from '@/lib/numbers';
import { joinParts } from '@/lib/text';
import { radius, spacing, tones } from '@/theme';

/** What the client pays for a unit on the plan that fits their limits. */
export function MatchingPlanSummary({ plan }: { plan: MatchingPlan }): ReactNode {
  const { t } = useTranslation();
  const hasInstalments = plan.years > 0;
  return (
    <View style={styles.summary}>
      <AppText weight="semibold" color="brand">
        {joinParts([
          t('plan.downPaymentAmount', { amount: formatNumber(plan.downPaymentEgp) }),
          hasInstalments &&
            t('instalmentSearch.monthlyAmount', {
              amount: formatNumber(plan.monthlyInstalmentEgp),
            }),
        ])}
      </AppText>
      <AppText variant="footnote" color="onTint">
        {joinParts([
          plan.name,
          hasInstalments && t('plan.years', { count: plan.years }),
          plan.laterExtrasEgp > 0 &&
            t('instalmentSearch.laterExtras', { amount: formatNumber(plan.laterExtrasEgp) }),
          t('instalmentSearch.total', { amount: formatNumber(plan.totalEgp) }),
        ])}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.thumbnail,
    backgroundColor: tones.info.surface,
  },
});
