import { renderBreakdownImage } from '../../server/dev/seed/breakdownImage.js';
import { addIssue, postPhoto } from '../../server/test/support/issueFixtures.js';
import { createJobFixture } from '../../server/test/support/jobFixtures.js';
import {
  fillField,
  getButton,
  openJob,
  openTab,
  PHOTO_FILE,
  pickFile,
  pressButton,
} from '../support/actions.js';
import { selectSeverity } from '../support/issueActions.js';
import {
  failRequests,
  getLoadingIndicator,
  restartWithoutCache,
  stallRequests,
} from './support/apiStates.js';
import { captureScreen } from './support/captureScreen.js';
import { captureVariants } from './support/captureVariants.js';
import { test } from './support/test.js';
import { createTripFixture } from './support/tripFixtures.js';

const ISSUES_URL = /\/issues/;
const BREAKDOWN_TEXT = 'Air line burst on the trailer. Parked on the shoulder.';
const BREAKDOWN_JPEG = await renderBreakdownImage();

test('reporting an issue', async ({ server, openApp }) => {
  const { driver, job } = await createTripFixture(server, 'en_route_to_load');
  const page = await openApp(driver, { geolocation: { latitude: -26.2, longitude: 29.6 } });
  await openJob(page, job);
  await pressButton(page, 'Problem');
  await selectSeverity(page, 'Critical');
  await fillField(page, 'Details (optional)', BREAKDOWN_TEXT);
  await pickFile(page, 'Camera', { ...PHOTO_FILE, buffer: BREAKDOWN_JPEG });
  await captureVariants(page, 'issue-form', getButton(page, 'Remove photo 1'));

  await page.context().setOffline(true);
  await pressButton(page, 'Send report');
  await captureVariants(page, 'issue-unsent', 'Send SMS');
  await pressButton(page, 'Back');
  await captureVariants(page, 'job-detail-issue', 'Problems');
});

test('handling an issue', async ({ server, openApp }) => {
  const { admin, driver, job } = await createTripFixture(server, 'en_route_to_offload');
  await addIssue(driver, job, { category: 'document_problem', severity: 'low' });
  const issue = await addIssue(driver, job, { text: BREAKDOWN_TEXT, lat: -26.2, lng: 29.6 });
  await postPhoto(driver, job, { issueId: issue.id, file: BREAKDOWN_JPEG }).expect(201);
  const page = await openApp(admin);
  await openTab(page, 'Review');
  await openTab(page, 'Problems');
  await captureVariants(page, 'issues', BREAKDOWN_TEXT);
  await pressButton(page, /^Critical: Breakdown/);
  await captureVariants(page, 'issue', 'Reported from');
  await pressButton(page, 'Acknowledge');
  await captureScreen(page, 'issue-acknowledged', 'Acknowledged');
  await pressButton(page, 'Resolve');
  await captureVariants(page, 'issue-resolve', 'Mark as resolved');
  await fillField(page, 'What was done (optional)', 'A mechanic from Bethal replaced the line.');
  await pressButton(page, 'Mark as resolved');
  await captureVariants(page, 'issue-resolved', /^Resolved by/);
  await pressButton(page, 'Photo 1');
  await captureScreen(page, 'issue-photo', page.getByRole('img', { name: 'Photo of a problem' }));
});

test('issue form errors', async ({ server, openApp }) => {
  const { driver, job } = await createJobFixture(server);
  const page = await openApp(driver, { permissions: [] });
  await openJob(page, job);
  await pressButton(page, 'Problem');
  await fillField(page, 'Details (optional)', `${BREAKDOWN_TEXT} `.repeat(10));
  await pressButton(page, 'Send report');
  await captureScreen(page, 'issue-form-errors', /^No location found/);

  await fillField(page, 'Details (optional)', BREAKDOWN_TEXT);
  await selectSeverity(page, 'Critical');
  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function setItemUnlessQueued(key, value) {
      if (key.startsWith('queue/')) throw new Error('Quota exceeded');
      setItem.call(this, key, value);
    };
  });
  await pressButton(page, 'Send report');
  await captureVariants(page, 'issue-form-storage-full', 'Send SMS');
});

test('issue photo with no space on the phone', async ({ server, openApp }) => {
  const { driver, job } = await createJobFixture(server);
  const page = await openApp(driver);
  await openJob(page, job);
  await pressButton(page, 'Problem');
  await pickFile(page, 'Camera', { ...PHOTO_FILE, buffer: BREAKDOWN_JPEG });
  await getButton(page, 'Remove photo 1').waitFor();
  await page.evaluate(() => {
    Cache.prototype.put = () => Promise.reject(new Error('Quota exceeded'));
  });
  await pressButton(page, 'Send report');
  await captureScreen(page, 'issue-form-unsaved-photo', 'No space for 1 photo');
});

test('issues while loading', async ({ server, openApp }) => {
  const { transporter } = await createJobFixture(server);
  const page = await openApp(transporter);
  await stallRequests(page, ISSUES_URL);
  await restartWithoutCache(page);
  await openTab(page, 'Review');
  await captureScreen(page, 'issues-loading', getLoadingIndicator(page));

  await failRequests(page, ISSUES_URL);
  await restartWithoutCache(page);
  await openTab(page, 'Review');
  await captureScreen(page, 'issues-error', 'Could not load this');
});
