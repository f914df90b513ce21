import { createJobFixture, fetchJob } from '../server/test/support/jobFixtures.js';
import {
  attachReceiptPdf,
  captureWeighbridgeBill,
  completeStep,
  confirmSheet,
  getButton,
  getVisibleText,
  openJob,
  pressButton,
} from './support/actions.js';
import { expect, test } from './support/test.js';

// The preview's file store keeps its files in the Cache API.
function readPositionBuffer(page) {
  return page.evaluate(async () => {
    const storage = await window.caches.open('documents');
    const requests = (await storage.keys()).filter(({ url }) => url.includes('/positions/'));
    const texts = await Promise.all(requests.map(async (request) => (await storage.match(request))?.text()));
    return texts.join('');
  });
}

async function driveOffline(page, latitudes) {
  for (const latitude of latitudes) {
    await page.context().setGeolocation({ latitude, longitude: 29.23 });
    await expect.poll(() => readPositionBuffer(page)).toContain(`"lat":${latitude},`);
  }
}

async function listTrackLatitudes(user, job) {
  const { body: route } = await user.client.get(`/jobs/${job.id}/route`).expect(200);
  return route.recentPositions.map(({ lat }) => lat);
}

test('with location denied, the banner shows and a step is saved with no location', async ({
  server,
  openApp,
}) => {
  const { driver, job } = await createJobFixture(server, { status: 'accepted' });
  const page = await openApp(driver, { permissions: [] });

  await completeStep(page, 'Drive to loading');

  await expect(getVisibleText(page, 'Location off — tracking paused')).toBeVisible();
  await expect
    .poll(async () => (await fetchJob(driver, job)).events.at(-1))
    .toMatchObject({ to: 'en_route_to_load', lat: null, lng: null });
});

test('a trip done wholly offline keeps its track', async ({ server, openApp }) => {
  const { driver, transporter, job } = await createJobFixture(server);
  const page = await openApp(driver);
  await openJob(page, job);
  await expect(getButton(page, 'Accept job')).toBeVisible();
  await page.context().setOffline(true);

  await completeStep(page, 'Accept job');
  await completeStep(page, 'Drive to loading');
  await driveOffline(page, [-25.855, -25.865]);
  await completeStep(page, 'Arrived at loading');
  await pressButton(page, 'Loaded');
  await captureWeighbridgeBill(page);
  await confirmSheet(page);
  await completeStep(page, 'Drive to offloading');
  await driveOffline(page, [-25.88, -25.89, -25.9]);
  await completeStep(page, 'Arrived at offloading');
  await pressButton(page, 'Delivered');
  await attachReceiptPdf(page);
  await confirmSheet(page);
  await page.reload();
  await page.context().setOffline(false);

  await expect.poll(() => fetchJob(transporter, job)).toMatchObject({ status: 'delivered' });
  await expect
    .poll(() => listTrackLatitudes(transporter, job))
    .toEqual(expect.arrayContaining([-25.855, -25.865, -25.88, -25.89, -25.9]));
});

test('the driver confirms an arrival from the prompt near the site', async ({ server, openApp }) => {
  const { driver, job } = await createJobFixture(server, { status: 'en_route_to_offload' });
  const page = await openApp(driver);
  await expect(getVisibleText(page, 'Sharing')).toBeVisible();

  await page
    .context()
    .setGeolocation({ latitude: job.offloading.lat + 0.004, longitude: job.offloading.lng });
  await page.getByRole('button', { name: 'Arrived?' }).click();
  await confirmSheet(page);

  await expect.poll(() => fetchJob(driver, job)).toMatchObject({ status: 'at_offloading' });
});
