import { createOrganisationFixture } from '../../server/test/support/accountFixtures.js';
import { addJob } from '../../server/test/support/jobFixtures.js';
import { openTab } from '../support/actions.js';
import { getNotificationBanner, NOTIFIED_PHONE } from '../support/chatActions.js';
import {
  failRequests,
  getLoadingIndicator,
  restartWithoutCache,
  stallRequests,
} from './support/apiStates.js';
import { captureScreen } from './support/captureScreen.js';
import { PHONES, test } from './support/test.js';

const NOTIFICATIONS_URL = /\/notifications/;

for (const [suffix, phone] of Object.entries(PHONES)) {
  test(`alerts${suffix}`, async ({ seededUsers, openApp }) => {
    const page = await openApp(seededUsers.driver, { ...NOTIFIED_PHONE, ...phone });
    await openTab(page, 'Alerts');
    await captureScreen(page, `alerts${suffix}`, 'Mark all read');
  });
}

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
