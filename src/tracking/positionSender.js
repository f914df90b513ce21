import { isJobOpen } from '../domain/jobs';
import { isFinalRejection } from '../offline/queue/rejections';
import { invalidateJob, removeCachedJob, updateCachedJob } from '../queries/jobs';
import { AppError } from '../utils/errors';
import { logUnexpectedError } from '../utils/logging';
import { serializeRuns } from '../utils/promises';
import { getBackoffDelayMs, getElapsedMs } from '../utils/timing';
import { FAILED_CHUNK_RETRY_INTERVAL_MS } from './failedChunks';

const BACKOFF = { initialDelayMs: 30_000, maxDelayMs: 120_000 };
// About 1.3 KB.
const MAX_LIVE_POSITION_COUNT = 10;

/** An overloaded API refuses large requests first, so the newest position of a backlog has a request of its own. */
function splitIntoBatches(positions, isNewestChunk) {
  if (isNewestChunk && positions.length > MAX_LIVE_POSITION_COUNT) {
    return [positions.slice(-1), positions.slice(0, -1)];
  }
  return positions.length > 0 ? [positions] : [];
}

/** The API drops the positions of a job whose `accepted` step it has yet to receive. */
export function isPendingAcceptance({ payload, rejectionCode }) {
  return payload.to === 'accepted' && !rejectionCode;
}

/** True for a 500 and for an unreadable file. Any other failure is of the connection or of the whole API. */
function canBeCausedByChunk(error) {
  return error.status === 500 || !(error instanceof AppError);
}

/** Sends one user's `positionBuffer`, newest chunk first, so that the current position precedes the backlog. */
export function createPositionSender({
  api,
  failedChunks,
  offlineQueue,
  positionBuffer,
  progressStore,
  queryClient,
  serverClock,
  trackingStore,
  onFlushed,
}) {
  let isStopped = false;
  let retryTimeoutId;

  function isSendable(chunk) {
    const { items } = offlineQueue.queueStore.getState();
    return !items.some((item) => item.jobId === chunk.jobId && isPendingAcceptance(item));
  }

  function findNextChunk() {
    return positionBuffer
      .listChunks()
      .findLast((chunk) => isSendable(chunk) && !failedChunks.hasChunk(chunk));
  }

  async function applyJobStatus(jobId, status) {
    const isActive = trackingStore.getState().activeJobs.some((job) => job.id === jobId);
    if (isActive && !isJobOpen({ status })) {
      await updateCachedJob(queryClient, jobId, (job) => ({ ...job, status }));
    }
  }

  /** Resolves once the API has accepted the batch or refused it permanently. */
  async function sendBatch(jobId, positions) {
    try {
      const { jobStatus } = await api.tracking.recordPositions(jobId, positions);
      // A captive portal can send JSON too.
      if (!jobStatus) throw new AppError('unreachable', `Response for job "${jobId}" has no "jobStatus"`);
      trackingStore.setState({ uploadResult: 'sent' });
      await applyJobStatus(jobId, jobStatus);
    } catch (error) {
      if (!isFinalRejection(error)) throw error;
      if (error.code === 'not_found') {
        removeCachedJob(queryClient, jobId);
        invalidateJob(queryClient, jobId);
      } else {
        trackingStore.setState({ uploadResult: null });
      }
    }
  }

  /** Resolves with whether the chunk has left the buffer. Rejects when any other chunk would fail too. */
  async function attemptChunk(chunk, isNewestChunk) {
    try {
      const positions = await serverClock.resolveCaptureTimes(await positionBuffer.readPositions(chunk));
      for (const batch of splitIntoBatches(positions, isNewestChunk)) {
        // After a sign-out, the request would carry the next user's token.
        if (isStopped) return false;
        await sendBatch(chunk.jobId, batch);
      }
      await positionBuffer.removeChunk(chunk, positions.length);
      return true;
    } catch (error) {
      if (isStopped || !canBeCausedByChunk(error)) throw error;
      logUnexpectedError(error);
      failedChunks.addChunk(chunk);
      return false;
    }
  }

  async function sendChunks() {
    const dueChunks = failedChunks.takeDueChunks(positionBuffer.listChunks());
    const newestChunk = findNextChunk();
    let hasFailure = false;

    for (let chunk = newestChunk; chunk && !isStopped; chunk = findNextChunk()) {
      if (!(await attemptChunk(chunk, chunk === newestChunk))) hasFailure = true;
    }
    // The first failure ends the retries, which limits the requests while the API fails for every chunk.
    for (const chunk of dueChunks.filter(isSendable)) {
      if (!(await attemptChunk(chunk, false))) break;
    }
    if (hasFailure && !isStopped) trackingStore.setState({ uploadResult: 'deferred' });
  }

  function recordFailure(error) {
    logUnexpectedError(error);
    if (isStopped) return;
    const retryCount = (progressStore.getState().backoff?.retryCount ?? -1) + 1;
    const delayMs = getBackoffDelayMs({ ...BACKOFF, retryCount, retryAfterSeconds: error.retryAfterSeconds });
    progressStore.setState({
      backoff: { startTimeMs: Date.now(), delayMs, retryCount, isApiError: Boolean(error.status) },
    });
  }

  function getRemainingDelayMs() {
    const { backoff } = progressStore.getState();
    return backoff ? Math.max(0, backoff.delayMs - getElapsedMs(backoff.startTimeMs)) : 0;
  }

  function clearBackoff() {
    if (progressStore.getState().backoff) progressStore.setState({ backoff: null });
  }

  /** Sends nothing during a backoff. */
  const flushPositions = serializeRuns(async () => {
    clearTimeout(retryTimeoutId);
    if (getRemainingDelayMs() === 0) await sendChunks().then(clearBackoff, recordFailure);
    if (isStopped) return;

    const chunks = positionBuffer.listChunks();
    trackingStore.setState({ unsentPositionCount: positionBuffer.countPositions() });
    if (!chunks.every(failedChunks.hasChunk)) trackingStore.setState({ uploadResult: 'deferred' });
    if (progressStore.getState().backoff) {
      retryTimeoutId = setTimeout(flushPositions, getRemainingDelayMs());
    } else if (chunks.some(failedChunks.hasChunk)) {
      retryTimeoutId = setTimeout(flushPositions, FAILED_CHUNK_RETRY_INTERVAL_MS);
    }
    onFlushed();
  });

  /** For a connection that works again. The backoff after an error of the API still applies. */
  function retryPositions() {
    if (!progressStore.getState().backoff?.isApiError) clearBackoff();
    return flushPositions();
  }

  function stopSending() {
    isStopped = true;
    clearTimeout(retryTimeoutId);
  }

  return { flushPositions, retryPositions, stopSending };
}
