import { describe, expect, onTestFinished, test } from 'vitest';
import { startServer } from '../../src/server.js';
import { createTransporterFixture } from '../support/accountFixtures.js';
import { addJob, createJobFixture } from '../support/jobFixtures.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { buildPosition, postPositions } from '../support/trackingFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

/** Sends a position and resolves with the `items` of the next event on `socket`. */
async function reportPosition({ driver, job }, socket) {
  const nextEvent = waitForEvent(socket, 'positions:updated');
  await postPositions(driver, job, [buildPosition(server)]).expect(200);
  return (await nextEvent).items;
}

describe('positions:updated', () => {
  test.each(['admin', 'transporter', 'driver'])("reaches the job's %s", async (role) => {
    const fixture = await createJobFixture(server, { status: 'accepted' });

    const items = await reportPosition(fixture, await connectSocket(server, fixture[role]));

    expect(items).toMatchObject([
      {
        jobId: fixture.job.id,
        lastPosition: { lng: 29.23 },
        etaAt: expect.any(String),
        remainingKm: 120,
        isLate: false,
      },
    ]);
  });

  test('does not reach another transporter', async () => {
    const fixture = await createJobFixture(server, { status: 'accepted' });
    const otherFixture = await createTransporterFixture(server, fixture.admin, 'Karoo Carriers');
    const otherJob = await addJob(otherFixture, { status: 'accepted' });
    const otherSocket = await connectSocket(server, otherFixture.transporter);
    const receivedItems = [];
    otherSocket.on('positions:updated', ({ items }) => receivedItems.push(...items));

    await reportPosition(fixture, await connectSocket(server, fixture.admin));
    await reportPosition({ ...otherFixture, job: otherJob }, otherSocket);

    expect(receivedItems.map(({ jobId }) => jobId)).toEqual([otherJob.id]);
  });

  test('reaches a socket of another server on the same database', async () => {
    const { config, logger, clock, smsGateway } = server.dependencies;
    const otherServer = await startServer({ config, logger, clock, smsGateway });
    onTestFinished(() => otherServer.stop());
    const fixture = await createJobFixture(server, { status: 'accepted' });

    const items = await reportPosition(fixture, await connectSocket(otherServer, fixture.admin));

    expect(items).toMatchObject([{ jobId: fixture.job.id }]);
  });
});
