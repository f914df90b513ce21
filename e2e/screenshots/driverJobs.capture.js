import dayjs from 'dayjs';
import { createOrganisationFixture } from '../../server/test/support/accountFixtures.js';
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
import { captureVariants } from './support/captureVariants.js';
import { test } from './support/test.js';
import { createTripFixture } from './support/tripFixtures.js';

test('jobs list', async ({ seededUsers, openApp }) => {
  const page = await openApp(seededUsers.driver);
  await captureVariants(page, 'jobs-driver', 'Up next');

  await openTab(page, 'Completed');
  await captureVariants(page, 'jobs-driver-completed', 'On time');

  await page.context().setOffline(true);
  await captureVariants(page, 'jobs-driver-completed-offline', /^No signal ·/);
});

test('loading offline', async ({ server, openApp }) => {
  const { driver, job } = await createTripFixture(server, 'at_loading');
  const page = await openApp(driver);
  await openJob(page, job);
  await captureVariants(page, 'job-detail', 'Accepted');

  await page.context().setOffline(true);
  await pressButton(page, 'Loaded');
  await captureVariants(page, 'step-gate', 'Add the weighbridge bill');

  await pickFile(page, 'Take photo', PHOTO_FILE);
  await fillField(page, 'Net weight', '34.18');
  await captureVariants(page, 'proof-form', 'Retake');

  await pressButton(page, 'Enlarge photo');
  await captureVariants(page, 'proof-form-photo', 'Attached photo');
  await pressSheetButton(page, 'Close');

  await pressButton(page, 'Save bill');
  await captureVariants(page, 'step-confirmation', 'Mark as Loaded?');

  await confirmSheet(page);
  await captureVariants(page, 'job-detail-offline', 'Queued', getVisibleText(page, '3 steps to go'));

  await pressButton(page, /No signal/);
  await captureVariants(page, 'queue-offline', 'Waiting to send');
});

test('jobs list states', async ({ server, openApp }) => {
  const { driver } = await createOrganisationFixture(server);
  const page = await openApp(driver);
  await captureVariants(page, 'jobs-driver-empty', 'No jobs yet');
  await openTab(page, 'Completed');
  await captureVariants(page, 'jobs-driver-completed-empty', /^Jobs that you have delivered/);

  await stallRequests(page, /\/jobs\?/);
  await restartWithoutCache(page);
  await captureVariants(page, 'jobs-loading', getLoadingIndicator(page));

  await failRequests(page, /\/jobs\?/);
  await restartWithoutCache(page);
  await captureVariants(page, 'jobs-error', 'Could not load this');
});

test('a late current job', async ({ server, openApp }) => {
  const { driver, job } = await createTripFixture(server, 'en_route_to_load', {
    loading: {
      windowStart: dayjs().subtract(2, 'hour').toISOString(),
      windowEnd: dayjs().add(20, 'minute').toISOString(),
    },
  });
  await postPositions(driver, job, [buildPosition(server, { lat: -26.3, lng: 29.6 })]).expect(200);

  const page = await openApp(driver, { geolocation: { latitude: -26.3, longitude: 29.6 } });

  await captureVariants(page, 'jobs-driver-late', /after the window ends/);
});
