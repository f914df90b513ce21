import { beforeAll, expect, test } from 'vitest';
import { enqueueTask } from '../../src/database/tasks.js';
import { createClient } from '../support/accountFixtures.js';
import { lockTable, startDatabaseOutage, waitForBlockedQuery } from '../support/databaseFaults.js';
import { createJobFixture, postProof, postStatus } from '../support/jobFixtures.js';
import { addMessage, connectToThread, postMessage } from '../support/messageFixtures.js';
import { waitForEvent } from '../support/sockets.js';
import { buildPosition, postPositions } from '../support/trackingFixtures.js';
import { useDeployment } from '../support/useDeployment.js';
import { waitUntil } from '../support/waitUntil.js';

const UNAVAILABLE = { status: 503, headers: { 'retry-after': '5' }, body: { code: 'database_unavailable' } };

const deployment = useDeployment();
let server;

beforeAll(async () => {
  server = await deployment.startProcess();
});

async function interruptDatabase() {
  const endOutage = await startDatabaseOutage(server);
  await createClient(server).get('/health').expect(503);
  await endOutage();
}

test.each([
  ['a health check', (driver) => driver.client.get('/health')],
  ['a list', (driver) => driver.client.get('/jobs')],
  ['a step', (driver, job) => postStatus(driver, job, 'accepted')],
  ['an upload', postProof],
  ['a message', postMessage],
  ['a position', (driver, job) => postPositions(driver, job, [buildPosition(server)])],
])('responds to %s with 503 during an outage', async (description, sendRequest) => {
  const { driver, job } = await createJobFixture(server);

  await startDatabaseOutage(server);

  expect(await sendRequest(driver, job)).toMatchObject(UNAVAILABLE);
});

test('responds with 503 when the connection of an open transaction is terminated', async () => {
  const { driver, job } = await createJobFixture(server);
  await lockTable(server, 'statusEvents');
  const response = Promise.resolve(postStatus(driver, job, 'accepted'));
  const { pid } = await waitForBlockedQuery(server);

  await server.dependencies.db.raw('select pg_terminate_backend(?)', [pid]);

  expect(await response).toMatchObject(UNAVAILABLE);
});

test('accepts a step after an outage', async () => {
  const { driver, job } = await createJobFixture(server);

  await interruptDatabase();

  expect(await postStatus(driver, job, 'accepted')).toMatchObject({ status: 200 });
});

test('delivers live events after repeated outages', async () => {
  const { transporter, driver, job } = await createJobFixture(server);
  await interruptDatabase();
  await connectToThread(server, driver, job);
  await interruptDatabase();
  const delivery = waitForEvent(await connectToThread(server, driver, job), 'message:new');

  const message = await addMessage(transporter, job);

  expect(await delivery).toEqual(message);
});

test('retries a task that an outage interrupted', async () => {
  await lockTable(server, 'signInCodes');
  await enqueueTask(server.dependencies.db, 'purgeExpiredCredentials', {});
  await waitForBlockedQuery(server);

  await interruptDatabase();

  const completion = waitUntil(() =>
    server
      .listLogEntries('Task completed')
      .some((entry) => entry.task === 'purgeExpiredCredentials' && !entry.scheduledAt),
  );
  await expect(completion).resolves.toBe(true);
});
