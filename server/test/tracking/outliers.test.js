import { describe, expect, test } from 'vitest';
import { decodePolyline, getDistanceKm } from '../../src/domain/geography/geometry.js';
import { createSession } from '../../src/services/accounts/sessions.js';
import { createClient } from '../support/accountFixtures.js';
import { buildSite } from '../support/jobFixtures.js';
import {
  buildPosition,
  createTrackedJobFixture,
  fetchRoute,
  MINUTE_MS,
  postPositions,
} from '../support/trackingFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

function getDistanceNorthKm({ lat }) {
  return Math.round(getDistanceKm({ lat, lng: 29.23 }, buildSite()));
}

function listTrailDistancesKm({ breadcrumbPolyline }) {
  return [...new Set(decodePolyline(breadcrumbPolyline).map(getDistanceNorthKm))];
}

/** Sends one position a request, a minute apart, and returns the route. */
async function replayPositions(positionFields) {
  const { driver, job } = await createTrackedJobFixture(server, []);
  for (const [index, fields] of positionFields.entries()) {
    await postPositions(driver, job, [
      buildPosition(server, { minutesAgo: positionFields.length - index, ...fields }),
    ]);
  }
  return fetchRoute(driver, job);
}

const JUMP = { distanceKm: 140 };
const COARSE = { distanceKm: 101, accuracyM: 2000 };

describe('an outlier', () => {
  test.each([
    ['a coarse position', [COARSE]],
    ['a jump', [JUMP]],
    ['two positions after a jump', [JUMP, JUMP]],
    ['three coarse positions after a jump', Array(3).fill({ ...JUMP, accuracyM: 30_000 })],
    ['three jumps that disagree', [JUMP, { distanceKm: 200 }, JUMP]],
  ])('such as %s moves no marker, ETA or trail', async (description, outliers) => {
    const route = await replayPositions([{}, ...outliers]);

    expect(route).toMatchObject({
      remainingKm: 120,
      isPositionApproximate: false,
      positionCount: 1 + outliers.length,
    });
    expect(listTrailDistancesKm(route)).toEqual([100]);
  });

  test.each([5, null])('is overruled by three positions with accuracyM %s', async (accuracyM) => {
    const route = await replayPositions([JUMP, ...Array(3).fill({ accuracyM })]);

    expect(getDistanceNorthKm(route.lastPosition)).toBe(100);
    expect(listTrailDistancesKm(route)).toEqual([100]);
  });
});

describe('a phone that sends only coarse positions', () => {
  test.each([
    ['from the start', [COARSE]],
    ['for 6 minutes', [{}, ...Array(6).fill(COARSE)]],
  ])('%s is shown as approximate', async (description, positionFields) => {
    const route = await replayPositions(positionFields);

    expect([route.isPositionApproximate, getDistanceNorthKm(route.lastPosition)]).toEqual([true, 101]);
  });

  test('is exact again after one precise position', async () => {
    expect((await replayPositions([COARSE, {}])).isPositionApproximate).toBe(false);
  });
});

describe('a driver with two phones', () => {
  const PARKED_AT_HOME = { distanceKm: 260, speedKmh: 0 };

  /** Each batch is `[phoneIndex, fields]`, and holds three positions. Returns the marker after each batch. */
  async function replayBatches(batches) {
    const { driver, job } = await createTrackedJobFixture(server, []);
    const { db, clock } = server.dependencies;
    const phones = [driver, { client: createClient(server, await createSession(db, driver.id, new Date())) }];
    const markerDistancesKm = [];
    for (const [phoneIndex, { delayMinutes = 0.5, ...fields }] of batches) {
      clock.advanceTime(delayMinutes * MINUTE_MS);
      const positions = [0.2, 0.1, 0].map((minutesAgo) => buildPosition(server, { ...fields, minutesAgo }));
      await postPositions(phones[phoneIndex], job, positions).expect(200);
      markerDistancesKm.push(getDistanceNorthKm((await fetchRoute(driver, job)).lastPosition));
    }
    return { markerDistancesKm, route: await fetchRoute(driver, job) };
  }

  test('is followed on one of them', async () => {
    const { markerDistancesKm, route } = await replayBatches([
      [0, {}],
      [1, PARKED_AT_HOME],
      [0, {}],
      [1, PARKED_AT_HOME],
    ]);

    expect(markerDistancesKm).toEqual([100, 100, 100, 100]);
    expect(listTrailDistancesKm(route)).toEqual([100]);
  });

  test('is followed on the one that moves', async () => {
    const { markerDistancesKm } = await replayBatches([
      [1, PARKED_AT_HOME],
      [0, {}],
      [1, PARKED_AT_HOME],
    ]);

    expect(markerDistancesKm).toEqual([260, 100, 100]);
  });

  test('stays with a vehicle that is offline for hours', async () => {
    const { markerDistancesKm } = await replayBatches([
      [0, {}],
      [1, PARKED_AT_HOME],
      [1, { ...PARKED_AT_HOME, delayMinutes: 120 }],
    ]);

    expect(markerDistancesKm.at(-1)).toBe(100);
  });

  test('is followed on a replacement phone', async () => {
    const { markerDistancesKm } = await replayBatches([
      [0, {}],
      [1, { distanceKm: 95, speedKmh: 0, delayMinutes: 5 }],
    ]);

    expect(markerDistancesKm).toEqual([100, 95]);
  });
});
