import { UnitType } from '@moftah/api-client';
import { getYear } from 'date-fns/getYear';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/Chip';
import { formatLowerBound } from '@/lib/unitFilterLabels';
import type { UnitFilters } from '@/lib/unitFilters';
import {
  ANY_BEDROOM_COUNT,
  ANY_DELIVERY,
  type FilterControlProps,
  toggleValue,
} from '@/lib/unitFilterValues';

const EXACT_YEAR_OFFSETS = [0, 1, 2];
const EXACT_BEDROOM_COUNTS = [0, 1, 2, 3, 4];
const BEDROOM_COUNT_LOWER_BOUND = 5;

function getCurrentYear(): number {
  return getYear(Date.now());
}

export function DeliveryChips({ filters, onChange }: FilterControlProps): ReactNode {
  const { t } = useTranslation();
  const exactYears = EXACT_YEAR_OFFSETS.map((offset) => getCurrentYear() + offset);
  const deliveryYearMin = getCurrentYear() + EXACT_YEAR_OFFSETS.length;

  const renderChip = (label: string, isSelected: boolean, selection: UnitFilters): ReactNode => (
    <Chip
      key={label}
      label={label}
      isSelected={isSelected}
      onPress={() => onChange(isSelected ? ANY_DELIVERY : { ...ANY_DELIVERY, ...selection })}
    />
  );

  return (
    <ChipRow>
      {renderChip(t('filters.ready'), filters.isReadyToMove === true, { isReadyToMove: true })}
      {exactYears.map((deliveryYear) =>
        renderChip(String(deliveryYear), filters.deliveryYear === deliveryYear, { deliveryYear }),
      )}
      {renderChip(formatLowerBound(deliveryYearMin), filters.deliveryYearMin === deliveryYearMin, {
        deliveryYearMin,
      })}
    </ChipRow>
  );
}

export function UnitTypeChips({ filters, onChange }: FilterControlProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipRow>
      {Object.values(UnitType).map((type) => (
        <Chip
          key={type}
          label={t(`unit.type.${type}`)}
          isSelected={filters.type?.includes(type) ?? false}
          onPress={() => onChange({ type: toggleValue(filters.type, type) })}
        />
      ))}
    </ChipRow>
  );
}

export function BedroomChips({ filters, onChange }: FilterControlProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipRow>
      <Chip
        label={t('filters.any')}
        isSelected={filters.bedroomCount === undefined && filters.bedroomCountMin === undefined}
        onPress={() => onChange(ANY_BEDROOM_COUNT)}
      />
      {EXACT_BEDROOM_COUNTS.map((bedroomCount) => (
        <Chip
          key={bedroomCount}
          label={bedroomCount === 0 ? t('unit.bedrooms', { count: 0 }) : String(bedroomCount)}
          isSelected={filters.bedroomCount === bedroomCount}
          onPress={() => onChange({ ...ANY_BEDROOM_COUNT, bedroomCount })}
        />
      ))}
      <Chip
        label={formatLowerBound(BEDROOM_COUNT_LOWER_BOUND)}
        isSelected={filters.bedroomCountMin === BEDROOM_COUNT_LOWER_BOUND}
        onPress={() =>
          onChange({ ...ANY_BEDROOM_COUNT, bedroomCountMin: BEDROOM_COUNT_LOWER_BOUND })
        }
      />
    </ChipRow>
  );
}
