import { createOrganisationFixture, createUserFixture } from '../../server/test/support/accountFixtures.js';
import { DECLINE, postReassignment, postResponse } from '../../server/test/support/assignmentFixtures.js';
import { addJob, createJobFixture } from '../../server/test/support/jobFixtures.js';
import { openTab } from '../support/actions.js';
import { getNotificationBanner, NOTIFIED_PHONE } from '../support/chatActions.js';
import {
  failRequests,
  getLoadingIndicator,
  restartWithoutCache,
  stallRequests,
} from './support/apiStates.js';
import { captureScreen } from './support/captureScreen.js';
import { captureVariants } from './support/captureVariants.js';
import { test } from './support/test.js';

const NOTIFICATIONS_URL = /\/notifications/;

test('alerts', async ({ seededUsers, openApp }) => {
  const page = await openApp(seededUsers.driver, NOTIFIED_PHONE);
  await openTab(page, 'Alerts');
  await captureVariants(page, 'alerts', 'Mark all read');
});

test('alerts for staff with notifications refused', async ({ seededUsers, openApp }) => {
  const page = await openApp(seededUsers.transporter);
  await openTab(page, 'Alerts');
  await captureScreen(page, 'alerts-staff-refused', 'Mark all read');

  await page.context().setOffline(true);
  await captureScreen(page, 'alerts-offline', /^No signal ·/);
});

test('alerts with no content', async ({ server, openApp }) => {
  const users = await createOrganisationFixture(server);
  const page = await openApp(users.driver, NOTIFIED_PHONE);
  await openTab(page, 'Alerts');
  await captureScreen(page, 'alerts-empty', 'No alerts yet');

  await addJob(users);
  await captureScreen(page, 'alerts-banner', getNotificationBanner(page));

  await stallRequests(page, NOTIFICATIONS_URL);
  await restartWithoutCache(page);
  await openTab(page, 'Alerts');
  await captureScreen(page, 'alerts-loading', getLoadingIndicator(page));

  await failRequests(page, NOTIFICATIONS_URL);
  await restartWithoutCache(page);
  await openTab(page, 'Alerts');
  await captureScreen(page, 'alerts-error', 'Could not load this');
});

test('alerts about a changed job', async ({ server, openApp }) => {
  const { transporter, driver, job } = await createJobFixture(server);
  await postResponse(driver, job, DECLINE).expect(200);
  const reliefDriver = await createUserFixture(server, transporter, { name: 'Thabo Nkosi' });
  await postReassignment(transporter, job, reliefDriver).expect(200);
  await postResponse(reliefDriver, job, { ...DECLINE, reason: 'Too far away' }).expect(200);
  const page = await openApp(transporter);
  await captureVariants(page, 'staff-cards-declined', 'Declined');

  await openTab(page, 'Alerts');
  await captureVariants(page, 'alerts-job-changed', /Too far away/);
});
