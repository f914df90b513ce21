import { createOrganisationFixture } from '../server/test/support/accountFixtures.js';
import { createDocumentFixture } from '../server/test/support/documentFixtures.js';
import { createJobFixture } from '../server/test/support/jobFixtures.js';
import { getRelativeDate, openFromOffice, openRow } from './support/accountActions.js';
import {
  fillField,
  getVisibleText,
  openTab,
  PDF_FILE,
  pickFile,
  pressButton,
  pressSheetButton,
} from './support/actions.js';
import { expect, test } from './support/test.js';

/** The number of files in the media directory of the preview's file store. */
function countSavedFiles(page) {
  return page.evaluate(async () => {
    const requests = await (await caches.open('documents')).keys();
    return requests.filter(({ url }) => url.includes('/media/')).length;
  });
}

async function restartOffline(page, persistedText) {
  await expect.poll(() => countSavedFiles(page)).toBe(1);
  await page.waitForFunction((text) => Object.values(localStorage).join().includes(text), persistedText);
  await page.context().setOffline(true);
  await page.reload();
}

async function expectDecodedImage(page, name) {
  const image = page.getByRole('img', { name });
  await expect.poll(() => image.evaluate((element) => element.naturalWidth)).toBeGreaterThan(0);
}

test('a document that expired yesterday has the "Expired" badge', async ({ server, openApp }) => {
  const users = await createOrganisationFixture(server);
  await createDocumentFixture(users, 'driver', { expiresOn: getRelativeDate(users.driver, -1) });
  const page = await openApp(users.driver);

  await openTab(page, 'Documents');
  await openTab(page, 'Mine');

  await expect(page.getByRole('button', { name: 'Driving permit' })).toContainText('Expired');
});

test('opens a document offline in 3 taps, without having opened it before', async ({ server, openApp }) => {
  const users = await createOrganisationFixture(server);
  const { title, objectKey } = await createDocumentFixture(users, 'driver');
  const page = await openApp(users.driver);
  await restartOffline(page, objectKey);

  await openTab(page, 'Documents');
  await openTab(page, 'Mine');
  await openRow(page, title);

  await expectDecodedImage(page, title);
});

test('opens a weighbridge bill from another phone offline in 2 taps', async ({ server, openApp }) => {
  const { driver, job } = await createJobFixture(server, { status: 'en_route_to_offload' });
  const page = await openApp(driver);
  await restartOffline(page, job.proofs[0].objectKey);

  await openTab(page, 'Documents');
  await openRow(page, 'Weighbridge bill');

  await expectDecodedImage(page, 'Weighbridge bill');
});

test("a document that staff upload is saved on the driver's open app", async ({ server, openApp }) => {
  const { transporter, driver, job } = await createJobFixture(server);
  const driverPage = await openApp(driver);
  await openTab(driverPage, 'Documents');
  await expect(getVisibleText(driverPage, 'No documents yet')).toBeVisible();
  const page = await openApp(transporter);
  await openFromOffice(page, 'Documents');

  await pressButton(page, 'Add document');
  await pressButton(page, 'Job: Choose');
  await openRow(page, job.ref);
  await pickFile(page, 'Choose file', PDF_FILE);
  await fillField(page, 'Title', 'Gate pass');
  await pressButton(page, 'Save document');

  await expect(getVisibleText(driverPage, 'Gate pass')).toBeVisible();
  await expect(getVisibleText(driverPage, /^Saved on this phone/)).toBeVisible();
});

test("a document that staff delete leaves the driver's phone", async ({ server, openApp }) => {
  const users = await createOrganisationFixture(server);
  const { title } = await createDocumentFixture(users, 'company');
  const driverPage = await openApp(users.driver);
  await expect.poll(() => countSavedFiles(driverPage)).toBe(1);
  const page = await openApp(users.transporter);
  await openFromOffice(page, 'Documents');
  await openTab(page, 'Company');
  await openRow(page, title);

  await pressButton(page, 'Delete document');
  await pressSheetButton(page, 'Delete document');

  await expect(getVisibleText(page, 'No documents yet')).toBeVisible();
  await expect.poll(() => countSavedFiles(driverPage)).toBe(0);
});
