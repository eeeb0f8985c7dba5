import { PART_SEPARATOR } from './text';

const NO_BREAK_SPACE = '\u00a0';
const TRAILING_SEPARATOR = NO_BREAK_SPACE + PART_SEPARATOR.trimStart();
/** The character count that fits the narrowest text column at a font scale of 1. */
const MAX_UNBROKEN_LENGTH = 18;
const QUANTITY_PATTERN = /EGP [\d,]+|\d[\d,]* [a-z\u0621-\u064a]+/gi;

/**
 * Prevents a line break inside a short quantity ("145 m²"), inside a short part of joinParts, and
 * before the dot that separates two parts.
 */
export function insertNoBreakSpaces(text: string, fontScale: number): string {
  const replaceSpaces = (phrase: string): string =>
    phrase.length * fontScale <= MAX_UNBROKEN_LENGTH
      ? phrase.replace(/ /g, NO_BREAK_SPACE)
      : phrase;

  const spacedText = text.replace(QUANTITY_PATTERN, replaceSpaces);
  if (!spacedText.includes(PART_SEPARATOR)) return spacedText;
  return spacedText.split(PART_SEPARATOR).map(replaceSpaces).join(TRAILING_SEPARATOR);
}
