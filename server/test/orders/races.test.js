import { expect, test } from 'vitest';
import { lockJob } from '../../src/repositories/jobs/jobs.js';
import { createUserFixture } from '../support/accountFixtures.js';
import { postProof } from '../support/jobFixtures.js';
import { addLoad, createOrderFixture, postStatement } from '../support/orderFixtures.js';
import { postReview } from '../support/reviewFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

async function countBlockedQueries() {
  const { rows } = await server.dependencies.db.raw(
    "select count(*) from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
  );
  return rows[0].count;
}

/** Holds the lock of `job` until each of `requests` waits for it, so that they overlap and get it in that order. */
async function raceForJob(job, requests) {
  const responses = [];
  await server.dependencies.db.transaction(async (transaction) => {
    await lockJob(transaction, job.id);
    for (const request of requests) {
      responses.push(request.then((response) => response));
      await expect.poll(countBlockedQueries, { interval: 10, timeout: 5000 }).toBe(responses.length);
    }
  });
  return Promise.all(responses);
}

test('closes one statement when two admins close at once', async () => {
  const fixture = await createOrderFixture(server);
  const otherAdmin = await createUserFixture(server, fixture.admin, { role: 'admin' });
  await addLoad(fixture);

  const responses = await Promise.all(
    [fixture.admin, otherAdmin].map((admin) => postStatement({ ...fixture, admin }, '13940.00')),
  );

  expect(responses.map(({ body }) => body.code ?? body.ref).sort()).toEqual([
    'S-000001',
    'statement_changed',
  ]);
});

test('refuses a close that waited for a weight correction', async () => {
  const fixture = await createOrderFixture(server);
  const load = await addLoad(fixture);

  const responses = await raceForJob(load, [
    postReview(fixture.admin, load.receipt, { weightT: 30 }),
    postStatement(fixture, '13940.00'),
  ]);

  expect(responses).toMatchObject([{ status: 200 }, { body: { code: 'statement_changed' } }]);
});

test('refuses a weight correction that waited for a close', async () => {
  const fixture = await createOrderFixture(server);
  const load = await addLoad(fixture);

  const responses = await raceForJob(load, [
    postStatement(fixture, '13940.00'),
    postReview(fixture.admin, load.receipt, { weightT: 30 }),
  ]);

  expect(responses).toMatchObject([{ status: 201 }, { body: { code: 'statement_closed' } }]);
});

test('counts nothing of an upload that waited for a close', async () => {
  const fixture = await createOrderFixture(server);
  const load = await addLoad(fixture);

  const responses = await raceForJob(load, [
    postStatement(fixture, '13940.00'),
    postProof(fixture.driver, load),
  ]);

  expect(responses).toMatchObject([{ status: 201 }, { body: { isAfterStatement: true } }]);
});
