import { createStore } from 'zustand/vanilla';
import { canReadLocation } from '../domain/locationSharing';

/** Without a fix for this long, location updates count as stalled. */
export const FIX_TIMEOUT_MS = 90_000;
// Longer than a first fix takes in the open without network assistance.
const FIRST_FIX_TIMEOUT_MS = 5 * 60_000;

/**
 * - `access` is a LocationAccess, or null until it has been read.
 * - `activeJobs` are the driver's jobs in progress, as of their last change of status or site.
 * - `isSendingAfterJob` is true while no job is active and one that has ended has unsent records.
 * - `position` is the latest fix, sampled or not.
 * - `searchStartedAt` is the time at which updates first started for the active jobs, or null.
 * - `track` holds the last 12 hours of samples, each with its `jobId`, for the map offline.
 * - `uploadResult` is 'sent' or 'deferred', or null before the first attempt.
 * - `unsentPositionCount` is the number of positions that the last attempt left in the buffer.
 */
export function createTrackingStore() {
  return createStore(() => ({
    access: null,
    activeJobs: [],
    isSendingAfterJob: false,
    position: null,
    searchStartedAt: null,
    track: [],
    uploadResult: null,
    unsentPositionCount: 0,
  }));
}

/** @returns {'idle' | 'paused' | 'approximate' | 'unavailable' | 'searching' | 'buffering' | 'sharing'} */
export function getSharingStatus(
  { access, activeJobs, position, searchStartedAt, uploadResult },
  { currentTimeMs, isOnline },
) {
  if (activeJobs.length === 0) return 'idle';
  if (access && !canReadLocation(access)) return 'paused';
  if (access === 'approximate') return 'approximate';
  if (!position && currentTimeMs - Date.parse(searchStartedAt) > FIRST_FIX_TIMEOUT_MS) return 'unavailable';
  if (!position || currentTimeMs - Date.parse(position.at) > FIX_TIMEOUT_MS) return 'searching';
  if (!isOnline || uploadResult === 'deferred') return 'buffering';
  return uploadResult === 'sent' ? 'sharing' : 'searching';
}
