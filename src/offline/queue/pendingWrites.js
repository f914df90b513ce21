import { getJobSegment } from '../../domain/jobs';
import { ITEM_KINDS } from './kinds';

/** The job as the driver sees it: server data plus the queue. Each record from the queue has a `queueItem`. */
export function applyPendingWrites(job, items) {
  return items
    .filter((item) => item.jobId === job.id)
    .reduce((currentJob, item) => ITEM_KINDS[item.kind].applyToJob(currentJob, item), job);
}

function compareByPickup(first, second) {
  return Date.parse(first.pickupAt) - Date.parse(second.pickupAt);
}

function compareNewestFirst(first, second) {
  return Date.parse(second.statusChangedAt) - Date.parse(first.statusChangedAt);
}

/** A segment's list after `changedJobs` have moved into or out of it. */
export function mergeChangedJobs(listedJobs, changedJobs, segment) {
  const jobsById = new Map([...listedJobs, ...changedJobs].map((job) => [job.id, job]));
  return [...jobsById.values()]
    .filter((job) => getJobSegment(job) === segment)
    .sort(segment === 'completed' ? compareNewestFirst : compareByPickup);
}
