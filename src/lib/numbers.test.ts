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
  ['8,000,000 ج.م', 8_000_000],
  ['5.5M', 5_500_000],
  ['EGP 6.455 million', 6_455_000],
  ['5,5m', 5_500_000],
  ['1,250K', 1_250_000],
  ['٥٫٥ مليون', 5_500_000],
  ['750 الف', 750_000],
  ['145 m²', 145],
  ['145 m2', 145],
  ['', null],
])('parseInteger reads %j as %p', (text, expected) => {
  expect(parseInteger(text)).toBe(expected);
});
