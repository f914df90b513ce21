import { createJobFixture } from '../server/test/support/jobFixtures.js';
import { fetchAllPages } from '../server/test/support/pages.js';
import { getButton, getVisibleText, openJob, openTab } from './support/actions.js';
import { expect, test } from './support/test.js';

/** Both taps go to the same point of the screen, whatever is there by then. */
async function doubleTapButton(page, name) {
  const button = getButton(page, name);
  await button.click({ trial: true });
  const { x, y, width, height } = await button.boundingBox();
  await page.mouse.dblclick(x + width / 2, y + height / 2, { delay: 40 });
}

async function openCancelledJob(server, openApp) {
  const { transporter, job } = await createJobFixture(server, { status: 'cancelled' });
  const page = await openApp(transporter);
  await openTab(page, 'Completed');
  await openJob(page, job);
  return { page, transporter };
}

test('a double tap on Repeat job opens the form without assigning a job', async ({ server, openApp }) => {
  const { page, transporter } = await openCancelledJob(server, openApp);

  await doubleTapButton(page, 'Repeat job');

  await getButton(page, 'Assign job').click({ trial: true });
  expect(await fetchAllPages(transporter, '/jobs', { segment: 'assigned' })).toEqual([]);
});

test('a double tap on a step leaves its confirmation open', async ({ server, openApp }) => {
  const { driver, job } = await createJobFixture(server, { status: 'accepted' });
  const page = await openApp(driver);
  await openJob(page, job);

  await doubleTapButton(page, 'Drive to loading');

  await expect(getVisibleText(page, 'Start driving to loading?')).toBeVisible();
});
