import { getNextStep } from '../../utils/jobStatus';
import { storeJob } from '../jobCache';
import { assertAcknowledged } from './acknowledgement';

/** Payload: `{ to, lat, lng }`. */
export const statusKind = {
  async sendItem({ api, queryClient }, { id, jobId, at, payload }, { signal }) {
    const job = await api.jobs.changeJobStatus(jobId, { id, at, ...payload }, { signal });
    assertAcknowledged(job.id, jobId);
    await storeJob(queryClient, job);
  },

  applyToJob(job, item) {
    const { id, at, payload } = item;
    // The server has already applied this step, or has cancelled the job.
    if (getNextStep(job)?.status !== payload.to) return job;

    const event = { id, at, from: job.status, ...payload, queueItem: item };
    return { ...job, status: payload.to, statusChangedAt: at, events: [...job.events, event] };
  },
};
