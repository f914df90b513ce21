import dayjs from 'dayjs';
import { describe, expect, test } from 'vitest';
import { buildFieldError } from '../support/fieldErrors.js';
import { createJobFixture, fetchJob, postProof } from '../support/jobFixtures.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

function postRejection(admin, proof, rejectReason = 'Blurred') {
  return admin.client.post(`/proofs/${proof.id}/review`).send({ review: 'rejected', rejectReason });
}

describe('a rejection', () => {
  test('notifies the driver with the reason', async () => {
    const { admin, driver, job } = await createJobFixture(server, { status: 'loaded' });
    const eventPromise = waitForEvent(await connectSocket(server, driver), 'notification:new');

    await postRejection(admin, job.proofs[0], 'Net <weight> & {{ref}} are cut off');

    expect(await eventPromise).toMatchObject({
      kind: 'proof_rejected',
      body: `${job.ref} · Net <weight> & {{ref}} are cut off`,
    });
  });

  test('requires a reason', async () => {
    const { admin, job } = await createJobFixture(server, { status: 'loaded' });

    expect(await postRejection(admin, job.proofs[0], '  ')).toMatchObject(buildFieldError('rejectReason'));
  });

  test('does not move the job backwards', async () => {
    const { admin, driver, job } = await createJobFixture(server, { status: 'loaded' });

    await postRejection(admin, job.proofs[0]).expect(200);

    expect(await fetchJob(driver, job)).toMatchObject({ status: 'loaded', hasRejectedProof: true });
  });

  test('is resolved by a later proof of the same type', async () => {
    const { admin, driver, job } = await createJobFixture(server, { status: 'loaded' });
    await postRejection(admin, job.proofs[0]).expect(200);

    await postProof(driver, job).expect(201);

    expect(await fetchJob(driver, job)).toMatchObject({ hasRejectedProof: false });
  });
});

describe('the weight warning for a planned 34 t', () => {
  test.each([
    [false, 37.4],
    [false, 30.6],
    [true, 37.401],
    [true, 30.599],
  ])('is %s for a loaded %d t', async (hasWeightWarning, weightT) => {
    const { transporter, driver, job } = await createJobFixture(server);

    await postProof(driver, job, { weightT }).expect(201);

    expect(await fetchJob(transporter, job)).toMatchObject({ hasWeightWarning, loadedWeightT: weightT });
  });

  test('is not sent to the driver', async () => {
    const { driver, job } = await createJobFixture(server);

    await postProof(driver, job, { weightT: 20 }).expect(201);

    expect(await fetchJob(driver, job)).not.toHaveProperty('hasWeightWarning');
  });

  test('follows the bill that arrived last, whatever its capture time', async () => {
    const { admin, driver, job } = await createJobFixture(server);
    await postProof(driver, job, { weightT: 34 }).expect(201);

    await postProof(driver, job, { weightT: 20, at: dayjs().subtract(1, 'hour').toISOString() }).expect(201);

    expect(await fetchJob(admin, job)).toMatchObject({ hasWeightWarning: true, loadedWeightT: 20 });
  });

  test('ignores a rejected bill', async () => {
    const { admin, driver, job } = await createJobFixture(server, { status: 'loaded' });
    const { body: proof } = await postProof(driver, job, { weightT: 20 });

    await postRejection(admin, proof).expect(200);

    expect(await fetchJob(admin, job)).toMatchObject({ hasWeightWarning: false, loadedWeightT: 34 });
  });

  test('follows a change of the planned weight', async () => {
    const { admin, driver, job } = await createJobFixture(server);
    await postProof(driver, job, { weightT: 34 }).expect(201);

    const { body } = await admin.client.patch(`/jobs/${job.id}`).send({ plannedWeightT: 20 });

    expect(body.hasWeightWarning).toBe(true);
  });
});
