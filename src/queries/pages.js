import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

/**
 * Reads a `{items, nextCursor}` route page by page. Returns the query with `items`, the rows of
 * all loaded pages, and can be passed to `List` as its `query`.
 *
 * @param {object} options Those of `useInfiniteQuery`, with `fetchPage(cursor)` for `queryFn`.
 */
export function usePagedQuery({ fetchPage, ...options }) {
  const query = useInfiniteQuery({
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    ...options,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items), [query.data]);
  return { ...query, items };
}
