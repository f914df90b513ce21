import { screen } from '@testing-library/react-native';
import { buildJob, buildUser } from '../../../../../test/builders';
import { buildPage } from '../../../../../test/fakeServer';
import { pressButton } from '../../../../../test/renderApp';
import { pressControl, renderStaffApp } from '../../../../../test/renderStaffApp';

const job = buildJob();

async function openPicker(driverFields, params) {
  const driver = buildUser({ name: 'Anele Dube', ...driverFields });
  const runtime = await renderStaffApp({
    jobs: [job],
    route: { name: 'JobForm', params },
    responses: { 'GET /users': buildPage([driver]) },
  });
  await pressButton(/^(Choose|Add more) drivers/);
  return runtime;
}

test.each([
  [{}, 'Free'],
  [{ openJobCount: 2 }, 'Assigned'],
  [{ openJobCount: 1, isOnJob: true }, 'On a job'],
  [{ expiredDocumentCount: 1 }, '1 expired paper'],
])('marks a driver with %j as "%s"', async (driverFields, expectedText) => {
  await openPicker(driverFields);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('does not require the vehicle of a driver who was removed again', async () => {
  const { server } = await openPicker({}, { repeatJobId: job.id });
  await pressControl('checkbox', /Anele Dube/);
  await pressButton('Done');
  await pressButton('Assign 2 jobs');

  await pressButton('Remove Anele Dube');
  await pressButton('Assign job');

  expect(server.listRequests('POST /job-batches')).toMatchObject([
    { body: { assignments: [{ driverId: job.driverId }] } },
  ]);
});

test("adds a driver's last vehicle beside the vehicles already entered", async () => {
  await openPicker({ lastVehicleReg: 'JC80PW NW' }, { repeatJobId: job.id });

  await pressControl('checkbox', /Anele Dube/);
  await pressButton('Done');

  expect(screen.getAllByLabelText('Vehicle').map(({ props }) => props.value)).toEqual([
    'KX42RT MP',
    'JC80PW NW',
  ]);
});
