import { describe, expect, test } from 'vitest';
import { checkTrackingAlerts } from '../../src/services/tracking/alerts.js';
import { advanceJob, fetchJob } from '../support/jobFixtures.js';
import { createLaneFixture } from '../support/laneFixtures.js';
import {
  buildPosition,
  createTrackedJobFixture,
  MINUTE_MS,
  postPositions,
} from '../support/trackingFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

const COARSE = { accuracyM: 3000 };

async function listAlerts(user, job) {
  await checkTrackingAlerts(server.dependencies);
  return (await fetchJob(user, job)).alerts;
}

async function reportPositionAfter({ driver, job }, minutes, fields) {
  server.dependencies.clock.advanceTime(minutes * MINUTE_MS);
  await postPositions(driver, job, [buildPosition(server, { speedKmh: 0, ...fields })]).expect(200);
}

describe('coarse positions', () => {
  test('do not move the stop at the loading site away from it', async () => {
    const { admin, trip } = await createLaneFixture(server, []);
    await trip.simulateStop(40);

    await trip.simulateDriving(10, COARSE);

    expect(await listAlerts(admin, trip.job)).toEqual([]);
  });

  test('do not count towards a detour', async () => {
    const { admin, trip } = await createLaneFixture(server, [0, 0, 0]);
    await trip.simulateDriving(20);
    await trip.simulateDriving(5, { offsetKm: 9 });

    await trip.simulateDriving(10, COARSE);

    expect(await listAlerts(admin, trip.job)).toEqual([]);
  });

  test('do not split a detour into two occurrences', async () => {
    const { admin, trip } = await createLaneFixture(server, [0, 0, 0]);
    await trip.simulateDriving(20);
    await trip.simulateDriving(15, { offsetKm: 9 });
    const [{ since }] = await listAlerts(admin, trip.job);

    await trip.simulateDriving(6, { offsetKm: 9, ...COARSE });
    await trip.simulateDriving(15, { offsetKm: 9 });

    expect(await listAlerts(admin, trip.job)).toMatchObject([{ kind: 'off_route', since }]);
  });
});

describe('a stop that began before the step "loaded"', () => {
  test('raises no alert when its last position is from the empty vehicle', async () => {
    const fixture = await createTrackedJobFixture(server);
    await reportPositionAfter(fixture, 45);
    server.dependencies.clock.advanceTime(120 * MINUTE_MS);

    await advanceJob(fixture.driver, fixture.job, 'loaded');

    expect(await listAlerts(fixture.admin, fixture.job)).toEqual([]);
  });

  test("raises no alert when the vehicle was loaded there, 4 km from the site's pin", async () => {
    const fixture = await createTrackedJobFixture(server, [{ distanceKm: 4 }], { status: 'at_loading' });
    await reportPositionAfter(fixture, 60, { distanceKm: 4 });

    await advanceJob(fixture.driver, fixture.job, 'loaded');

    expect(await listAlerts(fixture.admin, fixture.job)).toEqual([]);
  });

  test('raises an alert when the driver records the earlier steps during it', async () => {
    const fixture = await createTrackedJobFixture(server);
    await reportPositionAfter(fixture, 45);

    await advanceJob(fixture.driver, fixture.job, 'loaded');

    expect(await listAlerts(fixture.admin, fixture.job)).toMatchObject([{ kind: 'long_stop' }]);
  });
});

test.each([
  [4, [{ kind: 'long_wait' }]],
  [150, []],
])('3 hours with status "at_loading", %i km from the site, raise %j', async (distanceKm, expectedAlerts) => {
  const fixture = await createTrackedJobFixture(server, [{ distanceKm: 0 }], { status: 'at_loading' });

  await reportPositionAfter(fixture, 181, { distanceKm });

  expect(await listAlerts(fixture.admin, fixture.job)).toMatchObject(expectedAlerts);
});
