import { createOrganisationFixture } from '../../server/test/support/accountFixtures.js';
import { addJob } from '../../server/test/support/jobFixtures.js';
import { createOrderFixture } from '../../server/test/support/orderFixtures.js';
import { openFromOffice } from '../support/accountActions.js';
import {
  getButton,
  getVisibleText,
  openJob,
  openTab,
  pressButton,
  pressSheetButton,
} from '../support/actions.js';
import { chooseDrivers, pressRow } from '../support/dispatchActions.js';
import {
  failRequests,
  getLoadingIndicator,
  restartWithoutCache,
  stallRequests,
} from './support/apiStates.js';
import { buildWindow } from './support/buildWindow.js';
import { captureRequestStates } from './support/captureRequestStates.js';
import { captureScreen } from './support/captureScreen.js';
import { captureVariants } from './support/captureVariants.js';
import { createLongOrderFixture } from './support/orderFixtures.js';
import { SMALL_PHONE, test } from './support/test.js';

const ORDER_TITLE = 'Coal to Richards Bay';

test('Office and orders of an admin', async ({ seededUsers, openApp }) => {
  const page = await openApp(seededUsers.admin);
  await openTab(page, 'Office');
  await captureVariants(page, 'office', ORDER_TITLE);

  await pressButton(page, 'See all');
  await captureVariants(page, 'order-list', /^O-000001/);
  await openTab(page, 'Closed');
  await captureVariants(page, 'order-list-empty', 'No closed orders');
  await openTab(page, 'Open');

  await pressRow(page, ORDER_TITLE);
  await captureVariants(page, 'order', 'O-000001');
  await captureVariants(page, 'order-details', 'Paid on', getVisibleText(page, 'Paid on'));

  await pressRow(page, 'Karoo Bulk');
  await captureVariants(page, 'order-loads', /^J-/);
  await pressButton(page, 'Pickup date');
  await captureVariants(page, 'order-loads-period', 'Use these dates');
  await page.getByRole('radio', { name: 'This month' }).click();
  await pressButton(page, 'Back');

  await pressButton(page, 'More actions');
  await captureScreen(page, 'order-menu', 'Repeat order');
  await pressSheetButton(page, 'Close order');
  await captureVariants(page, 'order-close', 'Each driver is told');
});

test('order form and dispatch', async ({ seededUsers, openApp }) => {
  const page = await openApp(seededUsers.admin);
  await openFromOffice(page, ORDER_TITLE);
  await pressButton(page, 'More actions');
  await pressSheetButton(page, 'Edit order');
  await captureVariants(page, 'order-form', 'Total tonnes');
  await captureVariants(
    page,
    'order-form-allocations',
    'Add a transporter',
    getVisibleText(page, 'Loaded weight'),
  );
  await pressRow(page, 'Ridgeway Haulage');
  await captureVariants(page, 'order-form-allocation', 'Their tonnes');
  await pressButton(page, 'Back');
  await pressButton(page, 'Close');

  await pressButton(page, 'Assign trucks');
  await chooseDrivers(page, ['Busi Cele', 'Dawid Jacobs', 'Kagiso Molefe', 'Tendai Moyo']);
  await captureVariants(page, 'order-dispatch', /more than Karoo Bulk has left/);
});

test('Office and order of a transporter', async ({ seededUsers, openApp }) => {
  const page = await openApp(seededUsers.transporter);
  await openTab(page, 'Office');
  await captureScreen(page, 'office-transporter', ORDER_TITLE);
  await pressRow(page, ORDER_TITLE);
  await captureVariants(page, 'order-transporter', 'Your terms', getVisibleText(page, /^After a delivery/));
});

test('Office states', async ({ server, openApp }) => {
  const { admin } = await createOrganisationFixture(server);
  const page = await openApp(admin);
  await openTab(page, 'Office');
  await captureVariants(page, 'office-empty', 'New order');
  await pressButton(page, 'New order');
  await pressButton(page, 'Create order');
  await captureVariants(page, 'order-form-errors', 'Enter the tonnes.');

  await stallRequests(page, /\/office-summary/);
  await restartWithoutCache(page);
  await openTab(page, 'Office');
  await captureVariants(page, 'office-loading', getLoadingIndicator(page));

  await failRequests(page, /\/office-summary/);
  await restartWithoutCache(page);
  await openTab(page, 'Office');
  await captureVariants(page, 'office-error', getButton(page, /^Cannot reach Haulnote/));
});

test('orders without a response', async ({ server, openApp }) => {
  const { admin, order } = await createOrderFixture(server);
  const page = await openApp(admin);
  await captureRequestStates(page, 'order', new RegExp(`/orders/${order.id}`), () =>
    openFromOffice(page, ORDER_TITLE),
  );
  await captureRequestStates(page, 'order-list', /\/orders\?/, () => openFromOffice(page, 'See all'));
});

test('long order', async ({ server, openApp }) => {
  const { admin } = await createLongOrderFixture(server);
  const page = await openApp(admin, SMALL_PHONE);
  await openTab(page, 'Office');
  await captureVariants(page, 'office-long-small', /^Washed/);
  await pressRow(page, 'Washed');
  await captureVariants(page, 'order-long-small', 'O-000001');

  await page.context().setOffline(true);
  await pressButton(page, 'More actions');
  await pressSheetButton(page, 'Edit order');
  await captureVariants(page, 'order-form-offline-small', /You need a connection/);

  await page.reload();
  await openTab(page, 'Office');
  await captureVariants(page, 'office-offline-small', /as of/i);
  await pressRow(page, 'Washed');
  await captureVariants(page, 'order-offline-small', 'O-000001');
});

test('linking a job', async ({ server, openApp }) => {
  const fixture = await createOrderFixture(server, { targetWeightT: 30 });
  const { loading, offloading } = fixture.order;
  const job = await addJob(fixture, {
    loading: { ...loading, ...buildWindow(1) },
    offloading: { ...offloading, ...buildWindow(9) },
  });
  const page = await openApp(fixture.admin);
  await openJob(page, job);
  await pressRow(page, 'Add to an order');
  await captureVariants(page, 'order-link', /^This is 4 t more/);
  await pressSheetButton(page, 'Save');
  await getButton(page, 'Change order').scrollIntoViewIfNeeded();
  await captureScreen(page, 'order-linked-job', /^O-000001/);
});
