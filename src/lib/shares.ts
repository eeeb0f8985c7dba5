import * as z from 'zod/mini';

import { convertToWesternDigits } from './text';

const SHARE_PATTERN = /^\d{0,2}(\.\d{0,2})?$/;

/** Reads a typed percentage above 0 and under 100 with up to two decimal places, or returns null. */
export function parseSharePct(text: string): number | null {
  const numberText = convertToWesternDigits(text).replace(/[%٪]/, '').replace(/[,٫]/, '.').trim();
  return (SHARE_PATTERN.test(numberText) && Number(numberText)) || null;
}

/** Parses the content of a ShareField. */
export const sharePctSchema = z.pipe(
  z.pipe(z.string(), z.transform(parseSharePct)),
  z.number('invalid_share'),
);
