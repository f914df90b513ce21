import { lineString } from '@turf/helpers';
import { nearestPointOnLine } from '@turf/nearest-point-on-line';
import { describe, expect, test } from 'vitest';
import { decodePolyline, getDistanceKm, toCoordinates } from '../../src/domain/geography/geometry.js';
import { addJob, buildSite } from '../support/jobFixtures.js';
import { createLaneFixture, getRoadLocation, ROAD_MINUTES } from '../support/laneFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

function getOffsetKm(polyline, location) {
  const line = lineString(decodePolyline(polyline).map(toCoordinates));
  return nearestPointOnLine(line, toCoordinates(location)).properties.pointDistance;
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
