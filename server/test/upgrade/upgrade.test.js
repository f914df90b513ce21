import { readFile } from 'node:fs/promises';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { dropDatabase } from '../../dev/databases.js';
import { migrateDatabase } from '../../scripts/migrateDatabase.js';
import { createClient } from '../support/accountFixtures.js';
import { startTestServer } from '../support/startTestServer.js';
import fixture from './fixtures/responses.json' with { type: 'json' };
import {
  copyReleasedFiles,
  createReleasedDatabase,
  getReleasedFilePath,
  readTables,
  RELEASED_OBJECT_KEYS,
  RELEASED_TABLES,
} from './releasedDatabase.js';

let server;
let releasedRowsByTable;
let migratedRowsByTable;

beforeAll(async () => {
  const databaseUrl = await createReleasedDatabase();
  releasedRowsByTable = await readTables(databaseUrl);
  await migrateDatabase(databaseUrl, { countries: ['ZA'] });
  migratedRowsByTable = await readTables(databaseUrl);

  server = await startTestServer(databaseUrl);
  server.dependencies.clock.setCurrentTime(fixture.capturedAt);
  await copyReleasedFiles(server.dependencies.config.mediaDirectory);
  await dropDatabase(databaseUrl);
});

afterAll(() => server.stop());

/** Authenticates with a session that release 1.0.0 issued. */
function getAs(userName, path) {
  return createClient(server, fixture.tokens[userName]).get(path);
}

test.each(RELEASED_TABLES)('the migrations preserve every row of %s', (table) => {
  const expectedRows = releasedRowsByTable[table].map((row) => expect.objectContaining(row));

  expect(migratedRowsByTable[table]).toEqual(expect.arrayContaining(expectedRows));
});

test.each(Object.keys(fixture.responses))('returns "%s" with the values of release 1.0.0', async (name) => {
  const { role, path, body: releasedBody } = fixture.responses[name];

  const { body } = await getAs(role, path).expect(200);

  expect(body).toMatchObject(releasedBody);
});

test.each(RELEASED_OBJECT_KEYS)('serves the file %s unchanged', async (objectKey) => {
  const { body } = await getAs('admin', `/media/${objectKey}`).expect(200);

  expect(body).toEqual(await readFile(getReleasedFilePath(objectKey)));
});

test('accepts a sign-in code that was sent before the upgrade', async () => {
  const response = await createClient(server).post('/auth/verify').send(fixture.signInCode);

  expect(response.body.user).toMatchObject({ name: 'Zanele Khumalo', role: 'driver' });
});
