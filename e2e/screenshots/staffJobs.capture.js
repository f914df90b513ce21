import { postProof } from '../../server/test/support/jobFixtures.js';
import {
  getButton,
  getJobStatus,
  getVisibleText,
  openJob,
  pressButton,
  pressSheetButton,
} from '../support/actions.js';
import { failRequests } from './support/apiStates.js';
import { captureVariants } from './support/captureVariants.js';
import { test } from './support/test.js';
import { createTripFixture } from './support/tripFixtures.js';

test('a job on the road', async ({ seededUsers, openApp }) => {
  const page = await openApp(seededUsers.admin);
  await captureVariants(page, 'staff-cards', 'To offloading');

  await page
    .getByRole('button', { name: /To offloading/ })
    .first()
    .click();
  await captureVariants(page, 'staff-detail', 'Share tracking link');

  await pressButton(page, 'More actions');
  await captureVariants(page, 'staff-detail-menu', 'Cancel job');
  await pressSheetButton(page, 'Cancel job');
  await captureVariants(page, 'staff-detail-cancellation', 'Keep job');
  await pressSheetButton(page, 'Keep job');

  await pressButton(page, / Loaded .* ticket /i);
  await captureVariants(page, 'staff-detail-site', 'Loading site');
  await page.keyboard.press('Escape');

  await page.context().setOffline(true);
  await captureVariants(page, 'staff-detail-offline', /^No signal ·/, getJobStatus(page));
  await captureVariants(page, 'staff-detail-timeline', 'Timeline', getVisibleText(page, '2 steps to go'));
});

test("a deactivated driver's job", async ({ server, openApp }) => {
  const { transporter, driver, job } = await createTripFixture(server, 'loaded');
  await server.dependencies.db('users').where({ id: driver.id }).update({ active: false });
  const page = await openApp(transporter);
  await captureVariants(page, 'staff-cards-needs-driver', 'Needs a driver');

  await openJob(page, job);
  await captureVariants(page, 'staff-detail-needs-driver', 'Reassign');

  await failRequests(page, /\/jobs/);
  await postProof(transporter, job, { type: 'seal_photo', weightT: undefined }).expect(201);
  await captureVariants(page, 'staff-detail-stale', getButton(page, /^Could not refresh/));
});
