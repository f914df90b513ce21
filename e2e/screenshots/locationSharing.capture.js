import { createOrganisationFixture } from '../../server/test/support/accountFixtures.js';
import { createJobFixture } from '../../server/test/support/jobFixtures.js';
import { getVisibleText, openJob, openTab, pressButton } from '../support/actions.js';
import { captureScreen } from './support/captureScreen.js';
import { PHONES, test } from './support/test.js';

// Playwright can only grant or deny a permission.
async function restartWithAccess(page, access) {
  await page.addInitScript((locationAccess) => Object.assign(window, { locationAccess }), access);
  await page.reload();
}

for (const [suffix, phone] of Object.entries(PHONES)) {
  test(`location denied${suffix}`, async ({ server, openApp }) => {
    const { driver } = await createJobFixture(server, { status: 'en_route_to_offload' });
    const page = await openApp(driver, { ...phone, permissions: [] });
    await captureScreen(page, `location-banner${suffix}`, 'Paused');

    await getVisibleText(page, 'Turn on').click();
    await captureScreen(page, `location-settings-steps${suffix}`, 'Open settings');

    await restartWithAccess(page, 'undetermined');
    await captureScreen(page, `location-explanation${suffix}`, 'Continue');
  });

  test(`location shared${suffix}`, async ({ server, openApp }) => {
    const { driver } = await createJobFixture(server, { status: 'en_route_to_load' });
    const page = await openApp(driver, phone);
    await captureScreen(page, `location-arrival${suffix}`, 'Sharing');

    await pressButton(page, 'Location: Sharing');
    await captureScreen(page, `location-sharing${suffix}`, 'Your location is being shared');
  });
}

test('location with no signal', async ({ server, openApp }) => {
  const { driver, job } = await createJobFixture(server, { status: 'en_route_to_load' });
  const page = await openApp(driver);
  await pressButton(page, 'Location: Sharing');
  await page.context().setOffline(true);
  await captureScreen(page, 'location-buffering', 'Your route is saved on this phone');

  await pressButton(page, 'Back');
  await captureScreen(page, 'location-buffering-jobs', 'Recording');
  await openJob(page, job);
  await captureScreen(page, 'location-arrival-job-detail', 'Open in maps');
});

test('location with no GPS fix', async ({ server, openApp }) => {
  const { driver } = await createJobFixture(server, { status: 'accepted' });
  const page = await openApp(driver);
  await page.addInitScript(() => {
    navigator.geolocation.watchPosition = () => 0;
  });
  await page.reload();

  await pressButton(page, 'Location: Finding GPS');
  await captureScreen(page, 'location-searching', 'Looking for your position');
});

test('location that needs a change in the settings', async ({ server, openApp }) => {
  const { driver } = await createJobFixture(server, { status: 'en_route_to_offload' });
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
