import { randomUUID } from 'node:crypto';
import { hashSessionToken } from '../domain/accounts/credentials.js';
import { ConflictError, NotFoundError } from '../domain/errors.js';
import { assertRole, STAFF_ROLES } from '../domain/roles.js';
import {
  deriveLinkToken,
  hasTrackingExpired,
  LINK_RETENTION_DAYS,
  TRACKING_PAGE_PATH,
} from '../domain/trackingLinks.js';
import { lockVisibleJob } from '../repositories/jobs/jobs.js';
import {
  deleteTrackingLink,
  findLinkedJob,
  findTrackingLinkId,
  upsertTrackingLink,
} from '../repositories/trackingLinks.js';

/** A job has one link at a time, so sharing it again leaves the earlier recipients their page. */
export function createTrackingLink({ clock, config, db }, user, jobId) {
  return db.transaction(async (transaction) => {
    const job = await lockVisibleJob(transaction, user, jobId);
    assertRole(user, STAFF_ROLES);
    if (hasTrackingExpired(job, clock.getCurrentTime())) {
      throw new ConflictError(
        'tracking_expired',
        `Job "${jobId}" ended over ${LINK_RETENTION_DAYS} days ago`,
      );
    }

    const id = (await findTrackingLinkId(transaction, job.id)) ?? randomUUID();
    const token = deriveLinkToken(config.authSecret, id);
    await upsertTrackingLink(transaction, { id, jobId: job.id, tokenHash: hashSessionToken(token) });
    return { path: `${TRACKING_PAGE_PATH}/${token}` };
  });
}

export function revokeTrackingLink({ db }, user, jobId) {
  return db.transaction(async (transaction) => {
    const job = await lockVisibleJob(transaction, user, jobId);
    assertRole(user, STAFF_ROLES);
    await deleteTrackingLink(transaction, job.id);
  });
}

export async function getLinkedJob({ clock, db }, token) {
  const tokenHash = hashSessionToken(token);
  const job = await findLinkedJob(db, tokenHash);
  if (!job || hasTrackingExpired(job, clock.getCurrentTime())) {
    throw new NotFoundError('Tracking link with token hash', tokenHash);
  }
  return job;
}
