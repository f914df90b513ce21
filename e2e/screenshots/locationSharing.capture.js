import { createOrganisationFixture } from '../../server/test/support/accountFixtures.js';
import { getVisibleText, openJob, openTab, pressButton } from '../support/actions.js';
import { captureScreen } from './support/captureScreen.js';
import { captureVariants } from './support/captureVariants.js';
import { test } from './support/test.js';
import { createTripFixture } from './support/tripFixtures.js';

const NEAR_LOADING_SITE = { geolocation: { latitude: -25.873, longitude: 29.23 } };

// Playwright can only grant or deny a permission.
async function restartWithAccess(page, access) {
  await page.addInitScript((locationAccess) => Object.assign(window, { locationAccess }), access);
  await page.reload();
}

test('location denied', async ({ server, openApp }) => {
  const { driver } = await createTripFixture(server, 'en_route_to_offload');
  const page = await openApp(driver, { permissions: [] });
  await captureVariants(page, 'location-banner', 'Paused');

  await getVisibleText(page, 'Turn on').click();
  await captureVariants(page, 'location-settings-steps', 'Open settings');

  await restartWithAccess(page, 'undetermined');
  await captureVariants(page, 'location-explanation', 'Continue');
});

test('location shared', async ({ server, openApp }) => {
  const { driver } = await createTripFixture(server, 'en_route_to_load');
  const page = await openApp(driver, NEAR_LOADING_SITE);
  await captureVariants(page, 'location-arrival', 'Sharing');

  await pressButton(page, 'Location: Sharing');
  await captureVariants(page, 'location-sharing', 'Your location is being shared');
});

test('location offline', async ({ server, openApp }) => {
  const { driver, job } = await createTripFixture(server, 'en_route_to_load');
  const page = await openApp(driver, NEAR_LOADING_SITE);
  await pressButton(page, 'Location: Sharing');
  await page.context().setOffline(true);
  await captureScreen(page, 'location-buffering', 'Your route is saved on this phone');

  await pressButton(page, 'Back');
  await captureScreen(page, 'location-buffering-jobs', 'Recording');
  await openJob(page, job);
  await captureScreen(page, 'location-arrival-job-detail', 'Open in maps');
});

test('location with no GPS fix', async ({ server, openApp }) => {
  const { driver } = await createTripFixture(server, 'accepted');
  const page = await openApp(driver);
  await page.addInitScript(() => {
    navigator.geolocation.watchPosition = () => 0;
  });
  await page.reload();

  await pressButton(page, 'Location: Finding GPS');
  await captureScreen(page, 'location-searching', 'Looking for your position');
});

test('location that needs a change in the settings', async ({ server, openApp }) => {
  const { driver } = await createTripFixture(server, 'en_route_to_offload');
  const page = await openApp(driver);
  const indicator = page.getByRole('button', { name: /^Location: / });

  await restartWithAccess(page, 'approximate');
  await captureScreen(page, 'location-approximate-jobs', indicator);
  await indicator.click();
  await captureScreen(page, 'location-approximate', 'Open settings');

  await restartWithAccess(page, 'servicesOff');
  await getVisibleText(page, 'Turn on').click();
  await captureScreen(page, 'location-services-off', 'Open settings');
});

test('location with no active job', async ({ server, openApp }) => {
  const { driver } = await createOrganisationFixture(server);
  const page = await openApp(driver);
  await openTab(page, 'Profile');

  await pressButton(page, /^Location sharing/);
  await captureScreen(page, 'location-idle', 'Not sharing right now');
});
