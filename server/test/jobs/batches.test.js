import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import {
  createOrganisationFixture,
  createTransporterFixture,
  createUserFixture,
} from '../support/accountFixtures.js';
import { buildJobInput, fetchJob } from '../support/jobFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

function buildBatch(drivers) {
  const { driverId, vehicleReg, ...sharedInput } = buildJobInput(drivers[0]);
  const assignments = drivers.map((driver, index) => ({
    id: randomUUID(),
    driverId: driver.id,
    vehicleReg: `truck ${index}`,
  }));
  return { ...sharedInput, assignments };
}

/** The batch has one driver from each of two transporters. */
async function createBatchFixture() {
  const users = await createOrganisationFixture(server);
  const { driver: otherDriver } = await createTransporterFixture(server, users.admin, 'Karoo Bulk');
  return { ...users, otherDriver, batch: buildBatch([users.driver, otherDriver]) };
}

function postBatch(user, batch) {
  return user.client.post('/job-batches').send(batch);
}

async function countJobs(user) {
  return (await user.client.get('/jobs').expect(200)).body.items.length;
}

test('creates one job for each driver', async () => {
  const { admin, driver, otherDriver, batch } = await createBatchFixture();

  const { body } = await postBatch(admin, batch).expect(201);

  expect(await fetchJob(driver, body.items[0])).toMatchObject({ ref: 'J-000001', vehicleReg: 'TRUCK 0' });
  expect(await fetchJob(otherDriver, body.items[1])).toMatchObject({
    ref: 'J-000002',
    vehicleReg: 'TRUCK 1',
  });
});

test('creates each job once for concurrent repeats of a batch', async () => {
  const { admin, batch } = await createBatchFixture();
  const reversedBatch = { ...batch, assignments: batch.assignments.toReversed() };

  await Promise.all([batch, reversedBatch, batch].map((input) => postBatch(admin, input).expect(201)));

  expect(await countJobs(admin)).toBe(2);
});

test('creates no job when one driver belongs to another transporter', async () => {
  const { admin, transporter, batch } = await createBatchFixture();

  await postBatch(transporter, batch).expect(404);

  expect(await countJobs(admin)).toBe(0);
});

test('names the assignment of a deactivated driver', async () => {
  const { admin, otherDriver, batch } = await createBatchFixture();
  await admin.client.post(`/users/${otherDriver.id}/deactivate`).expect(200);

  const { body } = await postBatch(admin, batch).expect(400);

  expect(body.errors[0].path).toBe('assignments.1.driverId');
});

test.each([
  ['a repeated driver', 2, 'assignments.1.driverId'],
  ['more than 100 assignments', 101, 'assignments'],
])('returns 400 for %s', async (description, assignmentCount, expectedPath) => {
  const { admin, driver } = await createOrganisationFixture(server);

  const { body } = await postBatch(admin, buildBatch(Array(assignmentCount).fill(driver))).expect(400);

  expect(body.errors[0].path).toBe(expectedPath);
});

test('returns 403 for a driver', async () => {
  const { driver } = await createOrganisationFixture(server);

  expect((await postBatch(driver, buildBatch([driver]))).status).toBe(403);
});

async function createLargeBatchFixture(driverCount) {
  const { admin, transporter } = await createOrganisationFixture(server);
  const drivers = await Promise.all(
    Array.from({ length: driverCount }, () => createUserFixture(server, transporter)),
  );
  return { admin, drivers };
}

async function countQueries(request) {
  const { db } = server.dependencies;
  const listener = vi.fn();
  db.on('query', listener);
  await request.expect(201);
  db.removeListener('query', listener);
  return listener.mock.calls.filter(([{ sql }]) => /^(insert|with|update)/.test(sql)).length;
}

test('writes a batch of any size with the same number of queries', async () => {
  const { admin, drivers } = await createLargeBatchFixture(5);
  const singleJobQueryCount = await countQueries(postBatch(admin, buildBatch([drivers[0]])));

  const queryCount = await countQueries(postBatch(admin, buildBatch(drivers)));

  expect(singleJobQueryCount).toBeGreaterThan(0);
  expect(queryCount).toBe(singleJobQueryCount);
});

test("opens one transaction at a time for an organisation's concurrent batches", async () => {
  const { admin, drivers } = await createLargeBatchFixture(1);
  const { db } = server.dependencies;
  const statements = [];
  const recordStatement = ({ sql }) => statements.push(sql);
  db.on('query', recordStatement);

  await Promise.all(Array.from({ length: 15 }, () => postBatch(admin, buildBatch(drivers)).expect(201)));

  db.removeListener('query', recordStatement);
  expect(statements.filter((sql) => /^(BEGIN|COMMIT)/.test(sql)).join('')).toBe('BEGIN;COMMIT;'.repeat(15));
});

test('lists the jobs of a batch by reference across pages', async () => {
  const { admin, drivers } = await createLargeBatchFixture(6);
  const { body: batch } = await postBatch(admin, buildBatch(drivers)).expect(201);
  const fetchPage = async (cursor) =>
    (await admin.client.get('/jobs').query({ segment: 'assigned', limit: 3, cursor })).body;

  const firstPage = await fetchPage();
  const secondPage = await fetchPage(firstPage.nextCursor);

  expect([...firstPage.items, ...secondPage.items].map(({ ref }) => ref)).toEqual(
    batch.items.map(({ ref }) => ref),
  );
});
