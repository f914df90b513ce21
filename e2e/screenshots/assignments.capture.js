import { createUserFixture } from '../../server/test/support/accountFixtures.js';
import { postReassignment } from '../../server/test/support/assignmentFixtures.js';
import { addJob, createJobFixture } from '../../server/test/support/jobFixtures.js';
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
import { captureScreen } from './support/captureScreen.js';
import { PHONES, test } from './support/test.js';

for (const [suffix, phone] of Object.entries(PHONES)) {
  test(`taking over and declining${suffix}`, async ({ server, openApp }) => {
    const { transporter, job } = await createJobFixture(server, { status: 'at_loading' });
    const reliefDriver = await createUserFixture(server, transporter, { name: 'Thabo Nkosi' });
    await postReassignment(transporter, job, reliefDriver, { vehicleReg: 'JC80PW NW' }).expect(200);
    const page = await openApp(reliefDriver, phone);
    await openJob(page, job);
    await captureScreen(page, `takeover${suffix}`, /Another driver started/);
    await pressButton(page, 'Decline');
    await captureScreen(page, `takeover-decline${suffix}`, 'Truck not ready');
    await pressSheetButton(page, 'Not now');
    await pressButton(page, 'Take over');
    await captureScreen(page, `takeover-confirm${suffix}`, /You carry on/);
    await confirmSheet(page);

    await pressButton(page, 'Loaded');
    await pickFile(page, 'Take photo', PHOTO_FILE);
    await fillField(page, 'Ticket number', '0048213');
    await fillField(page, 'Net weight', '34180');
    await captureScreen(page, `proof-form-from-step${suffix}`, '34.18 t');
    await fillField(page, 'Net weight', '52640');
    await pressButton(page, 'Save bill');
    await captureScreen(page, `proof-form-unusual-weight${suffix}`, 'Is 52.64 t right?');
    await pressSheetButton(page, 'Change the weight');
    await fillField(page, 'Net weight', '34.18');
    await postReassignment(transporter, job, { id: job.driverId }).expect(200);
    await captureScreen(page, `proof-form-job-lost${suffix}`, /This job went to another driver/);
    await pressButton(page, 'Save bill');
    await captureScreen(page, `proof-handed-in${suffix}`, 'The office has it');
  });

  test(`manual delivery and tickets${suffix}`, async ({ server, openApp }) => {
    const { admin, driver, job, transporter } = await createJobFixture(server, { status: 'at_offloading' });
    const page = await openApp(admin, phone);
    await findJob(page, job);
    await pressButton(page, /^Count as delivered For/);
    await captureScreen(page, `manual-delivery-proof-needed${suffix}`, /It needs a bill/);
    await postReview(admin, job.proofs[0]).expect(200);
    await postReview(admin, await addReceipt(driver, job, { weightT: 33.9, ticketNo: '0048213' })).expect(
      200,
    );
    await fillField(page, 'What happened', 'His phone died at the gate.');
    await captureScreen(page, `manual-delivery${suffix}`, '33.9 t');
    await pressSheetButton(page, 'Count as delivered');
    await getJobStatus(page).scrollIntoViewIfNeeded();
    await captureScreen(page, `manual-delivery-closed${suffix}`, /counted this load/);

    await addReceipt(driver, job, { weightT: 34.1, ticketNo: '0048260', receivedBy: 'N. Zulu' });
    await addReceipt(driver, await addJob({ transporter, driver }), { ticketNo: '48260' });
    await page.reload();
    await openTab(page, 'Review');
    await getVisibleText(page, 'Counts').scrollIntoViewIfNeeded();
    await captureScreen(page, `review-second-receipt${suffix}`, 'Counts');
    await pressButton(page, 'Change the ticket number');
    await captureScreen(page, `review-ticket${suffix}`, 'Both are right');
  });
}
