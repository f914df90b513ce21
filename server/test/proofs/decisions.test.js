import { describe, expect, test } from 'vitest';
import { createUserFixture } from '../support/accountFixtures.js';
import { fetchJob } from '../support/jobFixtures.js';
import { createReviewFixture, postReview, REJECTION } from '../support/reviewFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

async function listNotifiedReasons(driver) {
  const rows = await server.dependencies
    .db('notifications')
    .where({ userId: driver.id, kind: 'proof_rejected' });
  return rows.map((row) => row.parameters.reason);
}

describe('weight corrections', () => {
  test("keeps the uploader's weight through two corrections", async () => {
    const { admin, proof } = await createReviewFixture(server, { weightT: 43.18 });
    await postReview(admin, proof, { weightT: 34.81 });

    const { body } = await postReview(admin, proof, { weightT: 34.18 });

    expect(body).toMatchObject({ weightT: 34.18, originalWeightT: 43.18, weightEditedByName: admin.name });
  });

  test('gives the job the weight that a reviewer adds to a receipt', async () => {
    const { admin, job, proof } = await createReviewFixture(server, {
      type: 'offloading_receipt',
      weightT: undefined,
    });

    await postReview(admin, proof, { weightT: 33.96 });

    expect((await fetchJob(admin, job)).deliveredWeightT).toBe(33.96);
  });

  test('removes the correction when the original weight is restored', async () => {
    const { admin, proof } = await createReviewFixture(server);
    await postReview(admin, proof, { weightT: 30 });

    const { body } = await postReview(admin, proof, { review: 'pending', weightT: proof.weightT });

    expect(body).toMatchObject({ weightT: 34, originalWeightT: null, weightEditedBy: null });
  });

  test('keeps the reviewer of an accepted proof that another admin corrects', async () => {
    const { admin, proof } = await createReviewFixture(server);
    const otherAdmin = await createUserFixture(server, admin, { role: 'admin', name: 'Pieter Smit' });
    await postReview(admin, proof);

    const { body } = await postReview(otherAdmin, proof, { weightT: 34.18 });

    expect(body).toMatchObject({ reviewedByName: admin.name, weightEditedByName: 'Pieter Smit' });
  });

  test.each([null, 0, 34_180])('returns 400 for weightT %s on a weighbridge bill', async (weightT) => {
    const { admin, proof } = await createReviewFixture(server);

    const { body } = await postReview(admin, proof, { weightT }).expect(400);

    expect(body.errors[0].path).toBe('weightT');
  });
});

describe('undo', () => {
  test('clears the reviewer', async () => {
    const { admin, proof } = await createReviewFixture(server);
    await postReview(admin, proof);

    const { body } = await postReview(admin, proof, { review: 'pending', expectedReview: 'accepted' });

    expect(body).toMatchObject({ review: 'pending', reviewedByName: null, reviewedAt: null });
  });

  test('withdraws only the notification of the undone rejection', async () => {
    const { admin, driver, job, proof } = await createReviewFixture(server);
    await postReview(admin, job.proofs[0], { ...REJECTION, rejectReason: 'Blurred' });
    await postReview(admin, proof, REJECTION);

    await postReview(admin, proof, { review: 'pending' });

    expect(await listNotifiedReasons(driver)).toEqual(['Blurred']);
  });
});

describe('expectedReview', () => {
  test('lets one of two concurrent reviewers decide', async () => {
    const { admin, proof } = await createReviewFixture(server);
    const otherAdmin = await createUserFixture(server, admin, { role: 'admin' });

    const responses = await Promise.all(
      [admin, otherAdmin].map((user) => postReview(user, proof, { expectedReview: 'pending' })),
    );

    expect(responses.map(({ body }) => body.code ?? body.review).sort()).toEqual([
      'accepted',
      'proof_already_reviewed',
    ]);
  });

  test("gives a reviewer's repeated request no second effect", async () => {
    const { admin, driver, proof } = await createReviewFixture(server);
    const input = { ...REJECTION, expectedReview: 'pending' };
    await postReview(admin, proof, input);

    const { body } = await postReview(admin, proof, input).expect(200);

    expect(body.reviewedByName).toBe(admin.name);
    expect(await listNotifiedReasons(driver)).toEqual([REJECTION.rejectReason]);
  });
});
