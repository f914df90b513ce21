import { describe, expect, test } from 'vitest';
import { deleteUserSessions } from '../../src/repositories/accounts/sessions.js';
import { lockVisibleJob, updateJob } from '../../src/repositories/jobs/jobs.js';
import { startNextAssignment } from '../../src/services/jobs/assignments.js';
import { createUserFixture } from '../support/accountFixtures.js';
import { waitForBlockedQuery } from '../support/databaseFaults.js';
import { createJobFixture } from '../support/jobFixtures.js';
import { addMessage, connectToThread, isReceivingMessages } from '../support/messageFixtures.js';
import { fetchNotifications } from '../support/notificationFixtures.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { useTestServer } from '../support/useTestServer.js';

const DAY_MS = 24 * 60 * 60 * 1000;

const server = useTestServer();

async function reassignToNewDriver({ transporter, job }) {
  const { id: driverId } = await createUserFixture(server, transporter);
  await transporter.client.post(`/jobs/${job.id}/reassign`).send({ driverId }).expect(200);
}

test('delivers no message after job:leave', async () => {
  const fixture = await createJobFixture(server);
  const socket = await connectToThread(server, fixture.driver, fixture.job);

  socket.emit('job:leave', { jobId: fixture.job.id });

  expect(await isReceivingMessages(socket, fixture)).toBe(false);
});

describe('after a reassignment', () => {
  test('delivers no message to the former driver', async () => {
    const fixture = await createJobFixture(server);
    const socket = await connectToThread(server, fixture.driver, fixture.job);

    await reassignToNewDriver(fixture);

    expect(await isReceivingMessages(socket, fixture)).toBe(false);
  });

  test('delivers no message to a former driver whose join was in flight', async () => {
    const fixture = await createJobFixture(server);
    const { transporter, driver, job } = fixture;
    const newDriver = await createUserFixture(server, transporter);
    const socket = await connectSocket(server, driver);

    await server.dependencies.db.transaction(async (transaction) => {
      const lockedJob = await lockVisibleJob(transaction, transporter, job.id);
      const reassignedJob = await updateJob(transaction, job.id, { driverId: newDriver.id });
      await startNextAssignment(server.dependencies, transaction, transporter, lockedJob, reassignedJob);
      await socket.emitWithAck('job:join', { jobId: job.id });
    });

    expect(await isReceivingMessages(socket, fixture)).toBe(false);
  });

  test.each([
    ['job:join', ({ jobId }) => ({ jobId })],
    ['message:send', ({ jobId }) => ({ jobId, text: 'Hello' })],
    ['message:read', ({ jobId, id }) => ({ jobId, messageId: id })],
  ])("acknowledges the former driver's %s with not_found", async (eventName, buildPayload) => {
    const fixture = await createJobFixture(server);
    const socket = await connectToThread(server, fixture.driver, fixture.job);
    const message = await addMessage(fixture.transporter, fixture.job);
    await reassignToNewDriver(fixture);

    const acknowledgement = await socket.emitWithAck(eventName, buildPayload(message));

    expect(acknowledgement.error.code).toBe('not_found');
  });

  test('hides the history from the former driver', async () => {
    const fixture = await createJobFixture(server);
    await reassignToNewDriver(fixture);

    const response = await fixture.driver.client.get(`/jobs/${fixture.job.id}/messages`);

    expect(response.status).toBe(404);
  });

  test("removes the former driver's message preview", async () => {
    const fixture = await createJobFixture(server);
    await addMessage(fixture.transporter, fixture.job);

    await reassignToNewDriver(fixture);

    expect(await fetchNotifications(fixture.driver, 'message')).toEqual([]);
  });
});

describe('sessions', () => {
  test('refuses a connection with an unknown token', async () => {
    await expect(connectSocket(server, { token: 'unknown' })).rejects.toMatchObject({
      data: { code: 'unauthorized' },
    });
  });

  test.each([
    ['sign-out', ({ driver }) => driver.client.post('/auth/sign-out')],
    ['deactivation', ({ admin, driver }) => admin.client.post(`/users/${driver.id}/deactivate`)],
  ])('disconnects a socket on %s', async (description, revokeSession) => {
    const fixture = await createJobFixture(server);
    const disconnection = waitForEvent(
      await connectToThread(server, fixture.driver, fixture.job),
      'disconnect',
    );

    await revokeSession(fixture);

    expect(await disconnection).toBe('io server disconnect');
  });

  test('disconnects a socket whose session ended during the handshake', async () => {
    const { driver } = await createJobFixture(server);
    // A day later the handshake records the session's use, and so waits for the deleted row's lock.
    server.dependencies.clock.advanceTime(DAY_MS);
    const transaction = await server.dependencies.db.transaction();
    await deleteUserSessions(transaction, driver.id);
    const connection = connectSocket(server, driver);
    await waitForBlockedQuery(server);

    await transaction.commit();

    const socket = await connection;
    await expect.poll(() => socket.connected, { timeout: 30_000 }).toBe(false);
  });

  test('rejects an event when the session has expired since the handshake', async () => {
    const { driver, job } = await createJobFixture(server);
    const socket = await connectToThread(server, driver, job);
    server.dependencies.clock.advanceTime(91 * DAY_MS);

    const acknowledgement = await socket.emitWithAck('message:send', { jobId: job.id, text: 'Hello' });

    expect(acknowledgement.error.code).toBe('unauthorized');
  });
});
