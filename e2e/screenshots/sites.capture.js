import { createAdminFixture, createOrganisationFixture } from '../../server/test/support/accountFixtures.js';
import { addJob, postStatus } from '../../server/test/support/jobFixtures.js';
import { fillField, pressButton } from '../support/actions.js';
import { pressRow, searchSite } from '../support/dispatchActions.js';
import { captureScreen } from './support/captureScreen.js';
import { PHONES, test } from './support/test.js';

const GATE = { lat: -25.88, lng: 29.24 };
const SEARCH_LABEL = 'Site, address or map link';

test('site search that finds no certain point', async ({ server, openApp }) => {
  const page = await openApp(await createAdminFixture(server));
  await pressButton(page, 'New job');
  await searchSite(page, 'Loading site', 'Gate 3 - 25.8700, 29.2300');
  await captureScreen(page, 'site-search-unreadable', /cannot be read/);

  await fillField(page, SEARCH_LABEL, '46JJ+22 Middelburg');
  await captureScreen(page, 'site-search-plus-code', /needs its town/);

  await fillField(page, SEARCH_LABEL, '29.23, -25.87');
  await captureScreen(page, 'site-search-remote', /far from any town/);
});

for (const [suffix, phone] of Object.entries(PHONES)) {
  test(`site form with a suggested pin, in another time zone${suffix}`, async ({ server, openApp }) => {
    const users = await createOrganisationFixture(server);
    for (let index = 0; index < 3; index += 1) {
      const job = await addJob(users, { status: 'en_route_to_load' });
      await postStatus(users.driver, job, 'at_loading', GATE).expect(200);
    }
    const page = await openApp(users.admin, { ...phone, timezoneId: 'Asia/Kolkata' });
    await pressButton(page, 'New job');
    await searchSite(page, 'Loading site', 'Colliery');
    await pressRow(page, 'Highveld Colliery');
    await captureScreen(page, `site-form-suggested-pin${suffix}`, /last three trucks/);

    await page.getByText(/time zone/).scrollIntoViewIfNeeded();
    await captureScreen(page, `site-form-time-zone${suffix}`, /time zone/);
  });
}
