/**
 * Adds a task of tasks/taskList.js, in the caller's transaction.
 * @param {{ runAt?: Date, taskKey?: string, maxAttempts?: number }} [options] A pending task with the same
 *   `taskKey` is replaced.
 */
export async function enqueueTask(db, name, payload, { runAt = null, taskKey = null, maxAttempts = 5 } = {}) {
  await db.raw('select graphile_worker.add_job(?, ?, run_at => ?, job_key => ?, max_attempts => ?)', [
    name,
    JSON.stringify(payload),
    runAt,
    taskKey,
    maxAttempts,
  ]);
}
