import { formatDistanceToNowStrict } from 'date-fns';
import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';

const TIME_ZONE = 'Africa/Cairo';
const MINUTE_MS = 60_000;

export function formatCairoTime(timestamp: string, pattern: string): string {
  return formatInTimeZone(new Date(timestamp), TIME_ZONE, pattern);
}

export function formatDate(timestamp: string): string {
  return formatCairoTime(timestamp, 'd MMM yyyy');
}

export function formatDateTime(timestamp: string): string {
  return formatCairoTime(timestamp, 'd MMM yyyy, h:mm a');
}

/** Formats the distance between timestamp and now in one unit: "5 hours". */
export function formatDuration(timestamp: string): string {
  return formatDistanceToNowStrict(timestamp, { roundingMethod: 'floor' });
}

export function formatTimeAgo(timestamp: string): string {
  return Date.now() - Date.parse(timestamp) < MINUTE_MS
    ? 'just now'
    : `${formatDuration(timestamp)} ago`;
}

/** Converts the value of a datetime-local input, read as Cairo time, to a UTC timestamp. */
export function parseCairoTime(localTime: string): string {
  return fromZonedTime(localTime, TIME_ZONE).toISOString();
}
