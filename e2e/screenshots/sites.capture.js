import { createAdminFixture, createOrganisationFixture } from '../../server/test/support/accountFixtures.js';
import { addJob, buildSite, postStatus } from '../../server/test/support/jobFixtures.js';
import { fillField, openJob, openTab, pressButton } from '../support/actions.js';
import { chooseJobAction, pressRow, searchSite } from '../support/dispatchActions.js';
import { buildWindow } from './support/buildWindow.js';
import { captureScreen } from './support/captureScreen.js';
import { captureVariants } from './support/captureVariants.js';
import { test } from './support/test.js';
import { createTripFixture } from './support/tripFixtures.js';

const GATE = { lat: -25.88, lng: 29.24 };
const SEARCH_LABEL = 'Site, address or map link';

test('site search that finds no certain point', async ({ server, openApp }) => {
  const page = await openApp(await createAdminFixture(server));
  await pressButton(page, 'New job');
  await searchSite(page, 'Loading site', 'Gate 3 - 25.8700, 29.2300');
  await captureScreen(page, 'site-search-unreadable', /cannot be read/);

  await fillField(page, SEARCH_LABEL, '46JJ+22 Middelburg');
  await captureScreen(page, 'site-search-plus-code', /needs its town/);

  await fillField(page, SEARCH_LABEL, '29.23, -25.87');
  await captureScreen(page, 'site-search-remote', /far from any town/);
});

test('site form with a suggested pin, in another time zone', async ({ server, openApp }) => {
  const users = await createOrganisationFixture(server);
  for (let index = 0; index < 3; index += 1) {
    const job = await addJob(users, { status: 'en_route_to_load', loading: buildSite(buildWindow(1)) });
    await postStatus(users.driver, job, 'at_loading', GATE).expect(200);
  }
  const page = await openApp(users.admin, { timezoneId: 'Asia/Kolkata' });
  await pressButton(page, 'New job');
  await searchSite(page, 'Loading site', 'Colliery');
  await pressRow(page, 'Highveld Colliery');
  await captureVariants(
    page,
    'site-form-suggested-pin',
    /last three trucks/,
    page.getByText(/last three trucks/),
  );

  await captureVariants(page, 'site-form-time-zone', /time zone/, page.getByText(/time zone/));
});

test('pin adjuster', async ({ server, openApp }) => {
  const { transporter, job } = await createTripFixture(server, 'accepted');
  const page = await openApp(transporter);
  await openTab(page, 'In progress');
  await openJob(page, job);
  await chooseJobAction(page, 'Edit job');
  await page.getByRole('button', { name: job.offloading.name }).click();
  await captureScreen(page, 'site-pin-preview', page.getByTestId('basemap-tile').filter({ visible: true }));

  await pressButton(page, 'Adjust pin');
  const pinEditor = page.getByRole('dialog');
  await pinEditor.dragTo(pinEditor, { targetPosition: { x: 150, y: 360 }, steps: 10 });
  await captureScreen(page, 'site-pin-editor', /^Moved/);
});
