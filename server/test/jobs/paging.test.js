import dayjs from 'dayjs';
import { expect, test } from 'vitest';
import { createAdminFixture, createOrganisationFixture } from '../support/accountFixtures.js';
import { buildFieldError } from '../support/fieldErrors.js';
import { addJob, buildSite, postStatus } from '../support/jobFixtures.js';
import { fetchAllPages } from '../support/pages.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();
const START_TIME = dayjs();

function addJobsByPickup(accounts, pickupHours) {
  return Promise.all(
    pickupHours.map((hours) =>
      addJob(accounts, { loading: buildSite({ windowStart: START_TIME.add(hours, 'hour').toISOString() }) }),
    ),
  );
}

function encodeCursor(sortValue) {
  return Buffer.from(`00000000-0000-0000-0000-000000000000 ${sortValue}`).toString('base64url');
}

test.each([
  ['assigned', ['assigned']],
  ['in_progress', ['accepted', 'at_offloading']],
  ['completed', ['cancelled', 'delivered']],
])('segment "%s" holds the statuses %j', async (segment, expectedStatuses) => {
  const accounts = await createOrganisationFixture(server);
  const statuses = ['assigned', 'accepted', 'at_offloading', 'delivered', 'cancelled'];
  await Promise.all(statuses.map((status) => addJob(accounts, { status })));

  const jobs = await fetchAllPages(accounts.driver, '/jobs', { segment });

  expect(jobs.map((job) => job.status).sort()).toEqual(expectedStatuses);
});

test('sorts open jobs by pickup time', async () => {
  const accounts = await createOrganisationFixture(server);
  const [third, first, second] = await addJobsByPickup(accounts, [3, 1, 2]);

  const jobs = await fetchAllPages(accounts.driver, '/jobs', { segment: 'assigned', limit: 2 });

  expect(jobs.map((job) => job.id)).toEqual([first.id, second.id, third.id]);
});

test('sorts completed jobs newest first', async () => {
  const accounts = await createOrganisationFixture(server);
  const olderJob = await addJob(accounts, { status: 'cancelled' });
  const newerJob = await addJob(accounts, { status: 'cancelled' });

  const jobs = await fetchAllPages(accounts.driver, '/jobs', { segment: 'completed', limit: 1 });

  expect(jobs.map((job) => job.id)).toEqual([newerJob.id, olderJob.id]);
});

test('returns each job once when pickup times are equal', async () => {
  const accounts = await createOrganisationFixture(server);
  const createdJobs = await addJobsByPickup(accounts, [1, 1, 1, 1, 1]);

  const jobs = await fetchAllPages(accounts.admin, '/jobs', { segment: 'assigned', limit: 2 });

  expect(jobs.map((job) => job.ref)).toEqual(createdJobs.map((job) => job.ref).sort());
});

test('skips no job when one leaves the segment between pages', async () => {
  const { driver, transporter } = await createOrganisationFixture(server);
  const [first, second] = await addJobsByPickup({ driver, transporter }, [1, 2]);
  const { body: firstPage } = await driver.client.get('/jobs').query({ segment: 'assigned', limit: 1 });
  await postStatus(driver, first, 'accepted').expect(200);

  const { body } = await driver.client
    .get('/jobs')
    .query({ segment: 'assigned', cursor: firstPage.nextCursor });

  expect(body).toMatchObject({ items: [{ id: second.id }], nextCursor: null });
});

test('counts the jobs of the open segments', async () => {
  const accounts = await createOrganisationFixture(server);
  await Promise.all(
    ['assigned', 'assigned', 'accepted', 'cancelled'].map((status) => addJob(accounts, { status })),
  );

  const { body } = await accounts.driver.client.get('/job-counts');

  expect(body).toMatchObject({ assignedCount: 2, inProgressCount: 1 });
});

test.each([
  ['segment', 'open'],
  ['limit', 0],
  ['limit', 201],
  ['limit', 'ten'],
  ['driverId', '42'],
  ['cursor', 'not-a-cursor'],
  ['cursor', encodeCursor('Sipho')],
])('refuses %s "%s"', async (path, value) => {
  const admin = await createAdminFixture(server);

  expect(await admin.client.get('/jobs').query({ [path]: value })).toMatchObject(buildFieldError(path));
});
