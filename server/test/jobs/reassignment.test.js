import { expect, test } from 'vitest';
import { createTransporterFixture, createUserFixture } from '../support/accountFixtures.js';
import { createJobFixture, fetchJob, postProof, postStatus } from '../support/jobFixtures.js';
import { fetchNotifications } from '../support/notificationFixtures.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

async function createReassignmentFixture(status) {
  const fixture = await createJobFixture(server, { status });
  return {
    ...fixture,
    newDriver: await createUserFixture(server, fixture.transporter, { name: 'Thabo Nkosi' }),
  };
}

function postReassignment({ admin, job, newDriver }, fields) {
  return admin.client.post(`/jobs/${job.id}/reassign`).send({ driverId: newDriver.id, ...fields });
}

test('gives the new driver the job with its status and proofs', async () => {
  const fixture = await createReassignmentFixture('loaded');

  await postReassignment(fixture).expect(200);

  expect(await fetchJob(fixture.newDriver, fixture.job)).toMatchObject({
    status: 'loaded',
    proofs: [{ type: 'weighbridge_bill' }],
  });
});

test('changes the vehicle when one is given', async () => {
  const { body } = await postReassignment(await createReassignmentFixture(), { vehicleReg: 'hb17lm mp' });

  expect(body.vehicleReg).toBe('HB17LM MP');
});

test.each([
  ['HB17LM MP', 1],
  ['kx42rt mp', 0],
])('for the same driver and vehicleReg "%s" sends %i notifications', async (vehicleReg, expectedCount) => {
  const { admin, driver, job } = await createJobFixture(server);

  await postReassignment({ admin, job, newDriver: driver }, { vehicleReg }).expect(200);

  expect(await fetchNotifications(driver, 'job_changed')).toHaveLength(expectedCount);
});

test('adds one timeline event for a repeated request', async () => {
  const fixture = await createReassignmentFixture();
  await postReassignment(fixture).expect(200);

  const { body } = await postReassignment(fixture);

  expect(body.events).toMatchObject([{ from: 'assigned', to: 'assigned', newDriverName: 'Thabo Nkosi' }]);
});

test.each([
  ['driver', 'job_changed'],
  ['newDriver', 'assigned'],
])('notifies the %s with kind "%s"', async (recipient, kind) => {
  const fixture = await createReassignmentFixture();
  const eventPromise = waitForEvent(await connectSocket(server, fixture[recipient]), 'notification:new');

  await postReassignment(fixture);

  expect(await eventPromise).toMatchObject({ kind });
});

test.each([
  ['the job', ({ driver, job }) => driver.client.get(`/jobs/${job.id}`)],
  ['a step', ({ driver, job }) => postStatus(driver, job, 'en_route_to_offload')],
  ['an upload', ({ driver, job }) => postProof(driver, job)],
  ['their own proof file', ({ driver, job }) => driver.client.get(`/media/${job.proofs[0].objectKey}`)],
])('returns 404 to the previous driver for %s', async (description, sendRequest) => {
  const fixture = await createReassignmentFixture('loaded');

  await postReassignment(fixture).expect(200);

  expect(await sendRequest(fixture)).toMatchObject({ status: 404, body: { code: 'not_found' } });
});

test.each([
  ['accepted', { status: 200, body: { transporterName: 'Karoo Bulk' } }],
  ['en_route_to_load', { status: 409, body: { code: 'transporter_mismatch' } }],
])('answers a change of transporter at status "%s" with %j', async (status, expectedResponse) => {
  const { admin, job } = await createJobFixture(server, { status });
  const { driver: newDriver } = await createTransporterFixture(server, admin, 'Karoo Bulk');

  expect(await postReassignment({ admin, job, newDriver })).toMatchObject(expectedResponse);
});

test.each(['delivered', 'cancelled'])('returns 409 at status "%s"', async (status) => {
  const response = await postReassignment(await createReassignmentFixture(status));

  expect(response).toMatchObject({ status: 409, body: { code: 'job_not_editable' } });
});
