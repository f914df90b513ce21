import { buildJob, buildUser } from '../../../test/builders';
import { signInUser } from '../../../test/createTestRuntime';
import {
  acceptPositions,
  buildFix,
  createDriverRuntime,
  getPositionsRoute,
  relaunchInBackground,
} from '../../../test/trackingFixtures';

const job = buildJob({ status: 'en_route_to_load' });

function buildParkedFixes(fixCount, intervalSeconds) {
  return Array.from({ length: fixCount }, (_, index) => buildFix({ offsetSeconds: index * intervalSeconds }));
}

function listTimes(positions) {
  return positions.map(({ at }) => at.slice(11, 16));
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-08T10:00:00Z') }));

test('sends a position to every active job', async () => {
  const jobs = [job, buildJob({ status: 'accepted' })];
  const { server, tracker } = await createDriverRuntime(jobs);
  const batchesByJob = jobs.map((activeJob) => acceptPositions(server, activeJob));

  await tracker.handleFixes([buildFix()]);

  const position = {
    lat: -25.87,
    lng: 29.23,
    speedKmh: 72,
    heading: 180,
    accuracyM: 8,
    at: '2027-01-08T10:00:00.000Z',
  };
  expect(batchesByJob).toEqual([[[position]], [[position]]]);
});

test('reports every 30 s while parked for 15 minutes', async () => {
  const { server, tracker } = await createDriverRuntime([job]);
  const batches = acceptPositions(server, job);

  for (const fix of buildParkedFixes(180, 5)) await tracker.handleFixes([fix]);

  expect(batches).toHaveLength(30);
});

test('sends three positions for fixes at 10:00, 10:02, 10:01 and 10:00', async () => {
  const { server, tracker } = await createDriverRuntime([job]);
  const batches = acceptPositions(server, job);

  await tracker.handleFixes([0, 120, 60, 0].map((offsetSeconds) => buildFix({ offsetSeconds })));

  expect(listTimes(batches.flat())).toEqual(['10:00', '10:01', '10:02']);
});

test('drops only the 0,0 fix of a batch', async () => {
  const { server, tracker } = await createDriverRuntime([job]);
  const batches = acceptPositions(server, job);

  await tracker.handleFixes([buildFix(), buildFix({ offsetSeconds: 60, lat: 0, lng: 0 })]);

  expect(listTimes(batches.flat())).toEqual(['10:00']);
});

test('drops a cached fix from before the job was accepted', async () => {
  const acceptedJob = buildJob({
    status: 'accepted',
    events: [{ to: 'accepted', at: '2027-01-08T09:59:00.000Z' }],
  });
  const { server, tracker } = await createDriverRuntime([acceptedJob]);
  const batches = acceptPositions(server, acceptedJob);

  await tracker.handleFixes([buildFix({ offsetSeconds: -600 }), buildFix()]);

  expect(listTimes(batches.flat())).toEqual(['10:00']);
});

test('keeps the last heading while the vehicle stands still', async () => {
  const { tracker } = await createDriverRuntime([job]);

  await tracker.handleFixes([buildFix({ heading: 135 })]);
  await tracker.handleFixes([buildFix({ heading: null, offsetSeconds: 5 })]);

  expect(tracker.trackingStore.getState().position.heading).toBe(135);
});

test('sends the newest position first after an outage, then the newest batch', async () => {
  const { server, session, tracker } = await createDriverRuntime([job]);
  await tracker.handleFixes(buildParkedFixes(250, 60));

  const batches = acceptPositions(server, job);
  await session.synchronizeServices();

  expect(listTimes(batches.map((batch) => batch[0]))).toEqual(['14:09', '13:20', '11:40', '10:00']);
});

test('recovers 48 hours of positions after a restart', async () => {
  const positionCount = 48 * 120;
  const firstRuntime = await createDriverRuntime([job]);
  await firstRuntime.tracker.handleFixes(buildParkedFixes(positionCount, 30));

  const { server, session } = await relaunchInBackground(firstRuntime, job);
  const batches = acceptPositions(server, job);
  await session.restoreSession();
  await session.synchronizeServices();

  expect(batches.flat()).toHaveLength(positionCount);
});

test.each([
  ['a 503', { status: 503, data: { code: 'database_unavailable' } }],
  ['JSON from a captive portal', { data: { loginRequired: true } }],
])('sends a batch again after %s', async (_description, response) => {
  const { server, tracker } = await createDriverRuntime([job]);
  server.setHandler(getPositionsRoute(job), () => response);
  await tracker.handleFixes([buildFix()]);

  const batches = acceptPositions(server, job);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(batches).toHaveLength(1);
});

test('leaves no file once every position is sent', async () => {
  const { device, server, tracker } = await createDriverRuntime([job]);
  acceptPositions(server, job);

  await tracker.handleFixes(buildParkedFixes(3, 30));

  expect([...device.files.keys()]).toEqual([]);
});

test.each([
  ['the same driver', (user) => user, 1],
  ['another driver', () => buildUser(), 0],
])('after a sign-out, %s sends only their own buffer', async (_description, getNextUser, batchCount) => {
  const runtime = await createDriverRuntime([job]);
  await runtime.tracker.handleFixes([buildFix()]);
  await runtime.session.endSession();

  const batches = acceptPositions(runtime.server, job);
  await signInUser(runtime, getNextUser(runtime.user));
  await runtime.session.synchronizeServices();

  expect(batches).toHaveLength(batchCount);
});

describe('when reading the token throws on a locked phone', () => {
  async function recordFixWhileLocked() {
    const runtime = await relaunchInBackground(await createDriverRuntime([job]), job);
    const batches = acceptPositions(runtime.server, job);
    const spies = [
      jest.spyOn(runtime.tokenStore, 'getToken').mockRejectedValue(new Error('Keychain is locked')),
      jest.spyOn(console, 'warn').mockImplementation(() => {}),
    ];
    await runtime.tracker.handleFixes([buildFix()]);
    for (const spy of spies) spy.mockRestore();
    return { ...runtime, batches };
  }

  test('stays signed in', async () => {
    const { sessionStore } = await recordFixWhileLocked();

    expect(sessionStore.getState().status).toBe('signedIn');
  });

  test('buffers the position until the token is readable', async () => {
    const { batches, session } = await recordFixWhileLocked();
    expect(batches).toHaveLength(0);

    await session.synchronizeServices();

    expect(batches).toHaveLength(1);
  });
});
