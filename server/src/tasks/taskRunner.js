import { Logger, parseCronItems, run } from 'graphile-worker';
import { createPool } from '../database.js';
import { TASKS } from './taskList.js';

const CONCURRENCY = 4;
// Only the batched writes of a task's result are retried when the database is unavailable.
const RESULT_BATCHING = { completeJobBatchDelay: 0, failJobBatchDelay: 0 };

async function runLoggedTask(dependencies, { name, runTask }, payload) {
  await runTask(dependencies, payload);
  dependencies.logger.info({ task: name, scheduledAt: payload._cron?.ts }, 'Task completed');
}

/**
 * Runs deferred and scheduled tasks. With several processes, each task runs in one of them. `completion` resolves
 * after `stop`, and also when the runner gives up on recording a result during a long database outage.
 */
export async function startTaskRunner(dependencies) {
  const { config, logger } = dependencies;
  const pgPool = createPool(config.databaseUrl, CONCURRENCY, logger);
  const scheduledTasks = TASKS.filter((task) => task.schedule);

  const runner = await run({
    pgPool,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    preset: { worker: RESULT_BATCHING },
    logger: new Logger(() => (level, message) => logger[level === 'error' ? 'error' : 'debug'](message)),
    taskList: Object.fromEntries(
      TASKS.map((task) => [task.name, (payload) => runLoggedTask(dependencies, task, payload)]),
    ),
    parsedCronItems: parseCronItems(
      scheduledTasks.map(({ name, schedule }) => ({ task: name, match: schedule })),
    ),
  });

  let isRunning = true;
  runner.events.once('stop', () => {
    isRunning = false;
  });

  async function stopTaskRunner() {
    if (isRunning) await runner.stop();
    await pgPool.end();
  }

  return { completion: runner.promise, stop: stopTaskRunner };
}
