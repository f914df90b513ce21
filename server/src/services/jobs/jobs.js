import { assertRole, isStaff, STAFF_ROLES } from '../../domain/roles.js';
import { isRecordVisible } from '../../domain/visibility.js';
import { listJobIssues } from '../../repositories/issues.js';
import { listAssignments } from '../../repositories/jobs/assignments.js';
import { listJobChanges } from '../../repositories/jobs/changes.js';
import { getVisibleJob } from '../../repositories/jobs/jobs.js';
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

const ANONYMOUS_EVENT_FIELDS = {
  byUserId: null,
  byUserName: null,
  vehicleReg: null,
  lat: null,
  lng: null,
  siteDistanceM: null,
  note: null,
};

/** Of another transporter's events, a user sees only the steps and their times. */
function redactEvents(events, user) {
  return events.flatMap(({ transporterId, ...event }) => {
    if (isRecordVisible({ transporterId }, user)) return [event];
    return event.newDriverId ? [] : [{ ...event, ...ANONYMOUS_EVENT_FIELDS }];
  });
}

/** The contract's `JobDetail`, which is also the response to every write to a job. */
export async function getJobDetail(dependencies, user, jobId) {
  const { db } = dependencies;
  const job = await getVisibleJob(db, user, jobId);
  const [tracking, events, proofs, issues, changes, assignments] = await Promise.all([
    getTrackingDetail(dependencies, job),
    listStatusEvents(db, user, jobId),
    listProofs(db, user, jobId),
    listJobIssues(db, user, jobId),
    listJobChanges(db, user, jobId),
    listAssignments(db, user, jobId),
  ]);
  return { ...job, ...tracking, events: redactEvents(events, user), proofs, issues, changes, assignments };
}
