import dayjs from 'dayjs';
import { getPhotoReference } from '../utils/files';

export function isUnreadBy(message, userId) {
  return message.senderId !== userId && !message.readBy.includes(userId);
}

/** The file reference of a message's photo, or null. */
export function getMessagePhoto({ photoKey, queueItem }) {
  if (queueItem) return queueItem.file;
  return photoKey ? getPhotoReference(photoKey) : null;
}

/** @returns {'queued' | 'uploading' | 'failed' | 'sent' | 'read'} */
export function getDeliveryState({ queueItem, readBy }) {
  if (queueItem) return queueItem.uploadState;
  return readBy.length > 0 ? 'read' : 'sent';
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

/** Adds the fields that the chat library requires, and marks where each day and each sender's run starts. */
export function convertToChatMessages(messages) {
  return messages.map((message, index) => {
    const previousMessage = messages[index + 1];
    const isFirstOfDay = !previousMessage || !dayjs(message.sentAt).isSame(previousMessage.sentAt, 'day');
    return {
      ...message,
      type: getMessagePhoto(message) ? 'image' : 'text',
      author: { id: getAuthorId(message) },
      isFirstOfDay,
      isFirstOfSender: isFirstOfDay || getAuthorId(message) !== getAuthorId(previousMessage),
    };
  });
}

// A deleted user's messages have a placeholder name and no `senderId`.
function getAuthorId({ senderId, senderName }) {
  return senderId ?? senderName;
}
