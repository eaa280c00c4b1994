import { type QueryKey, type QueryMeta, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Page } from '@/lib/api/pagination';

/** It can be given to `QueryPlaceholder` and `CachedNotice`. */
export interface PagedQuery<Item> {
  /** The items of all loaded pages, or undefined before the first page. */
  data: Item[] | undefined;
  error: Error | null;
  dataUpdatedAt: number;
  hasMore: boolean;
  /** Does nothing at the end of the list, or while a page is loading. */
  loadMore(): void;
  refetch(): unknown;
}

/** Reads one of the server's paginated lists. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
  meta?: QueryMeta,
  isEnabled = true,
): PagedQuery<Item> {
  const { data, error, dataUpdatedAt, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    meta,
    enabled: isEnabled,
  });
  return {
    data: useMemo(() => data?.pages.flatMap((page) => page.items), [data]),
    error,
    dataUpdatedAt,
    hasMore: hasNextPage,
    loadMore: () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
    refetch,
  };
}
