import { act } from '@testing-library/react-native';
import {
  buildPosition,
  buildPositionUpdate,
  buildVehicle,
  getTimestamp,
  receivePositions,
} from '../../../../test/mapFixtures';
import {
  advanceTime,
  buildVehicleAt,
  getMarkerLabel,
  listMarkerLabels,
  listMarkers,
  renderStaffMap,
} from '../../../../test/renderStaffMap';
import { VEHICLES_KEY } from '../../../queries/tracking';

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

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 8, 9, 13, 30) }));
afterEach(() => jest.useRealTimers());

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

test("requests a large fleet's vehicles for the bounds in view", async () => {
  const bounds = { west: 29, south: -27, east: 30, north: -26 };
  const clusters = [{ lat: -26.2, lng: 29.2, count: 900, hasIssue: false, bounds }];
  const { server } = await renderStaffMap([buildVehicle()], { isComplete: false, bounds, clusters });

  await advanceTime(1000);

  expect(listMarkerLabels()).toEqual(['KX42RT MP', '900 trucks here']);
  expect(server.listRequests('GET /vehicle-map').at(-1).params.west).toBeCloseTo(28.4, 0);
});
