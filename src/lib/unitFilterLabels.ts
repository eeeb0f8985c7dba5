import type { DeveloperSummary } from '@moftah/api-client';

import { i18n } from '@/i18n';

import { formatArea, formatCompactNumber, formatNumber } from './numbers';
import { isolateLeftToRight } from './text';
import type { UnitFilters } from './unitFilters';
import {
  ANY_BEDROOM_COUNT,
  ANY_DELIVERY,
  getAreaRange,
  getPriceRange,
  type NumberRange,
  toggleValue,
} from './unitFilterValues';

interface ActiveFilter {
  label: string;
  /** The changes that remove this filter. */
  removal: UnitFilters;
}

export function formatRange(
  { min, max }: NumberRange,
  formatValue: (value: number) => string,
): string | null {
  if (max === null) return min === null ? null : i18n.t('filters.from', { min: formatValue(min) });
  if (min === null) return i18n.t('filters.upTo', { max: formatValue(max) });
  if (min === max) return formatValue(min);
  return i18n.t('filters.between', { min: formatValue(min), max: formatValue(max) });
}

/** Formats as "2030+". */
export function formatLowerBound(minimum: number): string {
  return isolateLeftToRight(`${minimum}+`);
}

export function formatStatusFilter(status: UnitFilters['status'] = 'available'): string {
  return status === 'any' ? i18n.t('filters.anyStatus') : i18n.t(`unit.status.${status}`);
}

function formatDeliveryFilter(filters: UnitFilters): string | null {
  if (filters.isReadyToMove) return i18n.t('unit.readyToMove');
  const { deliveryYear, deliveryYearMin } = filters;
  const date = deliveryYearMin ? formatLowerBound(deliveryYearMin) : deliveryYear;
  return date ? i18n.t('unit.deliveryOn', { date }) : null;
}

function formatBedroomFilter({ bedroomCount = null, bedroomCountMin }: UnitFilters): string | null {
  if (bedroomCountMin) return i18n.t('filters.bedroomsFrom', { minimum: bedroomCountMin });
  return bedroomCount === null ? null : i18n.t('unit.bedrooms', { count: bedroomCount });
}

function formatPaymentLimit(
  labelKey: 'plan.downPaymentAmount' | 'instalmentSearch.monthlyAmount',
  amountEgp: number | null = null,
): string | null {
  return amountEgp === null ? null : i18n.t(labelKey, { amount: formatNumber(amountEgp) });
}

export function listActiveFilters(
  filters: UnitFilters,
  developers: DeveloperSummary[],
): ActiveFilter[] {
  const activeFilters: ActiveFilter[] = [];
  function addFilter(label: string | null | undefined, removal: UnitFilters): void {
    if (label) activeFilters.push({ label, removal });
  }

  const priceLabel = formatRange(getPriceRange(filters), formatCompactNumber);
  addFilter(formatPaymentLimit('plan.downPaymentAmount', filters.downPaymentMax), {
    downPaymentMax: null,
  });
  addFilter(formatPaymentLimit('instalmentSearch.monthlyAmount', filters.monthlyInstalmentMax), {
    monthlyInstalmentMax: null,
  });
  addFilter(filters.project?.name, { project: undefined });
  addFilter(priceLabel, { priceMin: null, priceMax: null });
  addFilter(formatDeliveryFilter(filters), ANY_DELIVERY);
  for (const type of filters.type ?? []) {
    addFilter(i18n.t(`unit.type.${type}`), { type: toggleValue(filters.type, type) });
  }
  addFilter(formatBedroomFilter(filters), ANY_BEDROOM_COUNT);
  for (const city of filters.city ?? []) {
    addFilter(city, { city: toggleValue(filters.city, city) });
  }
  for (const id of filters.developer ?? []) {
    const name = developers.find((developer) => developer.id === id)?.name;
    addFilter(name ?? i18n.t('filters.developer'), {
      developer: toggleValue(filters.developer, id),
    });
  }
  addFilter(formatRange(getAreaRange(filters), formatArea), { areaMin: null, areaMax: null });
  // Removing the default "Available" lists every status; removing another returns to the default.
  addFilter(formatStatusFilter(filters.status), { status: filters.status ? undefined : 'any' });
  return activeFilters;
}
