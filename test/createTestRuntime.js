import { getJobSegment } from '../src/domain/jobs';
import { createRuntime } from '../src/runtime/createRuntime';
import { createFakeAdapters, createFakeDevice } from './fakeAdapters';
import { buildPage, createFakeServer } from './fakeServer';

const activeRuntimes = [];

// Ending the session clears the runtime's timers.
afterEach(() => Promise.all(activeRuntimes.splice(0).map((runtime) => runtime.session.endSession())));

/** The real runtime on fake adapters. It also exposes its `server` and `device`. */
export function createTestRuntime({
  device = createFakeDevice(),
  server = createFakeServer(),
  adapters,
} = {}) {
  const runtime = createRuntime({ ...createFakeAdapters(device), ...adapters });
  runtime.httpClient.defaults.adapter = server.handleRequest;
  activeRuntimes.push(runtime);
  return { ...runtime, device, server };
}

export function signInUser(runtime, user) {
  return runtime.session.beginSession({ user, token: `token-${user.id}` });
}

/** Makes `server` list `jobs` by segment and serve each one's detail. */
export function serveJobs(server, jobs) {
  server.setHandler('GET /jobs', ({ params }) => ({
    data: buildPage(jobs.filter((job) => getJobSegment(job) === params.segment)),
  }));
  for (const job of jobs) server.setData(`GET /jobs/${job.id}`, job);
}
