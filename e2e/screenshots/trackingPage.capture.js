import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { advanceJob, buildJobInput, buildSite } from '../../server/test/support/jobFixtures.js';
import { postReview } from '../../server/test/support/reviewFixtures.js';
import { buildPosition, MINUTE_MS, postPositions } from '../../server/test/support/trackingFixtures.js';
import {
  createSharedJobFixture,
  revokeLink,
  shareJob,
} from '../../server/test/support/trackingLinkFixtures.js';
import { openJob, pressButton, pressSheetButton } from '../support/actions.js';
import { failRequests } from './support/apiStates.js';
import { buildWindow } from './support/buildWindow.js';
import { captureScreen } from './support/captureScreen.js';
import { captureVariants } from './support/captureVariants.js';
import { DARK_PHONE, SMALL_PHONE, test } from './support/test.js';
import { createTripFixture } from './support/tripFixtures.js';

const NEAR_PIET_RETIEF = { lat: -26.86, lng: 30.72 };
const PHONE = { viewport: { width: 390, height: 1000 } };
const NARROW_PHONE = { viewport: { ...SMALL_PHONE.viewport, height: 1000 } };
const DESKTOP = { viewport: { width: 1280, height: 900 } };

const DEVANAGARI_FONT_URL = new URL(
  import.meta.resolve('@expo-google-fonts/hind/400Regular/Hind_400Regular.ttf'),
);

/** The page uses the reader's fonts. A phone has one for Devanagari, which the machine that captures may lack. */
async function addDevanagariFont(page) {
  await page.evaluate(
    (base64) => {
      const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
      for (const family of ['Inter', 'DM Mono']) {
        document.fonts.add(new FontFace(family, bytes, { unicodeRange: 'U+0900-097F' }));
      }
    },
    await readFile(DEVANAGARI_FONT_URL, 'base64'),
  );
}

/** Opens `path` in a browser that has no session. */
async function capturePage({ browser, server }, path, name, { textScale = 1, ...contextOptions } = {}) {
  const page = await browser.newPage({ ...PHONE, ...contextOptions });
  await page.goto(server.url + path);
  await addDevanagariFont(page);
  await page.evaluate((scale) => (document.documentElement.style.fontSize = `${scale}rem`), textScale);
  // axe reports every timed refresh. It cannot see that the page has a link to pause this one.
  await page.evaluate(() => document.querySelector('meta[http-equiv=refresh]')?.remove());
  await captureScreen(page, `tracking-page-${name}`, page.getByRole('heading'));
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(page.viewportSize().width);
  await page.close();
}

test.afterEach(({ server }) => server.dependencies.clock.setCurrentTime(new Date()));

test('tracking page, from booking to an ended link', async ({ browser, server }) => {
  const { loading, offloading } = buildJobInput({});
  const { admin, driver, job, path } = await createSharedJobFixture(server, {
    loading: { ...loading, ...buildWindow(1) },
    offloading: { ...offloading, ...buildWindow(9) },
  });
  const advanceTime = (minutes) => server.dependencies.clock.advanceTime(minutes * MINUTE_MS);
  const captureState = (name, contextOptions) => capturePage({ browser, server }, path, name, contextOptions);
  await captureState('scheduled');

  advanceTime(135);
  const loadedJob = await advanceJob(driver, job, 'en_route_to_offload');
  await captureState('no-position');

  advanceTime(170);
  await postPositions(driver, job, [buildPosition(server, NEAR_PIET_RETIEF)]).expect(200);
  await captureState('in-transit');
  await captureState('hindi', { locale: 'hi-IN' });

  advanceTime(9 * 60);
  await captureState('no-signal');

  advanceTime(20);
  const arrivedJob = await advanceJob(driver, loadedJob, 'at_offloading');
  await captureState('arrived');

  advanceTime(65);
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
  await capturePage({ browser, server }, path, 'lane-large-text', { ...NARROW_PHONE, textScale: 1.3 });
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

  await capturePage({ browser, server }, path, 'cancelled', NARROW_PHONE);
});

test('tracking link sheet', async ({ server, openApp }) => {
  const { admin, job } = await createTripFixture(server, 'en_route_to_offload');
  const page = await openApp(admin);
  await openJob(page, job);
  await failRequests(page, /tracking-link/);
  await pressButton(page, 'Share tracking link');
  await captureScreen(page, 'tracking-link-error', 'Retry');

  await page.unrouteAll();
  await pressSheetButton(page, 'Retry');
  await captureVariants(page, 'tracking-link', /\/track\//);

  await pressSheetButton(page, 'Stop sharing');
  await captureScreen(page, 'tracking-link-revocation', 'Keep sharing');
});
