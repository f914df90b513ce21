import dayjs from 'dayjs';
import { expect, onTestFinished, test, vi } from 'vitest';
import { sendFallbackSms } from '../../src/services/notifications/smsFallback.js';
import { startTaskRunner } from '../../src/tasks/taskRunner.js';
import { createUserFixture } from '../support/accountFixtures.js';
import { createReassignedJobFixture, postReassignment } from '../support/assignmentFixtures.js';
import { createIssueFixture } from '../support/issueFixtures.js';
import { createJobFixture } from '../support/jobFixtures.js';
import { fetchNotifications } from '../support/notificationFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

function listFallbackTasks(user) {
  const { db } = server.dependencies;
  return db('notifications')
    .join('graphileWorker.jobs as tasks', 'tasks.key', db.raw("'sendFallbackSms:' || notifications.id"))
    .where({ userId: user.id })
    .select('tasks.runAt', 'notifications.createdAt', { notificationId: 'notifications.id' });
}

/** Runs the user's enqueued tasks now, and leaves them in the queue. */
async function runFallbackTasks(user) {
  for (const task of await listFallbackTasks(user)) await sendFallbackSms(server.dependencies, task);
}

function listSmsTexts(user, job) {
  return server.dependencies.smsGateway
    .listMessages(user.phone)
    .map((message) => message.text)
    .filter((text) => text.includes(job.ref));
}

test('schedules the SMS 20 seconds after the notification', async () => {
  const { driver } = await createJobFixture(server);

  const [{ runAt, createdAt }] = await listFallbackTasks(driver);

  expect(runAt - createdAt).toBe(20_000);
});

test('sends an unacknowledged assignment from the task runner', async () => {
  server.dependencies.clock.advanceTime(-20_000);
  const { driver, job } = await createJobFixture(server);

  const taskRunner = await startTaskRunner(server.dependencies);
  onTestFinished(taskRunner.stop);

  await expect
    .poll(() => listSmsTexts(driver, job), { timeout: 30_000 })
    .toEqual([`Haulnote: new job ${job.ref}, eMalahleni to Richards Bay. Open the app for the details.`]);
});

test('sends only the cancellation of a job that was cancelled before its assignment was sent', async () => {
  const { driver, job } = await createJobFixture(server, { status: 'cancelled' });

  await runFallbackTasks(driver);

  expect(listSmsTexts(driver, job)).toEqual([expect.stringContaining('was cancelled')]);
});

test.each(['admin', 'transporter'])('sends a critical issue to the %s', async (role) => {
  const { job, ...users } = await createIssueFixture(server);

  await runFallbackTasks(users[role]);

  expect(listSmsTexts(users[role], job)).toEqual([expect.stringContaining('truck KX42RT MP: Breakdown')]);
});

test('sends one SMS when a task runs twice concurrently', async () => {
  const { driver, job } = await createJobFixture(server);

  await Promise.all([runFallbackTasks(driver), runFallbackTasks(driver)]);

  expect(listSmsTexts(driver, job)).toHaveLength(1);
});

test('sends the SMS on the attempt after a gateway error', async () => {
  const { driver, job } = await createJobFixture(server);
  vi.spyOn(server.dependencies.smsGateway, 'sendSms').mockRejectedValueOnce(new Error('Gateway timeout'));
  await expect(runFallbackTasks(driver)).rejects.toThrow('Gateway timeout');

  await runFallbackTasks(driver);

  expect(listSmsTexts(driver, job)).toHaveLength(1);
});

test.each([
  [
    'a device acknowledged it',
    ({ driver }, id) => driver.client.post('/notifications/acknowledge').send({ ids: [id] }),
  ],
  ['it was read', ({ driver }, id) => driver.client.post(`/notifications/${id}/read`)],
  ['the driver was deactivated', ({ admin, driver }) => admin.client.post(`/users/${driver.id}/deactivate`)],
])('sends no assignment after %s', async (description, sendRequest) => {
  const { job, ...users } = await createJobFixture(server);
  const [{ id }] = await fetchNotifications(users.driver, 'assigned');
  await sendRequest(users, id);

  await runFallbackTasks(users.driver);

  expect(listSmsTexts(users.driver, job)).toEqual([]);
});

test("ignores an acknowledgement from someone else's device", async () => {
  const { admin, driver, job } = await createJobFixture(server);
  const [{ id }] = await fetchNotifications(driver, 'assigned');
  await admin.client.post('/notifications/acknowledge').send({ ids: [id] });

  await runFallbackTasks(driver);

  expect(listSmsTexts(driver, job)).toHaveLength(1);
});

test('sends no assignment to a driver who has lost the job', async () => {
  const { transporter, driver, job } = await createJobFixture(server);
  const newDriver = await createUserFixture(server, transporter);
  await transporter.client.post(`/jobs/${job.id}/reassign`).send({ driverId: newDriver.id });

  await runFallbackTasks(driver);

  expect(listSmsTexts(driver, job)).toEqual([expect.stringContaining('was given to another driver')]);
});

test('sends no text about a lost job once it is assigned back', async () => {
  const { transporter, driver, job } = await createReassignedJobFixture(server);
  await postReassignment(transporter, job, driver).expect(200);

  await runFallbackTasks(driver);

  expect(listSmsTexts(driver, job)).not.toContainEqual(expect.stringContaining('another driver'));
});

test.each([
  ['location', { lat: -26 }, 1],
  ['window', { windowEnd: dayjs().add(2, 'day').toISOString() }, 1],
  ['instructions', { instructions: 'Use lane 2.' }, 0],
])("for a change to a site's %s (%j), sends %i SMS", async (description, siteChanges, expectedCount) => {
  const { transporter, driver, job } = await createJobFixture(server);
  await transporter.client
    .patch(`/jobs/${job.id}`)
    .send({ loading: { ...job.loading, ...siteChanges } })
    .expect(200);

  await runFallbackTasks(driver);

  expect(listSmsTexts(driver, job).filter((text) => text.includes('new site or time'))).toHaveLength(
    expectedCount,
  );
});

test('sends no critical issue that a colleague has acknowledged', async () => {
  const { admin, transporter, job, issue } = await createIssueFixture(server);
  await transporter.client.post(`/issues/${issue.id}/acknowledge`);

  await runFallbackTasks(admin);

  expect(listSmsTexts(admin, job)).toEqual([]);
});

test('schedules no SMS for an issue that is not critical', async () => {
  const { transporter } = await createIssueFixture(server, { severity: 'high' });

  expect(await listFallbackTasks(transporter)).toEqual([]);
});
