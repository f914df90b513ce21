import { beforeAll, expect, test } from 'vitest';
import { createUserFixture } from '../support/accountFixtures.js';
import { addMessage, connectToThread } from '../support/chatFixtures.js';
import { terminateListeningConnections } from '../support/databaseFaults.js';
import { addJob, createJobFixture } from '../support/jobFixtures.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { buildPosition, postPositions } from '../support/trackingFixtures.js';
import { useDeployment } from '../support/useDeployment.js';
import { waitUntil } from '../support/waitUntil.js';

// The most frequent scheduled task starts at each whole minute.
const SCHEDULE_TIMEOUT_MS = 150_000;

const deployment = useDeployment();
let httpProcess;
let socketProcess;
let startTime;

beforeAll(async () => {
  [httpProcess, socketProcess] = await Promise.all([deployment.startProcess(), deployment.startProcess()]);
  startTime = new Date();
});

function listTaskRuns(taskName) {
  return [httpProcess, socketProcess]
    .flatMap((serverProcess) => serverProcess.listLogEntries('Task completed'))
    .filter(({ task, scheduledAt }) => task === taskName && new Date(scheduledAt) > startTime);
}

test('delivers a message to a socket of the other process', async () => {
  const { transporter, driver, job } = await createJobFixture(httpProcess);
  const delivery = waitForEvent(await connectToThread(socketProcess, driver, job), 'message:new');

  const message = await addMessage(transporter, job);

  expect(await delivery).toEqual(message);
});

test('delivers a position to a socket of the other process', async () => {
  const { transporter, driver, job } = await createJobFixture(httpProcess, { status: 'accepted' });
  const delivery = waitForEvent(await connectSocket(socketProcess, transporter), 'positions:updated');
  const position = buildPosition(httpProcess);

  await postPositions(driver, job, [position]).expect(200);

  expect(await delivery).toMatchObject({ items: [{ jobId: job.id, lastPosition: { at: position.at } }] });
});

test("removes a reassigned driver's socket from the thread in the other process", async () => {
  const { transporter, driver, job } = await createJobFixture(httpProcess);
  const newDriver = await createUserFixture(httpProcess, transporter);
  const remainingJob = await addJob({ transporter, driver });
  const socket = await connectToThread(socketProcess, driver, job);
  await socket.emitWithAck('job:join', { jobId: remainingJob.id });
  const firstDelivery = waitForEvent(socket, 'message:new');

  await transporter.client.post(`/jobs/${job.id}/reassign`).send({ driverId: newDriver.id }).expect(200);
  await addMessage(transporter, job);
  await addMessage(transporter, remainingJob);

  expect(await firstDelivery).toMatchObject({ jobId: remainingJob.id });
});

test("disconnects a deactivated user's socket in the other process", async () => {
  const { transporter, driver } = await createJobFixture(httpProcess);
  const disconnection = waitForEvent(await connectSocket(socketProcess, driver), 'disconnect');

  await transporter.client.post(`/users/${driver.id}/deactivate`).expect(200);

  expect(await disconnection).toBe('io server disconnect');
});

test('closes the sockets of a process that has lost its listening connection', async () => {
  const { driver, job } = await createJobFixture(httpProcess);
  const disconnection = waitForEvent(await connectToThread(socketProcess, driver, job), 'disconnect');

  await terminateListeningConnections(socketProcess);

  expect(await disconnection).toBe('transport close');
});

test('delivers the first message after a socket has reconnected to such a process', async () => {
  const { transporter, driver, job } = await createJobFixture(httpProcess);
  const disconnection = waitForEvent(await connectSocket(socketProcess, driver), 'disconnect');
  await terminateListeningConnections(socketProcess);
  await disconnection;
  const delivery = waitForEvent(await connectToThread(socketProcess, driver, job), 'message:new');

  const message = await addMessage(transporter, job);

  expect(await delivery).toEqual(message);
});

test('runs a scheduled task in only one process', { timeout: SCHEDULE_TIMEOUT_MS }, async () => {
  const { db } = deployment.dependencies;

  const { scheduledAt } = await waitUntil(() => listTaskRuns('refreshRoutes')[0], SCHEDULE_TIMEOUT_MS);
  await waitUntil(
    async () => !(await db('graphileWorker.jobs').where({ taskIdentifier: 'refreshRoutes' }).first('id')),
  );

  expect(listTaskRuns('refreshRoutes').filter((run) => run.scheduledAt === scheduledAt)).toHaveLength(1);
});
