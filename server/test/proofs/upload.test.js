import { describe, expect, test } from 'vitest';
import { renderSamplePdf } from '../../dev/sampleFiles.js';
import { MAX_FILE_SIZE_BYTES } from '../../src/domain/media.js';
import { buildFieldError } from '../support/fieldErrors.js';
import { createJobFixture, postProof, TICKET_JPEG } from '../support/jobFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();
const HEIC_HEADER = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');

async function postProofToNewJob(fields) {
  const { driver, job } = await createJobFixture(server);
  return postProof(driver, job, fields);
}

describe('fields', () => {
  test.each(['34,56', '34.56', ' 34,560 '])('reads weightT "%s" as 34.56 t', async (weightT) => {
    expect(await postProofToNewJob({ weightT })).toMatchObject({ status: 201, body: { weightT: 34.56 } });
  });

  test('accepts an offloading receipt without a weight', async () => {
    const { body } = await postProofToNewJob({ type: 'offloading_receipt', weightT: '' });

    expect(body).toMatchObject({ weightT: null, uploadState: 'done', review: 'pending' });
  });

  test.each([
    ['weightT', { weightT: '' }],
    ['weightT', { weightT: '0' }],
    ['weightT', { weightT: '-3' }],
    ['weightT', { weightT: '34180' }],
    ['weightT', { weightT: '1,234.5' }],
    ['type', { type: 'invoice' }],
    ['jobId', { jobId: '42' }],
    ['at', { at: 'yesterday' }],
    ['lat', { lat: '91', lng: '29' }],
    ['lng', { lat: '-25.9' }],
    ['note', { note: 'Seal\0' }],
    ['note', { note: ['first', 'second'] }],
  ])('names "%s" for the invalid input %j', async (path, fields) => {
    expect(await postProofToNewJob(fields)).toMatchObject(buildFieldError(path));
  });

  test('names "note" when it exceeds 500 characters', async () => {
    expect(await postProofToNewJob({ note: 'a'.repeat(501) })).toMatchObject(buildFieldError('note'));
  });

  test.each(['delivered', 'cancelled'])('accepts proof at status "%s"', async (status) => {
    const { driver, job } = await createJobFixture(server, { status });

    expect(await postProof(driver, job)).toMatchObject({ status: 201 });
  });
});

describe('the file', () => {
  test('is identified as a PDF although it is labelled image/jpeg', async () => {
    const file = await renderSamplePdf();

    const { body } = await postProofToNewJob({ file });

    expect(body).toMatchObject({ mime: 'application/pdf', sizeBytes: file.length });
  });

  test.each([
    ['image/heic', HEIC_HEADER],
    ['unknown', Buffer.from('<html>Not an image</html>')],
  ])('gets a 415 that names the detected type "%s"', async (detectedType, file) => {
    expect(await postProofToNewJob({ file })).toMatchObject({
      status: 415,
      body: { code: 'unsupported_file', message: expect.stringContaining(`"${detectedType}"`) },
    });
  });

  test('must not be empty', async () => {
    expect(await postProofToNewJob({ file: Buffer.alloc(0) })).toMatchObject(buildFieldError('file'));
  });

  test('is required', async () => {
    const { driver, job } = await createJobFixture(server);

    const response = await driver.client.post('/proofs').field({ jobId: job.id, type: 'other' });

    expect(response).toMatchObject(buildFieldError('file'));
  });

  test('must be the only file of the request', async () => {
    const { driver, job } = await createJobFixture(server);

    const response = await postProof(driver, job).attach('file', TICKET_JPEG, 'second.jpg');

    expect(response).toMatchObject({ status: 400, body: { message: 'body: Too many files' } });
  });

  test('is accepted at exactly the size limit', async () => {
    const response = await postProofToNewJob({ file: Buffer.concat([TICKET_JPEG], MAX_FILE_SIZE_BYTES) });

    expect(response).toMatchObject({ status: 201, body: { sizeBytes: MAX_FILE_SIZE_BYTES } });
  });

  test('gets 413 at one byte above the size limit', async () => {
    const response = await postProofToNewJob({ file: Buffer.concat([TICKET_JPEG], MAX_FILE_SIZE_BYTES + 1) });

    expect(response).toMatchObject({ status: 413, body: { code: 'file_too_large' } });
  });
});

test.each([
  ['has no boundary', 'multipart/form-data', 'text'],
  [
    'is truncated',
    'multipart/form-data; boundary=b',
    '--b\r\nContent-Disposition: form-data; name="type"\r\n\r\noth',
  ],
  [
    'has a malformed part header',
    'multipart/form-data; boundary=b',
    '--b\r\n type\r\n\r\nother\r\n--b--\r\n',
  ],
])('returns 400 for a form that %s', async (description, contentType, body) => {
  const { driver } = await createJobFixture(server);

  const response = await driver.client.post('/proofs').type(contentType).send(body);

  expect(response).toMatchObject({ status: 400, body: { code: 'validation_failed' } });
});
