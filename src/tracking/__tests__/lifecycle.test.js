import { buildJob, buildUser } from '../../../test/builders';
import { serveJobs } from '../../../test/createTestRuntime';
import { createFakeLocationProvider } from '../../../test/fakeLocationProvider';
import { enqueueProof, enqueueStep } from '../../../test/queueFixtures';
import {
  acceptPositions,
  buildFix,
  createDriverRuntime,
  getPositionsRoute,
  relaunchInBackground,
} from '../../../test/trackingFixtures';
import { FIX_TIMEOUT_MS } from '../trackingStore';

const job = buildJob({ status: 'en_route_to_load' });

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

async function queueStep(runtime, queuedJob, to) {
  await enqueueStep(runtime, queuedJob, to);
  await flushPromises();
}

beforeEach(() => jest.useFakeTimers());

describe('starting', () => {
  test.each([
    ['assigned', false],
    ['accepted', true],
    ['at_offloading', true],
    ['delivered', false],
    ['cancelled', false],
  ])('with a job that is "%s", updates run: %s', async (status, isUpdating) => {
    const { locationProvider } = await createDriverRuntime([buildJob({ status })]);

    expect(locationProvider.isUpdating).toBe(isUpdating);
  });

  test('starts when "accepted" is only queued', async () => {
    const assignedJob = buildJob();
    const runtime = await createDriverRuntime([assignedJob]);

    await queueStep(runtime, assignedJob, 'accepted');

    expect(runtime.locationProvider.isUpdating).toBe(true);
  });

  test('does not start for an unsent item of a job that was never active', async () => {
    const assignedJob = buildJob();
    const runtime = await createDriverRuntime([assignedJob]);

    await enqueueProof(runtime, assignedJob);
    await flushPromises();

    expect(runtime.locationProvider.isUpdating).toBe(false);
  });

  test('never tracks staff', async () => {
    const runtime = await createDriverRuntime([job], { user: buildUser({ role: 'transporter' }) });

    runtime.queryClient.setQueryData(['job', job.id, 'detail'], job);
    await flushPromises();

    expect(runtime.locationProvider.startUpdates).not.toHaveBeenCalled();
  });

  test('starts once location services are switched on, with no event from the system', async () => {
    const locationProvider = Object.assign(createFakeLocationProvider(), { access: 'servicesOff' });
    await createDriverRuntime([job], { adapters: { locationProvider } });
    expect(locationProvider.isUpdating).toBe(false);

    locationProvider.access = 'granted';
    await jest.advanceTimersByTimeAsync(10_000);

    expect(locationProvider.isUpdating).toBe(true);
  });

  test('does not start in the background', async () => {
    const runtime = await relaunchInBackground(await createDriverRuntime([job]), job);

    await runtime.tracker.handleFixes([buildFix()]);
    await flushPromises();

    expect(runtime.locationProvider.startUpdates).not.toHaveBeenCalled();
  });

  test('restarts a task that delivers nothing on the return to the foreground', async () => {
    const { appStateMonitor, locationProvider } = await createDriverRuntime([job]);
    appStateMonitor.isForeground = () => false;
    await jest.advanceTimersByTimeAsync(FIX_TIMEOUT_MS * 2);

    appStateMonitor.isForeground = () => true;
    appStateMonitor.emitChange(true);
    await flushPromises();

    expect(locationProvider.startUpdates).toHaveBeenCalledTimes(2);
  });

  test('does not restart a task that delivers fixes', async () => {
    const { locationProvider, tracker } = await createDriverRuntime([job]);

    await jest.advanceTimersByTimeAsync(FIX_TIMEOUT_MS);
    await tracker.handleFixes([buildFix()]);
    await jest.advanceTimersByTimeAsync(FIX_TIMEOUT_MS);

    expect(locationProvider.startUpdates).toHaveBeenCalledTimes(1);
  });
});

describe('stopping', () => {
  test('records no position once "delivered" is queued', async () => {
    const offloadingJob = buildJob({ status: 'at_offloading' });
    const runtime = await createDriverRuntime([offloadingJob]);
    const batches = acceptPositions(runtime.server, offloadingJob);
    await queueStep(runtime, offloadingJob, 'delivered');

    await runtime.tracker.handleFixes([buildFix()]);

    expect(batches).toEqual([]);
  });

  test('stops when the API refuses a queued "delivered"', async () => {
    const offloadingJob = buildJob({ status: 'at_offloading' });
    const runtime = await createDriverRuntime([offloadingJob]);
    runtime.server.setError(`POST /jobs/${offloadingJob.id}/status`, 409, 'job_cancelled');

    await queueStep(runtime, offloadingJob, 'delivered');

    expect(runtime.locationProvider.isUpdating).toBe(false);
  });

  test('continues while another job is active', async () => {
    const offloadingJob = buildJob({ status: 'at_offloading' });
    const runtime = await createDriverRuntime([offloadingJob, job]);

    await queueStep(runtime, offloadingJob, 'delivered');

    expect(runtime.locationProvider.isUpdating).toBe(true);
  });

  test('stops when the socket reports a cancellation', async () => {
    const { locationProvider, server, socket } = await createDriverRuntime([job]);
    serveJobs(server, [{ ...job, status: 'cancelled' }]);

    socket.receiveEvent('job:updated', { jobId: job.id });
    await flushPromises();

    expect(locationProvider.isUpdating).toBe(false);
  });

  test.each([
    ['a cancellation', (server) => acceptPositions(server, job, 'cancelled')],
    ['a delivery', (server) => acceptPositions(server, job, 'delivered')],
    ['a reassignment', (server) => server.setError(getPositionsRoute(job), 404, 'not_found')],
    ['a deactivation', (server) => server.setError(getPositionsRoute(job), 401, 'unauthorized')],
  ])('stops when only the positions response reports %s', async (_event, setResponse) => {
    const { locationProvider, server, tracker } = await createDriverRuntime([job]);
    setResponse(server);

    await tracker.handleFixes([buildFix()]);
    await flushPromises();

    expect(locationProvider.isUpdating).toBe(false);
  });

  test('stops on sign-out', async () => {
    const { locationProvider, session } = await createDriverRuntime([job]);

    await session.endSession();
    await flushPromises();

    expect(locationProvider.isUpdating).toBe(false);
  });

  test('stops a task that the system restored with no active job', async () => {
    const { locationProvider, tracker } = await createDriverRuntime([]);
    locationProvider.isUpdating = true;

    await tracker.handleFixes([buildFix()]);

    expect(locationProvider.isUpdating).toBe(false);
  });
});

describe('in the background', () => {
  test('flushes the offline queue with no timer', async () => {
    const runtime = await createDriverRuntime([job]);
    await queueStep(runtime, job, 'at_loading');
    runtime.appStateMonitor.isForeground = () => false;
    runtime.server.setData(`POST /jobs/${job.id}/status`, { ...job, status: 'at_loading' });

    await runtime.tracker.handleFixes([buildFix()]);

    expect(runtime.offlineQueue.queueStore.getState().items).toEqual([]);
  });

  test('polls the session services once in 30 s', async () => {
    const { appStateMonitor, session, tracker } = await createDriverRuntime([job]);
    const service = { poll: jest.fn(), synchronize: jest.fn() };
    session.addServices([service]);
    appStateMonitor.isForeground = () => false;

    for (let elapsedSeconds = 0; elapsedSeconds < 60; elapsedSeconds += 6) {
      await tracker.handleFixes([buildFix()]);
      jest.setSystemTime(Date.now() + 6000);
    }

    expect(service.poll).toHaveBeenCalledTimes(2);
    expect(service.synchronize).not.toHaveBeenCalled();
  });
});
