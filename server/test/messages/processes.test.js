import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { startServer } from '../../src/server.js';
import { createJobFixture } from '../support/jobFixtures.js';
import { addMessage, connectToThread, fetchMessages } from '../support/messageFixtures.js';
import { waitForEvent } from '../support/sockets.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

/** Starts another server on the same database. */
function startPeerServer() {
  const { db, eventPublisher, ...adapters } = server.dependencies;
  return startServer(adapters);
}

test('delivers a message to a socket on another server', async () => {
  const { transporter, driver, job } = await createJobFixture(server);
  const peerServer = await startPeerServer();
  onTestFinished(peerServer.stop);
  const delivery = waitForEvent(await connectToThread(peerServer, driver, job), 'message:new');

  const message = await addMessage(transporter, job);

  expect(await delivery).toEqual(message);
});

test('lists each message once after a server restart during a chat', async () => {
  const { transporter, driver, job } = await createJobFixture(server);
  const replayedPayload = { id: randomUUID(), jobId: job.id, text: 'Before the restart' };
  const stoppedServer = await startPeerServer();
  const firstSocket = await connectToThread(stoppedServer, driver, job);
  await firstSocket.emitWithAck('message:send', replayedPayload);
  await stoppedServer.stop();
  await addMessage(transporter, job, { text: 'During the restart' });

  const restartedServer = await startPeerServer();
  onTestFinished(restartedServer.stop);
  const secondSocket = await connectToThread(restartedServer, driver, job);
  await secondSocket.emitWithAck('message:send', replayedPayload);

  expect(await fetchMessages(driver, job)).toMatchObject([
    { text: 'During the restart' },
    { text: 'Before the restart' },
  ]);
});
