import type { PricedPlan, UnitDetail } from '@moftah/api-client';
import type { UseQueryResult } from '@tanstack/react-query';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { RadioCard } from '@/components/RadioCard';
import { ScreenScrollView } from '@/components/Screen';
import { CardListSkeleton } from '@/components/Skeleton';
import { formatEgp } from '@/lib/numbers';
import { formatPlanTerms, listPlanConditions } from '@/lib/plans';
import { isolateLeftToRight, joinParts } from '@/lib/text';
import { isStale } from '@/lib/units';

import { ClientPaymentsCard } from './ClientPaymentsCard';

interface PlanStepProps {
  unitQuery: UseQueryResult<UnitDetail>;
  selectedPlan: PricedPlan | undefined;
  onSelectPlan: (planId: string) => void;
  onChangeUnit: () => void;
}

export function PlanStep({
  unitQuery,
  selectedPlan,
  onSelectPlan,
  onChangeUnit,
}: PlanStepProps): ReactNode {
  const { t } = useTranslation();

  function describePlan(plan: PricedPlan): string {
    return joinParts([
      plan.instalmentCount > 0 && t(`plan.frequency.${plan.frequency}`),
      ...listPlanConditions(plan),
      plan.discountEgp > 0 && t('createQuote.saves', { amount: formatEgp(plan.discountEgp) }),
    ]);
  }

  return (
    <ScreenScrollView>
      <QueryView query={unitQuery} skeleton={<CardListSkeleton cardCount={4} imageSize={0} />}>
        {(unit) => (
          <>
            <View>
              <AppText role="heading" variant="section">
                {t('createQuote.choosePlan')}
              </AppText>
              <AppText variant="caption" color="secondary">
                {joinParts([
                  unit.projectName,
                  isolateLeftToRight(unit.code),
                  formatEgp(unit.priceEgp),
                ])}
              </AppText>
            </View>
            {isStale(unit.developer) && (
              <Notice tone="warning" message={t('createQuote.stalePrice')} />
            )}
            {unit.paymentPlans.map((plan) => (
              <RadioCard
                key={plan.id}
                title={formatPlanTerms(plan)}
                subtitle={describePlan(plan)}
                isSelected={plan.id === selectedPlan?.id}
                onPress={() => onSelectPlan(plan.id)}
              />
            ))}
            {selectedPlan ? (
              <ClientPaymentsCard unitId={unit.id} planId={selectedPlan.id} />
            ) : (
              <EmptyState
                icon={Wallet}
                title={t('createQuote.noPlansTitle')}
                message={t('createQuote.noPlansMessage')}
                action={{
                  label: t('createQuote.chooseAnotherUnit'),
                  variant: 'outline',
                  onPress: onChangeUnit,
                }}
              />
            )}
          </>
        )}
      </QueryView>
    </ScreenScrollView>
  );
}
