import { expect, test } from 'vitest';
import { checkTrackingAlerts } from '../../src/services/tracking/alerts.js';
import { addJob, fetchJob } from '../support/jobFixtures.js';
import { createLaneFixture } from '../support/laneFixtures.js';
import { fetchNotificationTitles } from '../support/notificationFixtures.js';
import { postPositions } from '../support/trackingFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

const LONG_STOP_TITLE = 'Truck stopped for over 30 minutes';

function runAlertTask() {
  return checkTrackingAlerts(server.dependencies);
}

async function fetchAlertTitles(user) {
  await runAlertTask();
  return fetchNotificationTitles(user);
}

/** A vehicle that has driven 20 minutes with `trip.job`, and with `secondJob`, which the admin created. */
async function createTwoJobFixture(restMinutesByTrip = []) {
  const fixture = await createLaneFixture(server, restMinutesByTrip);
  const { driver, job } = fixture.trip;
  const secondJob = await addJob(
    { transporter: fixture.admin, driver },
    { status: 'en_route_to_offload', offloading: job.offloading },
  );
  const postToSecondJob = (positions) => postPositions(driver, secondJob, positions).expect(200);
  await postToSecondJob(await fixture.trip.simulateDriving(20));
  return { ...fixture, secondJob, postToSecondJob };
}

test('a long stop notifies a user of both jobs once', async () => {
  const { transporter, trip, postToSecondJob } = await createTwoJobFixture();
  await postToSecondJob(await trip.simulateStop(30));

  await Promise.all([runAlertTask(), runAlertTask()]);

  expect(await fetchNotificationTitles(transporter)).toEqual([LONG_STOP_TITLE]);
});

test('a detour notifies a user of both jobs once', async () => {
  const { transporter, trip, postToSecondJob } = await createTwoJobFixture([0, 0, 0]);

  await postToSecondJob(await trip.simulateDriving(20, { offsetKm: 9 }));

  const titles = await fetchAlertTitles(transporter);
  expect(titles.filter((title) => title === 'Truck off its usual route')).toHaveLength(1);
});

test("a long stop is not repeated when the second job's positions arrive later", async () => {
  const { transporter, trip, postToSecondJob } = await createTwoJobFixture();
  const positions = await trip.simulateStop(30);
  await runAlertTask();

  await postToSecondJob(positions);

  expect(await fetchAlertTitles(transporter)).toEqual([LONG_STOP_TITLE]);
});

test('a long stop notifies a user of only the second job', async () => {
  const { admin, trip, postToSecondJob } = await createTwoJobFixture();
  const positions = await trip.simulateStop(30);
  await runAlertTask();

  await postToSecondJob(positions);

  expect(await fetchAlertTitles(admin)).toEqual([LONG_STOP_TITLE]);
});

test('the next long stop notifies again', async () => {
  const { transporter, trip, postToSecondJob } = await createTwoJobFixture();
  await postToSecondJob(await trip.simulateStop(30));
  await runAlertTask();

  await postToSecondJob([...(await trip.simulateDriving(5)), ...(await trip.simulateStop(30))]);

  expect(await fetchAlertTitles(transporter)).toEqual([LONG_STOP_TITLE, LONG_STOP_TITLE]);
});

test('a long stop is shown on both jobs', async () => {
  const { admin, trip, secondJob, postToSecondJob } = await createTwoJobFixture();
  await postToSecondJob(await trip.simulateStop(30));

  await runAlertTask();

  const jobs = [await fetchJob(admin, trip.job), await fetchJob(admin, secondJob)];
  expect(jobs).toMatchObject([{ alerts: [{ kind: 'long_stop' }] }, { alerts: [{ kind: 'long_stop' }] }]);
});
