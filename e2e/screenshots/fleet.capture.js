import {
  createAdminFixture,
  createInvitationFixture,
  createOrganisationFixture,
  generatePhone,
} from '../../server/test/support/accountFixtures.js';
import { fillInvitation, openFromOffice, openRow, openUser } from '../support/accountActions.js';
import { fillField, getVisibleText, pressButton, pressSheetButton } from '../support/actions.js';
import { captureRequestStates } from './support/captureRequestStates.js';
import { captureScreen } from './support/captureScreen.js';
import { captureVariants } from './support/captureVariants.js';
import { test } from './support/test.js';

const DAY_MS = 24 * 60 * 60 * 1000;

test('invitation renewal and code', async ({ server, openApp }) => {
  const admin = await createAdminFixture(server);
  const invitation = await createInvitationFixture(admin, { transporterName: 'Karoo Bulk' });
  await server.dependencies
    .db('invitations')
    .where({ id: invitation.id })
    .update({ createdAt: new Date(Date.now() - 40 * DAY_MS) });
  const page = await openApp(admin);
  await openUser(page, invitation);
  await captureScreen(page, 'invitation-expired', 'Renew for 30 days');

  await pressSheetButton(page, 'Renew for 30 days');
  await pressSheetButton(page, 'Send invitation by SMS');
  await captureVariants(page, 'invitation-texted', 'Last texted');

  await pressSheetButton(page, 'Give a sign-in code');
  await captureScreen(page, 'code-warning', 'Show the code');

  await pressSheetButton(page, 'Show the code');
  await captureVariants(page, 'code-issued', page.getByTestId('sign-in-code'));
});

test('transporters', async ({ server, openApp }) => {
  const { admin } = await createOrganisationFixture(server);
  const invitation = await createInvitationFixture(admin, {
    transporterName: 'Greater Mpumalanga Bulk Commodity Carriers',
    registrationNo: '2011/004512/07',
  });
  await admin.client.post(`/invitations/${invitation.id}/revoke`).expect(200);
  const page = await openApp(admin);
  await openFromOffice(page, 'People');
  await openRow(page, 'Companies');
  await captureVariants(page, 'companies', 'Ridgeway Haulage');

  await openRow(page, 'Greater Mpumalanga');
  await captureVariants(page, 'company-edit', 'Remove company');

  await pressButton(page, 'Remove company');
  await pressSheetButton(page, 'Remove company');
  await getVisibleText(page, 'Company removed').waitFor();
  await pressButton(page, 'Back');
  await pressButton(page, 'Invite');
  await fillInvitation(page, 'Zola Dube', generatePhone());
  await fillField(page, 'Company name', 'ridgeway haulage');
  await pressButton(page, 'Invite transporter');
  await captureScreen(page, 'company-same-name', 'Join this company');
});

test('user edit conflict', async ({ server, openApp }) => {
  const { admin, transporter, driver } = await createOrganisationFixture(server);
  await admin.client.post(`/users/${driver.id}/sign-in-code`).expect(200);
  const page = await openApp(transporter);
  await openUser(page, driver);
  await captureScreen(page, 'person-code-issuer', /Last given by/);

  await pressButton(page, 'Edit');
  await fillField(page, 'Phone number', generatePhone());
  await admin.client.patch(`/users/${driver.id}`).send({ phone: generatePhone() }).expect(200);
  await pressButton(page, 'Save changes');
  await captureScreen(page, 'person-edit-conflict', /A colleague has just saved/);
});

test('transporter list states', async ({ server, openApp }) => {
  const page = await openApp(await createAdminFixture(server));
  async function openTransporters() {
    await openFromOffice(page, 'People');
    await openRow(page, 'Companies');
  }

  await openTransporters();
  await captureVariants(page, 'companies-empty', 'Invite transporter');
  await captureRequestStates(page, 'companies', /\/transporters/, openTransporters);
});
