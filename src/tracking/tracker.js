import { getCurrentSiteField } from '../domain/jobs';
import { logUnexpectedError } from '../utils/logging';
import { serializeRuns } from '../utils/promises';
import { listActiveJobs } from './activeJobs';
import { createPositionBuffer } from './positionBuffer';
import { createPositionRecorder } from './positionRecorder';
import { createPositionSender } from './positionSender';
import { createTrackingStore } from './trackingStore';
import { createUpdateSupervisor } from './updateSupervisor';

const POLL_INTERVAL_MS = 30_000;

function serializeTrackedFields(jobs) {
  return JSON.stringify(
    jobs.map((job) => [job.id, job.status, job.events.length, job[getCurrentSiteField(job)]]),
  );
}

/** A session service that shares a driver's position while they have a job in progress. */
export function createTracker({
  api,
  appStateMonitor,
  fileStore,
  generateId,
  locationProvider,
  offlineQueue,
  queryClient,
  serverClock,
  session,
}) {
  const trackingStore = createTrackingStore();
  const { checkUpdates, recordActivity } = createUpdateSupervisor({
    appStateMonitor,
    locationProvider,
    trackingStore,
  });
  // Null unless a driver is signed in.
  let recorder = null;
  let lastPollTimeMs = 0;

  function refreshActiveJobs() {
    const activeJobs = recorder ? listActiveJobs(queryClient, offlineQueue.queueStore.getState().items) : [];
    if (serializeTrackedFields(activeJobs) === serializeTrackedFields(trackingStore.getState().activeJobs)) {
      return;
    }

    trackingStore.setState({ activeJobs });
    if (activeJobs.length === 0) trackingStore.setState({ position: null, uploadResult: null });
    checkUpdates();
  }

  // Deferred, because a job that moves between two cached lists is briefly in neither.
  const requestJobRefresh = serializeRuns(refreshActiveJobs);

  queryClient.getQueryCache().subscribe(({ type }) => {
    if (type === 'updated') requestJobRefresh();
  });
  offlineQueue.queueStore.subscribe(({ items }, { items: previousItems }) => {
    if (items !== previousItems) requestJobRefresh();
    // An acknowledged `accepted` step releases the positions of its job.
    if (items.length < previousItems.length) recorder?.flushPositions();
  });

  // Android stops timers in the background, which leaves the location task as the only periodic trigger.
  async function pollInBackground() {
    if (appStateMonitor.isForeground() || Math.abs(Date.now() - lastPollTimeMs) < POLL_INTERVAL_MS) return;
    lastPollTimeMs = Date.now();
    await session.pollServices();
  }

  /** The body of the location task. A fix is `{ lat, lng, speedKmh, heading, accuracyM, timestampMs }`. */
  async function handleFixes(fixes) {
    // The system may have launched the app for this task alone.
    await session.restoreSession();
    if (trackingStore.getState().activeJobs.length === 0) {
      await checkUpdates();
      return;
    }

    if (fixes.length > 0) recordActivity();
    await Promise.all([recorder.recordFixes(fixes), pollInBackground()]);
  }

  async function requestAccess() {
    await locationProvider.requestAccess(trackingStore.getState().access);
    await checkUpdates();
  }

  async function startTracking(user) {
    if (user.role !== 'driver') return;
    const positionBuffer = createPositionBuffer({ fileStore, generateId }, user.id);
    const positionSender = createPositionSender({
      api,
      offlineQueue,
      positionBuffer,
      queryClient,
      trackingStore,
    });
    recorder = createPositionRecorder({ positionBuffer, positionSender, serverClock, trackingStore });
    await recorder.loadBuffer().catch(logUnexpectedError);
    refreshActiveJobs();
  }

  function stopTracking() {
    recorder?.stopSending();
    recorder = null;
    trackingStore.setState({ track: [] });
    refreshActiveJobs();
  }

  return {
    trackingStore,
    handleFixes,
    requestAccess,
    checkUpdates,
    start: startTracking,
    synchronize: () => Promise.all([checkUpdates(), recorder?.flushPositions()]),
    stop: stopTracking,
  };
}
