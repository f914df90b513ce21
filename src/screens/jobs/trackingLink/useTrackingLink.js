import { useMutation, useQuery } from '@tanstack/react-query';
import { useRuntime } from '../../../hooks/useRuntime';
import { getTrackingLinkQuery } from '../../../queries/trackingLinks';

/** `data` is the URL of the job's tracking page. Mounting creates the link if there is none. */
export function useTrackingLink(jobId) {
  const { api, apiUrl } = useRuntime();
  return useQuery({ ...getTrackingLinkQuery(api, jobId), select: ({ path }) => apiUrl + path });
}

export function useTrackingLinkRevocation(jobId) {
  const { api } = useRuntime();
  return useMutation({ mutationFn: () => api.trackingLinks.revokeTrackingLink(jobId) });
}
