import { createAdminFixture, createUserFixture } from '../../server/test/support/accountFixtures.js';
import { createJobFixture } from '../../server/test/support/jobFixtures.js';
import { getRelativeDate, openFromOffice, openRow } from '../support/accountActions.js';
import { completeStep, getVisibleText, openTab, pressButton, pressSheetButton } from '../support/actions.js';
import { captureScreen } from './support/captureScreen.js';
import { captureVariants } from './support/captureVariants.js';
import { test } from './support/test.js';

test('driver profile', async ({ seededUsers, openApp }) => {
  const page = await openApp(seededUsers.driver);
  await openTab(page, 'Profile');
  await captureVariants(page, 'profile', 'Licence number');

  await openRow(page, 'Your data');
  await captureVariants(page, 'profile-privacy', 'Your location');

  await captureVariants(
    page,
    'profile-privacy-scrolled',
    'Other companies',
    getVisibleText(page, /route planner/),
  );

  await pressButton(page, 'Back');
  await pressButton(page, 'Request data deletion');
  await captureVariants(page, 'profile-deletion', 'What goes');
});

test('profile with unsent items', async ({ server, openApp }) => {
  const { driver } = await createJobFixture(server, { status: 'accepted' });
  const page = await openApp(driver);
  await page.getByRole('button', { name: 'Drive to loading' }).waitFor();
  await page.context().setOffline(true);
  await completeStep(page, 'Drive to loading');
  await openTab(page, 'Profile');
  await captureScreen(page, 'profile-offline', /^1 item on this phone/);

  await pressButton(page, 'Sign out');
  await captureScreen(page, 'profile-sign-out', 'Sign out?');

  await pressSheetButton(page, 'Stay signed in');
  await openRow(page, 'Appearance');
  await captureScreen(page, 'profile-appearance', 'Light');
});

test('profile with long text', async ({ server, openApp }) => {
  const admin = await createAdminFixture(server);
  const driver = await createUserFixture(server, admin, {
    name: 'Nkosinathi Siyabonga Mthembu-van der Westhuizen',
    transporterName: 'Greater Mpumalanga Bulk Commodity Carriers',
  });
  await admin.client.patch(`/users/${driver.id}`).send({ licenceExpiry: getRelativeDate(driver, 12) });
  await driver.client.post('/me/deletion-request');
  const page = await openApp(driver);
  await openTab(page, 'Profile');
  await captureVariants(page, 'profile-long-text', '12 days');

  await openRow(page, 'View or withdraw');
  await captureScreen(page, 'profile-deletion-requested', 'Withdraw request');
});

test('staff profile', async ({ seededUsers, openApp }) => {
  const page = await openApp(seededUsers.admin);

  await openFromOffice(page, 'Profile');
  await captureScreen(page, 'profile-staff', 'Sign out');

  await openRow(page, 'Your data');
  await captureScreen(page, 'profile-privacy-staff', 'Your details');

  await pressButton(page, 'Back');
  await pressButton(page, 'Request data deletion');
  await captureScreen(page, 'profile-deletion-staff', 'What goes');

  await pressButton(page, 'Request data deletion');
  await pressSheetButton(page, 'Request deletion');
  await captureScreen(page, 'profile-deletion-error', /needs at least one admin/);
});
