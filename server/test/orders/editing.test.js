import { expect, test } from 'vitest';
import { postManualDelivery } from '../support/deliveryFixtures.js';
import { fetchNotificationTitles } from '../support/notificationFixtures.js';
import {
  addOrderJob,
  addTicket,
  buildAllocation,
  createOrderFixture,
  createSharedOrderFixture,
  fetchDraft,
  patchAllocation,
  patchOrder,
} from '../support/orderFixtures.js';
import { connectSocket } from '../support/sockets.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

test('keeps the fields that an edit omits', async () => {
  const fixture = await createOrderFixture(server);

  const { body } = await patchOrder(fixture, { customerRef: ' PO  9000 ' }).expect(200);

  expect(body).toEqual({ ...fixture.order, customerRef: 'PO 9000' });
});

test("keeps a transporter's setting that changed while the admin edited another field", async () => {
  const fixture = await createOrderFixture(server);
  const original = { customerName: 'Indlovu Energy', allocations: [buildAllocation(fixture.transporter)] };
  await fixture.transporter.client
    .put(`/orders/${fixture.order.id}/self-assignment`)
    .send({ canSelfAssign: true });

  const { body } = await patchOrder(fixture, { ...original, customerName: 'Lebombo Alloys', original });

  expect(body).toMatchObject({ customerName: 'Lebombo Alloys', allocations: [{ canSelfAssign: true }] });
});

test('refuses an edit of an allocation that another admin has changed', async () => {
  const fixture = await createOrderFixture(server);
  const original = { allocations: [buildAllocation(fixture.transporter)] };
  await patchAllocation(fixture, { ratePerT: '420' }).expect(200);

  const { body } = await patchAllocation(fixture, { ratePerT: '430' }, { original }).expect(409);

  expect(body.code).toBe('edit_conflict');
});

test('refuses another cargo once the order has a job', async () => {
  const fixture = await createOrderFixture(server);
  await addOrderJob(fixture);

  const { body } = await patchOrder(fixture, { cargo: 'Chrome' }).expect(409);

  expect(body.code).toBe('order_has_jobs');
});

test("does not pay a cancelled job of the order's previous cargo after a manual delivery", async () => {
  const fixture = await createOrderFixture(server);
  const job = await addOrderJob(fixture, { status: 'cancelled' });
  await addTicket(fixture, job);
  await addTicket(fixture, job, { type: 'offloading_receipt' });
  await patchOrder(fixture, { cargo: 'Chrome' }).expect(200);

  await postManualDelivery(fixture.admin, job).expect(200);

  expect(await fetchDraft(fixture)).toMatchObject({ loadCount: 0, exclusions: [{ reason: 'no_order' }] });
});

test('refuses to remove an allocation that has a job', async () => {
  const fixture = await createOrderFixture(server);
  await addOrderJob(fixture);

  const { body } = await patchOrder(fixture, { allocations: [] }).expect(409);

  expect(body.code).toBe('allocation_in_use');
});

test('removes an allocation whose only job was cancelled', async () => {
  const fixture = await createOrderFixture(server);
  await addOrderJob(fixture, { status: 'cancelled' });

  await patchOrder(fixture, { allocations: [] }).expect(200);

  await fixture.transporter.client.get(`/orders/${fixture.order.id}`).expect(404);
});

test("does not notify a transporter of a change to another's allocation", async () => {
  const { other, ...fixture } = await createSharedOrderFixture(server);
  const allocations = [buildAllocation(fixture.transporter), buildAllocation(other.transporter)];

  await patchOrder(fixture, { allocations, targetWeightT: 4000 }).expect(200);

  expect(await fetchNotificationTitles(fixture.transporter)).not.toContain('Order changed');
  expect(await fetchNotificationTitles(other.transporter)).toContain('Order changed');
});

test('publishes orders:updated to the transporter', async () => {
  const fixture = await createOrderFixture(server);
  const socket = await connectSocket(server, fixture.transporter);
  const event = new Promise((resolve) => socket.once('orders:updated', () => resolve('received')));

  await patchAllocation(fixture, { targetWeightT: 1200 }).expect(200);

  await expect(event).resolves.toBe('received');
});
