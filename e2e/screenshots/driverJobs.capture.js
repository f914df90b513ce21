import dayjs from 'dayjs';
import { createOrganisationFixture } from '../../server/test/support/accountFixtures.js';
import { buildSite, createJobFixture } from '../../server/test/support/jobFixtures.js';
import { buildPosition, postPositions } from '../../server/test/support/trackingFixtures.js';
import {
  confirmSheet,
  fillField,
  getVisibleText,
  openJob,
  openTab,
  PHOTO_FILE,
  pickFile,
  pressButton,
  pressSheetButton,
} from '../support/actions.js';
import {
  failRequests,
  getLoadingIndicator,
  restartWithoutCache,
  stallRequests,
} from './support/apiStates.js';
import { captureScreen } from './support/captureScreen.js';
import { PHONES, test } from './support/test.js';
import { createTripFixture } from './support/tripFixtures.js';

for (const [suffix, phone] of Object.entries(PHONES)) {
  test(`jobs list${suffix}`, async ({ seededUsers, openApp }) => {
    const page = await openApp(seededUsers.driver, phone);
    await captureScreen(page, `jobs-driver${suffix}`, 'Up next');

    await openTab(page, 'Completed');
    await captureScreen(page, `jobs-driver-completed${suffix}`, 'Delivered');
  });

  test(`loading with no signal${suffix}`, async ({ server, openApp }) => {
    const { driver, job } = await createTripFixture(server, 'at_loading');
    const page = await openApp(driver, phone);
    await openJob(page, job);
    await captureScreen(page, `job-detail${suffix}`, 'Accepted');

    await page.context().setOffline(true);
    await pressButton(page, 'Loaded');
    await captureScreen(page, `step-gate${suffix}`, 'Add the weighbridge bill');

    await pickFile(page, 'Take photo', PHOTO_FILE);
    await fillField(page, 'Net weight', '34.18');
    await captureScreen(page, `proof-form${suffix}`, 'Retake');

    await pressButton(page, 'Enlarge photo');
    await captureScreen(page, `proof-form-photo${suffix}`, 'Attached photo');
    await pressSheetButton(page, 'Close');

    await pressButton(page, 'Save bill');
    await captureScreen(page, `step-confirmation${suffix}`, 'Mark as Loaded?');

    await confirmSheet(page);
    await getVisibleText(page, '3 steps to go').scrollIntoViewIfNeeded();
    await captureScreen(page, `job-detail-offline${suffix}`, 'Queued');

    await pressButton(page, /No signal/);
    await captureScreen(page, `queue-offline${suffix}`, 'Waiting to send');
  });
}

test('jobs list states', async ({ server, openApp }) => {
  const { driver } = await createOrganisationFixture(server);
  const page = await openApp(driver);
  await captureScreen(page, 'jobs-driver-empty', 'No jobs yet');

  await stallRequests(page, /\/jobs\?/);
  await restartWithoutCache(page);
  await captureScreen(page, 'jobs-loading', getLoadingIndicator(page));

  await failRequests(page, /\/jobs\?/);
  await restartWithoutCache(page);
  await captureScreen(page, 'jobs-error', 'Could not load this');
});

test('a late current job', async ({ server, openApp }) => {
  const { driver, job } = await createJobFixture(server, {
    status: 'en_route_to_load',
    loading: buildSite({
      windowStart: dayjs().subtract(2, 'hour').toISOString(),
      windowEnd: dayjs().add(20, 'minute').toISOString(),
    }),
  });
  await postPositions(driver, job, [buildPosition(server, { lat: -26.3, lng: 29.6 })]).expect(200);

  const page = await openApp(driver, { geolocation: { latitude: -26.3, longitude: 29.6 } });

  await captureScreen(page, 'jobs-driver-late', /after the window ends/);
});
