import { createOrganisationFixture, createUserFixture } from '../../server/test/support/accountFixtures.js';
import { addJob, buildSite } from '../../server/test/support/jobFixtures.js';
import {
  buildPosition,
  createTrackedJobFixture,
  MINUTE_MS,
  postPositions,
} from '../../server/test/support/trackingFixtures.js';
import { getButton, openTab, pressButton } from '../support/actions.js';
import { expect } from '../support/test.js';
import { failRequests, getLoadingIndicator, stallRequests } from './support/apiStates.js';
import { buildWindow } from './support/buildWindow.js';
import { captureScreen } from './support/captureScreen.js';
import { captureVariants } from './support/captureVariants.js';
import { test } from './support/test.js';

const MINUTES_ON_SITE = 42;

async function addVehicle(server, { transporter }, name, jobFields) {
  const driver = await createUserFixture(server, transporter, { name });
  return {
    driver,
    job: await addJob({ transporter, driver }, { loading: buildSite(buildWindow(-1)), ...jobFields }),
  };
}

test('staff map', async ({ seededUsers, openApp }) => {
  const page = await openApp(seededUsers.admin);
  await openTab(page, 'Map');
  await captureVariants(page, 'map-staff', page.getByTestId('basemap-tile'));

  const map = page.getByTestId('vector-map');
  await pressButton(page, 'Zoom in');
  await map.dragTo(map, {
    sourcePosition: { x: 220, y: 150 },
    targetPosition: { x: 190, y: 170 },
    steps: 10,
    force: true,
  });
  await captureScreen(page, 'map-staff-zoomed', page.getByTestId('basemap-tile'));

  await page.getByRole('radio', { name: /No signal/ }).click();
  await pressButton(page, /^JC80PW NW/);
  await captureScreen(page, 'map-staff-no-signal', page.getByTestId('dot-marker'));

  await pressButton(page, 'Close');
  await page.getByRole('radio', { name: /Late/ }).click();
  await pressButton(page, /^HB17LM MP/);
  await captureVariants(page, 'map-staff-selected', page.getByTestId('dot-marker'));

  await pressButton(page, /^Open job/);
  await getButton(page, /View route/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'map-job-detail', 'View route');

  await pressButton(page, /View route/);
  await captureVariants(page, 'map-job-route', 'Route');
});

test('long stop', async ({ seededUsers, openApp }) => {
  const page = await openApp(seededUsers.admin);
  await openTab(page, 'Map');
  await pressButton(page, 'Find a truck');
  await captureVariants(page, 'map-search', getButton(page, /Yusuf/));

  await page.getByRole('textbox').fill('yusuf');
  await expect(getButton(page.getByRole('dialog'), /Sipho/)).toBeHidden();
  await pressButton(page.getByRole('dialog'), /Yusuf/);
  await captureVariants(page, 'map-long-stop', page.getByTestId('dot-marker'));

  await pressButton(page, /^\d stops?/);
  await captureVariants(page, 'map-stops', 'Mark as usual');

  await pressButton(page, /Mark as usual/);
  await captureVariants(page, 'map-mark-usual-stop', 'Name of the stop');
});

test('staff map states', async ({ server, openApp }) => {
  const { transporter } = await createOrganisationFixture(server);
  const page = await openApp(transporter);
  await openTab(page, 'Map');
  await captureVariants(page, 'map-staff-empty', 'No trucks on the road');

  await stallRequests(page, /\/vehicle-map/);
  await page.reload();
  await openTab(page, 'Map');
  await captureVariants(page, 'map-staff-loading', getLoadingIndicator(page));

  await failRequests(page, /\/vehicle-map/);
  await page.reload();
  await openTab(page, 'Map');
  await captureVariants(page, 'map-staff-error', 'Retry');
});

test('vehicles at one site', async ({ server, openApp }) => {
  const users = await createOrganisationFixture(server);
  server.dependencies.clock.advanceTime(-MINUTES_ON_SITE * MINUTE_MS);
  const vehicles = [
    await addVehicle(server, users, 'Nomvula Precious Mahlangu-van der Westhuizen', { status: 'at_loading' }),
    await addVehicle(server, users, 'Johan Botha', { status: 'loaded', vehicleReg: 'FZ63HN GP' }),
  ];
  server.dependencies.clock.setCurrentTime(new Date());
  const page = await openApp(users.transporter);
  await openTab(page, 'Map');
  await captureScreen(page, 'map-staff-no-positions', 'Waiting for positions');

  for (const { driver, job } of vehicles) {
    await postPositions(driver, job, [buildPosition(server, { distanceKm: 0, speedKmh: 0 })]);
  }
  await pressButton(page, '2 trucks here');
  await captureScreen(page, 'map-staff-site', getButton(page.getByRole('dialog'), /^FZ63HN GP/));

  await failRequests(page, /\/route$/);
  await pressButton(page.getByRole('dialog'), /KX42RT MP/);
  await captureVariants(page, 'map-staff-track-error', getButton(page, /could not be loaded/));
});

test('staff map with outdated data', async ({ server, openApp }) => {
  const { transporter } = await createTrackedJobFixture(server);
  const page = await openApp(transporter);
  await page.clock.install();
  await openTab(page, 'Map');
  await pressButton(page, 'Find a truck');
  await page.getByRole('textbox').fill('ZZ99');
  await captureVariants(page, 'map-search-empty', 'No truck found');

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
