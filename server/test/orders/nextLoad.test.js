import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createUserFixture } from '../support/accountFixtures.js';
import { fetchJob } from '../support/jobFixtures.js';
import { fetchNotificationTitles } from '../support/notificationFixtures.js';
import { addOrderJob, createOrderFixture, fetchOrder, postNextLoad } from '../support/orderFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

async function createNextLoadFixture(allocationFields, orderFields) {
  const fixture = await createOrderFixture(server, { canSelfAssign: true, ...allocationFields }, orderFields);
  return { ...fixture, load: await addOrderJob(fixture, { status: 'delivered', trailerReg: 'LT09VB MP' }) };
}

async function fetchOfferedJobId(driver) {
  return (await driver.client.get('/next-load-offer').expect(200)).body.jobId;
}

test("offers the next load of the driver's latest delivery", async () => {
  const { driver, load } = await createNextLoadFixture();

  expect(await fetchOfferedJobId(driver)).toBe(load.id);
});

test('creates the next job on the order with the same vehicle', async () => {
  const { admin, driver, order, load } = await createNextLoadFixture();

  const { body: job } = await postNextLoad(driver, load).expect(201);

  expect(await fetchJob(admin, job)).toMatchObject({
    orderId: order.id,
    driverId: driver.id,
    vehicleReg: 'KX42RT MP',
    trailerReg: 'LT09VB MP',
  });
});

test('moves both windows so that loading starts now', async () => {
  const { driver, load } = await createNextLoadFixture();
  const getTripDurationMs = ({ loading, offloading }) =>
    Date.parse(offloading.windowEnd) - Date.parse(loading.windowStart);

  const { body: job } = await postNextLoad(driver, load).expect(201);

  expect(Math.abs(Date.parse(job.loading.windowStart) - Date.parse(job.createdAt))).toBeLessThan(5000);
  expect(getTripDurationMs(job)).toBe(getTripDurationMs(load));
});

test('notifies the transporter of a next load', async () => {
  const { transporter, driver, load } = await createNextLoadFixture();

  await postNextLoad(driver, load).expect(201);

  expect(await fetchNotificationTitles(transporter)).toContain('Sipho Mahlangu took the next load');
});

test('returns the same job for a repeated ID', async () => {
  const { driver, load } = await createNextLoadFixture();
  const id = randomUUID();

  const responses = await Promise.all([1, 2].map(() => postNextLoad(driver, load, { id }).expect(201)));

  expect(responses.map(({ body }) => body.ref)).toEqual(['J-000002', 'J-000002']);
});

describe.each([
  ['self_assignment_disabled', { canSelfAssign: false }, {}],
  ['order_filled', { targetWeightT: 67.999 }, {}],
  ['order_filled', {}, { targetWeightT: 67.999 }],
])('with %s for allocation %j of order %j', (code, allocationFields, orderFields) => {
  test('refuses the next load', async () => {
    const { driver, load } = await createNextLoadFixture(allocationFields, orderFields);

    expect((await postNextLoad(driver, load).expect(409)).body.code).toBe(code);
  });

  test('offers no next load', async () => {
    const { driver } = await createNextLoadFixture(allocationFields, orderFields);

    expect(await fetchOfferedJobId(driver)).toBeNull();
  });
});

test('refuses a driver who has an open job on the order', async () => {
  const fixture = await createNextLoadFixture();
  await addOrderJob(fixture);

  expect((await postNextLoad(fixture.driver, fixture.load)).body.code).toBe('open_job_exists');
});

test('refuses a job that is not delivered', async () => {
  const fixture = await createOrderFixture(server, { canSelfAssign: true });
  const job = await addOrderJob(fixture, { status: 'cancelled' });

  expect((await postNextLoad(fixture.driver, job)).body.code).toBe('job_not_delivered');
});

test('refuses a closed order', async () => {
  const { admin, driver, order, load } = await createNextLoadFixture();
  await admin.client.post(`/orders/${order.id}/close`).send({}).expect(200);

  expect((await postNextLoad(driver, load)).body.code).toBe('order_closed');
});

test('gives the last load to one of two drivers who ask at once', async () => {
  const fixture = await createNextLoadFixture({ targetWeightT: 102 });
  const otherDriver = await createUserFixture(server, fixture.transporter);
  const otherLoad = await addOrderJob({ ...fixture, driver: otherDriver }, { status: 'delivered' });

  const responses = await Promise.all([
    postNextLoad(fixture.driver, fixture.load),
    postNextLoad(otherDriver, otherLoad),
  ]);

  expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  expect((await fetchOrder(fixture.transporter, fixture.order)).remainingWeightT).toBe(0);
});
