import { buildJob, buildUser } from '../../../../test/builders';
import { createTestRuntime, serveJobs, signInUser } from '../../../../test/createTestRuntime';
import { enqueueStep, reconnectRuntime, restartRuntime } from '../../../../test/queueFixtures';
import { jobKeys } from '../../../queries/jobs';

const SAVE_DELAY_MS = 5000;

async function createSynchronizedFixture() {
  const runtime = createTestRuntime();
  const job = buildJob();
  serveJobs(runtime.server, [buildJob({ id: job.id })]);
  await signInUser(runtime, buildUser());
  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);
  return { runtime, job };
}

function getCachedJob({ queryClient }, job) {
  return queryClient.getQueryData(jobKeys.detail(job.id));
}

function listStoredCaches({ device }) {
  return [...device.storedValues].filter(([key]) => key.startsWith('cache/')).map(([, value]) => value);
}

beforeEach(() => jest.useFakeTimers());

test('restores the detail of a job that the driver never opened', async () => {
  const { runtime, job } = await createSynchronizedFixture();

  expect(getCachedJob(await restartRuntime(runtime), job)).toEqual(job);
});

test('saves a new job without waiting for a timer, as a background task requires', async () => {
  const { runtime } = await createSynchronizedFixture();
  const newJob = buildJob();
  serveJobs(runtime.server, [newJob]);

  runtime.session.synchronizeServices();
  await jest.advanceTimersByTimeAsync(0);

  expect(getCachedJob(await restartRuntime(runtime), newJob)).toEqual(newJob);
});

test('keeps a job whose refetch failed while offline', async () => {
  const { runtime, job } = await createSynchronizedFixture();
  const offlineRuntime = await restartRuntime(runtime);
  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);

  expect(getCachedJob(await restartRuntime(offlineRuntime), job)).toEqual(job);
});

test('saves an acknowledged step before its item leaves the queue', async () => {
  const { runtime, job } = await createSynchronizedFixture();
  await enqueueStep(runtime, job, 'accepted');
  await enqueueStep(runtime, job, 'en_route_to_load');

  await reconnectRuntime(runtime, [job]);

  expect(getCachedJob(await restartRuntime(runtime), job).status).toBe('en_route_to_load');
});

test('removes a job that was reassigned while the phone was offline', async () => {
  const { runtime, job } = await createSynchronizedFixture();
  serveJobs(runtime.server, []);
  runtime.server.setError(`GET /jobs/${job.id}`, 404, 'not_found');

  runtime.appStateMonitor.emitChange(true);
  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);

  expect(listStoredCaches(runtime)).toEqual([expect.not.stringContaining(job.id)]);
});

test('does not rewrite the cache for a refetch that returns equal data', async () => {
  const { runtime } = await createSynchronizedFixture();
  const setItem = jest.spyOn(runtime.keyValueStore, 'setItem');

  await runtime.queryClient.refetchQueries({ queryKey: jobKeys.lists });
  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);

  expect(setItem).not.toHaveBeenCalled();
});

describe('with more data than fits', () => {
  async function createOverflowFixture() {
    const fixture = await createSynchronizedFixture();
    for (let index = 0; index < 400; index += 1) {
      fixture.runtime.queryClient.setQueryData(['other', index], 'क'.repeat(index < 300 ? 3000 : 1));
    }
    await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);
    return fixture;
  }

  test("stays under Android's 2 MB limit for an entry", async () => {
    const { runtime } = await createOverflowFixture();

    expect(Buffer.byteLength(listStoredCaches(runtime)[0])).toBeLessThan(2_000_000);
  });

  test('keeps the open jobs', async () => {
    const { runtime, job } = await createOverflowFixture();

    expect(getCachedJob(await restartRuntime(runtime), job)).toEqual(job);
  });
});

test('removes the stored cache at sign-out', async () => {
  const { runtime } = await createSynchronizedFixture();

  await runtime.session.endSession();
  await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);

  expect(listStoredCaches(runtime)).toEqual([]);
});
