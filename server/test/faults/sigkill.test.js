import { randomUUID } from 'node:crypto';
import { afterEach, expect, test } from 'vitest';
import { lockTable, waitForBlockedQuery } from '../support/databaseFaults.js';
import { createJobFixture, fetchJob, postProof, postStatus, TICKET_JPEG } from '../support/jobFixtures.js';
import { startPartialUpload } from '../support/partialUpload.js';
import { switchServer, useDeployment } from '../support/useDeployment.js';

const CONCURRENT_UPLOAD_COUNT = 12;

const deployment = useDeployment();
afterEach(deployment.killProcesses);

async function restartServerFor(user) {
  return switchServer(user, await deployment.startProcess());
}

/** The IDs of the job's proofs whose file can be downloaded whole. */
async function listIntactProofIds(user, job) {
  const proofIds = [];
  for (const proof of (await fetchJob(user, job)).proofs) {
    const { body } = await user.client.get(`/media/${proof.objectKey}`).expect(200);
    if (body.equals(TICKET_JPEG)) proofIds.push(proof.id);
  }
  return proofIds.sort();
}

/** Kills the process at its first acknowledgement, which leaves the other uploads at different stages. */
async function createInterruptedUploadsFixture() {
  const server = await deployment.startProcess();
  const { driver, job } = await createJobFixture(server);
  const proofIds = Array.from({ length: CONCURRENT_UPLOAD_COUNT }, () => randomUUID()).sort();
  const uploads = proofIds.map(async (id) => (await postProof(driver, job, { id }).expect(201)).body.id);
  await Promise.any(uploads);
  await server.sendSignal('SIGKILL');

  const acknowledgedIds = (await Promise.allSettled(uploads)).flatMap((result) => result.value ?? []);
  return { driver: await restartServerFor(driver), job, proofIds, acknowledgedIds };
}

test('keeps every acknowledged upload', async () => {
  const { driver, job, acknowledgedIds } = await createInterruptedUploadsFixture();

  expect(await listIntactProofIds(driver, job)).toEqual(expect.arrayContaining(acknowledgedIds));
});

test('stores each upload once when the client retries them all', async () => {
  const { driver, job, proofIds } = await createInterruptedUploadsFixture();

  for (const id of proofIds) await postProof(driver, job, { id }).expect(201);

  expect(await listIntactProofIds(driver, job)).toEqual(proofIds);
});

test('stores the whole file when the client retries a half-sent upload', async () => {
  const server = await deployment.startProcess();
  const { job, ...users } = await createJobFixture(server);
  const fields = { id: randomUUID(), jobId: job.id, type: 'offloading_receipt' };
  await startPartialUpload(server, users.driver, fields);
  await server.sendSignal('SIGKILL');
  const driver = await restartServerFor(users.driver);

  await postProof(driver, job, fields).expect(201);

  expect(await listIntactProofIds(driver, job)).toEqual([fields.id]);
});

test('records each step once when the client retries after a kill within a transaction', async () => {
  const server = await deployment.startProcess();
  const { job, ...users } = await createJobFixture(server);
  const steps = ['accepted', 'en_route_to_load'].map((to) => ({ id: randomUUID(), to }));
  await postStatus(users.driver, job, steps[0].to, steps[0]).expect(200);
  const releaseLock = await lockTable(server, 'statusEvents');
  const interruption = Promise.allSettled([postStatus(users.driver, job, steps[1].to, steps[1])]);
  await waitForBlockedQuery(server);
  await server.sendSignal('SIGKILL');
  await Promise.all([interruption, releaseLock()]);
  const driver = await restartServerFor(users.driver);

  for (const step of steps) await postStatus(driver, job, step.to, step).expect(200);

  const { events } = await fetchJob(driver, job);
  expect(events.filter((event) => event.byUserId === driver.id)).toMatchObject(steps);
});
