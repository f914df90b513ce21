import { expect, test } from 'vitest';
import { createTransporterFixture } from '../support/accountFixtures.js';
import { addIssue, createIssueFixture } from '../support/issueFixtures.js';
import { fetchJob } from '../support/jobFixtures.js';
import { fetchNotifications } from '../support/notificationFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

test('records who resolved an issue, with their note', async () => {
  const { transporter, driver, issue } = await createIssueFixture(server);

  await transporter.client.post(`/issues/${issue.id}/resolve`).send({ note: ' Air line replaced. ' });

  expect((await driver.client.get(`/issues/${issue.id}`)).body).toMatchObject({
    status: 'resolved',
    resolvedByName: transporter.name,
    resolutionNote: 'Air line replaced.',
  });
});

test.each([
  ['acknowledge', 'The office has seen your problem'],
  ['resolve', 'Problem resolved'],
])('notifies the driver once when two staff %s an issue', async (action, title) => {
  const { admin, transporter, driver, job, issue } = await createIssueFixture(server);

  await Promise.all(
    [admin, transporter].map(({ client }) => client.post(`/issues/${issue.id}/${action}`).expect(200)),
  );

  expect(await fetchNotifications(driver, 'issue_update')).toMatchObject([
    { title, body: `${job.ref} · Breakdown` },
  ]);
});

test('keeps an issue resolved after a late acknowledgement', async () => {
  const { admin, issue } = await createIssueFixture(server);
  await admin.client.post(`/issues/${issue.id}/resolve`);

  const response = await admin.client.post(`/issues/${issue.id}/acknowledge`);

  expect(response.body.status).toBe('resolved');
});

test.each(['acknowledge', 'resolve'])('returns 403 when the driver tries to %s', async (action) => {
  const { driver, issue } = await createIssueFixture(server);

  const response = await driver.client.post(`/issues/${issue.id}/${action}`);

  expect(response.status).toBe(403);
});

test("returns 404 for another transporter's issue", async () => {
  const { admin, issue } = await createIssueFixture(server);
  const { transporter } = await createTransporterFixture(server, admin, 'Karoo Bulk');

  const response = await transporter.client.post(`/issues/${issue.id}/resolve`);

  expect(response.status).toBe(404);
});

test("sets a job's openIssue to the most severe unresolved issue", async () => {
  const { admin, driver, job, issue } = await createIssueFixture(server);
  await addIssue(driver, job, { category: 'load_problem', severity: 'high' });
  await addIssue(driver, job, { category: 'delay', severity: 'low' });

  await admin.client.post(`/issues/${issue.id}/resolve`);

  expect((await fetchJob(admin, job)).openIssue).toEqual({ category: 'load_problem', severity: 'high' });
});

test("clears a job's openIssue when its last issue is resolved", async () => {
  const { admin, job, issue } = await createIssueFixture(server);

  await admin.client.post(`/issues/${issue.id}/resolve`);

  expect((await fetchJob(admin, job)).openIssue).toBeNull();
});
