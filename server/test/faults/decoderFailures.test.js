import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { PDFDocument } from '@cantoo/pdf-lib';
import sharp from 'sharp';
import { afterEach, expect, test, vi } from 'vitest';
import { findPdfDefect } from '../../src/exports/pdfReader.js';
import { createJobFixture, postProof } from '../support/jobFixtures.js';
import { buildPdf } from '../support/pdfFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer({ LOG_LEVEL: 'silent' });

afterEach(() => vi.restoreAllMocks());

// The first three messages are those of sharp 0.35 under `prlimit --data`.
test.each([
  ['toBuffer', 'VipsJpeg: Insufficient memory (case 4)'],
  ['toBuffer', 'vips_tracked: out of memory -- size == 71MB'],
  ['metadata', 'Input buffer has corrupt header: vips_tracked: out of memory -- size == 95MB'],
  ['toBuffer', 'write: write failed\nsystem error: No space left on device'],
  ['toBuffer', 'timeout: 40% complete'],
])('responds with 500 to a valid photo when %s fails with %j', async (methodName, message) => {
  const { driver, job } = await createJobFixture(server);
  vi.spyOn(sharp.prototype, methodName).mockRejectedValue(new Error(message));

  expect((await postProof(driver, job)).status).toBe(500);
});

test('stores a valid photo after one failure without a message', async () => {
  const { driver, job } = await createJobFixture(server);
  vi.spyOn(sharp.prototype, 'toBuffer').mockRejectedValueOnce(new Error('Unknown error'));

  expect((await postProof(driver, job)).status).toBe(201);
});

test('reports an image file that cannot be read as a storage error', async () => {
  const { imageProcessor, mediaStorage } = server.dependencies;
  const missingPath = path.join(mediaStorage.uploadDirectory, randomUUID());

  await expect(imageProcessor.assertImageReadable(missingPath)).rejects.toMatchObject({ code: 'ENOENT' });
});

test('finds no defect in a PDF for which memory runs out', async () => {
  const bytes = await buildPdf({ pageCount: 1 });
  vi.spyOn(PDFDocument, 'load').mockRejectedValue(new RangeError('Array buffer allocation failed'));

  await expect(findPdfDefect(bytes)).rejects.toThrow('allocation failed');
});
