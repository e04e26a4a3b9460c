import { useInfiniteQuery } from '@tanstack/react-query';

/** Loads a keyset-paginated list. `data` holds the items of every page loaded so far. */
export function usePagedQuery({ queryKey, params, fetchPage }) {
  return useInfiniteQuery({
    queryKey: [...queryKey, params],
    queryFn: ({ pageParam }) => fetchPage({ ...params, cursor: pageParam }),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: (data) => data.pages.flatMap((page) => page.items),
  });
}
