import { lineString } from '@turf/helpers';
import { nearestPointOnLine } from '@turf/nearest-point-on-line';
import { describe, expect, test } from 'vitest';
import { decodePolyline, getDistanceKm, toCoordinates } from '../../src/domain/geography/geometry.js';
import { deleteDueUsers } from '../../src/services/accounts/deletion.js';
import { removeExpiredLaneTrips } from '../../src/services/tracking/lanes.js';
import { addJob, buildSite, createJobFixture, fetchJob } from '../support/jobFixtures.js';
import {
  completeRoadTrip,
  createLaneFixture,
  getRoadLocation,
  ROAD_MINUTES,
  startRoadTrip,
} from '../support/laneFixtures.js';
import { getEtaMinutes, getServerTime, MINUTE_MS, postPositions } from '../support/trackingFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();
const DAY_MS = 24 * 60 * MINUTE_MS;

function getOffsetKm(polyline, location) {
  const line = lineString(decodePolyline(polyline).map(toCoordinates));
  return nearestPointOnLine(line, toCoordinates(location)).properties.pointDistance;
}

async function countLaneTasks(job) {
  const { count } = await server.dependencies
    .db('graphile_worker.jobs')
    .where({ key: `lane-trip:${job.id}` })
    .count()
    .first();
  return count;
}

describe("a lane's line", () => {
  test('follows the road of an earlier trip', async () => {
    const { trip } = await createLaneFixture(server, [0]);

    const route = await trip.fetchRoute();

    expect(route).toMatchObject({ isRouteEstimated: false, laneTripCount: 1 });
    expect(getOffsetKm(route.routePolyline, getRoadLocation(25))).toBeLessThan(0.1);
  });

  test("ignores the newest trip's detour", async () => {
    const { trip } = await createLaneFixture(server, [0, 0]);
    await trip.simulateDriving(30);
    await trip.simulateDriving(30, { offsetKm: 12 });
    await trip.simulateDriving(40);

    await trip.recordArrival();

    expect(getOffsetKm((await trip.fetchRoute()).routePolyline, getRoadLocation(45))).toBeLessThan(0.1);
  });

  test.each([
    [1, 5],
    [3, 480],
    [40, 480],
  ])('omits a side trip of %i km to a stop of %i minutes', async (distanceKm, stopMinutes) => {
    const { trip } = await createLaneFixture(server, []);
    await trip.simulateDriving(25);
    await trip.simulateSideTrip(distanceKm);
    await trip.simulateStop(stopMinutes);
    await trip.simulateSideTrip(-distanceKm);
    await trip.simulateDriving(75);

    await trip.recordArrival();

    const { routePolyline } = await trip.fetchRoute();
    expect(getOffsetKm(routePolyline, getRoadLocation(25, distanceKm))).toBeGreaterThan(0.95 * distanceKm);
  });

  test('omits a detour to a stop that rejoins the road further on', async () => {
    const { trip } = await createLaneFixture(server, []);
    await trip.simulateDriving(22);
    await trip.simulateSideTrip(4);
    await trip.simulateDriving(3, { offsetKm: 4 });
    await trip.simulateStop(60);
    await trip.simulateDriving(3, { offsetKm: 4 });
    await trip.simulateSideTrip(-4);
    await trip.simulateDriving(72);

    await trip.recordArrival();

    expect(getOffsetKm((await trip.fetchRoute()).routePolyline, getRoadLocation(25, 4))).toBeGreaterThan(3.8);
  });

  test('omits the location beyond the site at which the driver recorded the arrival', async () => {
    const { trip } = await createLaneFixture(server, []);
    await trip.simulateDriving(ROAD_MINUTES);
    await trip.simulateSideTrip(4);

    await trip.recordArrival();

    const lineEnd = decodePolyline((await trip.fetchRoute()).routePolyline).at(-1);
    expect(getDistanceKm(lineEnd, trip.job.offloading)).toBeLessThan(0.1);
  });

  test('keeps the road around a stop that is on it', async () => {
    const { trip } = await createLaneFixture(server, [480]);

    const { routePolyline } = await trip.fetchRoute();

    const offsetsKm = [25, 45, 50, 55, 75].map((progress) =>
      getOffsetKm(routePolyline, getRoadLocation(progress)),
    );
    expect(Math.max(...offsetsKm)).toBeLessThan(0.1);
  });

  test.each([
    [1.5, 1],
    [2.5, 0],
  ])('for a site that is %d km away has %i trips', async (offsetKm, expectedCount) => {
    const fixture = await createLaneFixture(server, [0]);

    const job = await addJob(fixture, { offloading: buildSite(getRoadLocation(ROAD_MINUTES, offsetKm)) });

    expect(job.laneTripCount).toBe(expectedCount);
  });

  test('is not shared with another organisation', async () => {
    await createLaneFixture(server, [0]);

    const { trip } = await createLaneFixture(server, []);

    expect(await trip.fetchRoute()).toMatchObject({ isRouteEstimated: true, etaSource: 'formula' });
  });
});

describe("a lane's ETA", () => {
  test('is the median remaining time, stops included', async () => {
    const { trip } = await createLaneFixture(server, [20, 30, 90]);

    await trip.simulateDriving(10);

    expect(getEtaMinutes(await trip.fetchRoute())).toBe(120);
  });

  test('holds still through a usual rest stop', async () => {
    const { trip } = await createLaneFixture(server, [30]);
    const etaTimes = [];

    for (const [action, minutes] of [
      ['simulateDriving', 49],
      ['simulateDriving', 1],
      ['simulateStop', 10],
      ['simulateStop', 20],
      ['simulateDriving', 1],
      ['simulateDriving', 10],
    ]) {
      await trip[action](minutes);
      etaTimes.push(Date.parse((await trip.fetchRoute()).etaAt));
    }

    expect(Math.max(...etaTimes) - Math.min(...etaTimes)).toBeLessThan(MINUTE_MS);
  });

  test('moves with a stop that earlier trips did not make', async () => {
    const { trip } = await createLaneFixture(server, [0]);
    await trip.simulateDriving(20);

    await trip.simulateStop(25);

    expect(getEtaMinutes(await trip.fetchRoute())).toBe(80);
  });

  test('has no range with two trips', async () => {
    const { trip } = await createLaneFixture(server, [0, 20]);

    expect(await trip.fetchRoute()).toMatchObject({
      etaSource: 'lane',
      etaEarliestAt: null,
      etaLatestAt: null,
    });
  });

  test('has a range with three trips', async () => {
    const { trip } = await createLaneFixture(server, [10, 20, 30]);

    const { etaEarliestAt, etaLatestAt } = await trip.fetchRoute();

    expect((new Date(etaLatestAt) - new Date(etaEarliestAt)) / MINUTE_MS).toBeCloseTo(16, 0);
  });

  test('gives way to the formula over 5 km from the line', async () => {
    const { trip } = await createLaneFixture(server, [0]);

    await trip.simulateDriving(25, { offsetKm: 7 });

    expect((await trip.fetchRoute()).etaSource).toBe('formula');
  });

  test('reaches a vehicle that left before the first trip arrived', async () => {
    const fixture = await createLaneFixture(server, []);

    await completeRoadTrip(server, fixture);

    expect((await fixture.trip.fetchRoute()).etaSource).toBe('lane');
  });

  test('sets isLate only once the vehicle moves after a long stop', async () => {
    const fixture = await createLaneFixture(server, [60]);
    const windowEnd = getServerTime(server, 170).toISOString();
    const trip = await startRoadTrip(server, fixture, {
      offloading: buildSite({ ...getRoadLocation(ROAD_MINUTES), windowEnd }),
    });
    await trip.simulateDriving(10);

    await trip.simulateStop(20);
    const routeDuringStop = await trip.fetchRoute();
    await trip.simulateDriving(2);

    expect([routeDuringStop.isLate, (await trip.fetchRoute()).isLate]).toEqual([false, true]);
  });
});

describe('a trip', () => {
  test('is scheduled for its lane at status "at_offloading"', async () => {
    const { job } = await createJobFixture(server, { status: 'at_offloading' });

    expect(await countLaneTasks(job)).toBe(1);
  });

  test('is scheduled again after late positions', async () => {
    const { trip } = await createLaneFixture(server, []);
    const positions = await trip.simulateDriving(ROAD_MINUTES, { isSent: false });
    await trip.recordArrival();
    await server.dependencies.db.raw('select graphile_worker.remove_job(?)', [`lane-trip:${trip.job.id}`]);

    await postPositions(trip.driver, trip.job, positions);

    expect(await countLaneTasks(trip.job)).toBe(1);
  });

  test('is skipped when most of its trail is missing', async () => {
    const { trip } = await createLaneFixture(server, []);
    await trip.simulateDriving(70, { isSent: false });
    await trip.simulateDriving(30);

    await trip.recordArrival();

    expect((await trip.fetchRoute()).laneTripCount).toBe(0);
  });

  test('is skipped when it ends far from the site', async () => {
    const { trip } = await createLaneFixture(server, []);
    await trip.simulateDriving(80);

    await trip.recordArrival();

    expect((await trip.fetchRoute()).laneTripCount).toBe(0);
  });

  test('ends when the vehicle arrives, not when the driver records the step', async () => {
    const { trip, transporter } = await createLaneFixture(server, []);
    const { loading, offloading } = trip.job;
    await trip.simulateDriving(ROAD_MINUTES);
    await trip.simulateStop(45);
    await trip.recordArrival();

    const { body } = await transporter.client.get('/lane').query({
      loadingLat: loading.lat,
      loadingLng: loading.lng,
      offloadingLat: offloading.lat,
      offloadingLng: offloading.lng,
    });

    expect(body.durationSeconds / 60).toBeCloseTo(ROAD_MINUTES, 0);
  });

  test('leaves its lane after 90 days', async () => {
    const { admin, trip } = await createLaneFixture(server, [0]);
    const clock = { getCurrentTime: () => new Date(Date.now() + 91 * DAY_MS) };

    await removeExpiredLaneTrips({ ...server.dependencies, clock });

    expect((await fetchJob(admin, trip.job)).isRouteEstimated).toBe(true);
  });

  test('leaves its lane when its driver is deleted', async () => {
    const { trip, earlierTrips } = await createLaneFixture(server, [0, 0]);
    await earlierTrips[0].driver.client.post('/me/deletion-request').expect(200);
    server.dependencies.clock.advanceTime(30 * DAY_MS);

    await deleteDueUsers(server.dependencies);

    expect((await trip.fetchRoute()).laneTripCount).toBe(1);
  });
});
