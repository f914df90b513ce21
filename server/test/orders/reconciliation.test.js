import { expect, test } from 'vitest';
import { getSchemaValidator } from '../../src/middleware/contractSchemas.js';
import { createJobFixture, fetchJob } from '../support/jobFixtures.js';
import { postReconciliation, TICKET_FILE_TEXT } from '../support/orderFixtures.js';
import { addBill, fetchProof, postReview, REJECTION } from '../support/reviewFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

async function createTicketFixture(billFields) {
  const fixture = await createJobFixture(server);
  const bill = await addBill(fixture.driver, fixture.job, {
    ticketNo: '48213',
    weightT: 34.18,
    ...billFields,
  });
  return { ...fixture, bill };
}

async function reconcileText({ admin }, text, fields) {
  const { body } = await postReconciliation(admin, text, fields).expect(200);
  return body;
}

function postAcceptance(admin, proofs) {
  return admin.client
    .post('/proof-acceptances')
    .send({ proofs: proofs.map(({ id, ticketNo, weightT }) => ({ id, ticketNo, weightT })) });
}

test.each([
  'Date,Slip No,Truck No,Gross (kg),Tare (kg),Nett (kg)\n14-01-2027,0048213,KX 42 RT MP,52640.00,18460.00,34180.00',
  'ticket_no,net_weight,,\n48213,34180,,',
  'Ticket;Reg;Net\n48213;kx42rtmp;34,18',
  'Ticket No,First Weight,Second Weight\n48213,18460,52640',
  'Ticket #,Gross,Tare\n48213,52.64,18.46',
  'Ticket,Weight (gross),Weight (tare),Weight (net)\n48213,52640,18460,34180',
  'Weighbridge 2\n\nRST No.,Vehicle No.,Net Wt.\n48213,KX42RT-MP,"34,180"\nTotal,,"34,180"',
])('matches the ticket in %j', async (text) => {
  const fixture = await createTicketFixture();

  const { rows } = await reconcileText(fixture, text);

  expect(rows).toMatchObject([{ status: 'matched', weightT: 34.18, proofId: fixture.bill.id }]);
});

test.each([
  'Ticket,Gross Weight\n48213,34180',
  'Ticket,Tare\n48213,34180',
  'Ticket,First Weight\n48213,34180',
  'Ticket,Weight (gross)\n48213,34180',
  'Ticket,Weight,Tare\n48213,34180,14000',
])('finds no net weight in %j', async (text) => {
  const { columns, rows } = await reconcileText(await createTicketFixture(), text);

  expect(columns.weightT).toBeNull();
  expect(rows.map(({ status }) => status)).toEqual(['invalid', 'only_in_app']);
});

test('reads the columns that the admin chose', async () => {
  const columns = JSON.stringify({ ticketNo: 'Kaartjie', weightT: 'Vrag' });

  const { rows } = await reconcileText(await createTicketFixture(), 'Kaartjie,Vrag\n48213,34180', {
    columns,
  });

  expect(rows).toMatchObject([{ status: 'matched' }]);
});

test('reports an unfinished weighing with its row', async () => {
  const { rows } = await reconcileText(await createTicketFixture(), 'Slip No,Gross,Tare,Nett\n48215,,18200,');

  expect(rows[0]).toMatchObject({
    status: 'invalid',
    rowNumber: 2,
    error: { field: 'weightT', code: 'missing_value' },
  });
});

test.each([
  ['site', { siteName: 'Dry Bulk Terminal' }],
  ['site whose name starts alike', { siteName: 'Highveld Colliery' }],
  ['type', { type: 'offloading_receipt' }],
  ['period', { startDate: '2020-01-01', endDate: '2020-01-31' }],
])('ignores the proofs of another %s', async (description, fields) => {
  const { rows } = await reconcileText(await createTicketFixture(), TICKET_FILE_TEXT, fields);

  expect(rows).toMatchObject([{ status: 'only_in_file' }]);
});

test('ignores a rejected proof', async () => {
  const fixture = await createTicketFixture();
  await postReview(fixture.admin, fixture.bill, REJECTION).expect(200);

  expect((await reconcileText(fixture, TICKET_FILE_TEXT)).rows).toMatchObject([{ status: 'only_in_file' }]);
});

// The route sends JSON text, which the server's response validation does not see.
test('returns a row of each status as the contract describes it', async () => {
  const fixture = await createTicketFixture();
  await addBill(fixture.driver, fixture.job, { ticketNo: '48214' });
  await addBill(fixture.driver, fixture.job, { ticketNo: '48215' });
  const validateBody = getSchemaValidator('TicketReconciliation');

  const body = await reconcileText(fixture, `${TICKET_FILE_TEXT}\n48214,20000\n99,20000\n100,`);

  validateBody(body);
  expect(validateBody.errors).toBeNull();
  expect(body.rows.map(({ status }) => status)).toEqual([
    'matched',
    'different',
    'only_in_file',
    'invalid',
    'only_in_app',
  ]);
});

test('matches a receipt at the offloading site', async () => {
  const fixture = await createTicketFixture({ type: 'offloading_receipt' });

  const { rows } = await reconcileText(fixture, TICKET_FILE_TEXT, {
    type: 'offloading_receipt',
    siteName: fixture.job.offloading.name,
  });

  expect(rows).toMatchObject([{ status: 'matched' }]);
});

test('leaves a matched proof pending', async () => {
  const fixture = await createTicketFixture();

  await reconcileText(fixture, TICKET_FILE_TEXT);

  expect((await fetchProof(fixture.admin, fixture.bill)).review).toBe('pending');
});

test('lists the sites with their pending tickets', async () => {
  const { admin, bill } = await createTicketFixture();

  const { body } = await admin.client.get('/ticket-sites').expect(200);

  expect(body.items).toEqual([
    {
      siteName: 'Highveld Colliery, Gate 3',
      type: 'weighbridge_bill',
      pendingCount: 1,
      firstPendingAt: bill.createdAt,
    },
  ]);
});

test('accepts matched proofs in the name of the admin', async () => {
  const { admin, job, bill } = await createTicketFixture();

  await postAcceptance(admin, [bill]).expect(200);

  expect(await fetchJob(admin, job)).toMatchObject({
    hasPendingProof: false,
    proofs: [{ review: 'accepted', reviewedBy: admin.id }],
  });
});

test.each([
  ['rejected', REJECTION],
  ['given another weight', { review: 'pending', weightT: 30 }],
  ['given another number', { review: 'pending', ticketNo: '99' }],
])('skips a proof that was %s after the match', async (description, review) => {
  const { admin, bill } = await createTicketFixture();
  await postReview(admin, bill, review).expect(200);

  const { body } = await postAcceptance(admin, [bill]).expect(200);

  expect(body.acceptedIds).toEqual([]);
  expect((await fetchProof(admin, bill)).review).toBe(review.review);
});
