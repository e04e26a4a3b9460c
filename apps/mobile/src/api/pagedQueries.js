import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { trimToFirstPage } from './queryClient';

/** An infinite query over a cursor-paged endpoint, with its rows as `items`. `fetchPage` receives the cursor. */
export function usePagedQuery({ queryKey, fetchPage, ...options }) {
  const queryClient = useQueryClient();
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    ...options,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);

  // Refetching every loaded page would cost one request each.
  function refetch() {
    queryClient.setQueryData(queryKey, trimToFirstPage, { updatedAt: query.dataUpdatedAt });
    return query.refetch();
  }

  return { ...query, items, refetch };
}

/** Returns the row with `id` from any cached list under `queryKey`, for a detail query's `placeholderData`. */
export function findCachedItem(queryClient, queryKey, id) {
  return queryClient
    .getQueriesData({ queryKey })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items)
    .find((item) => item.id === id);
}

/** Replaces the rows of every cached list under `queryKey` with `updateItems(rows)`, page by page. */
export function updateCachedItems(queryClient, queryKey, updateItems) {
  queryClient.setQueriesData({ queryKey }, (data) =>
    data?.pages ? { ...data, pages: data.pages.map((page) => ({ ...page, items: updateItems(page.items) })) } : data,
  );
}
