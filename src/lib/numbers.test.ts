import { formatCompactNumber, parseInteger } from './numbers';

test.each([
  [950, '950'],
  [125_000, '125K'],
  [999_600, '1M'],
  [6_450_000, '6.45M'],
])('formatCompactNumber formats %d as %s', (value, expected) => {
  expect(formatCompactNumber(value)).toBe(expected);
});

test.each([
  ['8,000,000', 8_000_000],
  ['8.000.000', 8_000_000],
  ['٨٬٠٠٠٬٠٠٠', 8_000_000],
  ['EGP 8,000,000.00', 8_000_000],
  ['', null],
])('parseInteger reads %j as %p', (text, expected) => {
  expect(parseInteger(text)).toBe(expected);
});
