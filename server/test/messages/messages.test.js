import { randomUUID } from 'node:crypto';
import dayjs from 'dayjs';
import { describe, expect, test } from 'vitest';
import { anonymizeMessages } from '../../src/repositories/accounts/personalData.js';
import { postPhoto } from '../support/issueFixtures.js';
import { addJob, createJobFixture, postMultipart } from '../support/jobFixtures.js';
import { addMessage, connectToThread, fetchMessages, postMessage } from '../support/messageFixtures.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

describe('sending', () => {
  test("delivers a message to the job's room with its sender", async () => {
    const { transporter, driver, job } = await createJobFixture(server);
    const delivery = waitForEvent(await connectToThread(server, transporter, job), 'message:new');
    const socket = await connectSocket(server, driver);

    socket.emit('message:send', { jobId: job.id, text: 'At Gate 3 now.' });

    expect(await delivery).toMatchObject({
      text: 'At Gate 3 now.',
      senderName: driver.name,
      senderRole: 'driver',
    });
  });

  test('publishes thread:updated to a viewer who has not joined the room', async () => {
    const { admin, driver, job } = await createJobFixture(server);
    const update = waitForEvent(await connectSocket(server, admin), 'thread:updated');

    const message = await addMessage(driver, job);

    expect(await update).toEqual({ jobId: job.id, messageId: message.id, senderId: driver.id });
  });

  test('stores one message when the socket and HTTP send the same ID concurrently', async () => {
    const { driver, job } = await createJobFixture(server);
    const socket = await connectSocket(server, driver);
    const fields = { id: randomUUID(), text: 'In the queue' };

    const [acknowledgement] = await Promise.all([
      socket.emitWithAck('message:send', { jobId: job.id, ...fields }),
      addMessage(driver, job, fields),
      addMessage(driver, job, fields),
    ]);

    expect(await fetchMessages(driver, job)).toEqual([acknowledgement.data]);
  });

  test('keeps the order of messages that a socket sends without waiting', async () => {
    const { driver, job } = await createJobFixture(server);
    const socket = await connectSocket(server, driver);
    const texts = Array.from({ length: 20 }, (value, index) => `Message ${index}`);

    await Promise.all(texts.map((text) => socket.emitWithAck('message:send', { jobId: job.id, text })));

    expect((await fetchMessages(driver, job)).map((message) => message.text)).toEqual(texts.toReversed());
  });

  test("returns 409 for the ID of someone else's message", async () => {
    const { transporter, driver, job } = await createJobFixture(server);
    const { id } = await addMessage(transporter, job);

    const response = await postMessage(driver, job, { id });

    expect(response).toMatchObject({ status: 409, body: { code: 'id_in_use' } });
  });

  test('accepts a message on a cancelled job', async () => {
    const { driver, job } = await createJobFixture(server, { status: 'cancelled' });

    expect((await postMessage(driver, job)).status).toBe(201);
  });

  test('accepts 2000 characters outside the Basic Multilingual Plane', async () => {
    const { driver, job } = await createJobFixture(server);
    const text = `a${'🚚'.repeat(1999)}`;

    expect(await addMessage(driver, job, { text })).toMatchObject({ text });
  });

  test('accepts a photo without text', async () => {
    const { driver, job } = await createJobFixture(server);
    const { body: photo } = await postPhoto(driver, job);

    const message = await addMessage(driver, job, { text: null, photoKey: photo.objectKey });

    expect(message).toMatchObject({ text: '', photoKey: photo.objectKey });
  });

  test('returns 404 for the photoKey of another job', async () => {
    const fixture = await createJobFixture(server);
    const { body: photo } = await postPhoto(fixture.driver, await addJob(fixture));

    const response = await postMessage(fixture.driver, fixture.job, { photoKey: photo.objectKey });

    expect(response.status).toBe(404);
  });

  test('returns 404 for the photoKey of a job document', async () => {
    const { transporter, driver, job } = await createJobFixture(server);
    const fields = { scope: 'job', jobId: job.id, title: 'Site map', type: 'other' };
    const { body: document } = await postMultipart(transporter, '/documents', fields).expect(201);

    const response = await postMessage(driver, job, { photoKey: document.objectKey });

    expect(response.status).toBe(404);
  });
});

describe('history', () => {
  test.each([
    ['driver', 'Former driver'],
    ['transporter', 'Former staff member'],
  ])('names a deleted %s "%s"', async (role, senderName) => {
    const { job, ...users } = await createJobFixture(server);
    await addMessage(users[role], job);

    await anonymizeMessages(server.dependencies.db, users[role].id);

    expect(await fetchMessages(users.admin, job)).toMatchObject([{ senderId: null, senderName }]);
  });

  test('pages by arrival, whatever the device time', async () => {
    const { driver, job } = await createJobFixture(server);
    const path = `/jobs/${job.id}/messages`;
    const sentAt = dayjs().subtract(3, 'hour').toISOString();
    await addMessage(driver, job, { text: 'Online' });
    await addMessage(driver, job, { text: 'Queued', sentAt });

    const { body: firstPage } = await driver.client.get(path).query({ limit: 1 });
    const { body: lastPage } = await driver.client.get(path).query({ cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...lastPage.items]).toMatchObject([
      { text: 'Queued', sentAt },
      { text: 'Online' },
    ]);
  });

  test('returns 400 for the cursor of another list', async () => {
    const { driver, job, ...staff } = await createJobFixture(server);
    await addJob({ driver, ...staff });
    const { body: jobPage } = await driver.client.get('/jobs').query({ limit: 1 });

    const response = await driver.client
      .get(`/jobs/${job.id}/messages`)
      .query({ cursor: jobPage.nextCursor });

    expect(response).toMatchObject({ status: 400, body: { errors: [{ path: 'cursor' }] } });
  });
});
