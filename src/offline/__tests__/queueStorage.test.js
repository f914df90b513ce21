import {
  createOfflineFixture,
  enqueueProof,
  enqueueStep,
  listQueuedFiles,
  listQueueItems,
  reconnectRuntime,
  restartRuntime,
} from '../../../test/queueFixtures';

const ANDROID_MAX_ENTRY_LENGTH = 2_000_000;

beforeEach(() => jest.useFakeTimers());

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
  for (const [key, value] of storedValues)
    if (value.length > ANDROID_MAX_ENTRY_LENGTH) storedValues.delete(key);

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
