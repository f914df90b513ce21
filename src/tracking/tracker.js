import { getCurrentSiteField } from '../domain/jobs';
import { resetPersistedStore } from '../stores/persistedStore';
import { logUnexpectedError } from '../utils/logging';
import { serializeRuns } from '../utils/promises';
import { listActiveJobs } from './activeJobs';
import { hasUnsentEndedJob, recordEndedJobs } from './endedJobs';
import { createFailedChunks } from './failedChunks';
import { createPositionBuffer } from './positionBuffer';
import { createPositionRecorder } from './positionRecorder';
import { createPositionSender, isPendingAcceptance } from './positionSender';
import { createProgressStore } from './progressStore';
import { createResumeReminder } from './resumeReminder';
import { createTrackingStore } from './trackingStore';
import { createUpdateSupervisor } from './updateSupervisor';

function serializeTrackedFields(jobs) {
  return JSON.stringify(
    jobs.map((job) => [job.id, job.status, job.events.length, job[getCurrentSiteField(job)]]),
  );
}

/** A session service that shares a driver's position while they have a job in progress. */
export function createTracker({
  api,
  appStateMonitor,
  backgroundPoller,
  fileStore,
  generateId,
  keyValueStore,
  locationProvider,
  offlineQueue,
  pushGateway,
  queryClient,
  serverClock,
  session,
}) {
  const trackingStore = createTrackingStore();
  const progressStore = createProgressStore(keyValueStore);
  const resumeReminder = createResumeReminder({ appStateMonitor, progressStore, pushGateway });
  const { checkUpdates, recordActivity } = createUpdateSupervisor({
    appStateMonitor,
    locationProvider,
    resumeReminder,
    serverClock,
    trackingStore,
  });
  // `{ buffer, recorder, sender }`, or null unless a driver is signed in.
  let pipeline = null;

  function selectTrackedWork() {
    if (!pipeline) return { activeJobs: [], isSendingAfterJob: false };
    const { items } = offlineQueue.queueStore.getState();
    const activeJobs = listActiveJobs(queryClient, items);
    const previousJobIds = trackingStore.getState().activeJobs.map((job) => job.id);
    recordEndedJobs(
      progressStore,
      previousJobIds.filter((jobId) => !activeJobs.some((job) => job.id === jobId)),
    );
    const isSendingAfterJob =
      activeJobs.length === 0 &&
      hasUnsentEndedJob(progressStore.getState(), items, pipeline.buffer.listChunks());
    return { activeJobs, isSendingAfterJob };
  }

  function refreshActiveJobs() {
    const previousState = trackingStore.getState();
    const { activeJobs, isSendingAfterJob } = selectTrackedWork();
    if (activeJobs.length === 0 && progressStore.getState().reminder) resumeReminder.cancelReminder();
    const hasChanged =
      isSendingAfterJob !== previousState.isSendingAfterJob ||
      serializeTrackedFields(activeJobs) !== serializeTrackedFields(previousState.activeJobs);
    if (!hasChanged) return;

    trackingStore.setState({ activeJobs, isSendingAfterJob });
    if (activeJobs.length === 0) {
      trackingStore.setState({ position: null, searchStartedAt: null, uploadResult: null });
    }
    checkUpdates();
  }

  // Deferred, because a job that moves between two cached lists is briefly in neither.
  const requestJobRefresh = serializeRuns(refreshActiveJobs);

  function retryPositions() {
    return pipeline?.sender.retryPositions();
  }

  queryClient.getQueryCache().subscribe(({ type }) => {
    if (type === 'updated') requestJobRefresh();
  });
  offlineQueue.queueStore.subscribe(({ items }, { items: previousItems }) => {
    if (items === previousItems) return;
    requestJobRefresh();
    // An acknowledged item shows that the connection works, and a refused `accepted` step releases its job's positions.
    const hasSettledAcceptance =
      items.filter(isPendingAcceptance).length < previousItems.filter(isPendingAcceptance).length;
    if (items.length < previousItems.length || hasSettledAcceptance) retryPositions();
  });

  async function recordFixes(fixes) {
    const { recorder, sender } = pipeline;
    const [sampleCount] = await Promise.all([recorder.recordFixes(fixes), resumeReminder.postponeReminder()]);
    // In the background the next poll sends them together, because a request costs six times as much as a position.
    if (sampleCount > 0 && appStateMonitor.isForeground()) await sender.flushPositions();
  }

  /** The body of the location task. A fix is `{ lat, lng, speedKmh, heading, accuracyM, timestampMs }`. */
  async function handleFixes(fixes) {
    // The system may have launched the app for this task alone.
    await session.restoreSession();
    if (fixes.length > 0) recordActivity();

    const { activeJobs, isSendingAfterJob } = trackingStore.getState();
    const hasActiveJob = activeJobs.length > 0;
    if (hasActiveJob) await recordFixes(fixes);
    if ((hasActiveJob || isSendingAfterJob) && !appStateMonitor.isForeground()) {
      await backgroundPoller.pollIfDue();
    }
    if (trackingStore.getState().activeJobs.length > 0) return;
    await requestJobRefresh();
    await checkUpdates();
  }

  async function requestAccess() {
    await locationProvider.requestAccess(trackingStore.getState().access);
    await checkUpdates();
  }

  async function startTracking(user) {
    if (user.role !== 'driver') return;
    const failedChunks = createFailedChunks(progressStore);
    const positionBuffer = createPositionBuffer({ fileStore, generateId }, user.id, failedChunks.hasChunk);
    const stores = { positionBuffer, progressStore, trackingStore };
    const recorder = createPositionRecorder({ ...stores, serverClock });
    const sender = createPositionSender({
      ...stores,
      api,
      failedChunks,
      offlineQueue,
      queryClient,
      serverClock,
      onFlushed: requestJobRefresh,
    });
    pipeline = { buffer: positionBuffer, recorder, sender };
    await progressStore.persist.rehydrate();
    await recorder.loadBuffer().catch(logUnexpectedError);
    refreshActiveJobs();
  }

  function stopTracking() {
    pipeline?.sender.stopSending();
    pipeline = null;
    trackingStore.setState({ track: [], unsentPositionCount: 0 });
    refreshActiveJobs();
    resetPersistedStore(progressStore);
  }

  return {
    trackingStore,
    handleFixes,
    requestAccess,
    checkUpdates,
    retryPositions,
    start: startTracking,
    synchronize: () => Promise.all([requestJobRefresh().then(checkUpdates), retryPositions()]),
    poll: () => Promise.all([resumeReminder.remindIfStalled(), pipeline?.sender.flushPositions()]),
    stop: stopTracking,
  };
}
