const MAX_PAGE_SIZE = 200;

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

/** The items of every page. `fetchPage` receives `{ cursor, limit }`. */
export async function fetchAllItems(fetchPage) {
  const items = [];
  let cursor = null;
  do {
    const page = await fetchPage({ cursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

/** The item with `itemId` in any cached paged query under `queryKey`, or undefined. */
export function findInCachedPages(queryClient, queryKey, itemId) {
  return queryClient
    .getQueriesData({ queryKey })
    .flatMap(([, data]) => (data?.pages ? flattenPages(data) : []))
    .find(({ id }) => id === itemId);
}

/** Query options for results that are of no use offline, such as those of a search. */
export const TRANSIENT_QUERY_OPTIONS = { gcTime: 60_000, meta: { isTransient: true } };
