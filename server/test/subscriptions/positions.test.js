import { expect, test } from 'vitest';
import { createTransporterFixture } from '../support/accountFixtures.js';
import { addJob, createJobFixture } from '../support/jobFixtures.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { buildPosition, postPositions } from '../support/trackingFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

async function subscribeToJobs(socket, jobs) {
  const jobIds = jobs && jobs.map((job) => job.id);
  expect(await socket.emitWithAck('positions:subscribe', { jobIds })).toEqual({ data: {} });
}

/** Two jobs in progress, of two transporters in one organisation. */
async function createTwoJobFixture() {
  const first = await createJobFixture(server, { status: 'accepted' });
  const users = await createTransporterFixture(server, first.admin, 'Karoo Carriers');
  return {
    admin: first.admin,
    first,
    second: { ...users, job: await addJob(users, { status: 'accepted' }) },
  };
}

/** Sends a position for both jobs, and resolves with the job IDs that `socket` has received after their broadcast. */
async function listReceivedJobIds({ admin, first, second }, socket) {
  const jobIds = [];
  socket.on('positions:updated', ({ items }) => jobIds.push(...items.map(({ jobId }) => jobId)));
  const unfilteredSocket = await connectSocket(server, admin);
  for (const { driver, job } of [first, second]) {
    const broadcast = waitForEvent(unfilteredSocket, 'positions:updated');
    await postPositions(driver, job, [buildPosition(server)]).expect(200);
    await broadcast;
  }
  // An acknowledgement follows the events that were already emitted to this socket.
  await socket.emitWithAck('job:leave', { jobId: first.job.id });
  return jobIds;
}

test('sends only the subscribed job', async () => {
  const fixture = await createTwoJobFixture();
  const socket = await connectSocket(server, fixture.admin);

  await subscribeToJobs(socket, [fixture.second.job]);

  expect(await listReceivedJobIds(fixture, socket)).toEqual([fixture.second.job.id]);
});

test('sends a subscribed job when no socket is unfiltered', async () => {
  const { admin, driver, job } = await createJobFixture(server, { status: 'accepted' });
  const socket = await connectSocket(server, admin);
  await subscribeToJobs(socket, [job]);
  const broadcast = waitForEvent(socket, 'positions:updated');

  await postPositions(driver, job, [buildPosition(server)]).expect(200);

  expect((await broadcast).items).toMatchObject([{ jobId: job.id }]);
});

test.each([
  { jobs: [], expectedCount: 0 },
  { jobs: null, expectedCount: 2 },
])('sends $expectedCount jobs after $jobs replaces a subscription', async ({ jobs, expectedCount }) => {
  const fixture = await createTwoJobFixture();
  const socket = await connectSocket(server, fixture.admin);
  await subscribeToJobs(socket, [fixture.first.job]);

  await subscribeToJobs(socket, jobs);

  expect(await listReceivedJobIds(fixture, socket)).toHaveLength(expectedCount);
});

test("does not send another transporter's subscribed job", async () => {
  const fixture = await createTwoJobFixture();
  const socket = await connectSocket(server, fixture.first.transporter);

  await subscribeToJobs(socket, [fixture.first.job, fixture.second.job]);

  expect(await listReceivedJobIds(fixture, socket)).toEqual([fixture.first.job.id]);
});
