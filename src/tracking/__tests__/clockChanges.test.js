import { buildJob } from '../../../test/builders';
import { restartRuntime } from '../../../test/queueFixtures';
import { acceptPositions, buildFix, createDriverRuntime } from '../../../test/trackingFixtures';

const SERVER_TIME = '2027-01-08T10:00:00.000Z';
const FAST_TIME = '2027-01-08T11:00:00.000Z';
const CORRECTED_TIME = '2027-01-08T10:01:00.000Z';

/** The driver accepts a job on a phone whose clock is an hour fast, and corrects the clock a minute later. */
async function acceptThenCorrectClock({ clockOffsetMs, acceptedAt }) {
  jest.useFakeTimers({ now: new Date(FAST_TIME) });
  const job = buildJob({ status: 'accepted', events: [{ to: 'accepted', at: acceptedAt }] });
  const runtime = await createDriverRuntime([job]);
  runtime.settingsStore.setState({ clockOffsetMs });
  await jest.advanceTimersByTimeAsync(60_000);
  jest.setSystemTime(new Date(CORRECTED_TIME));
  return { job, runtime };
}

test.each([
  ['known', { clockOffsetMs: -3_600_000, acceptedAt: SERVER_TIME }],
  ['unknown', { clockOffsetMs: 0, acceptedAt: FAST_TIME }],
])('sends the next fix with the right time when the offset was %s', async (description, clockState) => {
  const { job, runtime } = await acceptThenCorrectClock(clockState);
  const batches = acceptPositions(runtime.server, job);

  await runtime.tracker.handleFixes([buildFix()]);

  expect(batches).toMatchObject([[{ at: CORRECTED_TIME }]]);
});

test('keeps sending when the clock was corrected while the app was not running', async () => {
  const { job, runtime } = await acceptThenCorrectClock({
    clockOffsetMs: -3_600_000,
    acceptedAt: SERVER_TIME,
  });
  const { server, tracker } = await restartRuntime(runtime);
  const batches = acceptPositions(server, job);

  await tracker.handleFixes([buildFix()]);

  expect(batches).toHaveLength(1);
});
