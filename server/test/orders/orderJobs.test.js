import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createTransporterFixture } from '../support/accountFixtures.js';
import { postReassignment } from '../support/assignmentFixtures.js';
import { buildFieldError } from '../support/fieldErrors.js';
import { addJob, buildJobInput, buildSite } from '../support/jobFixtures.js';
import {
  addOrder,
  addOrderJob,
  buildAllocation,
  createOrderFixture,
  createSharedOrderFixture,
  fetchOrder,
} from '../support/orderFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

// 2.2 km and 1.8 km south of the order's loading site.
const DISTANT_SITE = buildSite({ lat: -25.89 });
const NEARBY_SITE = buildSite({ lat: -25.886 });
const MISMATCHES = [
  ['cargo', { cargo: 'Chrome' }],
  ['loading', { loading: DISTANT_SITE }],
];

function postOrderJob({ admin, driver, order }, fields) {
  return admin.client.post('/jobs').send(buildJobInput(driver, { orderId: order.id, ...fields }));
}

function putLink({ admin }, job, orderId) {
  return admin.client.put(`/jobs/${job.id}/order`).send({ orderId });
}

test.each([
  ['a nearby site', { loading: NEARBY_SITE }],
  ['the cargo in another letter case', { cargo: 'COAL' }],
])('accepts a job with %s', async (description, fields) => {
  const fixture = await createOrderFixture(server);

  const { body } = await postOrderJob(fixture, fields).expect(201);

  expect(body.orderId).toBe(fixture.order.id);
});

test.each(MISMATCHES)("refuses a new job whose %s is not the order's", async (path, fields) => {
  const fixture = await createOrderFixture(server);

  expect(await postOrderJob(fixture, fields)).toMatchObject(buildFieldError(path));
});

test.each(MISMATCHES)("refuses an edit whose %s is not the order's", async (path, fields) => {
  const fixture = await createOrderFixture(server);
  const job = await addOrderJob(fixture);

  const response = await fixture.transporter.client.patch(`/jobs/${job.id}`).send(fields);

  expect(response).toMatchObject(buildFieldError(path));
});

test.each(MISMATCHES)("refuses to link a job whose %s is not the order's", async (path, fields) => {
  const fixture = await createOrderFixture(server);
  const job = await addJob(fixture, fields);

  expect(await putLink(fixture, job, fixture.order.id)).toMatchObject(buildFieldError(path));
});

test('names the driver of a batch whose transporter has no allocation', async () => {
  const { admin, driver, order } = await createOrderFixture(server);
  const { driver: otherDriver } = await createTransporterFixture(server, admin, 'Karoo Bulk');
  const { driverId, vehicleReg, ...load } = buildJobInput(driver);
  const assignments = [driver, otherDriver].map(({ id }) => ({ id: randomUUID(), driverId: id, vehicleReg }));

  const response = await admin.client.post('/job-batches').send({ ...load, orderId: order.id, assignments });

  expect(response).toMatchObject(buildFieldError('assignments.1.driverId'));
});

test('refuses a reassignment to a transporter with no allocation', async () => {
  const fixture = await createOrderFixture(server);
  const { driver: otherDriver } = await createTransporterFixture(server, fixture.admin, 'Karoo Bulk');
  const job = await addOrderJob(fixture);

  expect(await postReassignment(fixture.admin, job, otherDriver)).toMatchObject(buildFieldError('driverId'));
});

test("moves a reassigned job to its new transporter's allocation", async () => {
  const { other, ...fixture } = await createSharedOrderFixture(server);
  const job = await addOrderJob(fixture);

  await postReassignment(fixture.admin, job, other.driver).expect(200);

  const { allocations } = await fetchOrder(fixture.admin, fixture.order);
  expect(allocations.map(({ assignedWeightT }) => assignedWeightT)).toEqual([0, 34]);
});

test('lets staff exceed an allocation', async () => {
  const fixture = await createOrderFixture(server, { targetWeightT: 30 });

  await addOrderJob(fixture);

  expect((await fetchOrder(fixture.transporter, fixture.order)).remainingWeightT).toBe(-4);
});

test('refuses a new job on a closed order', async () => {
  const fixture = await createOrderFixture(server);
  await fixture.admin.client.post(`/orders/${fixture.order.id}/close`).send({}).expect(200);

  const { body } = await postOrderJob(fixture).expect(409);

  expect(body.code).toBe('order_closed');
});

test('counts a delivered job once it is linked', async () => {
  const fixture = await createOrderFixture(server);
  const job = await addJob(fixture, { status: 'delivered' });

  await putLink(fixture, job, fixture.order.id).expect(200);

  expect((await fetchOrder(fixture.admin, fixture.order)).deliveredWeightT).toBe(34);
});

test('lists only the orders that a job fits', async () => {
  const fixture = await createOrderFixture(server);
  await addOrder(fixture.admin, [buildAllocation(fixture.transporter)], { cargo: 'Chrome' });
  await addOrder(fixture.admin, []);
  const job = await addJob(fixture);

  const { body } = await fixture.admin.client.get(`/jobs/${job.id}/linkable-orders`).expect(200);

  expect(body.items.map(({ id }) => id)).toEqual([fixture.order.id]);
});
