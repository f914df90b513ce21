import { buildJob } from '../../../test/builders';
import { buildErrorResponse } from '../../../test/fakeServer';
import { buildFix, createDriverRuntime, getPositionsRoute } from '../../../test/trackingFixtures';

const job = buildJob({ status: 'en_route_to_load' });
const ROUTE = getPositionsRoute(job);

async function createOverloadedRuntime(headers = {}) {
  const runtime = await createDriverRuntime([job]);
  runtime.server.setHandler(ROUTE, () => ({ ...buildErrorResponse(503, 'overloaded'), headers }));
  return runtime;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test.each([
  [0, [0, 15, 45, 105, 165, 225, 285]],
  [1, [0, 30, 90, 210]],
])('with a random value of %i, sends at %j s', async (randomValue, expectedSeconds) => {
  const { server, tracker } = await createDriverRuntime([job]);
  const startTimeMs = Date.now();
  const requestSeconds = [];
  server.setHandler(ROUTE, () => {
    requestSeconds.push((Date.now() - startTimeMs) / 1000);
    return buildErrorResponse(503, 'overloaded');
  });
  jest.spyOn(Math, 'random').mockReturnValue(Math.min(randomValue, 1 - Number.EPSILON));

  await tracker.handleFixes([buildFix()]);
  await jest.advanceTimersByTimeAsync(300_000);

  expect(requestSeconds).toEqual(expectedSeconds);
});

test.each([
  ['a new sample', ({ tracker }) => tracker.handleFixes([buildFix({ distanceM: 500 })])],
  ['a synchronisation', ({ session }) => session.synchronizeServices()],
])('sends nothing for %s before Retry-After has passed', async (description, triggerSending) => {
  const runtime = await createOverloadedRuntime({ 'retry-after': '90' });
  await runtime.tracker.handleFixes([buildFix()]);
  await jest.advanceTimersByTimeAsync(89_000);

  await triggerSending(runtime);

  expect(runtime.server.listRequests(ROUTE)).toHaveLength(1);
});

test('waits longer after each refused socket connection', async () => {
  const { socket } = await createDriverRuntime([]);
  socket.connect
    .mockClear()
    .mockImplementation(() => socket.receiveEvent('connect_error', new Error('overloaded')));
  jest.spyOn(Math, 'random').mockReturnValue(0);

  socket.receiveEvent('connect_error', new Error('overloaded'));
  await jest.advanceTimersByTimeAsync(60_000);

  expect(socket.connect).toHaveBeenCalledTimes(4);
});
