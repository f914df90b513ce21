import { createOrganisationFixture } from '../../server/test/support/accountFixtures.js';
import { createDocumentFixture } from '../../server/test/support/documentFixtures.js';
import { createJobFixture } from '../../server/test/support/jobFixtures.js';
import { getRelativeDate, openFromOffice, openRow } from '../support/accountActions.js';
import {
  fillField,
  getVisibleText,
  openJob,
  openTab,
  PDF_FILE,
  pickFile,
  pressButton,
  pressSheetButton,
} from '../support/actions.js';
import { failRequests } from './support/apiStates.js';
import { captureRequestStates } from './support/captureRequestStates.js';
import { captureScreen } from './support/captureScreen.js';
import { captureVariants } from './support/captureVariants.js';
import { test } from './support/test.js';

test('driver documents', async ({ seededUsers, openApp }) => {
  const page = await openApp(seededUsers.driver);
  await openTab(page, 'Documents');
  await captureVariants(page, 'documents-job', 'Gate pass');

  await openTab(page, 'Mine');
  await captureVariants(page, 'documents-mine', /^Saved on this phone/);

  await page.context().setOffline(true);
  await openRow(page, 'Driving permit');
  await captureScreen(page, 'document-offline', page.getByRole('img', { name: 'Driving permit' }));
});

test('driver document states', async ({ server, openApp }) => {
  const users = await createOrganisationFixture(server);
  const page = await openApp(users.driver);
  await openTab(page, 'Documents');
  await openTab(page, 'Company');
  await captureScreen(page, 'documents-empty', 'No documents yet');

  await failRequests(page, /\/media\//);
  const { title } = await createDocumentFixture(users, 'company', {
    title: 'Cross-border road transport permit for Mozambique, Eswatini and Zimbabwe',
    expiresOn: getRelativeDate(users.driver, 0),
  });
  await captureScreen(page, 'documents-not-saved', /not on this phone yet/);

  await openRow(page, title);
  await captureScreen(page, 'document-error', 'Could not load this');

  await captureRequestStates(page, 'documents', /\/documents\?/, () => openTab(page, 'Documents'));
});

test('job documents', async ({ server, openApp }) => {
  const fixture = await createJobFixture(server);
  const page = await openApp(fixture.transporter);
  await openFromOffice(page, 'Documents');
  await captureScreen(page, 'library-empty', 'No documents yet');

  await pressButton(page, 'Back');
  await openTab(page, 'Jobs');
  await openJob(page, fixture.job);
  await getVisibleText(page, 'Timeline').scrollIntoViewIfNeeded();
  await captureScreen(page, 'job-documents-empty', 'No documents for this job.');

  const { id, title } = await createDocumentFixture(fixture, 'job', { title: 'Gate pass' });
  await captureScreen(page, 'job-documents', title);

  await openRow(page, title);
  await fixture.admin.client.delete(`/documents/${id}`);
  await captureScreen(page, 'document-missing', 'Document not found');

  await captureRequestStates(page, 'library', /\/documents\?/, () => openFromOffice(page, 'Documents'));
});

test('document library', async ({ seededUsers, openApp }) => {
  const page = await openApp(seededUsers.transporter);
  await openFromOffice(page, 'Documents');
  await openTab(page, 'Drivers');
  await captureVariants(page, 'library', 'Expired');

  await openRow(page, 'Driving permit');
  await pressButton(page, 'Delete document');
  await captureScreen(page, 'document-delete', 'Keep document');

  await pressSheetButton(page, 'Keep document');
  await pressButton(page, 'Back');
  await pressButton(page, 'Add');
  await pressButton(page, 'Save document');
  await captureScreen(page, 'document-form-errors', 'Enter a title.');

  await pressButton(page, 'Driver: Choose');
  await captureScreen(page, 'document-form-owner', 'Anele Dube');

  await openRow(page, 'Anele Dube');
  await pickFile(page, 'Choose file', PDF_FILE);
  await fillField(page, 'Title', 'Medical certificate');
  await page.getByRole('radio', { name: 'Medical' }).click();
  await captureScreen(page, 'document-form', 'PDF attached');
});
