import { createOrganisationFixture } from '../../server/test/support/accountFixtures.js';
import { addJob } from '../../server/test/support/jobFixtures.js';
import { postReview, REJECTION } from '../../server/test/support/reviewFixtures.js';
import { getButton, getVisibleText, openJob, openTab, pressButton } from '../support/actions.js';
import { failRequests, stallRequests } from './support/apiStates.js';
import { captureRequestStates } from './support/captureRequestStates.js';
import { captureScreen } from './support/captureScreen.js';
import { captureVariants } from './support/captureVariants.js';
import { SMALL_PHONE, test } from './support/test.js';
import { addTicketProof, createTripFixture } from './support/tripFixtures.js';

const SUSPECT_RECEIPT = { type: 'offloading_receipt', weightT: 33.42, lat: -28.6, lng: 32.04 };

test('proof review', async ({ server, openApp }) => {
  const users = await createTripFixture(server, 'at_offloading');
  const { admin, driver, job } = users;

  const receipt = await addTicketProof(driver, job, SUSPECT_RECEIPT);
  const otherJob = await addJob(users, { status: 'at_loading' });
  await addTicketProof(driver, otherJob, { weightT: 34.02, ticketNo: job.proofs[0].ticketNo });
  const page = await openApp(admin);
  const enabledAcceptButton = page.getByRole('button', { name: 'Accept', disabled: false });

  await openTab(page, 'Review');
  await captureVariants(page, 'review', enabledAcceptButton);
  await pressButton(page, /^Correct the weight/);
  await captureVariants(page, 'review-weight', 'Save weight');
  await pressButton(page, 'Not now');
  await pressButton(page, 'Accept');
  await captureVariants(page, 'review-warnings', enabledAcceptButton);
  await pressButton(page, 'Reject');
  await captureVariants(page, 'review-reject', 'Why is it rejected?');
  await failRequests(page, /\/review$/);
  await pressButton(page, 'It is not readable.');
  await captureVariants(page, 'review-failed', /^Your review was not saved/);
  await getVisibleText(page, /^Cannot reach Haulnote/).waitFor({ state: 'hidden' });

  await openJob(page, job);
  await captureVariants(page, 'job-detail-warnings', /^A ticket number on this job/);
  await pressButton(page, /^Weighbridge bill/);
  await captureVariants(page, 'proof-admin', getButton(page, 'Reject'));
  await pressButton(page, 'Back');
  await captureVariants(page, 'job-detail-record', 'Delivery record', getButton(page, /^Delivery record/));
  await pressButton(page, 'Back');

  await postReview(admin, receipt, REJECTION).expect(200);
  await captureVariants(page, 'review-already-reviewed', 'Next proof');
});

test('proof warnings outside the viewport', async ({ server, openApp }) => {
  const { admin, driver, job } = await createTripFixture(server, 'at_loading');
  await addTicketProof(driver, job, { weightT: 43.18, lat: -25.7 });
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

  await captureVariants(page, 'review-saving', 'Saving 1 review');
});
