import dayjs from 'dayjs';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { enqueueTask } from '../../src/database/tasks.js';
import { deleteDueUsers } from '../../src/services/accounts/deletion.js';
import { removePendingFiles } from '../../src/services/media/cleanup.js';
import { startTaskRunner } from '../../src/tasks/taskRunner.js';
import { createOrganisationFixture } from '../support/accountFixtures.js';
import { deleteAccount, runDeletionAfterDays } from '../support/deletionFixtures.js';
import { createDocumentFixture } from '../support/documentFixtures.js';
import { createJobFixture, fetchJob } from '../support/jobFixtures.js';
import { listMediaFileNames } from '../support/mediaFiles.js';
import { fetchNotifications } from '../support/notificationFixtures.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

describe('the task', () => {
  test('runs in the task runner', async () => {
    const { driver } = await createOrganisationFixture(server);
    await driver.client.post('/me/deletion-request').expect(200);
    server.dependencies.clock.setCurrentTime(dayjs().add(15, 'day'));
    const taskRunner = await startTaskRunner(server.dependencies);
    onTestFinished(taskRunner.stop);

    await enqueueTask(server.dependencies.db, 'deleteDueUsers', {});

    await expect.poll(() => driver.client.get('/me'), { timeout: 30_000 }).toMatchObject({ status: 401 });
  });

  test('deletes nobody before 14 days have passed', async () => {
    const { driver } = await createOrganisationFixture(server);
    await driver.client.post('/me/deletion-request').expect(200);

    await runDeletionAfterDays(server, 13.9);

    expect(await driver.client.get('/me')).toMatchObject({ status: 200 });
  });

  test('skips a withdrawn request', async () => {
    const { driver } = await createOrganisationFixture(server);
    await driver.client.post('/me/deletion-request').expect(200);
    await driver.client.delete('/me/deletion-request').expect(200);

    await runDeletionAfterDays(server, 14);

    expect(await driver.client.get('/me')).toMatchObject({ status: 200 });
  });

  test('carries out a request once in concurrent runs', async () => {
    const { transporter, driver } = await createJobFixture(server);
    await driver.client.post('/me/deletion-request').expect(200);

    await Promise.all([runDeletionAfterDays(server, 14), deleteDueUsers(server.dependencies)]);

    expect(await fetchNotifications(transporter, 'job_changed')).toHaveLength(1);
  });

  test('names a deleted transporter "Former staff member"', async () => {
    const { admin, transporter, job } = await createJobFixture(server, { status: 'cancelled' });

    await deleteAccount(server, transporter);

    expect((await fetchJob(admin, job)).events).toMatchObject([{ byUserName: 'Former staff member' }]);
  });

  test.each([
    ['driver', 'accepted', 'पूर्व ड्राइवर'],
    ['transporter', 'cancelled', 'पूर्व कर्मचारी'],
  ])("names a deleted %s in the reader's language", async (role, status, expectedName) => {
    const fixture = await createJobFixture(server, { status });
    await fixture.admin.client.patch('/me').send({ language: 'hi' }).expect(200);

    await deleteAccount(server, fixture[role]);

    expect((await fetchJob(fixture.admin, fixture.job)).events).toMatchObject([{ byUserName: expectedName }]);
  });

  test('does not translate the name of an active user who is called "Former driver"', async () => {
    const { admin, driver, job } = await createJobFixture(server);
    await admin.client.patch('/me').send({ language: 'hi' }).expect(200);

    await admin.client.patch(`/users/${driver.id}`).send({ name: 'Former driver' }).expect(200);

    expect((await fetchJob(admin, job)).driverName).toBe('Former driver');
  });

  test("disconnects the user's socket", async () => {
    const { driver } = await createOrganisationFixture(server);
    const socket = await connectSocket(server, driver);
    const disconnection = waitForEvent(socket, 'disconnect');

    await deleteAccount(server, driver);

    await disconnection;
    expect(socket.connected).toBe(false);
  });

  test.each([
    ['documents:updated', 'admin'],
    ['documents:updated', 'transporter'],
    ['user:deleted', 'admin'],
    ['user:deleted', 'transporter'],
  ])("publishes %s to the driver's %s", async (eventName, role) => {
    const users = await createOrganisationFixture(server);
    const eventPromise = waitForEvent(await connectSocket(server, users[role]), eventName);

    await deleteAccount(server, users.driver);

    await expect(eventPromise).resolves.toBeUndefined();
  });

  test('leaves the files to the next run when it fails after the commit', async () => {
    const accounts = await createOrganisationFixture(server);
    const { objectKey } = await createDocumentFixture(accounts, 'driver');
    vi.spyOn(server.dependencies.mediaStorage, 'removeFile').mockRejectedValueOnce(new Error('I/O error'));
    await deleteAccount(server, accounts.driver);
    expect(await listMediaFileNames(server)).toContain(objectKey);

    await removePendingFiles(server.dependencies);

    expect(await listMediaFileNames(server)).not.toContain(objectKey);
  });
});
