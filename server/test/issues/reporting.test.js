import { randomUUID } from 'node:crypto';
import dayjs from 'dayjs';
import { describe, expect, test } from 'vitest';
import { createTransporterFixture, createUserFixture } from '../support/accountFixtures.js';
import { addIssue, createIssueFixture, postIssue } from '../support/issueFixtures.js';
import { addJob, createJobFixture, fetchJob } from '../support/jobFixtures.js';
import { fetchNotifications } from '../support/notificationFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

function replayIssueConcurrently(driver, job) {
  const id = randomUUID();
  return Promise.all(Array.from({ length: 5 }, () => addIssue(driver, job, { id })));
}

describe('reporting', () => {
  test('lists an issue on its job as open, with the location and device time', async () => {
    const at = dayjs().subtract(2, 'hour').toISOString();
    const { transporter, job } = await createIssueFixture(server, { lat: -25.9, lng: 29.2, at });

    const { issues } = await fetchJob(transporter, job);

    expect(issues).toMatchObject([{ status: 'open', lat: -25.9, lng: 29.2, createdAt: at }]);
  });

  test.each(['cancelled', 'delivered'])('accepts an issue on a %s job', async (status) => {
    const { driver, job } = await createJobFixture(server, { status });

    const response = await postIssue(driver, job);

    expect(response.status).toBe(201);
  });

  test('stores one issue for concurrent replays', async () => {
    const { driver, job } = await createJobFixture(server);

    await replayIssueConcurrently(driver, job);

    expect((await fetchJob(driver, job)).issues).toHaveLength(1);
  });

  test("returns 409 for the ID of another job's issue", async () => {
    const fixture = await createIssueFixture(server);

    const response = await postIssue(fixture.driver, await addJob(fixture), { id: fixture.issue.id });

    expect(response).toMatchObject({ status: 409, body: { code: 'id_in_use' } });
  });

  test.each([
    ['text', { text: 'a'.repeat(501) }],
    ['category', { category: 'weather' }],
    ['lng', { lat: -25.9 }],
  ])('returns 400 for an invalid %s', async (path, fields) => {
    const { driver, job } = await createJobFixture(server);

    const response = await postIssue(driver, job, fields);

    expect(response).toMatchObject({ status: 400, body: { errors: [{ path }] } });
  });

  test("returns 404 for another driver's job", async () => {
    const { transporter, job } = await createJobFixture(server);

    const response = await postIssue(await createUserFixture(server, transporter), job);

    expect(response.status).toBe(404);
  });
});

describe('notifying staff', () => {
  test.each(['admin', 'transporter'])('notifies the %s', async (role) => {
    const { job, issue, ...users } = await createIssueFixture(server);

    expect(await fetchNotifications(users[role], 'issue_update')).toMatchObject([
      {
        title: 'Critical problem: Breakdown',
        body: `${job.ref} · KX42RT MP · Sipho Mahlangu`,
        jobId: job.id,
        target: { type: 'issue', id: issue.id },
      },
    ]);
  });

  test('notifies once for concurrent replays', async () => {
    const { transporter, driver, job } = await createJobFixture(server);

    await replayIssueConcurrently(driver, job);

    expect(await fetchNotifications(transporter, 'issue_update')).toHaveLength(1);
  });

  test('does not notify another transporter', async () => {
    const { admin, driver, job } = await createJobFixture(server);
    const otherFixture = await createTransporterFixture(server, admin, 'Karoo Bulk');

    await addIssue(driver, job);

    expect(await fetchNotifications(otherFixture.transporter, 'issue_update')).toEqual([]);
  });

  test("does not notify another organisation's admin", async () => {
    const { admin } = await createJobFixture(server);

    await createIssueFixture(server);

    expect(await fetchNotifications(admin, 'issue_update')).toEqual([]);
  });
});
