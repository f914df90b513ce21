import { expect } from '@playwright/test';
import { createJobFixture, postProof, postStatus } from '../../server/test/support/jobFixtures.js';
import {
  attachReceiptPdf,
  completeStep,
  confirmSheet,
  fillField,
  getButton,
  openJob,
  PDF_FILE,
  pickFile,
  pressButton,
} from '../support/actions.js';
import { captureScreen } from './support/captureScreen.js';
import { captureVariants } from './support/captureVariants.js';
import { test } from './support/test.js';
import { addTicketProof, createTripFixture } from './support/tripFixtures.js';

test('delivery complete', async ({ server, openApp }) => {
  const { driver } = await createTripFixture(server, 'at_offloading');
  const page = await openApp(driver);
  await pressButton(page, 'Delivered');
  await attachReceiptPdf(page);

  await page.context().setOffline(true);
  await confirmSheet(page);
  await captureVariants(page, 'delivery-complete-offline', /saved on this phone/);

  await page.context().setOffline(false);
  await captureVariants(page, 'delivery-complete', /The office has all/);
});

test('a replacement proof that the server refuses', async ({ server, openApp }) => {
  const { admin, driver, job } = await createTripFixture(server, 'at_loading');
  const proof = await addTicketProof(driver, job, { weightT: 34.18 });
  await admin.client
    .post(`/proofs/${proof.id}/review`)
    .send({ review: 'rejected', rejectReason: 'It is not readable.' });
  const page = await openApp(driver);
  await openJob(page, job);
  await captureVariants(page, 'job-detail-rejected-proof', 'Rejected', getButton(page, /Retake/));

  await pressButton(page, /Retake/);
  await fillField(page, 'Net weight', '34180');
  await pressButton(page, 'Save bill');
  await captureScreen(page, 'proof-form-errors', 'Add a photo or a PDF first.');

  await pressButton(page, 'Close');
  await captureScreen(page, 'proof-form-discard', 'Discard your changes?');
  await pressButton(page, 'Keep editing');

  await pickFile(page, 'Choose file', { ...PDF_FILE, buffer: Buffer.from('Not a PDF') });
  await captureScreen(page, 'proof-form-pdf', 'PDF attached');

  await pressButton(page, 'Save bill');
  await pressButton(page, /could not be sent/);
  await captureVariants(page, 'queue-failed', 'Share');

  await pressButton(page, 'Discard');
  await captureScreen(page, 'queue-discard', 'Discard this item?');

  await pressButton(page, 'Discard for good');
  await captureScreen(page, 'queue-empty', 'Everything is sent');
});

test('a cancellation that meets a queued step', async ({ server, openApp }) => {
  const { transporter, driver, job } = await createTripFixture(server, 'accepted');
  const page = await openApp(driver);
  await openJob(page, job);
  await page.context().setOffline(true);
  await completeStep(page, 'Drive to loading');
  await postStatus(transporter, job, 'cancelled', { note: 'The mine is closed for blasting.' });

  await page.context().setOffline(false);
  await captureScreen(page, 'queue-job-cancelled', 'Got it');

  await pressButton(page, 'Got it');
  await captureScreen(page, 'job-detail-cancelled', /closed for blasting/);
});

test('a queue item that cannot be read', async ({ server, openApp }) => {
  const { driver } = await createJobFixture(server);
  const page = await openApp(driver);
  await page.evaluate((userId) => localStorage.setItem(`queue/${userId}/corrupt`, '{"id":'), driver.id);
  await page.reload();

  await pressButton(page, /could not be sent/);
  await captureScreen(page, 'queue-unreadable', 'Damaged item');
});

test('proof viewer', async ({ server, openApp }) => {
  const { driver, job } = await createTripFixture(server, 'at_offloading');
  await postProof(driver, job, {
    type: 'offloading_receipt',
    note: 'Signed by the gate controller.',
    file: PDF_FILE.buffer,
  });
  const page = await openApp(driver);
  await openJob(page, job);

  await pressButton(page, /^Weighbridge bill/);
  await captureVariants(page, 'proof-photo', page.getByRole('img', { name: 'Weighbridge bill' }));

  await pressButton(page, 'Back');
  await pressButton(page, /^Offloading receipt/);
  // Chromium draws a PDF in two further frames inside the stand-in's own.
  await expect.poll(() => page.frames().length).toBe(4);
  await captureScreen(page, 'proof-pdf', page.getByTitle('Offloading receipt'));
});
