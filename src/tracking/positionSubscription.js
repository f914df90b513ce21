import { emitSocketEvent } from '../services/socketClient';
import { serializeRuns } from '../utils/promises';

/** In place of a job ID: every job that the user may see. */
export const ALL_JOBS = 'all';

const MAX_JOB_COUNT = 200;
const RETRY_DELAY_MS = 5000;
// What the server applies to a new connection.
const DEFAULT_PAYLOAD_JSON = JSON.stringify({ jobIds: null });

/** Limits `positions:updated` to the jobs that are on screen. A fleet of 500 otherwise costs 1 MB a minute. */
export function createPositionSubscription({ appStateMonitor, sessionStore, socket }) {
  const subscribers = new Set();
  let acknowledgedPayloadJson = DEFAULT_PAYLOAD_JSON;
  let retryTimeoutId;

  /** Null selects every visible job. */
  function selectJobIds() {
    if (!appStateMonitor.isForeground()) return [];
    if (sessionStore.getState().user?.role === 'driver') return null;
    const jobIds = new Set([...subscribers].map(({ jobId }) => jobId));
    return jobIds.has(ALL_JOBS) || jobIds.size > MAX_JOB_COUNT ? null : [...jobIds].sort();
  }

  const sendSubscription = serializeRuns(async () => {
    clearTimeout(retryTimeoutId);
    const payload = { jobIds: selectJobIds() };
    if (!socket.connected || JSON.stringify(payload) === acknowledgedPayloadJson) return;

    const acknowledgement = await emitSocketEvent(socket, 'positions:subscribe', payload);
    acknowledgedPayloadJson = acknowledgement?.data ? JSON.stringify(payload) : null;
    if (!acknowledgedPayloadJson) retryTimeoutId = setTimeout(sendSubscription, RETRY_DELAY_MS);
  });

  /** Takes a job ID or ALL_JOBS. Returns a function that unsubscribes. */
  function subscribeToJob(jobId) {
    const subscriber = { jobId };
    subscribers.add(subscriber);
    sendSubscription();

    return function unsubscribeFromJob() {
      subscribers.delete(subscriber);
      sendSubscription();
    };
  }

  function resumeAfterConnect() {
    acknowledgedPayloadJson = DEFAULT_PAYLOAD_JSON;
    sendSubscription();
  }

  appStateMonitor.subscribe(() => sendSubscription());

  return { subscribeToJob, resumeAfterConnect };
}
