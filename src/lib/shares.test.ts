import { parseSharePct } from './shares';

test.each([
  ['40', 40],
  [' 40 % ', 40],
  ['12.5', 12.5],
  ['12,5', 12.5],
  ['٣٣٫٣٣', 33.33],
])('parseSharePct reads %p as %p', (text, expected) => {
  expect(parseSharePct(text)).toBe(expected);
});

test.each(['', '.', '0', '100', '-5', '10.005', '4 0', 'half'])(
  'parseSharePct rejects %p',
  (text) => {
    expect(parseSharePct(text)).toBeNull();
  },
);
