import { readFile } from 'node:fs/promises';
import { createOrganisationFixture } from '../server/test/support/accountFixtures.js';
import { addDelivery } from '../server/test/support/deliveryFixtures.js';
import { getVisibleText, openJob, pressButton } from './support/actions.js';
import { openDeliveries, selectPeriod } from './support/reportActions.js';
import { expect, test } from './support/test.js';

// The organisation's time zone is UTC+2, so the first of these is in June and the last in July.
const DELIVERIES = [
  { deliveredAt: '2025-05-31T22:30:00Z', loadedWeightT: 34.18, deliveredWeightT: 34.18 },
  { deliveredAt: '2025-06-10T10:00:00Z', loadedWeightT: 33.5, deliveredWeightT: 33.5 },
  { deliveredAt: '2025-06-11T10:00:00Z', deliveredWeightT: null },
  { deliveredAt: '2025-06-30T22:30:00Z' },
];

async function openJuneReport({ server, openApp }) {
  const users = await createOrganisationFixture(server);
  const jobs = [];
  for (const delivery of DELIVERIES) jobs.push(await addDelivery(server, users, delivery));
  const page = await openApp(users.admin, { timezoneId: 'America/Los_Angeles' });
  await openDeliveries(page);
  await selectPeriod(page, '2025-06-01', '2025-06-30');
  await expect(getVisibleText(page, /^3 loads · \d with accepted proof/)).toBeVisible();
  return { page, jobs };
}

/** The preview's share sheet is a download. */
async function receiveSharedFile(page, buttonName) {
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, buttonName)]);
  return { fileName: download.suggestedFilename(), content: await readFile(await download.path(), 'utf8') };
}

test("the report totals a month in the organisation's time zone", async ({ server, openApp }) => {
  const { page } = await openJuneReport({ server, openApp });

  await expect(getVisibleText(page, '67.68 t').first()).toBeVisible();
});

test('Export shares a CSV file with a row for each job of the period', async ({ server, openApp }) => {
  const { page, jobs } = await openJuneReport({ server, openApp });

  const { fileName, content } = await receiveSharedFile(page, 'Export');

  expect(fileName).toBe('deliveries-2025-06-01-to-2025-06-30.csv');
  expect(content.match(/J-\d{6}/g)).toEqual(jobs.slice(0, 3).map((job) => job.ref));
});

test('a job that is counted apart leads to its delivery record PDF', async ({ server, openApp }) => {
  const { page, jobs } = await openJuneReport({ server, openApp });
  await pressButton(page, /^No delivered weight/);
  await openJob(page, jobs[2]);

  const { fileName, content } = await receiveSharedFile(page, /^Delivery record/);

  expect(fileName).toBe(`delivery-record-${jobs[2].ref}.pdf`);
  expect(content.slice(0, 5)).toBe('%PDF-');
});
