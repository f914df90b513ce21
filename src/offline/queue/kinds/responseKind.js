import { CONFIRMED_JOB_FIELDS } from '../../../domain/jobs';
import { storeJob } from '../../../queries/jobs';
import { assertAcknowledged, refineCancellationError } from './transport';

/** Payload: `{ decision, reason }`. */
export const responseKind = {
  async sendItem({ api, queryClient }, { id, jobId, at, payload }, { signal }) {
    const job = await api.jobs
      .respondToAssignment(jobId, { id, at, ...payload }, { signal })
      .catch(async (error) => {
        throw await refineCancellationError(api, jobId, error);
      });
    assertAcknowledged(job.id, jobId);
    await storeJob(queryClient, job);
  },

  applyToJob(job, { at, payload, rejectionCode }) {
    if (rejectionCode) return job;
    if (payload.decision === 'accepted') return { ...job, ...CONFIRMED_JOB_FIELDS };
    return { ...job, declinedAt: at, declineReason: payload.reason };
  },
};
