import * as fc from 'fast-check';
import { buildJob, buildUser } from '../../../../test/builders';
import { signInUser } from '../../../../test/createTestRuntime';
import { createFakeAdapters, createFakeDevice } from '../../../../test/fakeAdapters';
import { serveJobWrites } from '../../../../test/fakeJobServer';
import { buildErrorResponse, createFakeServer } from '../../../../test/fakeServer';
import { enqueueProof, enqueueStep, listQueueItems } from '../../../../test/queueFixtures';
import { JOB_STEPS } from '../../../domain/jobs';
import { createRuntime } from '../../../runtime/createRuntime';

const SEED = 20270108;
const SEQUENCE_COUNT = Number(process.env.QUEUE_SEQUENCE_COUNT ?? 100);
const JOB_COUNT = 2;
const DRAIN_DURATION_MS = 2 * 60_000;

const TRIP_WRITES = JOB_STEPS.flatMap(({ status, requiredProofType }) =>
  requiredProofType ? [{ proofType: requiredProofType }, { status }] : [{ status }],
);

const NETWORK_MODES = {
  healthy: (applyWrite) => applyWrite(),
  outage: () => null,
  serverError: () => buildErrorResponse(503, 'database_unavailable'),
  lostResponse: (applyWrite) => applyWrite() && null,
  uploadFailure: (applyWrite, request) => (request.body.file ? null : applyWrite()),
  captivePortal: () => ({ status: 200, data: '<html></html>' }),
};

/** Once `lifecycle.isKilled`, no call has an effect or returns, as when the system has ended the process. */
function makeKillable(adapter, lifecycle) {
  const entries = Object.entries(adapter).map(([name, method]) => [
    name,
    (...methodArguments) => (lifecycle.isKilled ? new Promise(() => {}) : method(...methodArguments)),
  ]);
  return Object.fromEntries(entries);
}

function launchApp({ device, server }) {
  const lifecycle = { isKilled: false };
  const adapters = createFakeAdapters(device);
  const runtime = createRuntime({
    ...adapters,
    fileStore: makeKillable(adapters.fileStore, lifecycle),
    keyValueStore: makeKillable(adapters.keyValueStore, lifecycle),
  });
  runtime.httpClient.defaults.adapter = makeKillable(server, lifecycle).handleRequest;
  return { ...runtime, lifecycle };
}

async function createSimulation() {
  const trips = Array.from({ length: JOB_COUNT }, () => ({
    job: buildJob(),
    remainingWrites: [...TRIP_WRITES],
    stepIds: [],
    proofIds: [],
  }));
  const simulation = {
    device: createFakeDevice(),
    server: createFakeServer(),
    trips,
    networkMode: 'healthy',
    refusals: [],
  };

  serveJobWrites(
    simulation.server,
    trips.map((trip) => trip.job),
    (request, applyWrite) => {
      const response = NETWORK_MODES[simulation.networkMode](applyWrite, request);
      if (response?.status === 409 || response?.status === 422) simulation.refusals.push(response.data.code);
      return response;
    },
  );
  simulation.runtime = launchApp(simulation);
  await signInUser(simulation.runtime, buildUser());
  return simulation;
}

const COMMANDS = {
  async continueTrip({ runtime, trips }, { jobIndex }) {
    const { job, remainingWrites, stepIds, proofIds } = trips[jobIndex];
    const { status, proofType } = remainingWrites.shift() ?? {};
    if (status) stepIds.push(await enqueueStep(runtime, job, status));
    if (proofType) proofIds.push(await enqueueProof(runtime, job, proofType));
  },
  async addSealPhoto({ runtime, trips }, { jobIndex }) {
    trips[jobIndex].proofIds.push(await enqueueProof(runtime, trips[jobIndex].job, 'seal_photo'));
  },
  async changeNetwork(simulation, { networkMode }) {
    simulation.networkMode = networkMode;
    simulation.runtime.networkMonitor.emitChange(networkMode !== 'outage');
  },
  async advanceTime(simulation, { durationMs }) {
    await jest.advanceTimersByTimeAsync(durationMs);
  },
  async restartApp(simulation, { microtaskCount }) {
    // Each microtask moves the kill to a later point of whatever is in progress.
    for (let index = 0; index < microtaskCount; index += 1) await Promise.resolve();
    simulation.runtime.lifecycle.isKilled = true;
    jest.clearAllTimers();
    simulation.runtime = launchApp(simulation);
    await simulation.runtime.session.restoreSession();
  },
};

const commandArbitrary = fc.record({
  name: fc.oneof(fc.constant('continueTrip'), fc.constantFrom(...Object.keys(COMMANDS))),
  jobIndex: fc.nat(JOB_COUNT - 1),
  networkMode: fc.constantFrom(...Object.keys(NETWORK_MODES)),
  durationMs: fc.nat(20_000),
  microtaskCount: fc.nat(120),
});

beforeEach(() => jest.useFakeTimers());

test(
  'every write arrives exactly once and in order, whatever the faults',
  async () => {
    const property = fc.asyncProperty(
      fc.array(commandArbitrary, { maxLength: 50, size: 'max' }),
      async (commands) => {
        jest.clearAllTimers();
        const simulation = await createSimulation();

        for (const command of commands) await COMMANDS[command.name](simulation, command);
        simulation.networkMode = 'healthy';
        await jest.advanceTimersByTimeAsync(DRAIN_DURATION_MS);

        // The server refuses a step that arrives out of order or before its proof.
        expect(simulation.refusals).toEqual([]);
        expect(listQueueItems(simulation.runtime)).toEqual([]);
        for (const { job, stepIds, proofIds } of simulation.trips) {
          expect(job.events.map((event) => event.id)).toEqual(stepIds);
          expect(job.proofs.map((proof) => proof.id).sort()).toEqual(proofIds.sort());
        }
      },
    );

    await fc.assert(property, { seed: SEED, numRuns: SEQUENCE_COUNT });
  },
  SEQUENCE_COUNT * 2000,
);
