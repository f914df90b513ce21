import { expect, test } from 'vitest';
import { postManualDelivery } from '../support/deliveryFixtures.js';
import { fetchJob } from '../support/jobFixtures.js';
import { fetchNotifications } from '../support/notificationFixtures.js';
import {
  addLoad,
  addOrderJob,
  addTicket,
  closeDraft,
  createOrderFixture,
  createStatementFixture,
  fetchDraft,
  fetchDraftLines,
  fetchStatement,
  fetchStatementLines,
  patchAllocation,
  postStatement,
  postVoiding,
} from '../support/orderFixtures.js';
import { addReceipt, postReview } from '../support/reviewFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

test("takes a load's ticket number from another page when the counted one has none", async () => {
  const fixture = await createOrderFixture(server);
  const load = await addLoad(fixture);

  await addTicket(fixture, load, { type: 'offloading_receipt', weightT: undefined, ticketNo: 'R-7741' });

  expect(await fetchDraftLines(fixture)).toMatchObject([{ offloadingTicketNo: 'R-7741' }]);
});

test('closes a draft with its figures', async () => {
  const { statement } = await createStatementFixture(server);

  expect(statement).toMatchObject({
    ref: 'S-000001',
    status: 'closed',
    loadCount: 1,
    totalAmount: '13940.00',
    charges: [{ kind: 'haulage', rate: '410.00', weightT: 34, amount: '13940.00' }],
  });
});

test('notifies the transporter of a statement', async () => {
  const { transporter, statement } = await createStatementFixture(server);

  const [notification] = await fetchNotifications(transporter, 'job_changed');

  expect(notification).toMatchObject({
    title: 'Your statement is ready',
    target: { type: 'statement', id: statement.id },
  });
});

test('refuses a total that differs by a cent', async () => {
  const fixture = await createOrderFixture(server);
  await addLoad(fixture);

  expect((await postStatement(fixture, '13940.01').expect(409)).body.code).toBe('statement_changed');
});

test('refuses a statement with no load', async () => {
  const fixture = await createOrderFixture(server);

  expect((await postStatement(fixture, '0').expect(409)).body.code).toBe('statement_empty');
});

test('returns the same statement for a repeated ID', async () => {
  const fixture = await createStatementFixture(server);

  const { body } = await postStatement(fixture, '13940', { id: fixture.statement.id }).expect(201);

  expect(body).toEqual(fixture.statement);
});

test("refuses the ID of another organisation's statement", async () => {
  const { statement } = await createStatementFixture(server);
  const fixture = await createOrderFixture(server);
  await addLoad(fixture);

  await postStatement(fixture, '13940.00', { id: statement.id }).expect(409);

  expect((await fetchDraft(fixture)).loadCount).toBe(1);
});

test('copies the lines of the draft', async () => {
  const fixture = await createOrderFixture(server);
  await addLoad(fixture, { bill: { ticketNo: '48213' }, receipt: { ticketNo: '77120', weightT: 33.9 } });
  const draftLines = await fetchDraftLines(fixture);

  const statement = await closeDraft(fixture);

  expect(await fetchStatementLines(fixture.admin, statement)).toEqual(
    draftLines.map((line) => ({ ...line, statementId: statement.id })),
  );
});

test('keeps its amounts after a retroactive change of rate', async () => {
  const fixture = await createStatementFixture(server);
  const retroactiveTransporterIds = [fixture.transporter.transporterId];

  await patchAllocation(fixture, { ratePerT: '999' }, { retroactiveTransporterIds }).expect(200);

  expect(await fetchStatement(fixture.admin, fixture.statement)).toEqual(fixture.statement);
  expect(await fetchStatementLines(fixture.admin, fixture.statement)).toMatchObject([{ amount: '13940.00' }]);
});

test.each([
  ['a review', ({ admin, load }) => postReview(admin, load.receipt, { weightT: 30 })],
  [
    'a change of order',
    ({ admin, load }) => admin.client.put(`/jobs/${load.id}/order`).send({ orderId: null }),
  ],
  [
    'a waiver',
    ({ admin, load }) =>
      admin.client.put(`/jobs/${load.id}/standing-waiver`).send({ site: 'loading', isWaived: true }),
  ],
])('refuses %s of a load in a closed statement', async (description, sendRequest) => {
  const fixture = await createStatementFixture(server);

  expect((await sendRequest(fixture).expect(409)).body.code).toBe('statement_closed');
});

test('refuses to withdraw a manual delivery in a closed statement', async () => {
  const fixture = await createOrderFixture(server);
  const job = await addOrderJob(fixture);
  await addTicket(fixture, job);
  await addTicket(fixture, job, { type: 'offloading_receipt' });
  await postManualDelivery(fixture.admin, job).expect(200);
  await closeDraft(fixture);

  const { body } = await fixture.admin.client.delete(`/jobs/${job.id}/manual-delivery`).expect(409);

  expect(body.code).toBe('statement_closed');
});

test('keeps a later proof out of the review queue', async () => {
  const { admin, driver, load } = await createStatementFixture(server);

  await addReceipt(driver, load, { weightT: 40 });

  expect((await admin.client.get('/proofs')).body).toMatchObject({ items: [], pendingCount: 0 });
});

test('counts a later proof for nothing', async () => {
  const { admin, driver, load } = await createStatementFixture(server);

  await addReceipt(driver, load, { weightT: 40 });

  const job = await fetchJob(admin, load);
  expect(job).toMatchObject({ deliveredWeightT: 34, hasPendingProof: false });
  expect(job.proofs.at(-1)).toMatchObject({ isAfterStatement: true, isCounted: false });
});

test('returns the loads of a void statement to the draft', async () => {
  const fixture = await createStatementFixture(server);

  await postVoiding(fixture.admin, fixture.statement).expect(200);

  expect(await closeDraft(fixture)).toMatchObject({ ref: 'S-000002', totalAmount: '13940.00' });
});

test('keeps the figures of a void statement', async () => {
  const { admin, statement } = await createStatementFixture(server);

  const { body } = await postVoiding(admin, statement);

  expect(body).toMatchObject({ status: 'void', voidReason: 'Wrong rate.', totalAmount: '13940.00' });
});

test('sends a later proof to review once its statement is void', async () => {
  const fixture = await createStatementFixture(server);
  await addReceipt(fixture.driver, fixture.load);

  await postVoiding(fixture.admin, fixture.statement).expect(200);

  expect((await fetchDraft(fixture)).exclusions).toMatchObject([{ reason: 'unreviewed_proof' }]);
});

test("leaves a load's new statement alone when the old one is voided again", async () => {
  const fixture = await createStatementFixture(server);
  await postVoiding(fixture.admin, fixture.statement).expect(200);
  const newStatement = await closeDraft(fixture);

  await postVoiding(fixture.admin, fixture.statement).expect(200);

  expect((await fetchJob(fixture.admin, fixture.load)).statementId).toBe(newStatement.id);
});
