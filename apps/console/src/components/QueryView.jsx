import { QueryError } from './QueryError';
import { Card, PageSkeleton } from './ui';

/** Calls `children` with the query's data. A failed refetch keeps the data, so an open dialog keeps its text. */
export function QueryView({ query, children }) {
  if (query.isPending) return <PageSkeleton />;
  if (query.isLoadingError) {
    return (
      <Card>
        <QueryError query={query} />
      </Card>
    );
  }
  return children(query.data);
}
