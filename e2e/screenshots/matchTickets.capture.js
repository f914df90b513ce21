import { renderWeighbridgeFile } from '../../server/dev/seed/weighbridgeFile.js';
import { createOrganisationFixture } from '../../server/test/support/accountFixtures.js';
import { openFromOffice } from '../support/accountActions.js';
import { pressButton } from '../support/actions.js';
import { matchWeighbridgeFile } from '../support/orderActions.js';
import { stallRequests } from './support/apiStates.js';
import { captureRequestStates } from './support/captureRequestStates.js';
import { captureScreen } from './support/captureScreen.js';
import { captureVariants } from './support/captureVariants.js';
import { pauseAnimations } from './support/pauseAnimations.js';
import { test } from './support/test.js';

const SITE_NAME = 'Dry Bulk Terminal';

function selectResult(page, name) {
  return page.getByRole('radio', { name }).click();
}

test('match of a weighbridge file', async ({ server, seededUsers, openApp }) => {
  const page = await openApp(seededUsers.admin);
  await openFromOffice(page, 'Match tickets');
  await captureVariants(page, 'match-setup', 'Choose the file');
  await matchWeighbridgeFile(page, SITE_NAME, await renderWeighbridgeFile(server.dependencies.db));
  await captureVariants(page, 'match-results', 'Different 1');

  await selectResult(page, 'Only in file');
  await captureScreen(page, 'match-only-in-file', /^Row /);
  await selectResult(page, 'Matched');
  await captureScreen(page, 'match-matched', /Accepted$/);

  await stallRequests(page, /\/proof-acceptances/);
  await pauseAnimations(page);
  await pressButton(page, /^Accept \d+ match/);
  await captureScreen(page, 'match-accept-progress', page.locator('[aria-busy=true]'));
});

test('match states', async ({ seededUsers, openApp }) => {
  const page = await openApp(seededUsers.admin);
  await openFromOffice(page, 'Match tickets');
  await page.context().setOffline(true);
  await matchWeighbridgeFile(page, SITE_NAME, 'Slip No,Remarks\n48213,Wet');
  await captureVariants(page, 'match-offline', /^Cannot reach Haulnote/);

  await page.context().setOffline(false);
  await pressButton(page, /^Cannot reach Haulnote/);
  await captureVariants(page, 'match-missing-column', /^No column was found/);

  await pressButton(page, 'Match another file');
  await stallRequests(page, /\/ticket-reconciliations/);
  await pauseAnimations(page);
  await matchWeighbridgeFile(page, SITE_NAME, 'Slip No,Nett\n48213,34180');
  await captureScreen(page, 'match-progress', page.getByRole('progressbar'));
});

test('match without tickets', async ({ server, openApp }) => {
  const { admin } = await createOrganisationFixture(server);
  const page = await openApp(admin);
  await openFromOffice(page, 'Match tickets');
  await captureVariants(page, 'match-empty', 'No tickets yet');
  await captureRequestStates(page, 'match', /\/ticket-sites/, () => openFromOffice(page, 'Match tickets'));
});
