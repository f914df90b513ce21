/** Among the tasks that are due, a lower number runs first. */
export const TASK_PRIORITIES = { high: -1, normal: 0, low: 1 };

const ADD_TASKS_SQL = `
  select count(*) from graphile_worker.add_jobs(array(
    select json_populate_recordset(null::graphile_worker.job_spec, ?)
  ))`;

/**
 * Adds tasks of tasks/taskList.js with one statement, in the caller's transaction.
 * @param {{ payload: object, runAt?: Date, taskKey?: string, maxAttempts?: number, priority?: number }[]} tasks
 *   A pending task with the same `taskKey` is replaced. The keys of one call must differ.
 */
export async function enqueueTasks(db, name, tasks) {
  if (tasks.length === 0) return;
  const specifications = tasks.map(({ payload, runAt, taskKey, maxAttempts = 5, priority }) => ({
    identifier: name,
    payload,
    run_at: runAt,
    job_key: taskKey,
    max_attempts: maxAttempts,
    priority,
  }));
  await db.raw(ADD_TASKS_SQL, [JSON.stringify(specifications)]);
}

export function enqueueTask(db, name, payload, options) {
  return enqueueTasks(db, name, [{ payload, ...options }]);
}

/** These times are the database's, so the clocks of the processes do not matter. */
export async function recordHeartbeats(db, runnerIds) {
  await db('taskRunners')
    .insert(runnerIds.map((id) => ({ id, heartbeatAt: db.fn.now() })))
    .onConflict('id')
    .merge();
}

/** Releases the tasks of runners without a heartbeat for `timeoutSeconds`. graphile-worker would wait 4 hours. */
export async function unlockAbandonedTasks(db, timeoutSeconds) {
  const thresholdTime = db.raw('now() - make_interval(secs => ?)', [timeoutSeconds]);
  const abandonedTasks = await db('graphileWorker.jobs')
    .where('lockedAt', '<', thresholdTime)
    .whereNotIn('lockedBy', db('taskRunners').where('heartbeatAt', '>=', thresholdTime).select('id'))
    .distinct('lockedBy');
  if (abandonedTasks.length > 0) {
    await db.raw('select graphile_worker.force_unlock_workers(?)', [
      abandonedTasks.map(({ lockedBy }) => lockedBy),
    ]);
  }
  await db('taskRunners').where('heartbeatAt', '<', thresholdTime).delete();
}

/** Rows of `{ task, state, count }`, for the tasks that are due, running or out of attempts. */
export function countTasks(db) {
  const stateSql = `case
    when locked_at is not null then 'running' when attempts < max_attempts then 'waiting' else 'failed'
  end`;
  return db('graphileWorker.jobs')
    .whereRaw('run_at <= now() or attempts >= max_attempts')
    .select({ task: 'taskIdentifier', state: db.raw(stateSql) })
    .count()
    .groupBy('task', 'state');
}
