import { buildJob } from '../../../../test/builders';
import { serveJobWrites } from '../../../../test/fakeJobServer';
import { buildErrorResponse } from '../../../../test/fakeServer';
import {
  createOfflineFixture,
  enqueueProof,
  enqueueStep,
  listQueueItems,
  reconnectRuntime,
  refetchJob,
  restartRuntime,
} from '../../../../test/queueFixtures';
import { jobKeys } from '../../../queries/jobs';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T08:00:00Z') }));

describe('invalid_transition', () => {
  test('a step that the job has already passed does not block the next one', async () => {
    const { runtime, job } = await createOfflineFixture({ status: 'en_route_to_load' });
    await enqueueStep(runtime, job, 'accepted');
    await enqueueStep(runtime, job, 'at_loading');

    await reconnectRuntime(runtime, [job]);

    expect(job.status).toBe('at_loading');
  });

  test('a step is sent again when the read that resolves its conflict is rate limited', async () => {
    const { runtime, job } = await createOfflineFixture({ status: 'en_route_to_load' });
    await enqueueStep(runtime, job, 'accepted');
    serveJobWrites(runtime.server, [job]);
    runtime.server.setError(`GET /jobs/${job.id}`, 429, 'rate_limited');
    await runtime.offlineQueue.flushQueue();

    await reconnectRuntime(runtime, [job]);

    expect(listQueueItems(runtime)).toEqual([]);
  });

  test('a step that was queued twice leaves the queue', async () => {
    const { runtime, job } = await createOfflineFixture();
    await enqueueStep(runtime, job, 'accepted');
    await enqueueStep(runtime, job, 'en_route_to_load');
    await enqueueStep(runtime, job, 'accepted');

    await reconnectRuntime(runtime, [job]);

    expect(listQueueItems(runtime)).toEqual([]);
  });

  test('repeating a missing step releases the refused one after it', async () => {
    const { runtime, job } = await createOfflineFixture();
    await enqueueStep(runtime, job, 'en_route_to_load');
    await reconnectRuntime(runtime, [job]);

    await enqueueStep(runtime, job, 'accepted');
    await runtime.offlineQueue.flushQueue();

    expect(job.status).toBe('en_route_to_load');
  });
});

describe('job_cancelled', () => {
  async function createCancellationFixture() {
    const { runtime, job } = await createOfflineFixture({ status: 'cancelled' });
    const cachedJob = buildJob({ id: job.id, status: 'en_route_to_load' });
    runtime.queryClient.setQueryData(jobKeys.detail(job.id), cachedJob);
    await enqueueProof(runtime, job);
    await enqueueStep(runtime, job, 'at_loading');
    await enqueueStep(runtime, job, 'loaded');
    await reconnectRuntime(runtime, [job]);
    return { runtime, job };
  }

  function getQueueState({ offlineQueue }) {
    return offlineQueue.queueStore.getState();
  }

  test("drops the job's steps", async () => {
    const { runtime } = await createCancellationFixture();

    expect(listQueueItems(runtime)).toEqual([]);
  });

  test('still sends a proof that was queued after a dropped step', async () => {
    const { runtime, job } = await createOfflineFixture({ status: 'cancelled' });
    await enqueueStep(runtime, job, 'at_loading');
    await enqueueProof(runtime, job);

    await reconnectRuntime(runtime, [job]);

    expect(job.proofs).toHaveLength(1);
  });

  test('reports the job once, after a restart too', async () => {
    const { runtime, job } = await createCancellationFixture();

    expect(getQueueState(await restartRuntime(runtime)).jobRefsByNotice.cancellations).toEqual([job.ref]);
  });

  test('does not repeat a dismissed report after a restart', async () => {
    const { runtime } = await createCancellationFixture();

    await getQueueState(runtime).setNoticeRefs('cancellations', []);

    expect(getQueueState(await restartRuntime(runtime)).jobRefsByNotice.cancellations).toEqual([]);
  });

  test('stores the cancelled status before the steps leave the queue', async () => {
    const { runtime, job } = await createCancellationFixture();

    const { queryClient } = await restartRuntime(runtime);

    expect(queryClient.getQueryData(jobKeys.detail(job.id)).status).toBe('cancelled');
  });
});

describe('a 404 after reassignment', () => {
  async function createReassignmentFixture() {
    const { runtime, job } = await createOfflineFixture();
    runtime.queryClient.setQueryData(jobKeys.detail(job.id), job);
    await enqueueStep(runtime, job, 'accepted');
    await enqueueProof(runtime, job);
    await reconnectRuntime(runtime, [job], () => buildErrorResponse(404, 'not_found'));
    return { runtime, job };
  }

  test("marks all of the job's items as refused", async () => {
    const { runtime } = await createReassignmentFixture();

    expect(listQueueItems(runtime).map((item) => item.rejectionCode)).toEqual(['not_found', 'not_found']);
  });

  test('removes the job from the cache', async () => {
    const { runtime, job } = await createReassignmentFixture();

    expect(runtime.queryClient.getQueryData(jobKeys.detail(job.id))).toBeUndefined();
  });

  test('sends the items when the job is assigned back', async () => {
    const { runtime, job } = await createReassignmentFixture();
    serveJobWrites(runtime.server, [job]);

    await refetchJob(runtime, job);

    expect(job).toMatchObject({ status: 'accepted', proofs: [{ type: 'weighbridge_bill' }] });
  });
});

test('discarding a step that has just been delivered keeps the later steps', async () => {
  const { runtime, job } = await createOfflineFixture();
  await enqueueStep(runtime, job, 'accepted');
  await enqueueStep(runtime, job, 'en_route_to_load');
  const [deliveredItem] = listQueueItems(runtime);
  await reconnectRuntime(runtime, [job], ({ body }, applyWrite) => body.to === 'accepted' && applyWrite());

  await runtime.offlineQueue.discardItem(deliveredItem);

  expect(listQueueItems(runtime)).toMatchObject([{ payload: { to: 'en_route_to_load' } }]);
});
