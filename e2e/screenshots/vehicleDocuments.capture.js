import { renderCardImage } from '../../server/dev/sampleDocuments.js';
import { createDocumentFixture } from '../../server/test/support/documentFixtures.js';
import { addIssue } from '../../server/test/support/issueFixtures.js';
import { createJobFixture } from '../../server/test/support/jobFixtures.js';
import { getRelativeDate, openFromOffice, openRow } from '../support/accountActions.js';
import { fillField, getButton, getVisibleText, openTab, pressButton } from '../support/actions.js';
import { pressRow } from '../support/dispatchActions.js';
import { buildDrivers, signInDrivers } from '../support/fleetActions.js';
import { captureScreen } from './support/captureScreen.js';
import { captureVariants } from './support/captureVariants.js';
import { test } from './support/test.js';

test('vehicle documents and warnings', async ({ server, openApp }) => {
  const fixture = await createJobFixture(server, { status: 'accepted' });
  const { admin, driver, job } = fixture;
  const { vehicleReg } = job;
  await addIssue(driver, job, { category: 'breakdown', severity: 'low' });
  await createDocumentFixture(fixture, 'company', {
    title: 'Roadworthy',
    file: await renderCardImage({
      title: 'Roadworthy',
      issuer: 'Provincial Testing Station',
      fields: [
        ['Vehicle', vehicleReg],
        ['Result', 'Passed'],
      ],
    }),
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
