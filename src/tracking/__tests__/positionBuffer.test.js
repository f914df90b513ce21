import { createFakeAdapters, createFakeDevice } from '../../../test/fakeAdapters';
import { AppError } from '../../utils/errors';
import { createPositionBuffer, MAX_CHUNK_POSITION_COUNT } from '../positionBuffer';

const JOB_ID = 'job-1';

function buildPosition(index) {
  return { lat: -25.87, lng: 29.23, at: new Date(Date.UTC(2027, 0, 8, 10, index)).toISOString() };
}

async function openBuffer(adapters = createFakeAdapters(createFakeDevice())) {
  const buffer = createPositionBuffer(adapters, 'user-1');
  await buffer.loadChunks();
  return buffer;
}

function readChunks(buffer) {
  return Promise.all(buffer.listChunks().map(buffer.readPositions));
}

test('starts a new chunk when one is full', async () => {
  const buffer = await openBuffer();

  for (let index = 0; index <= MAX_CHUNK_POSITION_COUNT; index += 1) {
    await buffer.appendPosition(JOB_ID, buildPosition(index));
  }

  expect((await readChunks(buffer)).map(({ length }) => length)).toEqual([MAX_CHUNK_POSITION_COUNT, 1]);
});

test('keeps a position that was appended while its chunk was being sent', async () => {
  const buffer = await openBuffer();
  await buffer.appendPosition(JOB_ID, buildPosition(0));
  const [sentChunk] = buffer.listChunks();
  await buffer.appendPosition(JOB_ID, buildPosition(1));

  await buffer.removeChunk(sentChunk, 1);

  expect(await readChunks(buffer)).toEqual([[buildPosition(1)]]);
});

test('loses only the incomplete line of an interrupted write', async () => {
  const adapters = createFakeAdapters(createFakeDevice());
  const buffer = await openBuffer(adapters);
  await buffer.appendPosition(JOB_ID, buildPosition(0));
  await adapters.fileStore.appendText(buffer.listChunks()[0].relativePath, '{"lat":-25.');

  const reopenedBuffer = await openBuffer(adapters);
  await reopenedBuffer.appendPosition(JOB_ID, buildPosition(2));

  expect((await readChunks(reopenedBuffer)).flat()).toEqual([buildPosition(0), buildPosition(2)]);
});

test('holds positions in memory when the storage is full', async () => {
  const adapters = createFakeAdapters(createFakeDevice());
  adapters.fileStore.appendText = () => Promise.reject(new AppError('storage_full', 'No space left'));
  const buffer = await openBuffer(adapters);

  await buffer.appendPosition(JOB_ID, buildPosition(0));

  expect(await readChunks(buffer)).toEqual([[buildPosition(0)]]);
});
