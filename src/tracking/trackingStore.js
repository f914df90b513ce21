import { createStore } from 'zustand/vanilla';
import { canReadLocation } from '../domain/locationSharing';

/** Without a fix for this long, location updates count as stalled. */
export const FIX_TIMEOUT_MS = 90_000;

/**
 * - `access` is a LocationAccess, or null until it has been read.
 * - `activeJobs` are the driver's jobs in progress, as of their last change of status or site.
 * - `position` is the latest fix, sampled or not.
 * - `track` holds the last 12 hours of samples, each with its `jobId`, for the map offline.
 * - `uploadResult` is 'sent' or 'deferred', or null before the first attempt.
 */
export function createTrackingStore() {
  return createStore(() => ({ access: null, activeJobs: [], position: null, track: [], uploadResult: null }));
}

/** @returns {'idle' | 'paused' | 'approximate' | 'searching' | 'buffering' | 'sharing'} */
export function getSharingStatus(
  { access, activeJobs, position, uploadResult },
  { currentTimeMs, isOnline },
) {
  if (activeJobs.length === 0) return 'idle';
  if (access && !canReadLocation(access)) return 'paused';
  if (access === 'approximate') return 'approximate';
  if (!position || currentTimeMs - Date.parse(position.at) > FIX_TIMEOUT_MS) return 'searching';
  if (!isOnline || uploadResult === 'deferred') return 'buffering';
  return uploadResult === 'sent' ? 'sharing' : 'searching';
}
