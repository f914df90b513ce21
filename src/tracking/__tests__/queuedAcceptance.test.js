import { buildJob } from '../../../test/builders';
import { serveJobs } from '../../../test/createTestRuntime';
import { serveJobWrites } from '../../../test/fakeJobServer';
import { enqueueStep, restartRuntime } from '../../../test/queueFixtures';
import { acceptPositions, buildFix, createDriverRuntime } from '../../../test/trackingFixtures';

async function acceptAndDriveOffline() {
  const job = buildJob();
  const runtime = await createDriverRuntime([job]);
  await enqueueStep(runtime, job, 'accepted');
  await enqueueStep(runtime, job, 'en_route_to_load');
  await jest.advanceTimersByTimeAsync(0);
  await runtime.tracker.handleFixes([0, 30, 60].map((offsetSeconds) => buildFix({ offsetSeconds })));
  return { job, runtime };
}

/** Responds as the API does to a previous driver. The returned array collects the position batches. */
function serveReassignedJob({ server }, job) {
  serveJobs(server, []);
  server.setError(`GET /jobs/${job.id}`, 404, 'not_found');
  server.setError(`POST /jobs/${job.id}/status`, 404, 'not_found');
  return acceptPositions(server, job, 'assigned');
}

beforeEach(() => jest.useFakeTimers());

test('holds positions while "accepted" is queued', async () => {
  const { job, runtime } = await acceptAndDriveOffline();
  const batches = acceptPositions(runtime.server, job, 'accepted');

  await runtime.tracker.retryPositions();

  expect(batches).toEqual([]);
});

test('sends the positions once "accepted" is acknowledged', async () => {
  const { job, runtime } = await acceptAndDriveOffline();
  const batches = acceptPositions(runtime.server, job, 'accepted');

  serveJobWrites(runtime.server, [job]);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(batches.flat()).toHaveLength(3);
});

test('hands the positions in once "accepted" is refused after a reassignment', async () => {
  const { job, runtime } = await acceptAndDriveOffline();

  const batches = serveReassignedJob(runtime, job);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(batches.flat()).toHaveLength(3);
});

test('hands the positions in after a restart', async () => {
  const { job, runtime } = await acceptAndDriveOffline();
  const restartedRuntime = await restartRuntime(runtime);

  const batches = serveReassignedJob(restartedRuntime, job);
  await restartedRuntime.session.synchronizeServices();
  await jest.advanceTimersByTimeAsync(0);

  expect(batches.flat()).toHaveLength(3);
});
