import {
  createOrganisationFixture,
  createTransporterFixture,
} from '../../server/test/support/accountFixtures.js';
import { addDelivery } from '../../server/test/support/deliveryFixtures.js';
import { getVisibleText, pressButton } from '../support/actions.js';
import { buildDrivers } from '../support/fleetActions.js';
import { openDeliveries, selectPeriod } from '../support/reportActions.js';
import { failRequests, getLoadingIndicator, stallRequests } from './support/apiStates.js';
import { captureScreen } from './support/captureScreen.js';
import { captureVariants } from './support/captureVariants.js';
import { test } from './support/test.js';

const REPORT_URL_PATTERN = /\/reports\/deliveries\?/;
const DAY_MS = 24 * 60 * 60 * 1000;
const DELIVERIES = [
  { daysAgo: 5, deliveredWeightT: 33.42 },
  { daysAgo: 3, isReviewed: false },
  { daysAgo: 2, lateMinutes: 40 },
  { daysAgo: 2, loadingMinutes: 85 },
  { daysAgo: 1, deliveredWeightT: null },
  { daysAgo: 0, loadedWeightT: 28.6, deliveredWeightT: 28.6 },
];

const DRIVER_NAMES = [
  'Nkosinathi Bhekizizwe van der Westhuizen-Mahlangu',
  ...buildDrivers(29).map(({ name }) => name),
];

function buildTotals(jobCount) {
  return {
    jobCount,
    acceptedProofCount: jobCount,
    deliveredWeightT: jobCount * 34.12,
    onTimeShare: 0.94,
    averageSiteMinutes: 112,
  };
}

/** Gives every day of a report deliveries, which would take minutes through the API. */
async function fillReportDays(route) {
  const response = await route.fetch();
  const report = await response.json();
  const days = report.days.map((day, index) => {
    const jobCount = Math.round(30 + 14 * Math.sin(index / 23) + 12 * Math.sin(index * 0.9));
    return { ...day, jobCount, deliveredWeightT: jobCount * 34.12 };
  });
  const jobCount = days.reduce((sum, day) => sum + day.jobCount, 0);
  const breakdown = DRIVER_NAMES.map((name, index) => ({
    ...buildTotals(Math.ceil((jobCount - index) / DRIVER_NAMES.length)),
    id: name,
    name,
  }));
  await route.fulfill({ response, json: { ...report, ...buildTotals(jobCount), days, breakdown } });
}

test('delivery report', async ({ server, openApp }) => {
  const users = await createOrganisationFixture(server);
  const transporters = [
    users,
    { ...users, ...(await createTransporterFixture(server, users.admin, 'Karoo Bulk')) },
  ];
  for (const [index, { daysAgo, ...delivery }] of DELIVERIES.entries()) {
    const deliveredAt = new Date(Date.now() - daysAgo * DAY_MS);
    await addDelivery(server, transporters[index % transporters.length], { ...delivery, deliveredAt });
  }

  const page = await openApp(users.admin);
  await openDeliveries(page);
  await captureVariants(page, 'deliveries', 'On time');
  await captureVariants(page, 'deliveries-breakdown', 'Karoo Bulk', getVisibleText(page, / on site/).last());
});

test('delivery report states', async ({ server, openApp }) => {
  const users = await createOrganisationFixture(server);
  const job = await addDelivery(server, users, { deliveredAt: new Date(), deliveredWeightT: 33.42 });
  const page = await openApp(users.transporter);
  await openDeliveries(page);
  await pressButton(page, /^Delivered short/);
  await captureVariants(page, 'deliveries-group', job.ref);
  await pressButton(page, 'Back');
  await page.getByRole('radio', { name: 'Last month' }).click();
  await captureVariants(page, 'deliveries-empty', 'No deliveries in this period');

  await page.route(REPORT_URL_PATTERN, fillReportDays);
  await selectPeriod(page, '2024-01-01', '2024-12-31');
  await captureScreen(page, 'deliveries-year', '30–31 Dec 2024');
  await page.getByLabel('Last day').fill('2024-01-31');
  await captureScreen(page, 'deliveries-month', 'Wed 31 Jan');
  await page.getByLabel('Last day').fill('2024-01-01');
  await captureScreen(page, 'deliveries-day', '1 Jan 2024');
  await page.getByLabel('Last day').fill('2023-12-31');
  await captureScreen(page, 'deliveries-invalid-period', 'Choose the first day or a later one.');

  await failRequests(page, REPORT_URL_PATTERN);
  await page.getByLabel('Last day').fill('2024-01-02');
  await captureVariants(page, 'deliveries-error', 'Could not load this');
  await stallRequests(page, REPORT_URL_PATTERN);
  await page.getByRole('radio', { name: 'This week' }).click();
  await captureVariants(page, 'deliveries-loading', getLoadingIndicator(page));
});
