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

const FIRST_DRIVER_FIELDS = {
  driverName: 'Sipho Mahlangu',
  driverPhone: '+27825550142',
  transporterName: 'Ridgeway Haulage',
  vehicleReg: null,
};
const COUNTED_WEIGHT_FIELDS = { deliveredWeightT: 30, hasWeightShortfall: true };

function getReleasedJob(ref) {
  return fixture.responses[ref].body;
}

// The values that differ from release 1.0.0 on purpose. CHANGELOG.md describes each.
const CHANGED_ROWS = [
  { table: 'jobs', isMatch: ({ ref }) => ref === 'J-000002', fields: COUNTED_WEIGHT_FIELDS },
  {
    table: 'documents',
    isMatch: ({ title }) => title === 'Ridgeway rate sheet',
    fields: { managingTransporterId: getReleasedJob('J-000002').transporterId },
  },
];
const CHANGED_RESPONSE_FIELDS = {
  'J-000002': COUNTED_WEIGHT_FIELDS,
  'J-000003': { issues: [{ ...getReleasedJob('J-000003').issues[0], ...FIRST_DRIVER_FIELDS }] },
  'J-000004': { issues: [{ ...getReleasedJob('J-000004').issues[0], ...FIRST_DRIVER_FIELDS }] },
};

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
  const expectedRows = releasedRowsByTable[table].map((row) => {
    const change = CHANGED_ROWS.find((candidate) => candidate.table === table && candidate.isMatch(row));
    return expect.objectContaining({ ...row, ...change?.fields });
  });

  expect(migratedRowsByTable[table]).toEqual(expect.arrayContaining(expectedRows));
});

test.each(Object.keys(fixture.responses))('returns "%s" with the values of release 1.0.0', async (name) => {
  const { role, path, body: releasedBody } = fixture.responses[name];

  const { body } = await getAs(role, path).expect(200);

  expect(body).toMatchObject({ ...releasedBody, ...CHANGED_RESPONSE_FIELDS[name] });
});

test.each(RELEASED_OBJECT_KEYS)('serves the file %s unchanged', async (objectKey) => {
  const { body } = await getAs('admin', `/media/${objectKey}`).expect(200);

  expect(body).toEqual(await readFile(getReleasedFilePath(objectKey)));
});

test('accepts a sign-in code that was sent before the upgrade', async () => {
  const response = await createClient(server).post('/auth/verify').send(fixture.signInCode);

  expect(response.body.user).toMatchObject({ name: 'Zanele Khumalo', role: 'driver' });
});

test('rebuilds the assignments of a reassigned job, as confirmed', async () => {
  const { body } = await getAs('admin', `/jobs/${getReleasedJob('J-000003').id}`);

  expect(body.assignments).toMatchObject([
    { driverName: 'Sipho Mahlangu', vehicleReg: null, endedAt: expect.any(String) },
    { driverName: 'Anele Dube', vehicleReg: 'JC80PW NW', endedAt: null, confirmedAt: expect.any(String) },
  ]);
});

test.each(['/jobs/:id', '/jobs/:id/messages', '/documents'])(
  "%s hides an earlier transporter's records",
  async (path) => {
    const { text } = await getAs(
      'otherTransporter',
      path.replace(':id', getReleasedJob('J-000004').id),
    ).expect(200);

    expect(text).not.toMatch(/Sipho|Ridgeway|will not start|Flat battery/);
  },
);
