import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { TextButton } from '@/components/TextButton';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { buildUnitParams, mergeFilters, type UnitFilters } from '@/lib/unitFilters';
import {
  type FilterControlProps,
  getAreaRange,
  getPriceRange,
  isRangeInverted,
} from '@/lib/unitFilterValues';
import { formatTotalCount } from '@/lib/units';
import { useUnitCount } from '@/queries/units';

import { BedroomChips, DeliveryChips, UnitTypeChips } from './FilterChips';
import { FilterRows } from './FilterRows';
import { FilterSection } from './FilterSection';
import { PaymentFields } from './PaymentFields';
import { RangeField } from './RangeField';

const PRICE_STEPS_EGP = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 12, 14, 16, 18, 20, 25, 30, 40, 50].map(
  (millions) => millions * 1_000_000,
);

export type FilterScope = 'all' | 'payments';

interface FilterSheetProps {
  scope: FilterScope;
  filters: UnitFilters;
  searchText: string;
  onApply: (filters: UnitFilters) => void;
  onClose: () => void;
}

export function FilterSheet({
  scope,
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
      title={scope === 'all' ? t('filters.title') : t('instalmentSearch.title')}
      onClose={onClose}
      headerAction={
        scope === 'all' && <TextButton label={t('filters.clearAll')} onPress={() => setDraft({})} />
      }
      footer={
        <Button
          label={applyLabel}
          isDisabled={[getPriceRange(draft), getAreaRange(draft)].some(isRangeInverted)}
          onPress={applyDraft}
        />
      }
    >
      {scope === 'all' ? (
        <AllFilterControls filters={draft} onChange={updateDraft} />
      ) : (
        <PaymentFields autoFocus filters={draft} onChange={updateDraft} />
      )}
    </BottomSheet>
  );
}

function AllFilterControls({ filters, onChange }: FilterControlProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FilterSection title={t('filters.price')}>
        <RangeField
          minLabel={t('filters.priceMin')}
          maxLabel={t('filters.priceMax')}
          steps={PRICE_STEPS_EGP}
          range={getPriceRange(filters)}
          onChange={({ min, max }) => onChange({ priceMin: min, priceMax: max })}
        />
      </FilterSection>
      <FilterSection title={t('filters.delivery')}>
        <DeliveryChips filters={filters} onChange={onChange} />
      </FilterSection>
      <FilterSection title={t('filters.type')}>
        <UnitTypeChips filters={filters} onChange={onChange} />
      </FilterSection>
      <FilterSection title={t('filters.bedrooms')}>
        <BedroomChips filters={filters} onChange={onChange} />
      </FilterSection>
      <FilterRows filters={filters} onChange={onChange} />
      <PaymentFields filters={filters} onChange={onChange} />
    </>
  );
}
