import { expect } from '@playwright/test';
import { advanceJob, buildSite, createJobFixture } from '../../server/test/support/jobFixtures.js';
import { postReview } from '../../server/test/support/reviewFixtures.js';
import { buildPosition, MINUTE_MS, postPositions } from '../../server/test/support/trackingFixtures.js';
import {
  createSharedJobFixture,
  revokeLink,
  shareJob,
} from '../../server/test/support/trackingLinkFixtures.js';
import { openJob, pressButton, pressSheetButton } from '../support/actions.js';
import { failRequests } from './support/apiStates.js';
import { captureScreen } from './support/captureScreen.js';
import { DARK_PHONE, PHONES, SMALL_PHONE, test } from './support/test.js';

const NEAR_PIET_RETIEF = { lat: -26.86, lng: 30.72 };
const PHONE = { viewport: { width: 390, height: 1000 } };
const DESKTOP = { viewport: { width: 1280, height: 900 } };

/** Opens `path` in a browser that has no session. */
async function capturePage({ browser, server }, path, name, contextOptions) {
  const page = await browser.newPage({ ...PHONE, ...contextOptions });
  await page.goto(server.url + path);
  // axe reports every timed refresh. It cannot see that the page has a link to pause this one.
  await page.evaluate(() => document.querySelector('meta[http-equiv=refresh]')?.remove());
  await captureScreen(page, `tracking-page-${name}`, page.getByRole('heading'));
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(page.viewportSize().width);
  await page.close();
}

test.afterEach(({ server }) => server.dependencies.clock.setCurrentTime(new Date()));

test('tracking page, from booking to an ended link', async ({ browser, server }) => {
  const { admin, driver, job, path } = await createSharedJobFixture(server);
  const captureState = (name, contextOptions) => capturePage({ browser, server }, path, name, contextOptions);
  await captureState('scheduled');

  const loadedJob = await advanceJob(driver, job, 'en_route_to_offload');
  await captureState('no-position');

  await postPositions(driver, job, [buildPosition(server, NEAR_PIET_RETIEF)]).expect(200);
  await captureState('in-transit');
  await captureState('hindi', { locale: 'hi-IN' });

  server.dependencies.clock.advanceTime(25 * 60 * MINUTE_MS);
  await captureState('no-signal');

  const arrivedJob = await advanceJob(driver, loadedJob, 'at_offloading');
  await captureState('arrived');

  const { proofs } = await advanceJob(driver, arrivedJob, 'delivered');
  await captureState('receipt-pending');

  await postReview(admin, proofs.at(-1), { ticketNo: '0048213' }).expect(200);
  await captureState('delivered');
  await captureState('delivered-desktop', DESKTOP);

  await revokeLink(admin, job);
  await captureState('ended');
});

test('tracking page on a lane', async ({ browser, server, seededUsers: { admin } }) => {
  const { body } = await admin.client.get('/jobs').query({ segment: 'in_progress' }).expect(200);
  const jobs = body.items.filter(({ status }) => status === 'en_route_to_offload');
  const path = await shareJob(admin, jobs.find(({ etaEarliestAt }) => etaEarliestAt) ?? jobs[0]);

  await capturePage({ browser, server }, path, 'lane');
  await capturePage({ browser, server }, path, 'lane-dark', DARK_PHONE);
  await capturePage({ browser, server }, path, 'lane-desktop', DESKTOP);
});

test('tracking page of a cancelled job with long names', async ({ browser, server }) => {
  const { path } = await createSharedJobFixture(server, {
    status: 'cancelled',
    cargo: 'Washed bituminous export coal, grade RB1, 0 to 50 mm',
    loading: buildSite({
      name: 'Highveld Colliery North Shaft, Rapid Loading Terminal, Gate 3',
      town: 'Tweebuffelsmeteenskootmorsdoodgeskietfontein',
    }),
  });

  await capturePage({ browser, server }, path, 'cancelled', {
    viewport: { ...SMALL_PHONE.viewport, height: 1000 },
  });
});

for (const [suffix, phone] of Object.entries(PHONES)) {
  test(`tracking link sheet${suffix}`, async ({ server, openApp }) => {
    const { admin, job } = await createJobFixture(server, { status: 'en_route_to_offload' });
    const page = await openApp(admin, phone);
    await openJob(page, job);
    await failRequests(page, /tracking-link/);
    await pressButton(page, 'Share tracking link');
    await captureScreen(page, `tracking-link-error${suffix}`, 'Retry');

    await page.unrouteAll();
    await pressSheetButton(page, 'Retry');
    await captureScreen(page, `tracking-link${suffix}`, /\/track\//);

    await pressSheetButton(page, 'Stop sharing');
    await captureScreen(page, `tracking-link-revocation${suffix}`, 'Keep sharing');
  });
}
