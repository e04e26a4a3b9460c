import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { parseISO } from 'date-fns/parseISO';
import { getCalendars } from 'expo-localization';

const TIME_FORMAT = getCalendars()[0].uses24hourClock ? 'H:mm' : 'h:mm\u00A0aaa';
const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

// `new Date('2027-01-11')` is midnight in UTC, which is the previous day west of Greenwich.
function toDate(value) {
  return typeof value === 'string' ? parseISO(value) : new Date(value);
}

/** "11 Jan", or "11 Jan 2026" for another year. */
export function formatDate(value) {
  return format(toDate(value), isThisYear(toDate(value)) ? 'd MMM' : 'd MMM yyyy');
}

/** "11 January 2027" */
export function formatLongDate(value) {
  return format(toDate(value), 'd MMMM yyyy');
}

/** "January 2027" */
export function formatMonth(value) {
  return format(toDate(value), 'MMMM yyyy');
}

/** "9:12 pm", or "21:12" on a phone with a 24-hour clock. */
export function formatTime(value) {
  return format(toDate(value), TIME_FORMAT);
}

/** "11 Jan, 9:12 am" */
export function formatDateTime(value) {
  return `${formatDate(value)}, ${formatTime(value)}`;
}

/** "Today", "Yesterday" or a date. */
export function formatDay(value) {
  if (isToday(toDate(value))) return 'Today';
  return isYesterday(toDate(value)) ? 'Yesterday' : formatDate(value);
}

/** "Just now", "5m ago", "2h ago", "3d ago", or a date after a week. */
export function formatTimeAgo(value) {
  const elapsedMs = Date.now() - toDate(value).getTime();
  if (elapsedMs < MINUTE_MS) return 'Just now';
  if (elapsedMs < HOUR_MS) return `${Math.floor(elapsedMs / MINUTE_MS)}m ago`;
  if (elapsedMs < DAY_MS) return `${Math.floor(elapsedMs / HOUR_MS)}h ago`;
  return elapsedMs < 7 * DAY_MS ? `${Math.floor(elapsedMs / DAY_MS)}d ago` : formatDate(value);
}

/** "28 minutes", "3 hours" or "2 days"; at least one minute. */
export function formatDuration(durationMs) {
  return formatDistanceStrict(0, Math.max(durationMs, MINUTE_MS));
}

export function formatTimeUntil(value) {
  return formatDuration(toDate(value).getTime() - Date.now());
}
