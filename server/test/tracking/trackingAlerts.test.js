import { describe, expect, test } from 'vitest';
import { checkTrackingAlerts } from '../../src/services/tracking/alerts.js';
import { advanceJob, createJobFixture, fetchJob } from '../support/jobFixtures.js';
import { createLaneFixture, getRoadLocation, startRoadTrip } from '../support/laneFixtures.js';
import { addOrderJob, createOrderFixture } from '../support/orderFixtures.js';
import {
  createTrackedJobFixture,
  MINUTE_MS,
  postPositions,
  postUsualStop,
} from '../support/trackingFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

const LONG_STOP_TITLE = 'Truck stopped for over 30 minutes';
const OFF_ROUTE_TITLE = 'Truck off its usual route';
const LONG_WAIT_TITLE = 'Long wait at a site';

function runAlertTask() {
  return checkTrackingAlerts(server.dependencies);
}

async function listAlertTitles(user, job) {
  await runAlertTask();
  const { body } = await user.client.get('/notifications');
  return body.items
    .filter(({ jobId, kind }) => jobId === job.id && kind === 'job_changed')
    .map(({ title }) => title);
}

async function createLongStopFixture({ drivingMinutes = 20, standingMinutes = 30 } = {}) {
  const fixture = await createLaneFixture(server, []);
  await fixture.trip.simulateDriving(drivingMinutes);
  await fixture.trip.simulateStop(standingMinutes);
  return { ...fixture, job: fixture.trip.job };
}

describe('a long stop', () => {
  test('raises one alert, however long it lasts', async () => {
    const { transporter, trip, job } = await createLongStopFixture();
    await Promise.all([runAlertTask(), runAlertTask()]);

    await trip.simulateStop(60);

    expect(await listAlertTitles(transporter, job)).toEqual([LONG_STOP_TITLE]);
  });

  test('raises another alert at the next occurrence', async () => {
    const { transporter, trip, job } = await createLongStopFixture();
    await runAlertTask();

    await trip.simulateDriving(5);
    await trip.simulateStop(30);

    expect(await listAlertTitles(transporter, job)).toEqual([LONG_STOP_TITLE, LONG_STOP_TITLE]);
  });

  test('counts from its start when its positions arrive newest first', async () => {
    const { transporter, trip, job } = await createLongStopFixture({ standingMinutes: 1 });
    const backlog = [
      ...(await trip.simulateDriving(5, { isSent: false })),
      ...(await trip.simulateStop(30, { isSent: false })),
    ];

    await trip.simulateStop(1);
    await postPositions(trip.driver, job, backlog);

    expect(await listAlertTitles(transporter, job)).toEqual([LONG_STOP_TITLE]);
  });

  test.each([
    ['after 29 minutes', { standingMinutes: 29 }],
    ['within 2 km of a site', { drivingMinutes: 1 }],
  ])('raises no alert %s', async (description, options) => {
    const { transporter, job } = await createLongStopFixture(options);

    expect(await listAlertTitles(transporter, job)).toEqual([]);
  });

  test('raises no alert for a phone that has gone offline', async () => {
    const { transporter, job } = await createLongStopFixture({ standingMinutes: 5 });

    server.dependencies.clock.advanceTime(60 * MINUTE_MS);

    expect(await listAlertTitles(transporter, job)).toEqual([]);
  });

  test('raises no alert for an empty vehicle', async () => {
    const { transporter, job } = await createTrackedJobFixture(server, [{ minutesAgo: 45 }, {}]);

    expect(await listAlertTitles(transporter, job)).toEqual([]);
  });

  test('raises no alert at a usual stop', async () => {
    const { admin, transporter, job } = await createLongStopFixture();

    await postUsualStop(admin, getRoadLocation(21)).expect(201);

    expect(await listAlertTitles(transporter, job)).toEqual([]);
  });

  test.each(['/jobs', '/vehicles'])('is listed by %s with filter "long_stop"', async (path) => {
    const fixture = await createLongStopFixture();
    await startRoadTrip(server, fixture);
    await runAlertTask();

    const { body } = await fixture.admin.client.get(path).query({ filter: 'long_stop' });

    expect(body.items).toMatchObject([{ driverId: fixture.job.driverId }]);
  });

  test('is no longer shown once the vehicle moves', async () => {
    const { admin, trip, job } = await createLongStopFixture();
    await runAlertTask();
    const { alerts } = await fetchJob(admin, job);

    await trip.simulateDriving(3);
    await runAlertTask();

    expect([alerts, (await fetchJob(admin, job)).alerts]).toMatchObject([[{ kind: 'long_stop' }], []]);
  });
});

describe('a detour', () => {
  test.each([
    [3, 20, [OFF_ROUTE_TITLE]],
    [3, 9, []],
    [2, 20, []],
  ])('from a lane of %i trips for %i minutes raises %j', async (tripCount, minutes, expectedTitles) => {
    const { transporter, trip } = await createLaneFixture(server, Array(tripCount).fill(0));
    await trip.simulateDriving(20);

    await trip.simulateDriving(minutes - 4, { offsetKm: 9 });
    await runAlertTask();
    await trip.simulateDriving(4, { offsetKm: 9 });

    expect(await listAlertTitles(transporter, trip.job)).toEqual(expectedTitles);
  });

  test('that an earlier trip has taken raises no alert', async () => {
    const fixture = await createLaneFixture(server, [0, 0]);
    await fixture.trip.simulateDriving(50, { offsetKm: 9 });
    await fixture.trip.simulateDriving(50);
    await fixture.trip.recordArrival();
    const trip = await startRoadTrip(server, fixture);

    await trip.simulateDriving(30, { offsetKm: 9 });

    expect(await listAlertTitles(fixture.transporter, trip.job)).toEqual([]);
  });
});

describe('a wait at a site', () => {
  test.each([
    ['at_loading', 179, []],
    ['at_loading', 180, [LONG_WAIT_TITLE]],
    ['at_offloading', 180, [LONG_WAIT_TITLE]],
  ])('with status "%s" for %i minutes raises %j', async (status, minutes, expectedTitles) => {
    const { transporter, job } = await createJobFixture(server, { status });

    server.dependencies.clock.advanceTime(minutes * MINUTE_MS);
    await runAlertTask();

    expect(await listAlertTitles(transporter, job)).toEqual(expectedTitles);
  });

  test("raises an alert after the order's free time", async () => {
    const fixture = await createOrderFixture(server, { freeSiteMinutes: 60 });
    const job = await addOrderJob(fixture, { status: 'at_loading' });

    server.dependencies.clock.advanceTime(60 * MINUTE_MS);

    expect(await listAlertTitles(fixture.transporter, job)).toEqual([LONG_WAIT_TITLE]);
  });

  test('is no longer shown after the next step', async () => {
    const { driver, job } = await createJobFixture(server, { status: 'at_loading' });
    server.dependencies.clock.advanceTime(200 * MINUTE_MS);
    await runAlertTask();

    expect((await advanceJob(driver, job, 'loaded')).alerts).toEqual([]);
  });
});
