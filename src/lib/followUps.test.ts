import { getPresetTimes } from './followUps';

test('tomorrow is counted from the date in Cairo, not in UTC', () => {
  const { tomorrow } = getPresetTimes(new Date('2027-01-09T22:30:00Z'));

  expect(tomorrow.toISOString()).toBe('2027-01-11T08:00:00.000Z');
});

test('tomorrow is at 10:00 in Cairo when daylight saving time starts', () => {
  const { tomorrow } = getPresetTimes(new Date('2027-04-29T12:00:00Z'));

  expect(tomorrow.toISOString()).toBe('2027-04-30T07:00:00.000Z');
});
