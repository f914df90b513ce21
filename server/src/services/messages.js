import { randomUUID } from 'node:crypto';
import { runAfterCommit } from '../database/transactions.js';
import { getAnonymousName } from '../domain/accounts/deletion.js';
import { resolveDeviceTime } from '../domain/deviceTime.js';
import { NotFoundError } from '../domain/errors.js';
import { assertMessageNotEmpty, formatMessagePreview } from '../domain/messages.js';
import { findVisibleJobRow, lockVisibleJob } from '../repositories/jobs/jobs.js';
import { hasJobPhoto } from '../repositories/media.js';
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
import { notifyAboutJob } from './notifications/notifications.js';

/**
 * Calls `joinRoom(job)` while the job is locked. A concurrent reassignment then either commits first, and the
 * job is not found, or commits afterwards, and finds the socket in the room that it empties.
 */
export function subscribeToThread({ db }, user, jobId, joinRoom) {
  return db.transaction(async (transaction) => {
    await joinRoom(await lockVisibleJob(transaction, user, jobId));
  });
}

function addDeletedSenderName(message, language) {
  return message.senderId
    ? message
    : { ...message, senderName: getAnonymousName({ role: message.senderRole }, language) };
}

export async function listMessages({ db }, user, jobId, page) {
  if (!(await findVisibleJobRow(db, user, jobId))) throw new NotFoundError('Job', jobId);
  const { items, nextCursor } = await selectMessagePage(db, jobId, page);
  return { items: items.map((message) => addDeletedSenderName(message, user.language)), nextCursor };
}

/** A user has one notification a thread: that of its latest message. */
async function notifyOfMessage(dependencies, transaction, job, { senderId, senderName, text }) {
  const recipientIds = await listMessageRecipientIds(transaction, job, senderId);
  await deleteMessageNotifications(transaction, job.id, recipientIds);
  await notifyAboutJob(dependencies, transaction, job, recipientIds, {
    kind: 'message',
    target: { type: 'chat', id: job.id },
    template: text ? 'textMessage' : 'photoMessage',
    parameters: { senderName, preview: formatMessagePreview(text) },
    subjectUserId: senderId,
  });
}

export function sendMessage(dependencies, user, { id = randomUUID(), jobId, photoKey = null, ...input }) {
  const { db, clock, eventPublisher } = dependencies;
  const text = input.text?.trim() ?? '';
  assertMessageNotEmpty({ text, photoKey });

  return db.transaction(async (transaction) => {
    const job = await lockVisibleJob(transaction, user, jobId);
    const existingMessage = await findMessage(transaction, jobId, id);
    if (existingMessage?.senderId === user.id) return existingMessage;
    if (photoKey && !(await hasJobPhoto(transaction, jobId, photoKey))) {
      throw new NotFoundError('photoKey', photoKey);
    }

    const receivedAt = clock.getCurrentTime();
    await insertMessage(transaction, {
      id,
      jobId,
      senderId: user.id,
      senderRole: user.role,
      text,
      photoKey,
      sentAt: resolveDeviceTime(input.sentAt, receivedAt),
      receivedAt,
    });
    const message = await findMessage(transaction, jobId, id);
    runAfterCommit(transaction, () => eventPublisher.publishMessage(job, message));
    await notifyOfMessage(dependencies, transaction, job, message);
    return message;
  });
}

/** Marks the message and every one that arrived before it as read, and returns the read receipt. */
export function markThreadRead({ db, eventPublisher }, user, { jobId, messageId }) {
  return db.transaction(async (transaction) => {
    await lockVisibleJob(transaction, user, jobId);
    const message = await findMessage(transaction, jobId, messageId);
    if (!message) throw new NotFoundError('messageId', messageId);

    const hasCursorMoved = await advanceReadCursor(transaction, user.id, message);
    const receipt = {
      jobId: message.jobId,
      messageId: message.id,
      sequenceNumber: message.sequenceNumber,
      userId: user.id,
      unreadMessageCount: await countUnreadMessages(transaction, user.id, jobId),
    };
    if (hasCursorMoved) runAfterCommit(transaction, () => eventPublisher.publishReadReceipt(receipt));
    if (receipt.unreadMessageCount === 0) {
      await setNotificationsRead(transaction, user.id, { jobId, kind: 'message', read: false });
    }
    return receipt;
  });
}
