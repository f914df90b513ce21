import { describe, expect, test } from 'vitest';
import { createTransporterFixture } from '../support/accountFixtures.js';
import { addIssue, createIssueFixture } from '../support/issueFixtures.js';
import { addJob } from '../support/jobFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

/** One job with four issues, reported in the order of the returned fields. */
async function createMixedIssuesFixture() {
  const { issue: criticalIssue, ...fixture } = await createIssueFixture(server);
  const { admin, driver, job } = fixture;
  const acknowledgedIssue = await addIssue(driver, job);
  const lowIssue = await addIssue(driver, job, { severity: 'low' });
  const resolvedIssue = await addIssue(driver, job);
  await admin.client.post(`/issues/${acknowledgedIssue.id}/acknowledge`).expect(200);
  await admin.client.post(`/issues/${resolvedIssue.id}/resolve`).expect(200);
  return { ...fixture, criticalIssue, acknowledgedIssue, lowIssue, resolvedIssue };
}

describe('GET /issues', () => {
  test('describes the job and its driver', async () => {
    const { transporter, driver, job } = await createIssueFixture(server);

    const { body } = await transporter.client.get('/issues');

    expect(body.items).toMatchObject([
      {
        jobRef: job.ref,
        loadingTown: 'eMalahleni',
        offloadingTown: 'Richards Bay',
        vehicleReg: 'KX42RT MP',
        driverName: driver.name,
        driverPhone: driver.phone,
      },
    ]);
  });

  test('pages through unresolved issues, most urgent first', async () => {
    const { admin, criticalIssue, acknowledgedIssue, lowIssue } = await createMixedIssuesFixture();

    const { body: firstPage } = await admin.client.get('/issues').query({ limit: 1 });
    const { body: lastPage } = await admin.client.get('/issues').query({ cursor: firstPage.nextCursor });

    const issueIds = [...firstPage.items, ...lastPage.items].map((issue) => issue.id);
    expect(issueIds).toEqual([criticalIssue.id, acknowledgedIssue.id, lowIssue.id]);
  });

  test('lists resolved issues on request', async () => {
    const { admin, resolvedIssue } = await createMixedIssuesFixture();

    const { body } = await admin.client.get('/issues').query({ status: 'resolved' });

    expect(body.items).toMatchObject([{ id: resolvedIssue.id }]);
  });

  test('counts issues beyond the page', async () => {
    const { admin } = await createMixedIssuesFixture();

    const { body } = await admin.client.get('/issues').query({ limit: 1 });

    expect(body).toMatchObject({ unresolvedCount: 3, unacknowledgedCriticalCount: 1 });
  });

  test("hides another transporter's issues", async () => {
    const { admin } = await createIssueFixture(server);
    const { transporter } = await createTransporterFixture(server, admin, 'Karoo Bulk');

    const { body } = await transporter.client.get('/issues');

    expect(body).toMatchObject({ items: [], unresolvedCount: 0 });
  });

  test('returns 403 for a driver', async () => {
    const { driver } = await createIssueFixture(server);

    expect((await driver.client.get('/issues')).status).toBe(403);
  });
});

describe('jobs with issues', () => {
  test('lists only the jobs that have an unresolved issue', async () => {
    const fixture = await createIssueFixture(server);
    await addJob(fixture);

    const { body } = await fixture.admin.client.get('/jobs').query({ filter: 'problems' });

    expect(body.items).toMatchObject([{ id: fixture.job.id }]);
  });

  test('counts a job with several issues once', async () => {
    const { admin } = await createMixedIssuesFixture();

    const { body } = await admin.client.get('/job-counts');

    expect(body.filterCounts.problems).toBe(1);
  });
});
