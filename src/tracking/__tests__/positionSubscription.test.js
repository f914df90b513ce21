import { buildUser } from '../../../test/builders';
import { createTestRuntime, signInUser } from '../../../test/createTestRuntime';
import { listEmittedPayloads, simulateConnect } from '../../../test/socketEvents';
import { ALL_JOBS } from '../positionSubscription';

async function createConnectedRuntime(role) {
  const runtime = createTestRuntime();
  await signInUser(runtime, buildUser({ role }));
  simulateConnect(runtime.socket);
  await jest.advanceTimersByTimeAsync(0);
  return runtime;
}

async function listSubscriptions({ socket }) {
  await jest.advanceTimersByTimeAsync(0);
  return listEmittedPayloads(socket, 'positions:subscribe').map(({ jobIds }) => jobIds);
}

beforeEach(() => jest.useFakeTimers());

test.each([
  [[], []],
  [
    ['job-2', 'job-1', 'job-2'],
    ['job-1', 'job-2'],
  ],
  [['job-1', ALL_JOBS], null],
])('with the subscribers %j, staff request %j', async (jobIds, expectedJobIds) => {
  const runtime = await createConnectedRuntime('admin');

  for (const jobId of jobIds) runtime.positionSubscription.subscribeToJob(jobId);

  expect((await listSubscriptions(runtime)).at(-1)).toEqual(expectedJobIds);
});

test('repeats the subscription on a new connection', async () => {
  const runtime = await createConnectedRuntime('admin');

  simulateConnect(runtime.socket);

  expect(await listSubscriptions(runtime)).toEqual([[], []]);
});

test('repeats a subscription that the server has refused', async () => {
  const runtime = await createConnectedRuntime('admin');
  runtime.socket.emitWithAck.mockResolvedValueOnce({ error: { code: 'overloaded' } });

  runtime.positionSubscription.subscribeToJob(ALL_JOBS);
  await jest.advanceTimersByTimeAsync(5000);

  expect(await listSubscriptions(runtime)).toEqual([[], null, null]);
});

test("stops a driver's own positions in the background", async () => {
  const runtime = await createConnectedRuntime('driver');

  runtime.appStateMonitor.isForeground = () => false;
  runtime.appStateMonitor.emitChange(false);

  expect(await listSubscriptions(runtime)).toEqual([[]]);
});
