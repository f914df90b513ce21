import { UnavailableError } from '../server/src/domain/errors.js';
import {
  createAdminFixture,
  createInvitationFixture,
  generatePhone,
} from '../server/test/support/accountFixtures.js';
import { createJobFixture } from '../server/test/support/jobFixtures.js';
import { fetchAllPages } from '../server/test/support/pages.js';
import { openRow, openUser } from './support/accountActions.js';
import {
  fillField,
  getVisibleText,
  pickFile,
  pressButton,
  pressSheetButton,
  signInWithCode,
} from './support/actions.js';
import { assignJobs, chooseDrivers, countTaps } from './support/dispatchActions.js';
import {
  buildDriverListFile,
  buildDrivers,
  confirmTransporters,
  openImport,
  signInDrivers,
} from './support/fleetActions.js';
import { expect, test } from './support/test.js';

test('an admin imports 120 drivers of 6 transporters in under 20 taps', async ({ server, openApp }) => {
  const admin = await createAdminFixture(server);
  const drivers = buildDrivers(120);
  const page = await openApp(admin);

  const tapCount = await countTaps(page, async () => {
    await openImport(page);
    await pickFile(page, 'Choose a file', await buildDriverListFile(drivers));
    await confirmTransporters(page);
    await pressButton(page, 'Invite 120 drivers');
    await expect(getVisibleText(page, '120 drivers invited')).toBeVisible();
  });

  const invitations = await fetchAllPages(admin, '/invitations');
  expect(invitations.toSorted((first, second) => first.phone.localeCompare(second.phone))).toMatchObject(
    drivers,
  );
  expect(tapCount).toBe(11);
});

test('an invited driver signs in with a code from staff while the SMS gateway is down', async ({
  server,
  openApp,
}) => {
  const admin = await createAdminFixture(server);
  const invitation = await createInvitationFixture(admin, { transporterName: 'Karoo Bulk' });
  const [adminPage, driverPage] = [await openApp(admin), await openApp()];
  const { smsGateway } = server.dependencies;
  const { sendSms } = smsGateway;
  smsGateway.sendSms = async () => {
    smsGateway.sendSms = sendSms;
    throw new UnavailableError('sms_unavailable', 'The SMS gateway responded with status 500');
  };
  await fillField(driverPage, 'Phone number', invitation.phone);
  await pressButton(driverPage, 'Send code');

  await openUser(adminPage, invitation);
  await pressSheetButton(adminPage, 'Give a sign-in code');
  await pressSheetButton(adminPage, 'Show the code');
  await openRow(driverPage, 'I have a code');
  await fillField(driverPage, '6-digit code', await adminPage.getByTestId('sign-in-code').textContent());

  await expect(getVisibleText(driverPage, 'No jobs yet')).toBeVisible();
});

test('a driver whose phone was changed signs in to their job with the new one', async ({
  server,
  openApp,
}) => {
  const { transporter, driver, job } = await createJobFixture(server);
  const [staffPage, driverPage] = [await openApp(transporter), await openApp(driver)];
  const phone = generatePhone();

  await openUser(staffPage, driver);
  await pressButton(staffPage, 'Edit');
  await fillField(staffPage, 'Phone number', phone.replace('+27', '0'));
  await pressButton(staffPage, 'Save changes');
  await signInWithCode(driverPage, server, phone);

  await expect(driverPage.getByText(job.ref).first()).toBeVisible();
});

test('an admin dispatches 40 imported vehicles in under 10 taps', async ({ server, openApp }) => {
  const { admin } = await createJobFixture(server);
  const drivers = buildDrivers(40);
  await signInDrivers(server, admin, drivers, 'Karoo Bulk');
  const page = await openApp(admin);

  const tapCount = await countTaps(page, async () => {
    await pressButton(page, 'New job');
    await page.getByRole('radio', { name: / to / }).click();
    await chooseDrivers(page, ['Karoo Bulk · 40 free']);
    await assignJobs(page);
  });

  const jobs = await fetchAllPages(admin, '/jobs', { query: 'PL MP' });
  expect(jobs.map((job) => job.vehicleReg).sort()).toEqual(drivers.map((driver) => driver.vehicleReg));
  expect(tapCount).toBe(6);
});
