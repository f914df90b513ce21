import { randomUUID } from 'node:crypto';
import http from 'node:http';
import sharp from 'sharp';
import { describe, expect, test, vi } from 'vitest';
import { renderSamplePdf } from '../../dev/sampleFiles.js';
import { MAX_FILE_SIZE_BYTES } from '../../src/domain/media.js';
import { createJobFixture, fetchJob, postProof, TICKET_JPEG } from '../support/jobFixtures.js';
import { listMediaFileNames, listOrphanFileNames } from '../support/mediaFiles.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

// Temporary files are removed after the response is sent.
function pollOrphanFileNames() {
  return expect.poll(() => listOrphanFileNames(server), { timeout: 10_000 });
}

/** Sends the start of a file part and leaves the request open. */
function startPartialUpload({ token }) {
  const request = http.request(`${server.url}/proofs`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'multipart/form-data; boundary=b' },
  });
  request.on('error', (error) => expect(error.code).toBe('ECONNRESET'));
  request.write('--b\r\nContent-Disposition: form-data; name="file"; filename="upload.jpg"\r\n\r\n');
  request.write(TICKET_JPEG);
  return request;
}

async function createMediaFixture(file) {
  const { driver, job } = await createJobFixture(server);
  const { body: proof } = await postProof(driver, job, { file }).expect(201);
  return { client: driver.client, mediaPath: `/media/${proof.objectKey}` };
}

describe('storing', () => {
  test('keeps one record with one file for concurrent replays', async () => {
    const { driver, job } = await createJobFixture(server);
    const previousFileNames = await listMediaFileNames(server);
    const id = randomUUID();

    await Promise.all([1, 2, 3, 4].map(() => postProof(driver, job, { id }).expect(201)));

    expect((await fetchJob(driver, job)).proofs).toMatchObject([{ id }]);
    await pollOrphanFileNames().toEqual([]);
    expect(await listMediaFileNames(server)).toHaveLength(previousFileNames.length + 1);
  });

  test.each([
    [400, { type: 'invoice' }],
    [404, { jobId: randomUUID() }],
    [413, { file: Buffer.alloc(MAX_FILE_SIZE_BYTES + 1) }],
    [415, { file: Buffer.from('Not an image') }],
  ])('leaves no file after a %i', async (status, fields) => {
    const { driver, job } = await createJobFixture(server);

    await postProof(driver, job, fields).expect(status);

    await pollOrphanFileNames().toEqual([]);
  });

  test('leaves no record when the disk is full', async () => {
    const { driver, job } = await createJobFixture(server);
    const diskError = Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
    vi.spyOn(server.dependencies.mediaStorage, 'storeUpload').mockRejectedValueOnce(diskError);

    await postProof(driver, job).expect(503);

    expect(await fetchJob(driver, job)).toMatchObject({ proofs: [], loadedWeightT: null });
  });

  test('leaves no file after an aborted upload', async () => {
    const { driver } = await createJobFixture(server);
    const request = startPartialUpload(driver);
    await pollOrphanFileNames().toHaveLength(1);

    request.destroy();

    await pollOrphanFileNames().toEqual([]);
  });
});

describe('downloading', () => {
  test('returns the uploaded bytes with their detected type', async () => {
    const file = await renderSamplePdf();
    const { client, mediaPath } = await createMediaFixture(file);

    const response = await client.get(mediaPath).responseType('blob');

    expect(response.type).toBe('application/pdf');
    expect(response.body.equals(file)).toBe(true);
  });

  test('forbids HTTP caching', async () => {
    const { client, mediaPath } = await createMediaFixture(TICKET_JPEG);

    expect((await client.get(mediaPath)).get('Cache-Control')).toBe('private, no-store');
  });

  test('reduces a thumbnail to 480 px', async () => {
    const { client, mediaPath } = await createMediaFixture(TICKET_JPEG);

    const { body } = await client.get(`${mediaPath}/thumbnail`);

    expect(await sharp(body).metadata()).toMatchObject({ width: 480, height: 360 });
  });

  test('returns 415 for the thumbnail of a PDF', async () => {
    const { client, mediaPath } = await createMediaFixture(await renderSamplePdf());

    expect(await client.get(`${mediaPath}/thumbnail`)).toMatchObject({ status: 415 });
  });
});
