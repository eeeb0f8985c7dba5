import type { ProjectSummary } from '@moftah/api-client';

import { i18n } from '@/i18n';

import { formatCompactEgp, formatNumber } from './numbers';

/** Formats as "From EGP 6.45M". */
export function formatStartingPrice({
  startingPriceEgp,
}: Pick<ProjectSummary, 'startingPriceEgp'>): string {
  return startingPriceEgp === null
    ? i18n.t('catalog.priceUnknown')
    : i18n.t('catalog.startingPrice', { price: formatCompactEgp(startingPriceEgp) });
}

export function formatAvailableCount(count: number): string {
  return i18n.t('catalog.availableCount', { count, formattedCount: formatNumber(count) });
}
