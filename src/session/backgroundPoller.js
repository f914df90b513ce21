import { createPersistedStore, resetPersistedStore } from '../stores/persistedStore';
import { log, logUnexpectedError } from '../utils/logging';
import { resolveWithin } from '../utils/promises';
import { getElapsedMs } from '../utils/timing';

// Below the 30 s between two deferred location updates, so that their jitter never skips a poll.
const POLL_INTERVAL_MS = 25_000;
// Android runs each location update as a JobScheduler job, whose duration counts against the app's quota.
const POLL_TIMEOUT_MS = 5000;
const SYNCHRONIZATION_INTERVAL_MS = 60 * 60_000;

/** A session service that does the network work of the two background tasks. No timer runs between them. */
export function createBackgroundPoller({
  appStateMonitor,
  cachePersistence,
  keyValueStore,
  session,
  sessionStore,
  tokenRevoker,
}) {
  const store = createPersistedStore(keyValueStore, 'session/background', {
    lastPollTimeMs: 0,
    lastSynchronizationTimeMs: 0,
  });
  let isHeadless = !appStateMonitor.isForeground();

  async function pollServices() {
    await session.pollServices();
    await cachePersistence.saveChanges();
  }

  /** The location task's part, which runs at most once in POLL_INTERVAL_MS. */
  async function pollIfDue() {
    if (getElapsedMs(store.getState().lastPollTimeMs) < POLL_INTERVAL_MS) return;
    log.info(isHeadless ? 'Location task started, headless' : 'Location task started');
    await store.setState({ lastPollTimeMs: Date.now() });

    const poll = pollServices().catch(logUnexpectedError);
    // Android destroys a headless runtime 2 s after its task, which would abort a slow upload on every attempt.
    await (isHeadless ? poll : resolveWithin(poll, POLL_TIMEOUT_MS));
  }

  /** The body of the periodic task. */
  async function runPeriodicTask() {
    log.info('Periodic task started');
    await Promise.all([session.restoreSession().then(pollServices), tokenRevoker.sendRevocations()]);

    const isDue = getElapsedMs(store.getState().lastSynchronizationTimeMs) >= SYNCHRONIZATION_INTERVAL_MS;
    if (!isDue || !sessionStore.getState().user) return;
    await store.setState({ lastSynchronizationTimeMs: Date.now() });
    await session.synchronizeServices();
  }

  appStateMonitor.subscribe((isForeground) => {
    if (isForeground) isHeadless = false;
  });

  return {
    pollIfDue,
    runPeriodicTask,
    start: () => store.persist.rehydrate(),
    stop: () => resetPersistedStore(store),
  };
}
