import { createOrganisationFixture, createUserFixture } from '../server/test/support/accountFixtures.js';
import { createTransferFixture, postReassignment } from '../server/test/support/assignmentFixtures.js';
import { addIssue, createIssueFixture } from '../server/test/support/issueFixtures.js';
import {
  addJob,
  advanceJob,
  createJobFixture,
  fetchJob,
  postStatus,
} from '../server/test/support/jobFixtures.js';
import { fetchMessages } from '../server/test/support/messageFixtures.js';
import { addReceipt, fetchProof, postReview } from '../server/test/support/reviewFixtures.js';
import {
  captureWeighbridgeBill,
  completeStep,
  confirmSheet,
  fillField,
  getButton,
  getJobStatus,
  getVisibleText,
  openTab,
  PHOTO_FILE,
  pickFile,
  pressButton,
  pressSheetButton,
} from './support/actions.js';
import {
  addPaperProof,
  expectAlert,
  expectDeliveredWeight,
  findJob,
  openJobAndGoOffline,
} from './support/assignmentActions.js';
import { reportCriticalBreakdown } from './support/issueActions.js';
import { expect, test } from './support/test.js';

test('a relief driver finishes a load whose first driver broke down offline', async ({ server, openApp }) => {
  const { admin, transporter, driver, job } = await createJobFixture(server, { status: 'at_loading' });
  const reliefDriver = await createUserFixture(server, transporter, { name: 'Anele Dube' });
  const driverPage = await openApp(driver);
  await openJobAndGoOffline(driverPage, job);
  await pressButton(driverPage, 'Loaded');
  await captureWeighbridgeBill(driverPage, '34180');
  await pressSheetButton(driverPage, 'Not yet');
  await reportCriticalBreakdown(driverPage);
  await expect(getVisibleText(driverPage, 'The office does not know yet')).toBeVisible();
  await postReassignment(transporter, job, reliefDriver, { vehicleReg: 'JC80PW NW' }).expect(200);

  await driverPage.reload();
  await driverPage.context().setOffline(false);

  await expect(getVisibleText(driverPage, 'The office has it')).toBeVisible();
  const adminPage = await openApp(admin);
  await expect(getButton(adminPage, /^Critical: Breakdown · KX42RT MP/)).toBeVisible();
  await openTab(adminPage, 'Review');
  await openTab(adminPage, 'Proof');
  await pressButton(adminPage, 'Accept');
  await expect.poll(() => fetchJob(admin, job)).toMatchObject({ loadedWeightT: 34.18 });
  const reliefPage = await openApp(reliefDriver);
  await completeStep(reliefPage, 'Take over');
  await completeStep(reliefPage, 'Loaded');
  await expect.poll(() => fetchJob(admin, job)).toMatchObject({ status: 'loaded' });
  await advanceJob(reliefDriver, await fetchJob(admin, job), 'delivered');
  await expectDeliveredWeight(adminPage, '34 t');
});

test('an admin counts a load from paper tickets', async ({ server, openApp }) => {
  const { admin, driver, job } = await createJobFixture(server, { status: 'at_loading' });
  const page = await openApp(admin);
  await findJob(page, job);

  await pressButton(page, /^Count as delivered For/);
  await addPaperProof(page, {
    rowName: /weighbridge bill/,
    weightLabel: 'Net weight',
    weightText: '34,18',
    saveLabel: 'Save bill',
  });
  await addPaperProof(page, {
    rowName: /offloading receipt/,
    weightLabel: 'Delivered weight (optional)',
    weightText: '34 100',
    saveLabel: 'Save receipt',
  });
  await page
    .getByLabel('Delivered at')
    .fill(new Date().toLocaleString('sv-SE', { timeZone: admin.timeZone }).slice(0, 16).replace(' ', 'T'));
  await fillField(page, 'What happened', 'The phone was dead.');
  await getButton(page.getByRole('dialog'), 'Count as delivered').dblclick();

  await expect(getJobStatus(page)).toHaveText('Closed by office');
  await expectDeliveredWeight(page, '34.1 t');
  await expectAlert(await openApp(driver), 'Closed by office');
});

test('a delivery that a cancellation crossed is counted', async ({ server, openApp }) => {
  const { admin, transporter, driver, job } = await createJobFixture(server, { status: 'at_offloading' });
  const driverPage = await openApp(driver);
  await openJobAndGoOffline(driverPage, job);
  await pressButton(driverPage, 'Delivered');
  await pickFile(driverPage, 'Take photo', PHOTO_FILE);
  await fillField(driverPage, 'Delivered weight (optional)', '33.97');
  await pressButton(driverPage, 'Save receipt');
  await confirmSheet(driverPage);
  await postStatus(transporter, job, 'cancelled').expect(200);

  await driverPage.context().setOffline(false);

  await expect(getVisibleText(driverPage, 'Job was cancelled').first()).toBeVisible();
  await expectAlert(await openApp(transporter), 'Receipt for a cancelled job');
  const page = await openApp(admin);
  await findJob(page, job);
  await pressButton(page, /^Count as delivered For/);
  await fillField(page, 'What happened', 'Delivered before we cancelled.');
  await pressSheetButton(page, 'Count as delivered');
  await expect(getJobStatus(page)).toHaveText('Closed by office');
  await expectDeliveredWeight(page, '33.97 t');
});

test('a transporter resolves its own issue after the job has moved to another', async ({
  server,
  openApp,
}) => {
  const { transporter, driver, job, transferJob } = await createTransferFixture(server);
  await addIssue(driver, job);
  await transferJob();
  server.dependencies.clock.setCurrentTime(new Date());
  const page = await openApp(transporter);

  await pressButton(page, /^Critical: Breakdown/);
  await pressButton(page, 'Resolve');
  await fillField(page, 'What was done (optional)', 'New battery.');
  await pressButton(page, 'Mark as resolved');

  await expectAlert(await openApp(driver), `${job.ref} · Breakdown · New battery.`);
});

test('a ticket that is submitted twice counts once after its rejection', async ({ server, openApp }) => {
  const { admin, ...accounts } = await createOrganisationFixture(server);
  const receipts = [];
  for (const ticketNo of ['0048213', '48 213']) {
    const job = await addJob(accounts, { status: 'at_offloading' });
    await postReview(admin, job.proofs[0]).expect(200);
    receipts.push(await addReceipt(accounts.driver, job, { ticketNo, weightT: 33.9 }));
    await postStatus(accounts.driver, job, 'delivered').expect(200);
  }
  await postReview(admin, receipts[0]).expect(200);
  const page = await openApp(admin);
  await openTab(page, 'Review');
  await expect(getVisibleText(page, 'This ticket number is also on J-000001.')).toBeVisible();

  await pressButton(page, 'Reject');
  await pressButton(page, 'This ticket was used for another load.');

  await expect.poll(() => fetchProof(admin, receipts[1])).toMatchObject({ review: 'rejected' });
  await expectDeliveredWeight(page, '33.9 t');
});

test("a resolution note survives a colleague's earlier resolution", async ({ server, openApp }) => {
  const { admin, transporter, job, issue } = await createIssueFixture(server);
  const page = await openApp(transporter);
  await pressButton(page, /^Critical: Breakdown/);
  await pressButton(page, 'Resolve');
  await fillField(page, 'What was done (optional)', 'Tow truck booked.');

  await admin.client.post(`/issues/${issue.id}/resolve`).send({ note: 'Mechanic sent.' }).expect(200);

  await expect(getVisibleText(page, `Already resolved by ${admin.name}`)).toBeVisible();
  await pressSheetButton(page, 'Send it in chat');
  await expect.poll(() => fetchMessages(admin, job)).toMatchObject([{ text: 'Tow truck booked.' }]);
});

test("an edit replaces a colleague's value only after showing it", async ({ server, openApp }) => {
  const { admin, transporter, job } = await createJobFixture(server);
  const page = await openApp(transporter);
  await findJob(page, job);
  await pressButton(page, 'Edit job');
  await fillField(page, 'Cargo', 'Maize');
  await admin.client.patch(`/jobs/${job.id}`).send({ cargo: 'Chrome', plannedWeightT: 30 }).expect(200);

  await pressButton(page, /^Save/);
  await expect(getVisibleText(page, /Cargo is now Chrome/)).toBeVisible();
  await pressButton(page, 'Save my version');

  await expect.poll(() => fetchJob(admin, job)).toMatchObject({ cargo: 'Maize', plannedWeightT: 30 });
});
