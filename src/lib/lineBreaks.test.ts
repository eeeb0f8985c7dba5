import { insertNoBreakSpaces } from './lineBreaks';

test.each([
  ['Saves EGP 645,000', 'Saves EGP\u00a0645,000'],
  ['Tomorrow, 11:00 AM', 'Tomorrow, 11:00\u00a0AM'],
  ['حتى 9 مليون', 'حتى 9\u00a0مليون'],
])('keeps the quantity in "%s" on one line', (text, expectedText) => {
  expect(insertNoBreakSpaces(text, 1)).toBe(expectedText);
});

test('keeps a short part on one line', () => {
  expect(insertNoBreakSpaces('Orbit · Sheikh Zayed', 1)).toContain('Sheikh\u00a0Zayed');
});

test('keeps a separator on the line of the part before it', () => {
  expect(insertNoBreakSpaces('Orbit · B-204', 1)).toBe('Orbit\u00a0· B-204');
});

test('lets a long part wrap', () => {
  const text = 'The Residences at Mountain Crest · B-204';

  expect(insertNoBreakSpaces(text, 1)).toContain('The Residences at Mountain Crest');
});

test('lets a short part wrap at a large font scale', () => {
  const text = 'Orbit · Fifth Settlement';

  expect(insertNoBreakSpaces(text, 1.5)).toContain('Fifth Settlement');
});
