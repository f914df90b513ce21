import { expect, test } from 'vitest';
import { createOrganisationFixture } from '../support/accountFixtures.js';
import { addJob, createJobFixture } from '../support/jobFixtures.js';
import { fetchNotifications } from '../support/notificationFixtures.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

async function fetchUnreadCount(user) {
  const { body } = await user.client.get('/notifications').query({ limit: 1 });
  return body.unreadCount;
}

test("sends an assignment to the driver's socket with its target", async () => {
  const users = await createOrganisationFixture(server);
  const delivery = waitForEvent(await connectSocket(server, users.driver), 'notification:new');

  const job = await addJob(users);

  expect(await delivery).toMatchObject({
    kind: 'assigned',
    title: 'New job for you',
    target: { type: 'job', id: job.id },
  });
});

test('pages through notifications, newest first', async () => {
  const { driver } = await createJobFixture(server, { status: 'cancelled' });

  const { body: firstPage } = await driver.client.get('/notifications').query({ limit: 1 });
  const { body: lastPage } = await driver.client
    .get('/notifications')
    .query({ cursor: firstPage.nextCursor });

  expect([...firstPage.items, ...lastPage.items]).toMatchObject([
    { kind: 'cancelled' },
    { kind: 'assigned' },
  ]);
});

test('marks one notification as read', async () => {
  const { driver } = await createJobFixture(server, { status: 'cancelled' });
  const [{ id }] = await fetchNotifications(driver, 'cancelled');

  await driver.client.post(`/notifications/${id}/read`).expect(204);

  expect(await fetchUnreadCount(driver)).toBe(1);
});

test("marks all of the caller's notifications, and only those, as read", async () => {
  const { driver } = await createJobFixture(server, { status: 'cancelled' });
  const { driver: otherDriver } = await createJobFixture(server, { status: 'cancelled' });

  await driver.client.post('/notifications/read-all').expect(204);

  expect(await Promise.all([driver, otherDriver].map(fetchUnreadCount))).toEqual([0, 2]);
});

test('leaves an acknowledged notification unread', async () => {
  const { driver } = await createJobFixture(server);
  const [{ id }] = await fetchNotifications(driver, 'assigned');

  await driver.client
    .post('/notifications/acknowledge')
    .send({ ids: [id] })
    .expect(204);

  expect(await fetchNotifications(driver, 'assigned')).toMatchObject([
    { read: false, acknowledgedAt: expect.any(String) },
  ]);
});

test("returns 404 for someone else's notification", async () => {
  const { admin, driver } = await createJobFixture(server);
  const [{ id }] = await fetchNotifications(driver, 'assigned');

  const response = await admin.client.post(`/notifications/${id}/read`);

  expect(response.status).toBe(404);
});

test('leaves out an acknowledged notification with excludeAcknowledged', async () => {
  const { driver } = await createJobFixture(server, { status: 'cancelled' });
  const [{ id }] = await fetchNotifications(driver, 'assigned');
  await driver.client.post('/notifications/acknowledge').send({ ids: [id] });

  const { body } = await driver.client.get('/notifications?excludeAcknowledged=true').expect(200);

  expect(body.items.map(({ kind }) => kind)).toEqual(['cancelled']);
});
