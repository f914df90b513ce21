import { afterEach, expect, test } from 'vitest';
import { enqueueTasks } from '../../src/database/tasks.js';
import { lockTable, waitForBlockedQuery } from '../support/databaseFaults.js';
import { createIssueFixture } from '../support/issueFixtures.js';
import { fetchNotifications } from '../support/notificationFixtures.js';
import { useDeployment } from '../support/useDeployment.js';
import { waitUntil } from '../support/waitUntil.js';

const deployment = useDeployment();

afterEach(async () => {
  await deployment.killProcesses();
  Object.assign(deployment.dependencies.smsGateway, { isResponding: true, responseDelayMs: 0 });
});

/** Makes the admin's SMS about a new accident due at once, with `gatewayBehaviour`. */
async function createAccidentFixture(server, gatewayBehaviour) {
  const { db, smsGateway } = server.dependencies;
  const { admin } = await createIssueFixture(server, { category: 'accident' });
  const [{ id }] = await fetchNotifications(admin, 'issue_update');
  Object.assign(smsGateway, gatewayBehaviour);
  await db('graphileWorker.jobs')
    .where({ key: `sendFallbackSms:${id}` })
    .select(db.raw('graphile_worker.reschedule_jobs(array[id], run_at => now())'));

  return {
    countGatewayRequests: () =>
      smsGateway.listMessages(admin.phone).filter(({ text }) => text.includes('Accident')).length,
    waitUntilSent: () => waitUntil(() => db('notifications').where({ id }).whereNotNull('smsSentAt').first()),
  };
}

test('sends an alert once through a gateway that responds after 6 s', async () => {
  const accident = await createAccidentFixture(await deployment.startProcess(), { responseDelayMs: 6000 });

  await accident.waitUntilSent();

  expect(accident.countGatewayRequests()).toBe(1);
});

test('sends an alert again after SIGKILL interrupted its request', { timeout: 120_000 }, async () => {
  const server = await deployment.startProcess();
  const accident = await createAccidentFixture(server, { isResponding: false });
  await waitUntil(accident.countGatewayRequests);
  await server.sendSignal('SIGKILL');
  server.dependencies.smsGateway.isResponding = true;

  await deployment.startProcess();
  await accident.waitUntilSent();

  expect(accident.countGatewayRequests()).toBe(2);
});

test('sends an alert while other tasks occupy their workers', async () => {
  const server = await deployment.startProcess();
  await lockTable(server, 'pendingFileRemovals', 'access exclusive');
  await enqueueTasks(server.dependencies.db, 'removePendingFiles', Array(10).fill({ payload: {} }));
  await waitForBlockedQuery(server, 4);

  const accident = await createAccidentFixture(server);
  await accident.waitUntilSent();

  expect(accident.countGatewayRequests()).toBe(1);
});
