import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { afterEach, describe, expect, inject, onTestFinished, test, vi } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { writeUpload } from '../../dev/seed/uploads.js';
import { useDatabase } from '../../src/database/connection.js';
import { removeAbandonedUploads } from '../../src/services/media/cleanup.js';
import { createDocumentFixture } from '../support/documentFixtures.js';
import { postPhoto } from '../support/issueFixtures.js';
import { createJobFixture, fetchJob, postProof, TICKET_JPEG } from '../support/jobFixtures.js';
import { listMediaFileNames } from '../support/mediaFiles.js';
import { MINUTE_MS } from '../support/trackingFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer({ LOG_LEVEL: 'silent' });
afterEach(() => vi.restoreAllMocks());

function runTaskAfter(minutes, db = server.dependencies.db) {
  server.dependencies.clock.advanceTime(minutes * MINUTE_MS);
  return removeAbandonedUploads({ ...server.dependencies, db });
}

function hasStoredFile({ objectKey }) {
  return existsSync(server.dependencies.mediaStorage.getFilePath(objectKey));
}

/** Leaves what a crash between storing a photo and committing its row leaves. */
async function createUncommittedPhoto({ driver, job }) {
  const { mediaStorage } = server.dependencies;
  const { storeUpload } = mediaStorage;
  vi.spyOn(mediaStorage, 'storeUpload').mockImplementationOnce(async (uploadPath, objectKey) => {
    await storeUpload(uploadPath, objectKey);
    throw new Error('Simulated crash');
  });
  const id = randomUUID();
  await postPhoto(driver, job, { id }).expect(500);
  return { objectKey: id };
}

/** Leaves what a crash between the commit and the response leaves. */
async function createUnacknowledgedProof({ driver, job }) {
  const { mediaStorage } = server.dependencies;
  vi.spyOn(mediaStorage, 'removeUnconfirmedMarker').mockRejectedValueOnce(new Error('Simulated crash'));
  await postProof(driver, job).expect(500);
  return (await fetchJob(driver, job)).proofs[0];
}

test.each([
  ['keeps', 40, true],
  ['removes', 61, false],
])('%s a temporary file after %i minutes', async (description, minutes, isKept) => {
  const uploadPath = await writeUpload(server.dependencies, TICKET_JPEG);

  await runTaskAfter(minutes);

  expect(existsSync(uploadPath)).toBe(isKept);
});

test.each([
  ['keeps', 40, true],
  ['removes', 61, false],
])(
  '%s a stored file whose row was never committed after %i minutes',
  async (description, minutes, isKept) => {
    const { objectKey } = await createUncommittedPhoto(await createJobFixture(server));

    await runTaskAfter(minutes);

    expect((await listMediaFileNames(server)).includes(objectKey)).toBe(isKept);
  },
);

test('keeps a file that was committed but never acknowledged', async () => {
  const proof = await createUnacknowledgedProof(await createJobFixture(server));

  await runTaskAfter(61);

  expect(hasStoredFile(proof)).toBe(true);
});

describe('against an empty database', () => {
  async function createReplayedProof(fixture) {
    const { id } = await createUnacknowledgedProof(fixture);
    return (await postProof(fixture.driver, fixture.job, { id }).expect(201)).body;
  }

  test.each([
    ['a proof', async ({ driver, job }) => (await postProof(driver, job)).body],
    ['a photo', async ({ driver, job }) => (await postPhoto(driver, job)).body],
    ['a document', (fixture) => createDocumentFixture(fixture, 'job')],
    ['a proof that was acknowledged only on its retry', createReplayedProof],
  ])('keeps the file of %s', async (description, createRecord) => {
    const record = await createRecord(await createJobFixture(server));
    const emptyDatabaseUrl = await createTemporaryDatabase(inject('templateUrl'));
    onTestFinished(() => dropDatabase(emptyDatabaseUrl));

    await useDatabase(emptyDatabaseUrl, (db) => runTaskAfter(61, db));

    expect(hasStoredFile(record)).toBe(true);
  });
});
