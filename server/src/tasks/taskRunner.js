import { Logger, parseCronItems, run } from 'graphile-worker';
import { createPool } from '../database.js';
import { TASKS } from './taskList.js';

const CONCURRENCY = 4;

/** Runs deferred and scheduled tasks. With several processes, each task runs in one of them. */
export async function startTaskRunner(dependencies) {
  const { config, logger } = dependencies;
  const pgPool = createPool(config.databaseUrl, CONCURRENCY, logger);
  const scheduledTasks = TASKS.filter((task) => task.schedule);

  const runner = await run({
    pgPool,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => logger[level === 'error' ? 'error' : 'debug'](message)),
    taskList: Object.fromEntries(
      TASKS.map(({ name, runTask }) => [name, (payload) => runTask(dependencies, payload)]),
    ),
    parsedCronItems: parseCronItems(
      scheduledTasks.map(({ name, schedule }) => ({ task: name, match: schedule })),
    ),
  });

  async function stopTaskRunner() {
    await runner.stop();
    await pgPool.end();
  }

  return { stop: stopTaskRunner };
}
