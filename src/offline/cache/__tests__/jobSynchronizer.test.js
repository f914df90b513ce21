import { InfiniteQueryObserver, QueryObserver } from '@tanstack/query-core';
import { buildJob, buildUser } from '../../../../test/builders';
import { serveJobs } from '../../../../test/createTestRuntime';
import { createDriverRuntime } from '../../../../test/trackingFixtures';
import { getJobCountsQuery, getJobSegmentQuery, listCachedSegment } from '../../../queries/jobs';

const UPDATED_AT = '2027-01-08T06:00:00.000Z';

/** Resolves with the paths that `action` requests. */
async function listRequestedPaths({ httpClient }, action) {
  const paths = [];
  httpClient.interceptors.request.use((config) => {
    paths.push(config.url);
    return config;
  });
  await action();
  await jest.advanceTimersByTimeAsync(2000);
  return paths;
}

function buildJobs(jobCount) {
  return Array.from({ length: jobCount }, () => buildJob({ updatedAt: UPDATED_AT }));
}

beforeEach(() => jest.useFakeTimers());

describe('a driver', () => {
  test('requests only the edited one of 200 jobs', async () => {
    const jobs = buildJobs(200);
    const runtime = await createDriverRuntime(jobs, { adapters: { isBasemapRequired: false } });
    await jest.advanceTimersByTimeAsync(60_000);

    const paths = await listRequestedPaths(runtime, () =>
      runtime.socket.receiveEvent('job:updated', { jobId: jobs[7].id }),
    );

    expect(paths).toEqual([`/jobs/${jobs[7].id}`]);
  });

  test('sees the edit in the list', async () => {
    const job = buildJob();
    const { jobSynchronizer, queryClient, server } = await createDriverRuntime([job]);
    server.setData(`GET /jobs/${job.id}`, { ...job, cargo: 'Maize' });

    await jobSynchronizer.handleJobUpdate({ jobId: job.id });

    expect(listCachedSegment(queryClient, 'assigned')).toMatchObject([{ cargo: 'Maize' }]);
  });

  test('refetches only the details that have changed on a return to the foreground', async () => {
    const [changedJob, ...otherJobs] = buildJobs(20);
    const runtime = await createDriverRuntime([changedJob, ...otherJobs]);
    serveJobs(runtime.server, [{ ...changedJob, updatedAt: '2027-01-08T07:00:00.000Z' }, ...otherJobs]);

    const paths = await listRequestedPaths(runtime, runtime.session.synchronizeServices);

    expect(paths.filter((path) => path.startsWith('/jobs/'))).toEqual([`/jobs/${changedJob.id}`]);
  });
});

describe('an admin', () => {
  async function emitUpdates({ socket }, { jobId, eventCount, intervalMs }) {
    for (let index = 0; index < eventCount; index += 1) {
      socket.receiveEvent('job:updated', { jobId });
      await jest.advanceTimersByTimeAsync(intervalMs);
    }
  }

  async function observeJobList(jobs) {
    const runtime = await createDriverRuntime(jobs, { user: buildUser({ role: 'admin' }) });
    new InfiniteQueryObserver(runtime.queryClient, getJobSegmentQuery(runtime.api, 'assigned')).subscribe(
      () => {},
    );
    await jest.advanceTimersByTimeAsync(0);
    return runtime;
  }

  test('has counts under 4 s old during 3 changes a second with 1.5 s responses', async () => {
    const runtime = await observeJobList([]);
    runtime.server.setHandler('GET /job-counts', () => {
      const data = { readTimeMs: Date.now() };
      return new Promise((resolve) => setTimeout(() => resolve({ data }), 1500));
    });
    const observer = new QueryObserver(runtime.queryClient, getJobCountsQuery(runtime.api));
    observer.subscribe(() => {});
    await jest.advanceTimersByTimeAsync(2000);

    await emitUpdates(runtime, { jobId: 'other-job', eventCount: 90, intervalMs: 333 });

    expect(Date.now() - observer.getCurrentResult().data.readTimeMs).toBeLessThan(4000);
  });

  test('refetches a page of 50 once in 20 s for jobs that it does not show', async () => {
    const runtime = await observeJobList(buildJobs(50));

    const paths = await listRequestedPaths(runtime, () =>
      emitUpdates(runtime, { jobId: 'other-job', eventCount: 60, intervalMs: 1000 }),
    );

    expect(paths).toHaveLength(3);
  });

  test('refetches a page of 50 within a second for a job that it shows', async () => {
    const jobs = buildJobs(50);
    const runtime = await observeJobList(jobs);
    runtime.socket.receiveEvent('job:updated', { jobId: 'other-job' });

    await emitUpdates(runtime, { jobId: jobs[0].id, eventCount: 1, intervalMs: 1000 });

    expect(runtime.server.listRequests('GET /jobs')).toHaveLength(2);
  });
});
