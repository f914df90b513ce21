import { getUploadState } from '../src/offline/queue/retryPolicy';
import { getJobDetailQuery } from '../src/queries/jobs';
import { buildJob, buildUser, PHOTO_FILE } from './builders';
import { createTestRuntime, signInUser } from './createTestRuntime';
import { serveJobWrites } from './fakeJobServer';

/** A signed-in driver who is offline with one job. */
export async function createOfflineFixture(jobFields) {
  const runtime = createTestRuntime();
  const user = buildUser();
  runtime.networkMonitor.emitChange(false);
  await signInUser(runtime, user);
  return { runtime, user, job: buildJob(jobFields) };
}

/** Starts the app again on the same device, with a server that does not respond yet. */
export async function restartRuntime({ device }) {
  const runtime = createTestRuntime({ device });
  await runtime.session.restoreSession();
  return runtime;
}

/** Reconnects and waits for one pass over the queue. */
export async function reconnectRuntime(runtime, jobs, interceptWrite) {
  await runtime.offlineQueue.flushQueue();
  serveJobWrites(runtime.server, jobs, interceptWrite);
  runtime.connectionStore.getState().recordNetworkState(true);
  await runtime.offlineQueue.flushQueue();
}

/** Fetches the job, and waits for the retries that its data causes. It needs fake timers. */
export async function refetchJob({ api, queryClient }, job) {
  await queryClient.fetchQuery(getJobDetailQuery(api, job.id));
  await jest.advanceTimersByTimeAsync(0);
}

export function enqueueStep({ offlineQueue }, job, to) {
  return offlineQueue.enqueueWrite({ kind: 'status', job, payload: { to, lat: null, lng: null } });
}

export function enqueueProof({ offlineQueue }, job, type = 'weighbridge_bill', fields = {}) {
  return offlineQueue.enqueueWrite({
    kind: 'proof',
    job,
    payload: { type, ...fields },
    sourceFile: PHOTO_FILE,
  });
}

export function listQueueItems({ offlineQueue }) {
  return offlineQueue.queueStore.getState().items;
}

export function listUploadStates(runtime) {
  const { isOnline } = runtime.connectionStore.getState();
  const { activeItemId } = runtime.offlineQueue.queueStore.getState();
  return listQueueItems(runtime).map((item) => getUploadState(item, { activeItemId, isOnline }));
}

export function listQueuedFiles({ device }) {
  return [...device.files.keys()].filter((relativePath) => relativePath.startsWith('queue/'));
}

/** An `interceptWrite` that responds to the write with this ID with `response`, and applies the others. */
export function failWrite(itemId, response) {
  return (request, applyWrite) => (request.body.id === itemId ? response : applyWrite());
}
