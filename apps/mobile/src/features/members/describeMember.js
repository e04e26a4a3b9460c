import { formatMonth } from '../../utils/dates';
import { formatCount } from '../../utils/formatCount';

/** "Joined March 2026 · 4 listings". The count is left out of a member summary, which has none. */
export function describeMember({ createdAt, productCount, jobCount, serviceProfileCount }) {
  const joinedText = `Joined ${formatMonth(createdAt)}`;
  if (productCount === undefined) return joinedText;
  return `${joinedText} · ${formatCount(productCount + jobCount + serviceProfileCount, 'listing')}`;
}
