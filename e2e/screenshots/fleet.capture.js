import {
  createAdminFixture,
  createInvitationFixture,
  createOrganisationFixture,
  generatePhone,
} from '../../server/test/support/accountFixtures.js';
import { createDocumentFixture } from '../../server/test/support/documentFixtures.js';
import { addIssue } from '../../server/test/support/issueFixtures.js';
import { createJobFixture } from '../../server/test/support/jobFixtures.js';
import {
  fillInvitation,
  getRelativeDate,
  openFromOffice,
  openRow,
  openUser,
} from '../support/accountActions.js';
import {
  fillField,
  getButton,
  getVisibleText,
  openTab,
  pickFile,
  pressButton,
  pressSheetButton,
} from '../support/actions.js';
import { pressRow } from '../support/dispatchActions.js';
import {
  buildDriverListFile,
  buildDrivers,
  confirmTransporters,
  openImport,
  signInDrivers,
} from '../support/fleetActions.js';
import { stallRequests } from './support/apiStates.js';
import { captureRequestStates } from './support/captureRequestStates.js';
import { captureScreen } from './support/captureScreen.js';
import { captureVariants } from './support/captureVariants.js';
import { pauseAnimations } from './support/pauseAnimations.js';
import { test } from './support/test.js';

const DAY_MS = 24 * 60 * 60 * 1000;

function buildCsvFile(content) {
  return { name: 'drivers.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
}

test('import', async ({ server, openApp }) => {
  const page = await openApp(await createAdminFixture(server));
  await openImport(page);
  await captureVariants(page, 'import-start', 'Bring in your whole fleet');

  await pickFile(page, 'Choose a file', await buildDriverListFile(buildDrivers(120)));
  await captureVariants(page, 'import-companies', 'Confirm 6 companies first.');

  await confirmTransporters(page);
  await captureVariants(page, 'import-rows', 'Abel Khoza', getVisibleText(page, 'Ayanda Maseko'));

  await pressButton(page, 'Invite 120 drivers');
  await captureScreen(page, 'import-done', 'Pending');
});

test('import states', async ({ server, openApp }) => {
  const { transporter } = await createOrganisationFixture(server);
  const page = await openApp(transporter);
  await openImport(page);
  await pickFile(page, 'Choose a file', buildCsvFile(Buffer.from('André', 'latin1')));
  await captureScreen(page, 'import-unreadable', /Save it as CSV UTF-8/);

  await pickFile(page, 'Choose a file', buildCsvFile(`Name,Nommer\nAbel Khoza,${generatePhone()}`));
  await captureScreen(page, 'import-missing-column', /No column was found/);

  await pressButton(page, 'Change columns');
  await captureVariants(page, 'import-columns', 'Done');

  await pressSheetButton(page, /^Phone/);
  await page.getByRole('radio', { name: 'Nommer' }).click();
  await pressSheetButton(page, 'Done');
  await page.context().setOffline(true);
  await pressButton(page, 'Invite 1 driver');
  await captureScreen(page, 'import-offline', /Cannot reach Haulnote/);

  await page.context().setOffline(false);
  await pauseAnimations(page);
  await stallRequests(page, /\/invitation-batches/);
  await pressButton(page, 'Invite 1 driver');
  await captureScreen(page, 'import-progress', '0 of 1 invited');
});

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

test('vehicle documents and warnings', async ({ server, openApp }) => {
  const fixture = await createJobFixture(server, { status: 'accepted' });
  const { admin, driver, job } = fixture;
  const { vehicleReg } = job;
  await addIssue(driver, job, { category: 'breakdown', severity: 'low' });
  await createDocumentFixture(fixture, 'company', {
    title: 'Roadworthy',
    vehicleReg,
    expiresOn: getRelativeDate(admin, -3),
  });
  const namesakes = buildDrivers(2).map((fields, index) => ({
    ...fields,
    name: 'Abel Khoza',
    ...(index === 0 && { vehicleReg }),
  }));
  await signInDrivers(server, admin, namesakes, 'Karoo Bulk');
  await signInDrivers(server, admin, buildDrivers(3).slice(1), 'Vaal Freight');

  const page = await openApp(admin);
  await openFromOffice(page, 'Documents');
  await openTab(page, 'Company');
  await fillField(page, 'Title, driver, company or truck', vehicleReg.toLowerCase());
  await captureScreen(page, 'documents-search', 'Roadworthy');

  await openRow(page, 'Roadworthy');
  await captureVariants(page, 'document-actions', 'Renew');

  await pressButton(page, 'Edit');
  await captureScreen(page, 'document-edit', 'Edit document');

  await pressButton(page, 'Close');
  await pressButton(page, `Documents of ${vehicleReg}`);
  await captureScreen(page, 'documents-vehicle', vehicleReg);

  await pressButton(page, 'Back');
  await pressButton(page, 'Renew');
  await captureVariants(page, 'document-renew', 'Renew document');

  const dispatchPage = await openApp(admin);
  await getButton(dispatchPage, 'New job').first().click();
  await pressRow(dispatchPage, 'Choose drivers');
  await dispatchPage.getByRole('checkbox', { name: 'Karoo Bulk · 2 free' }).click();
  await captureVariants(
    dispatchPage,
    'dispatch-free-drivers',
    dispatchPage.getByRole('checkbox', { checked: true }),
  );

  await pressButton(dispatchPage, 'Done');
  await getVisibleText(dispatchPage, /unresolved breakdown/).scrollIntoViewIfNeeded();
  await captureScreen(dispatchPage, 'dispatch-vehicle-warnings', /has expired/);
});

test('transporter list states', async ({ server, openApp }) => {
  const page = await openApp(await createAdminFixture(server));
  async function openTransporters() {
    await openFromOffice(page, 'People');
    await openRow(page, 'Companies');
  }

  await openTransporters();
  await captureScreen(page, 'companies-empty', 'Invite transporter');
  await captureRequestStates(page, 'companies', /\/transporters/, openTransporters);
});
