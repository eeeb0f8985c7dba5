import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { RowGroup } from '@/components/Card';
import { Photo } from '@/components/Photo';
import { QueryView } from '@/components/QueryView';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionHeader } from '@/components/SectionHeader';
import type { ScreenProps } from '@/navigation/types';
import { useUnit } from '@/queries/units';
import { spacing } from '@/theme';

import { EstimatedPayoutCard } from './components/EstimatedPayoutCard';
import { PricedPlanRow } from './components/PricedPlanRow';
import { UnitSummaryCard } from './components/UnitSummaryCard';

export function UnitDetailScreen({ navigation, route }: ScreenProps<'UnitDetail'>): ReactNode {
  const { t } = useTranslation();
  const { unitId } = route.params;
  const unitQuery = useUnit(unitId);

  const footer = unitQuery.data && (
    <Button
      label={t('unitDetail.startDeal')}
      isDisabled={!unitQuery.data.isListed || unitQuery.data.status !== 'available'}
      onPress={() => navigation.navigate('StartDeal', { unitId })}
    />
  );

  return (
    <Screen header={<ScreenHeader title={t('unitDetail.title')} />} footer={footer}>
      <ScreenScrollView onRefresh={unitQuery.refetch}>
        <QueryView query={unitQuery}>
          {(unit) => (
            <>
              <Photo url={unit.photos[0]} style={styles.cover} />
              <UnitSummaryCard unit={unit} />
              <EstimatedPayoutCard unit={unit} />
              <SectionHeader title={t('unitDetail.paymentPlans')} />
              <RowGroup>
                {unit.paymentPlans.map((plan) => (
                  <PricedPlanRow key={plan.id} plan={plan} />
                ))}
              </RowGroup>
            </>
          )}
        </QueryView>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cover: { height: 220, margin: -spacing.lg, marginBottom: -spacing.xxl },
});
