import { createOrganisationFixture } from '../../server/test/support/accountFixtures.js';
import { addJob, buildJobInput, createJobFixture } from '../../server/test/support/jobFixtures.js';
import { getButton, openTab, pressButton } from '../support/actions.js';
import { expect } from '../support/test.js';
import { buildWindow } from './support/buildWindow.js';
import { captureScreen } from './support/captureScreen.js';
import { captureVariants } from './support/captureVariants.js';
import { test } from './support/test.js';
import { createTripFixture } from './support/tripFixtures.js';

const DETOUR_COORDINATES = [
  [-25.8, 29.9],
  [-26.5, 30],
  [-26.6, 30.7],
];

test('driver map', async ({ seededUsers, openApp }) => {
  const page = await openApp(seededUsers.driver);
  await captureScreen(page, 'map-current-job', 'To go');

  await openTab(page, 'Map');
  await captureVariants(page, 'map-driver', page.getByTestId('dot-marker'));

  await pressButton(page, 'Recentre');
  await captureScreen(page, 'map-driver-following', getButton(page, 'Show whole route'));

  await page.context().setOffline(true);
  await page.reload();
  await openTab(page, 'Map');
  await captureVariants(page, 'map-driver-offline', getButton(page, 'Open in maps'));
});

test('driver map states', async ({ server, openApp }) => {
  const users = await createOrganisationFixture(server);
  const page = await openApp(users.driver);
  await openTab(page, 'Map');
  await captureScreen(page, 'map-driver-empty', 'No trip to show');

  await addJob(users);
  await captureScreen(page, 'map-driver-assigned', page.getByTestId('basemap-tile'));
});

test('offline breadcrumb', async ({ server, openApp }) => {
  const { loading, offloading } = buildJobInput({});
  const { driver } = await createJobFixture(server, {
    status: 'en_route_to_offload',
    loading: { ...loading, ...buildWindow(-2) },
    offloading: { ...offloading, ...buildWindow(7) },
  });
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
  const loading = {
    name: 'Greater Nkangala Consolidated Colliery, North Gate',
    town: 'Kwa-Guqa Extension Eighteen',
  };
  const { driver } = await createTripFixture(server, 'at_loading', { loading });
  const page = await openApp(driver, { permissions: [] });
  await openTab(page, 'Map');
  await captureScreen(page, 'map-driver-on-site', page.getByTestId('basemap-tile'));
});
