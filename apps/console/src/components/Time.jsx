import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';

// Staff in any time zone see the times that members see.
const DATE_OPTIONS = { timeZone: 'Africa/Lagos', day: 'numeric', month: 'short', year: 'numeric' };
const DATE_FORMAT = new Intl.DateTimeFormat('en-GB', DATE_OPTIONS);
const DATE_TIME_FORMAT = new Intl.DateTimeFormat('en-GB', { ...DATE_OPTIONS, hour: '2-digit', minute: '2-digit' });
const OVERDUE_AGE_MS = 24 * 60 * 60 * 1000;

export function formatDate(isoTime) {
  return DATE_FORMAT.format(new Date(isoTime));
}

export function formatDateTime(isoTime) {
  return DATE_TIME_FORMAT.format(new Date(isoTime));
}

export function DateTime({ value }) {
  return (
    <time dateTime={value} className="text-[13px] whitespace-nowrap text-muted">
      {formatDateTime(value)}
    </time>
  );
}

function isOverdue(isoTime) {
  return Date.now() - new Date(isoTime) > OVERDUE_AGE_MS;
}

/** The time for which a queue item has waited, highlighted after one day. */
export function WaitingTime({ since }) {
  return (
    <time
      dateTime={since}
      title={formatDateTime(since)}
      className={`whitespace-nowrap ${isOverdue(since) ? 'font-semibold text-danger' : 'text-muted'}`}
    >
      {formatDistanceToNowStrict(since)}
    </time>
  );
}
