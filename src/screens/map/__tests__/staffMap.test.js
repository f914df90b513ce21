import { act, fireEvent, screen, within } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { buildJob, buildUser } from '../../../../test/builders';
import { createTestRuntime } from '../../../../test/createTestRuntime';
import { buildPage } from '../../../../test/fakeServer';
import {
  buildPosition,
  buildPositionUpdate,
  buildVehicle,
  buildVehicleMap,
  getTimestamp,
  measureMap,
  receivePositions,
} from '../../../../test/mapFixtures';
import { pressButton, renderApp } from '../../../../test/renderApp';
import { VEHICLES_KEY } from '../../../queries/tracking';
import { applySignalTimeout } from '../../../tracking/liveFields';

const MINUTE_MS = 60_000;

function buildVehicleJob({ jobId, hasOpenIssue, ...fields }) {
  return buildJob({ id: jobId, ...fields, etaAt: getTimestamp(240), remainingKm: 312 });
}

async function renderStaffApp(vehicles, route, mapFields) {
  const runtime = createTestRuntime();
  const [firstVehicle] = vehicles;
  runtime.server.setData('GET /vehicle-map', buildVehicleMap(vehicles, mapFields));
  runtime.server.setHandler(`GET /jobs/${firstVehicle.jobId}/route`, () => ({
    data: { ...applySignalTimeout(firstVehicle, Date.now()), isRouteEstimated: true, trackVersion: 1 },
  }));
  return renderApp({
    runtime,
    user: buildUser({ role: 'transporter' }),
    jobs: [buildVehicleJob(firstVehicle)],
    route,
  });
}

async function renderStaffMap(vehicles, mapFields) {
  const runtime = await renderStaffApp(vehicles, { name: 'Map' }, mapFields);
  await measureMap();
  return runtime;
}

function buildVehicleAt(vehicleReg, lat, fields) {
  return buildVehicle({ vehicleReg, lastPosition: buildPosition({ lat }), ...fields });
}

function listMarkers() {
  return within(screen.getByTestId('vector-map')).queryAllByRole('button');
}

function getMarkerLabel(marker) {
  return marker.props.accessibilityLabel;
}

function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 8, 9, 13, 30) }));
afterEach(() => jest.useRealTimers());

test('a cluster opens into its vehicles', async () => {
  await renderStaffMap([
    buildVehicleAt('AA 1', -26.5),
    buildVehicleAt('BB 2', -26.6),
    buildVehicleAt('CC 3', -30),
  ]);

  await pressButton('2 trucks here');

  expect(listMarkers().map(getMarkerLabel)).toEqual(['AA 1', 'BB 2']);
});

test('vehicles in one yard are selected from a list', async () => {
  await renderStaffMap([buildVehicleAt('AA 1', -26.5), buildVehicleAt('BB 2', -26.5)]);

  await pressButton('2 trucks here');
  await pressButton(/^AA 1/);

  expect(await screen.findByRole('button', { name: 'Open job' })).toBeOnTheScreen();
});

test('a filter leaves only the matching vehicles', async () => {
  await renderStaffMap([buildVehicleAt('AA 1', -26), buildVehicleAt('BB 2', -30, { isLate: true })]);

  await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Late 1' })));

  expect(listMarkers().map(getMarkerLabel)).toEqual(['BB 2 · Late']);
});

test('accounts for a vehicle with no position', async () => {
  await renderStaffMap([buildVehicle(), buildVehicle({ lastPosition: null })]);

  expect(screen.getByText('1 truck has no position yet')).toBeOnTheScreen();
});

test("calls the selected vehicle's driver", async () => {
  const { linkOpener } = await renderStaffMap([buildVehicle()]);

  await pressButton('KX42RT MP');
  await pressButton('Call');

  expect(linkOpener.callPhone).toHaveBeenCalledWith('+27825550142');
});

test("a cluster's list holds every vehicle, by registration", async () => {
  const registrations = Array.from({ length: 55 }, (value, index) => `AA ${99 - index}`);
  await renderStaffMap(
    registrations.map((vehicleReg) => buildVehicleAt(vehicleReg, -26.5, { driverName: '' })),
  );

  await pressButton('55 trucks here');

  expect(screen.getAllByText(/^AA/).map(({ props }) => props.children)).toEqual(registrations.reverse());
});

test('a search result selects its vehicle', async () => {
  const vehicle = buildVehicle();
  const { server } = await renderStaffMap([vehicle]);
  server.setHandler('GET /vehicles', ({ params }) => ({
    data: buildPage(params.query === 'sipho' ? [vehicle] : []),
  }));

  await pressButton('Find a truck');
  fireEvent.changeText(screen.getByLabelText('Registration, driver or job'), ' sipho');
  await pressButton(/^KX42RT MP · Sipho/);

  expect(await screen.findByRole('button', { name: 'Open job' })).toBeOnTheScreen();
});

test('names the driver that a job is waiting for', async () => {
  await renderStaffMap([buildVehicle({ lastPosition: null, isAwaitingTakeover: true })]);

  await pressButton('1 truck has no position yet');

  expect(screen.getByText(/Waiting for Sipho Mahlangu/)).toBeOnTheScreen();
});

test("keeps the warning of a driver's second job after a position", async () => {
  const otherJobs = [{ ref: 'J-004830', isLate: true, hasOpenIssue: false, alertKinds: [] }];
  const vehicle = buildVehicle({ isLate: true, otherJobs });
  const runtime = await renderStaffMap([vehicle]);

  await receivePositions(runtime, [buildPositionUpdate(vehicle)]);
  await pressButton('KX42RT MP · Late');

  expect(await screen.findByText('J-004830 · Late')).toBeOnTheScreen();
});

test("shows the preceding job in place of a second job's ETA", async () => {
  const vehicle = buildVehicle({ precedingJobRef: 'J-004809' });

  await renderStaffApp([vehicle], { name: 'JobRoute', params: { jobId: vehicle.jobId } });

  expect(await screen.findByText(/After.J-004809/)).toBeOnTheScreen();
  expect(screen.queryByText('To go')).toBeNull();
});

test('dates an ETA that is no longer updated', async () => {
  await renderStaffMap([buildVehicle()]);
  await pressButton('KX42RT MP');

  await advanceTime(7 * MINUTE_MS);

  expect(screen.getByText('as of 09:12')).toBeOnTheScreen();
  expect(screen.queryByText('On time')).toBeNull();
});

test('requests the trail again after late positions', async () => {
  const vehicle = buildVehicle();
  const runtime = await renderStaffMap([vehicle]);
  await pressButton('KX42RT MP');
  await advanceTime(1000);

  await receivePositions(runtime, [buildPositionUpdate(vehicle, { lastPosition: vehicle.lastPosition })]);
  await advanceTime(6000);

  expect(runtime.server.listRequests(`GET /jobs/${vehicle.jobId}/route`)).toHaveLength(2);
});

test("requests a large fleet's vehicles for the bounds in view", async () => {
  const bounds = { west: 29, south: -27, east: 30, north: -26 };
  const clusters = [{ lat: -26.2, lng: 29.2, count: 900, hasIssue: false, bounds }];
  const { server } = await renderStaffMap([buildVehicle()], { isComplete: false, bounds, clusters });

  await advanceTime(1000);

  expect(listMarkers().map(getMarkerLabel)).toEqual(['KX42RT MP', '900 trucks here']);
  expect(server.listRequests('GET /vehicle-map').at(-1).params.west).toBeCloseTo(28.4, 0);
});

describe('no-signal timeout', () => {
  test("appears on the selected vehicle's card when 10 minutes pass with no event", async () => {
    await renderStaffMap([buildVehicle()]);
    await pressButton('KX42RT MP');

    await advanceTime(10 * MINUTE_MS);

    expect(await screen.findByText('No signal since 09:12')).toBeOnTheScreen();
  });

  test('appears on Job detail when 10 minutes pass with no event', async () => {
    const vehicle = buildVehicle();
    await renderStaffApp([vehicle], { name: 'JobDetail', params: { jobId: vehicle.jobId } });
    await screen.findByText('View route');

    await advanceTime(10 * MINUTE_MS);

    expect(await screen.findByText('No signal since 09:12')).toBeOnTheScreen();
  });

  test('has the date on the job card when that is not today', async () => {
    await renderStaffApp([buildVehicle({ noSignalSince: dayjs().subtract(1, 'day').toISOString() })]);

    fireEvent.press(await screen.findByRole('tab', { name: /^In progress/ }));

    expect(await screen.findByText('No signal since 7 Jan 09:13')).toBeOnTheScreen();
  });

  test('ends with the next position', async () => {
    const vehicle = buildVehicle({ noSignalSince: getTimestamp(-30) });
    const runtime = await renderStaffMap([vehicle]);

    await receivePositions(runtime, [buildPositionUpdate(vehicle)]);

    expect(listMarkers().map(getMarkerLabel)).toEqual(['KX42RT MP']);
  });

  test('gives way to a notice while requests get no response', async () => {
    const vehicle = buildVehicle();
    const { server } = await renderStaffMap([vehicle]);
    await pressButton('KX42RT MP');
    for (const route of ['GET /vehicle-map', `GET /jobs/${vehicle.jobId}/route`]) {
      server.setHandler(route, () => new Promise(() => {}));
    }

    await advanceTime(11 * MINUTE_MS);
    await advanceTime(5000);

    expect(screen.getByText(/^No update from the server since 09:13/)).toBeOnTheScreen();
    expect(screen.queryByText(/No signal/)).toBeNull();
  });

  test("is not derived while the viewer's own phone is offline", async () => {
    const { server, networkMonitor } = await renderStaffMap([buildVehicle()]);
    server.setHandler('GET /vehicle-map', () => null);
    await act(async () => networkMonitor.emitChange(false));

    await advanceTime(10 * MINUTE_MS);

    expect(listMarkers().map(getMarkerLabel)).toEqual(['KX42RT MP']);
  });
});

describe('with 500 vehicles', () => {
  // The first vehicle is outside the four clusters.
  function buildFleet() {
    const clusterLatitudes = [-23, -25, -29, -31];
    return Array.from({ length: 500 }, (value, index) =>
      buildVehicleAt(`TRUCK ${index}`, index === 0 ? -27 : clusterLatitudes[index % 4]),
    );
  }

  function moveVehicle(runtime, vehicle) {
    const lastPosition = buildPosition({ lat: -27.1, at: getTimestamp(0) });
    return receivePositions(runtime, [buildPositionUpdate(vehicle, { lastPosition })]);
  }

  test('a position event renders only its marker again', async () => {
    const vehicles = buildFleet();
    const runtime = await renderStaffMap(vehicles);
    const previousProps = new Set(listMarkers().map((marker) => marker.props));

    await moveVehicle(runtime, vehicles[0]);

    const renderedMarkers = listMarkers().filter((marker) => !previousProps.has(marker.props));
    expect(previousProps.size).toBe(5);
    expect(renderedMarkers.map(getMarkerLabel)).toEqual(['TRUCK 0']);
  });

  test('a position event causes no request for the vehicles', async () => {
    const vehicles = buildFleet();
    const runtime = await renderStaffMap(vehicles);

    await moveVehicle(runtime, vehicles[0]);
    await advanceTime(30_000);

    expect(runtime.server.listRequests('GET /vehicle-map')).toHaveLength(1);
  });

  test.each([
    ['a position event', moveVehicle],
    [
      'a refetch of the vehicles',
      ({ queryClient }) => act(() => queryClient.refetchQueries({ queryKey: VEHICLES_KEY })),
    ],
  ])('%s does not rewrite the persisted cache', async (description, changeFleet) => {
    const vehicles = buildFleet();
    const runtime = await renderStaffMap(vehicles);
    await advanceTime(10_000);
    const setItem = jest.spyOn(runtime.keyValueStore, 'setItem');

    await changeFleet(runtime, vehicles[0]);
    await advanceTime(5000);

    expect(setItem).not.toHaveBeenCalled();
  });

  test('a job change every second causes one request in 10 seconds', async () => {
    const vehicles = buildFleet();
    const { server, socket } = await renderStaffMap(vehicles);

    for (const { jobId } of vehicles.slice(0, 12)) {
      socket.receiveEvent('job:updated', { jobId });
      await advanceTime(1000);
    }

    expect(server.listRequests('GET /vehicle-map')).toHaveLength(2);
  });
});
