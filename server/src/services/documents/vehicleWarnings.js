import { getLocalDate } from '../../domain/expiry.js';
import { assertRole, STAFF_ROLES } from '../../domain/roles.js';
import { toSearchKey } from '../../domain/text.js';
import {
  listExpiredVehicleDocuments,
  listUnresolvedBreakdowns,
  listVehicleJobsInProgress,
} from '../../repositories/documents/vehicleWarnings.js';

/** What a dispatcher should know before giving these vehicles a job. No write checks it. */
export async function listVehicleWarnings({ db, clock }, user, requestedRegistrations) {
  assertRole(user, STAFF_ROLES);
  const registrations = [...new Set(requestedRegistrations)].filter(toSearchKey);
  const currentDate = getLocalDate(clock.getCurrentTime(), user.timeZone);

  const rowsByType = {
    expired_document: await listExpiredVehicleDocuments(db, user, registrations, currentDate),
    breakdown: await listUnresolvedBreakdowns(db, user, registrations),
    job_in_progress: await listVehicleJobsInProgress(db, user, registrations),
  };
  return {
    items: Object.entries(rowsByType).flatMap(([type, rows]) => rows.map((row) => ({ type, ...row }))),
  };
}
