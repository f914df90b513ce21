import { useInfiniteQuery } from '@tanstack/react-query';
import { flattenPages } from '../queries/pagination';
import { getStaleSince } from './useScreenQuery';

/** Runs `getPagedQuery` options, and returns the `list` that PagedList takes. `items` is undefined until loaded. */
export function usePagedQuery(options) {
  const query = useInfiniteQuery({ ...options, select: flattenPages });

  return {
    items: query.data,
    error: query.error,
    staleSince: getStaleSince(query),
    refetch: query.refetch,
    isFetchedAfterMount: query.isFetchedAfterMount,
    hasNextPage: query.hasNextPage,
    isLoadingNextPage: query.isFetchingNextPage,
    loadNextPage() {
      if (query.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage();
    },
  };
}
