import { act, screen, waitFor } from '@testing-library/react-native';
import { buildJob, buildUser } from '../../../../test/builders';
import { buildPage } from '../../../../test/fakeServer';
import { listQueueItems } from '../../../../test/queueFixtures';
import { pressButton, renderJobDetail } from '../../../../test/renderApp';
import { pressControl, renderStaffApp } from '../../../../test/renderStaffApp';
import { buildFix, createDriverRuntime } from '../../../../test/trackingFixtures';
import { listTimelineEntries } from '../detail/timelineEntries';

describe('a job that awaits a takeover', () => {
  const buildAwaitingJob = () => buildJob({ status: 'loaded', isAwaitingTakeover: true });

  test('shares no location', async () => {
    const { locationProvider } = await createDriverRuntime([buildAwaitingJob()]);

    expect(locationProvider.isUpdating).toBe(false);
  });

  test('shares the location once it is taken over offline', async () => {
    const { locationProvider } = await renderJobDetail(buildAwaitingJob());

    await pressButton('Take over');
    await pressButton('Confirm');

    await waitFor(() => expect(locationProvider.isUpdating).toBe(true));
  });
});

test('a decline that is queued offline shows its reason', async () => {
  await renderJobDetail(buildJob());

  await pressButton('Decline');
  await pressControl('radio', 'Not well');
  await pressButton('Decline job');

  expect(await screen.findByText('You declined: Not well')).toBeOnTheScreen();
});

test('an accepted job cannot be declined', async () => {
  await renderJobDetail(buildJob({ status: 'accepted' }));
  await screen.findByRole('button', { name: 'Drive to loading' });

  expect(screen.queryByRole('button', { name: 'Decline' })).toBeNull();
});

test('the arrival prompt advances the job on screen when two go to one site', async () => {
  const jobs = ['J-000001', 'J-000002'].map((ref) => buildJob({ ref, status: 'en_route_to_load' }));
  const runtime = await renderJobDetail(jobs[1], { jobs });
  await waitFor(() => expect(runtime.tracker.trackingStore.getState().activeJobs).toHaveLength(2));
  await act(() => runtime.tracker.handleFixes([buildFix()]));

  await pressButton(/J-000002: arrived/);
  await pressButton('Confirm');

  await waitFor(() => expect(listQueueItems(runtime)).toMatchObject([{ jobId: jobs[1].id }]));
});

test('asks about an arrival that is far from its site', async () => {
  await renderJobDetail(buildJob({ status: 'en_route_to_offload' }));

  await pressButton('Arrived at offloading');

  expect(await screen.findByText(/You are 426 km from Dry Bulk Terminal/)).toBeOnTheScreen();
});

test('the timeline shows both values of a change', () => {
  const change = {
    id: 'change-1',
    field: 'vehicleReg',
    oldValue: 'KX42RT MP',
    newValue: 'JC80PW NW',
    byUserName: 'Lerato Mokoena',
    at: new Date().toISOString(),
  };

  expect(listTimelineEntries(buildJob({ changes: [change] })).at(-1)).toMatchObject({
    title: 'Truck changed',
    description: 'KX42RT MP → JC80PW NW\nBy Lerato Mokoena',
  });
});

describe('the reassignment sheet', () => {
  async function selectDriver(status, driverFields) {
    const job = buildJob({ status, trailerReg: 'LT09VB MP' });
    const driver = buildUser({ name: 'Anele Dube', ...driverFields });
    await renderStaffApp({
      role: 'admin',
      jobs: [job],
      responses: { 'GET /users': buildPage([driver]) },
      route: { name: 'ReassignJob', params: { jobId: job.id } },
    });
    await pressControl('radio', /Anele Dube/);
  }

  test("keeps a loaded trailer behind the relief driver's vehicle", async () => {
    await selectDriver('loaded', { lastVehicleReg: 'JC80PW NW', lastTrailerReg: 'ZZ11ZZ GP' });

    await pressControl('radio', 'Their last truck');

    expect(screen.getAllByDisplayValue(/JC80PW NW|LT09VB MP/)).toHaveLength(2);
  });

  test("does not offer one transporter's vehicle to another", async () => {
    await selectDriver('accepted', { transporterId: 'transporter-2' });
    await screen.findByLabelText('Vehicle');

    expect(screen.queryByDisplayValue(/KX42RT|LT09VB/)).toBeNull();
  });
});
