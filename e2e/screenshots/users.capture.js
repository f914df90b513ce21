import { createAdminFixture } from '../../server/test/support/accountFixtures.js';
import { createJobFixture } from '../../server/test/support/jobFixtures.js';
import { fillInvitation, openFromOffice, openRow } from '../support/accountActions.js';
import { fillField, getButton, pressButton, pressSheetButton } from '../support/actions.js';
import { captureRequestStates } from './support/captureRequestStates.js';
import { captureScreen } from './support/captureScreen.js';
import { captureVariants } from './support/captureVariants.js';
import { test } from './support/test.js';

test('user list and detail', async ({ seededUsers, openApp }) => {
  const page = await openApp(seededUsers.transporter);
  await openFromOffice(page, 'People');
  await captureVariants(page, 'people', 'Pending');

  await fillField(page, 'Name or phone', '082 555 0142');
  await getButton(page, /Anele Dube/).waitFor({ state: 'hidden' });
  await openRow(page, 'Sipho Mahlangu');
  await captureVariants(page, 'person', 'Driving permit');

  await getButton(page, 'Deactivate').scrollIntoViewIfNeeded();
  await captureScreen(page, 'person-scrolled', 'Deactivate');

  await pressButton(page, 'Edit');
  await captureScreen(page, 'person-edit', 'Save changes');
});

test('invitations', async ({ seededUsers, openApp }) => {
  const page = await openApp(seededUsers.admin);
  await openFromOffice(page, 'People');
  await openRow(page, 'Zanele Khumalo');
  await captureScreen(page, 'invitation', 'Text from my phone');

  await pressSheetButton(page, 'Revoke invitation');
  await captureScreen(page, 'invitation-revoke', 'Revoke this invitation?');

  await pressSheetButton(page, 'Keep invitation');
  await pressButton(page, 'Invite');
  await pressButton(page, 'Invite transporter');
  await captureScreen(page, 'invite-errors', 'Enter their name.');

  await page.getByRole('radio', { name: 'Driver' }).click();
  await fillInvitation(page, 'Bongani Zulu', '0825550199');
  await pressButton(page, 'Company: Choose');
  await captureScreen(page, 'invite-company', '2009/023917/07');

  await openRow(page, 'Karoo Bulk');
  await captureVariants(page, 'invite', 'Invite driver');
});

test('deactivation', async ({ server, openApp }) => {
  const { transporter, driver } = await createJobFixture(server);
  const name = 'Nkosinathi Siyabonga Mthembu-van der Westhuizen';
  await transporter.client.patch(`/users/${driver.id}`).send({ name });
  await driver.client.post('/me/deletion-request');
  const page = await openApp(transporter);
  await openFromOffice(page, 'People');
  await captureScreen(page, 'people-long', 'Deletion due');

  await openRow(page, name);
  await pressButton(page, 'Deactivate');
  await captureScreen(page, 'person-deactivate', '1 open job needs a new driver.');

  await pressSheetButton(page, 'Deactivate');
  await captureScreen(page, 'person-reassign-offer', /^Reassign J-/);

  await pressSheetButton(page, 'Not now');
  await captureScreen(page, 'person-deactivated', 'Reactivate');
});

test('user list states', async ({ server, openApp }) => {
  const page = await openApp(await createAdminFixture(server));
  await openFromOffice(page, 'People');
  await captureScreen(page, 'people-only-user', /only you so far/);

  await fillField(page, 'Name or phone', 'Xolani');
  await captureScreen(page, 'people-no-results', 'Nobody found');

  await captureRequestStates(page, 'people', /\/users\?/, () => openFromOffice(page, 'People'));

  await page.context().setOffline(true);
  await pressButton(page, 'Invite');
  await captureScreen(page, 'invite-offline', 'Invite someone');
});
