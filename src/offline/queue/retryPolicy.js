const FAILED_ATTEMPT_THRESHOLD = 3;

export function hasFailedRepeatedly(item) {
  return item.failedAttemptCount >= FAILED_ATTEMPT_THRESHOLD;
}

/** @returns {'queued' | 'uploading' | 'failed'} */
export function getUploadState(item, { activeItemId, isOnline }) {
  if (item.rejectionCode) return 'failed';
  if (!isOnline) return 'queued';
  if (item.id === activeItemId) return 'uploading';
  return hasFailedRepeatedly(item) ? 'failed' : 'queued';
}
