import { buildJob, buildSite } from '../../../test/builders';
import { buildPosition, buildPositionUpdate, getTimestamp } from '../../../test/mapFixtures';
import {
  applyOwnPosition,
  applyPositionUpdate,
  applySignalTimeout,
  applyWindowEnd,
  discardOutdatedEstimate,
} from '../liveFields';

const MINUTE_MS = 60_000;

function buildTrackedJob(fields) {
  const estimate = { etaAt: getTimestamp(240), remainingKm: 312, isLate: false, noSignalSince: null };
  return buildJob({ status: 'en_route_to_offload', lastPosition: buildPosition(), ...estimate, ...fields });
}

describe('applyPositionUpdate', () => {
  test.each([
    ['a newer position', {}, 75],
    ['an older position', { lastPosition: buildPosition({ at: getTimestamp(-30) }) }, 312],
    ['the previous driver', { driverId: 'driver-2' }, 312],
    ['an earlier status', { status: 'en_route_to_load' }, 312],
  ])('takes the distance only from a current update: %s', (description, fields, expectedKm) => {
    const job = buildTrackedJob();

    expect(applyPositionUpdate(job, buildPositionUpdate(job, fields)).remainingKm).toBe(expectedKm);
  });
});

describe('applySignalTimeout', () => {
  const at = '2027-01-08T09:12:00.000Z';

  test.each([
    ['just under 10 minutes', {}, 10 * MINUTE_MS - 1, null],
    ['10 minutes', {}, 10 * MINUTE_MS, at],
    ['a job that never reported', { lastPosition: null, updatedAt: at }, 10 * MINUTE_MS, at],
    ['a delivered job', { status: 'delivered' }, 60 * MINUTE_MS, null],
  ])('derives noSignalSince for %s', (description, fields, elapsedMs, expected) => {
    const job = buildTrackedJob({ lastPosition: buildPosition({ at }), ...fields });

    expect(applySignalTimeout(job, Date.parse(at) + elapsedMs).noSignalSince).toBe(expected);
  });
});

test.each([
  ['en_route_to_load', true],
  ['at_loading', false],
  ['cancelled', false],
])('after the loading window, isLate of a job with status "%s" is %s', (status, expected) => {
  const job = buildTrackedJob({
    status,
    loading: buildSite({ windowEnd: getTimestamp(-1) }),
    offloading: buildSite({ windowEnd: getTimestamp(600) }),
  });

  expect(applyWindowEnd(job, Date.now()).isLate).toBe(expected);
});

test('a queued step discards the ETA to the previous site', () => {
  const job = buildTrackedJob({ events: [{ to: 'loaded', queueItem: {} }] });

  expect(discardOutdatedEstimate(job)).toMatchObject({ etaAt: null, remainingKm: null });
});

describe('applyOwnPosition', () => {
  test("keeps the API's distance while the API is current", () => {
    const position = buildPosition({ lat: -26.531, at: getTimestamp(0) });

    expect(applyOwnPosition(buildTrackedJob(), position)).toMatchObject({
      lastPosition: position,
      remainingKm: 312,
    });
  });

  // One degree of latitude is 111.2 km.
  function buildPositionNorthOfSite(degrees, minuteOffset) {
    return buildPosition({ lat: -28.78 + degrees, lng: 32.04, at: getTimestamp(minuteOffset) });
  }

  test.each([
    ['at the same location', 2, 312],
    ['halfway to the site', 1, 156],
    ['at the site', 0, 0],
    ['further from the site', 3, 445.4],
  ])("continues from the API's outdated distance %s", (description, degrees, expectedKm) => {
    const job = buildTrackedJob({ lastPosition: buildPositionNorthOfSite(2, -30) });

    const { remainingKm } = applyOwnPosition(job, buildPositionNorthOfSite(degrees, 0));

    expect(remainingKm).toBeCloseTo(expectedKm, 1);
  });

  test('uses the direct distance times the road factor when the API has no distance', () => {
    const job = buildTrackedJob({ etaAt: null, remainingKm: null });

    expect(applyOwnPosition(job, buildPositionNorthOfSite(1, 0)).remainingKm).toBeCloseTo(133.4, 1);
  });
});
