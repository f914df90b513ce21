import { recordLaneTrip } from '../../server/src/services/tracking/lanes.js';
import { createOrganisationFixture, createUserFixture } from '../../server/test/support/accountFixtures.js';
import { addJob, advanceJob, buildSite, createJobFixture } from '../../server/test/support/jobFixtures.js';
import { getRoadLocation, ROAD_MINUTES, startRoadTrip } from '../../server/test/support/laneFixtures.js';
import {
  buildPosition,
  createTrackedJobFixture,
  getServerTime,
  MINUTE_MS,
  postPositions,
  postUsualStop,
} from '../../server/test/support/trackingFixtures.js';
import { getButton, getVisibleText, openJob, openTab, pressButton } from '../support/actions.js';
import { chooseJobAction } from '../support/dispatchActions.js';
import { expect } from '../support/test.js';
import { failRequests, getLoadingIndicator, stallRequests } from './support/apiStates.js';
import { captureScreen } from './support/captureScreen.js';
import { PHONES, test } from './support/test.js';

const DETOUR_COORDINATES = [
  [-25.8, 29.9],
  [-26.5, 30],
  [-26.6, 30.7],
];

async function addVehicle(server, { transporter }, name, jobFields) {
  const driver = await createUserFixture(server, transporter, { name });
  return { driver, job: await addJob({ transporter, driver }, jobFields) };
}

async function createEndedTripFixture(server) {
  const users = await createOrganisationFixture(server);
  await postUsualStop(users.admin, { name: 'Kriel truck stop', ...getRoadLocation(35) });
  server.dependencies.clock.advanceTime(-8 * 60 * MINUTE_MS);
  const trip = await startRoadTrip(server, users, {
    offloading: buildSite({
      name: 'Tutuka Power Station',
      town: 'Standerton',
      ...getRoadLocation(ROAD_MINUTES),
    }),
  });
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

for (const [suffix, phone] of Object.entries(PHONES)) {
  test(`driver map${suffix}`, async ({ seededUsers, openApp }) => {
    const page = await openApp(seededUsers.driver, phone);
    await captureScreen(page, `map-current-job${suffix}`, 'To go');

    await openTab(page, 'Map');
    await captureScreen(page, `map-driver${suffix}`, page.getByTestId('dot-marker'));

    await pressButton(page, 'Recentre');
    await captureScreen(page, `map-driver-following${suffix}`, getButton(page, 'Show whole route'));

    await page.context().setOffline(true);
    await page.reload();
    await openTab(page, 'Map');
    await captureScreen(page, `map-driver-offline${suffix}`, getButton(page, 'Open in maps'));
  });

  test(`staff map${suffix}`, async ({ seededUsers, openApp }) => {
    const page = await openApp(seededUsers.admin, phone);
    await openTab(page, 'Map');
    await captureScreen(page, `map-staff${suffix}`, page.getByTestId('basemap-tile'));

    const map = page.getByTestId('vector-map');
    await pressButton(page, 'Zoom in');
    await map.dragTo(map, {
      sourcePosition: { x: 220, y: 150 },
      targetPosition: { x: 190, y: 170 },
      steps: 10,
      force: true,
    });
    await captureScreen(page, `map-staff-zoomed${suffix}`, page.getByTestId('basemap-tile'));

    await page.getByRole('radio', { name: /No signal/ }).click();
    await pressButton(page, /^JC80PW NW/);
    await captureScreen(page, `map-staff-no-signal${suffix}`, page.getByTestId('dot-marker'));

    await pressButton(page, 'Close');
    await page.getByRole('radio', { name: /Late/ }).click();
    await pressButton(page, /^HB17LM MP/);
    await captureScreen(page, `map-staff-selected${suffix}`, page.getByTestId('dot-marker'));

    await pressButton(page, /^Open job/);
    await getButton(page, /View route/).scrollIntoViewIfNeeded();
    await captureScreen(page, `map-job-detail${suffix}`, 'View route');

    await pressButton(page, /View route/);
    await captureScreen(page, `map-job-route${suffix}`, 'Route');
  });

  test(`long stop${suffix}`, async ({ seededUsers, openApp }) => {
    const page = await openApp(seededUsers.admin, phone);
    await openTab(page, 'Map');
    await pressButton(page, 'Find a truck');
    await captureScreen(page, `map-search${suffix}`, getButton(page, /Yusuf/));

    await page.getByRole('textbox').fill('yusuf');
    await expect(getButton(page.getByRole('dialog'), /Sipho/)).toBeHidden();
    await pressButton(page.getByRole('dialog'), /Yusuf/);
    await captureScreen(page, `map-long-stop${suffix}`, page.getByTestId('dot-marker'));

    await pressButton(page, /^\d stops?/);
    await captureScreen(page, `map-stops${suffix}`, 'Mark as usual');

    await pressButton(page, /Mark as usual/);
    await captureScreen(page, `map-mark-usual-stop${suffix}`, 'Name of the stop');
  });

  test(`ended trip${suffix}`, async ({ server, openApp }) => {
    const { admin, job } = await createEndedTripFixture(server);
    const page = await openApp(admin, phone);
    await openTab(page, 'Completed');
    await openJob(page, job);
    await pressButton(page, /View route/);
    await captureScreen(page, `map-ended-trip${suffix}`, page.getByTestId('stop-marker'));
  });
}

test('driver map states', async ({ server, openApp }) => {
  const users = await createOrganisationFixture(server);
  const page = await openApp(users.driver);
  await openTab(page, 'Map');
  await captureScreen(page, 'map-driver-empty', 'No trip to show');

  await addJob(users);
  await captureScreen(page, 'map-driver-assigned', page.getByTestId('basemap-tile'));
});

test('breadcrumb with no signal', async ({ server, openApp }) => {
  const { driver } = await createJobFixture(server, { status: 'en_route_to_offload' });
  const page = await openApp(driver);
  const dots = page.getByTestId('dot-marker');
  await openTab(page, 'Map');
  await expect(page.getByTestId('basemap-tile').first()).toBeVisible();
  await page.context().setOffline(true);

  for (const [latitude, longitude] of DETOUR_COORDINATES) {
    const dotCount = await dots.count();
    await page.context().setGeolocation({ latitude, longitude });
    await expect.poll(() => dots.count()).toBeGreaterThan(dotCount);
  }
  await captureScreen(page, 'map-driver-offline-breadcrumb', 'Recording');
});

test('driver map at a site with location off', async ({ server, openApp }) => {
  const loading = buildSite({
    name: 'Greater Nkangala Consolidated Colliery, North Gate',
    town: 'Kwa-Guqa Extension Eighteen',
  });
  const { driver } = await createJobFixture(server, { status: 'at_loading', loading });
  const page = await openApp(driver, { permissions: [] });
  await openTab(page, 'Map');
  await captureScreen(page, 'map-driver-on-site', page.getByTestId('basemap-tile'));
});

test('staff map states', async ({ server, openApp }) => {
  const { transporter } = await createOrganisationFixture(server);
  const page = await openApp(transporter);
  await openTab(page, 'Map');
  await captureScreen(page, 'map-staff-empty', 'No trucks on the road');

  await stallRequests(page, /\/vehicle-map/);
  await page.reload();
  await openTab(page, 'Map');
  await captureScreen(page, 'map-staff-loading', getLoadingIndicator(page));

  await failRequests(page, /\/vehicle-map/);
  await page.reload();
  await openTab(page, 'Map');
  await captureScreen(page, 'map-staff-error', 'Retry');
});

test('trucks in one yard', async ({ server, openApp }) => {
  const users = await createOrganisationFixture(server);
  const vehicles = [
    await addVehicle(server, users, 'Nomvula Precious Mahlangu-van der Westhuizen', { status: 'at_loading' }),
    await addVehicle(server, users, 'Johan Botha', { status: 'loaded', vehicleReg: 'FZ63HN GP' }),
  ];
  const page = await openApp(users.transporter);
  await openTab(page, 'Map');
  await captureScreen(page, 'map-staff-no-positions', 'Waiting for positions');

  for (const { driver, job } of vehicles) {
    await postPositions(driver, job, [buildPosition(server, { distanceKm: 0, speedKmh: 0 })]);
  }
  await pressButton(page, '2 trucks here');
  await captureScreen(page, 'map-staff-yard', getButton(page.getByRole('dialog'), /^FZ63HN GP/));

  await failRequests(page, /\/route$/);
  await pressButton(page.getByRole('dialog'), /KX42RT MP/);
  await captureScreen(page, 'map-staff-track-error', getButton(page, /could not be loaded/));
});

test('staff map with old data', async ({ server, openApp }) => {
  const { transporter } = await createTrackedJobFixture(server);
  const page = await openApp(transporter);
  await page.clock.install();
  await openTab(page, 'Map');
  await pressButton(page, 'Find a truck');
  await page.getByRole('textbox').fill('ZZ99');
  await captureScreen(page, 'map-search-empty', 'No truck found');

  await pressButton(page, 'Back');
  await pressButton(page, /^KX42RT MP/);
  await expect(page.getByTestId('dot-marker')).toBeAttached();
  await stallRequests(
    page,
    /\/(vehicle-map|jobs|job-counts|notifications|me|basemap|location-description|issues|proofs)\b/,
  );
  await page.clock.fastForward(11 * MINUTE_MS);
  await captureScreen(page, 'map-staff-outdated', /^No update from the server/);
});

test('tracking in Hindi', async ({ server, openApp }) => {
  const { admin, job } = await createEndedTripFixture(server);
  await admin.client.patch('/me').send({ language: 'hi' }).expect(200);
  const page = await openApp(admin, { locale: 'hi-IN' });
  await openTab(page, 'पूरे हुए');
  await openJob(page, job);
  await pressButton(page, /रूट देखें/);
  await captureScreen(page, 'map-ended-trip-hindi', page.getByTestId('stop-marker'));
});

test('usual stops', async ({ server, openApp }) => {
  const { admin } = await createOrganisationFixture(server);
  await postUsualStop(admin);
  const page = await openApp(admin);
  await openTab(page, 'Office');
  await pressButton(page, /^Usual stops/);
  await captureScreen(page, 'map-usual-stops', 'Near Ermelo');

  await pressButton(page, /^Ermelo truck stop/);
  await captureScreen(page, 'map-usual-stop-remove', 'Remove Ermelo truck stop?');

  await pressButton(page, 'Remove usual stop');
  await pressButton(page, /^Usual stops/);
  await captureScreen(page, 'map-usual-stops-empty', /^None yet/);
});

test('lane in the job form', async ({ server, openApp }) => {
  const { admin, job } = await createEndedTripFixture(server);
  await recordLaneTrip(server.dependencies, { jobId: job.id });
  const offloading = buildSite({
    ...getRoadLocation(ROAD_MINUTES),
    name: job.offloading.name,
    town: job.offloading.town,
    windowEnd: getServerTime(server, 120),
  });
  const loading = buildSite({ windowEnd: getServerTime(server, 180) });
  const nextJob = await addJob({ transporter: admin, driver: { id: job.driverId } }, { loading, offloading });
  const page = await openApp(admin);
  await openTab(page, 'Assigned');
  await openJob(page, nextJob);
  await chooseJobAction(page, 'Edit job');
  await captureScreen(page, 'map-lane-warning', /will miss the offloading window/);

  await pressButton(page, /will miss the offloading window/);
  await page.getByRole('button', { name: offloading.name }).click();
  await getVisibleText(page, /^This trip usually takes/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'map-lane-suggestion', /^This trip usually takes/);
});

test('route of a delivered job', async ({ server, openApp }) => {
  const { transporter, job } = await createJobFixture(server, { status: 'delivered' });
  const page = await openApp(transporter);
  await openTab(page, 'Completed');
  await openJob(page, job);
  await pressButton(page, /View route/);
  await captureScreen(page, 'map-job-route-delivered', page.getByTestId('basemap-tile'));
});

test('pin adjuster', async ({ server, openApp }) => {
  const { transporter, job } = await createJobFixture(server);
  const page = await openApp(transporter);
  await openTab(page, 'Assigned');
  await openJob(page, job);
  await pressButton(page, 'Edit job');
  await page.getByRole('button', { name: job.offloading.name }).click();
  await captureScreen(page, 'map-pin-preview', page.getByTestId('basemap-tile'));

  await pressButton(page, 'Adjust pin');
  const pinEditor = page.getByRole('dialog');
  await pinEditor.dragTo(pinEditor, { targetPosition: { x: 150, y: 360 }, steps: 10 });
  await captureScreen(page, 'map-pin-editor', /^Moved/);
});
