/** The root keys of the queries that each server event refetches. */
export const QUERY_ROOTS_BY_EVENT = {
  notification: ['notifications', 'home', 'campaigns', 'applications', 'referrals', 'verifications'],
  'submission:updated': ['submissions', 'tasks', 'campaigns', 'home'],
  'wallet:updated': ['wallet', 'home'],
};

/** A notification can concern any screen. Each one refetches when it is next shown, so no data is spent before. */
export function markQueriesStale(queryClient) {
  queryClient.invalidateQueries({ predicate: ({ meta }) => !meta?.isPinned, refetchType: 'none' });
}
