import { randomUUID } from 'node:crypto';
import { acquireAdvisoryLock, runAfterCommit } from '../../database/transactions.js';
import { normalizeDocumentFields, resolveDocumentOwner, toDocument } from '../../domain/documents.js';
import { mergeEdit } from '../../domain/edits.js';
import { NotFoundError, ValidationError } from '../../domain/errors.js';
import { getLocalDate } from '../../domain/expiry.js';
import { IMAGE_AND_PDF_TYPES } from '../../domain/media.js';
import { assertRole, STAFF_ROLES } from '../../domain/roles.js';
import { getVisibleTransporter } from '../../repositories/accounts/transporters.js';
import { getVisibleUser, listTransporterUserIds, lockUser } from '../../repositories/accounts/users.js';
import {
  deleteDocuments,
  findVisibleDocument,
  getVisibleDocument,
  insertDocument,
  selectDocumentPage,
  updateDocument,
} from '../../repositories/documents/documents.js';
import { deleteExpiryNotices } from '../../repositories/documents/expiryNotices.js';
import { lockJob, lockVisibleJob } from '../../repositories/jobs/jobs.js';
import { scheduleFileRemovals } from '../../repositories/media.js';
import { removePendingFiles } from '../media/cleanup.js';
import { confirmUpload, prepareUpload, storeUpload } from '../media/media.js';

export async function listDocuments({ db, clock }, user, criteria) {
  const { items, nextCursor } = await selectDocumentPage(db, user, criteria);
  const currentDate = getLocalDate(clock.getCurrentTime(), user.timeZone);
  return { items: items.map((row) => toDocument(row, currentDate)), nextCursor };
}

export async function getDocument({ db, clock }, user, documentId) {
  const row = await getVisibleDocument(db, user, documentId);
  return toDocument(row, getLocalDate(clock.getCurrentTime(), user.timeZone));
}

/**
 * Checks that the user manages the job, driver or transporter, and returns who sees its documents. A job or driver
 * is locked, so that a concurrent reassignment or deletion is ordered before or after the caller's write.
 * @returns {Promise<{ orgId: string, transporterId: string, driverIds: string[] }>}
 */
async function lockDocumentOwner(transaction, user, { jobId, driverId, transporterId }) {
  const { orgId } = user;
  if (jobId) {
    const job = await lockVisibleJob(transaction, user, jobId);
    return { orgId, transporterId: job.transporterId, driverIds: [job.driverId] };
  }
  if (driverId) {
    await lockUser(transaction, driverId);
    const driver = await getVisibleUser(transaction, user, driverId);
    if (driver.role !== 'driver') {
      throw new ValidationError({ path: 'driverId', message: 'must be the ID of a driver' });
    }
    return { orgId, transporterId: driver.transporterId, driverIds: [driver.id] };
  }

  const transporter = await getVisibleTransporter(transaction, user, transporterId);
  const driverIds = await listTransporterUserIds(transaction, transporter.id, 'driver');
  return { orgId, transporterId: transporter.id, driverIds };
}

/** Of two concurrent renewals, the second finds nothing to replace. */
async function removeReplacedDocument(transaction, user, owner, documentId) {
  const { id } = await getVisibleDocument(transaction, user, documentId);
  const objectKeys = await deleteDocuments(transaction, { ...owner, id });
  if (objectKeys.length === 0) throw new NotFoundError('Document', documentId);
  await scheduleFileRemovals(transaction, objectKeys);
  await deleteExpiryNotices(transaction, id);
}

export async function addDocument(dependencies, user, { id = randomUUID(), ...input }, uploadPath) {
  const { db, clock, eventPublisher } = dependencies;
  assertRole(user, STAFF_ROLES);
  const owner = resolveDocumentOwner(user, input);
  const fields = normalizeDocumentFields(input);
  const upload = await prepareUpload(dependencies, uploadPath, IMAGE_AND_PDF_TYPES);

  await db.transaction(async (transaction) => {
    await acquireAdvisoryLock(transaction, id);
    if (await findVisibleDocument(transaction, user, id)) return;

    const viewers = await lockDocumentOwner(transaction, user, owner);
    if (input.replacedDocumentId) {
      await removeReplacedDocument(transaction, user, owner, input.replacedDocumentId);
    }
    await insertDocument(transaction, {
      ...owner,
      ...fields,
      id,
      orgId: user.orgId,
      managingTransporterId: viewers.transporterId,
      scope: input.scope,
      objectKey: upload.objectKey,
      uploadedBy: user.id,
      createdAt: clock.getCurrentTime(),
    });
    await storeUpload(dependencies, transaction, upload, { uploadedBy: user.id });
    runAfterCommit(transaction, () => eventPublisher.publishDocumentsUpdated(viewers));
  });

  const document = await getDocument(dependencies, user, id);
  await confirmUpload(dependencies, document.objectKey);
  if (input.replacedDocumentId) await removePendingFiles(dependencies);
  return document;
}

/** As `lockDocumentOwner`. A job's document can stay with a transporter that has lost the job. */
async function lockStoredDocument(transaction, user, document) {
  if (!document.jobId) return lockDocumentOwner(transaction, user, document);

  const job = await lockJob(transaction, document.jobId);
  const { managingTransporterId } = await getVisibleDocument(transaction, user, document.id);
  const driverIds = managingTransporterId === job.transporterId ? [job.driverId] : [];
  return { orgId: job.orgId, transporterId: managingTransporterId, driverIds };
}

/** `original` holds the values that the editor started from. Without it, `changes` overwrite the current ones. */
export async function editDocument(dependencies, user, documentId, { original, ...changes }) {
  const { db, eventPublisher } = dependencies;
  const document = await getVisibleDocument(db, user, documentId);
  assertRole(user, STAFF_ROLES);

  await db.transaction(async (transaction) => {
    await acquireAdvisoryLock(transaction, document.id);
    const viewers = await lockStoredDocument(transaction, user, document);
    const current = await getVisibleDocument(transaction, user, documentId);
    const originalValues = { ...current, ...original };
    const edited = normalizeDocumentFields({ ...originalValues, ...changes });
    await updateDocument(
      transaction,
      documentId,
      normalizeDocumentFields(
        mergeEdit({ original: normalizeDocumentFields(originalValues), edited, current }),
      ),
    );
    runAfterCommit(transaction, () => eventPublisher.publishDocumentsUpdated(viewers));
  });
  return getDocument(dependencies, user, documentId);
}

export async function deleteDocument(dependencies, user, documentId) {
  const { db, eventPublisher } = dependencies;
  const document = await getVisibleDocument(db, user, documentId);
  assertRole(user, STAFF_ROLES);

  await db.transaction(async (transaction) => {
    const viewers = await lockStoredDocument(transaction, user, document);
    await scheduleFileRemovals(transaction, await deleteDocuments(transaction, { id: documentId }));
    runAfterCommit(transaction, () => eventPublisher.publishDocumentsUpdated(viewers));
  });

  await removePendingFiles(dependencies);
}
