import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, RemovableChip } from '@/components/Chip';
import { listActiveFilters } from '@/lib/unitFilterLabels';
import { hasPaymentLimit, mergeFilters, type UnitFilters } from '@/lib/unitFilters';
import { useUnitFilterOptions } from '@/queries/units';

interface ActiveFilterChipsProps {
  filters: UnitFilters;
  onChange: (filters: UnitFilters) => void;
  onAddPaymentLimits: () => void;
}

export function ActiveFilterChips({
  filters,
  onChange,
  onAddPaymentLimits,
}: ActiveFilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const developers = useUnitFilterOptions().data?.developers ?? [];
  return (
    <ChipRow>
      {listActiveFilters(filters, developers).map(({ label, removal }, index) => (
        <RemovableChip
          key={index}
          label={label}
          onRemove={() => onChange(mergeFilters(filters, removal))}
        />
      ))}
      {!hasPaymentLimit(filters) && (
        <Chip
          label={t('instalmentSearch.open')}
          icon={HandCoins}
          isSelected={false}
          onPress={onAddPaymentLimits}
        />
      )}
    </ChipRow>
  );
}
