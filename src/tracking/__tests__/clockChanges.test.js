import { buildJob } from '../../../test/builders';
import { serveJobWrites } from '../../../test/fakeJobServer';
import { enqueueProof, enqueueStep, restartRuntime } from '../../../test/queueFixtures';
import { acceptPositions, buildFix, createDriverRuntime } from '../../../test/trackingFixtures';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const START_TIME = '2027-01-08T10:00:00.000Z';

// The phone's clock minus the server's.
let clockErrorMs;

function serveDate({ server }, user) {
  server.setHandler('GET /me', () => ({
    data: user,
    headers: { date: new Date(Date.now() - clockErrorMs).toUTCString() },
  }));
}

/** A driver with an accepted job, whose phone measured its clock error at START_TIME and is offline since. */
async function startOfflineTrip(initialErrorMs) {
  clockErrorMs = initialErrorMs;
  jest.useFakeTimers({ now: Date.parse(START_TIME) + clockErrorMs });
  const job = buildJob({ status: 'accepted', events: [{ to: 'accepted', at: START_TIME }] });
  const runtime = await createDriverRuntime([job]);
  serveDate(runtime, runtime.user);
  await runtime.api.profile.getProfile();
  runtime.server.setHandler('GET /me', () => null);
  return { job, runtime, user: runtime.user };
}

function correctClock() {
  jest.setSystemTime(Date.now() - clockErrorMs);
  clockErrorMs = 0;
}

/** `performance.now()` does not advance while a phone sleeps. */
function sleepPhone(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
}

async function recordFixAfterMinute({ tracker }) {
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  await tracker.handleFixes([buildFix()]);
}

/** Resolves with the positions that the server receives, oldest first. */
async function sendPositions({ job, runtime, user }) {
  const batches = acceptPositions(runtime.server, job);
  serveDate(runtime, user);
  await runtime.tracker.retryPositions();
  return batches.flat().sort((first, second) => first.at.localeCompare(second.at));
}

function listTimes(positions) {
  return positions.map(({ at }) => at.slice(11, 16));
}

describe.each([
  ['an hour slow', -HOUR_MS],
  ['an hour fast', HOUR_MS],
])('a clock that is %s', (description, initialErrorMs) => {
  test('dates the positions on both sides of an offline correction', async () => {
    const trip = await startOfflineTrip(initialErrorMs);
    await recordFixAfterMinute(trip.runtime);

    correctClock();
    await recordFixAfterMinute(trip.runtime);

    expect(listTimes(await sendPositions(trip))).toEqual(['10:01', '10:02']);
  });

  test('dates a position after a correction while the app was not running', async () => {
    const trip = await startOfflineTrip(initialErrorMs);
    await recordFixAfterMinute(trip.runtime);

    correctClock();
    const runtime = await restartRuntime(trip.runtime);
    await runtime.tracker.handleFixes([buildFix({ distanceM: 500, offsetSeconds: 60 })]);

    expect(listTimes(await sendPositions({ ...trip, runtime }))).toEqual(['10:01', '10:02']);
  });

  test.each([0, 1, 3])('keeps its offset when the phone only sleeps for %i hours', async (hourCount) => {
    const trip = await startOfflineTrip(initialErrorMs);

    sleepPhone(hourCount * HOUR_MS);
    await recordFixAfterMinute(trip.runtime);

    expect(listTimes(await sendPositions(trip))).toEqual([`${10 + hourCount}:01`]);
  });

  test.each([
    ['step', (runtime, job) => enqueueStep(runtime, job, 'en_route_to_load'), (job) => job.events[1].at],
    ['proof', enqueueProof, (job) => job.proofs[0].createdAt],
  ])('dates a %s after an offline correction', async (kind, enqueueItem, getStoredTime) => {
    const { job, runtime, user } = await startOfflineTrip(initialErrorMs);
    correctClock();
    await enqueueItem(runtime, job);
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

    serveJobWrites(runtime.server, [job]);
    serveDate(runtime, user);
    await runtime.offlineQueue.flushQueue();

    expect(getStoredTime(job)).toBe(START_TIME);
  });
});

test('dates a position after a slow clock was corrected during sleep', async () => {
  const trip = await startOfflineTrip(-HOUR_MS);

  sleepPhone(3 * HOUR_MS);
  correctClock();
  await recordFixAfterMinute(trip.runtime);

  expect(listTimes(await sendPositions(trip))).toEqual(['13:01']);
});

test('dates a step during satellite-timed fixes when a slow clock is corrected afterwards', async () => {
  const { job, runtime, user } = await startOfflineTrip(-HOUR_MS);
  for (let fixCount = 0; fixCount < 4; fixCount += 1) {
    sleepPhone(30 * MINUTE_MS);
    await runtime.tracker.handleFixes([buildFix({ timestampMs: Date.now() - clockErrorMs })]);
  }
  await enqueueStep(runtime, job, 'en_route_to_load');

  correctClock();
  serveJobWrites(runtime.server, [job]);
  serveDate(runtime, user);
  await runtime.offlineQueue.flushQueue();

  expect(job.events[1].at).toBe('2027-01-08T12:00:00.000Z');
});

test("sends only the API's fields of a position with a corrected time", async () => {
  const trip = await startOfflineTrip(-HOUR_MS);
  correctClock();
  await recordFixAfterMinute(trip.runtime);

  const [position] = await sendPositions(trip);

  expect(Object.keys(position).sort()).toEqual(['accuracyM', 'at', 'heading', 'lat', 'lng', 'speedKmh']);
});

test('records positions after a fast clock dated the acceptance', async () => {
  jest.useFakeTimers({ now: Date.parse(START_TIME) + HOUR_MS });
  const job = buildJob({ status: 'accepted', events: [{ to: 'accepted', at: new Date().toISOString() }] });
  const runtime = await createDriverRuntime([job]);
  const batches = acceptPositions(runtime.server, job);

  jest.setSystemTime(new Date(START_TIME));
  await recordFixAfterMinute(runtime);

  expect(listTimes(batches.flat())).toEqual(['10:01']);
});
