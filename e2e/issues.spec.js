import { createIssueFixture } from '../server/test/support/issueFixtures.js';
import { createJobFixture, fetchJob } from '../server/test/support/jobFixtures.js';
import {
  fillField,
  getButton,
  getVisibleText,
  openJob,
  openTab,
  PHOTO_FILE,
  pickFile,
  pressButton,
} from './support/actions.js';
import { reportCriticalBreakdown, selectSeverity } from './support/issueActions.js';
import { expect, test } from './support/test.js';

const BANNER_NAME = /^Critical: Breakdown/;

/** The driver reports a critical breakdown while the transporter has Review open. */
async function reportWhileStaffWatch({ server, openApp }) {
  const { transporter, driver, job } = await createJobFixture(server, { status: 'en_route_to_load' });
  const [staffPage, driverPage] = await Promise.all([openApp(transporter), openApp(driver)]);
  await openTab(staffPage, 'Review');
  await expect(getVisibleText(staffPage, 'No open problems')).toBeVisible();
  await openJob(driverPage, job);
  await reportCriticalBreakdown(driverPage);
  return { staffPage, driverPage };
}

async function openIssueOnBothPhones({ server, openApp }) {
  const { transporter, driver, job } = await createIssueFixture(server);
  const [staffPage, driverPage] = await Promise.all([openApp(transporter), openApp(driver)]);
  await openJob(driverPage, job);
  await pressButton(driverPage, /^Breakdown/);
  await pressButton(staffPage, BANNER_NAME);
  return { staffPage, driverPage, transporter };
}

test('a critical issue shows staff a banner', async ({ server, openApp }) => {
  const { staffPage } = await reportWhileStaffWatch({ server, openApp });

  await expect(getButton(staffPage, BANNER_NAME)).toBeVisible();
});

test('a critical issue raises the unread count of staff', async ({ server, openApp }) => {
  const { staffPage } = await reportWhileStaffWatch({ server, openApp });

  await expect(staffPage.getByRole('tab', { name: 'Alerts, 1 new' })).toBeVisible();
});

test('Review lists a new issue as open, with its location', async ({ server, openApp }) => {
  const { staffPage } = await reportWhileStaffWatch({ server, openApp });

  await expect(getButton(staffPage, /^Breakdown Critical .* Open .* -25.87000, 29.23000$/)).toBeVisible();
});

test('the reporter is told when the server has stored the issue', async ({ server, openApp }) => {
  const { driverPage } = await reportWhileStaffWatch({ server, openApp });

  await expect(getVisibleText(driverPage, 'The office has your report.')).toBeVisible();
});

test('the reporter sees an acknowledgement live', async ({ server, openApp }) => {
  const { staffPage, driverPage, transporter } = await openIssueOnBothPhones({ server, openApp });

  await pressButton(staffPage, 'Acknowledge');

  await expect(getVisibleText(driverPage, `${transporter.name} has seen your report.`)).toBeVisible();
});

test('the reporter sees the resolution note live', async ({ server, openApp }) => {
  const { staffPage, driverPage } = await openIssueOnBothPhones({ server, openApp });

  await pressButton(staffPage, 'Resolve');
  await fillField(staffPage, 'What was done (optional)', 'The mechanic replaced the air line.');
  await pressButton(staffPage, 'Mark as resolved');

  await expect(getVisibleText(driverPage, 'The mechanic replaced the air line.')).toBeVisible();
});

test('an issue reported offline arrives with its photo after a restart', async ({ server, openApp }) => {
  const { driver, job } = await createJobFixture(server, { status: 'en_route_to_load' });
  const page = await openApp(driver);
  await openJob(page, job);
  await page.context().setOffline(true);
  await pressButton(page, 'Problem');
  await selectSeverity(page, 'Critical');
  await pickFile(page, 'Camera', PHOTO_FILE);
  await expect(getButton(page, 'Remove photo 1')).toBeVisible();
  await pressButton(page, 'Send report');
  await expect(getVisibleText(page, 'The office does not know yet')).toBeVisible();

  await page.reload();
  await page.context().setOffline(false);

  await expect
    .poll(() => fetchJob(driver, job))
    .toMatchObject({ issues: [{ severity: 'critical', photoKeys: [expect.any(String)] }] });
});
