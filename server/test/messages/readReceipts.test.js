import dayjs from 'dayjs';
import { expect, test } from 'vitest';
import { addJob, createJobFixture, fetchJob } from '../support/jobFixtures.js';
import { addMessage, connectToThread, fetchMessages, readMessage } from '../support/messageFixtures.js';
import { waitForEvent } from '../support/sockets.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

test('sends the read receipt to the sender', async () => {
  const { transporter, driver, job } = await createJobFixture(server);
  const receipt = waitForEvent(await connectToThread(server, driver, job), 'message:read');
  const message = await addMessage(driver, job);

  await readMessage(server, transporter, message);

  expect(await receipt).toMatchObject({ jobId: job.id, messageId: message.id, userId: transporter.id });
});

test("includes the reader's remaining unread count in the receipt", async () => {
  const { transporter, driver, job } = await createJobFixture(server);
  const firstMessage = await addMessage(driver, job);
  await addMessage(driver, job);

  const acknowledgement = await readMessage(server, transporter, firstMessage);

  expect(acknowledgement.data.unreadMessageCount).toBe(1);
});

test('lists a reader on every message up to the one that they read', async () => {
  const { transporter, driver, job } = await createJobFixture(server);
  await addMessage(driver, job);
  const secondMessage = await addMessage(driver, job);
  await addMessage(driver, job);

  await readMessage(server, transporter, secondMessage);

  const messages = await fetchMessages(driver, job);
  expect(messages.map((message) => message.readBy)).toEqual([[], [transporter.id], [transporter.id]]);
});

test('does not list the sender as a reader', async () => {
  const { driver, job } = await createJobFixture(server);

  await readMessage(server, driver, await addMessage(driver, job));

  expect(await fetchMessages(driver, job)).toMatchObject([{ readBy: [] }]);
});

test("counts only other users' messages as unread in the job list", async () => {
  const { transporter, driver, job } = await createJobFixture(server);
  await addMessage(transporter, job);
  await addMessage(transporter, job);
  await addMessage(driver, job);

  const { body } = await driver.client.get('/jobs');

  expect(body.items).toMatchObject([{ unreadMessageCount: 2 }]);
});

test('counts a late offline message as unread', async () => {
  const { admin, transporter, driver, job } = await createJobFixture(server);
  await readMessage(server, transporter, await addMessage(admin, job));

  await addMessage(driver, job, { sentAt: dayjs().subtract(3, 'hour').toISOString() });

  expect((await fetchJob(transporter, job)).unreadMessageCount).toBe(1);
});

test('never moves a read cursor backwards', async () => {
  const { transporter, driver, job } = await createJobFixture(server);
  const firstMessage = await addMessage(driver, job);
  await readMessage(server, transporter, await addMessage(driver, job));

  await readMessage(server, transporter, firstMessage);

  expect((await fetchJob(transporter, job)).unreadMessageCount).toBe(0);
});

test('rejects the messageId of another job', async () => {
  const fixture = await createJobFixture(server);
  const { id } = await addMessage(fixture.transporter, await addJob(fixture));

  const acknowledgement = await readMessage(server, fixture.driver, { id, jobId: fixture.job.id });

  expect(acknowledgement.error.code).toBe('not_found');
});
