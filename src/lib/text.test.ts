import { i18n } from '@/i18n';

import { getInitials, isolateDirection, joinParts } from './text';

test('joinParts returns an empty string for no parts in Arabic', async () => {
  await i18n.changeLanguage('ar');

  expect(joinParts([null, false])).toBe('');
});

test('isolateDirection isolates English text in Arabic', async () => {
  await i18n.changeLanguage('ar');

  expect(isolateDirection('3 beds.')).toBe('\u20683 beds.\u2069');
});

test('getInitials returns heh in its initial form', () => {
  expect(getInitials('هبة الشريف')).toBe('هـ');
});
