import { act, fireEvent, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import {
  buildPositionUpdate,
  buildVehicle,
  getTimestamp,
  receivePositions,
} from '../../../../test/mapFixtures';
import { pressButton } from '../../../../test/renderApp';
import {
  advanceTime,
  listMarkerLabels,
  renderStaffMap,
  renderWithVehicles,
} from '../../../../test/renderStaffMap';

const MINUTE_MS = 60_000;

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 8, 9, 13, 30) }));
afterEach(() => jest.useRealTimers());

test('"No signal" appears on the selected vehicle\'s card when 10 minutes pass with no event', async () => {
  await renderStaffMap([buildVehicle()]);
  await pressButton('KX42RT MP');

  await advanceTime(10 * MINUTE_MS);

  expect(await screen.findByText('No signal since 09:12')).toBeOnTheScreen();
});

test('"No signal" appears on Job detail when 10 minutes pass with no event', async () => {
  const vehicle = buildVehicle();
  await renderWithVehicles([vehicle], { name: 'JobDetail', params: { jobId: vehicle.jobId } });
  await screen.findByText('View route');

  await advanceTime(10 * MINUTE_MS);

  expect(await screen.findByText('No signal since 09:12')).toBeOnTheScreen();
});

test('"No signal" has the date on the job card when that is not today', async () => {
  await renderWithVehicles([buildVehicle({ noSignalSince: dayjs().subtract(1, 'day').toISOString() })]);

  fireEvent.press(await screen.findByRole('tab', { name: /^In progress/ }));

  expect(await screen.findByText('No signal since 7 Jan 09:13')).toBeOnTheScreen();
});

test('"No signal" ends with the next position', async () => {
  const vehicle = buildVehicle({ noSignalSince: getTimestamp(-30) });
  const runtime = await renderStaffMap([vehicle]);

  await receivePositions(runtime, [buildPositionUpdate(vehicle)]);

  expect(listMarkerLabels()).toEqual(['KX42RT MP']);
});

test('a notice replaces "No signal" while requests get no response', async () => {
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

test('"No signal" is not derived while the viewer\'s own phone is offline', async () => {
  const { server, networkMonitor } = await renderStaffMap([buildVehicle()]);
  server.setHandler('GET /vehicle-map', () => null);
  await act(async () => networkMonitor.emitChange(false));

  await advanceTime(10 * MINUTE_MS);

  expect(listMarkerLabels()).toEqual(['KX42RT MP']);
});

test('shows the time of an outdated ETA', async () => {
  await renderStaffMap([buildVehicle()]);
  await pressButton('KX42RT MP');

  await advanceTime(7 * MINUTE_MS);

  expect(screen.getByText('as of 09:12')).toBeOnTheScreen();
  expect(screen.queryByText('On time')).toBeNull();
});
