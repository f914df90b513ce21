import { renderWeighbridgeFile } from '../../server/dev/seed/weighbridgeFile.js';
import { createOrganisationFixture } from '../../server/test/support/accountFixtures.js';
import { addJob } from '../../server/test/support/jobFixtures.js';
import {
  addLoad,
  closeDraft,
  createOrderFixture,
  postVoiding,
} from '../../server/test/support/orderFixtures.js';
import { openFromOffice, openRow } from '../support/accountActions.js';
import {
  getButton,
  getVisibleText,
  openJob,
  openTab,
  pressButton,
  pressSheetButton,
} from '../support/actions.js';
import { chooseDrivers, pressRow } from '../support/dispatchActions.js';
import { matchWeighbridgeFile } from '../support/orderActions.js';
import { failRequests, restartWithoutCache } from './support/apiStates.js';
import { captureRequestStates } from './support/captureRequestStates.js';
import { captureScreen } from './support/captureScreen.js';
import { PHONES, SMALL_PHONE, test } from './support/test.js';

const ORDER_TITLE = 'Coal to Richards Bay';

for (const [suffix, phone] of Object.entries(PHONES)) {
  test(`office, order, match and draft${suffix}`, async ({ server, seededUsers, openApp }) => {
    const page = await openApp(seededUsers.admin, phone);
    await openTab(page, 'Office');
    await captureScreen(page, `office${suffix}`, ORDER_TITLE);

    await pressRow(page, ORDER_TITLE);
    await captureScreen(page, `order${suffix}`, 'O-000001');

    await pressButton(page, 'Back');
    await pressRow(page, 'Match tickets');
    await captureScreen(page, `match-setup${suffix}`, 'Choose the file');
    await matchWeighbridgeFile(
      page,
      'Dry Bulk Terminal',
      await renderWeighbridgeFile(server.dependencies.db),
    );
    await captureScreen(page, `match-results${suffix}`, 'Different 1');

    await pressButton(page, 'Close');
    await pressRow(page, 'Statements');
    await captureScreen(page, `statements${suffix}`, 'Ridgeway Haulage');
    await pressRow(page, 'Ridgeway Haulage');
    await captureScreen(page, `statement-draft${suffix}`, 'To pay, before tax');
  });
}

test('order form and dispatch', async ({ seededUsers, openApp }) => {
  const page = await openApp(seededUsers.admin);
  await openFromOffice(page, 'See all');
  await captureScreen(page, 'order-list', /^O-000001/);

  await pressRow(page, ORDER_TITLE);
  await pressRow(page, 'Karoo Bulk');
  await captureScreen(page, 'order-loads', /^J-/);
  await pressButton(page, 'Pickup date');
  await captureScreen(page, 'order-loads-period', 'Use these dates');
  await pressSheetButton(page, 'This month');
  await pressButton(page, 'Back');

  await pressButton(page, 'More actions');
  await captureScreen(page, 'order-menu', 'Repeat order');
  await pressSheetButton(page, 'Close order');
  await captureScreen(page, 'order-close', 'Each driver is told');
  await pressSheetButton(page, 'Not now');

  await pressButton(page, 'More actions');
  await pressSheetButton(page, 'Edit order');
  await captureScreen(page, 'order-form', 'Total tonnes');
  await getVisibleText(page, 'Loaded weight').scrollIntoViewIfNeeded();
  await captureScreen(page, 'order-form-allocations', 'Add a transporter');
  await pressRow(page, 'Ridgeway Haulage');
  await captureScreen(page, 'order-form-allocation', 'Their tonnes');
  await pressButton(page, 'Back');
  await pressButton(page, 'Close');

  await pressButton(page, 'Assign trucks');
  await chooseDrivers(page, ['Busi Cele', 'Dawid Jacobs', 'Kagiso Molefe', 'Tendai Moyo']);
  await captureScreen(page, 'order-dispatch', /more than Karoo Bulk has left/);
});

test('statement of a transporter', async ({ seededUsers, openApp }) => {
  const page = await openApp(seededUsers.transporter);
  await openFromOffice(page, ORDER_TITLE);
  await captureScreen(page, 'order-transporter', 'Your terms');

  await pressButton(page, 'Back');
  await pressRow(page, 'Statements');
  await pressRow(page, 'Ridgeway Haulage');
  await captureScreen(page, 'statement-draft-transporter', 'Due to you, before tax');
  await pressRow(page, 'Proof not reviewed');
  await captureScreen(page, 'statement-excluded', /^J-/);
});

test('statement lines and voiding', async ({ seededUsers, openApp }) => {
  const page = await openApp(seededUsers.admin);
  await openFromOffice(page, 'Statements');
  await openRow(page, 'S-000001');
  await captureScreen(page, 'statement-closed', 'All tickets');
  await pressButton(page, 'Void statement');
  await captureScreen(page, 'statement-void-sheet', 'Void S-000001?');
  await pressSheetButton(page, 'Not now');

  await pressButton(page, 'Back');
  await pressRow(page, 'Ridgeway Haulage');
  await openRow(page, 'Tickets, weights and amounts');
  await captureScreen(page, 'statement-lines', /^J-/);
  await page
    .getByRole('button', { name: /min\sstanding/ })
    .first()
    .click();
  await captureScreen(page, 'statement-line', 'Open job');
});

test('office states', async ({ server, openApp }) => {
  const { admin } = await createOrganisationFixture(server);
  const page = await openApp(admin);
  await openTab(page, 'Office');
  await captureScreen(page, 'office-empty', 'New order');
  await pressRow(page, 'Match tickets');
  await captureScreen(page, 'match-empty', 'No tickets yet');
  await pressButton(page, 'Close');
  await pressRow(page, 'Statements');
  await captureScreen(page, 'statements-empty', 'No statement closed yet');
  await pressButton(page, 'Back');
  await pressButton(page, 'New order');
  await pressButton(page, 'Create order');
  await captureScreen(page, 'order-form-errors', 'Enter the tonnes.');

  await captureRequestStates(page, 'statements', /\/statements(\?|$)/, () =>
    openFromOffice(page, 'Statements'),
  );

  await failRequests(page, /\/office-summary/);
  await restartWithoutCache(page);
  await openTab(page, 'Office');
  await captureScreen(page, 'office-error', getButton(page, /^Cannot reach Haulnote/));
});

test('long order offline', async ({ server, openApp }) => {
  const fixture = await createOrderFixture(
    server,
    { targetWeightT: 1_250_000.5, ratePerT: '123456.789' },
    {
      cargo: 'Washed low-sulphur thermal coal, 0–50 mm, export grade',
      customerName: 'KwaZulu-Natal Consolidated Energy and Minerals Holdings',
      targetWeightT: 2_500_000,
    },
  );
  await addLoad(fixture, { cargo: fixture.order.cargo });
  await postVoiding(fixture.admin, await closeDraft(fixture));
  const page = await openApp(fixture.admin, SMALL_PHONE);
  await openFromOffice(page, 'Statements');
  await openRow(page, 'S-000001');
  await captureScreen(page, 'statement-void-small', 'Void, not to be paid');

  await page.reload();
  await openFromOffice(page, 'Washed');
  await captureScreen(page, 'order-long-small', 'O-000001');
  await pressButton(page, 'Back');
  await page.context().setOffline(true);
  await page.reload();
  await openTab(page, 'Office');
  await captureScreen(page, 'office-offline-small', /as of/i);
});

test('linking a job', async ({ server, openApp }) => {
  const fixture = await createOrderFixture(server, { targetWeightT: 30 });
  const job = await addJob(fixture);
  const page = await openApp(fixture.admin);
  await openJob(page, job);
  await pressRow(page, 'Add to an order');
  await captureScreen(page, 'order-link', /^This is 4 t more/);
  await pressSheetButton(page, 'Save');
  await getButton(page, 'Change order').scrollIntoViewIfNeeded();
  await captureScreen(page, 'order-linked-job', /^O-000001/);
});

test('orders in Hindi', async ({ seededUsers, openApp }) => {
  const page = await openApp(seededUsers.admin, { locale: 'hi-IN' });
  await openTab(page, 'ऑफ़िस');
  await captureScreen(page, 'office-hindi', 'खुले ऑर्डर');
  await pressRow(page, 'Richards Bay');
  await captureScreen(page, 'order-hindi', 'O-000001');
  await page.reload();
  await openTab(page, 'ऑफ़िस');
  await pressRow(page, 'स्टेटमेंट');
  await pressRow(page, 'Ridgeway Haulage');
  await captureScreen(page, 'statement-draft-hindi', 'इस स्टेटमेंट में नहीं');
});
