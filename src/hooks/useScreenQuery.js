import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

/** The time of a query's data, in epoch milliseconds, when its last refetch failed. Otherwise null. */
export function getStaleSince(query) {
  // Reading `dataUpdatedAt` subscribes the component to every refetch, so it is not destructured.
  return query.isRefetchError ? query.dataUpdatedAt : null;
}

/** Runs a query while its screen is focused, and refetches stale data on return. Pass the result to StaleDataNotice. */
export function useScreenQuery(options) {
  const query = useQuery({ ...options, subscribed: useIsFocused() });
  return { data: query.data, error: query.error, staleSince: getStaleSince(query), refetch: query.refetch };
}
