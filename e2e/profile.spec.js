import { createOrganisationFixture } from '../server/test/support/accountFixtures.js';
import { openFromOffice } from './support/accountActions.js';
import { getButton, getVisibleText, openTab, pressButton, pressSheetButton } from './support/actions.js';
import { expect, test } from './support/test.js';

async function signOut(page) {
  await openTab(page, 'Profile');
  await pressButton(page, 'Sign out');
  await pressSheetButton(page, 'Sign out');
  await expect(getVisibleText(page, 'Sign in with your phone')).toBeVisible();
}

test('sign-out revokes the session token', async ({ server, openApp }) => {
  const { driver } = await createOrganisationFixture(server);

  await signOut(await openApp(driver));

  await expect.poll(async () => (await driver.client.get('/me')).status).toBe(401);
});

test('sign-out offline persists across a restart', async ({ server, openApp }) => {
  const { driver } = await createOrganisationFixture(server);
  const page = await openApp(driver);
  await page.context().setOffline(true);

  await signOut(page);
  await page.reload();

  await expect(getVisibleText(page, 'Sign in with your phone')).toBeVisible();
});

test('a deletion request marks the driver in People', async ({ server, openApp }) => {
  const { transporter, driver } = await createOrganisationFixture(server);
  const driverPage = await openApp(driver);
  await openTab(driverPage, 'Profile');
  await pressButton(driverPage, 'Request data deletion');
  await expect(getVisibleText(driverPage, 'What stays')).toBeVisible();

  await pressButton(driverPage, 'Request data deletion');
  await pressSheetButton(driverPage, 'Request deletion');
  await expect(getButton(driverPage, 'Withdraw request')).toBeVisible();

  const staffPage = await openApp(transporter);
  await openFromOffice(staffPage, 'People');
  await expect(staffPage.getByRole('button', { name: driver.name })).toContainText('Deletion due');
});

test('a deletion request can be withdrawn', async ({ server, openApp }) => {
  const { driver } = await createOrganisationFixture(server);
  await driver.client.post('/me/deletion-request').expect(200);
  const page = await openApp(driver);
  await openTab(page, 'Profile');

  await pressButton(page, /^Your data will be deleted on/);
  await pressButton(page, 'Withdraw request');

  await expect.poll(async () => (await driver.client.get('/me')).body.deletionRequestedAt).toBeNull();
});
