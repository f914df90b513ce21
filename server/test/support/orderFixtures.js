import { randomBytes, randomUUID } from 'node:crypto';
import dayjs from 'dayjs';
import { STATUS_ORDER } from '../../src/domain/jobs/status.js';
import { createOrganisationFixture, createTransporterFixture } from './accountFixtures.js';
import { CURRENT_PERIOD } from './deliveryFixtures.js';
import { addJob, buildJobInput, postStatus, TICKET_JPEG } from './jobFixtures.js';
import { addBill, postReview } from './reviewFixtures.js';

/** A date after every delivery of a test. */
export const END_DATE = dayjs().add(60, 'day').format('YYYY-MM-DD');

function omitWindow({ windowStart, windowEnd, ...site }) {
  return site;
}

export function buildAllocation({ transporterId }, fields) {
  return { transporterId, targetWeightT: 1000, ratePerT: '410', ...fields };
}

/** An order for the cargo and sites of `buildJobInput`. */
export function buildOrderInput(allocations, fields) {
  const { cargo, plannedWeightT, loading, offloading } = buildJobInput({});
  return {
    customerName: 'Indlovu Energy',
    customerRef: 'PO 7741',
    cargo,
    plannedWeightT,
    targetWeightT: 3000,
    startDate: dayjs().format('YYYY-MM-DD'),
    endDate: END_DATE,
    loading: omitWindow(loading),
    offloading: omitWindow(offloading),
    allocations,
    ...fields,
  };
}

export async function addOrder(admin, allocations, fields) {
  return (await admin.client.post('/orders').send(buildOrderInput(allocations, fields)).expect(201)).body;
}

/** Returns `{ admin, transporter, driver, order }`. The order has one allocation, with `allocationFields`. */
export async function createOrderFixture(server, allocationFields, orderFields) {
  const users = await createOrganisationFixture(server);
  const order = await addOrder(
    users.admin,
    [buildAllocation(users.transporter, allocationFields)],
    orderFields,
  );
  return { ...users, order };
}

/** An order fixture whose order also has 500 t at 395.50 for `other`, an order fixture of a second transporter. */
export async function createSharedOrderFixture(server) {
  const users = await createOrganisationFixture(server);
  const { admin } = users;
  const otherUsers = await createTransporterFixture(server, admin, 'Karoo Bulk');
  const order = await addOrder(admin, [
    buildAllocation(users.transporter),
    buildAllocation(otherUsers.transporter, { targetWeightT: 500, ratePerT: '395.5' }),
  ]);
  return { ...users, order, other: { admin, ...otherUsers, order } };
}

export async function fetchOrder(user, order) {
  return (await user.client.get(`/orders/${order.id}`).expect(200)).body;
}

export function patchOrder({ admin, order }, changes) {
  return admin.client.patch(`/orders/${order.id}`).send(changes);
}

/** Replaces the one allocation of an order fixture. */
export function patchAllocation(fixture, fields, otherChanges) {
  return patchOrder(fixture, {
    allocations: [buildAllocation(fixture.transporter, fields)],
    ...otherChanges,
  });
}

export function addOrderJob(fixture, fields) {
  return addJob(fixture, { orderId: fixture.order.id, ...fields });
}

export function postNextLoad(driver, job, fields) {
  return driver.client.post(`/jobs/${job.id}/next-load`).send({ ...fields });
}

/** A JPEG that is the duplicate of no other. */
export function generateTicketFile() {
  return Buffer.concat([TICKET_JPEG, randomBytes(16)]);
}

/** Uploads a proof of 34 t with a file of its own, and accepts it unless `isAccepted` is false. */
export async function addTicket({ admin, driver }, job, { isAccepted = true, ...fields } = {}) {
  const proof = await addBill(driver, job, { file: generateTicketFile(), ...fields });
  if (isAccepted) await postReview(admin, proof).expect(200);
  return proof;
}

/**
 * Adds a delivered job to the fixture's order, and returns it with its `bill` and `receipt`.
 * @param {object} [options] `bill` and `receipt` are fields for `addTicket`; the others are the job's.
 */
export async function addLoad(fixture, { bill: billFields, receipt: receiptFields, ...jobFields } = {}) {
  const job = await addOrderJob(fixture, jobFields);
  const bill = await addTicket(fixture, job, billFields);
  const receipt = await addTicket(fixture, job, { type: 'offloading_receipt', ...receiptFields });
  for (const status of STATUS_ORDER.slice(1)) await postStatus(fixture.driver, job, status).expect(200);
  return { ...job, bill, receipt };
}

export async function fetchDraft({ admin, transporter }, { user = admin, endDate = END_DATE } = {}) {
  const response = await user.client
    .get(`/statement-drafts/${transporter.transporterId}`)
    .query({ endDate })
    .expect(200);
  return response.body;
}

export async function fetchDraftLines({ admin, transporter }) {
  const response = await admin.client
    .get(`/statement-drafts/${transporter.transporterId}/lines`)
    .query({ endDate: END_DATE })
    .expect(200);
  return response.body.items;
}

export function postStatement({ admin, transporter }, expectedTotalAmount, fields) {
  const { transporterId } = transporter;
  return admin.client
    .post('/statements')
    .send({ id: randomUUID(), transporterId, endDate: END_DATE, expectedTotalAmount, ...fields });
}

export async function closeDraft(fixture, endDate = END_DATE) {
  const { totalAmount } = await fetchDraft(fixture, { endDate });
  return (await postStatement(fixture, totalAmount, { endDate }).expect(201)).body;
}

export async function fetchStatement(user, statement) {
  return (await user.client.get(`/statements/${statement.id}`).expect(200)).body;
}

export async function fetchStatementLines(user, statement) {
  return (await user.client.get(`/statements/${statement.id}/lines`).query({ limit: 200 }).expect(200)).body
    .items;
}

export function postVoiding(user, statement) {
  return user.client.post(`/statements/${statement.id}/void`).send({ reason: 'Wrong rate.' });
}

/** An order fixture with one `load` of 34 t, in a closed `statement` of 13,940.00. */
export async function createStatementFixture(server, loadFields) {
  const fixture = await createOrderFixture(server);
  const load = await addLoad(fixture, loadFields);
  return { ...fixture, load, statement: await closeDraft(fixture) };
}

export const TICKET_FILE_TEXT = 'Ticket,Net\n48213,34180';

/** Matches `text` against the bills of today at the loading site of `buildJobInput`. */
export function postReconciliation(user, text, fields) {
  return user.client
    .post('/ticket-reconciliations')
    .field({ type: 'weighbridge_bill', siteName: 'highveld colliery gate 3', ...CURRENT_PERIOD, ...fields })
    .attach('file', Buffer.from(text), 'weighbridge.csv');
}
