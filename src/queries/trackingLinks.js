import { TRANSIENT_QUERY_OPTIONS } from './pagination';

/** The request is idempotent. Nothing is cached, because a colleague may revoke the link at any time. */
export function getTrackingLinkQuery(api, jobId) {
  return {
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ['trackingLink', jobId],
    queryFn: () => api.trackingLinks.createTrackingLink(jobId),
    gcTime: 0,
    // A refetch would create a new link after a revocation.
    staleTime: 'static',
  };
}
