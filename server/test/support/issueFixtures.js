import { createJobFixture, postMultipart } from './jobFixtures.js';

export function postIssue(user, job, fields) {
  return user.client
    .post(`/jobs/${job.id}/issues`)
    .send({ category: 'breakdown', severity: 'critical', ...fields });
}

export async function addIssue(user, job, fields) {
  const { body } = await postIssue(user, job, fields).expect(201);
  return body;
}

export function postPhoto(user, job, fields) {
  return postMultipart(user, '/media', { jobId: job.id, ...fields });
}

/** Returns `{ admin, transporter, driver, job, issue }` of a new organisation. */
export async function createIssueFixture(server, fields) {
  const fixture = await createJobFixture(server);
  return { ...fixture, issue: await addIssue(fixture.driver, fixture.job, fields) };
}
