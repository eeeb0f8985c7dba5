import type { UnitFilters } from '@/lib/unitFilters';

/** The props of a control that edits some of the filters. */
export interface FilterControlProps {
  filters: UnitFilters;
  onChange: (changes: UnitFilters) => void;
}

export interface NumberRange {
  min: number | null;
  max: number | null;
}

export const ANY_DELIVERY: UnitFilters = {
  isReadyToMove: undefined,
  deliveryYear: null,
  deliveryYearMin: null,
};
export const ANY_BEDROOM_COUNT: UnitFilters = { bedroomCount: null, bedroomCountMin: null };

export function getPriceRange({ priceMin = null, priceMax = null }: UnitFilters): NumberRange {
  return { min: priceMin, max: priceMax };
}

export function getAreaRange({ areaMin = null, areaMax = null }: UnitFilters): NumberRange {
  return { min: areaMin, max: areaMax };
}

export function isRangeInverted({ min, max }: NumberRange): boolean {
  return min !== null && max !== null && min > max;
}

export function toggleValue<Value>(values: Value[] = [], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
