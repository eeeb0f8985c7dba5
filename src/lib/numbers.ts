import { i18n } from '@/i18n';

import { convertToWesternDigits, isolateLeftToRight } from './text';

// Brokers read Western digits in both languages.
const numberFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 2 });

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Formats 6,450,000 as "6.45M" and 125,000 as "125K". */
export function formatCompactNumber(value: number): string {
  if (value < 1_000) return formatNumber(value);
  const thousands = Math.round(value / 1_000);
  return thousands < 1_000
    ? i18n.t('format.thousands', { amount: formatNumber(thousands) })
    : i18n.t('format.millions', { amount: formatNumber(value / 1_000_000) });
}

export function formatEgp(amountEgp: number, language = i18n.language): string {
  return i18n.t('format.egp', { amount: formatNumber(amountEgp), lng: language });
}

export function formatCompactEgp(amountEgp: number): string {
  return i18n.t('format.egp', { amount: formatCompactNumber(amountEgp) });
}

export function formatPercent(percent: number): string {
  return isolateLeftToRight(`${formatNumber(percent)}%`);
}

export function formatArea(areaM2: number, language = i18n.language): string {
  return i18n.t('format.area', { area: formatNumber(areaM2), lng: language });
}

/** Reads a typed or pasted whole number, ignoring separators, units and a decimal fraction. */
export function parseInteger(text: string): number | null {
  const digits = convertToWesternDigits(text)
    .replace(/(\d)[.٫]\d{1,2}(?!\d).*$/, '$1')
    .replace(/\D/g, '');
  return digits ? Number(digits) : null;
}
