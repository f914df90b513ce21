import dayjs from 'dayjs';
import { getPhotoReference } from '../utils/files';

const MAX_GROUP_GAP_MS = 5 * 60_000;

export function isUnreadBy(message, userId) {
  return message.senderId !== userId && !message.readBy.includes(userId);
}

/** The file reference of a message's photo, or null. */
export function getMessagePhoto({ photoKey, queueItem }) {
  if (queueItem) return queueItem.file;
  return photoKey ? getPhotoReference(photoKey) : null;
}

/** The thread, newest first, with the user's unsent messages. Each of those has a `queueItem`. */
export function addQueuedMessages(messages, queueItems, { jobId, user }) {
  const sentIds = new Set(messages.map(({ id }) => id));
  const queuedMessages = queueItems
    .filter((item) => item.kind === 'message' && item.jobId === jobId && !sentIds.has(item.id))
    .map((item) => ({
      id: item.id,
      jobId,
      senderId: user.id,
      senderName: user.name,
      senderRole: user.role,
      text: item.payload.text,
      sentAt: item.at,
      readBy: [],
      queueItem: item,
    }));
  return [...queuedMessages.reverse(), ...messages];
}

/**
 * A message from staff is read once the job's driver has read it, and a driver's once anyone has.
 * @returns {'queued' | 'uploading' | 'failed' | 'sent' | 'read'}
 */
function getDeliveryState({ queueItem, readBy, senderId }, driverId) {
  if (queueItem) return queueItem.uploadState;
  const isRead = senderId === driverId ? readBy.length > 0 : readBy.includes(driverId);
  return isRead ? 'read' : 'sent';
}

function convertToChatMessage(message, previousMessage, { userId, driverId, firstUnreadId }) {
  const { id, senderId, senderName, sentAt } = message;
  // A deleted user's messages have a placeholder name and no `senderId`.
  const author = { id: senderId ?? senderName };
  const deliveryState = senderId === userId ? getDeliveryState(message, driverId) : null;
  // A message that was written offline can predate the previous one, and stays under the day that it arrived in.
  const isFirstOfDay = !previousMessage || dayjs(sentAt).isAfter(previousMessage.dayAt, 'day');
  const isFirstUnread = id === firstUnreadId;
  const isFirstOfSender = isFirstOfDay || isFirstUnread || author.id !== previousMessage.author.id;

  return {
    ...message,
    type: getMessagePhoto(message) ? 'image' : 'text',
    author,
    deliveryState,
    dayAt: isFirstOfDay ? sentAt : previousMessage.dayAt,
    isFirstOfDay,
    isFirstUnread,
    isFirstOfSender,
    isFirstOfGroup:
      isFirstOfSender ||
      deliveryState !== previousMessage.deliveryState ||
      Math.abs(Date.parse(sentAt) - Date.parse(previousMessage.sentAt)) > MAX_GROUP_GAP_MS,
  };
}

/**
 * Adds the fields that the chat library requires, and marks where each day and group starts. A group is a sender's
 * consecutive messages that can share one time and one delivery state.
 * @param {object[]} messages Newest first.
 * @param {{ userId: string, driverId: string, firstUnreadId?: string }} context
 */
export function convertToChatMessages(messages, context = {}) {
  const chatMessages = [];
  for (const message of [...messages].reverse()) {
    chatMessages.push(convertToChatMessage(message, chatMessages.at(-1), context));
  }

  return chatMessages
    .map((message, index) => ({ ...message, isLastOfGroup: chatMessages[index + 1]?.isFirstOfGroup ?? true }))
    .reverse();
}
