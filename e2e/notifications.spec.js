import { randomUUID } from 'node:crypto';
import { createOrganisationFixture, createUserFixture } from '../server/test/support/accountFixtures.js';
import { createJobFixture } from '../server/test/support/jobFixtures.js';
import { fetchNotifications } from '../server/test/support/notificationFixtures.js';
import { getVisibleText, openJob, openTab, pressButton } from './support/actions.js';
import {
  addChatMessage,
  getMessageList,
  getNotificationBanner,
  NOTIFIED_PHONE,
} from './support/chatActions.js';
import { assignJobs, fillJobForm } from './support/dispatchActions.js';
import { expect, test } from './support/test.js';

test('a new job notifies the driver and appears under Assigned', async ({ server, openApp }) => {
  const { driver, transporter } = await createOrganisationFixture(server);
  const [driverPage, staffPage] = await Promise.all([openApp(driver, NOTIFIED_PHONE), openApp(transporter)]);
  await pressButton(staffPage, 'New job');
  await fillJobForm(staffPage, driver.name);

  await Promise.all([
    assignJobs(staffPage),
    expect(getNotificationBanner(driverPage)).toContainText('New job for you', { timeout: 30_000 }),
  ]);

  await openTab(driverPage, 'Assigned');
  await openJob(driverPage, { ref: 'J-000001' });
  await expect(getVisibleText(driverPage, 'Highveld Colliery')).toBeVisible();
  await expect(getVisibleText(driverPage, 'Dry Bulk Terminal')).toBeVisible();
});

test('a notification from while the app was closed is acknowledged at launch', async ({
  server,
  openApp,
}) => {
  const { driver } = await createJobFixture(server);

  await openApp(driver, NOTIFIED_PHONE);

  await expect
    .poll(() => fetchNotifications(driver, 'assigned'))
    .toMatchObject([{ acknowledgedAt: expect.any(String) }]);
});

test('a tap on a scripted notification opens its chat', async ({ server, openApp }) => {
  const { admin, driver, job } = await createJobFixture(server);
  await addChatMessage(driver, job, 'In the queue');
  const page = await openApp(admin, NOTIFIED_PHONE);
  await expect(getVisibleText(page, job.ref)).toBeVisible();

  await page.evaluate((notification) => window.pushGateway.emitNotification(notification), {
    id: randomUUID(),
    userId: admin.id,
    kind: 'message',
    jobId: job.id,
    target: { type: 'chat', id: job.id },
    title: driver.name,
    body: 'In the queue',
  });
  await getNotificationBanner(page).click();

  await expect(getMessageList(page)).toContainText('In the queue');
});

test('"Mark all read" clears the tab badge', async ({ server, openApp }) => {
  const { driver } = await createJobFixture(server);
  const page = await openApp(driver);
  await page.getByRole('tab', { name: 'Alerts, 1 new' }).click();

  await pressButton(page, 'Mark all read');

  await expect(page.getByRole('tab', { name: 'Alerts', exact: true })).toBeVisible();
});

test('the alert of a reassigned job says that the job is gone', async ({ server, openApp }) => {
  const { driver, transporter, job } = await createJobFixture(server);
  const otherDriver = await createUserFixture(server, transporter);
  await transporter.client.post(`/jobs/${job.id}/reassign`).send({ driverId: otherDriver.id }).expect(200);
  const page = await openApp(driver);
  await openTab(page, 'Alerts');

  await page.getByRole('button', { name: 'New job for you' }).click();

  await expect(getVisibleText(page, 'This job is no longer yours')).toBeVisible();
});
