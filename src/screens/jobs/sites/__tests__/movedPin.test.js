import { screen } from '@testing-library/react-native';
import { buildJob } from '../../../../../test/builders';
import { buildPage } from '../../../../../test/fakeServer';
import { movePinEast } from '../../../../../test/mapFixtures';
import { pressButton } from '../../../../../test/renderApp';
import { renderStaffApp } from '../../../../../test/renderStaffApp';

// At the zoom and latitude at which the pin editor opens.
const PIXELS_PER_KM = 29;
const GEOCODE_RESPONSES = { 'GET /geocode': buildPage([{ town: 'Middelburg' }]) };
const job = buildJob();

async function moveLoadingPin(distanceKm, responses) {
  const route = { name: 'JobForm', params: { jobId: job.id } };
  const runtime = await renderStaffApp({ jobs: [job], route, responses });
  await pressButton(/Highveld Colliery/);
  await pressButton('Adjust pin');
  await movePinEast(distanceKm * PIXELS_PER_KM);
  await pressButton('Use this spot');
  return runtime;
}

test('a pin moved by 3 km keeps the town', async () => {
  const { server } = await moveLoadingPin(3, GEOCODE_RESPONSES);

  expect(screen.getByText('eMalahleni')).toBeOnTheScreen();
  expect(server.listRequests('GET /geocode')).toEqual([]);
});

test('a pin moved by 25 km takes the nearest town', async () => {
  await moveLoadingPin(25, GEOCODE_RESPONSES);

  expect(await screen.findByText('Middelburg')).toBeOnTheScreen();
});

test('a failed lookup leaves the town for the API to fill in', async () => {
  const { server } = await moveLoadingPin(25);

  await pressButton('Use this site');
  await pressButton('Save changes');

  expect(server.listRequests(`PATCH /jobs/${job.id}`)[0].body.loading.town).toBe('');
});
