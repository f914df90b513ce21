import { describe, expect, test } from 'vitest';
import { decodePolyline } from '../../src/domain/geography/geometry.js';
import { deleteDueUsers } from '../../src/services/accounts/deletion.js';
import { removeExpiredPositions } from '../../src/services/tracking/retention.js';
import { createOrganisationFixture, createUserFixture } from '../support/accountFixtures.js';
import { advanceJob } from '../support/jobFixtures.js';
import { completeRoadTrip, createLaneFixture, getRoadLocation } from '../support/laneFixtures.js';
import { buildPosition, MINUTE_MS, postPositions, postUsualStop } from '../support/trackingFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();
const DAY_MS = 24 * 60 * MINUTE_MS;

function listStopMinutes({ stops }) {
  return stops.map(({ startedAt, endedAt }) =>
    Math.round((new Date(endedAt) - new Date(startedAt)) / MINUTE_MS),
  );
}

async function createStoppedTripFixture(minutes) {
  const fixture = await createLaneFixture(server, []);
  await fixture.trip.simulateDriving(20);
  await fixture.trip.simulateStop(minutes);
  return fixture;
}

async function createDeliveredTripFixture() {
  const users = await createOrganisationFixture(server);
  const trip = await completeRoadTrip(server, users, 25);
  return {
    ...users,
    trip,
    deliver: () => advanceJob(trip.driver, { ...trip.job, status: 'at_offloading' }, 'delivered'),
  };
}

describe('stops', () => {
  test.each([
    [9, []],
    [10, [10]],
  ])('after a standstill of %i minutes last %j', async (minutes, expectedMinutes) => {
    const { trip } = await createStoppedTripFixture(minutes);

    await trip.simulateDriving(5);

    expect(listStopMinutes(await trip.fetchRoute())).toEqual(expectedMinutes);
  });

  test('include the current one, with its location in words', async () => {
    const { trip } = await createStoppedTripFixture(35);

    expect((await trip.fetchRoute()).stops).toMatchObject([
      { isOngoing: true, isUnexpected: true, location: { town: expect.any(String) } },
    ]);
  });

  test('are not split by a position that drifts 300 m', async () => {
    const { trip } = await createStoppedTripFixture(15);

    await postPositions(trip.driver, trip.job, [
      buildPosition(server, { ...getRoadLocation(20, 0.3), minutesAgo: -0.5 }),
    ]);
    await trip.simulateStop(15);

    expect(listStopMinutes(await trip.fetchRoute())).toEqual([30]);
  });

  test('take the name of a usual stop', async () => {
    const { admin, trip } = await createStoppedTripFixture(35);

    await postUsualStop(admin, getRoadLocation(21));

    expect((await trip.fetchRoute()).stops).toMatchObject([
      { isUnexpected: false, usualStop: { name: 'Ermelo truck stop' } },
    ]);
  });
});

describe('the route of an ended job', () => {
  test('shows the whole trip after 13 hours at the site', async () => {
    const { trip, deliver } = await createDeliveredTripFixture();
    await trip.simulateStop(390);
    await trip.simulateStop(390);

    await deliver();

    const route = await trip.fetchRoute();
    expect(decodePolyline(route.breadcrumbPolyline)[0]).toEqual(getRoadLocation(0));
    expect(listStopMinutes(route)).toEqual([25, 780]);
  });

  test('has the totals of the trip', async () => {
    const { trip, deliver } = await createDeliveredTripFixture();
    await deliver();

    const { distanceKm, movingSeconds, stoppedSeconds } = (await trip.fetchRoute()).totals;

    expect([distanceKm, movingSeconds / 60, stoppedSeconds / 60].map(Math.round)).toEqual([106, 100, 25]);
  });
});

test("two drivers' trails are separate lines", async () => {
  const { transporter, trip } = await createStoppedTripFixture(1);
  const reliefDriver = await createUserFixture(server, transporter);
  await transporter.client.post(`/jobs/${trip.job.id}/reassign`).send({ driverId: reliefDriver.id });
  server.dependencies.clock.advanceTime(MINUTE_MS);

  await postPositions(reliefDriver, trip.job, [buildPosition(server, { lat: -25, lng: 29 })]);

  const route = await trip.fetchRoute();
  expect(decodePolyline(route.breadcrumbPolyline)).toEqual([{ lat: -25, lng: 29 }]);
  expect(route.earlierBreadcrumbPolylines).toHaveLength(1);
});

describe('POSITION_RETENTION_DAYS', () => {
  async function createExpiredTripFixture(positionRetentionDays) {
    const fixture = await createDeliveredTripFixture();
    await fixture.deliver();
    const originalRoute = await fixture.trip.fetchRoute();
    server.dependencies.clock.advanceTime(8 * DAY_MS);
    await removeExpiredPositions({ ...server.dependencies, config: { positionRetentionDays } });
    return { ...fixture, originalRoute };
  }

  test("replaces an ended trip's positions with its line and stops", async () => {
    const { trip, originalRoute } = await createExpiredTripFixture(7);

    expect(await trip.fetchRoute()).toEqual({ ...originalRoute, positionCount: 0, recentPositions: [] });
  });

  test.each([undefined, 9])('of %s deletes nothing after 8 days', async (positionRetentionDays) => {
    const { trip, originalRoute } = await createExpiredTripFixture(positionRetentionDays);

    expect((await trip.fetchRoute()).positionCount).toBe(originalRoute.positionCount);
  });

  test('retains nothing of a deleted driver', async () => {
    const { trip } = await createExpiredTripFixture(7);
    await trip.driver.client.post('/me/deletion-request').expect(200);
    server.dependencies.clock.advanceTime(30 * DAY_MS);

    await deleteDueUsers(server.dependencies);

    expect(await trip.fetchRoute()).toMatchObject({
      breadcrumbPolyline: '',
      stops: [],
      lastPosition: null,
      isRouteEstimated: true,
    });
  });
});
