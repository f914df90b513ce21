import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fetchCurrentReport } from '../support/deliveryFixtures.js';
import { useTestServer } from '../support/useTestServer.js';
import { createSimulationAccounts, MARKERS, simulateTrip } from './tripSimulation.js';

const SEQUENCE_COUNT = Number(process.env.TRIP_SEQUENCE_COUNT ?? 15);
const SEED = Number(process.env.TRIP_SEED ?? 1);
// Each organisation's lists stay within one page.
const SEQUENCES_PER_ORGANISATION = 5;
const WEIGHT_FIELD_BY_TYPE = { weighbridge_bill: 'loadedWeightT', offloading_receipt: 'deliveredWeightT' };

const server = useTestServer({ USER_REQUESTS_PER_MINUTE: '1000000' });

const driverIndex = fc.nat(3);
const copyCount = fc.constantFrom(1, 2);
const weightT = fc.integer({ min: 3000, max: 3600 }).map((value) => value / 100);

function buildAction(weight, name, fields) {
  return { weight, arbitrary: fc.record({ name: fc.constant(name), ...fields }) };
}

const action = fc.oneof(
  buildAction(8, 'capture', {
    driverIndex,
    kind: fc.constant('proof'),
    type: fc.constantFrom(...Object.keys(WEIGHT_FIELD_BY_TYPE)),
    weightT,
  }),
  buildAction(4, 'capture', { driverIndex, kind: fc.constantFrom('issue', 'message') }),
  buildAction(3, 'capture', { driverIndex, kind: fc.constant('step'), count: fc.constantFrom(1, 3, 7) }),
  buildAction(8, 'send', { driverIndex, copyCount }),
  buildAction(4, 'reassign', { driverIndex }),
  buildAction(6, 'review', {
    proofIndex: fc.nat(9),
    review: fc.constantFrom('accepted', 'accepted', 'rejected', 'pending'),
  }),
  buildAction(1, 'edit', { weightT }),
  buildAction(1, 'cancel'),
  buildAction(2, 'count', { copyCount }),
  buildAction(1, 'withdraw'),
);

// Every phone reconnects in the end, and an admin then counts whatever can be counted.
const FINAL_ACTIONS = [
  ...[0, 1, 2, 3].map((index) => ({ name: 'send', driverIndex: index, copyCount: 2 })),
  { name: 'count', copyCount: 2 },
];

function expectAcceptedWeightCounted(job) {
  for (const [type, field] of Object.entries(WEIGHT_FIELD_BY_TYPE)) {
    const [newestProof] = job.proofs
      .filter(
        (proof) => proof.type === type && proof.review === 'accepted' && proof.note === job.transporterName,
      )
      .sort((first, second) => second.sequenceNumber - first.sequenceNumber);
    if (newestProof) expect(job[field], 'an accepted weight was displaced').toBe(newestProof.weightT);
  }
}

async function expectTransportersSeparated({ transporters }, job) {
  const paths = [
    `/jobs/${job.id}`,
    `/jobs/${job.id}/messages`,
    '/jobs',
    '/issues',
    '/notifications',
    ...job.proofs.map(({ id }) => `/proofs/${id}`),
  ];
  for (const { marker, staff, drivers } of transporters) {
    const readers = [staff, drivers.find(({ id }) => id === job.driverId) ?? drivers[0]];
    const responses = await Promise.all(
      readers.flatMap(({ client }) => paths.map((path) => client.get(path))),
    );
    const otherMarker = MARKERS.find((candidate) => candidate !== marker);
    expect(
      responses.filter(({ text }) => text.includes(otherMarker)).map(({ req }) => req.path),
      "another transporter's record was read",
    ).toEqual([]);
  }
}

function expectEachRecordOnce(job, capturedIds) {
  for (const [field, ids] of Object.entries(capturedIds)) {
    expect(job[field].map(({ id }) => id).sort(), 'a record was lost or repeated').toEqual([...ids].sort());
  }
}

function expectLoadCountedOnce(job, reportBefore, reportAfter) {
  const isCounted = job.status === 'delivered' || job.isManuallyDelivered;
  expect(reportAfter.jobCount - reportBefore.jobCount, 'a load was miscounted').toBe(Number(isCounted));
  expect(reportAfter.deliveredWeightT - reportBefore.deliveredWeightT, 'a load was miscounted').toBeCloseTo(
    isCounted ? (job.deliveredWeightT ?? 0) : 0,
    3,
  );
}

test(
  'a trip keeps its invariants under any order of late writes and staff actions',
  { timeout: SEQUENCE_COUNT * 10_000 },
  async () => {
    let accounts;
    let sequenceCount = 0;

    const property = fc.asyncProperty(fc.array(action, { minLength: 15, maxLength: 30 }), async (actions) => {
      server.dependencies.clock.setCurrentTime(new Date());
      if (sequenceCount % SEQUENCES_PER_ORGANISATION === 0) accounts = await createSimulationAccounts(server);
      sequenceCount += 1;
      const reportBefore = await fetchCurrentReport(accounts.admin);

      const { job, capturedIds } = await simulateTrip(
        server,
        accounts,
        [...actions, ...FINAL_ACTIONS],
        expectAcceptedWeightCounted,
      );

      expectEachRecordOnce(job, capturedIds);
      await expectTransportersSeparated(accounts, job);
      expectLoadCountedOnce(job, reportBefore, await fetchCurrentReport(accounts.admin));
    });

    await fc.assert(property, { numRuns: SEQUENCE_COUNT, seed: SEED, endOnFailure: true, unbiased: true });
  },
);
