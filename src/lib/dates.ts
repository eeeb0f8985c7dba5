/** Formatting of API timestamps and dates, in Cairo time whatever the phone's time zone. */
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { arEG } from 'date-fns/locale/ar-EG';
import { enUS } from 'date-fns/locale/en-US';
import { parseISO } from 'date-fns/parseISO';
import { toZonedTime } from 'date-fns-tz/toZonedTime';

import { i18n } from '@/i18n';

export const CAIRO_TIME_ZONE = 'Africa/Cairo';

/** A date without a time parses as UTC midnight, which is the same calendar day in Cairo. */
type Timestamp = string | Date;

export function formatInCairo(
  timestamp: Timestamp,
  pattern: string,
  language = i18n.language,
): string {
  const isArabic = language === 'ar';
  // Arabic does not abbreviate the names of months.
  const localPattern = isArabic ? pattern.replace(/\bMMM\b/, 'MMMM') : pattern;
  const locale = isArabic ? arEG : enUS;
  return format(toZonedTime(new Date(timestamp), CAIRO_TIME_ZONE), localPattern, { locale });
}

/** Returns the calendar date in Cairo as `yyyy-MM-dd`. */
export function getCairoDate(timestamp: Timestamp): string {
  return formatInCairo(timestamp, 'yyyy-MM-dd');
}

/** Returns the number of Cairo calendar days from today to timestamp, negative in the past. */
export function countDaysFromToday(timestamp: Timestamp): number {
  return differenceInCalendarDays(
    parseISO(getCairoDate(timestamp)),
    parseISO(getCairoDate(new Date())),
  );
}

export function formatDate(timestamp: Timestamp, language = i18n.language): string {
  return formatInCairo(timestamp, 'd MMM yyyy', language);
}

export function formatMonth(timestamp: Timestamp, language = i18n.language): string {
  return formatInCairo(timestamp, 'MMM yyyy', language);
}

export function formatTime(timestamp: Timestamp, language = i18n.language): string {
  return formatInCairo(timestamp, 'h:mm a', language);
}

/** Formats as "Monday 11 January". */
export function formatWeekdayAndDate(timestamp: Timestamp): string {
  return formatInCairo(timestamp, 'EEEE d MMMM');
}

/** Formats as "Today", "Yesterday", "Tomorrow", "8 Feb", or "8 Feb 2026" in another year. */
export function formatDay(timestamp: Timestamp): string {
  const dayOffset = countDaysFromToday(timestamp);
  if (dayOffset === 0) return i18n.t('format.today');
  if (dayOffset === -1) return i18n.t('format.yesterday');
  if (dayOffset === 1) return i18n.t('format.tomorrow');
  const isThisYear = formatInCairo(timestamp, 'yyyy') === formatInCairo(new Date(), 'yyyy');
  return isThisYear ? formatInCairo(timestamp, 'd MMM') : formatDate(timestamp);
}

export function formatDayAndTime(timestamp: Timestamp): string {
  return i18n.t('format.dayAndTime', { day: formatDay(timestamp), time: formatTime(timestamp) });
}

export function formatTimeAgo(timestamp: Timestamp): string {
  const minutes = differenceInMinutes(new Date(), timestamp);
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return i18n.t('format.justNow');
  if (hours < 1) return i18n.t('format.minutesAgo', { count: minutes });
  if (hours < 24) return i18n.t('format.hoursAgo', { count: hours });
  return i18n.t('format.daysAgo', { count: Math.floor(hours / 24) });
}
