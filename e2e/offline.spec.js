import { createJobFixture, fetchJob, postProof, postStatus } from '../server/test/support/jobFixtures.js';
import {
  attachReceiptPdf,
  captureWeighbridgeBill,
  completeStep,
  confirmSheet,
  getButton,
  getJobStatus,
  getVisibleText,
  openJob,
  pressButton,
  pressSheetButton,
} from './support/actions.js';
import { expect, test } from './support/test.js';

/** Goes offline once the phone has stored the job's detail. */
async function goOfflineWithJob(page, job) {
  await page.waitForFunction(
    (jobId) => Object.values(localStorage).some((value) => value.includes(`["job","${jobId}","detail"]`)),
    job.id,
  );
  await page.context().setOffline(true);
}

test('a receipt uploaded offline reaches staff after reconnecting', async ({ server, openApp }) => {
  const { transporter, driver, job } = await createJobFixture(server, { status: 'at_offloading' });
  const driverPage = await openApp(driver);
  await openJob(driverPage, job);
  await goOfflineWithJob(driverPage, job);

  await pressButton(driverPage, 'Add proof');
  await attachReceiptPdf(driverPage);
  await expect(getButton(driverPage, /^Offloading receipt.*Queued/)).toBeVisible();
  await driverPage.context().setOffline(false);

  await expect(getButton(driverPage, /^Offloading receipt.*Done/)).toBeVisible();
  const staffPage = await openApp(transporter);
  await staffPage.getByRole('tab', { name: 'In progress' }).click();
  await openJob(staffPage, job);
  await expect(getButton(staffPage, /^Offloading receipt.*To review/)).toBeVisible();
});

test('a step queued for a cancelled job is dropped', async ({ server, openApp }) => {
  const { transporter, driver, job } = await createJobFixture(server, { status: 'at_loading' });
  await postProof(driver, job);
  const page = await openApp(driver);
  await openJob(page, job);
  await goOfflineWithJob(page, job);
  await postStatus(transporter, job, 'cancelled');

  await completeStep(page, 'Loaded');
  await page.context().setOffline(false);

  await expect(page.getByRole('dialog').getByText('Job was cancelled')).toBeVisible();
  await pressSheetButton(page, 'Got it');
  await expect(getJobStatus(page)).toHaveText('Cancelled');
  expect((await fetchJob(transporter, job)).status).toBe('cancelled');
});

test('a whole trip done offline, with a restart, arrives in order with its device times', async ({
  server,
  openApp,
}) => {
  const { driver, job } = await createJobFixture(server);
  const page = await openApp(driver);
  await goOfflineWithJob(page, job);

  await openJob(page, job);
  for (const step of ['Accept job', 'Drive to loading', 'Arrived at loading']) await completeStep(page, step);
  await pressButton(page, 'Loaded');
  await captureWeighbridgeBill(page);
  await confirmSheet(page);
  await page.reload();
  await openJob(page, job);
  for (const step of ['Drive to offloading', 'Arrived at offloading']) await completeStep(page, step);
  await pressButton(page, 'Delivered');
  await attachReceiptPdf(page);
  await confirmSheet(page);
  await expect(getVisibleText(page, /9 items are saved on this phone/)).toBeVisible();
  const reconnectedAt = new Date().toISOString();
  await page.context().setOffline(false);

  await expect.poll(() => fetchJob(driver, job)).toMatchObject({ status: 'delivered' });
  const { events, proofs } = await fetchJob(driver, job);
  const eventTimes = [...events.map((event) => event.at), reconnectedAt];
  expect(events).toHaveLength(7);
  expect(eventTimes).toEqual(eventTimes.toSorted());
  expect(proofs.map((proof) => proof.mime)).toEqual(['image/jpeg', 'application/pdf']);
});
