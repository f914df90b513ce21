import { waitFor } from '@testing-library/react-native';
import { buildSite, buildUser } from './builders';
import { createTestRuntime, serveJobs, signInUser } from './createTestRuntime';

const METRES_PER_DEGREE_OF_LATITUDE = 111_195;

/** A fix `distanceM` north of the loading site, taken `offsetSeconds` from now. */
export function buildFix({ distanceM = 0, offsetSeconds = 0, ...fields } = {}) {
  const { lat, lng } = buildSite();
  return {
    lat: lat + distanceM / METRES_PER_DEGREE_OF_LATITUDE,
    lng,
    speedKmh: 72,
    heading: 180,
    accuracyM: 8,
    timestampMs: Date.now() + offsetSeconds * 1000,
    ...fields,
  };
}

export function getPositionsRoute(job) {
  return `POST /jobs/${job.id}/positions`;
}

/** Makes `server` accept the job's positions. The returned array collects each batch. */
export function acceptPositions(server, job, jobStatus = job.status) {
  const batches = [];
  server.setHandler(getPositionsRoute(job), ({ body }) => {
    batches.push(body.positions);
    return { data: { acceptedCount: body.positions.length, jobStatus } };
  });
  return batches;
}

/** A runtime whose driver is signed in and has `jobs` on the phone. It also exposes that `user`. */
export async function createDriverRuntime(jobs, { user = buildUser(), ...runtimeOptions } = {}) {
  const runtime = createTestRuntime(runtimeOptions);
  serveJobs(runtime.server, jobs);
  await runtime.session.restoreSession();
  await signInUser(runtime, user);
  await runtime.session.synchronizeServices();
  await runtime.tracker.checkUpdates();
  return { ...runtime, user };
}

/** A new process on the same device, as the system starts it for the location task: in the background. */
export async function relaunchInBackground({ device, user }, job) {
  await waitFor(() => expect(device.storedValues.get(`cache/${user.id}`)).toContain(job.id));
  const appStateMonitor = { subscribe: () => () => {}, isForeground: () => false };
  return createTestRuntime({ device, adapters: { appStateMonitor } });
}
