import { advanceJob, createJobFixture } from '../../server/test/support/jobFixtures.js';
import { getButton, getVisibleText, openJob, openTab } from '../support/actions.js';
import { captureRequestStates } from './support/captureRequestStates.js';
import { captureScreen } from './support/captureScreen.js';
import { captureVariants } from './support/captureVariants.js';
import { test } from './support/test.js';
import { createTripFixture } from './support/tripFixtures.js';

const JOB_DETAIL_URL = /\/jobs\/[0-9a-f-]{36}$/;

test('job detail states', async ({ server, openApp }) => {
  const { transporter, job } = await createJobFixture(server);
  const page = await openApp(transporter);

  await captureRequestStates(page, 'job-detail', JOB_DETAIL_URL, () => openJob(page, job));
});

const LONG_JOB_FIELDS = {
  cargo: 'Washed thermal export coal, RB1 grade, 0 to 50 mm, covered with a tarpaulin',
  loading: {
    name: 'Greater Middelburg Integrated Colliery and Beneficiation Plant, North Gate',
    address: 'Portion 14 of the farm Hartbeesfontein, off the R575 Van Dyksdrift Road',
    town: 'Tweebuffelsmeteenskootmorsdoodgeskietfontein',
    contactRole: 'Senior weighbridge and dispatch controller on duty',
    contactPhone: '+27825550110',
    instructions: 'Hard hat, boots and vest. Weigh empty first, then join lane 2. '.repeat(4),
  },
};

test("a driver's job with long text", async ({ server, openApp }) => {
  const { driver, job } = await createTripFixture(server, 'at_loading', LONG_JOB_FIELDS);
  const page = await openApp(driver);
  await captureVariants(page, 'jobs-driver-long-text', job.ref);

  await openJob(page, job);
  await captureVariants(page, 'job-detail-long-text', 'Accepted');
  await captureVariants(page, 'job-detail-long-text-site', 'Accepted', getButton(page, 'Call site'));
  await captureVariants(page, 'job-detail-long-text-load', 'Accepted', getVisibleText(page, job.vehicleReg));
});

test('a staff job with long text', async ({ server, openApp }) => {
  const { admin, driver, job } = await createTripFixture(server, 'at_loading', LONG_JOB_FIELDS);
  const name = 'Nkosinathi Siyabonga Mthembu-van der Westhuizen';
  await admin.client.patch(`/users/${driver.id}`).send({ name }).expect(200);
  const page = await openApp(admin);
  await captureVariants(page, 'staff-cards-long-text', name);

  await openJob(page, job);
  await captureVariants(page, 'staff-detail-long-text', 'Timeline', getButton(page, /^Dry Bulk Terminal/));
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
  await captureVariants(page, 'jobs-driver-empty-segment', 'No new jobs');
  await openTab(page, 'Completed');
  await getVisibleText(page, job.ref).waitFor();
  await page.context().setOffline(true);

  await openJob(page, job);

  await captureVariants(
    page,
    'job-detail-not-downloaded',
    'Not saved on this phone',
    getVisibleText(page, 'Not saved on this phone').first(),
  );
});
