import { buildJob } from '../../../test/builders';
import { buildFix, createDriverRuntime, relaunchInBackground } from '../../../test/trackingFixtures';

const HOUR_SECONDS = 60 * 60;
const job = buildJob({ status: 'en_route_to_load' });

async function recordTrack(offsetsHours) {
  const runtime = await createDriverRuntime([job]);
  await runtime.tracker.handleFixes(
    offsetsHours.map((hours) => buildFix({ offsetSeconds: hours * HOUR_SECONDS })),
  );
  return runtime;
}

function listTrackTimes({ tracker }) {
  return tracker.trackingStore.getState().track.map(({ at }) => at.slice(11, 16));
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-08T10:00:00Z') }));

test('holds only the last 12 hours', async () => {
  const runtime = await recordTrack([0, 2, 13]);

  expect(listTrackTimes(runtime)).toEqual(['12:00', '23:00']);
});

test('is restored from the unsent positions after a restart', async () => {
  const runtime = await relaunchInBackground(await recordTrack([0, 1]), job);

  await runtime.session.restoreSession();

  expect(listTrackTimes(runtime)).toEqual(['10:00', '11:00']);
});

test('is cleared on sign-out', async () => {
  const runtime = await recordTrack([0]);

  await runtime.session.endSession();

  expect(listTrackTimes(runtime)).toEqual([]);
});
