import { createJobFixture, postProof } from '../../server/test/support/jobFixtures.js';
import { openRow } from '../support/accountActions.js';
import { completeStep, getVisibleText, openTab, pressButton } from '../support/actions.js';
import { captureScreen } from './support/captureScreen.js';
import { captureVariants } from './support/captureVariants.js';
import { test } from './support/test.js';

/** Approximate location, blocked notifications and 84 MB of free storage. */
function degradePhone(page) {
  return page.evaluate(() => {
    window.locationAccess = 'approximate';
    navigator.permissions.query = async () => ({ state: 'denied' });
    navigator.storage.estimate = async () => ({ quota: 84_000_000, usage: 0 });
  });
}

test('phone check', async ({ server, openApp }) => {
  const { driver } = await createJobFixture(server, { status: 'accepted' });
  await driver.client.post('/notifications/read-all').expect(204);
  const page = await openApp(driver, { permissions: ['geolocation', 'notifications'] });
  await openTab(page, 'Profile');
  await openRow(page, 'Phone check');
  await captureVariants(page, 'phone-check', 'This phone is ready');

  await pressButton(page, 'Back');
  await openTab(page, 'Jobs');
  await page.context().setOffline(true);
  await completeStep(page, 'Drive to loading');
  await degradePhone(page);
  await openTab(page, 'Profile');
  await openRow(page, 'Phone check');
  await captureVariants(page, 'phone-check-failed', '5 things need attention');

  await captureVariants(
    page,
    'phone-check-failed-scrolled',
    'See what is waiting',
    getVisibleText(page, 'See what is waiting'),
  );
});

test('location sharing on a phone that gives no fix', async ({ server, openApp }) => {
  const { driver } = await createJobFixture(server, { status: 'accepted' });
  const page = await openApp(driver, { geolocation: undefined });
  await page.clock.install();
  await page.reload();
  await openTab(page, 'Profile');
  await openRow(page, 'Location sharing');
  await getVisibleText(page, 'Looking for your position').waitFor();
  // A response would reveal that the phone's clock is ahead.
  await page.context().setOffline(true);
  await page.clock.fastForward('06:00');
  await captureVariants(page, 'location-unavailable', 'This phone gives no position');
});

test('location sharing while a delivery waits for a connection', async ({ server, openApp }) => {
  const { driver, job } = await createJobFixture(server, { status: 'at_offloading' });
  await postProof(driver, job, { type: 'offloading_receipt' }).expect(201);
  const page = await openApp(driver, {
    geolocation: { latitude: job.offloading.lat, longitude: job.offloading.lng },
  });
  await page.waitForFunction(() => Object.values(localStorage).join().includes('offloading_receipt'));
  await page.context().setOffline(true);
  await completeStep(page, 'Delivered');
  await page.reload();
  await openTab(page, 'Profile');
  await captureScreen(page, 'profile-unsent-delivery', /1 item on this phone/);

  await openRow(page, 'Location sharing');
  await captureScreen(page, 'location-sending', 'Sending the rest of your job');
});
