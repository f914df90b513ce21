import { createAdminFixture } from '../../server/test/support/accountFixtures.js';
import { fillField, openJob, openTab, pressButton } from '../support/actions.js';
import { chooseJobAction, pressRow, searchSite } from '../support/dispatchActions.js';
import { failRequests } from './support/apiStates.js';
import { captureRequestStates } from './support/captureRequestStates.js';
import { captureScreen } from './support/captureScreen.js';
import { captureVariants } from './support/captureVariants.js';
import { SMALL_PHONE, test } from './support/test.js';
import { createTripFixture } from './support/tripFixtures.js';

const JOB_REF_PATTERN = /^J-\d{6}$/;

test('staff jobs and reassignment', async ({ seededUsers, openApp }) => {
  const page = await openApp(seededUsers.admin);
  await captureVariants(page, 'jobs-staff', 'Problems');

  await pressRow(page, 'J-');
  await chooseJobAction(page, 'Reassign');
  await captureVariants(page, 'reassign', 'On a job');

  await page.getByRole('radio', { checked: false }).first().click();
  await captureVariants(page, 'reassign-confirmation', 'Same truck');
});

test('new job', async ({ seededUsers, openApp }) => {
  const page = await openApp(seededUsers.transporter);
  await openTab(page, 'Assigned');
  await pressRow(page, 'J-');
  await captureScreen(page, 'job-detail-staff', 'Edit job');

  await pressButton(page, 'Back');
  await pressButton(page, 'New job');
  await page.getByRole('radio').first().click();
  await pressRow(page, 'Choose drivers');
  await page.getByRole('checkbox', { name: 'expired' }).first().click();
  await page.getByRole('checkbox', { checked: false }).first().click();
  await captureVariants(page, 'driver-picker', 'Done');

  await pressButton(page, 'Done');
  await captureVariants(page, 'job-form', 'Assign 2 jobs');

  await page
    .getByRole('button', { name: /\d\d:\d\d/ })
    .first()
    .click();
  await captureVariants(page, 'site-form', 'Use this site');
});

test('job search', async ({ seededUsers, openApp }) => {
  const page = await openApp(seededUsers.admin);
  await pressButton(page, 'Search jobs');
  await fillField(page, 'Job, ticket, driver, truck or town', 'Timbuktu');
  await captureScreen(page, 'job-search-empty', 'No job matches');

  await fillField(page, 'Job, ticket, driver, truck or town', 'richards');
  await captureVariants(page, 'job-search', JOB_REF_PATTERN);
});

test('site search and form errors', async ({ seededUsers, openApp }) => {
  const page = await openApp(seededUsers.transporter);
  await pressButton(page, 'New job');
  await captureScreen(page, 'job-form-empty', 'Start from a recent route');

  await fillField(page, 'Weight (t)', '34180');
  await pressButton(page, 'Assign job');
  await captureScreen(page, 'job-form-errors', 'Enter the cargo.');

  await searchSite(page, 'Loading site', 'Rich');
  await captureScreen(page, 'site-search', 'Towns');

  await fillField(page, 'Site, address or map link', 'https://maps.app.goo.gl/x1');
  await captureScreen(page, 'site-search-short-link', /Shortened links/);

  await fillField(page, 'Site, address or map link', '-28.8, 32.05');
  await captureScreen(page, 'site-search-coordinates', 'Exact spot');

  await pressRow(page, 'Near');
  await pressButton(page, 'Use this site');
  await page.getByLabel('Contact phone (optional)').scrollIntoViewIfNeeded();
  await captureScreen(page, 'site-form-errors', 'Choose when the window starts.');
});

test('a new organisation', async ({ server, openApp }) => {
  const page = await openApp(await createAdminFixture(server));
  await captureScreen(page, 'jobs-staff-empty', 'Invite a transporter');

  await pressButton(page, 'New job');
  await pressRow(page, 'Loading site');
  await captureScreen(page, 'site-search-empty', 'Where is the site?');

  await pressButton(page, 'Back');
  await pressRow(page, 'Choose drivers');
  await captureScreen(page, 'driver-picker-empty', 'No drivers yet');
});

test('staff jobs without a response', async ({ server, openApp }) => {
  const page = await openApp(await createAdminFixture(server));
  await captureRequestStates(page, 'jobs-staff', /\/job/, () => openTab(page, 'Jobs'));
});

for (const [name, urlPattern, rowTitle] of [
  ['driver-picker', /\/users/, 'Choose drivers'],
  ['site-search', /\/sites/, 'Loading site'],
]) {
  test(`${name} without a response`, async ({ server, openApp }) => {
    const page = await openApp(await createAdminFixture(server));
    await captureRequestStates(page, name, urlPattern, async () => {
      await pressButton(page, 'New job');
      await pressRow(page, rowTitle);
    });
  });
}

test('a repeated job without a response', async ({ server, openApp }) => {
  const { transporter, job } = await createTripFixture(server, 'accepted');
  const page = await openApp(transporter, SMALL_PHONE);
  await openTab(page, 'In progress');
  await openJob(page, job);
  await chooseJobAction(page, 'Repeat job');
  await failRequests(page, /\/job-batches/);
  await pressButton(page, 'Assign job');
  await captureScreen(page, 'job-form-failed-small', /^No answer from Haulnote/);
});

test('an offline edit with long text', async ({ server, openApp }) => {
  const { transporter, driver, job } = await createTripFixture(server, 'accepted', {
    cargo: 'Washed thermal coal, export grade RB1',
    loading: { name: 'Highveld Consolidated Collieries, North Shaft Rapid Load-out Terminal, Gate 14' },
  });
  await transporter.client
    .patch(`/users/${driver.id}`)
    .send({ name: 'Johannes Christiaan van der Westhuizen-Mahlangu' })
    .expect(200);
  const page = await openApp(transporter);
  await openTab(page, 'In progress');
  await openJob(page, job);
  await chooseJobAction(page, 'Edit job');
  await captureScreen(page, 'job-form-long-text', 'Save changes');

  await page.context().setOffline(true);
  await captureScreen(page, 'job-form-offline', /You need a connection/);
});
