import { createJobFixture, fetchJob } from '../server/test/support/jobFixtures.js';
import {
  attachReceiptPdf,
  captureWeighbridgeBill,
  confirmSheet,
  getVisibleText,
  openJob,
  openTab,
  pressButton,
} from './support/actions.js';
import { expect, test } from './support/test.js';

test('"Loaded" is blocked until a weighbridge bill is uploaded', async ({ server, openApp }) => {
  const { driver, job } = await createJobFixture(server, { status: 'at_loading' });
  const page = await openApp(driver);
  await openJob(page, job);

  await pressButton(page, 'Loaded');
  await expect(getVisibleText(page, 'Add the weighbridge bill')).toBeVisible();
  await captureWeighbridgeBill(page, '34,56');
  await confirmSheet(page);

  await expect.poll(() => fetchJob(driver, job)).toMatchObject({ status: 'loaded', loadedWeightT: 34.56 });
});

test('"Delivered" is blocked until a receipt is uploaded', async ({ server, openApp }) => {
  const { driver, job } = await createJobFixture(server, { status: 'at_offloading' });
  const page = await openApp(driver);

  await pressButton(page, 'Delivered');
  await expect(getVisibleText(page, 'Add the offloading receipt')).toBeVisible();
  await attachReceiptPdf(page);
  await confirmSheet(page);

  await expect.poll(() => fetchJob(driver, job)).toMatchObject({ status: 'delivered' });
  await pressButton(page, 'Back to jobs');
  await openTab(page, 'Completed');
  await expect(getVisibleText(page, job.ref)).toBeVisible();
});
