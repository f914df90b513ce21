import { useMutation, useQuery } from '@tanstack/react-query';
import { useJobMutation } from '../../../hooks/useJob';
import { useLiveTotals } from '../../../hooks/useLiveTotals';
import { useRequestId } from '../../../hooks/useRequestId';
import { useRuntime } from '../../../hooks/useRuntime';
import { useIsAdmin } from '../../../hooks/useSession';
import { storeJob } from '../../../queries/jobs';
import { getLinkableOrdersQuery, getNextLoadOfferQuery } from '../../../queries/orders';

/** Empty until loaded, and for anyone but an admin. */
export function useLinkableOrders(jobId) {
  const { api } = useRuntime();
  return useQuery({ ...getLinkableOrdersQuery(api, jobId), enabled: useIsAdmin() }).data?.items ?? [];
}

/** `mutate(orderId)` links the job, and `mutate(null)` unlinks it. */
export function useLinkJob(jobId) {
  return useJobMutation(jobId, (api, orderId) => api.orders.linkJobToOrder(jobId, orderId));
}

/** `previousJobId` is that of the delivery whose next load the driver may take, if any. */
export function useNextLoad({ onTaken, onError }) {
  const { api, queryClient } = useRuntime();
  const getRequestId = useRequestId();
  const { data: offer, refetch } = useQuery(useLiveTotals(getNextLoadOfferQuery(api)));
  const previousJobId = offer?.jobId;

  const {
    mutate,
    isPending,
    data: takenJob,
  } = useMutation({
    mutationFn: (id) => api.orders.takeNextLoad(previousJobId, { id }),
    async onSuccess(job) {
      await storeJob(queryClient, job);
      onTaken(job);
    },
    onError(error) {
      onError(error);
      refetch();
    },
  });

  // A taken job can be cancelled, and the same delivery then offers another, which needs a new ID.
  const takeNextLoad = () => mutate(getRequestId([previousJobId, takenJob?.id]));
  return { previousJobId, takeNextLoad, isPending };
}
