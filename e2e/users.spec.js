import {
  createAdminFixture,
  createOrganisationFixture,
  createUserFixture,
} from '../server/test/support/accountFixtures.js';
import { createJobFixture, fetchJob } from '../server/test/support/jobFixtures.js';
import { fillInvitation, openFromOffice, openUser } from './support/accountActions.js';
import {
  fillField,
  getVisibleText,
  pressButton,
  pressSheetButton,
  signInWithCode,
} from './support/actions.js';
import { expect, test } from './support/test.js';

async function startInvitation(page, name, phoneText) {
  await openFromOffice(page, 'People');
  await pressButton(page, 'Invite');
  await fillInvitation(page, name, phoneText);
}

async function deactivateUser(page, invitee) {
  await openUser(page, invitee);
  await pressButton(page, 'Deactivate');
  await pressSheetButton(page, 'Deactivate');
}

test('a driver invited into an empty organisation sees "No jobs yet"', async ({ server, openApp }) => {
  const admin = await createAdminFixture(server);
  const adminPage = await openApp();
  await signInWithCode(adminPage, server, admin.phone);
  await startInvitation(adminPage, 'Lerato Mokoena', '+27 (82) 765-4321');
  await fillField(adminPage, 'Company name', 'Ridgeway Haulage');
  await pressButton(adminPage, 'Invite transporter');
  await expect(getVisibleText(adminPage, 'Pending')).toBeVisible();

  const transporterPage = await openApp();
  await signInWithCode(transporterPage, server, '+27827654321', '0827654321');
  await startInvitation(transporterPage, 'Sipho Mahlangu', '082 123 4567');
  await pressButton(transporterPage, 'Invite driver');
  await expect(getVisibleText(transporterPage, 'Pending')).toBeVisible();

  const driverPage = await openApp();
  await signInWithCode(driverPage, server, '+27821234567');

  await expect(getVisibleText(driverPage, 'No jobs yet')).toBeVisible();
});

test('deactivation signs the user out', async ({ server, openApp }) => {
  const { transporter, driver } = await createOrganisationFixture(server);
  const driverPage = await openApp(driver);
  await expect(getVisibleText(driverPage, 'No jobs yet')).toBeVisible();

  await deactivateUser(await openApp(transporter), driver);

  await expect(getVisibleText(driverPage, 'Sign in with your phone')).toBeVisible();
});

test("deactivation leads to the reassignment of the driver's open job", async ({ server, openApp }) => {
  const { transporter, driver, job } = await createJobFixture(server);
  const newDriver = await createUserFixture(server, transporter, { name: 'Anele Dube' });
  const page = await openApp(transporter);
  await deactivateUser(page, driver);

  await pressSheetButton(page, `Reassign ${job.ref}`);
  await getVisibleText(page, newDriver.name).click();
  await pressSheetButton(page, /^Reassign/);

  await expect(getVisibleText(page, 'No open jobs.')).toBeVisible();
  expect(await fetchJob(transporter, job)).toMatchObject({ driverId: newDriver.id });
});
