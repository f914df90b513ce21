import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createJobFixture, fetchJob, postProof, TICKET_JPEG } from '../support/jobFixtures.js';
import { listOrphanFileNames } from '../support/mediaFiles.js';
import { useDeployment } from '../support/useDeployment.js';
import { useTestServer } from '../support/useTestServer.js';

function buildStorageError(errorCode) {
  const message = `MEDIA_DIRECTORY is not writable (${errorCode})`;
  return { status: 503, headers: { 'retry-after': '5' }, body: { code: 'storage_unavailable', message } };
}

// The errors are injected, because file permissions do not restrict root and only root can mount a small disk.
describe.each([
  ['full', 'ENOSPC', 'write'],
  ['mounted read-only', 'EROFS', 'open'],
  ['without write permission', 'EACCES', 'open'],
])('a directory that is %s', (description, code, syscall) => {
  const server = useTestServer({ LOG_LEVEL: 'silent' });

  function failNextFileWrite() {
    const { createWriteStream, open, write, close } = fs;
    const failCall = (...callArguments) =>
      callArguments.at(-1)(Object.assign(new Error(code), { code, syscall }));
    const spy = vi
      .spyOn(fs, 'createWriteStream')
      .mockImplementationOnce((filePath) =>
        createWriteStream(filePath, { fs: { open, write, close, [syscall]: failCall } }),
      );
    onTestFinished(() => spy.mockRestore());
  }

  test('refuses an upload with 503', async () => {
    const { driver, job } = await createJobFixture(server);
    failNextFileWrite();

    expect(await postProof(driver, job)).toMatchObject(buildStorageError(code));
  });

  test('stores the retry once it is writable again', async () => {
    const { driver, job } = await createJobFixture(server);
    const id = randomUUID();
    failNextFileWrite();
    await postProof(driver, job, { id }).expect(503);

    const { body: proof } = await postProof(driver, job, { id }).expect(201);

    const { body: file } = await driver.client.get(`/media/${proof.objectKey}`);
    expect(file.equals(TICKET_JPEG)).toBe(true);
  });
});

describe('a process with a file size limit', () => {
  const deployment = useDeployment();

  test('keeps nothing of an upload that the kernel stops partway', async () => {
    const commandPrefix = ['/bin/sh', '-c', 'ulimit -f 4 && exec "$@"', 'sh'];
    const server = await deployment.startProcess({}, { commandPrefix });
    const { driver, job } = await createJobFixture(server);

    const response = await postProof(driver, job);

    expect(response).toMatchObject(buildStorageError('EFBIG'));
    expect(await fetchJob(driver, job)).toMatchObject({ proofs: [] });
    await expect.poll(() => listOrphanFileNames(server), { timeout: 30_000 }).toEqual([]);
  });
});
