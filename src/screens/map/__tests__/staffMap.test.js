import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildPage } from '../../../../test/fakeServer';
import { buildPositionUpdate, buildVehicle, receivePositions } from '../../../../test/mapFixtures';
import { pressButton } from '../../../../test/renderApp';
import {
  advanceTime,
  buildVehicleAt,
  listMarkerLabels,
  renderStaffMap,
  renderWithVehicles,
} from '../../../../test/renderStaffMap';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 8, 9, 13, 30) }));
afterEach(() => jest.useRealTimers());

test('a cluster opens into its vehicles', async () => {
  await renderStaffMap([
    buildVehicleAt('AA 1', -26.5),
    buildVehicleAt('BB 2', -26.6),
    buildVehicleAt('CC 3', -30),
  ]);

  await pressButton('2 trucks here');

  expect(listMarkerLabels()).toEqual(['AA 1', 'BB 2']);
});

test('vehicles at one site are selected from a list', async () => {
  await renderStaffMap([buildVehicleAt('AA 1', -26.5), buildVehicleAt('BB 2', -26.5)]);

  await pressButton('2 trucks here');
  await pressButton(/^AA 1/);

  expect(await screen.findByRole('button', { name: 'Open job' })).toBeOnTheScreen();
});

test('a filter leaves only the matching vehicles', async () => {
  await renderStaffMap([buildVehicleAt('AA 1', -26), buildVehicleAt('BB 2', -30, { isLate: true })]);

  await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Late 1' })));

  expect(listMarkerLabels()).toEqual(['BB 2 · Late']);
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

  await renderWithVehicles([vehicle], { name: 'JobRoute', params: { jobId: vehicle.jobId } });

  expect(await screen.findByText(/After.J-004809/)).toBeOnTheScreen();
  expect(screen.queryByText('To go')).toBeNull();
});

test('refetches the route after late positions', async () => {
  const vehicle = buildVehicle();
  const runtime = await renderStaffMap([vehicle]);
  await pressButton('KX42RT MP');
  await advanceTime(1000);

  await receivePositions(runtime, [buildPositionUpdate(vehicle, { lastPosition: vehicle.lastPosition })]);
  await advanceTime(6000);

  expect(runtime.server.listRequests(`GET /jobs/${vehicle.jobId}/route`)).toHaveLength(2);
});
