import dayjs from 'dayjs';
import { describe, expect, test } from 'vitest';
import { purgeExpiredCredentials } from '../../src/services/accounts/sessions.js';
import { createAdminFixture, createClient, signInUser } from '../support/accountFixtures.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

function setDaysFromNow(dayCount) {
  server.dependencies.clock.setCurrentTime(dayjs().add(dayCount * 24, 'hour'));
}

function listSessions(user) {
  return server.dependencies.db('sessions').where({ userId: user.id });
}

describe('a session token', () => {
  test('is not stored', async () => {
    const admin = await createAdminFixture(server);

    expect(JSON.stringify(await listSessions(admin))).not.toContain(admin.token);
  });

  test('that is unknown gets 401', async () => {
    const response = await createClient(server, 'unknown').get('/me');

    expect(response).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
  });

  test.each(['unknown', undefined, 42])('of value %s cannot connect a socket', async (token) => {
    await expect(connectSocket(server, { token })).rejects.toMatchObject({ data: { code: 'unauthorized' } });
  });
});

describe('expiry', () => {
  test('ends a session after 90 days without use', async () => {
    const admin = await createAdminFixture(server);

    setDaysFromNow(90);

    expect(await admin.client.get('/me')).toMatchObject({ status: 401 });
  });

  test('counts from the last use', async () => {
    const admin = await createAdminFixture(server);
    setDaysFromNow(89);
    await admin.client.get('/me').expect(200);

    setDaysFromNow(178);

    expect(await admin.client.get('/me')).toMatchObject({ status: 200 });
  });

  test.each([
    [1, 89],
    [0, 90],
  ])('leaves %i session rows after a purge at %i days', async (rowCount, dayCount) => {
    const admin = await createAdminFixture(server);
    setDaysFromNow(dayCount);

    await purgeExpiredCredentials(server.dependencies);

    expect(await listSessions(admin)).toHaveLength(rowCount);
  });
});

describe('sign-out', () => {
  test('ends only the calling session', async () => {
    const firstSession = await createAdminFixture(server);
    const secondSession = await signInUser(server, firstSession.phone);

    await firstSession.client.post('/auth/sign-out').expect(204);

    expect(await firstSession.client.get('/me')).toMatchObject({ status: 401 });
    expect(await secondSession.client.get('/me')).toMatchObject({ status: 200 });
  });

  test('removes the push token', async () => {
    const admin = await createAdminFixture(server);
    await admin.client.put('/me/push-token').send({ pushToken: 'device-1' }).expect(200);

    await admin.client.post('/auth/sign-out').expect(204);

    expect(await signInUser(server, admin.phone)).toMatchObject({ pushToken: null });
  });

  test("disconnects the session's socket", async () => {
    const admin = await createAdminFixture(server);
    const socket = await connectSocket(server, admin);
    const disconnection = waitForEvent(socket, 'disconnect');

    await admin.client.post('/auth/sign-out');

    await disconnection;
    expect(socket.connected).toBe(false);
  });
});
