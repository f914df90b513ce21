import { beforeAll, describe, expect, test } from 'vitest';
import { createOrganisationFixture } from '../support/accountFixtures.js';
import { addJob, postProof } from '../support/jobFixtures.js';
import { postReview, REJECTION } from '../support/reviewFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

describe('job filters', () => {
  const jobs = {};
  let users;

  beforeAll(async () => {
    users = await createOrganisationFixture(server);
    await addJob(users, { status: 'delivered' });
    jobs.rejected = await addJob(users, { status: 'loaded' });
    await postReview(users.admin, jobs.rejected.proofs[0], REJECTION).expect(200);
    jobs.overweight = await addJob(users, { status: 'loaded', plannedWeightT: 20 });
    jobs.short = await addJob(users, { status: 'delivered' });
    await postProof(users.driver, jobs.short, { type: 'offloading_receipt', weightT: 33 }).expect(201);
  });

  test.each([
    ['rejected_proof', ['rejected']],
    ['weight_warning', ['short', 'overweight']],
  ])('lists the jobs of filter "%s"', async (filter, expectedNames) => {
    const { body } = await users.transporter.client.get('/jobs').query({ filter });

    expect(body.items.map((job) => job.id)).toEqual(expectedNames.map((name) => jobs[name].id));
  });

  test.each([
    [undefined, { rejected_proof: 1, weight_warning: 2 }],
    ['in_progress', { rejected_proof: 1, weight_warning: 1 }],
    ['completed', { rejected_proof: 0, weight_warning: 1 }],
  ])('counts each filter in segment %s', async (segment, expectedCounts) => {
    const { body } = await users.admin.client.get('/job-counts').query({ segment });

    expect(body.filterCounts).toMatchObject(expectedCounts);
  });

  test('returns 403 when a driver filters', async () => {
    const response = await users.driver.client.get('/jobs').query({ filter: 'weight_warning' });

    expect(response.status).toBe(403);
  });

  test('gives a driver no filter counts', async () => {
    const { body } = await users.driver.client.get('/job-counts').expect(200);

    expect(body).not.toHaveProperty('filterCounts');
  });
});
