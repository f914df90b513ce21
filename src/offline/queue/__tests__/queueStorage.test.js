import { createTestRuntime } from '../../../../test/createTestRuntime';
import {
  createOfflineFixture,
  enqueueProof,
  enqueueStep,
  listQueuedFiles,
  listQueueItems,
  reconnectRuntime,
  restartRuntime,
} from '../../../../test/queueFixtures';

const ANDROID_MAX_ENTRY_LENGTH = 2_000_000;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

test('stores a format version with each item', async () => {
  const { runtime, user, job } = await createOfflineFixture();

  const itemId = await enqueueStep(runtime, job, 'accepted');

  expect(JSON.parse(runtime.device.storedValues.get(`queue/${user.id}/${itemId}`)).formatVersion).toBe(1);
});

test('recovers 3 MB of items after a restart on Android', async () => {
  const { runtime, job } = await createOfflineFixture();
  const itemIds = [];
  for (let index = 0; index < 100; index += 1) {
    itemIds.push(await enqueueProof(runtime, job, 'other', { note: 'x'.repeat(30_000) }));
  }
  const { storedValues } = runtime.device;
  for (const [key, value] of storedValues) {
    if (value.length > ANDROID_MAX_ENTRY_LENGTH) storedValues.delete(key);
  }

  const restartedRuntime = await restartRuntime(runtime);

  expect(listQueueItems(restartedRuntime).map((item) => item.id)).toEqual(itemIds);
});

test('orders an item queued after a restart behind the recovered ones', async () => {
  const { runtime, job } = await createOfflineFixture();
  await enqueueStep(runtime, job, 'accepted');
  await enqueueStep(runtime, job, 'en_route_to_load');
  const restartedRuntime = await restartRuntime(runtime);

  await enqueueStep(restartedRuntime, job, 'at_loading');

  expect(listQueueItems(restartedRuntime).at(-1).payload.to).toBe('at_loading');
});

test('uploads a queued photo after the document directory has moved', async () => {
  const { runtime, job } = await createOfflineFixture();
  const itemId = await enqueueProof(runtime, job);
  runtime.device.documentDirectory = 'file:///updated/';
  const restartedRuntime = await restartRuntime(runtime);

  await reconnectRuntime(restartedRuntime, [job]);

  expect(restartedRuntime.server.listRequests('POST /proofs').at(-1).body.file).toBe(
    `file:///updated/queue/${itemId}.jpg`,
  );
});

test('marks an item whose file has disappeared', async () => {
  const { runtime, job } = await createOfflineFixture();
  await enqueueProof(runtime, job);
  runtime.device.files.clear();

  await reconnectRuntime(runtime, [job]);

  expect(listQueueItems(runtime)).toMatchObject([{ rejectionCode: 'file_missing' }]);
});

describe.each([
  ['fileStore', 'saveFile'],
  ['keyValueStore', 'setItem'],
])('when %s.%s fails', (adapterName, methodName) => {
  async function enqueueOnFullPhone() {
    const { runtime, job } = await createOfflineFixture();
    jest.spyOn(runtime[adapterName], methodName).mockRejectedValue(new Error('ENOSPC'));
    return { runtime, error: await enqueueProof(runtime, job).catch((error) => error) };
  }

  test('rejects with "storage_full"', async () => {
    const { error } = await enqueueOnFullPhone();

    expect(error.code).toBe('storage_full');
  });

  test('leaves nothing behind', async () => {
    const { runtime } = await enqueueOnFullPhone();

    expect([...listQueueItems(runtime), ...listQueuedFiles(runtime)]).toEqual([]);
  });
});

describe.each([
  ['is corrupt', '{"id":'],
  ['has an unknown format version', '{"formatVersion":2}'],
])('when a stored proof %s', (description, storedValue) => {
  async function restartWithUnreadableProof() {
    const { runtime, user, job } = await createOfflineFixture();
    const proofId = await enqueueProof(runtime, job);
    await enqueueStep(runtime, job, 'accepted');
    const storageKey = `queue/${user.id}/${proofId}`;
    runtime.device.storedValues.set(storageKey, storedValue);
    return { runtime: await restartRuntime(runtime), job, proofId, storageKey };
  }

  test('sends the other items', async () => {
    const { runtime, job } = await restartWithUnreadableProof();

    await reconnectRuntime(runtime, [job]);

    expect(job.status).toBe('accepted');
  });

  test('lists it with its file', async () => {
    const { runtime, proofId } = await restartWithUnreadableProof();

    expect(listQueueItems(runtime)[0]).toMatchObject({
      kind: 'unreadable',
      file: { relativePath: `queue/${proofId}.jpg`, mime: 'image/jpeg' },
    });
  });

  test('leaves its entry unchanged', async () => {
    const { runtime, job, storageKey } = await restartWithUnreadableProof();

    await reconnectRuntime(runtime, [job]);

    expect(runtime.device.storedValues.get(storageKey)).toBe(storedValue);
  });
});

test('loads the queue at the first synchronisation when listing its keys failed at start', async () => {
  const { runtime, job } = await createOfflineFixture();
  await enqueueProof(runtime, job);
  const restartedRuntime = createTestRuntime({ device: runtime.device });
  jest.spyOn(restartedRuntime.keyValueStore, 'getAllKeys').mockRejectedValueOnce(new Error('SQLITE_BUSY'));

  await restartedRuntime.session.restoreSession();
  await jest.advanceTimersByTimeAsync(0);

  expect(listQueueItems(restartedRuntime)).toHaveLength(1);
});
