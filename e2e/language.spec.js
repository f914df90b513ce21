import { createOrganisationFixture } from '../server/test/support/accountFixtures.js';
import { createJobFixture } from '../server/test/support/jobFixtures.js';
import { fillField, getVisibleText, openTab, pressButton } from './support/actions.js';
import { expect, test } from './support/test.js';

async function chooseHindi(page, buttonName) {
  await pressButton(page, buttonName);
  await page.getByRole('radio', { name: 'हिन्दी' }).click();
}

test('sends the sign-in code in the language chosen on the sign-in screen', async ({ server, openApp }) => {
  const { driver } = await createOrganisationFixture(server);
  const page = await openApp();

  await chooseHindi(page, 'English');
  await fillField(page, 'फ़ोन नंबर', driver.phone);
  await pressButton(page, 'कोड भेजें');

  await expect
    .poll(() => server.dependencies.smsGateway.listMessages(driver.phone).at(-1).text)
    .toContain('आपका Haulnote कोड है');
});

test('shows earlier notifications in the language chosen in Profile', async ({ server, openApp }) => {
  const { driver } = await createJobFixture(server);
  const page = await openApp(driver);
  await openTab(page, 'Profile');

  await chooseHindi(page, /^Language/);
  await openTab(page, 'सूचनाएँ');

  await expect(getVisibleText(page, 'आपके लिए नया काम')).toBeVisible();
});

test('keeps the language across a restart', async ({ openApp }) => {
  const page = await openApp();
  await chooseHindi(page, 'English');

  await page.reload();

  await expect(getVisibleText(page, 'फ़ोन नंबर से साइन इन करें')).toBeVisible();
});
