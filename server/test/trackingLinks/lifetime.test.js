import { expect, test } from 'vitest';
import { createUserFixture } from '../support/accountFixtures.js';
import { createTransferFixture, postReassignment } from '../support/assignmentFixtures.js';
import { findColumnsContaining } from '../support/databaseSearch.js';
import { createJobFixture } from '../support/jobFixtures.js';
import { MINUTE_MS } from '../support/trackingFixtures.js';
import {
  createSharedJobFixture,
  fetchPageText,
  requestPage,
  revokeLink,
  shareJob,
} from '../support/trackingLinkFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const DAY_MS = 24 * 60 * MINUTE_MS;

const server = useTestServer();

test('serves an HTML page without a session', async () => {
  const { path } = await createSharedJobFixture(server);

  const response = await requestPage(server, path);

  expect(response).toMatchObject({ status: 200, type: 'text/html' });
});

test('gives the same link to users who share concurrently', async () => {
  const { admin, transporter, job } = await createJobFixture(server);

  const paths = await Promise.all([admin, transporter, admin].map((user) => shareJob(user, job)));

  expect(new Set(paths).size).toBe(1);
});

test('stores no token', async () => {
  const { path } = await createSharedJobFixture(server);

  expect(await findColumnsContaining(server, path.split('/').at(-1))).toEqual([]);
});

test('serves the "ended" page for a revoked link', async () => {
  const { admin, job, path } = await createSharedJobFixture(server);

  await revokeLink(admin, job);

  const { text } = await requestPage(server, path).expect(404);
  expect(text).toContain('This link has ended');
});

test('does not revive a revoked link when the job is shared again', async () => {
  const { admin, job, path } = await createSharedJobFixture(server);
  await revokeLink(admin, job);

  const newPath = await shareJob(admin, job);

  expect((await requestPage(server, path)).status).toBe(404);
  expect((await requestPage(server, newPath)).status).toBe(200);
});

test('ends at a change of transporter', async () => {
  const { transporter, job, transferJob } = await createTransferFixture(server);
  const path = await shareJob(transporter, job);

  await transferJob();

  expect((await requestPage(server, path)).status).toBe(404);
});

test('stays ended when the job returns to its first transporter', async () => {
  const { admin, transporter, driver, job, transferJob } = await createTransferFixture(server);
  const path = await shareJob(transporter, job);
  await transferJob();

  await postReassignment(admin, job, driver).expect(200);

  expect((await requestPage(server, path)).status).toBe(404);
});

test('continues after a change of driver within the transporter', async () => {
  const { transporter, job, path } = await createSharedJobFixture(server);
  const reliefDriver = await createUserFixture(server, transporter);

  await postReassignment(transporter, job, reliefDriver, { vehicleReg: 'JC80PW NW' }).expect(200);

  expect(await fetchPageText(server, path)).toContain('JC80PW NW');
});

test.each([
  ['delivered', 13.99, 200],
  ['delivered', 14, 404],
  ['cancelled', 14, 404],
  ['loaded', 30, 200],
])('responds for a job that has been "%s" for %d days with %d', async (status, dayCount, expectedStatus) => {
  const { path } = await createSharedJobFixture(server, { status });

  server.dependencies.clock.advanceTime(dayCount * DAY_MS);

  expect((await requestPage(server, path)).status).toBe(expectedStatus);
});

test('returns 409 for a new link 14 days after the job', async () => {
  const { admin, job } = await createJobFixture(server, { status: 'cancelled' });
  server.dependencies.clock.advanceTime(14 * DAY_MS);

  const response = await admin.client.post(`/jobs/${job.id}/tracking-link`);

  expect(response).toMatchObject({ status: 409, body: { code: 'tracking_expired' } });
});

test.each(['/track', '/track/0123abcd', '/track/%E0%A4', '/track/%00', '/track/a/b/c'])(
  'serves the "ended" page for %s',
  async (path) => {
    const { text } = await requestPage(server, path).expect(404);

    expect(text).toContain('This link has ended');
  },
);
