import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildJob, buildUser } from '../../../../test/builders';
import { createTestRuntime } from '../../../../test/createTestRuntime';
import { buildStop } from '../../../../test/mapFixtures';
import { pressButton, renderApp } from '../../../../test/renderApp';

const JOB = buildJob({ status: 'delivered' });
const TOTALS = { distanceKm: 548, movingSeconds: 29_100, stoppedSeconds: 8100 };
const USUAL_STOP = { id: 'usual-stop-id', name: 'Ermelo truck stop' };

function renderTrip(stops, role = 'admin') {
  const runtime = createTestRuntime();
  runtime.server.setData(`GET /jobs/${JOB.id}/route`, { stops, totals: TOTALS });
  runtime.server.setData('POST /usual-stops', {});
  return renderApp({
    runtime,
    user: buildUser({ role }),
    jobs: [JOB],
    route: { name: 'JobRoute', params: { jobId: JOB.id } },
  });
}

test.each([
  [{}, '9 km west of Pongola'],
  [{ usualStop: USUAL_STOP }, 'Ermelo truck stop'],
  [{ site: 'loading' }, JOB.loading.name],
])('names a stop with %j "%s"', async (fields, expectedName) => {
  await renderTrip([buildStop(fields)]);

  expect(await screen.findByText(expectedName)).toBeOnTheScreen();
});

test('an admin marks a stop as usual', async () => {
  const { server } = await renderTrip([buildStop()]);

  await pressButton(/^9 km west of Pongola/);
  fireEvent.changeText(screen.getByLabelText('Name of the stop'), 'Pongola depot');
  await act(async () => fireEvent.press(screen.getAllByText('Mark as usual').at(-1)));

  await screen.findByText('Marked as a usual stop');
  expect(server.listRequests('POST /usual-stops')).toMatchObject([
    { body: { name: 'Pongola depot', lat: -26.53 } },
  ]);
});

test('removing a usual stop that a colleague has removed succeeds', async () => {
  const { server } = await renderTrip([buildStop({ usualStop: USUAL_STOP, isUnexpected: false })]);
  server.setError(`DELETE /usual-stops/${USUAL_STOP.id}`, 404, 'not_found');

  await pressButton(/^Ermelo truck stop/);
  await pressButton('Remove usual stop');

  expect(await screen.findByText('Usual stop removed')).toBeOnTheScreen();
});

test('a transporter cannot mark a stop', async () => {
  await renderTrip([buildStop()], 'transporter');

  await screen.findByText('9 km west of Pongola');

  expect(screen.queryByText('Mark as usual')).toBeNull();
});
