import { useMutation } from '@tanstack/react-query';
import { useRequestId } from '../../../hooks/useRequestId';
import { useRuntime } from '../../../hooks/useRuntime';
import { useScreenQuery } from '../../../hooks/useScreenQuery';
import { getUsualStopsQuery, invalidateUsualStops } from '../../../queries/tracking';

export function useUsualStops() {
  return useScreenQuery(getUsualStopsQuery(useRuntime().api));
}

export function useCreateUsualStop() {
  const { api, queryClient } = useRuntime();
  const getRequestId = useRequestId();
  return useMutation({
    mutationFn: (input) => api.tracking.createUsualStop({ ...input, id: getRequestId(input) }),
    onSuccess: () => invalidateUsualStops(queryClient),
  });
}

export function useDeleteUsualStop() {
  const { api, queryClient } = useRuntime();
  return useMutation({
    // A colleague may have removed it, or an earlier response may have been lost.
    mutationFn: (usualStopId) =>
      api.tracking.deleteUsualStop(usualStopId).catch((error) => {
        if (error.code !== 'not_found') throw error;
      }),
    onSuccess: () => invalidateUsualStops(queryClient),
  });
}
