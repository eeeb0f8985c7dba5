import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { Overline } from '@/components/Overline';
import { TextButton } from '@/components/TextButton';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { buildUnitParams, mergeFilters, type UnitFilters } from '@/lib/unitFilters';
import { formatTotalCount } from '@/lib/units';
import { useUnitCount } from '@/queries/units';

import { BedroomChips, DeliveryChips, UnitTypeChips } from './FilterChips';
import { FilterRows } from './FilterRows';
import { getAreaRange, getPriceRange, isRangeInverted } from './filterValues';
import { RangeField } from './RangeField';

const PRICE_STEPS_EGP = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 12, 14, 16, 18, 20, 25, 30, 40, 50].map(
  (millions) => millions * 1_000_000,
);

interface FilterSheetProps {
  filters: UnitFilters;
  searchText: string;
  onApply: (filters: UnitFilters) => void;
  onClose: () => void;
}

export function FilterSheet({
  filters,
  searchText,
  onApply,
  onClose,
}: FilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(filters);
  const count = useUnitCount(buildUnitParams(useDebouncedValue(draft), searchText));
  const applyLabel =
    count === undefined
      ? t('filters.show')
      : t('filters.showCount', { count, formattedCount: formatTotalCount(count) });

  function updateDraft(changes: UnitFilters): void {
    setDraft((current) => mergeFilters(current, changes));
  }

  function applyDraft(): void {
    onApply(draft);
    onClose();
  }

  return (
    <BottomSheet
      title={t('filters.title')}
      onClose={onClose}
      headerAction={<TextButton label={t('filters.clearAll')} onPress={() => setDraft({})} />}
      footer={
        <Button
          label={applyLabel}
          isDisabled={[getPriceRange(draft), getAreaRange(draft)].some(isRangeInverted)}
          onPress={applyDraft}
        />
      }
    >
      <Overline>{t('filters.price')}</Overline>
      <RangeField
        minLabel={t('filters.priceMin')}
        maxLabel={t('filters.priceMax')}
        steps={PRICE_STEPS_EGP}
        range={getPriceRange(draft)}
        onChange={({ min, max }) => updateDraft({ priceMin: min, priceMax: max })}
      />
      <Overline>{t('filters.delivery')}</Overline>
      <DeliveryChips filters={draft} onChange={updateDraft} />
      <Overline>{t('filters.type')}</Overline>
      <UnitTypeChips filters={draft} onChange={updateDraft} />
      <Overline>{t('filters.bedrooms')}</Overline>
      <BedroomChips filters={draft} onChange={updateDraft} />
      <FilterRows filters={draft} onChange={updateDraft} />
    </BottomSheet>
  );
}
