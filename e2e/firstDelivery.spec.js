import { createAdminFixture, generatePhone } from '../server/test/support/accountFixtures.js';
import { fetchJob } from '../server/test/support/jobFixtures.js';
import { fetchAllPages } from '../server/test/support/pages.js';
import {
  attachReceiptPdf,
  captureWeighbridgeBill,
  completeStep,
  confirmSheet,
  fillField,
  getJobStatus,
  getVisibleText,
  openJob,
  openTab,
  pressButton,
  signInWithCode,
} from './support/actions.js';
import { assignJobs, fillJobForm } from './support/dispatchActions.js';
import { expect, test } from './support/test.js';

const FIRST_JOB = { ref: 'J-000001' };

/** Follows the empty Jobs screen to an invitation, and returns the invited phone. */
async function inviteUser(page, role, textsByLabel) {
  const phone = generatePhone();
  await pressButton(page, `Invite a ${role}`);
  await fillField(page, 'Phone number', phone);
  for (const [label, text] of Object.entries(textsByLabel)) await fillField(page, label, text);
  await pressButton(page, `Invite ${role}`);
  await expect(getVisibleText(page, 'No jobs yet')).toBeVisible();
  return phone;
}

async function deliverJob(page, job) {
  await openJob(page, job);
  await completeStep(page, 'Accept job');
  await completeStep(page, 'Drive to loading');
  await completeStep(page, 'Arrived at loading');
  await pressButton(page, 'Loaded');
  await captureWeighbridgeBill(page);
  await confirmSheet(page);
  await completeStep(page, 'Drive to offloading');
  await completeStep(page, 'Arrived at offloading');
  await pressButton(page, 'Delivered');
  await attachReceiptPdf(page);
  await confirmSheet(page);
}

test('an empty organisation reaches its first delivery through the screens alone', async ({
  server,
  openApp,
}) => {
  test.slow();
  const admin = await createAdminFixture(server);
  const [adminPage, transporterPage, driverPage] = await Promise.all([openApp(admin), openApp(), openApp()]);

  const transporterPhone = await inviteUser(adminPage, 'transporter', {
    'Full name': 'Lerato Mokoena',
    'Company name': 'Ridgeway Haulage',
  });
  await signInWithCode(transporterPage, server, transporterPhone);
  const driverPhone = await inviteUser(transporterPage, 'driver', { 'Full name': 'Sipho Mahlangu' });
  await signInWithCode(driverPage, server, driverPhone);
  await expect(getVisibleText(driverPage, 'No jobs yet')).toBeVisible();
  await pressButton(transporterPage, 'New job');
  await fillJobForm(transporterPage, 'Sipho Mahlangu');
  await assignJobs(transporterPage);
  await deliverJob(driverPage, FIRST_JOB);

  await openTab(adminPage, 'Completed');
  await openJob(adminPage, FIRST_JOB);
  await expect(getJobStatus(adminPage)).toHaveText('Delivered');
  const [job] = await fetchAllPages(admin, '/jobs', { segment: 'completed' });
  expect((await fetchJob(admin, job)).proofs).toMatchObject([
    { type: 'weighbridge_bill', mime: 'image/jpeg', weightT: 34.18 },
    { type: 'offloading_receipt', mime: 'application/pdf' },
  ]);
});
