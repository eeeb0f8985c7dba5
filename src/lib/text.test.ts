import { i18n } from '@/i18n';

import { getInitials, getWritingDirection, isolateDirection, joinParts } from './text';

test('joinParts returns an empty string for no parts in Arabic', async () => {
  await i18n.changeLanguage('ar');

  expect(joinParts([null, false])).toBe('');
});

test('isolateDirection isolates English text in Arabic', async () => {
  await i18n.changeLanguage('ar');

  expect(isolateDirection('3 beds.')).toBe('\u20683 beds.\u2069');
});

test.each([
  ['ar', 'Mona Adel', 'ltr'],
  ['en', 'سلمى نبيل', 'rtl'],
  ['ar', 'صفقة D-1018', 'rtl'],
  ['ar', 'Lotus Park · B-204', 'rtl'],
  ['ar', '× 2.5%', 'rtl'],
])('in language=%s the writing direction of "%s" is %s', async (language, text, expected) => {
  await i18n.changeLanguage(language);

  expect(getWritingDirection(text)).toBe(expected);
});

test('getInitials returns heh in its initial form', () => {
  expect(getInitials('هبة الشريف')).toBe('هـ');
});
