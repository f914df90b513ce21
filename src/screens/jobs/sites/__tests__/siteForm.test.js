import { screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { View } from 'react-native';
import { buildJob, buildUser } from '../../../../../test/builders';
import { createTestRuntime } from '../../../../../test/createTestRuntime';
import { buildPage } from '../../../../../test/fakeServer';
import { measureMap } from '../../../../../test/mapFixtures';
import { fillField, pressButton } from '../../../../../test/renderApp';
import { pressControl, renderStaffApp } from '../../../../../test/renderStaffApp';

const GATE = { lat: -25.88, lng: 29.24 };
const GATE_RESULT = {
  ...GATE,
  isExact: true,
  isRemote: false,
  town: 'Witbank',
  region: 'Mpumalanga',
  country: 'ZA',
};
const job = buildJob();

async function openSiteForm(options) {
  const route = { name: 'JobForm', params: { jobId: job.id } };
  const runtime = await renderStaffApp({ jobs: [job], route, ...options });
  await pressButton(/Highveld Colliery/);
  return runtime;
}

async function searchForSite(geocodePage) {
  const runtime = await openSiteForm({
    responses: { 'GET /sites': buildPage([]), 'GET /geocode': geocodePage },
  });
  await pressButton('Change');
  await fillField('Site, address or map link', '-25.88, 29.24');
  return runtime;
}

async function saveLoadingSite(server) {
  await pressButton('Use this site');
  await pressButton('Save changes');
  return server.listRequests(`PATCH /jobs/${job.id}`)[0].body.loading;
}

test('pasted coordinates move only the pin', async () => {
  const { server } = await searchForSite(buildPage([GATE_RESULT]));

  await pressButton(/Near Witbank/);

  expect(await saveLoadingSite(server)).toMatchObject({ ...job.loading, ...GATE });
});

test('says why coordinates cannot be read', async () => {
  await searchForSite(buildPage([], { errorCode: 'unreadable_coordinates' }));

  expect(await screen.findByText(/These coordinates cannot be read/)).toBeOnTheScreen();
});

test('warns of a remote location', async () => {
  await searchForSite(buildPage([{ ...GATE_RESULT, isRemote: true }]));

  expect(await screen.findByText(/far from any town/)).toBeOnTheScreen();
});

test('moves the pin to the suggested location', async () => {
  const { server } = await openSiteForm({ responses: { 'GET /suggested-pin': { location: GATE } } });

  await pressButton(/1.5 km from this pin/);

  expect(await saveLoadingSite(server)).toMatchObject({ ...job.loading, ...GATE });
});

test("names the organisation's time zone when the phone's differs", async () => {
  const user = buildUser({ role: 'transporter', timeZone: 'Asia/Kathmandu', utcOffsetMinutes: 345 });

  await openSiteForm({ user });

  expect(
    screen.getByText(/Kathmandu time, UTC\+5:45\. There the window starts at \d\d:\d\d/),
  ).toBeOnTheScreen();
});

test("names no time zone when the phone's is the organisation's", async () => {
  await openSiteForm({ user: buildUser({ role: 'transporter', utcOffsetMinutes: dayjs().utcOffset() }) });

  expect(screen.queryByText(/time zone/)).not.toBeOnTheScreen();
});

test("switches the platform's map to its satellite view", async () => {
  const MapView = ({ isSatellite }) => <View testID={isSatellite ? 'satellite-map' : 'standard-map'} />;
  await openSiteForm({ runtime: { ...createTestRuntime(), MapView, isBasemapRequired: false } });
  await pressButton('Adjust pin');
  await measureMap();

  await pressControl('radio', 'Satellite');

  expect(screen.getByTestId('satellite-map')).toBeOnTheScreen();
});

test('offers no satellite view on the vector map', async () => {
  await openSiteForm();

  await pressButton('Adjust pin');

  expect(screen.queryByText('Satellite')).not.toBeOnTheScreen();
});
