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
