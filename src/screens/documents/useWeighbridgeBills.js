import { useQueries } from '@tanstack/react-query';
import { findValidProof } from '../../domain/proofs';
import { useQueueItems } from '../../hooks/useQueue';
import { useRuntime } from '../../hooks/useRuntime';
import { applyPendingWrites } from '../../offline/queue/pendingWrites';
import { getJobDetailQuery } from '../../queries/jobs';

/** The valid weighbridge bill, sent or queued, of each of a driver's open `jobs` that has one. */
export function useWeighbridgeBills(jobs) {
  const { api } = useRuntime();
  const proofItems = useQueueItems().filter((item) => item.kind === 'proof');
  // These only observe the cache: jobSynchronizer fetches the details of open jobs.
  const details = useQueries({
    queries: jobs.map((job) => ({ ...getJobDetailQuery(api, job.id), enabled: false })),
  });

  return jobs
    .map(({ id }, index) => applyPendingWrites({ id, proofs: details[index].data?.proofs ?? [] }, proofItems))
    .map(({ proofs }) => findValidProof(proofs, 'weighbridge_bill'))
    .filter(Boolean);
}
