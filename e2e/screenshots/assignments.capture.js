import { getTicketNo, renderTicketImage } from '../../server/dev/sampleFiles.js';
import { createUserFixture } from '../../server/test/support/accountFixtures.js';
import { postReassignment } from '../../server/test/support/assignmentFixtures.js';
import { addJob } from '../../server/test/support/jobFixtures.js';
import { addReceipt, postReview } from '../../server/test/support/reviewFixtures.js';
import {
  confirmSheet,
  fillField,
  getJobStatus,
  getVisibleText,
  openJob,
  openTab,
  PHOTO_FILE,
  pickFile,
  pressButton,
  pressSheetButton,
} from '../support/actions.js';
import { findJob } from '../support/assignmentActions.js';
import { captureVariants } from './support/captureVariants.js';
import { test } from './support/test.js';
import { addTicketProof, createTripFixture } from './support/tripFixtures.js';

test('a takeover', async ({ server, openApp }) => {
  const { transporter, job } = await createTripFixture(server, 'at_loading');
  const reliefDriver = await createUserFixture(server, transporter, { name: 'Thabo Nkosi' });
  await postReassignment(transporter, job, reliefDriver, { vehicleReg: 'JC80PW NW' }).expect(200);
  const page = await openApp(reliefDriver);
  await openJob(page, job);
  await captureVariants(page, 'takeover', /Another driver started/);
  await pressButton(page, 'Decline');
  await captureVariants(page, 'takeover-decline', 'Truck not ready');
  await pressSheetButton(page, 'Not now');
  await pressButton(page, 'Take over');
  await captureVariants(page, 'takeover-confirm', /You carry on/);
  await confirmSheet(page);

  await pressButton(page, 'Loaded');
  const printedAt = new Date();
  const buffer = await renderTicketImage({ vehicleReg: 'JC80PW NW', printedAt });
  await pickFile(page, 'Take photo', { ...PHOTO_FILE, buffer });
  await fillField(page, 'Ticket number', getTicketNo(printedAt));
  await fillField(page, 'Net weight', '34180');
  await captureVariants(page, 'proof-form-from-step', '34.18 t');
  await fillField(page, 'Net weight', '52640');
  await pressButton(page, 'Save bill');
  await captureVariants(page, 'proof-form-unusual-weight', 'Is 52.64 t right?');
  await pressSheetButton(page, 'Change the weight');
  await fillField(page, 'Net weight', '34.18');
  await postReassignment(transporter, job, { id: job.driverId }).expect(200);
  await captureVariants(page, 'proof-form-job-lost', /This job went to another driver/);
  await pressButton(page, 'Save bill');
  await captureVariants(page, 'proof-handed-in', 'The office has it');
});

test('a manual delivery', async ({ server, openApp }) => {
  const { admin, driver, job, transporter } = await createTripFixture(server, 'at_offloading');
  const type = 'offloading_receipt';
  const page = await openApp(admin);
  await findJob(page, job);
  await pressButton(page, /^Count as delivered For/);
  await captureVariants(page, 'manual-delivery-proof-needed', /It needs a bill/);
  await postReview(admin, job.proofs[0]).expect(200);
  await postReview(admin, await addTicketProof(driver, job, { type, weightT: 33.9 })).expect(200);
  await fillField(page, 'What happened', 'His phone died at the gate.');
  await captureVariants(page, 'manual-delivery', '33.9 t');
  await pressSheetButton(page, 'Count as delivered');
  await captureVariants(page, 'manual-delivery-closed', /counted this load/, getJobStatus(page));

  await pressButton(page, /^Stop counting it/);
  await captureVariants(page, 'manual-delivery-withdrawal', /^Its tonnes leave/);

  const { ticketNo } = await addTicketProof(driver, job, { type, weightT: 34.1, receivedBy: 'N. Zulu' });
  await addReceipt(driver, await addJob({ transporter, driver }), { ticketNo });
  await page.reload();
  await openTab(page, 'Review');
  await captureVariants(page, 'review-second-receipt', 'Counts', getVisibleText(page, 'Counts'));
  await pressButton(page, 'Change the ticket number');
  await captureVariants(page, 'review-ticket', 'Both are right');
});
