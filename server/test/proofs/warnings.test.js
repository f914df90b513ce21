import { describe, expect, test } from 'vitest';
import { createTransporterFixture } from '../support/accountFixtures.js';
import { addJob, createJobFixture, fetchJob } from '../support/jobFixtures.js';
import { createReviewFixture, fetchProof, postReview, REJECTION } from '../support/reviewFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

describe('distance from the site', () => {
  // One degree of latitude is 111,195 m.
  test.each([
    [
      { lat: -25.871, lng: 29.23 },
      { siteDistanceM: 111, isFarFromSite: false },
    ],
    [
      { lat: -25.97, lng: 29.23 },
      { siteDistanceM: 11_120, isFarFromSite: true },
    ],
    [
      { type: 'offloading_receipt', lat: -25.87, lng: 29.23 },
      { siteName: 'Dry Bulk Terminal', isFarFromSite: true },
    ],
    [
      { type: 'seal_photo', lat: -28.78, lng: 32.04 },
      { siteName: 'Dry Bulk Terminal', siteDistanceM: 0 },
    ],
    [{}, { siteDistanceM: null, isFarFromSite: false }],
  ])('measures %o as %o', async (proofFields, expectedFields) => {
    const { admin, proof } = await createReviewFixture(server, proofFields);

    expect(await fetchProof(admin, proof)).toMatchObject(expectedFields);
  });
});

test.each([
  [33.83, false],
  [33.829, true],
  [35, false],
  [undefined, false],
])('for %s t delivered of 34 t, hasWeightShortfall is %s', async (weightT, hasWeightShortfall) => {
  const { transporter, job, proof } = await createReviewFixture(server, {
    type: 'offloading_receipt',
    weightT,
  });

  expect(await fetchJob(transporter, job)).toMatchObject({ hasWeightShortfall });
  expect(await fetchProof(transporter, proof)).toMatchObject({ hasWeightShortfall });
});

describe('duplicate files', () => {
  /** Two transporters' jobs whose weighbridge bills are the same file. */
  async function createDuplicateFixture() {
    const fixture = await createJobFixture(server, { status: 'loaded' });
    const otherFixture = await createTransporterFixture(server, fixture.admin, 'Karoo Bulk');
    return {
      ...fixture,
      proof: fixture.job.proofs[0],
      otherJob: await addJob(otherFixture, { status: 'loaded' }),
    };
  }

  test('names the other job to an admin', async () => {
    const { admin, proof, otherJob } = await createDuplicateFixture();

    expect((await fetchProof(admin, proof)).duplicateJobRef).toBe(otherJob.ref);
  });

  test("warns a transporter without another transporter's reference", async () => {
    const { transporter, proof } = await createDuplicateFixture();

    expect(await fetchProof(transporter, proof)).toMatchObject({
      hasDuplicateFile: true,
      duplicateJobRef: null,
    });
  });

  test('flags both jobs', async () => {
    const { admin } = await createDuplicateFixture();

    const { body } = await admin.client.get('/jobs');

    expect(body.items.map((job) => job.hasDuplicateFile)).toEqual([true, true]);
  });

  test('clears the flag of a job whose copy is rejected', async () => {
    const { admin, job, proof } = await createDuplicateFixture();

    await postReview(admin, proof, REJECTION).expect(200);

    expect((await fetchJob(admin, job)).hasDuplicateFile).toBe(false);
  });

  test("clears the flag of the original's job when the copy is rejected", async () => {
    const { admin, job, otherJob } = await createDuplicateFixture();

    await postReview(admin, otherJob.proofs[0], REJECTION).expect(200);

    expect((await fetchJob(admin, job)).hasDuplicateFile).toBe(false);
  });

  test('ignores copies on the same job or in another organisation', async () => {
    await createReviewFixture(server);
    const { admin, proof } = await createReviewFixture(server);

    expect((await fetchProof(admin, proof)).hasDuplicateFile).toBe(false);
  });
});

test('sends a driver no warning', async () => {
  const { driver, job, proof } = await createReviewFixture(server, { lat: -26, lng: 29 });

  const fieldNames = Object.keys({ ...(await fetchJob(driver, job)), ...(await fetchProof(driver, proof)) });

  expect(fieldNames.filter((name) => /duplicate|warning|shortfall|siteDistance|farFrom/i.test(name))).toEqual(
    [],
  );
});

test("returns 404 for another transporter's proof", async () => {
  const { admin, proof } = await createReviewFixture(server);
  const { transporter } = await createTransporterFixture(server, admin, 'Karoo Bulk');

  expect((await transporter.client.get(`/proofs/${proof.id}`)).status).toBe(404);
});
