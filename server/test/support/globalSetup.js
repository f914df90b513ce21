import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { migrateDatabase } from '../../scripts/migrateDatabase.js';

// South Africa and its neighbours. The whole gazetteer would make every copy slow.
const GAZETTEER_COUNTRIES = ['ZA', 'BW', 'LS', 'MZ', 'NA', 'SZ', 'ZW'];

/** Migrates one database, which each test file copies. */
export async function setup(project) {
  const templateUrl = await createTemporaryDatabase();
  await migrateDatabase(templateUrl, { countries: GAZETTEER_COUNTRIES });
  project.provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
