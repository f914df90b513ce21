import { expect, test } from 'vitest';
import { deleteUserSessions } from '../../src/repositories/accounts/sessions.js';
import { updateUser } from '../../src/repositories/accounts/users.js';
import { updateJob } from '../../src/repositories/jobs/jobs.js';
import { createUserFixture } from '../support/accountFixtures.js';
import { createJobFixture } from '../support/jobFixtures.js';
import { connectToThread, isReceivingMessages } from '../support/messageFixtures.js';
import { waitForEvent } from '../support/sockets.js';
import { useTestServer } from '../support/useTestServer.js';

// A repository call commits without publishing an event, as does a process that fails before its NOTIFY.

const DAY_MS = 24 * 60 * 60 * 1000;

const server = useTestServer();

test.each([
  ['session was deleted', ({ db }, user) => deleteUserSessions(db, user.id)],
  ['session has expired', ({ clock }) => clock.advanceTime(91 * DAY_MS)],
  ['user was deactivated', ({ db }, user) => updateUser(db, user.id, { active: false })],
])('disconnects a socket whose %s', async (description, endAccess) => {
  const { driver, job } = await createJobFixture(server);
  const disconnection = waitForEvent(await connectToThread(server, driver, job), 'disconnect');

  await endAccess(server.dependencies, driver);

  expect(await disconnection).toBe('io server disconnect');
});

test("sends no message to a former driver's socket", async () => {
  const fixture = await createJobFixture(server);
  const newDriver = await createUserFixture(server, fixture.transporter);
  const socket = await connectToThread(server, fixture.driver, fixture.job);

  await updateJob(server.dependencies.db, fixture.job.id, { driverId: newDriver.id });

  expect(await isReceivingMessages(socket, fixture)).toBe(false);
});

test("keeps an authorised socket in the job's room", async () => {
  const fixture = await createJobFixture(server);
  const socket = await connectToThread(server, fixture.driver, fixture.job);
  const otherDisconnection = waitForEvent(
    await connectToThread(server, fixture.admin, fixture.job),
    'disconnect',
  );

  await deleteUserSessions(server.dependencies.db, fixture.admin.id);
  await otherDisconnection;

  expect(await isReceivingMessages(socket, fixture)).toBe(true);
});
