import { QueryCache, QueryClient } from '@tanstack/query-core';
import { isClientError } from '../utils/errors';
import { isJobDetailKey, removeCachedJob } from './jobs';

const MAX_RETRY_COUNT = 1;

export function createQueryClient(connectionStore) {
  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      onError(error, { queryKey }) {
        if (error.code === 'not_found' && isJobDetailKey(queryKey)) removeCachedJob(queryClient, queryKey[1]);
      },
    }),
    defaultOptions: {
      // 'always': a request is attempted even when the phone reports no connection.
      queries: {
        networkMode: 'always',
        staleTime: 15_000,
        gcTime: Infinity,
        retry: (retryCount, error) =>
          retryCount < MAX_RETRY_COUNT && !isClientError(error) && connectionStore.getState().isOnline,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return queryClient;
}
