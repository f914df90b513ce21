import { parseArgs } from 'node:util';
import { systemClock } from '../src/adapters/systemClock.js';
import { loadEnvironmentFile, readDatabaseUrl } from '../src/config.js';
import { useDatabase } from '../src/database/connection.js';
import { ValidationError } from '../src/domain/errors.js';
import { runCommand } from '../src/runCommand.js';
import { createOrganisation } from '../src/services/accounts/organisations.js';

const OPTION_NAMES = ['name', 'admin-name', 'admin-phone', 'country', 'time-zone'];

function parseOptions() {
  const options = Object.fromEntries(OPTION_NAMES.map((name) => [name, { type: 'string' }]));
  const { values } = parseArgs({ options });
  const missingNames = OPTION_NAMES.filter((name) => !values[name]?.trim());
  if (missingNames.length > 0) {
    throw new ValidationError(...missingNames.map((name) => ({ path: `--${name}`, message: 'is required' })));
  }
  return {
    name: values.name,
    adminName: values['admin-name'],
    adminPhone: values['admin-phone'],
    country: values.country,
    timeZone: values['time-zone'],
  };
}

await runCommand(async () => {
  loadEnvironmentFile();
  const input = parseOptions();
  const { organisation, admin } = await useDatabase(readDatabaseUrl(process.env), (db) =>
    createOrganisation({ db, clock: systemClock }, input),
  );
  console.log(`Created "${organisation.name}". ${admin.name} can now sign in with ${admin.phone}.`);
});
