import { buildProof, buildUser } from '../../../../test/builders';
import { signInUser } from '../../../../test/createTestRuntime';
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
  refetchJob,
} from '../../../../test/queueFixtures';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T08:00:00Z') }));

describe('a 400 for the first of three items', () => {
  async function createRefusalFixture() {
    const { runtime, job } = await createOfflineFixture();
    const refusedId = await enqueueProof(runtime, job, 'seal_photo');
    await enqueueProof(runtime, job, 'delivery_note');
    await enqueueStep(runtime, job, 'accepted');
    await reconnectRuntime(
      runtime,
      [job],
      failWrite(refusedId, buildErrorResponse(400, 'validation_failed')),
    );
    return { runtime, job, refusedItem: listQueueItems(runtime)[0] };
  }

  test('marks it as failed', async () => {
    const { runtime } = await createRefusalFixture();

    expect(listUploadStates(runtime)).toEqual(['failed']);
  });

  test('lets the other two through', async () => {
    const { job } = await createRefusalFixture();

    expect(job).toMatchObject({ status: 'accepted', proofs: [{ type: 'delivery_note' }] });
  });

  test('ends its retries', async () => {
    const { runtime, job } = await createRefusalFixture();

    await reconnectRuntime(runtime, [job]);

    expect(job.proofs).toHaveLength(1);
  });

  test('keeps its file for a manual retry', async () => {
    const { runtime, job, refusedItem } = await createRefusalFixture();
    serveJobWrites(runtime.server, [job]);

    await runtime.offlineQueue.retryItem(refusedItem);

    expect(job.proofs.at(-1).id).toBe(refusedItem.id);
  });

  test('removes its file when it is discarded', async () => {
    const { runtime, refusedItem } = await createRefusalFixture();

    await runtime.offlineQueue.discardItem(refusedItem);

    expect(listQueuedFiles(runtime)).toEqual([]);
  });
});

describe('proof_required', () => {
  async function createBlockedStepsFixture() {
    const { runtime, job } = await createOfflineFixture({
      status: 'at_loading',
      proofs: [buildProof({ review: 'rejected' })],
    });
    await enqueueStep(runtime, job, 'loaded');
    await enqueueStep(runtime, job, 'en_route_to_offload');
    await reconnectRuntime(runtime, [job]);
    await jest.advanceTimersByTimeAsync(60 * 60_000);
    return { runtime, job };
  }

  test('a replacement proof releases the steps with their original times', async () => {
    const { runtime, job } = await createBlockedStepsFixture();

    await enqueueProof(runtime, job);
    await runtime.offlineQueue.flushQueue();

    const at = '2027-01-08T08:00:00.000Z';
    expect(job.events).toMatchObject([
      { to: 'loaded', at },
      { to: 'en_route_to_offload', at },
    ]);
  });

  test('a proof that staff added releases the steps', async () => {
    const { runtime, job } = await createBlockedStepsFixture();
    job.proofs.push(buildProof());

    await refetchJob(runtime, job);

    expect(job.status).toBe('en_route_to_offload');
  });

  test('a later cancellation drops the steps', async () => {
    const { runtime, job } = await createBlockedStepsFixture();
    job.status = 'cancelled';

    await refetchJob(runtime, job);

    expect(listQueueItems(runtime)).toEqual([]);
  });

  test('discarding the blocked step discards the later ones', async () => {
    const { runtime } = await createBlockedStepsFixture();

    await runtime.offlineQueue.discardItem(listQueueItems(runtime)[0]);

    expect(listQueueItems(runtime)).toEqual([]);
  });
});

describe('a 401 with a receipt queued', () => {
  async function createExpiredSessionFixture() {
    const fixture = await createOfflineFixture();
    await enqueueProof(fixture.runtime, fixture.job, 'offloading_receipt');
    await reconnectRuntime(fixture.runtime, [fixture.job], () => buildErrorResponse(401, 'unauthorized'));
    serveJobWrites(fixture.runtime.server, [fixture.job]);
    return fixture;
  }

  test('signs the user out', async () => {
    const { runtime } = await createExpiredSessionFixture();

    expect(runtime.sessionStore.getState().status).toBe('signedOut');
  });

  test('sends the receipt after the same user signs in', async () => {
    const { runtime, user, job } = await createExpiredSessionFixture();

    await signInUser(runtime, user);
    await reconnectRuntime(runtime, [job]);

    expect(job.proofs).toHaveLength(1);
  });

  test('keeps a proof that was being saved when the session ended', async () => {
    const { runtime, user, job } = await createExpiredSessionFixture();
    const lateProofId = await enqueueProof(runtime, job);

    await signInUser(runtime, user);
    await reconnectRuntime(runtime, [job]);

    expect(job.proofs.at(-1).id).toBe(lateProofId);
  });

  test('never sends the receipt as another user', async () => {
    const { runtime, job } = await createExpiredSessionFixture();

    await signInUser(runtime, buildUser());
    await reconnectRuntime(runtime, [job]);

    expect(job.proofs).toEqual([]);
  });
});
