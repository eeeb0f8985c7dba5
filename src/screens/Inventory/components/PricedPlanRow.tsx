import type { PricedPlan } from '@moftah/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListRow } from '@/components/ListRow';
import { formatEgp, formatPercent } from '@/lib/numbers';
import { formatPlanTerms } from '@/lib/plans';
import { joinParts } from '@/lib/text';

export function PricedPlanRow({ plan }: { plan: PricedPlan }): ReactNode {
  const { t } = useTranslation();
  const hasInstalments = plan.instalmentCount > 0;
  return (
    <ListRow
      title={formatPlanTerms(plan)}
      subtitle={joinParts([
        plan.discountPct > 0 && t('plan.discount', { percent: formatPercent(plan.discountPct) }),
        hasInstalments && t('plan.downPaymentAmount', { amount: formatEgp(plan.downPaymentEgp) }),
      ])}
      trailing={
        <View>
          <AppText variant="title" align="end">
            {formatEgp(hasInstalments ? plan.instalmentEgp : plan.totalEgp)}
          </AppText>
          <AppText variant="caption" color="secondary" align="end">
            {hasInstalments ? t(`plan.period.${plan.frequency}`) : t('plan.once')}
          </AppText>
        </View>
      }
    />
  );
}
