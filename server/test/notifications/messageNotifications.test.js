import { expect, test } from 'vitest';
import { createOrganisationFixture } from '../support/accountFixtures.js';
import { addJob, createJobFixture } from '../support/jobFixtures.js';
import { addMessage, readMessage } from '../support/messageFixtures.js';
import { fetchNotifications } from '../support/notificationFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

test("keeps one notification for a thread, with the thread's latest message", async () => {
  const { admin, transporter, driver, job } = await createJobFixture(server);
  await Promise.all([addMessage(admin, job), addMessage(driver, job)]);

  await addMessage(driver, job, { text: 'Loaded.\nLeaving now.' });

  expect(await fetchNotifications(transporter, 'message')).toMatchObject([
    { title: driver.name, body: `${job.ref} · Loaded. Leaving now.`, target: { type: 'chat', id: job.id } },
  ]);
});

test.each([
  ['the sender', 'driver'],
  ['an admin who has not posted', 'admin'],
])('does not notify %s', async (description, role) => {
  const { job, ...users } = await createJobFixture(server);

  await addMessage(users.driver, job);

  expect(await fetchNotifications(users[role], 'message')).toEqual([]);
});

test('notifies an admin who has posted in the thread', async () => {
  const { admin, driver, job } = await createJobFixture(server);
  await addMessage(admin, job);

  await addMessage(driver, job);

  expect(await fetchNotifications(admin, 'message')).toHaveLength(1);
});

test('marks the notification as read when the thread is read', async () => {
  const { transporter, driver, job } = await createJobFixture(server);

  await readMessage(server, driver, await addMessage(transporter, job));

  expect(await fetchNotifications(driver, 'message')).toMatchObject([{ read: true }]);
});

test('leaves the notification unread while a later message is unread', async () => {
  const { transporter, driver, job } = await createJobFixture(server);
  const firstMessage = await addMessage(transporter, job);
  await addMessage(transporter, job);

  await readMessage(server, driver, firstMessage);

  expect(await fetchNotifications(driver, 'message')).toMatchObject([{ read: false }]);
});

test('shows template syntax in a message as text', async () => {
  const { transporter, driver, job } = await createJobFixture(server);
  const text = '$t(sms.signInCode) {{ref}} $& <b>';

  await addMessage(transporter, job, { text });

  expect(await fetchNotifications(driver, 'message')).toMatchObject([{ body: `${job.ref} · ${text}` }]);
});

test('notifies the admin who created the job', async () => {
  const { admin, driver } = await createOrganisationFixture(server);

  await addMessage(driver, await addJob({ transporter: admin, driver }));

  expect(await fetchNotifications(admin, 'message')).toHaveLength(1);
});

test('notifies the admins when the transporter has no active staff', async () => {
  const { admin, transporter, driver, job } = await createJobFixture(server);
  await admin.client.post(`/users/${transporter.id}/deactivate`).expect(200);

  await addMessage(driver, job);

  expect(await fetchNotifications(admin, 'message')).toHaveLength(1);
});
