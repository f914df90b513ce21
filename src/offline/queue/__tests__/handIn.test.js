import { buildMessage, PHOTO_FILE } from '../../../../test/builders';
import { buildErrorResponse } from '../../../../test/fakeServer';
import {
  createOfflineFixture,
  enqueueProof,
  enqueueStep,
  listQueueItems,
  reconnectRuntime,
  restartRuntime,
} from '../../../../test/queueFixtures';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function getNotices({ offlineQueue }) {
  return offlineQueue.queueStore.getState().jobRefsByNotice;
}

function enqueueMessage({ offlineQueue }, job, text) {
  return offlineQueue.enqueueWrite({ kind: 'message', job, payload: { text } });
}

/** Responds as the API does to a previous driver. */
function acceptOnlyProofs(request, applyWrite) {
  if (request.route !== 'POST /proofs') return buildErrorResponse(404, 'not_found');
  return { status: 201, data: { ...applyWrite().data, isHandedIn: true } };
}

async function handInAfterRefusedStep() {
  const { runtime, job } = await createOfflineFixture({ status: 'en_route_to_load' });
  await enqueueStep(runtime, job, 'at_loading');
  await enqueueProof(runtime, job);
  await reconnectRuntime(runtime, [job], acceptOnlyProofs);
  return { runtime, job };
}

test('sends a proof that is queued behind a step of a lost job', async () => {
  const { job } = await handInAfterRefusedStep();

  expect(job.proofs).toHaveLength(1);
});

test('keeps the notice of a hand-in across a restart', async () => {
  const { runtime, job } = await handInAfterRefusedStep();

  expect(getNotices(await restartRuntime(runtime)).handIns).toEqual([job.ref]);
});

test('reports a manual delivery in place of a cancellation', async () => {
  const { runtime, job } = await createOfflineFixture({ status: 'loaded' });
  await enqueueStep(runtime, job, 'en_route_to_offload');

  await reconnectRuntime(runtime, [{ ...job, status: 'cancelled', isManuallyDelivered: true }]);

  expect(getNotices(runtime)).toMatchObject({ cancellations: [], manualDeliveries: [job.ref] });
});

test('drops a response for a job that the driver has lost', async () => {
  const { runtime, job } = await createOfflineFixture();
  await runtime.offlineQueue.enqueueWrite({
    kind: 'response',
    job,
    payload: { decision: 'declined', reason: 'Not well' },
  });
  runtime.server.setError(`POST /jobs/${job.id}/assignment-response`, 404, 'not_found');

  await reconnectRuntime(runtime, [job]);

  expect(listQueueItems(runtime)).toEqual([]);
});

test('a correction takes the position and time of the proof that it corrects', async () => {
  const { runtime, job } = await createOfflineFixture({ status: 'at_loading' });
  const correctedItemId = await enqueueProof(runtime, job, 'weighbridge_bill', { weightT: 43.18 });
  const [{ at }] = listQueueItems(runtime);
  await enqueueStep(runtime, job, 'loaded');
  await jest.advanceTimersByTimeAsync(60_000);

  await runtime.offlineQueue.enqueueWrite({
    kind: 'proof',
    job,
    payload: { type: 'weighbridge_bill', weightT: 34.18 },
    sourceFile: PHOTO_FILE,
    correctedItemId,
  });

  expect(listQueueItems(runtime)).toMatchObject([{ at, payload: { weightT: 34.18 } }, { kind: 'status' }]);
});

test.each([
  ['fails 5 times', null, ['1', '2', '3']],
  ['is refused', buildErrorResponse(400, 'validation_failed'), ['2', '3']],
])(
  'when the first of three messages %s (%j), the server stores %j',
  async (description, response, expectedTexts) => {
    const { runtime, job } = await createOfflineFixture();
    for (const text of ['1', '2', '3']) await enqueueMessage(runtime, job, text);
    const storedTexts = [];
    let attemptCount = 0;
    runtime.server.setHandler(`POST /jobs/${job.id}/messages`, ({ body }) => {
      attemptCount += 1;
      if (body.text === '1' && attemptCount <= 5) return response;
      storedTexts.push(body.text);
      return { data: buildMessage({ ...body, jobId: job.id }) };
    });

    await reconnectRuntime(runtime, [job]);
    await jest.advanceTimersByTimeAsync(600_000);

    expect(storedTexts).toEqual(expectedTexts);
  },
);
