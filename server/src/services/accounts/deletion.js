import { runAfterCommit } from '../../database/transactions.js';
import {
  buildIdentityPattern,
  getAnonymousName,
  getDeletionThreshold,
} from '../../domain/accounts/deletion.js';
import { ForbiddenError } from '../../domain/errors.js';
import { isStaff } from '../../domain/roles.js';
import {
  anonymizeMessages,
  deletePhoneRecords,
  deleteUserNotifications,
  listUserIdsDueForDeletion,
  lockOpenJobs,
  lockUserDueForDeletion,
  redactAuthoredText,
  redactSiteContacts,
} from '../../repositories/accounts/personalData.js';
import { deleteUserSessions } from '../../repositories/accounts/sessions.js';
import { deleteStaffCodes } from '../../repositories/accounts/signInCodes.js';
import { lockUser, updateUser } from '../../repositories/accounts/users.js';
import { deleteDocuments } from '../../repositories/documents/documents.js';
import { scheduleFileRemovals } from '../../repositories/media.js';
import { publishJobAfterCommit } from '../jobs/modifyJob.js';
import { removePendingFiles } from '../media/cleanup.js';
import { notifyResponsibleStaff } from '../notifications/notifications.js';
import { deleteDriverLocationData } from '../tracking/retention.js';
import { getProfile } from './profile.js';
import { assertNotLastAdmin } from './users.js';

/** Whoever issued a sign-in code could have used it, and only the user may decide about their data. */
function assertCanRequestDeletion(user) {
  if (user.codeIssuedBy) {
    throw new ForbiddenError('A session that began with a code from staff cannot change a deletion request');
  }
}

/** A repeated request keeps the first one's date. */
export async function requestDeletion({ db, clock }, user) {
  assertCanRequestDeletion(user);
  await db.transaction(async (transaction) => {
    await assertNotLastAdmin(transaction, user);
    const { deletionRequestedAt } = await lockUser(transaction, user.id);
    if (deletionRequestedAt) return;
    await updateUser(transaction, user.id, { deletionRequestedAt: clock.getCurrentTime() });
  });
  return getProfile({ db, clock }, user);
}

export async function withdrawDeletionRequest({ db, clock }, user) {
  assertCanRequestDeletion(user);
  await updateUser(db, user.id, { deletionRequestedAt: null });
  return getProfile({ db, clock }, user);
}

async function deletePersonalData(transaction, user, deletedAt) {
  const identityPattern = buildIdentityPattern(user);
  if (isStaff(user)) await redactSiteContacts(transaction, user, identityPattern);
  // Redaction finds messages by their sender, so it precedes their anonymisation.
  await redactAuthoredText(transaction, user.id, identityPattern);
  await anonymizeMessages(transaction, user.id);
  await deleteUserSessions(transaction, user.id);
  await deleteUserNotifications(transaction, user.id);
  await deletePhoneRecords(transaction, [user.phone, ...user.previousPhones]);
  await deleteStaffCodes(transaction, user.id);
  await deleteDriverLocationData(transaction, user.id, deletedAt);
  await scheduleFileRemovals(transaction, await deleteDocuments(transaction, { driverId: user.id }));
  await updateUser(transaction, user.id, {
    name: getAnonymousName(user),
    phone: null,
    previousPhones: [],
    firstVehicleReg: null,
    firstTrailerReg: null,
    licenceNo: null,
    licenceExpiry: null,
    notifiedExpiresOn: null,
    pushToken: null,
    active: false,
    deletedAt,
  });
}

async function requestReassignment(dependencies, transaction, job) {
  await notifyResponsibleStaff(
    dependencies,
    transaction,
    { job },
    {
      kind: 'job_changed',
      template: 'driverDeleted',
    },
  );
  publishJobAfterCommit(dependencies, transaction, job);
}

function publishDeletion({ eventPublisher }, user) {
  const { id, orgId, transporterId } = user;
  eventPublisher.disconnectUser(id);
  // Staff phones then evict their copies of the user's details, and of a driver's documents.
  eventPublisher.publishUserDeleted(user);
  if (!isStaff(user)) eventPublisher.publishDocumentsUpdated({ orgId, transporterId, driverIds: [] });
}

function deleteUser(dependencies, userId, currentTime) {
  return dependencies.db.transaction(async (transaction) => {
    // Jobs are locked before the user, as in every other write, which prevents a deadlock.
    const openJobs = await lockOpenJobs(transaction, userId);
    const user = await lockUserDueForDeletion(transaction, userId, getDeletionThreshold(currentTime));
    if (!user) return;

    await deletePersonalData(transaction, user, currentTime);
    for (const job of openJobs) await requestReassignment(dependencies, transaction, job);
    runAfterCommit(transaction, () => publishDeletion(dependencies, user));
  });
}

/** Carries out the requests whose withdrawal period has ended. A failure does not block the other users. */
export async function deleteDueUsers(dependencies) {
  const { db, clock, logger } = dependencies;
  const currentTime = clock.getCurrentTime();

  for (const userId of await listUserIdsDueForDeletion(db, getDeletionThreshold(currentTime))) {
    await deleteUser(dependencies, userId, currentTime).catch((error) => {
      logger.error({ err: error, userId }, 'Cannot delete a user; the next run retries it');
    });
  }
  await removePendingFiles(dependencies);
}
