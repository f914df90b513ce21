import { buildJob, buildMessage, buildUser, PHOTO_FILE } from '../../../../test/builders';
import { createTestRuntime, signInUser } from '../../../../test/createTestRuntime';
import { listEmittedPayloads } from '../../../../test/socketEvents';

const JOB = buildJob({ id: 'job-1' });
const SEND_ROUTE = 'POST /jobs/job-1/messages';

async function createConnectedRuntime() {
  const runtime = createTestRuntime();
  runtime.server.setHandler(SEND_ROUTE, ({ body }) => ({ status: 201, data: buildMessage(body) }));
  runtime.server.setData('POST /media', { objectKey: 'photo-1' });
  await signInUser(runtime, buildUser());
  runtime.socket.connected = true;
  runtime.socket.emitWithAck.mockImplementation(async (name, payload) => ({ data: buildMessage(payload) }));
  return runtime;
}

/** Resolves with the items that remain in the queue. */
async function sendMessage({ offlineQueue }, fields) {
  await offlineQueue.enqueueWrite({
    kind: 'message',
    job: JOB,
    payload: { text: 'In the queue' },
    ...fields,
  });
  await offlineQueue.flushQueue();
  return offlineQueue.queueStore.getState().items;
}

test('sends no HTTP request when the socket acknowledges the message', async () => {
  const runtime = await createConnectedRuntime();

  expect(await sendMessage(runtime)).toEqual([]);
  expect(runtime.server.listRequests(SEND_ROUTE)).toEqual([]);
});

test('sends the capture time as sentAt', async () => {
  const runtime = await createConnectedRuntime();

  await sendMessage(runtime, { deviceTimeMs: Date.parse('2027-01-08T06:30:00.000Z') });

  expect(listEmittedPayloads(runtime.socket, 'message:send')).toMatchObject([
    { sentAt: '2027-01-08T06:30:00.000Z' },
  ]);
});

test('sends a photo as the key of its upload', async () => {
  const runtime = await createConnectedRuntime();

  await sendMessage(runtime, { sourceFile: PHOTO_FILE });

  expect(listEmittedPayloads(runtime.socket, 'message:send')).toMatchObject([{ photoKey: 'photo-1' }]);
});

test.each([
  ['the socket is disconnected', ({ socket }) => Object.assign(socket, { connected: false })],
  [
    'the app is in the background',
    ({ appStateMonitor }) => Object.assign(appStateMonitor, { isForeground: () => false }),
  ],
])('uses only HTTP when %s', async (description, arrangeRuntime) => {
  const runtime = await createConnectedRuntime();
  arrangeRuntime(runtime);

  expect(await sendMessage(runtime)).toEqual([]);
  expect(listEmittedPayloads(runtime.socket, 'message:send')).toEqual([]);
});

test('repeats the message over HTTP with the same ID when the acknowledgement times out', async () => {
  const runtime = await createConnectedRuntime();
  runtime.socket.emitWithAck.mockRejectedValue(new Error('operation has timed out'));

  await sendMessage(runtime);

  const [{ id }] = listEmittedPayloads(runtime.socket, 'message:send');
  expect(runtime.server.listRequests(SEND_ROUTE)).toMatchObject([{ body: { id } }]);
});

test('stops waiting for the acknowledgement when the app enters the background', async () => {
  const runtime = await createConnectedRuntime();
  runtime.socket.emitWithAck.mockImplementation(() => {
    runtime.appStateMonitor.emitChange(false);
    return new Promise(() => {});
  });

  expect(await sendMessage(runtime)).toEqual([]);
});

test('keeps a message for a reassigned job as rejected', async () => {
  const runtime = await createConnectedRuntime();
  runtime.socket.emitWithAck.mockResolvedValue({ error: { code: 'not_found' } });
  runtime.server.setError(SEND_ROUTE, 404, 'not_found');

  expect(await sendMessage(runtime)).toMatchObject([{ rejectionCode: 'not_found' }]);
});
