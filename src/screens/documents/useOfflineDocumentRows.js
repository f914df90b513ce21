import { sortByExpiry } from '../../domain/expiry';
import { formatJobSubtitle } from '../../domain/jobText';
import { useOfflineDocuments } from '../../hooks/useDocuments';
import { useJobSegment } from '../../hooks/useJobLists';
import { flattenGroups } from '../../utils/rowGroups';
import { useWeighbridgeBills } from './useWeighbridgeBills';

/** One group a job, in the order of `jobs`. A document whose job is not listed yet follows under its reference. */
function groupByJob(jobs, records) {
  const groupsByJobId = new Map(jobs.map((job) => [job.id, { title: formatJobSubtitle(job), items: [] }]));
  for (const record of records) {
    if (!groupsByJobId.has(record.jobId)) {
      groupsByJobId.set(record.jobId, { title: record.jobRef, items: [] });
    }
    groupsByJobId.get(record.jobId).items.push(record);
  }
  return [...groupsByJobId.values()];
}

/** The `list` of a driver's Documents tab. Scope `job` also has each open job's weighbridge bill. */
export function useOfflineDocumentRows(scope) {
  const list = useOfflineDocuments(scope);
  const inProgressJobs = useJobSegment('in_progress').items ?? [];
  const assignedJobs = useJobSegment('assigned').items ?? [];
  const openJobs = [...inProgressJobs, ...assignedJobs];
  const bills = useWeighbridgeBills(inProgressJobs);
  if (!list.items) return list;

  const groups =
    scope === 'job' ? groupByJob(openJobs, [...bills, ...list.items]) : [{ items: sortByExpiry(list.items) }];
  return { ...list, items: flattenGroups(groups) };
}
