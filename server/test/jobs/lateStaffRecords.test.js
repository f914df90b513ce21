import { describe, expect, test } from 'vitest';
import { createTransferFixture, postReassignment } from '../support/assignmentFixtures.js';
import { addIssue, postPhoto } from '../support/issueFixtures.js';
import { fetchJob } from '../support/jobFixtures.js';
import { addMessage, connectToThread, fetchMessages, postMessage } from '../support/messageFixtures.js';
import { addBill } from '../support/reviewFixtures.js';
import { getServerTime } from '../support/trackingFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

function getDeviceTime(offsetMinutes) {
  return getServerTime(server, offsetMinutes).toISOString();
}

/** `job` is as it was before the transfer, which has just happened. */
async function createTransferredJobFixture() {
  const fixture = await createTransferFixture(server);
  await postReassignment(fixture.admin, fixture.job, fixture.nextDriver).expect(200);
  return fixture;
}

async function countRecords(user, job) {
  const { proofs, issues } = await fetchJob(user, job);
  return proofs.length + issues.length + (await fetchMessages(user, job)).length;
}

describe.each([
  ['proof', addBill],
  ['issue', addIssue],
  ['message', (user, job, { at, ...fields }) => addMessage(user, job, { sentAt: at, ...fields })],
])("an admin's %s that arrives after a change of transporter", (recordName, addRecord) => {
  test('stays with the transporter that it names, although the device clock is ahead', async () => {
    const { admin, nextTransporter, job } = await createTransferredJobFixture();

    await addRecord(admin, job, { transporterId: job.transporterId, at: getDeviceTime(1) });

    expect(await countRecords(nextTransporter, job)).toBe(0);
  });

  test('reaches the transporter that it names, although the device clock is behind', async () => {
    const { admin, nextTransporter, job } = await createTransferredJobFixture();

    await addRecord(admin, job, { transporterId: nextTransporter.transporterId, at: getDeviceTime(-4) });

    expect(await countRecords(nextTransporter, job)).toBe(1);
  });

  test('stays with the transporter of its device time when it names none', async () => {
    const { admin, nextTransporter, job } = await createTransferredJobFixture();

    await addRecord(admin, job, { at: getDeviceTime(-0.5) });

    expect(await countRecords(nextTransporter, job)).toBe(0);
  });
});

test('a bill for the previous transporter sets no weight', async () => {
  const { admin, job } = await createTransferredJobFixture();

  await addBill(admin, job, { transporterId: job.transporterId });

  expect((await fetchJob(admin, job)).loadedWeightT).toBeNull();
});

test('the next transporter gets 404 for a photo that names the previous one', async () => {
  const { admin, nextTransporter, job } = await createTransferredJobFixture();

  const { body: photo } = await postPhoto(admin, job, { transporterId: job.transporterId }).expect(201);

  expect((await nextTransporter.client.get(`/media/${photo.objectKey}`)).status).toBe(404);
});

test('a message over the socket stays with the transporter that it names', async () => {
  const { admin, job } = await createTransferredJobFixture();
  const { id: jobId, transporterId } = job;
  const socket = await connectToThread(server, admin, job);

  const { data } = await socket.emitWithAck('message:send', { jobId, transporterId, text: 'Hello' });

  expect(data.transporterId).toBe(transporterId);
});

test("a transporter's message that names the previous transporter gets 404", async () => {
  const { nextTransporter, job } = await createTransferredJobFixture();

  const response = await postMessage(nextTransporter, job, { transporterId: job.transporterId });

  expect(response.status).toBe(404);
});
