import { i18n } from '@/i18n';

import { formatDate, formatDay, formatTime } from './dates';

afterEach(() => jest.useRealTimers());

test('formatTime applies summer time in Cairo', () => {
  expect(formatTime('2027-04-30T08:00:00Z')).toBe('11:00 AM');
});

test('formatDay counts days by the calendar of Cairo', () => {
  jest.useFakeTimers({ now: new Date('2027-01-09T22:30:00Z') });

  expect(formatDay('2027-01-09T21:30:00Z')).toBe('Yesterday');
});

test('formatDate writes full month names and Western digits in Arabic', async () => {
  await i18n.changeLanguage('ar');

  expect(formatDate('2027-02-08')).toBe('8 فبراير 2027');
});
