import { createClient } from './accountFixtures.js';
import { createJobFixture } from './jobFixtures.js';

/** Returns the path of the job's page. */
export async function shareJob(user, job) {
  const { body } = await user.client.post(`/jobs/${job.id}/tracking-link`).expect(200);
  return body.path;
}

/** Returns the supertest request of a browser without a session. */
export function requestPage(server, path) {
  return createClient(server).get(path);
}

export async function revokeLink(user, job) {
  await user.client.delete(`/jobs/${job.id}/tracking-link`).expect(204);
}

/** A job fixture, plus the `path` of its page. */
export async function createSharedJobFixture(server, jobFields) {
  const fixture = await createJobFixture(server, jobFields);
  return { ...fixture, path: await shareJob(fixture.transporter, fixture.job) };
}

/** The text of the page's body, on one line. */
export async function fetchPageText(server, path) {
  const { text } = await requestPage(server, path).expect(200);
  return text.split('<body>')[1].replace(/(<[^>]+>|\s)+/g, ' ');
}
