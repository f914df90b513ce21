import { useState } from 'react';
import { isUnreadBy } from '../../domain/messages';
import { useCurrentUser } from '../../hooks/useSession';

/** `earlierCount` is the number of unread messages before `sequenceNumber`, in pages that are not loaded. */
function getUnreadRange(receivedMessages, unreadMessages, jobUnreadCount) {
  const hasReadMessage = unreadMessages.length < receivedMessages.length;
  const count = Math.max(jobUnreadCount, unreadMessages.length);
  return {
    count,
    sequenceNumber: unreadMessages.at(-1).sequenceNumber,
    earlierCount: hasReadMessage ? 0 : count - unreadMessages.length,
  };
}

/**
 * The `count` of messages that were unread when the thread opened, which its read receipts do not change.
 * `firstUnreadId` is undefined until the page with the first of them is loaded.
 */
export function useUnreadMarker(job, { messages, hasEarlierMessages, isFetchedAfterMount }) {
  const userId = useCurrentUser().id;
  // Undefined until the cached or the first fetched page has been examined, and null when neither had an unread message.
  const [range, setRange] = useState();
  const receivedMessages = messages.filter(({ senderId }) => senderId !== userId);

  if (range === undefined) {
    const unreadMessages = receivedMessages.filter((message) => isUnreadBy(message, userId));
    if (unreadMessages.length > 0) {
      setRange(getUnreadRange(receivedMessages, unreadMessages, job.unreadMessageCount));
    } else if (isFetchedAfterMount) {
      setRange(null);
    }
  }
  if (!range) return { count: 0 };

  const olderMessages = receivedMessages.filter(
    ({ sequenceNumber }) => sequenceNumber <= range.sequenceNumber,
  );
  const firstUnreadMessage =
    olderMessages[range.earlierCount] ?? (hasEarlierMessages ? undefined : olderMessages.at(-1));
  return { count: range.count, firstUnreadId: firstUnreadMessage?.id };
}
