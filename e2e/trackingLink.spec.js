import { advanceJob } from '../server/test/support/jobFixtures.js';
import { postReview } from '../server/test/support/reviewFixtures.js';
import { createTrackedJobFixture } from '../server/test/support/trackingFixtures.js';
import { openJob, pressButton, pressSheetButton } from './support/actions.js';
import { expect, test } from './support/test.js';

test('a customer follows a load to its receipt, until staff revoke the link', async ({
  browser,
  server,
  openApp,
}) => {
  const { admin, driver, job } = await createTrackedJobFixture(server, [{ lat: -26.53, lng: 29.98 }], {
    status: 'en_route_to_offload',
  });
  const staffPage = await openApp(admin);
  await openJob(staffPage, job);
  await pressButton(staffPage, 'Share tracking link');
  const url = await staffPage.getByText(/\/track\//).textContent();

  const customerPage = await browser.newPage({ javaScriptEnabled: false });
  await customerPage.goto(url);
  await expect(customerPage.getByText('Near Ermelo')).toBeVisible();

  const { proofs } = await advanceJob(driver, job, 'delivered');
  await postReview(admin, proofs.at(-1)).expect(200);
  await customerPage.reload();
  await customerPage.getByRole('link', { name: 'Open receipt' }).click();
  await expect(customerPage.locator('img[src$="/receipt"]')).toBeVisible();

  await pressSheetButton(staffPage, 'Stop sharing');
  await expect(staffPage.getByText('Stop sharing this load?')).toBeVisible();
  await pressSheetButton(staffPage, 'Stop sharing');
  await expect(staffPage.getByText('The link has ended')).toBeVisible();
  await customerPage.goto(url);
  await expect(customerPage.getByText('This link has ended')).toBeVisible();
  await customerPage.close();
});
