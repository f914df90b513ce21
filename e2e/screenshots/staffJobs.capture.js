import { createUserFixture } from '../../server/test/support/accountFixtures.js';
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
import { captureScreen } from './support/captureScreen.js';
import { enlargeText } from './support/enlargeText.js';
import { PHONES, SMALL_PHONE, test } from './support/test.js';
import { createTripFixture } from './support/tripFixtures.js';

for (const [suffix, phone] of Object.entries(PHONES)) {
  test(`a job on the road${suffix}`, async ({ seededUsers, openApp }) => {
    const page = await openApp(seededUsers.admin, phone);
    await captureScreen(page, `staff-cards${suffix}`, 'To offloading');

    await page
      .getByRole('button', { name: /To offloading/ })
      .first()
      .click();
    await captureScreen(page, `staff-detail${suffix}`, 'Share tracking link');

    await pressButton(page, 'More actions');
    await captureScreen(page, `staff-detail-menu${suffix}`, 'Cancel job');
    await pressSheetButton(page, 'Cancel job');
    await pressSheetButton(page, 'Keep job');

    await pressButton(page, / Loaded \d/);
    await captureScreen(page, `staff-detail-site${suffix}`, 'Loading site');
  });
}

test('a job on the road in Hindi', async ({ server, seededUsers, openApp }) => {
  const admin = await createUserFixture(server, seededUsers.admin, { role: 'admin' });
  await admin.client.patch('/me').send({ language: 'hi' }).expect(200);
  const page = await openApp({ ...admin, language: 'hi' }, { locale: 'hi-IN' });
  await captureScreen(page, 'hindi-staff-cards', 'अनलोडिंग की ओर');

  await page
    .getByRole('button', { name: /अनलोडिंग की ओर/ })
    .first()
    .click();
  await captureScreen(page, 'hindi-staff-detail', getButton(page, 'और विकल्प'));
});

for (const role of ['admin', 'driver']) {
  test(`large text for the ${role}`, async ({ seededUsers, openApp }) => {
    const page = await openApp(seededUsers[role], SMALL_PHONE);
    const jobCard = page.getByRole('button', { name: /To offloading/ }).first();
    await jobCard.waitFor();
    await enlargeText(page);
    await captureScreen(page, `large-text-jobs-${role}`, jobCard);

    await jobCard.click();
    await getVisibleText(page, 'Timeline').waitFor();
    await enlargeText(page);
    await captureScreen(page, `large-text-job-detail-${role}`, getJobStatus(page));
  });
}

test("a deactivated driver's job", async ({ server, openApp }) => {
  const { transporter, driver, job } = await createTripFixture(server, 'loaded');
  await server.dependencies.db('users').where({ id: driver.id }).update({ active: false });
  const page = await openApp(transporter);
  await captureScreen(page, 'staff-cards-needs-driver', 'Needs a driver');

  await openJob(page, job);
  await captureScreen(page, 'staff-detail-needs-driver', 'Reassign');

  await failRequests(page, /\/jobs/);
  await postProof(transporter, job, { type: 'seal_photo', weightT: undefined }).expect(201);
  await captureScreen(page, 'staff-detail-stale', getButton(page, /^Could not refresh/));
});
