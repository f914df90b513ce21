import { createStore } from 'zustand/vanilla';
import { canReadLocation } from '../domain/locationSharing';
import { log } from '../utils/logging';
import { resolveWithin } from '../utils/promises';

// A form can stay open while the vehicle drives on.
const MAX_POSITION_AGE_MS = 30_000;
const SAVE_TIMEOUT_MS = 4000;
// The form then reports no location. The request keeps running, and a later fix still counts.
const SEARCH_TIMEOUT_MS = 15_000;

/**
 * Finds the location of one form's write: the tracker's position when it is recent, and otherwise a fix of its own.
 * `position` in `store` is undefined while it is pending, and null when there is none.
 */
export function createWriteLocator({ appStateMonitor, locationProvider, serverClock, trackingStore }) {
  let requestedPosition = null;
  let activeRequest = null;
  const store = createStore(() => ({ position: findRecentPosition() }));

  function findRecentPosition() {
    const currentTimeMs = Date.parse(serverClock.getTimestamp());
    const { access, position: trackedPosition } = trackingStore.getState();
    return [canReadLocation(access) && trackedPosition, requestedPosition].find(
      (position) => position && Math.abs(currentTimeMs - Date.parse(position.at)) <= MAX_POSITION_AGE_MS,
    );
  }

  async function fetchPosition() {
    const fix = await locationProvider.getCurrentPosition().catch((error) => {
      log.warn(`Location request failed: ${error.code}`);
      return null;
    });
    activeRequest = null;
    requestedPosition = fix && { ...fix, at: serverClock.getTimestamp() };
    store.setState({ position: findRecentPosition() ?? null });
  }

  function requestPosition() {
    activeRequest ??= fetchPosition();
  }

  /** Returns a function that stops it. */
  function startLocating() {
    if (!findRecentPosition()) requestPosition();
    const timeoutId = setTimeout(() => {
      if (store.getState().position === undefined) store.setState({ position: null });
    }, SEARCH_TIMEOUT_MS);
    const unsubscribe = trackingStore.subscribe(({ position }, previousState) => {
      if (position !== previousState.position && findRecentPosition()) {
        store.setState({ position: findRecentPosition() });
      }
    });

    return function stopLocating() {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }

  /** Resolves with a recent position, or with undefined after SAVE_TIMEOUT_MS at most. */
  async function waitForPosition() {
    if (findRecentPosition()) return findRecentPosition();

    let unsubscribers;
    // Leaving the foreground ends the wait too, because the timeout would not fire there before a kill.
    const change = new Promise((resolve) => {
      unsubscribers = [store.subscribe(resolve), appStateMonitor.subscribe(resolve)];
    });
    requestPosition();
    await resolveWithin(change, SAVE_TIMEOUT_MS);
    for (const unsubscribe of unsubscribers) unsubscribe();
    return findRecentPosition();
  }

  return { store, startLocating, findRecentPosition, waitForPosition };
}
