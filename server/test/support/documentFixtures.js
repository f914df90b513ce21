import { postMultipart } from './jobFixtures.js';

export function postDocument(staffUser, fields) {
  return postMultipart(staffUser, '/documents', { title: 'Driving permit', type: 'Permit', ...fields });
}

/** Adds a document to the fixture's job, transporter or driver, according to `scope`. */
export async function createDocumentFixture({ transporter, driver, job }, scope, fields) {
  const ownerByScope = { job: { jobId: job?.id }, company: {}, driver: { driverId: driver.id } };
  const { body } = await postDocument(transporter, { scope, ...ownerByScope[scope], ...fields }).expect(201);
  return body;
}
