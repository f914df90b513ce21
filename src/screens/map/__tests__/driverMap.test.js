import { encode } from '@mapbox/polyline';
import { screen } from '@testing-library/react-native';
import { buildJob } from '../../../../test/builders';
import { createTestRuntime } from '../../../../test/createTestRuntime';
import {
  buildPosition,
  buildPositionUpdate,
  getTimestamp,
  measureMap,
  receivePositions,
} from '../../../../test/mapFixtures';
import { pressButton, renderApp } from '../../../../test/renderApp';

const HIDDEN_ELEMENTS = { includeHiddenElements: true };

function buildTripJob(fields) {
  return buildJob({
    status: 'en_route_to_offload',
    offloading: { ...buildJob().offloading, windowEnd: getTimestamp(360) },
    lastPosition: buildPosition(),
    etaAt: getTimestamp(240),
    remainingKm: 312,
    ...fields,
  });
}

async function renderDriverMap(job, route) {
  const runtime = createTestRuntime();
  runtime.server.setData(`GET /jobs/${job.id}/route`, { isRouteEstimated: true, ...route });
  await renderApp({ runtime, jobs: [job], route: { name: 'Map' } });
  await measureMap();
  return runtime;
}

test('explains the empty map with no job', async () => {
  await renderApp({ jobs: [], route: { name: 'Map' } });

  expect(await screen.findByText('No trip to show')).toBeOnTheScreen();
});

test('leads to an assigned job when none is in progress', async () => {
  await renderDriverMap(buildJob());

  await pressButton('Open job');

  expect(await screen.findByRole('button', { name: 'Accept job' })).toBeOnTheScreen();
});

test.each([
  [false, 'On time'],
  [true, 'Late'],
])('with isLate %s the card says "%s"', async (isLate, expectedText) => {
  await renderDriverMap(buildTripJob({ isLate }));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('does not say "On time" for a parked vehicle whose ETA is past the window', async () => {
  await renderDriverMap(buildTripJob({ isLate: false, etaAt: getTimestamp(400) }));

  expect(screen.queryByText('On time')).toBeNull();
});

test('updates the distance to go from a position event', async () => {
  const job = buildTripJob();
  const runtime = await renderDriverMap(job);

  await receivePositions(runtime, [buildPositionUpdate(job, { remainingKm: 310.6 })]);

  expect(screen.getByText('311 km')).toBeOnTheScreen();
});

test('at a site, shows the time on site in place of the ETA', async () => {
  await renderDriverMap(buildTripJob({ status: 'at_loading', statusChangedAt: getTimestamp(-42) }));

  expect(screen.getByText(/^4\d min$/)).toBeOnTheScreen();
  expect(screen.queryByText('Arrive')).toBeNull();
});

test('labels a direct line as an estimate', async () => {
  await renderDriverMap(buildTripJob());

  expect(screen.getByTestId('estimate-line', HIDDEN_ELEMENTS)).toBeOnTheScreen();
  expect(screen.getByText(/^Estimate/)).toBeOnTheScreen();
});

test("draws the route provider's line with no estimate label", async () => {
  const routePolyline = encode([
    [-25.87, 29.23],
    [-27.01, 30.81],
    [-28.78, 32.04],
  ]);

  await renderDriverMap(buildTripJob(), { routePolyline, isRouteEstimated: false });

  expect(await screen.findByTestId('route-line', HIDDEN_ELEMENTS)).toBeOnTheScreen();
  expect(screen.queryByText(/^Estimate/)).toBeNull();
});

test('draws each recent position as a dot', async () => {
  const recentPositions = [-3, -2, -1].map((offsetMinutes) =>
    buildPosition({ at: getTimestamp(offsetMinutes) }),
  );

  await renderDriverMap(buildTripJob(), { recentPositions });

  expect(await screen.findAllByTestId('dot-marker')).toHaveLength(3);
});

test('"Recentre" zooms in on the vehicle', async () => {
  await renderDriverMap(buildTripJob());

  await pressButton('Recentre');

  expect(screen.getByText('2 km')).toBeOnTheScreen();
  expect(screen.getByTestId('vehicle-marker')).toBeOnTheScreen();
});

test('"Open in maps" opens the next site', async () => {
  const job = buildTripJob();
  const { linkOpener } = await renderDriverMap(job);

  await pressButton('Open in maps');

  expect(linkOpener.openMaps).toHaveBeenCalledWith(job.offloading);
});
