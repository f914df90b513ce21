import { expect, test } from 'vitest';
import { fetchCurrentReport } from '../support/deliveryFixtures.js';
import { createJobFixture, fetchJob } from '../support/jobFixtures.js';
import {
  addReceipt,
  createReviewFixture,
  fetchProof,
  postReview,
  REJECTION,
} from '../support/reviewFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

async function createTwoReceiptFixture() {
  const fixture = await createJobFixture(server, { status: 'at_offloading' });
  const firstReceipt = await addReceipt(fixture.driver, fixture.job, { weightT: 30 });
  return {
    ...fixture,
    firstReceipt,
    secondReceipt: await addReceipt(fixture.driver, fixture.job, { weightT: 34.1 }),
  };
}

test("a correction of the accepted receipt changes the job's weight", async () => {
  const { admin, job, firstReceipt } = await createTwoReceiptFixture();

  await postReview(admin, firstReceipt, { weightT: 30.5 }).expect(200);

  expect((await fetchJob(admin, job)).deliveredWeightT).toBe(30.5);
});

test('a proof lists the others of its type, with the one that counts', async () => {
  const { admin, firstReceipt, secondReceipt } = await createTwoReceiptFixture();

  await postReview(admin, firstReceipt).expect(200);

  expect(await fetchProof(admin, secondReceipt)).toMatchObject({
    isCounted: false,
    relatedProofs: [{ id: firstReceipt.id, isCounted: true }],
  });
});

test.each([
  [undefined, true],
  [false, false],
])(
  'rejecting the first of two with isReplacementRequired %s sets the flags to %s',
  async (isReplacementRequired, isFlagged) => {
    const { admin, job, firstReceipt } = await createTwoReceiptFixture();

    await postReview(admin, firstReceipt, { ...REJECTION, isReplacementRequired }).expect(200);

    expect(await fetchJob(admin, job)).toMatchObject({
      hasRejectedProof: isFlagged,
      proofs: [{}, { isAwaitingReplacement: isFlagged }, {}],
    });
  },
);

test('a weight correction does not undo the replacement of a rejected proof', async () => {
  const { admin, driver, job, firstReceipt } = await createTwoReceiptFixture();
  await postReview(admin, firstReceipt, REJECTION).expect(200);
  await addReceipt(driver, job);

  const { body } = await postReview(admin, firstReceipt, { ...REJECTION, weightT: 31 });

  expect(body.isAwaitingReplacement).toBe(false);
});

test('a delivery above the load matches the filter "weight_warning"', async () => {
  const { transporter, job } = await createReviewFixture(server, { type: 'offloading_receipt', weightT: 43 });

  const { body } = await transporter.client.get('/jobs').query({ filter: 'weight_warning' });

  expect(body.items).toMatchObject([{ id: job.id, hasWeightSurplus: true }]);
});

test('a delivery whose only receipt is rejected with no replacement does not count as having accepted proof', async () => {
  const { admin, job } = await createJobFixture(server, { status: 'delivered' });
  const [bill, receipt] = job.proofs;
  await postReview(admin, bill).expect(200);

  await postReview(admin, receipt, { ...REJECTION, isReplacementRequired: false }).expect(200);

  expect(await fetchCurrentReport(admin)).toMatchObject({ jobCount: 1, acceptedProofCount: 0 });
});
