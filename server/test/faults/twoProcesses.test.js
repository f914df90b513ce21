import { beforeAll, expect, test } from 'vitest';
import { createClient, createUserFixture } from '../support/accountFixtures.js';
import { terminateListeningConnections } from '../support/databaseFaults.js';
import { createJobFixture } from '../support/jobFixtures.js';
import { addMessage, connectToThread, isReceivingMessages } from '../support/messageFixtures.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { buildPosition, fetchRoute, postPositions } from '../support/trackingFixtures.js';
import { useDeployment } from '../support/useDeployment.js';

const deployment = useDeployment();
let httpProcess;
let socketProcess;

beforeAll(async () => {
  [httpProcess, socketProcess] = await Promise.all([deployment.startProcess(), deployment.startProcess()]);
});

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

test('stores the positions of a job that alternate between the processes', async () => {
  const { driver, job } = await createJobFixture(httpProcess, { status: 'accepted' });
  const clients = [httpProcess, socketProcess].map((server) => createClient(server, driver.token));

  for (const client of [...clients, ...clients]) {
    await postPositions({ client }, job, [buildPosition(httpProcess)]).expect(200);
  }

  expect((await fetchRoute(driver, job)).positionCount).toBe(4);
});

test("removes a reassigned driver's socket from the thread in the other process", async () => {
  const { transporter, driver, job } = await createJobFixture(httpProcess);
  const newDriver = await createUserFixture(httpProcess, transporter);
  const socket = await connectToThread(socketProcess, driver, job);

  await transporter.client.post(`/jobs/${job.id}/reassign`).send({ driverId: newDriver.id }).expect(200);

  expect(await isReceivingMessages(socket, { transporter, driver, job })).toBe(false);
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
