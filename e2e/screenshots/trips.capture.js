import { recordLaneTrip } from '../../server/src/services/tracking/lanes.js';
import { createOrganisationFixture } from '../../server/test/support/accountFixtures.js';
import { addJob, advanceJob, buildSite } from '../../server/test/support/jobFixtures.js';
import {
  completeRoadTrip,
  getRoadLocation,
  ROAD_MINUTES,
  startRoadTrip,
} from '../../server/test/support/laneFixtures.js';
import { MINUTE_MS, postUsualStop } from '../../server/test/support/trackingFixtures.js';
import { getButton, getVisibleText, openJob, openTab, pressButton } from '../support/actions.js';
import { chooseJobAction } from '../support/dispatchActions.js';
import { buildWindow } from './support/buildWindow.js';
import { captureScreen } from './support/captureScreen.js';
import { captureVariants } from './support/captureVariants.js';
import { test } from './support/test.js';
import { createTripFixture } from './support/tripFixtures.js';

const DRIVEN_MINUTES = 40;

function buildPowerStation(fields) {
  return buildSite({
    name: 'Tutuka Power Station',
    address: 'R38, Standerton',
    town: 'Standerton',
    ...getRoadLocation(ROAD_MINUTES),
    ...fields,
  });
}

async function createEndedTripFixture(server) {
  const users = await createOrganisationFixture(server);
  await postUsualStop(users.admin, { name: 'Kriel truck stop', ...getRoadLocation(35) });
  server.dependencies.clock.advanceTime(-8 * 60 * MINUTE_MS);
  const trip = await startRoadTrip(server, users, { offloading: buildPowerStation() });
  for (const [standingMinutes, drivingMinutes] of [
    [78, 35],
    [25, 35],
    [110, 30],
  ]) {
    await trip.simulateStop(standingMinutes);
    await trip.simulateDriving(drivingMinutes);
  }
  await trip.simulateStop(65);
  const job = await advanceJob(trip.driver, trip.job, 'delivered');
  server.dependencies.clock.setCurrentTime(new Date());
  return { ...users, job };
}

test('ended trip', async ({ server, openApp }) => {
  const { admin, job } = await createEndedTripFixture(server);
  const page = await openApp(admin);
  await openTab(page, 'Completed');
  await openJob(page, job);
  await pressButton(page, /View route/);
  await captureVariants(page, 'map-ended-trip', page.getByTestId('stop-marker'));
});

test('ETA from a lane of one trip', async ({ server, openApp }) => {
  server.dependencies.clock.advanceTime(-(ROAD_MINUTES + DRIVEN_MINUTES) * MINUTE_MS);
  const users = await createOrganisationFixture(server);
  await completeRoadTrip(server, users);
  const trip = await startRoadTrip(server, users, { offloading: buildPowerStation(buildWindow(0)) });
  await trip.simulateDriving(DRIVEN_MINUTES);
  const page = await openApp(users.admin);
  await openTab(page, 'In progress');
  await openJob(page, trip.job);
  await pressButton(page, /View route/);
  await captureScreen(page, 'map-eta-without-range', 'From 1 earlier trip, stops included');
});

test('usual stops', async ({ server, openApp }) => {
  const { admin } = await createOrganisationFixture(server);
  await postUsualStop(admin);
  const page = await openApp(admin);
  await openTab(page, 'Office');
  await pressButton(page, /^Usual stops/);
  await captureVariants(page, 'map-usual-stops', 'Near Ermelo');

  await pressButton(page, /^Ermelo truck stop/);
  await captureScreen(page, 'map-usual-stop-remove', 'Remove Ermelo truck stop?');

  await pressButton(page, 'Remove usual stop');
  await pressButton(page, /^Usual stops/);
  await captureVariants(page, 'map-usual-stops-empty', /^None yet/);
});

test('lane in the job form', async ({ server, openApp }) => {
  const { admin, job } = await createEndedTripFixture(server);
  await recordLaneTrip(server.dependencies, { jobId: job.id });
  const loading = buildSite(buildWindow(1));
  const offloading = buildPowerStation(buildWindow(2));
  const nextJob = await addJob({ transporter: admin, driver: { id: job.driverId } }, { loading, offloading });
  const page = await openApp(admin);
  await openTab(page, 'Assigned');
  await openJob(page, nextJob);
  await chooseJobAction(page, 'Edit job');
  await captureVariants(
    page,
    'map-lane-warning',
    /will miss the offloading window/,
    getButton(page, /will miss the offloading window/),
  );

  await pressButton(page, /will miss the offloading window/);
  await page.getByRole('button', { name: offloading.name }).click();
  await getVisibleText(page, /^This trip usually takes/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'map-lane-suggestion', /^This trip usually takes/);
});

test('route of a delivered job without positions', async ({ server, openApp }) => {
  const { transporter, driver, job } = await createTripFixture(server, 'at_offloading');
  await advanceJob(driver, job, 'delivered');
  const page = await openApp(transporter);
  await openTab(page, 'Completed');
  await openJob(page, job);
  await pressButton(page, /View route/);
  await captureScreen(
    page,
    'map-job-route-delivered',
    page.getByTestId('basemap-tile').filter({ visible: true }),
  );
});
