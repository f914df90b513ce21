import { isUnreadBy } from '../domain/messages';
import { invalidateAfterResponse } from './invalidation';
import { jobKeys } from './jobs';
import { flattenPages, getPagedQuery } from './pagination';

const EMPTY_THREAD = { pages: [{ items: [], nextCursor: null }], pageParams: [null] };

function getThreadKey(jobId) {
  return [...jobKeys.job(jobId), 'messages'];
}

export function getThreadQuery(api, jobId) {
  return getPagedQuery(getThreadKey(jobId), (cursor) => api.messages.listMessages(jobId, { cursor }));
}

function listCachedMessages(queryClient, jobId) {
  return flattenPages(queryClient.getQueryData(getThreadKey(jobId))) ?? [];
}

export function hasCachedMessage(queryClient, jobId, messageId) {
  return listCachedMessages(queryClient, jobId).some(({ id }) => id === messageId);
}

/** A refetch downloads every cached page again, so a closed thread keeps only its newest. */
export function removeEarlierPages(queryClient, jobId) {
  queryClient.setQueryData(getThreadKey(jobId), (thread) =>
    thread?.pages.length > 1 ? { pages: thread.pages.slice(0, 1), pageParams: [null] } : undefined,
  );
}

/** Refetches an open thread with a request that starts after this call. A closed thread is only marked stale. */
export function refreshThread(queryClient, jobId) {
  return invalidateAfterResponse(queryClient, getThreadKey(jobId));
}

function updateThreadPages(queryClient, jobId, updatePages) {
  const queryKey = getThreadKey(jobId);
  const thread = queryClient.getQueryData(queryKey) ?? EMPTY_THREAD;
  queryClient.setQueryData(queryKey, { ...thread, pages: updatePages(thread.pages) });

  // A request in flight would overwrite the update with older data.
  const isFetching = queryClient.isFetching({ queryKey }) > 0;
  if (isFetching || thread === EMPTY_THREAD) queryClient.invalidateQueries({ queryKey });
}

/** Idempotent: a sender receives its message both as the acknowledgement and as `message:new`. */
export function storeMessage(queryClient, message) {
  if (hasCachedMessage(queryClient, message.jobId, message.id)) return;
  updateThreadPages(queryClient, message.jobId, ([newestPage, ...olderPages]) => {
    const items = [message, ...newestPage.items].sort(
      (first, second) => second.sequenceNumber - first.sequenceNumber,
    );
    return [{ ...newestPage, items }, ...olderPages];
  });
}

/** Marks the cached messages up to `sequenceNumber` as read by `userId`. Returns how many were unread. */
export function storeReadReceipt(queryClient, { jobId, sequenceNumber, userId }) {
  const isNewlyRead = (message) => message.sequenceNumber <= sequenceNumber && isUnreadBy(message, userId);
  const addReader = (message) =>
    isNewlyRead(message) ? { ...message, readBy: [...message.readBy, userId] } : message;

  const newlyReadCount = listCachedMessages(queryClient, jobId).filter(isNewlyRead).length;
  if (newlyReadCount > 0) {
    updateThreadPages(queryClient, jobId, (pages) =>
      pages.map((page) => ({ ...page, items: page.items.map(addReader) })),
    );
  }
  return newlyReadCount;
}

export function listCachedPhotoKeys(queryClient) {
  return queryClient
    .getQueriesData({ predicate: ({ queryKey }) => queryKey[2] === 'messages' })
    .flatMap(([, thread]) => flattenPages(thread) ?? [])
    .flatMap(({ photoKey }) => photoKey ?? []);
}
