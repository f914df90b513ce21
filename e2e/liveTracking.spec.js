import { createJobFixture } from '../server/test/support/jobFixtures.js';
import { fetchRoute } from '../server/test/support/trackingFixtures.js';
import { getVisibleText, openTab, pressButton } from './support/actions.js';
import { expect, test } from './support/test.js';

// 60 km by road north of the loading site, then four steps of 250 m towards it.
const START_LATITUDE = -25.42;
const DRIVE_LATITUDES = [-25.42225, -25.4245, -25.42675, -25.429];
const LONGITUDE = 29.23;

function getFigure(page, label) {
  return getVisibleText(page.getByTestId('map-frame'), label).locator('..');
}

async function openSideBySide({ server, openApp }) {
  const { driver, transporter, job } = await createJobFixture(server, { status: 'en_route_to_load' });
  const driverPage = await openApp(driver, {
    geolocation: { latitude: START_LATITUDE, longitude: LONGITUDE },
  });
  const staffPage = await openApp(transporter);
  await openTab(driverPage, 'Map');
  await openTab(staffPage, 'Map');
  await pressButton(staffPage, job.vehicleReg);
  await expect(getFigure(staffPage, 'To go')).toContainText('60 km');
  await expect(staffPage.getByTestId('dot-marker').first()).toBeAttached();
  return { driverPage, staffPage, transporter, job };
}

test('after 1 km the staff map shows 3 new positions and a new ETA', async ({ server, openApp }) => {
  const { driverPage, staffPage, transporter, job } = await openSideBySide({ server, openApp });
  const dots = staffPage.getByTestId('dot-marker');
  const initialDotCount = await dots.count();
  const initialEta = await getFigure(staffPage, 'Arrive').textContent();

  for (const latitude of DRIVE_LATITUDES) {
    await driverPage.context().setGeolocation({ latitude, longitude: LONGITUDE });
    await expect.poll(() => fetchRoute(transporter, job)).toMatchObject({ lastPosition: { lat: latitude } });
  }

  await expect.poll(() => dots.count()).toBeGreaterThanOrEqual(initialDotCount + 3);
  await expect(getFigure(staffPage, 'To go')).toContainText('59 km');
  await expect(getFigure(staffPage, 'Arrive')).not.toHaveText(initialEta);
});

test("the driver's distance to go follows the phone offline", async ({ server, openApp }) => {
  const { driver } = await createJobFixture(server, { status: 'en_route_to_load' });
  const page = await openApp(driver, { geolocation: { latitude: START_LATITUDE, longitude: LONGITUDE } });
  await openTab(page, 'Map');
  await expect(getFigure(page, 'Arrive')).toContainText(/\d\d:\d\d/);

  await page.context().setOffline(true);
  await page.context().setGeolocation({ latitude: -25.72, longitude: LONGITUDE });

  await expect(getFigure(page, 'To go')).toContainText('20 km');
});
