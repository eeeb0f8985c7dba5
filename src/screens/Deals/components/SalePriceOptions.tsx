import type { UnitDetail } from '@moftah/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IntegerField } from '@/components/IntegerField';
import { RadioCard } from '@/components/RadioCard';
import { formatEgp, formatPercent } from '@/lib/numbers';
import { formatPlanTerms } from '@/lib/plans';
import { joinParts } from '@/lib/text';
import { formatUnitTitle } from '@/lib/units';

interface SalePriceOptionsProps {
  unit: UnitDetail;
  priceEgp: number | null;
  onChange: (priceEgp: number | null) => void;
}

/** A field for the agreed price. The list price and each plan's discounted price fill it in. */
export function SalePriceOptions({ unit, priceEgp, onChange }: SalePriceOptionsProps): ReactNode {
  const { t } = useTranslation();
  const planOptions = unit.paymentPlans
    .filter((plan) => plan.discountEgp > 0)
    .map((plan) => ({
      id: plan.id,
      priceEgp: plan.totalEgp,
      description: joinParts([
        formatPlanTerms(plan),
        t('plan.discount', { percent: formatPercent(plan.discountPct) }),
      ]),
    }));
  const options = [
    { id: unit.id, priceEgp: unit.priceEgp, description: t('startDeal.listPrice') },
    ...planOptions,
  ];

  return (
    <>
      <View>
        <AppText role="heading" variant="section">
          {t('startDeal.priceTitle')}
        </AppText>
        <AppText variant="caption" color="secondary">
          {formatUnitTitle(unit)}
        </AppText>
      </View>
      <IntegerField
        label={t('salePrice.field')}
        hint={t('startDeal.priceHint')}
        error={priceEgp === null ? t('salePrice.required') : undefined}
        returnKeyType="done"
        value={priceEgp}
        onChange={(value) => onChange(value || null)}
      />
      {options.map((option) => (
        <RadioCard
          key={option.id}
          title={formatEgp(option.priceEgp)}
          subtitle={option.description}
          isSelected={option.priceEgp === priceEgp}
          onPress={() => onChange(option.priceEgp)}
        />
      ))}
    </>
  );
}
