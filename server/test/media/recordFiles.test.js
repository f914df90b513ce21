import { rm, writeFile } from 'node:fs/promises';
import { PDFDocument } from '@cantoo/pdf-lib';
import { expect, test } from 'vitest';
import { createJobFixture, postProof, TICKET_JPEG } from '../support/jobFixtures.js';
import { buildPdf, PROOF_PAGE_WIDTH } from '../support/pdfFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

/** Returns `{ admin, job, proofs }`, with one proof for each of `files`. */
async function createProofsFixture(files) {
  const { admin, driver, job } = await createJobFixture(server);
  const proofs = [];
  for (const file of files) proofs.push((await postProof(driver, job, { file }).expect(201)).body);
  return { admin, job, proofs };
}

async function fetchRecord({ admin, job }) {
  return (await admin.client.get(`/jobs/${job.id}/delivery-record.pdf`).expect(200)).body;
}

async function countProofPages(record) {
  const pages = (await PDFDocument.load(record)).getPages();
  return pages.filter((page) => page.getWidth() === PROOF_PAGE_WIDTH).length;
}

function getStoredPath({ proofs }) {
  return server.dependencies.mediaStorage.getFilePath(proofs[0].objectKey);
}

test.each([
  [[1, 3], 4],
  [[25], 10],
  [[10, 10, 10, 10, 8, 10, 10], 50],
])('prints PDF proofs of %j pages as %i pages', async (pageCounts, expectedCount) => {
  const fixture = await createProofsFixture(
    await Promise.all(pageCounts.map((pageCount) => buildPdf({ pageCount }))),
  );

  expect(await countProofPages(await fetchRecord(fixture))).toBe(expectedCount);
});

test('attaches the original of a PDF proof', async () => {
  const file = await buildPdf();

  const record = await fetchRecord(await createProofsFixture([file]));

  expect(record.includes(file)).toBe(true);
});

test('holds two of three PDF proofs of 14 MB', async () => {
  const file = await buildPdf({ paddingBytes: 14_000_000 });

  const record = await fetchRecord(await createProofsFixture([file, file, file]));

  expect(Math.round(record.length / file.length)).toBe(2);
});

test.each([
  ['an image', TICKET_JPEG, TICKET_JPEG.subarray(0, 40)],
  ['a PDF', await buildPdf(), await buildPdf({ userPassword: 'secret' })],
])('attaches %s that is stored but cannot be read', async (description, uploadedFile, storedFile) => {
  const fixture = await createProofsFixture([uploadedFile]);
  await writeFile(getStoredPath(fixture), storedFile);

  expect((await fetchRecord(fixture)).includes(storedFile)).toBe(true);
});

test('prints the other proofs when a file is missing', async () => {
  const fixture = await createProofsFixture([TICKET_JPEG, await buildPdf()]);
  await rm(getStoredPath(fixture));

  expect(await countProofPages(await fetchRecord(fixture))).toBe(1);
});

test('returns 404 for the thumbnail of a missing file', async () => {
  const fixture = await createProofsFixture([TICKET_JPEG]);
  await rm(getStoredPath(fixture));

  const response = await fixture.admin.client.get(`/media/${fixture.proofs[0].objectKey}/thumbnail`);

  expect(response.status).toBe(404);
});

test('returns 415 for the thumbnail of a stored image that cannot be read', async () => {
  const fixture = await createProofsFixture([TICKET_JPEG]);
  await writeFile(getStoredPath(fixture), TICKET_JPEG.subarray(0, 20));

  const response = await fixture.admin.client.get(`/media/${fixture.proofs[0].objectKey}/thumbnail`);

  expect(response.status).toBe(415);
});
