import { expect, onTestFinished, test, vi } from 'vitest';
import { SmsTimeoutError } from '../../src/domain/errors.js';
import { sendFallbackSms } from '../../src/services/notifications/smsFallback.js';
import { startTaskRunner } from '../../src/tasks/taskRunner.js';
import { addIssue, createIssueFixture } from '../support/issueFixtures.js';
import { addJob, createJobFixture } from '../support/jobFixtures.js';
import { fetchNotifications } from '../support/notificationFixtures.js';
import { buildPosition, postPositions } from '../support/trackingFixtures.js';
import { useTestServer } from '../support/useTestServer.js';
import { waitUntil } from '../support/waitUntil.js';

const NEAR_BREYTEN = { lat: -26.3713, lng: 29.9833 };

const server = useTestServer();

async function getNotificationId(user) {
  return (await fetchNotifications(user, 'issue_update'))[0].id;
}

async function sendAlert(user) {
  await sendFallbackSms(server.dependencies, { notificationId: await getNotificationId(user) });
  return server.dependencies.smsGateway.listMessages(user.phone).at(-1).text;
}

test('names the driver, their number and the nearest town', async () => {
  const { admin, driver, job } = await createIssueFixture(server, { category: 'accident', ...NEAR_BREYTEN });

  expect(await sendAlert(admin)).toBe(
    `Haulnote: critical problem on job ${job.ref}, truck KX42RT MP: Accident. 8 km south of Breyten. Call Sipho Mahlangu ${driver.phone}`,
  );
});

test("uses the vehicle's position for a report without a location", async () => {
  const { admin, driver, job } = await createJobFixture(server, { status: 'accepted' });
  await postPositions(driver, job, [buildPosition(server, NEAR_BREYTEN)]).expect(200);
  await addIssue(driver, job);

  expect(await sendAlert(admin)).toContain('8 km south of Breyten');
});

test('says so when no location is known', async () => {
  const { admin } = await createIssueFixture(server);

  expect(await sendAlert(admin)).toContain('Location unknown');
});

test('waits 5 minutes before it repeats an SMS whose request timed out', async () => {
  const { db, clock, smsGateway } = server.dependencies;
  const { admin } = await createIssueFixture(server);
  const notificationId = await getNotificationId(admin);
  vi.spyOn(smsGateway, 'sendSms').mockRejectedValueOnce(new SmsTimeoutError());

  await sendFallbackSms(server.dependencies, { notificationId });

  const { runAt } = await db('graphileWorker.jobs')
    .where({ key: `sendFallbackSms:${notificationId}` })
    .first();
  expect(Math.round((runAt - clock.getCurrentTime()) / 60_000)).toBe(5);
});

test('precedes assignments that were due earlier', async () => {
  const { clock, smsGateway } = server.dependencies;
  clock.advanceTime(-120_000);
  const { job, ...users } = await createJobFixture(server);
  for (let index = 0; index < 19; index += 1) await addJob(users);
  await addIssue(users.driver, job, { category: 'road_closure' });
  const listTexts = () =>
    smsGateway
      .listMessages()
      .filter(({ to, text }) => text.includes(to === users.driver.phone ? 'new job' : 'Road closure'));

  onTestFinished((await startTaskRunner(server.dependencies)).stop);
  await waitUntil(() => listTexts().length === 22);

  // Four workers run at once, so the order is not exact.
  expect(listTexts().findIndex(({ text }) => text.includes('Road closure'))).toBeLessThan(16);
});
