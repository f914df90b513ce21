import { countOpenJobs, selectJobPage } from '../repositories/jobLists.js';
import { getVisibleJob } from '../repositories/jobs.js';
import { listProofs } from '../repositories/proofs.js';
import { listStatusEvents } from '../repositories/statusEvents.js';

export function listJobs({ db }, user, filters) {
  return selectJobPage(db, user, filters);
}

export function getJobCounts({ db }, user) {
  return countOpenJobs(db, user);
}

/** The contract's `JobDetail`, which is also the response to every write to a job. */
export async function getJobDetail({ db }, user, jobId) {
  const job = await getVisibleJob(db, user, jobId);
  const [events, proofs] = await Promise.all([listStatusEvents(db, jobId), listProofs(db, jobId)]);
  return { ...job, events, proofs };
}
