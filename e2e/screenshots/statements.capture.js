import { getLocalDate } from '../../server/src/domain/expiry.js';
import { createOrganisationFixture } from '../../server/test/support/accountFixtures.js';
import {
  addLoad,
  closeDraft,
  createOrderFixture,
  postVoiding,
} from '../../server/test/support/orderFixtures.js';
import { openFromOffice, openRow } from '../support/accountActions.js';
import { openTab, pressButton, pressSheetButton } from '../support/actions.js';
import { pressRow } from '../support/dispatchActions.js';
import { stallRequests } from './support/apiStates.js';
import { captureRequestStates } from './support/captureRequestStates.js';
import { captureScreen } from './support/captureScreen.js';
import { captureVariants } from './support/captureVariants.js';
import { createLongOrderFixture } from './support/orderFixtures.js';
import { pauseAnimations } from './support/pauseAnimations.js';
import { SMALL_PHONE, test } from './support/test.js';

function closeToday(fixture) {
  return closeDraft(fixture, getLocalDate(new Date(), 'Africa/Johannesburg'));
}

test('draft statement of an admin', async ({ seededUsers, openApp }) => {
  const page = await openApp(seededUsers.admin);
  await openFromOffice(page, 'Statements');
  await captureVariants(page, 'statements', 'Ridgeway Haulage');
  await pressRow(page, 'Ridgeway Haulage');
  await captureVariants(page, 'statement-draft', 'To pay, before tax');

  await openRow(page, 'Tickets, weights and amounts');
  await captureVariants(page, 'statement-lines', /^J-/);
  await page
    .getByRole('button', { name: /min\sstanding/ })
    .first()
    .click();
  await captureVariants(page, 'statement-line', 'Open job');
  await page.keyboard.press('Escape');
  await pressButton(page, 'Back');

  await pressButton(page, 'Close statement');
  await captureVariants(page, 'statement-close', 'Close and send');
  await stallRequests(page, /\/statements$/);
  await pauseAnimations(page);
  await pressSheetButton(page, 'Close and send');
  await captureScreen(page, 'statement-close-progress', page.locator('[aria-busy=true]'));
});

test('closed statement', async ({ seededUsers, openApp }) => {
  const page = await openApp(seededUsers.admin);
  await openFromOffice(page, 'Statements');
  await openRow(page, 'S-000001');
  await captureVariants(page, 'statement-closed', 'All tickets');
  await pressButton(page, 'Void statement');
  await captureVariants(page, 'statement-void-sheet', 'Void S-000001?');
  await pressSheetButton(page, 'Not now');

  await stallRequests(page, /\/tickets\.zip/);
  await pauseAnimations(page);
  await pressRow(page, 'All tickets');
  await captureScreen(page, 'statement-export-progress', 'Preparing the file');
});

test('draft statement of a transporter', async ({ seededUsers, openApp }) => {
  const page = await openApp(seededUsers.transporter);
  await openFromOffice(page, 'Statements');
  await pressRow(page, 'Ridgeway Haulage');
  await captureScreen(page, 'statement-draft-transporter', 'Due to you, before tax');
  await pressRow(page, 'Proof not reviewed');
  await captureVariants(page, 'statement-excluded', /^J-/);
});

test('statement list states', async ({ server, openApp }) => {
  const { admin } = await createOrganisationFixture(server);
  const page = await openApp(admin);
  await openFromOffice(page, 'Statements');
  await captureVariants(page, 'statements-empty', 'No statement closed yet');
  await captureRequestStates(page, 'statements', /\/statements(\?|$)/, () =>
    openFromOffice(page, 'Statements'),
  );
});

test('draft states', async ({ server, openApp }) => {
  const fixture = await createOrderFixture(server);
  await addLoad(fixture, { receipt: { isAccepted: false } });
  const page = await openApp(fixture.admin);
  async function openDraft() {
    await openFromOffice(page, 'Statements');
    await pressRow(page, 'Ridgeway Haulage');
  }

  await openDraft();
  await captureVariants(page, 'statement-draft-empty', 'Proof not reviewed');
  await captureRequestStates(page, 'statement-excluded', /\/excluded-jobs/, async () => {
    await openDraft();
    await pressRow(page, 'Proof not reviewed');
  });
  await captureRequestStates(page, 'statement-draft', /\/statement-drafts\//, openDraft);
});

test('closed statement states', async ({ server, openApp }) => {
  const fixture = await createOrderFixture(server);
  await addLoad(fixture);
  const statement = await closeToday(fixture);
  const page = await openApp(fixture.admin);
  async function openStatement() {
    await openFromOffice(page, 'Statements');
    await openRow(page, statement.ref);
  }
  async function openLines() {
    await openStatement();
    await openRow(page, 'Tickets, weights and amounts');
  }

  await openLines();
  await openTab(page, 'Standing time');
  await captureVariants(page, 'statement-lines-empty', 'No standing time');
  await captureRequestStates(page, 'statement-lines', /\/lines/, openLines);
  await captureRequestStates(
    page,
    'statement-closed',
    new RegExp(`/statements/${statement.id}`),
    openStatement,
  );
});

test('long void statement', async ({ server, openApp }) => {
  const fixture = await createLongOrderFixture(server);
  await addLoad(fixture, { cargo: fixture.order.cargo });
  await postVoiding(fixture.admin, await closeToday(fixture));
  const page = await openApp(fixture.admin, SMALL_PHONE);
  await openFromOffice(page, 'Statements');
  await captureVariants(page, 'statements-long-small', 'Void');
  await openRow(page, 'S-000001');
  await captureScreen(page, 'statement-void-small', 'Void, not to be paid');

  await pressButton(page, 'Back');
  await pressRow(page, 'Greater Mpumalanga');
  await captureVariants(page, 'statement-draft-long-small', 'To pay, before tax');
  await page.context().setOffline(true);
  await pressButton(page, 'Close statement');
  await pressSheetButton(page, 'Close and send');
  await captureVariants(page, 'statement-close-offline-small', /^Cannot reach Haulnote/);
});
