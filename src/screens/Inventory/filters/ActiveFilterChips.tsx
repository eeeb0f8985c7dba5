import type { ReactNode } from 'react';

import { ChipRow, RemovableChip } from '@/components/Chip';
import { mergeFilters, type UnitFilters } from '@/lib/unitFilters';
import { useUnitFilterOptions } from '@/queries/units';

import { listActiveFilters } from './filterLabels';

interface ActiveFilterChipsProps {
  filters: UnitFilters;
  onChange: (filters: UnitFilters) => void;
}

export function ActiveFilterChips({ filters, onChange }: ActiveFilterChipsProps): ReactNode {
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
    </ChipRow>
  );
}
