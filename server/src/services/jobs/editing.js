import { isDeepStrictEqual } from 'node:util';
import { assertJobEditable } from '../../domain/jobs/fields.js';
import { hasWeightVariance } from '../../domain/proofs/weights.js';
import { assertRole, STAFF_ROLES } from '../../domain/roles.js';
import { hasSameSiteLocations } from '../../domain/tracking/routes.js';
import { upsertJobSites } from '../../repositories/jobs/dispatchHistory.js';
import { updateJob } from '../../repositories/jobs/jobs.js';
import { notifyDriver } from '../notifications/notifications.js';
import { rerouteJob } from '../tracking/state.js';
import { changeDriver } from './assignments.js';
import { resolveJobFields } from './fields.js';
import { getJobDetail } from './jobs.js';
import { modifyJob } from './modifyJob.js';

export async function editJob(dependencies, user, jobId, changes) {
  const { clock } = dependencies;

  await modifyJob(dependencies, user, jobId, async (transaction, currentJob) => {
    assertRole(user, STAFF_ROLES);
    assertJobEditable(currentJob);

    const fields = await resolveJobFields(transaction, user, { ...currentJob, ...changes });
    const editedJob = await updateJob(transaction, jobId, {
      ...fields,
      hasWeightWarning: hasWeightVariance({ ...currentJob, ...fields }),
      updatedAt: clock.getCurrentTime(),
    });
    if (!hasSameSiteLocations(currentJob, editedJob)) {
      await rerouteJob(transaction, jobId, editedJob.updatedAt);
    }
    if (changes.driverId && changes.driverId !== currentJob.driverId) {
      const reassignedJob = await changeDriver(dependencies, transaction, user, editedJob, changes.driverId);
      // After the reassignment, so that a previous transporter does not learn the new sites.
      await upsertJobSites(transaction, jobId);
      return reassignedJob;
    }
    if (!isDeepStrictEqual({ ...currentJob, ...fields }, currentJob)) {
      await upsertJobSites(transaction, jobId);
      await notifyDriver(dependencies, transaction, editedJob, {
        kind: 'job_changed',
        template: 'jobChanged',
      });
    }
    return editedJob;
  });
  return getJobDetail(dependencies, user, jobId);
}
