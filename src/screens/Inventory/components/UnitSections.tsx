import type { UnitDetail } from '@moftah/api-client';
import { useNavigation } from '@react-navigation/native';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, RowGroup } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Thumbnail } from '@/components/Photo';
import { SectionHeader } from '@/components/SectionHeader';
import { formatDay } from '@/lib/dates';
import { formatEgp } from '@/lib/numbers';
import { formatPlanTerms } from '@/lib/plans';
import { joinParts } from '@/lib/text';
import { formatUnitType } from '@/lib/units';
import { globalStyles } from '@/theme';

import { useUnitActions } from '../hooks/useUnitActions';
import { formatPlanPayment, listPricedConditions } from '../unitText';
import { AmountColumn } from './AmountColumn';
import { PaymentPlanSection } from './PaymentPlanSection';

interface UnitSectionProps {
  unit: UnitDetail;
}

export function UnitPlansSection({ unit }: UnitSectionProps): ReactNode {
  const { t } = useTranslation();
  const { matchingPlanId, canCreateQuote, createQuote } = useUnitActions(unit);
  return (
    <PaymentPlanSection>
      {unit.paymentPlans.map((plan) => (
        <ListRow
          key={plan.id}
          title={formatPlanTerms(plan)}
          titleColor={plan.id === matchingPlanId ? 'brand' : 'primary'}
          subtitle={joinParts([
            plan.id === matchingPlanId && t('instalmentSearch.matchingPlan'),
            ...listPricedConditions(plan),
          ])}
          trailing={<AmountColumn {...formatPlanPayment(plan)} />}
          onPress={canCreateQuote ? () => createQuote(plan.id) : undefined}
        />
      ))}
    </PaymentPlanSection>
  );
}

export function UnitDetailsSection({ unit }: UnitSectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const type = formatUnitType(unit);
  return (
    <>
      <SectionHeader title={t('unitDetail.details')} />
      <Card style={globalStyles.stack}>
        {type !== null && <DetailRow label={t('filters.type')} value={type} />}
        {unit.finishing !== null && (
          <DetailRow label={t('unitDetail.finishing')} value={unit.finishing} />
        )}
        <DetailRow label={t('unitDetail.pricePerM2')} value={formatEgp(unit.pricePerM2Egp)} />
        <DetailRow label={t('unitDetail.location')} value={joinParts([unit.district, unit.city])} />
        <DetailRow label={t('filters.developer')} value={unit.developer.name} />
      </Card>
      <RowGroup>
        <ListRow
          title={unit.projectName}
          subtitle={t('unitDetail.viewProject')}
          leading={<Thumbnail url={unit.thumbnailUrl} />}
          onPress={() => navigation.navigate('ProjectDetail', { projectId: unit.projectId })}
        />
      </RowGroup>
    </>
  );
}

export function PriceHistorySection({ unit }: UnitSectionProps): ReactNode {
  const { t } = useTranslation();
  if (unit.priceHistory.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('unitDetail.priceHistory')} />
      <RowGroup>
        {unit.priceHistory.map(({ priceEgp, previousPriceEgp, changedAt }) => (
          <ListRow
            key={changedAt}
            title={formatEgp(priceEgp)}
            subtitle={t('unitDetail.previousPrice', { price: formatEgp(previousPriceEgp) })}
            value={formatDay(changedAt)}
            leading={
              priceEgp > previousPriceEgp ? (
                <IconTile icon={TrendingUp} tone="warning" />
              ) : (
                <IconTile icon={TrendingDown} tone="success" />
              )
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
