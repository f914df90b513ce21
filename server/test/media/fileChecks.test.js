import { deflateSync } from 'node:zlib';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createJobFixture, postProof, TICKET_JPEG } from '../support/jobFixtures.js';
import { buildPdf } from '../support/pdfFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();
const PDF = await buildPdf({ pageCount: 3 });
const PROGRESSIVE_JPEG = await sharp(TICKET_JPEG).jpeg({ progressive: true }).toBuffer();
const PNG = await sharp(TICKET_JPEG).png().toBuffer();

async function postFile(file) {
  const { driver, job } = await createJobFixture(server);
  return postProof(driver, job, { file });
}

function joinBytes(...parts) {
  return Buffer.concat(parts.map((part) => Buffer.from(part)));
}

function truncateFile(file, keptFraction) {
  return file.subarray(0, Math.floor(file.length * keptFraction));
}

function buildRefusal(reason) {
  return { status: 415, body: { code: 'unsupported_file', reason } };
}

test.each([
  ['a line break before its header', joinBytes('\r\n', PDF)],
  ['a byte order mark', joinBytes('\uFEFF', PDF)],
  ['1,020 bytes before its header', joinBytes(' '.repeat(1020), PDF)],
  ['a web page after its end', joinBytes(PDF, '<p>Thank you</p>'.repeat(200))],
  ['only an owner password', await buildPdf({ ownerPassword: 'owner', pdfVersion: '1.7' })],
])('accepts a PDF with %s', async (description, file) => {
  expect(await postFile(file)).toMatchObject({ status: 201, body: { mime: 'application/pdf' } });
});

test.each([
  ['a JPEG without its last tenth', truncateFile(TICKET_JPEG, 0.9)],
  ['a JPEG whose tail is zeros', Buffer.concat([truncateFile(TICKET_JPEG, 0.8)], TICKET_JPEG.length)],
  ['a progressive JPEG without its last tenth', truncateFile(PROGRESSIVE_JPEG, 0.9)],
  ['a PNG without its last tenth', truncateFile(PNG, 0.9)],
])('accepts %s', async (description, file) => {
  expect((await postFile(file)).status).toBe(201);
});

test.each([
  ['a PDF header after 1,024 bytes', 'type', joinBytes(' '.repeat(1024), PDF)],
  ['half of a PDF', 'damaged', truncateFile(PDF, 0.5)],
  ['a PDF without pages', 'damaged', joinBytes('%PDF-1.4\nstartxref\n0\n%%EOF')],
  ['a PDF with an RC4 password', 'password', await buildPdf({ userPassword: 'secret' })],
  [
    'a PDF with an AES-256 password',
    'password',
    await buildPdf({ userPassword: 'secret', pdfVersion: '1.7ext3' }),
  ],
  ['300 bytes of a JPEG', 'damaged', TICKET_JPEG.subarray(0, 300)],
  ['1,000 bytes of a JPEG', 'damaged', TICKET_JPEG.subarray(0, 1000)],
  ['300 bytes of a progressive JPEG', 'damaged', PROGRESSIVE_JPEG.subarray(0, 300)],
  ['300 bytes of a PNG', 'damaged', PNG.subarray(0, 300)],
])('refuses %s with reason "%s"', async (description, reason, file) => {
  expect(await postFile(file)).toMatchObject(buildRefusal(reason));
});

test('refuses an image of 100 megapixels', async () => {
  const file = await sharp({ create: { width: 10_000, height: 10_000, channels: 3, background: 'white' } })
    .jpeg({ optimiseCoding: false })
    .toBuffer();

  expect(await postFile(file)).toMatchObject(buildRefusal('too_complex'));
});

test('refuses a PDF whose object stream inflates to 600 MB', async () => {
  const stream = deflateSync(Buffer.alloc(600 * 1024 * 1024), { level: 1 });
  const header = `%PDF-1.5\n1 0 obj\n<< /Type /ObjStm /N 1 /First 4 /Filter /FlateDecode /Length ${stream.length} >>\nstream\n`;

  const response = await postFile(joinBytes(header, stream, '\nendstream\nendobj\nstartxref\n0\n%%EOF'));

  expect(response).toMatchObject(buildRefusal('too_complex'));
});
