import { formatTimeUntil } from '../../utils/dates';
import { formatCount } from '../../utils/formatCount';

const HOUR_MS = 3_600_000;

/** Rounds down, and counts hours below two days, so that nobody misses a deadline by trusting it. */
export function formatTimeLeft(deadline) {
  const hourCount = Math.floor((Date.parse(deadline) - Date.now()) / HOUR_MS);
  if (hourCount < 1) return formatTimeUntil(deadline);
  return hourCount < 48 ? formatCount(hourCount, 'hour') : formatCount(Math.floor(hourCount / 24), 'day');
}
