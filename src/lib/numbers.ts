import { i18n } from '@/i18n';

import { convertToWesternDigits, isolateLeftToRight } from './text';

// Brokers read Western digits in both languages.
const numberFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 2 });

const ABBREVIATED_AMOUNT_PATTERN =
  /(\d[\d,٬]*(?:[.٫]\d+)?)\s*(?:(m(?![2²])|مليون|ملايين)|k|[اأ]لف|[اآ]لاف)/i;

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

/** Reads a whole number such as "8,000,000.00" or "5.5M", ignoring units and any fraction. */
export function parseInteger(text: string): number | null {
  const westernText = convertToWesternDigits(text);
  const [, coefficient, millionSuffix] = ABBREVIATED_AMOUNT_PATTERN.exec(westernText) ?? [];
  if (coefficient)
    return Math.round(parseDecimal(coefficient) * (millionSuffix ? 1_000_000 : 1_000));

  const digits = westernText
    .replace(/[mم]2/i, '')
    .replace(/(\d)[.٫]\d{1,2}(?!\d).*$/, '$1')
    .replace(/\D/g, '');
  return digits ? Number(digits) : null;
}

/** A comma before the last one or two digits is a decimal point; any other separates thousands. */
function parseDecimal(text: string): number {
  return Number(text.replace(/٫|,(?=\d{1,2}$)/, '.').replace(/[,٬]/g, ''));
}
