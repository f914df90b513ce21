import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { afterEach, expect, inject, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { useDatabase } from '../../src/database/connection.js';
import { createClient } from '../support/accountFixtures.js';
import { useDeployment } from '../support/useDeployment.js';

const deployment = useDeployment();
afterEach(deployment.killProcesses);

async function readFailureOutput(settings) {
  const serverProcess = deployment.spawnProcess(settings);
  expect(await serverProcess.exitCode).toBe(1);
  return serverProcess.outputLines;
}

async function createDatabase(templateUrl) {
  const databaseUrl = await createTemporaryDatabase(templateUrl);
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

async function createFile(fileName, content) {
  const filePath = path.join(deployment.directory, fileName);
  await writeFile(filePath, content);
  onTestFinished(() => rm(filePath));
  return filePath;
}

test('prints one line for an empty database', async () => {
  const outputLines = await readFailureOutput({ DATABASE_URL: await createDatabase() });

  expect(outputLines).toEqual([expect.stringMatching(/DATABASE_URL.*npm run migrate/)]);
});

test('prints one line for a database that lacks a migration', async () => {
  const databaseUrl = await createDatabase(inject('templateUrl'));
  await useDatabase(databaseUrl, (db) => db('knexMigrations').whereLike('name', '010%').delete());

  const outputLines = await readFailureOutput({ DATABASE_URL: databaseUrl });

  expect(outputLines).toEqual([expect.stringMatching(/DATABASE_URL.*npm run migrate/)]);
});

test('prints one line for an unwritable media directory', async () => {
  // Not even root can create a directory under a regular file.
  const mediaDirectory = path.join(await createFile('regular-file', ''), 'media');

  const outputLines = await readFailureOutput({ MEDIA_DIRECTORY: mediaDirectory });

  expect(outputLines).toEqual([`Cannot write to ${mediaDirectory} (MEDIA_DIRECTORY): ENOTDIR`]);
});

test('prints one line for a port that is in use', async () => {
  const { port } = new URL(deployment.settings.SMS_GATEWAY_URL);

  const outputLines = await readFailureOutput({ PORT: port });

  expect(outputLines).toEqual([`Cannot listen on 127.0.0.1:${port} (HOST, PORT): EADDRINUSE`]);
});

test.each([
  ['DATABASE_URL', 'haulnote:hunter2@127.0.0.1/haulnote'],
  ['SMS_GATEWAY_URL', '127.0.0.1/cgi-bin/sendsms?password=hunter2'],
  ['AUTH_SECRET', 'hunter2'],
])('names an invalid %s without its value', async (name, value) => {
  const output = (await readFailureOutput({ [name]: value })).join('\n');

  expect(output).toContain(name);
  expect(output).not.toContain('hunter2');
});

test('reads from .env only the settings that the environment lacks', async () => {
  await createFile('.env', `AUTH_SECRET=${deployment.settings.AUTH_SECRET}\nPORT=invalid\n`);

  const server = await deployment.startProcess({ AUTH_SECRET: undefined });

  expect(await createClient(server).get('/health')).toMatchObject({ status: 200 });
});
