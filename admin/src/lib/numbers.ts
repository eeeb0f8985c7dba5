const numberFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 2 });
const compactFormat = new Intl.NumberFormat('en-US', {
  notation: 'compact',
  maximumSignificantDigits: 3,
});
const ARABIC_DIGITS = '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹';
const NUMBER_PATTERN = /^(\d+|\d{1,3}(,\d{3})+)(\.\d*)?$/;

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

export function formatCompactNumber(value: number): string {
  return compactFormat.format(value);
}

export function formatEgp(amountEgp: number): string {
  return `EGP ${formatNumber(amountEgp)}`;
}

export function formatPercent(percent: number): string {
  return `${formatNumber(percent)}%`;
}

/** Formats a count with a regular noun: "1 unit", "1,212 units". */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Reads Western or Arabic-Indic digits. Returns undefined for ambiguous text such as "2,5". */
export function parseNumber(text: string): number | undefined {
  const normalizedText = text
    .replace(/[٠-٩۰-۹]/g, (digit) => String(ARABIC_DIGITS.indexOf(digit) % 10))
    .replace(/[٬،]|(?<=\d)\s(?=\d)/g, ',')
    .replace('٫', '.')
    .replace(/EGP|[%٪\s\p{Cf}]/giu, '');
  return NUMBER_PATTERN.test(normalizedText)
    ? Number(normalizedText.replaceAll(',', ''))
    : undefined;
}
