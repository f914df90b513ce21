import { advanceJob, buildSite, createJobFixture } from '../../server/test/support/jobFixtures.js';
import { getVisibleText, openJob, openTab } from '../support/actions.js';
import { captureRequestStates } from './support/captureRequestStates.js';
import { captureScreen } from './support/captureScreen.js';
import { SMALL_PHONE, test } from './support/test.js';
import { createTripFixture } from './support/tripFixtures.js';

const JOB_DETAIL_URL = /\/jobs\/[0-9a-f-]{36}$/;

test('job detail states', async ({ server, openApp }) => {
  const { transporter, job } = await createJobFixture(server);
  const page = await openApp(transporter);

  await captureRequestStates(page, 'job-detail', JOB_DETAIL_URL, () => openJob(page, job));
});

test('job detail with long text', async ({ server, openApp }) => {
  const { driver, job } = await createJobFixture(server, {
    status: 'at_loading',
    cargo: 'Washed thermal export coal, RB1 grade, 0 to 50 mm, covered with a tarpaulin',
    loading: buildSite({
      name: 'Greater Middelburg Integrated Colliery and Beneficiation Plant, North Gate',
      address: 'Portion 14 of the farm Hartbeesfontein, off the R575 Van Dyksdrift Road',
      town: 'Tweebuffelsmeteenskootmorsdoodgeskietfontein',
      contactRole: 'Senior weighbridge and dispatch controller on duty',
      contactPhone: '+27825550110',
      instructions: 'Hard hat, boots and vest. Weigh empty first, then join lane 2. '.repeat(4),
    }),
  });
  const page = await openApp(driver, SMALL_PHONE);
  await captureScreen(page, 'jobs-driver-long-text', job.ref);

  await openJob(page, job);
  await captureScreen(page, 'job-detail-long-text', 'Accepted');

  await getVisibleText(page, 'Open in maps').first().scrollIntoViewIfNeeded();
  await captureScreen(page, 'job-detail-long-text-site', 'Accepted');

  await getVisibleText(page, job.vehicleReg).scrollIntoViewIfNeeded();
  await captureScreen(page, 'job-detail-long-text-load', 'Accepted');
});

test('the error boundary', async ({ server, openApp }) => {
  const { transporter, job } = await createJobFixture(server);
  const page = await openApp(transporter);
  await page.route(JOB_DETAIL_URL, async (route) =>
    route.fulfill({ response: await route.fetch(), json: { ...job, events: null } }),
  );

  await openJob(page, job);
  await captureScreen(page, 'crash', 'Start again');
});

test('a completed job that is not on the phone', async ({ server, openApp }) => {
  const { driver, job } = await createTripFixture(server, 'at_offloading');
  await advanceJob(driver, job, 'delivered');
  const page = await openApp(driver);
  await captureScreen(page, 'jobs-driver-empty-segment', 'No new jobs');
  await openTab(page, 'Completed');
  await getVisibleText(page, job.ref).waitFor();
  await page.context().setOffline(true);

  await openJob(page, job);

  await captureScreen(page, 'job-detail-not-downloaded', 'Not saved on this phone');
});
