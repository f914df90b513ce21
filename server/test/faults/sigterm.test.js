import { afterEach, expect, test } from 'vitest';
import { createAdminFixture } from '../support/accountFixtures.js';
import { lockTable, waitForBlockedQuery } from '../support/databaseFaults.js';
import { createJobFixture, postStatus } from '../support/jobFixtures.js';
import { startPartialUpload } from '../support/partialUpload.js';
import { connectSocket } from '../support/sockets.js';
import { useDeployment } from '../support/useDeployment.js';
import { waitUntil } from '../support/waitUntil.js';

const deployment = useDeployment();
afterEach(deployment.killProcesses);

/** Resolves once the process refuses new connections. */
async function startShutdown(server) {
  server.sendSignal('SIGTERM');
  await waitUntil(async () => {
    const [result] = await Promise.allSettled([fetch(`${server.url}/health`)]);
    return result.reason?.cause.code === 'ECONNREFUSED';
  });
}

test('finishes a step that is waiting for the database', async () => {
  const server = await deployment.startProcess();
  const { driver, job } = await createJobFixture(server);
  const releaseLock = await lockTable(server, 'statusEvents');
  const response = Promise.resolve(postStatus(driver, job, 'accepted'));
  await waitForBlockedQuery(server);

  await startShutdown(server);
  await releaseLock();

  expect(await response).toMatchObject({ status: 200, body: { status: 'accepted' } });
  expect(await server.exitCode).toBe(0);
});

test('finishes an upload that is still arriving', async () => {
  const server = await deployment.startProcess();
  const { driver, job } = await createJobFixture(server);
  const { finishUpload } = await startPartialUpload(server, driver, {
    jobId: job.id,
    type: 'offloading_receipt',
  });

  await startShutdown(server);

  expect(await finishUpload()).toBe(201);
  expect(await server.exitCode).toBe(0);
});

test('exits with code 0 although a socket is connected', async () => {
  const server = await deployment.startProcess();
  await connectSocket(server, await createAdminFixture(server));

  expect(await server.sendSignal('SIGTERM')).toBe(0);
});
