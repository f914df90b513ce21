import { CONFIRMED_JOB_FIELDS, getNextStep, hasReachedStatus } from '../../../domain/jobs';
import { storeJob } from '../../../queries/jobs';
import { assertAcknowledged, refineCancellationError } from './transport';

/** Resolves with the job. A step that it has already passed, from another phone or a stale cache, counts as sent. */
async function sendStep(api, { id, jobId, at, payload }, signal) {
  try {
    return await api.jobs.changeJobStatus(jobId, { id, at, ...payload }, { signal });
  } catch (error) {
    if (error.code !== 'invalid_transition') throw await refineCancellationError(api, jobId, error);
    const job = await api.jobs.getJob(jobId);
    if (!hasReachedStatus(job, payload.to)) throw error;
    return job;
  }
}

/** Payload: `{ to, lat, lng }`. */
export const statusKind = {
  async sendItem({ api, queryClient }, item, { signal }) {
    const job = await sendStep(api, item, signal);
    assertAcknowledged(job.id, item.jobId);
    await storeJob(queryClient, job);
  },

  applyToJob(job, item) {
    const { id, at, payload } = item;
    // The server has already applied this step, or has cancelled the job.
    if (getNextStep(job)?.status !== payload.to) return job;

    const event = { id, at, from: job.status, ...payload, queueItem: item };
    return {
      ...job,
      ...CONFIRMED_JOB_FIELDS,
      status: payload.to,
      statusChangedAt: at,
      events: [...job.events, event],
    };
  },
};
