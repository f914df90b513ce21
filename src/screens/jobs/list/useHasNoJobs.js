import { useJobCounts } from '../../../hooks/useJobLists';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useRuntime } from '../../../hooks/useRuntime';
import { getJobSegmentQuery } from '../../../queries/jobs';

/** For staff. True once all three segments are known to be empty. `segment` is the one on screen. */
export function useHasNoJobs(segment) {
  const { api } = useRuntime();
  const counts = useJobCounts(segment);
  const hasNoOpenJobs = counts?.assignedCount === 0 && counts.inProgressCount === 0;
  const { items } = usePagedQuery({ ...getJobSegmentQuery(api, 'completed'), enabled: hasNoOpenJobs });
  return hasNoOpenJobs && items?.length === 0;
}
