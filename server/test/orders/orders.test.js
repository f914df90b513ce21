import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createOrganisationFixture } from '../support/accountFixtures.js';
import { buildFieldError } from '../support/fieldErrors.js';
import { fetchJob } from '../support/jobFixtures.js';
import { fetchNotifications } from '../support/notificationFixtures.js';
import {
  addLoad,
  addOrder,
  addOrderJob,
  buildAllocation,
  buildOrderInput,
  createOrderFixture,
  createSharedOrderFixture,
  createStatementFixture,
  fetchOrder,
} from '../support/orderFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

test('creates an order with its defaults', async () => {
  const { order } = await createOrderFixture(server);

  expect(order).toMatchObject({
    ref: 'O-000001',
    status: 'open',
    paidWeightBasis: 'delivered',
    remainingWeightT: 3000,
    allocations: [{ ratePerT: '410.00', canSelfAssign: false, remainingWeightT: 1000 }],
  });
});

test("uses the currency of the organisation's country", async () => {
  const { order } = await createOrderFixture(server);

  expect(order.currency).toBe('ZAR');
});

test('creates one order for concurrent repeats of an ID', async () => {
  const { admin } = await createOrganisationFixture(server);
  const id = randomUUID();

  await Promise.all([addOrder(admin, [], { id }), addOrder(admin, [], { id })]);

  expect((await admin.client.get('/orders')).body.items).toHaveLength(1);
});

test('notifies the transporter of their allocation', async () => {
  const { transporter, order } = await createOrderFixture(server);

  expect(await fetchNotifications(transporter, 'job_changed')).toMatchObject([
    {
      body: 'O-000001 · 1,000 t · Coal · eMalahleni to Richards Bay',
      target: { type: 'order', id: order.id },
    },
  ]);
});

test('refuses an end date before the start date', async () => {
  const { admin } = await createOrganisationFixture(server);

  const response = await admin.client.post('/orders').send(buildOrderInput([], { endDate: '2020-01-01' }));

  expect(response).toMatchObject(buildFieldError('endDate'));
});

test('refuses two allocations for one transporter', async () => {
  const { admin, transporter } = await createOrganisationFixture(server);
  const allocation = buildAllocation(transporter);

  const response = await admin.client.post('/orders').send(buildOrderInput([allocation, allocation]));

  expect(response).toMatchObject(buildFieldError('allocations.1.transporterId'));
});

test('counts each job by its delivered, loaded or planned weight', async () => {
  const fixture = await createOrderFixture(server);
  await addLoad(fixture, { receipt: { weightT: 33.9 } });
  await addOrderJob(fixture, { status: 'loaded', plannedWeightT: 32 });
  await addOrderJob(fixture, { status: 'at_loading', plannedWeightT: 30.1 });
  await addOrderJob(fixture, { status: 'cancelled' });

  expect(await fetchOrder(fixture.admin, fixture.order)).toMatchObject({
    deliveredWeightT: 33.9,
    inTransitWeightT: 34,
    assignedWeightT: 30.1,
    remainingWeightT: 2902,
  });
});

test("gives a transporter their allocation's totals as the order's", async () => {
  const { other, ...fixture } = await createSharedOrderFixture(server);
  await addOrderJob(fixture);

  const order = await fetchOrder(other.transporter, fixture.order);

  expect(order).toMatchObject({
    targetWeightT: 500,
    assignedWeightT: 0,
    assignedCount: 0,
    remainingWeightT: 500,
  });
});

test.each(['/orders', '/office-summary'])("omits another transporter's allocation from %s", async (path) => {
  const { other } = await createSharedOrderFixture(server);

  const { text } = await other.transporter.client.get(path).expect(200);

  expect(text).toContain('395.50');
  expect(text).not.toMatch(/Ridgeway|410\.00/);
});

test("omits the rate from a driver's job", async () => {
  const { driver, load } = await createStatementFixture(server);

  expect(JSON.stringify(await fetchJob(driver, load))).not.toMatch(/ratePerT|410\.00|13940\./);
});

test.each([
  ['po7741', 1],
  ['indlovu', 1],
  ['richards bay', 1],
  ['maputo', 0],
])('finds by "%s" %i orders', async (query, expectedCount) => {
  const { admin } = await createOrderFixture(server);

  const { body } = await admin.client.get('/orders').query({ query }).expect(200);

  expect(body.items).toHaveLength(expectedCount);
});

test('pages open orders by end date', async () => {
  const { admin, order } = await createOrderFixture(server);
  await addOrder(admin, [], { endDate: order.startDate });
  const { body: firstPage } = await admin.client.get('/orders').query({ status: 'open', limit: 1 });

  const { body } = await admin.client.get('/orders').query({ status: 'open', cursor: firstPage.nextCursor });

  expect([...firstPage.items, ...body.items].map(({ ref }) => ref)).toEqual(['O-000002', 'O-000001']);
});

test("returns today's totals in the Office summary", async () => {
  const fixture = await createOrderFixture(server);
  await addLoad(fixture);
  await addOrderJob(fixture, { status: 'loaded' });
  await addOrderJob(fixture, { status: 'accepted', vehicleReg: 'HB17LM MP' });

  const { body } = await fixture.admin.client.get('/office-summary').expect(200);

  expect(body).toMatchObject({
    deliveredWeightT: 34,
    inTransitWeightT: 34,
    vehicleCount: 1,
    driverCount: 1,
    unsettledLoadCount: 1,
  });
});

test('cancels only the jobs that have not departed when it closes an order', async () => {
  const fixture = await createOrderFixture(server);
  const { admin, order } = fixture;
  const jobs = [
    await addOrderJob(fixture, { status: 'accepted' }),
    await addOrderJob(fixture, { status: 'en_route_to_load' }),
  ];

  await admin.client.post(`/orders/${order.id}/close`).send({ isCancellationRequested: true }).expect(200);

  expect(await Promise.all(jobs.map((job) => fetchJob(admin, job)))).toMatchObject([
    { status: 'cancelled' },
    { status: 'en_route_to_load' },
  ]);
});

test('keeps the jobs of a closed order by default', async () => {
  const fixture = await createOrderFixture(server);
  await addOrderJob(fixture);

  const { body } = await fixture.admin.client.post(`/orders/${fixture.order.id}/close`).send({});

  expect(body).toMatchObject({ status: 'closed', undepartedCount: 1 });
});
