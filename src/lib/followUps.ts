import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfMinute } from 'date-fns/startOfMinute';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

import { CAIRO_TIME_ZONE, getCairoDate } from './dates';

export const FOLLOW_UP_PRESETS = ['inOneHour', 'tomorrow', 'inThreeDays', 'nextWeek'] as const;

type FollowUpPreset = (typeof FOLLOW_UP_PRESETS)[number];

/** Returns 10:00 Cairo time, dayCount Cairo calendar days after now. */
function getCairoMorning(now: Date, dayCount: number): Date {
  const date = addDays(parseISO(getCairoDate(now)), dayCount);
  return fromZonedTime(`${lightFormat(date, 'yyyy-MM-dd')}T10:00:00`, CAIRO_TIME_ZONE);
}

export function getPresetTimes(now: Date): Record<FollowUpPreset, Date> {
  return {
    inOneHour: addHours(startOfMinute(now), 1),
    tomorrow: getCairoMorning(now, 1),
    inThreeDays: getCairoMorning(now, 3),
    nextWeek: getCairoMorning(now, 7),
  };
}
