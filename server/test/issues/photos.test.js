import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { renderSamplePdf, renderTicketImage } from '../../dev/sampleFiles.js';
import { createIssueFixture, postPhoto } from '../support/issueFixtures.js';
import { addJob, createJobFixture, fetchJob, postProof, TICKET_JPEG } from '../support/jobFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

test("serves an issue's photo to staff, also for an upper-case ID", async () => {
  const { transporter, driver, job, issue } = await createIssueFixture(server);
  await postPhoto(driver, job, { id: randomUUID().toUpperCase(), issueId: issue.id }).expect(201);
  const { issues } = await fetchJob(transporter, job);

  const response = await transporter.client.get(`/media/${issues[0].photoKeys[0]}`);

  expect(response.body).toEqual(TICKET_JPEG);
});

test('attaches one photo for concurrent replays', async () => {
  const { driver, job, issue } = await createIssueFixture(server);
  const fields = { id: randomUUID(), issueId: issue.id };

  await Promise.all(Array.from({ length: 5 }, () => postPhoto(driver, job, fields).expect(201)));

  expect((await fetchJob(driver, job)).issues[0].photoKeys).toEqual([fields.id]);
});

test('returns 409 for one of four concurrent photos', async () => {
  const { driver, job, issue } = await createIssueFixture(server);

  const responses = await Promise.all(
    Array.from({ length: 4 }, () => postPhoto(driver, job, { issueId: issue.id })),
  );

  expect(responses.map((response) => response.status).sort()).toEqual([201, 201, 201, 409]);
});

test('keeps the file of another job whose key is sent as the ID', async () => {
  const owner = await createJobFixture(server);
  const { body: proof } = await postProof(owner.driver, owner.job);
  const { driver, job } = await createJobFixture(server);

  await postPhoto(driver, job, { id: proof.objectKey, file: await renderTicketImage({ weightT: 1 }) }).expect(
    409,
  );

  expect((await owner.driver.client.get(`/media/${proof.objectKey}`)).body).toEqual(TICKET_JPEG);
});

test('returns 404 for an issue of another job', async () => {
  const fixture = await createIssueFixture(server);

  const response = await postPhoto(fixture.driver, await addJob(fixture), { issueId: fixture.issue.id });

  expect(response.status).toBe(404);
});

test("returns 403 for someone else's issue", async () => {
  const { transporter, job, issue } = await createIssueFixture(server);

  const response = await postPhoto(transporter, job, { issueId: issue.id });

  expect(response.status).toBe(403);
});

test('returns 415 for a PDF', async () => {
  const { driver, job } = await createJobFixture(server);

  const response = await postPhoto(driver, job, { file: await renderSamplePdf() });

  expect(response).toMatchObject({ status: 415, body: { code: 'unsupported_file' } });
});
