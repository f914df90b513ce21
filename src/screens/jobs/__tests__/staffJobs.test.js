import { act, screen } from '@testing-library/react-native';
import { buildJob, buildUser } from '../../../../test/builders';
import { buildPage } from '../../../../test/fakeServer';
import { pressButton } from '../../../../test/renderApp';
import { pressControl, renderStaffApp } from '../../../../test/renderStaffApp';
import { jobKeys } from '../../../queries/jobs';

function renderJobsTab(counts, responses) {
  const jobCounts = { assignedCount: 0, inProgressCount: 0, filterCounts: {}, ...counts };
  return renderStaffApp({
    role: 'admin',
    jobs: [],
    responses: { 'GET /job-counts': jobCounts, ...responses },
  });
}

describe('the Jobs tab', () => {
  test.each([
    [2, /In progress/],
    [0, /Assigned/],
  ])('with %i jobs in progress opens on %s', async (inProgressCount, name) => {
    await renderJobsTab({ assignedCount: 1, inProgressCount });
    await screen.findByText('Assigned 1');

    expect(screen.getByRole('tab', { name })).toBeSelected();
  });

  test.each([
    ['Invite a transporter', [], []],
    ['Invite a driver', [{ id: 'transporter-1' }], []],
    ['Create a job', [{ id: 'transporter-1' }], [buildUser()]],
  ])('leads an organisation with no jobs to "%s"', async (name, transporters, drivers) => {
    await renderJobsTab(
      {},
      { 'GET /transporters': buildPage(transporters), 'GET /users': buildPage(drivers) },
    );

    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  test.each([
    ['No jobs yet', 0],
    ['No job in progress', 3],
  ])('says "%s" in an empty segment with %i assigned jobs', async (expectedTitle, assignedCount) => {
    await renderJobsTab({ assignedCount });

    await pressControl('tab', /In progress/);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  test('offers no filter that matches no job', async () => {
    await renderJobsTab({ inProgressCount: 2, filterCounts: { late: 2, no_signal: 0 } });
    await screen.findByRole('radio', { name: 'Late 2' });

    expect(screen.queryByRole('radio', { name: /No signal/ })).toBeNull();
  });

  test('offers Retry when the list cannot be loaded', async () => {
    await renderStaffApp({});

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

describe('the Jobs tab, invalidated while hidden', () => {
  async function invalidateHiddenJobsTab() {
    const { server, queryClient } = await renderJobsTab({ inProgressCount: 1 });
    await screen.findByText('No job in progress');
    await pressButton('New job');
    const listJobs = jest.fn(() => ({
      data: buildPage([buildJob({ ref: 'J-000777', status: 'accepted' })]),
    }));
    server.setHandler('GET /jobs', listJobs);
    await act(() => queryClient.invalidateQueries({ queryKey: jobKeys.segment('in_progress') }));
    return listJobs;
  }

  test('sends no request', async () => {
    expect(await invalidateHiddenJobsTab()).not.toHaveBeenCalled();
  });

  test('refetches when it is shown again', async () => {
    await invalidateHiddenJobsTab();

    await pressButton('Close');

    expect(await screen.findByText('J-000777')).toBeOnTheScreen();
  });
});

describe('reassignment', () => {
  const driver = buildUser({ name: 'Anele Dube', lastVehicleReg: 'JC80PW NW' });

  function renderReassignment(job) {
    const route = { name: 'ReassignJob', params: { jobId: job.id } };
    return renderStaffApp({ jobs: [job], route, responses: { 'GET /users': buildPage([driver]) } });
  }

  test.each([
    ['assigned', "the new driver's last vehicle", 'JC80PW NW'],
    ['loaded', "the job's vehicle", 'KX42RT MP'],
  ])('for status "%s" defaults to %s', async (status, description, vehicleReg) => {
    const job = buildJob({ status });
    const { server } = await renderReassignment(job);

    await pressControl('radio', /Anele Dube/);
    await pressButton('Reassign job');

    expect(server.listRequests(`POST /jobs/${job.id}/reassign`)).toMatchObject([
      { body: { driverId: driver.id, vehicleReg } },
    ]);
  });

  test("switches to the new driver's last vehicle with one tap", async () => {
    await renderReassignment(buildJob({ status: 'loaded' }));

    await pressControl('radio', /Anele Dube/);
    await pressControl('radio', 'Their last truck');

    expect(screen.getByLabelText('Vehicle')).toHaveDisplayValue('JC80PW NW');
  });

  test("requests only the drivers of the job's transporter after departure", async () => {
    const job = buildJob({ status: 'en_route_to_load' });
    const { server } = await renderReassignment(job);
    await screen.findByText('Anele Dube');

    expect(server.listRequests('GET /users').at(-1).params).toMatchObject({
      transporterId: job.transporterId,
    });
  });
});
