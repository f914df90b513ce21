import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toKilograms } from '../../src/domain/proofs/weights.js';
import { postStatus } from '../support/jobFixtures.js';
import { fetchStatementCsvRows, fetchStatementPdfTexts } from '../support/orderExports.js';
import {
  addLoad,
  addOrderJob,
  closeDraft,
  createOrderFixture,
  createSharedOrderFixture,
  fetchDraft,
  fetchOrder,
  fetchStatementLines,
  postStatement,
  postVoiding,
} from '../support/orderFixtures.js';
import { postReview } from '../support/reviewFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const RUN_OPTIONS = {
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: Number(process.env.ORDER_RUN_COUNT ?? 3),
  endOnFailure: true,
};
const TEST_OPTIONS = { timeout: RUN_OPTIONS.numRuns * 30_000 };
const WEIGHT_KG = fc.integer({ min: 1000, max: 60_000 });
const RATE_MILLS = fc.integer({ min: 1, max: 2_000_000 });

const server = useTestServer();

function toCents(amount) {
  return BigInt(amount.replace(/\D/g, ''));
}

function sumValues(values, zero = 0) {
  return values.reduce((sum, value) => sum + value, zero);
}

function pickItem(items, index) {
  return items[index % items.length];
}

// Each receives the fixture of one transporter, with its `jobs` and `statements`. The server may refuse any of them.
const ACTIONS = {
  async assign(fixture, { weightT, index }) {
    const status = pickItem(['assigned', 'at_loading', 'loaded'], index);
    fixture.jobs.push(await addOrderJob(fixture, { plannedWeightT: weightT, status }));
  },
  async deliver(fixture, { weightT }) {
    fixture.jobs.push(await addLoad(fixture, { receipt: { weightT } }));
  },
  cancel: ({ admin, jobs }, { index }) => postStatus(admin, pickItem(jobs, index), 'cancelled'),
  unlink: ({ admin, jobs }, { index }) =>
    admin.client.put(`/jobs/${pickItem(jobs, index).id}/order`).send({ orderId: null }),
  correctWeight({ admin, jobs }, { weightT, index }) {
    const { receipt } = pickItem(
      jobs.filter((job) => job.receipt),
      index,
    );
    return postReview(admin, receipt, { weightT });
  },
  async close(fixture) {
    const response = await postStatement(fixture, (await fetchDraft(fixture)).totalAmount);
    if (response.ok) fixture.statements.push(response.body);
  },
  void: ({ admin, statements }, { index }) =>
    statements.length > 0 && postVoiding(admin, pickItem(statements, index)),
};

const ACTION = fc.record({
  name: fc.constantFrom(...Object.keys(ACTIONS), 'close'),
  transporterIndex: fc.nat(1),
  index: fc.nat(100),
  weightT: WEIGHT_KG.map((weightKg) => weightKg / 1000),
});
// The actions of one step run concurrently.
const STEPS = fc.array(fc.array(ACTION, { minLength: 1, maxLength: 3 }), { minLength: 6, maxLength: 10 });

async function runSteps(steps) {
  const { other, ...first } = await createSharedOrderFixture(server);
  const fixtures = [];
  for (const fixture of [first, other]) {
    fixtures.push({ ...fixture, jobs: [await addLoad(fixture)], statements: [] });
  }
  for (const actions of steps) {
    const responses = await Promise.all(
      actions.map((action) => ACTIONS[action.name](fixtures[action.transporterIndex], action)),
    );
    expect(responses.filter((response) => response?.serverError)).toEqual([]);
  }
  return fixtures;
}

function getOrderState({ status, deliveredAt }) {
  if (deliveredAt) return 'delivered';
  if (status === 'cancelled') return null;
  return ['loaded', 'en_route_to_offload', 'at_offloading'].includes(status) ? 'inTransit' : 'assigned';
}

test('delivered, in transit, assigned and remaining add up to the order', TEST_OPTIONS, async () => {
  const property = fc.asyncProperty(STEPS, async (steps) => {
    const [
      {
        admin,
        order: { id },
      },
    ] = await runSteps(steps);

    const order = await fetchOrder(admin, { id });
    for (const totals of [order, ...order.allocations]) {
      const { body } = await admin.client
        .get('/jobs')
        .query({ orderId: id, transporterId: totals.transporterId });
      const expectedWeightsKg = ['delivered', 'inTransit', 'assigned'].map((state) =>
        sumValues(
          body.items
            .filter((job) => getOrderState(job) === state)
            .map((job) => toKilograms(job.deliveredWeightT ?? job.loadedWeightT ?? job.plannedWeightT)),
        ),
      );
      const { deliveredWeightT, inTransitWeightT, assignedWeightT, remainingWeightT, targetWeightT } = totals;
      expect([deliveredWeightT, inTransitWeightT, assignedWeightT].map(toKilograms)).toEqual(
        expectedWeightsKg,
      );
      expect(sumValues(expectedWeightsKg) + toKilograms(remainingWeightT)).toBe(toKilograms(targetWeightT));
    }
  });

  await fc.assert(property, RUN_OPTIONS);
});

test('each delivered load ends in exactly one statement that is not void', TEST_OPTIONS, async () => {
  const property = fc.asyncProperty(STEPS, async (steps) => {
    const fixtures = await runSteps(steps);
    for (const fixture of fixtures) await ACTIONS.close(fixture);

    const [{ admin, order }] = fixtures;
    const { body: statementPage } = await admin.client.get('/statements');
    const statements = statementPage.items.filter(({ status }) => status === 'closed');
    const lines = await Promise.all(statements.map((statement) => fetchStatementLines(admin, statement)));
    const { body: jobPage } = await admin.client.get('/jobs').query({ orderId: order.id });
    const paidLoads = lines.flat().map(({ id, paidWeightT }) => [id, paidWeightT]);
    const deliveredLoads = jobPage.items
      .filter((job) => job.deliveredAt)
      .map(({ id, deliveredWeightT }) => [id, deliveredWeightT]);
    expect(paidLoads.sort()).toEqual(deliveredLoads.sort());
  });

  await fc.assert(property, RUN_OPTIONS);
});

test('the API, the CSV and the PDF agree to the cent with integer arithmetic', TEST_OPTIONS, async () => {
  const property = fc.asyncProperty(
    fc.array(WEIGHT_KG, { minLength: 2, maxLength: 5 }),
    RATE_MILLS,
    async (weightsKg, rateMills) => {
      const fixture = await createOrderFixture(server, { ratePerT: (rateMills / 1000).toFixed(3) });
      for (const weightKg of weightsKg) await addLoad(fixture, { receipt: { weightT: weightKg / 1000 } });
      const expectedCents = weightsKg.map(
        (weightKg) => (BigInt(weightKg) * BigInt(rateMills) + 5000n) / 10_000n,
      );
      const expectedTotalCents = sumValues(expectedCents, 0n);

      const statement = await closeDraft(fixture);

      const lines = await fetchStatementLines(fixture.transporter, statement);
      const csvRows = await fetchStatementCsvRows(fixture.transporter, statement);
      const pdfTexts = await fetchStatementPdfTexts(server, fixture.transporter, statement);
      // In a row without tickets or standing time, the vehicle, weight and rate stand between these two.
      const pdfAmounts = lines.map(({ jobRef }) => pdfTexts[pdfTexts.indexOf(jobRef) + 4]);
      expect(lines.map(({ amount }) => toCents(amount))).toEqual(expectedCents);
      expect(csvRows.map((row) => toCents(row.Amount))).toEqual(expectedCents);
      expect(pdfAmounts.map(toCents)).toEqual(expectedCents);
      expect(toCents(statement.totalAmount)).toBe(expectedTotalCents);
      expect(toCents(pdfTexts[pdfTexts.indexOf('TOTAL TO PAY, BEFORE TAX') + 1])).toBe(expectedTotalCents);
    },
  );

  await fc.assert(property, RUN_OPTIONS);
});
