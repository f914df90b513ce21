import { act } from '@testing-library/react-native';
import { buildJob } from '../../../../test/builders';
import { pressButton, renderApp } from '../../../../test/renderApp';

const GPS_TIMEOUT_MS = 5000;

beforeEach(() => jest.useFakeTimers());

test('saves a step with a null location when the GPS request never settles', async () => {
  const job = buildJob({ status: 'en_route_to_load' });
  const { locationProvider, server } = await renderApp({ jobs: [job] });
  locationProvider.getCurrentPosition.mockReturnValue(new Promise(() => {}));
  await pressButton('Arrived at loading');
  await pressButton('Confirm');

  await act(() => jest.advanceTimersByTimeAsync(GPS_TIMEOUT_MS));

  const [request] = server.listRequests(`POST /jobs/${job.id}/status`);
  expect(request.body).toMatchObject({ to: 'at_loading', lat: null, lng: null });
});
