import { SearchX } from 'lucide-react';

import { getErrorMessage } from '../api/errors';
import { useFilters } from './Filters';
import { QueryError } from './QueryError';
import { Button, EmptyState, Notice, Table, TableSkeleton } from './ui';

/** Shows the result of `usePagedQuery` as a table, or its loading, error, empty or no-matches state. */
export function QueryTable({ query, emptyState, ...tableProps }) {
  const { filters, clearFilters } = useFilters();
  const hasFilters = Object.keys(filters).length > 0;
  const isFilterInvalid = hasFilters && query.error?.response?.status === 422;

  if (query.isPending) return <TableSkeleton />;
  if (isFilterInvalid || (hasFilters && query.data?.length === 0)) {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title="No matches"
        description="Check the spelling, or remove a filter."
        action={<Button onClick={clearFilters}>Clear filters</Button>}
      />
    );
  }
  if (query.isLoadingError) return <QueryError query={query} />;
  if (query.data.length === 0) return <EmptyState {...emptyState} />;

  return (
    <>
      <Table rows={query.data} {...tableProps} />
      {query.isError && (
        <div className="px-5 py-3">
          <Notice role="alert" tone="rose">
            {getErrorMessage(query.error)}
          </Notice>
        </div>
      )}
      {query.hasNextPage && (
        <div className="border-t border-divider p-2 text-center">
          <Button variant="ghost" isBusy={query.isFetchingNextPage} onClick={() => query.fetchNextPage()}>
            Show more
          </Button>
        </div>
      )}
    </>
  );
}
