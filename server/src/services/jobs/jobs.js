import { assertRole, isStaff, STAFF_ROLES } from '../../domain/roles.js';
import { listJobIssues } from '../../repositories/issues.js';
import { getVisibleJob, selectJobScopes } from '../../repositories/jobs/jobs.js';
import { countJobsByFilter, countOpenJobs, selectJobPage } from '../../repositories/jobs/lists.js';
import { listStatusEvents } from '../../repositories/jobs/statusEvents.js';
import { listProofs } from '../../repositories/proofs/proofs.js';
import { getTrackingDetail } from '../tracking/vehicles.js';

export function listJobs({ db, clock }, user, criteria) {
  if (criteria.filter) assertRole(user, STAFF_ROLES);
  return selectJobPage(db, user, criteria, clock.getCurrentTime());
}

export async function getJobCounts({ db, clock }, user, { segment }) {
  const counts = await countOpenJobs(db, user);
  if (!isStaff(user)) return counts;
  const filterCounts = await countJobsByFilter(db, user, segment, clock.getCurrentTime());
  return { ...counts, filterCounts };
}

/** The contract's `JobDetail`, which is also the response to every write to a job. */
export async function getJobDetail(dependencies, user, jobId) {
  const { db } = dependencies;
  const job = await getVisibleJob(db, user, jobId);
  const [tracking, events, proofs, issues] = await Promise.all([
    getTrackingDetail(dependencies, job),
    listStatusEvents(db, user, jobId),
    listProofs(db, user, jobId),
    listJobIssues(db, user, jobId),
  ]);
  return { ...job, ...tracking, events, proofs, issues };
}

export async function getJobScopesById({ db }, jobIds) {
  const rows = await selectJobScopes(db, jobIds);
  return new Map(rows.map((row) => [row.id, row]));
}
