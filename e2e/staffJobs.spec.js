import { createUserFixture } from '../server/test/support/accountFixtures.js';
import { addJob, buildSite, createJobFixture } from '../server/test/support/jobFixtures.js';
import {
  fillField,
  getButton,
  getJobStatus,
  getVisibleText,
  openJob,
  pressButton,
  pressSheetButton,
} from './support/actions.js';
import { chooseJobAction } from './support/dispatchActions.js';
import { expect, test } from './support/test.js';

function getListedRefs(page) {
  return getVisibleText(page, /^J-\d{6}$/);
}

test('finds a completed job by its registration, whatever the case and spacing', async ({
  server,
  openApp,
}) => {
  const fixture = await createJobFixture(server);
  const completedJob = await addJob(fixture, { status: 'cancelled', vehicleReg: 'HB17LM MP' });
  const page = await openApp(fixture.transporter);

  await pressButton(page, 'Search jobs');
  await fillField(page, 'Job, ticket, driver, truck or town', 'hb 17 lm');

  await expect(getListedRefs(page)).toHaveText([completedJob.ref]);
});

test('lists only the late jobs under the Late filter', async ({ server, openApp }) => {
  const fixture = await createJobFixture(server);
  const loading = buildSite({
    windowStart: '2020-03-05T06:00:00.000Z',
    windowEnd: '2020-03-05T09:00:00.000Z',
  });
  const lateJob = await addJob(fixture, { loading });
  const page = await openApp(fixture.transporter);

  await page.getByRole('radio', { name: 'Late 1' }).click();

  await expect(getListedRefs(page)).toHaveText([lateJob.ref]);
});

test('cancels a job with a reason', async ({ server, openApp }) => {
  const { transporter, job } = await createJobFixture(server);
  const page = await openApp(transporter);
  await openJob(page, job);

  await chooseJobAction(page, 'Cancel job');
  await fillField(page, 'Reason', 'The mine is closed');
  await pressSheetButton(page, 'Cancel job');

  await expect(getJobStatus(page)).toHaveText('Cancelled');
});

test('a reassigned driver no longer sees the job or its chat', async ({ server, openApp }) => {
  const { transporter, driver, job } = await createJobFixture(server);
  const newDriver = await createUserFixture(server, transporter, { name: 'Anele Dube' });
  const driverPage = await openApp(driver);
  await openJob(driverPage, job);
  await pressButton(driverPage, 'Chat');
  await fillField(driverPage, 'Message', 'My truck will not start');
  await pressButton(driverPage, 'Send message');
  const staffPage = await openApp(transporter);
  await openJob(staffPage, job);
  await expect(getButton(staffPage, 'Chat, 1 unread')).toBeVisible();

  await chooseJobAction(staffPage, 'Reassign');
  await staffPage.getByRole('radio', { name: newDriver.name }).click();
  await pressSheetButton(staffPage, 'Reassign job');

  await expect(getVisibleText(staffPage, 'Given to Anele Dube')).toBeVisible();
  await expect(getVisibleText(driverPage, 'This job is no longer yours')).toBeVisible();
  await expect(driverPage.getByText('My truck will not start')).toHaveCount(0);
  await pressButton(driverPage, 'Back to jobs');
  await expect(getVisibleText(driverPage, 'No jobs yet')).toBeVisible();
});
