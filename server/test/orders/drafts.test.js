import dayjs from 'dayjs';
import { expect, test } from 'vitest';
import { TICKET_JPEG } from '../support/jobFixtures.js';
import {
  addLoad,
  createOrderFixture,
  createSharedOrderFixture,
  END_DATE,
  fetchDraft,
  fetchDraftLines,
  patchAllocation,
} from '../support/orderFixtures.js';
import { postReview, REJECTION } from '../support/reviewFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

async function fetchRates(fixture) {
  return (await fetchDraftLines(fixture)).map(({ ratePerT }) => ratePerT);
}

test.each([
  ['delivered', '13899.00'],
  ['loaded', '14022.00'],
])('pays the %s weight', async (paidWeightBasis, expectedAmount) => {
  const fixture = await createOrderFixture(server, {}, { paidWeightBasis });
  await addLoad(fixture, { bill: { weightT: 34.2 }, receipt: { weightT: 33.9 } });

  expect((await fetchDraft(fixture)).totalAmount).toBe(expectedAmount);
});

test.each([
  // As floats, 1.005 * 1 and 33.575 * 411 round down.
  [1.005, '1', 'ZAR', '1.01'],
  [33.575, '411', 'ZAR', '13799.33'],
  [34.185, '100', 'UGX', '3419'],
  [34.185, '1.5', 'KWD', '51.278'],
  [34, '0', 'ZAR', '0.00'],
])('prices %d t at %s %s as %s', async (weightT, ratePerT, currency, expectedAmount) => {
  const fixture = await createOrderFixture(server, { ratePerT });
  await server.dependencies.db('organisations').where({ id: fixture.admin.orgId }).update({ currency });
  await addLoad(fixture, { receipt: { weightT } });

  expect(await fetchDraftLines(fixture)).toMatchObject([{ amount: expectedAmount }]);
});

test('rounds each load before it is added to the total', async () => {
  const fixture = await createOrderFixture(server, { ratePerT: '1' });
  for (let count = 0; count < 3; count += 1) await addLoad(fixture, { receipt: { weightT: 1.005 } });

  expect((await fetchDraft(fixture)).totalAmount).toBe('3.03');
});

test('lists one charge for each rate, in order of first use', async () => {
  const fixture = await createOrderFixture(server);
  await addLoad(fixture);
  await patchAllocation(fixture, { ratePerT: '400' }).expect(200);
  await addLoad(fixture);
  await patchAllocation(fixture, { ratePerT: '410', standingRatePerHour: '350' }).expect(200);
  await addLoad(fixture);

  expect((await fetchDraft(fixture)).charges).toEqual([
    { kind: 'haulage', rate: '410.00', weightT: 68, amount: '27880.00' },
    { kind: 'haulage', rate: '400.00', weightT: 34, amount: '13600.00' },
  ]);
});

test('pays each load at the rate in force at its delivery', async () => {
  const fixture = await createOrderFixture(server);
  await addLoad(fixture);
  await patchAllocation(fixture, { ratePerT: '425.505' }).expect(200);
  await addLoad(fixture);

  expect(await fetchRates(fixture)).toEqual(['410.00', '425.505']);
});

test('pays a load that had no rate at the first one set later', async () => {
  const fixture = await createOrderFixture(server, { ratePerT: null });
  await addLoad(fixture);
  await patchAllocation(fixture, { ratePerT: '400' }).expect(200);
  await patchAllocation(fixture, { ratePerT: '450' }).expect(200);

  expect(await fetchRates(fixture)).toEqual(['400.00']);
});

test('applies a retroactive rate to earlier deliveries', async () => {
  const fixture = await createOrderFixture(server, { ratePerT: '41' });
  await addLoad(fixture);

  await patchAllocation(
    fixture,
    { ratePerT: '410' },
    { retroactiveTransporterIds: [fixture.transporter.transporterId] },
  ).expect(200);

  expect(await fetchRates(fixture)).toEqual(['410.00']);
});

test('leaves out a load that was delivered after the end date', async () => {
  const fixture = await createOrderFixture(server);
  await addLoad(fixture);

  const draft = await fetchDraft(fixture, { endDate: dayjs().subtract(2, 'day').format('YYYY-MM-DD') });

  expect(draft).toMatchObject({ loadCount: 0, totalAmount: '0.00', exclusions: [] });
});

async function addRejectedLoad(fixture, rejectionFields) {
  const { receipt } = await addLoad(fixture);
  await postReview(fixture.admin, receipt, { ...REJECTION, ...rejectionFields }).expect(200);
}

async function addTwoLoads(fixture, bill) {
  return [await addLoad(fixture, { bill }), await addLoad(fixture, { bill })];
}

test.each([
  ['no_order', 1, (fixture) => addLoad(fixture, { orderId: null })],
  ['no_rate', 1, (fixture) => patchAllocation(fixture, { ratePerT: null }).then(() => addLoad(fixture))],
  ['unreviewed_proof', 1, (fixture) => addLoad(fixture, { bill: { isAccepted: false } })],
  ['rejected_proof', 1, (fixture) => addRejectedLoad(fixture)],
  ['missing_proof', 1, (fixture) => addRejectedLoad(fixture, { isReplacementRequired: false })],
  ['missing_weight', 1, (fixture) => addLoad(fixture, { receipt: { weightT: '' } })],
  ['duplicate_ticket', 2, (fixture) => addTwoLoads(fixture, { ticketNo: '48213' })],
  ['duplicate_file', 2, (fixture) => addTwoLoads(fixture, { file: TICKET_JPEG })],
])('tells the transporter of loads left out for %s', async (reason, loadCount, addLoads) => {
  const fixture = await createOrderFixture(server);
  const { client, transporterId } = fixture.transporter;
  await addLoads(fixture);

  const draft = await fetchDraft(fixture, { user: fixture.transporter });
  const { body: jobPage } = await client
    .get(`/statement-drafts/${transporterId}/excluded-jobs`)
    .query({ endDate: END_DATE, reason });

  expect(draft).toMatchObject({ loadCount: 0, exclusions: [{ reason, loadCount, weightT: 34 * loadCount }] });
  expect(jobPage.items).toHaveLength(loadCount);
});

test('pays a load once the other use of its file is rejected', async () => {
  const fixture = await createOrderFixture(server);
  const [load, otherLoad] = await addTwoLoads(fixture, { file: TICKET_JPEG });

  await postReview(fixture.admin, otherLoad.bill, REJECTION).expect(200);

  expect(await fetchDraftLines(fixture)).toMatchObject([{ id: load.id }]);
});

test('lists a draft for each transporter with unsettled loads', async () => {
  const { admin, other } = await createSharedOrderFixture(server);
  await addLoad(other);

  const { body } = await admin.client.get('/statement-drafts').expect(200);

  expect(body.items).toMatchObject([{ transporterName: 'Karoo Bulk', loadCount: 1, weightT: 34 }]);
});
