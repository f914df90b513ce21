import { randomUUID } from 'node:crypto';
import { runAfterCommit } from '../database/transactions.js';
import { getAnonymousName } from '../domain/accounts/deletion.js';
import { NotFoundError } from '../domain/errors.js';
import { assertMessageNotEmpty, formatMessagePreview } from '../domain/messages.js';
import { canReferToRecord } from '../domain/visibility.js';
import { findVisibleJobRow, lockVisibleJob } from '../repositories/jobs/jobs.js';
import { findJobPhoto } from '../repositories/media.js';
import {
  advanceReadCursor,
  countUnreadMessages,
  findMessage,
  insertMessage,
  selectMessagePage,
} from '../repositories/messages.js';
import {
  deleteMessageNotifications,
  setNotificationsRead,
} from '../repositories/notifications/notifications.js';
import { listMessageRecipientIds } from '../repositories/notifications/recipients.js';
import { lockRecordOwner } from './jobs/records.js';
import { notifyAboutJob } from './notifications/notifications.js';

export async function assertThreadVisible({ db }, user, jobId) {
  if (!(await findVisibleJobRow(db, user, jobId))) throw new NotFoundError('Job', jobId);
}

function addDeletedSenderName(message, language) {
  return message.senderId
    ? message
    : { ...message, senderName: getAnonymousName({ role: message.senderRole }, language) };
}

export async function listMessages({ db }, user, jobId, page) {
  await assertThreadVisible({ db }, user, jobId);
  const { items, nextCursor } = await selectMessagePage(db, user, jobId, page);
  return { items: items.map((message) => addDeletedSenderName(message, user.language)), nextCursor };
}

/** A user has one notification a thread: that of its latest message. */
async function notifyOfMessage(dependencies, transaction, job, message) {
  const { senderId, senderName, text } = message;
  const recipientIds = await listMessageRecipientIds(transaction, job, message);
  await deleteMessageNotifications(transaction, job.id, recipientIds);
  await notifyAboutJob(dependencies, transaction, job, recipientIds, {
    kind: 'message',
    target: { type: 'chat', id: job.id },
    template: text ? 'textMessage' : 'photoMessage',
    parameters: { senderName, preview: formatMessagePreview(text) },
    subjectUserId: senderId,
  });
}

async function assertPhotoReadable(transaction, user, job, photoKey) {
  const photo = await findJobPhoto(transaction, job.id, photoKey);
  if (!photo || !canReferToRecord(user, job, photo, photo.uploadedBy)) {
    throw new NotFoundError('photoKey', photoKey);
  }
}

export function sendMessage(dependencies, user, { id = randomUUID(), jobId, photoKey = null, ...input }) {
  const { db, eventPublisher } = dependencies;
  const text = input.text?.trim() ?? '';
  assertMessageNotEmpty({ text, photoKey });

  return db.transaction(async (transaction) => {
    const owner = await lockRecordOwner(dependencies, transaction, user, {
      jobId,
      transporterId: input.transporterId,
      at: input.sentAt,
    });
    const { job, assignment, handedOverAt, capturedAt, receivedAt } = owner;
    const existingMessage = await findMessage(transaction, user, jobId, id);
    if (existingMessage?.senderId === user.id) return existingMessage;
    if (handedOverAt && capturedAt >= handedOverAt) throw new NotFoundError('Job', jobId);
    if (photoKey) await assertPhotoReadable(transaction, user, job, photoKey);

    await insertMessage(transaction, {
      id,
      jobId,
      transporterId: assignment.transporterId,
      senderId: user.id,
      senderRole: user.role,
      text,
      photoKey,
      sentAt: capturedAt,
      receivedAt,
    });
    const message = await findMessage(transaction, user, jobId, id);
    runAfterCommit(transaction, () => eventPublisher.publishMessage(job, message));
    await notifyOfMessage(dependencies, transaction, job, message);
    return message;
  });
}

/** Marks the message and every one that arrived before it as read, and returns the read receipt. */
export function markThreadRead({ db, eventPublisher }, user, { jobId, messageId }) {
  return db.transaction(async (transaction) => {
    const job = await lockVisibleJob(transaction, user, jobId);
    const message = await findMessage(transaction, user, jobId, messageId);
    if (!message) throw new NotFoundError('messageId', messageId);

    const hasCursorMoved = await advanceReadCursor(transaction, user.id, message);
    const receipt = {
      jobId: message.jobId,
      messageId: message.id,
      sequenceNumber: message.sequenceNumber,
      userId: user.id,
      unreadMessageCount: await countUnreadMessages(transaction, user, jobId),
    };
    if (hasCursorMoved) {
      runAfterCommit(transaction, () => eventPublisher.publishReadReceipt(job, message, receipt));
    }
    if (receipt.unreadMessageCount === 0) {
      await setNotificationsRead(transaction, user.id, { jobId, kind: 'message', read: false });
    }
    return receipt;
  });
}
