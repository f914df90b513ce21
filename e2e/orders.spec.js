import { createAdminFixture, createTransporterFixture } from '../server/test/support/accountFixtures.js';
import { buildJobInput } from '../server/test/support/jobFixtures.js';
import {
  addLoad,
  addOrder,
  buildAllocation,
  createOrderFixture,
  fetchOrder,
} from '../server/test/support/orderFixtures.js';
import { openFromOffice, openRow } from './support/accountActions.js';
import {
  fillField,
  getButton,
  getVisibleText,
  openTab,
  pressButton,
  pressSheetButton,
} from './support/actions.js';
import { chooseDrivers, countTaps, pressRow } from './support/dispatchActions.js';
import { addOrderAllocation, addOrderSite, matchWeighbridgeFile } from './support/orderActions.js';
import { expect, test } from './support/test.js';

const LOAD_COUNT = Number(process.env.ORDER_LOAD_COUNT ?? 6);
const ALLOCATIONS = [
  { name: 'Ridgeway Haulage', tonnesText: '1,500', rateText: '410,25' },
  { name: 'Karoo Bulk', tonnesText: '1000', rateText: '395.5' },
  { name: 'Umvoti Carriers', tonnesText: '500 t', rateText: 'R 420' },
];
const { loading: LOADING, offloading: OFFLOADING } = buildJobInput({});

/** One fixture for each of ALLOCATIONS, in one organisation. */
async function createTransporterFixtures(server) {
  const admin = await createAdminFixture(server);
  const fixtures = [];
  for (const { name } of ALLOCATIONS) {
    fixtures.push({ admin, ...(await createTransporterFixture(server, admin, name)) });
  }
  return fixtures;
}

test('an admin follows the dispatch of an order for three transporters', async ({ server, openApp }) => {
  const fixtures = await createTransporterFixtures(server);
  const adminPage = await openApp(fixtures[0].admin);
  await openFromOffice(adminPage, 'New order');
  await fillField(adminPage, "Customer's name", 'Indlovu Energy');
  await fillField(adminPage, 'Cargo', 'Coal');
  await fillField(adminPage, 'Total tonnes', '3,000');
  await fillField(adminPage, 'Tonnes a load', '34');
  await addOrderSite(adminPage, 'Loading site', LOADING);
  await addOrderSite(adminPage, 'Offloading site', OFFLOADING);
  for (const allocation of ALLOCATIONS) await addOrderAllocation(adminPage, allocation);
  await getButton(adminPage, 'Create order').dblclick();
  await expect(getVisibleText(adminPage, 'O-000001')).toBeVisible();

  for (const { transporter, driver } of fixtures) {
    const page = await openApp(transporter);
    await openFromOffice(page, 'Coal to Richards Bay');
    await pressButton(page, 'Assign trucks');
    await chooseDrivers(page, [driver.name]);
    await fillField(page, 'Vehicle', 'KX42RT MP');
    await pressButton(page, 'Assign job');
    await expect(getVisibleText(page, '1 load')).toBeVisible();
  }

  await expect(getVisibleText(adminPage, '2,898 t')).toBeVisible();
  await expect(getVisibleText(adminPage, /^1,466 t left · R\s410\.25 a tonne$/)).toBeVisible();
});

test('two weighbridge files and under 30 taps lead to a closed statement', async ({ server, openApp }) => {
  test.setTimeout(120_000 + LOAD_COUNT * 1000);
  const fixtures = await createTransporterFixtures(server);
  const [{ admin, transporter }] = fixtures;
  const order = await addOrder(
    admin,
    fixtures.map((fixture) => buildAllocation(fixture.transporter, { ratePerT: '410.25' })),
  );
  const loads = Array.from({ length: LOAD_COUNT }, (value, index) => ({
    fixture: fixtures[index % fixtures.length],
    ticketNo: 48_000 + index,
    weightKg: 33_000 + ((index * 370) % 2000),
  }));
  for (const [index, { fixture, ticketNo, weightKg }] of loads.entries()) {
    const bill = { ticketNo, weightT: weightKg / 1000, isAccepted: false };
    // The first receipt has a mistyped weight.
    await addLoad({ ...fixture, order }, { bill, receipt: index === 0 ? { ...bill, weightT: 30.3 } : bill });
  }
  const loadingFile = [
    'Slip No,Truck No,Nett (kg)',
    ...loads.map(({ ticketNo, weightKg }) => `00${ticketNo},KX 42 RT MP,${weightKg}.00`),
  ];
  const offloadingFile = [
    'ticket_no;First Weight;Second Weight;;',
    ...loads.map(({ ticketNo, weightKg }) => `${ticketNo};${weightKg + 18_460};18460;;`),
  ];
  const expectedCents = loads
    .filter(({ fixture }) => fixture.transporter === transporter)
    .reduce((sum, { weightKg }) => sum + Math.floor((weightKg * 41_025 + 500) / 1000), 0);
  const expectedTotal = (expectedCents / 100).toLocaleString('en', { minimumFractionDigits: 2 });
  const page = await openApp(admin);

  const tapCount = await countTaps(page, async () => {
    await openFromOffice(page, 'Match tickets');
    await matchWeighbridgeFile(page, LOADING.name, loadingFile.join('\n'));
    await pressButton(page, `Accept ${LOAD_COUNT} matches`);
    await pressButton(page, 'Match another file');
    await matchWeighbridgeFile(page, OFFLOADING.name, offloadingFile.join('\r\n'));
    await pressButton(page, 'Use 33 t');
    await pressButton(page, `Accept ${LOAD_COUNT} matches`);
    await expect(getButton(page, 'Match another file')).toBeVisible();
    await pressButton(page, 'Close');
    await pressRow(page, 'Statements');
    await pressRow(page, 'Ridgeway Haulage');
    await pressButton(page, 'Close statement');
    await pressSheetButton(page, 'Close and send');
    await expect(getButton(page, 'Void statement')).toBeVisible();
  });

  expect(tapCount).toBeLessThan(30);
  const transporterPage = await openApp(transporter);
  await openTab(transporterPage, 'Alerts');
  await openRow(transporterPage, 'Your statement is ready');
  await expect(getVisibleText(transporterPage, `R ${expectedTotal}`).first()).toBeVisible();
});

test('a driver takes the next load from Completed', async ({ server, openApp }) => {
  const fixture = await createOrderFixture(server, { canSelfAssign: true });
  await addLoad(fixture);
  const page = await openApp(fixture.driver);
  await openTab(page, 'Completed');

  await getButton(page, 'Take the next load').dblclick();

  await expect(getVisibleText(page, 'J-000002 is yours')).toBeVisible();
  expect((await fetchOrder(fixture.admin, fixture.order)).assignedCount).toBe(1);
});
