import { createOrganisationFixture } from '../../server/test/support/accountFixtures.js';
import { addJob, createJobFixture, postProof } from '../../server/test/support/jobFixtures.js';
import { postReview, REJECTION } from '../../server/test/support/reviewFixtures.js';
import { getButton, getVisibleText, openJob, openTab, pressButton } from '../support/actions.js';
import { failRequests, stallRequests } from './support/apiStates.js';
import { captureRequestStates } from './support/captureRequestStates.js';
import { captureScreen } from './support/captureScreen.js';
import { PHONES, SMALL_PHONE, test } from './support/test.js';
import { createTripFixture } from './support/tripFixtures.js';

const SUSPECT_RECEIPT = { type: 'offloading_receipt', weightT: 33.42, lat: -28.6, lng: 32.04 };

for (const [suffix, phone] of Object.entries(PHONES)) {
  test(`proof review${suffix}`, async ({ server, openApp }) => {
    const users = await createTripFixture(server, 'at_offloading');
    const { admin, driver, job } = users;

    const { body: receipt } = await postProof(driver, job, SUSPECT_RECEIPT).expect(201);
    await addJob(users, { status: 'loaded' });
    const page = await openApp(admin, phone);
    const enabledAcceptButton = page.getByRole('button', { name: 'Accept', disabled: false });

    await openTab(page, 'Review');
    await captureScreen(page, `review${suffix}`, enabledAcceptButton);
    await pressButton(page, /^Correct the weight/);
    await captureScreen(page, `review-weight${suffix}`, 'Save weight');
    await pressButton(page, 'Not now');
    await pressButton(page, 'Accept');
    await captureScreen(page, `review-warnings${suffix}`, enabledAcceptButton);
    await pressButton(page, 'Reject');
    await captureScreen(page, `review-reject${suffix}`, 'Why is it rejected?');
    await failRequests(page, /\/review$/);
    await pressButton(page, 'It is not readable.');
    await captureScreen(page, `review-failed${suffix}`, /^Your review was not saved/);
    await getVisibleText(page, /^Cannot reach Haulnote/).waitFor({ state: 'hidden' });

    await openJob(page, job);
    await captureScreen(page, `job-detail-warnings${suffix}`, /^A proof on this job/);
    await pressButton(page, /^Weighbridge bill/);
    await captureScreen(page, `proof-admin${suffix}`, getButton(page, 'Reject'));
    await pressButton(page, 'Back');
    await getButton(page, /^Delivery record/).scrollIntoViewIfNeeded();
    await captureScreen(page, `job-detail-record${suffix}`, 'Delivery record');
    await pressButton(page, 'Back');

    await postReview(admin, receipt, REJECTION).expect(200);
    await captureScreen(page, `review-already-reviewed${suffix}`, 'Next proof');
  });
}

test('proof warnings outside the viewport', async ({ server, openApp }) => {
  const { admin, driver, job } = await createJobFixture(server, { status: 'at_loading' });
  await postProof(driver, job, { weightT: 43.18, lat: -25.7, lng: 29.23 }).expect(201);
  const page = await openApp(admin, SMALL_PHONE);
  await openTab(page, 'Review');
  await pressButton(page, 'Show the warnings');
  await captureScreen(page, 'review-warnings-scrolled-small', /^Captured /);
});

test('proof review states', async ({ server, openApp }) => {
  const { admin } = await createOrganisationFixture(server);
  const page = await openApp(admin);
  await openTab(page, 'Review');
  await captureScreen(page, 'review-empty', 'All proof is reviewed');
  await openTab(page, 'Problems');
  await captureScreen(page, 'issues-empty', 'No open problems');

  await captureRequestStates(page, 'review', /\/proofs/, () => openTab(page, 'Review'));
});

test('a review that is being saved', async ({ server, openApp }) => {
  const { admin } = await createTripFixture(server, 'loaded');
  const page = await openApp(admin);
  await stallRequests(page, /\/review$/);
  await openTab(page, 'Review');

  await pressButton(page, 'Accept');

  await captureScreen(page, 'review-saving', 'Saving 1 review');
});
