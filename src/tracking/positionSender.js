import { isJobOpen } from '../domain/jobs';
import { isFinalRejection } from '../offline/queue/rejections';
import { invalidateJob, removeCachedJob, updateCachedJob } from '../queries/jobs';
import { AppError } from '../utils/errors';
import { logUnexpectedError } from '../utils/logging';
import { serializeRuns } from '../utils/promises';

const RETRY_DELAY_MS = 30_000;

/** Sends one user's `positionBuffer`, newest chunk first, so that the current position precedes the backlog. */
export function createPositionSender({ api, offlineQueue, positionBuffer, queryClient, trackingStore }) {
  let isStopped = false;
  let retryTimeoutId;

  // The API drops the positions of a job whose `accepted` step it has not received.
  function isSendable(chunk) {
    const { items } = offlineQueue.queueStore.getState();
    return !items.some(
      (item) => item.jobId === chunk.jobId && item.payload.to === 'accepted' && !item.rejectionCode,
    );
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

  async function sendChunks() {
    let chunk = positionBuffer.listChunks().findLast(isSendable);
    while (chunk) {
      const positions = await positionBuffer.readPositions(chunk);
      // After a sign-out, the request would carry the next user's token.
      if (isStopped) return;
      if (positions.length > 0) await sendBatch(chunk.jobId, positions);
      await positionBuffer.removeChunk(chunk, positions.length);
      chunk = positionBuffer.listChunks().findLast(isSendable);
    }
  }

  const flushPositions = serializeRuns(async () => {
    clearTimeout(retryTimeoutId);
    await sendChunks().catch(logUnexpectedError);
    if (isStopped || positionBuffer.listChunks().length === 0) return;
    trackingStore.setState({ uploadResult: 'deferred' });
    retryTimeoutId = setTimeout(flushPositions, RETRY_DELAY_MS);
  });

  function stopSending() {
    isStopped = true;
    clearTimeout(retryTimeoutId);
  }

  return { flushPositions, stopSending };
}
