import { expect, onTestFinished, test, vi } from 'vitest';
import { startTaskRunner } from '../../src/tasks/taskRunner.js';
import { useTestServer } from '../support/useTestServer.js';
import { waitUntil } from '../support/waitUntil.js';

const server = useTestServer();

/** Like two processes, two runners share only the database. Returns a function that lists the completed runs. */
async function startTwoTaskRunners() {
  const logInfo = vi.spyOn(server.dependencies.logger, 'info');
  const runners = await Promise.all([
    startTaskRunner(server.dependencies),
    startTaskRunner(server.dependencies),
  ]);
  for (const runner of runners) onTestFinished(runner.stop);
  return () => logInfo.mock.calls.filter(([, message]) => message === 'Task completed').map(([run]) => run);
}

async function isTaskQueueEmpty() {
  // A task with a key is a follow-up of a scheduled one.
  return !(await server.dependencies.db('graphileWorker.jobs').whereNull('key').first('id'));
}

test('runs a scheduled task in only one of two task runners', async () => {
  // graphile-worker reads `Date`, not our clock. Both runners wait for the whole minute, 1 ms away.
  vi.setSystemTime('2025-03-10T08:00:59.999Z');
  onTestFinished(() => vi.useRealTimers());
  const listTaskRuns = await startTwoTaskRunners();

  vi.setSystemTime('2025-03-10T08:01:00.000Z');
  await waitUntil(() => listTaskRuns().length > 0);
  await waitUntil(isTaskQueueEmpty);

  const scheduledRuns = listTaskRuns().filter(
    ({ scheduledAt }) => scheduledAt === '2025-03-10T08:01:00.000Z',
  );
  expect(scheduledRuns.map(({ task }) => task).sort()).toEqual(['checkTrackingAlerts', 'refreshRoutes']);
});
