import { act, fireEvent, screen, within } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { buildJob, buildUser } from '../../../../test/builders';
import { createTestRuntime } from '../../../../test/createTestRuntime';
import { buildPage } from '../../../../test/fakeServer';
import {
  buildPosition,
  buildPositionUpdate,
  buildVehicle,
  getTimestamp,
  measureMap,
  receivePositions,
} from '../../../../test/mapFixtures';
import { pressButton, renderApp } from '../../../../test/renderApp';
import { VEHICLES_KEY } from '../../../queries/tracking';

const MINUTE_MS = 60_000;

function buildVehicleJob({ jobId, hasOpenIssue, ...fields }) {
  return buildJob({ id: jobId, ...fields, etaAt: getTimestamp(240), remainingKm: 312 });
}

async function renderStaffApp(vehicles, route) {
  const runtime = createTestRuntime();
  const [firstVehicle] = vehicles;
  runtime.server.setData('GET /vehicles', buildPage(vehicles));
  runtime.server.setData(`GET /jobs/${firstVehicle.jobId}/route`, {
    lastPosition: firstVehicle.lastPosition,
    isRouteEstimated: true,
  });
  return renderApp({
    runtime,
    user: buildUser({ role: 'transporter' }),
    jobs: [buildVehicleJob(firstVehicle)],
    route,
  });
}

async function renderStaffMap(vehicles) {
  const runtime = await renderStaffApp(vehicles, { name: 'Map' });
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

describe('no-signal timeout', () => {
  test("appears on the selected vehicle's card when 10 minutes pass with no event", async () => {
    await renderStaffMap([buildVehicle()]);
    await pressButton('KX42RT MP');

    await advanceTime(10 * MINUTE_MS);

    expect(screen.getByText('No signal since 09:12')).toBeOnTheScreen();
  });

  test('appears on Job detail when 10 minutes pass with no event', async () => {
    const vehicle = buildVehicle();
    await renderStaffApp([vehicle], { name: 'JobDetail', params: { jobId: vehicle.jobId } });
    await screen.findByText('View route');

    await advanceTime(10 * MINUTE_MS);

    expect(screen.getByText('No signal since 09:12')).toBeOnTheScreen();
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

  test("is not derived while the viewer's own phone is offline", async () => {
    const { server, networkMonitor } = await renderStaffMap([buildVehicle()]);
    server.setHandler('GET /vehicles', () => null);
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

    expect(runtime.server.listRequests('GET /vehicles')).toHaveLength(1);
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

    expect(server.listRequests('GET /vehicles')).toHaveLength(2);
  });
});
