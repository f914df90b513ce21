import { buildJob } from '../../../../test/builders';
import { serveJobWrites } from '../../../../test/fakeJobServer';
import { buildErrorResponse } from '../../../../test/fakeServer';
import {
  createOfflineFixture,
  enqueueProof,
  enqueueStep,
  failWrite,
  listQueuedFiles,
  listQueueItems,
  listUploadStates,
  reconnectRuntime,
} from '../../../../test/queueFixtures';

const SERVER_ERROR = buildErrorResponse(500, 'internal_error');
const MINUTE_MS = 60_000;

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T08:00:00Z') }));

describe('order', () => {
  test('sends a proof before the step that needs it', async () => {
    const { runtime, job } = await createOfflineFixture({ status: 'en_route_to_load' });
    await enqueueStep(runtime, job, 'at_loading');
    await enqueueProof(runtime, job);
    await enqueueStep(runtime, job, 'loaded');

    await reconnectRuntime(runtime, [job]);

    expect(job.events.map((event) => event.to)).toEqual(['at_loading', 'loaded']);
  });

  test('keeps the job and capture time of each queued proof', async () => {
    const { runtime, job } = await createOfflineFixture();
    const otherJob = buildJob();
    await enqueueProof(runtime, job);
    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);
    await enqueueProof(runtime, otherJob);
    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

    await reconnectRuntime(runtime, [job, otherJob]);

    expect([job.proofs, otherJob.proofs]).toMatchObject([
      [{ createdAt: '2027-01-08T08:00:00.000Z' }],
      [{ createdAt: '2027-01-08T08:05:00.000Z' }],
    ]);
  });

  test('sends an urgent item first', async () => {
    const { runtime, job } = await createOfflineFixture();
    await enqueueProof(runtime, job);
    await runtime.offlineQueue.enqueueWrite({
      kind: 'status',
      job,
      payload: { to: 'accepted' },
      isUrgent: true,
    });
    const interceptWrite = jest.fn((request, applyWrite) => applyWrite());

    await reconnectRuntime(runtime, [job], interceptWrite);

    expect(interceptWrite.mock.calls[0][0].body.to).toBe('accepted');
  });

  test('sends an item once when several triggers coincide', async () => {
    const { runtime, job } = await createOfflineFixture();
    await enqueueProof(runtime, job);
    const interceptWrite = jest.fn((request, applyWrite) => applyWrite());
    serveJobWrites(runtime.server, [job], interceptWrite);

    await Promise.all([1, 2, 3].map(() => runtime.offlineQueue.flushQueue()));

    expect(interceptWrite).toHaveBeenCalledTimes(1);
  });

  test('holds later items back after one failed attempt', async () => {
    const { runtime, job } = await createOfflineFixture();
    const failingId = await enqueueProof(runtime, job, 'seal_photo');
    await enqueueStep(runtime, job, 'accepted');

    await reconnectRuntime(runtime, [job], failWrite(failingId, SERVER_ERROR));

    expect(job.status).toBe('assigned');
  });

  test('holds back only the steps that depend on a failed proof', async () => {
    const { runtime, job } = await createOfflineFixture({ status: 'en_route_to_load' });
    const failingId = await enqueueProof(runtime, job);
    await enqueueStep(runtime, job, 'at_loading');
    const dependentId = await enqueueStep(runtime, job, 'loaded');
    await enqueueProof(runtime, job, 'seal_photo');

    await reconnectRuntime(runtime, [job], failWrite(failingId, SERVER_ERROR));
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(listQueueItems(runtime).map((item) => item.id)).toEqual([failingId, dependentId]);
  });
});

describe('triggers', () => {
  test.each(['networkMonitor', 'appStateMonitor'])('sends when %s reports true', async (monitorName) => {
    const { runtime, job } = await createOfflineFixture();
    await enqueueStep(runtime, job, 'accepted');
    await jest.advanceTimersByTimeAsync(0);
    serveJobWrites(runtime.server, [job]);

    runtime[monitorName].emitChange(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(job.status).toBe('accepted');
  });

  test('sends while the network monitor reports offline', async () => {
    const { runtime, job } = await createOfflineFixture();
    serveJobWrites(runtime.server, [job]);

    await enqueueStep(runtime, job, 'accepted');
    await jest.advanceTimersByTimeAsync(0);

    expect(job.status).toBe('accepted');
  });
});

describe('retries', () => {
  test('shows "queued" however long the phone is offline', async () => {
    const { runtime, job } = await createOfflineFixture();
    await enqueueProof(runtime, job);

    await jest.advanceTimersByTimeAsync(30 * MINUTE_MS);
    runtime.connectionStore.getState().recordNetworkState(true);

    expect(listUploadStates(runtime)).toEqual(['queued']);
  });

  test.each([
    [2, 'queued'],
    [3, 'failed'],
  ])('after %d failed attempts while online shows "%s"', async (attemptCount, expectedState) => {
    const { runtime, job } = await createOfflineFixture();
    await enqueueProof(runtime, job);

    await reconnectRuntime(runtime, [job], () => SERVER_ERROR);
    for (let attempt = 1; attempt < attemptCount; attempt += 1) await runtime.offlineQueue.flushQueue();

    expect(listUploadStates(runtime)).toEqual([expectedState]);
  });

  test('keeps retrying a failed item', async () => {
    const { runtime, job } = await createOfflineFixture();
    await enqueueProof(runtime, job);
    await reconnectRuntime(runtime, [job], () => SERVER_ERROR);
    await jest.advanceTimersByTimeAsync(60 * MINUTE_MS);

    serveJobWrites(runtime.server, [job]);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(job.proofs).toHaveLength(1);
  });

  test('repeats a write whose response was lost under the same ID', async () => {
    const { runtime, job } = await createOfflineFixture();
    const itemId = await enqueueProof(runtime, job);
    await reconnectRuntime(runtime, [job], (request, applyWrite) => applyWrite() && null);

    await reconnectRuntime(runtime, [job]);

    expect(job.proofs).toMatchObject([{ id: itemId }]);
  });
});

describe('acknowledgement', () => {
  test.each([
    ['an HTML page with status 200', { status: 200, data: '<html>Log in to Wi-Fi</html>' }],
    ['foreign JSON with status 200', { status: 200, data: { captive: true } }],
    ['an empty 204', { status: 204, data: '' }],
    ['an HTML page with status 401', { status: 401, data: '<html>Unauthorized</html>' }],
    ['an HTML page with status 404', { status: 404, data: '<html>Not found</html>' }],
  ])('keeps an item queued after %s', async (description, response) => {
    const { runtime, job } = await createOfflineFixture();
    await enqueueProof(runtime, job);

    await reconnectRuntime(runtime, [job], () => response);

    expect(listUploadStates(runtime)).toEqual(['queued']);
  });

  test('removes the queued file of an acknowledged proof', async () => {
    const { runtime, job } = await createOfflineFixture();
    await enqueueProof(runtime, job);

    await reconnectRuntime(runtime, [job]);

    expect(listQueuedFiles(runtime)).toEqual([]);
  });
});
