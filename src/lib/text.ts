import { isRightToLeft } from '@/i18n';

const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_ISOLATE = '\u2069';
const RIGHT_TO_LEFT_MARK = '\u200f';

export const PART_SEPARATOR = ' · ';

/** Keeps a phone number or a unit code in left-to-right order inside Arabic text. */
export function isolateLeftToRight(text: string): string {
  return isRightToLeft() ? `${LEFT_TO_RIGHT_ISOLATE}${text}${POP_ISOLATE}` : text;
}

/** Lets text that a member wrote keep its own direction, whatever the app's language. */
export function isolateDirection(text: string): string {
  return isBidirectional(text) ? FIRST_STRONG_ISOLATE + text + POP_ISOLATE : text;
}

export function containsArabic(text: string): boolean {
  return /[\u0600-\u06ff]/.test(text);
}

/** Text in one script runs in that script's direction, so that truncation removes its end. */
export function getWritingDirection(text: string): 'ltr' | 'rtl' {
  const hasLatin = /[a-z]/i.test(text);
  const isSingleScript = hasLatin !== containsArabic(text);
  if (isSingleScript && !text.includes(PART_SEPARATOR)) return hasLatin ? 'ltr' : 'rtl';
  return isRightToLeft() ? 'rtl' : 'ltr';
}

function isBidirectional(text: string): boolean {
  return isRightToLeft() || containsArabic(text);
}

/** Joins the non-empty parts with middle dots, in the reading order of the app's language. */
export function joinParts(parts: (string | false | null | undefined)[]): string {
  const presentParts = parts.filter((part): part is string => Boolean(part));
  if (!isBidirectional(presentParts.join())) return presentParts.join(PART_SEPARATOR);

  const text = presentParts
    .map((part) => FIRST_STRONG_ISOLATE + part + POP_ISOLATE)
    .join(PART_SEPARATOR);
  return isRightToLeft() && text ? RIGHT_TO_LEFT_MARK + text : text;
}

export function convertToWesternDigits(text: string): string {
  // Both Arabic-Indic digit ranges start at a multiple of 16.
  return text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Returns two initials, or one for an Arabic name, where two letters would join into a word. */
export function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0] ?? '');
  const initialCount = containsArabic(name) ? 1 : 2;
  // The isolated form of heh looks like the digit five; a tatweel selects its initial form.
  return initials.slice(0, initialCount).join('').toUpperCase().replace('ه', 'هـ');
}
