/**
 * Invalidates one query once its request in flight, whose response may predate a change, has settled. Cancelling
 * that request instead would keep a query that changes often from ever loading.
 */
export async function invalidateAfterResponse(queryClient, queryKey) {
  const query = queryClient.getQueryCache().find({ queryKey });
  if (query?.state.fetchStatus === 'fetching') await Promise.allSettled([query.promise]);
  await queryClient.invalidateQueries({ queryKey, exact: true }, { cancelRefetch: false });
}

/** `invalidateAfterResponse` for each query that matches `filters`. */
export function invalidateAllAfterResponse(queryClient, filters) {
  const queries = queryClient.getQueryCache().findAll(filters);
  return Promise.all(queries.map(({ queryKey }) => invalidateAfterResponse(queryClient, queryKey)));
}
