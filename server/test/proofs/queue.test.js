import dayjs from 'dayjs';
import { expect, test } from 'vitest';
import { createAdminFixture } from '../support/accountFixtures.js';
import { createReviewFixture, postReview } from '../support/reviewFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

function getQueue(user, page) {
  return user.client.get('/proofs').query({ review: 'pending', ...page });
}

test('pages the pending proofs by capture time, oldest first', async () => {
  const { admin, job, proof } = await createReviewFixture(server, {
    at: dayjs().subtract(1, 'day').toISOString(),
  });

  const { body: firstPage } = await getQueue(admin, { limit: 1 });
  const { body: secondPage } = await getQueue(admin, { limit: 1, cursor: firstPage.nextCursor });

  expect(firstPage).toMatchObject({ items: [{ id: proof.id }], pendingCount: 2 });
  expect(secondPage).toMatchObject({ items: [{ id: job.proofs[0].id }], nextCursor: null });
});

test("gives each item its job's figures", async () => {
  const { admin, driver, job } = await createReviewFixture(server, { weightT: 35 });

  const { body } = await getQueue(admin);

  expect(body.items[1]).toMatchObject({
    jobRef: job.ref,
    driverName: driver.name,
    plannedWeightT: 34,
    loadedWeightT: 35,
  });
});

test('omits a reviewed proof', async () => {
  const { admin, job, proof } = await createReviewFixture(server);
  await postReview(admin, proof).expect(200);

  expect((await getQueue(admin)).body).toMatchObject({ items: [{ id: job.proofs[0].id }], pendingCount: 1 });
});

test("omits another organisation's proofs", async () => {
  await createReviewFixture(server);

  expect((await getQueue(await createAdminFixture(server))).body).toMatchObject({
    items: [],
    pendingCount: 0,
  });
});

test.each(['transporter', 'driver'])('returns 403 for a %s', async (role) => {
  const fixture = await createReviewFixture(server);

  expect((await getQueue(fixture[role])).status).toBe(403);
});
