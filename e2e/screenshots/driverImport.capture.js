import {
  createAdminFixture,
  createOrganisationFixture,
  generatePhone,
} from '../../server/test/support/accountFixtures.js';
import { getButton, getVisibleText, pickFile, pressButton, pressSheetButton } from '../support/actions.js';
import {
  buildDriverListFile,
  buildDrivers,
  confirmTransporters,
  openImport,
} from '../support/fleetActions.js';
import { stallRequests } from './support/apiStates.js';
import { captureScreen } from './support/captureScreen.js';
import { captureVariants } from './support/captureVariants.js';
import { pauseAnimations } from './support/pauseAnimations.js';
import { test } from './support/test.js';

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
  await captureVariants(page, 'import-missing-column', /No column was found/);

  await pressButton(page, 'Change columns');
  await captureVariants(page, 'import-columns', 'Done');

  await pressSheetButton(page, /^Phone/);
  await page.getByRole('radio', { name: 'Nommer' }).click();
  await pressSheetButton(page, 'Done');
  await getButton(page, 'Invite 1 driver').waitFor();
  await page.context().setOffline(true);
  await pressButton(page, 'Invite 1 driver');
  await captureVariants(page, 'import-offline', /Cannot reach Haulnote/);

  await page.context().setOffline(false);
  await pauseAnimations(page);
  await stallRequests(page, /\/invitation-batches/);
  await pressButton(page, 'Invite 1 driver');
  await captureScreen(page, 'import-progress', '0 of 1 invited');
});
