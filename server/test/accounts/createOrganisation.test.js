import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { createAdminFixture, generatePhone, signInUser } from '../support/accountFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const SCRIPT_PATH = path.join(import.meta.dirname, '../../scripts/createOrganisation.js');
const server = useTestServer();

function runScript(options, databaseUrl = server.dependencies.config.databaseUrl) {
  const commandArguments = Object.entries({
    '--name': 'Highveld Minerals',
    '--admin-name': 'Priya Naidoo',
    '--admin-phone': generatePhone(),
    '--country': 'ZA',
    '--time-zone': 'Africa/Johannesburg',
    ...options,
  }).flat();
  return promisify(execFile)(process.execPath, [SCRIPT_PATH, ...commandArguments], {
    env: { DATABASE_URL: databaseUrl },
  });
}

test('creates an organisation whose admin can sign in', async () => {
  await runScript({
    '--admin-phone': '082 555 0100',
    '--country': 'za',
    '--time-zone': 'africa/johannesburg',
  });

  expect(await signInUser(server, '+27825550100')).toMatchObject({
    role: 'admin',
    organisationName: 'Highveld Minerals',
    country: 'ZA',
    timeZone: 'Africa/Johannesburg',
  });
});

test.each([
  [{ '--name': ' ' }, '--name: is required'],
  [{ '--country': 'South Africa' }, 'country: must be a two-letter ISO code'],
  [{ '--time-zone': 'Johannesburg' }, 'timeZone: must be an IANA time zone'],
  [{ '--admin-phone': '123' }, 'phone: must be a phone number'],
  [{ '--colour': 'blue' }, "Unknown option '--colour'"],
])('exits with code 1 and the cause for %j', async (options, expectedMessage) => {
  await expect(runScript(options)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
});

test('refuses the phone of an existing user', async () => {
  const { phone } = await createAdminFixture(server);

  await expect(runScript({ '--admin-phone': phone })).rejects.toThrow('phone belongs to an active user');
});

test('names DATABASE_URL without its password when it cannot connect', async () => {
  const databaseUrl = new URL(server.dependencies.config.databaseUrl);
  databaseUrl.pathname += '_missing';

  const { stderr } = await runScript({}, databaseUrl.href).catch((error) => error);

  expect(stderr).toContain(`at ${databaseUrl.host}${databaseUrl.pathname} (DATABASE_URL)`);
  expect(stderr).not.toContain(`${databaseUrl.password}@`);
});
