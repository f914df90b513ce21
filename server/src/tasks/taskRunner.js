import { setTimeout } from 'node:timers/promises';
import { Logger, parseCronItems, run } from 'graphile-worker';
import { createPool } from '../database/connection.js';
import { TASKS } from './taskList.js';

const CONCURRENCY = 4;
const DATABASE_RETRY_DELAY_MS = 1000;
// Without batching, a failure to record a task's result is an unhandled rejection.
const RESULT_BATCHING = { completeJobBatchDelay: 0, failJobBatchDelay: 0 };

async function waitForDatabase(pgPool) {
  while (!(await pgPool.query('select 1').catch(() => null))) await setTimeout(DATABASE_RETRY_DELAY_MS);
}

function createTaskHandler(dependencies, pgPool, { name, runTask }) {
  return async (payload) => {
    try {
      await runTask(dependencies, payload);
      dependencies.logger.info({ task: name, scheduledAt: payload._cron?.ts }, 'Task completed');
    } finally {
      // graphile-worker tries only once to record the result, and a task without one stays locked for 4 hours.
      await waitForDatabase(pgPool);
    }
  };
}

/**
 * Runs deferred and scheduled tasks. With several processes, each task runs in one of them. `completion` resolves
 * after `stop`, and also when the runner has failed to record a result.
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
      TASKS.map((task) => [task.name, createTaskHandler(dependencies, pgPool, task)]),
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
