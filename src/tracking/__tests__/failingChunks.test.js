import { buildJob } from '../../../test/builders';
import { buildErrorResponse } from '../../../test/fakeServer';
import { restartRuntime } from '../../../test/queueFixtures';
import {
  acceptPositions,
  buildFix,
  createDriverRuntime,
  getPositionsRoute,
} from '../../../test/trackingFixtures';
import { MAX_CHUNK_POSITION_COUNT } from '../positionBuffer';

const MINUTE_MS = 60_000;
const FAILING_HEADING = 13;
const job = buildJob({ status: 'en_route_to_load' });

/** Responds with 500 to each batch that has FAILING_HEADING. The returned array collects the other positions. */
function failBatchesByHeading({ server }) {
  const storedPositions = [];
  server.setHandler(getPositionsRoute(job), ({ body: { positions } }) => {
    if (positions.some(({ heading }) => heading === FAILING_HEADING)) {
      return buildErrorResponse(500, 'internal_error');
    }
    storedPositions.push(...positions);
    return { data: { jobStatus: job.status } };
  });
  return storedPositions;
}

function buildFullChunk() {
  return Array.from({ length: MAX_CHUNK_POSITION_COUNT }, (_, index) =>
    buildFix({ offsetSeconds: (index - MAX_CHUNK_POSITION_COUNT) * 30 }),
  );
}

async function createFailedChunkFixture() {
  const runtime = await createDriverRuntime([job]);
  const storedPositions = failBatchesByHeading(runtime);
  await runtime.tracker.handleFixes([buildFix({ heading: FAILING_HEADING })]);
  return { runtime, storedPositions };
}

async function recordFixes({ tracker }, fixCount) {
  for (let index = 0; index < fixCount; index += 1) {
    await jest.advanceTimersByTimeAsync(30_000);
    await tracker.handleFixes([buildFix()]);
  }
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

describe('a chunk that always gets 500', () => {
  test('does not block an older chunk', async () => {
    const runtime = await createDriverRuntime([job]);
    const storedPositions = failBatchesByHeading(runtime);

    await runtime.tracker.handleFixes([...buildFullChunk(), buildFix({ heading: FAILING_HEADING })]);
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

    expect(storedPositions).toHaveLength(MAX_CHUNK_POSITION_COUNT);
  });

  test('does not delay later positions', async () => {
    const { runtime, storedPositions } = await createFailedChunkFixture();

    await recordFixes(runtime, 20);

    expect(storedPositions).toHaveLength(20);
  });

  test('does not delay the positions of a restarted app', async () => {
    const { runtime } = await createFailedChunkFixture();
    const restartedRuntime = await restartRuntime(runtime);
    const storedPositions = failBatchesByHeading(restartedRuntime);

    await recordFixes(restartedRuntime, 3);

    expect(storedPositions).toHaveLength(3);
  });

  test('leaves the upload result "sent" after a later position', async () => {
    const { runtime } = await createFailedChunkFixture();

    await recordFixes(runtime, 1);

    expect(runtime.tracker.trackingStore.getState().uploadResult).toBe('sent');
  });

  test('does not block the retry of a chunk that got 500 once', async () => {
    const { runtime } = await createFailedChunkFixture();
    runtime.server.setError(getPositionsRoute(job), 500, 'internal_error');
    await recordFixes(runtime, 1);

    const storedPositions = failBatchesByHeading(runtime);
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

    expect(storedPositions).toHaveLength(1);
  });
});

test('reports the upload as "deferred" when the latest position gets 500', async () => {
  const { runtime } = await createFailedChunkFixture();

  expect(runtime.tracker.trackingStore.getState().uploadResult).toBe('deferred');
});

test('sends a chunk once the API accepts it', async () => {
  const { runtime } = await createFailedChunkFixture();
  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

  const batches = acceptPositions(runtime.server, job);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(batches).toMatchObject([[{ heading: FAILING_HEADING }]]);
});

test('makes one retry a minute while every request gets 500', async () => {
  const runtime = await createDriverRuntime([job]);
  runtime.server.setError(getPositionsRoute(job), 500, 'internal_error');

  await recordFixes(runtime, 21);

  expect(runtime.server.listRequests(getPositionsRoute(job)).length).toBeLessThanOrEqual(21 + 10);
});

test('sends an older chunk when a newer file cannot be read', async () => {
  const runtime = await createDriverRuntime([job]);
  await runtime.tracker.handleFixes([...buildFullChunk(), buildFix()]);
  const { readText } = runtime.fileStore;
  const newestPath = [...runtime.device.files.keys()].at(-1);
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  runtime.fileStore.readText = (path) =>
    path === newestPath ? Promise.reject(new Error('EIO')) : readText(path);

  const batches = acceptPositions(runtime.server, job);
  await runtime.tracker.retryPositions();

  expect(batches.flat()).toHaveLength(MAX_CHUNK_POSITION_COUNT);
});
