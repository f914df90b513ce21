/** The options of an infinite query over a list endpoint. `fetchPage` receives the cursor. */
export function getPagedQuery(queryKey, fetchPage) {
  return {
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  };
}

export function flattenPages(data) {
  return data?.pages.flatMap((page) => page.items);
}

/** Query options for results that are of no use offline, such as those of a search. */
export const TRANSIENT_QUERY_OPTIONS = { gcTime: 60_000, meta: { isTransient: true } };
