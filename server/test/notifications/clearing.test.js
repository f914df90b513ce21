import { expect, test } from 'vitest';
import { createIssueFixture } from '../support/issueFixtures.js';
import { createJobFixture } from '../support/jobFixtures.js';
import { fetchNotifications } from '../support/notificationFixtures.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

test('"read all" reaches the user\'s other devices', async () => {
  const { driver } = await createJobFixture(server);
  const [{ id, target }] = await fetchNotifications(driver, 'assigned');
  const event = waitForEvent(await connectSocket(server, driver), 'notifications:cleared');

  await driver.client.post('/notifications/read-all').expect(204);

  expect(await event).toEqual({ items: [{ id, target }] });
});

test.each([
  [0, true],
  [-1, false],
])('"read all" until %i ms after a notification sets its read to %s', async (offsetMs, read) => {
  const { driver } = await createJobFixture(server);
  const [{ createdAt }] = await fetchNotifications(driver, 'assigned');
  const until = new Date(Date.parse(createdAt) + offsetMs).toISOString();

  await driver.client.post('/notifications/read-all').query({ until }).expect(204);

  expect(await fetchNotifications(driver, 'assigned')).toMatchObject([{ read }]);
});

test("resolving an issue marks a colleague's notification of it as read", async () => {
  const { admin, transporter, issue } = await createIssueFixture(server);

  await transporter.client.post(`/issues/${issue.id}/resolve`).send({}).expect(200);

  expect(await fetchNotifications(admin, 'issue_update')).toMatchObject([{ read: true }]);
});

test("the reporter's notification of the resolution is unread", async () => {
  const { driver, transporter, issue } = await createIssueFixture(server);

  await transporter.client.post(`/issues/${issue.id}/resolve`).send({}).expect(200);

  expect(await fetchNotifications(driver, 'issue_update')).toMatchObject([{ read: false }]);
});
