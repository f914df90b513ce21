import { runAfterCommit } from '../../database/transactions.js';
import { lockVisibleJob } from '../../repositories/jobs/jobs.js';

export function publishJobAfterCommit({ eventPublisher }, transaction, job) {
  runAfterCommit(transaction, () => eventPublisher.publishJobUpdated(job));
}

/**
 * Locks a job that `user` may see, runs `applyChange(transaction, job)` and publishes `job:updated` after the commit.
 * `applyChange` returns the job's row as it is afterwards. The lock serialises replays and concurrent users.
 */
export function modifyJob(dependencies, user, jobId, applyChange) {
  return dependencies.db.transaction(async (transaction) => {
    const job = await applyChange(transaction, await lockVisibleJob(transaction, user, jobId));
    publishJobAfterCommit(dependencies, transaction, job);
  });
}
