import { differenceInHours, formatDistanceToNowStrict } from 'date-fns';
import { formatInTimeZone } from 'date-fns-tz';

const TIME_ZONE = 'Africa/Cairo';
const MINUTE_MS = 60_000;
const MAX_HOUR_COUNT = 48;

export function formatCairoTime(timestamp: string, pattern: string): string {
  return formatInTimeZone(new Date(timestamp), TIME_ZONE, pattern);
}

export function formatDate(timestamp: string): string {
  return formatCairoTime(timestamp, 'd MMM yyyy');
}

export function formatDateTime(timestamp: string): string {
  return formatCairoTime(timestamp, 'd MMM yyyy, h:mm a');
}

/** Formats the distance between timestamp and now in one unit: "40 hours", "3 days". */
export function formatDuration(timestamp: string): string {
  const hourCount = Math.abs(differenceInHours(timestamp, new Date()));
  const unit = hourCount > 0 && hourCount <= MAX_HOUR_COUNT ? 'hour' : undefined;
  return formatDistanceToNowStrict(timestamp, { unit, roundingMethod: 'floor' });
}

export function formatTimeAgo(timestamp: string): string {
  return Date.now() - Date.parse(timestamp) < MINUTE_MS
    ? 'just now'
    : `${formatDuration(timestamp)} ago`;
}

/** Returns today's date in Cairo as YYYY-MM-DD. */
export function getCairoDate(): string {
  return formatInTimeZone(new Date(), TIME_ZONE, 'yyyy-MM-dd');
}
