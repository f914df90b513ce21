import { EventEmitter, once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { Logger, parseCronItems, run } from 'graphile-worker';
import { createPool } from '../database/connection.js';
import { recordHeartbeats, unlockAbandonedTasks } from '../database/tasks.js';
import { startIntervalTask } from '../realtime/intervalTask.js';
import { TASKS } from './taskList.js';

// For the urgent tasks, and again for the others.
const CONCURRENCY = 4;
// Each of the two runners keeps one connection to listen.
const POOL_SIZE = 4;
const DATABASE_RETRY_DELAY_MS = 1000;
const HEARTBEAT_INTERVAL_MS = 5000;
const HEARTBEAT_TIMEOUT_SECONDS = 20;
// Without batching, a failure to record a task's result is an unhandled rejection.
const RESULT_BATCHING = { completeJobBatchDelay: 0, failJobBatchDelay: 0 };

async function waitForDatabase(pgPool) {
  while (!(await pgPool.query('select 1').catch(() => null))) await setTimeout(DATABASE_RETRY_DELAY_MS);
}

function createTaskHandler(dependencies, pgPool, { name, runTask }) {
  return async (payload) => {
    try {
      await runTask({ ...dependencies, db: dependencies.longRunningDb }, payload);
      dependencies.logger.info({ task: name, scheduledAt: payload._cron?.ts }, 'Task completed');
    } finally {
      // graphile-worker tries only once to record the result, and a task without one stays locked for 4 hours.
      await waitForDatabase(pgPool);
    }
  };
}

async function startRunner(dependencies, pgPool, tasks) {
  const { logger } = dependencies;
  const events = new EventEmitter();
  const poolCreation = once(events, 'pool:create');
  const runner = await run({
    pgPool,
    events,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    preset: { worker: RESULT_BATCHING },
    logger: new Logger(() => (level, message) => logger[level === 'error' ? 'error' : 'debug'](message)),
    taskList: Object.fromEntries(
      tasks.map((task) => [task.name, createTaskHandler(dependencies, pgPool, task)]),
    ),
    parsedCronItems: parseCronItems(
      tasks.filter((task) => task.schedule).map(({ name, schedule }) => ({ task: name, match: schedule })),
    ),
  });

  let isRunning = true;
  events.once('stop', () => {
    isRunning = false;
  });

  async function stopRunner() {
    if (isRunning) await runner.stop();
  }

  const [{ workerPool }] = await poolCreation;
  return { id: workerPool.id, completion: runner.promise, stop: stopRunner };
}

/**
 * Runs deferred and scheduled tasks. With several processes, each task runs in one of them. `completion` resolves
 * after `stop`, and also when a runner has failed to record a result.
 */
export async function startTaskRunner(dependencies) {
  const { config, db, logger } = dependencies;
  const pgPool = createPool(config.databaseUrl, POOL_SIZE, logger);
  const urgentTasks = TASKS.filter((task) => task.isUrgent);
  const otherTasks = TASKS.filter((task) => !task.isUrgent);
  const runners = [
    await startRunner(dependencies, pgPool, urgentTasks),
    await startRunner(dependencies, pgPool, otherTasks),
  ];
  const runnerIds = runners.map(({ id }) => id);

  const heartbeat = startIntervalTask({
    intervalMs: HEARTBEAT_INTERVAL_MS,
    runTask: async () => {
      await recordHeartbeats(db, runnerIds);
      await unlockAbandonedTasks(db, HEARTBEAT_TIMEOUT_SECONDS);
    },
    onError: (error) => logger.warn({ err: error }, 'Cannot record the heartbeat of the task runner'),
  });

  async function stopTaskRunner() {
    await Promise.all(runners.map((runner) => runner.stop()));
    await heartbeat.stop();
    await pgPool.end();
  }

  return { completion: Promise.race(runners.map((runner) => runner.completion)), stop: stopTaskRunner };
}
