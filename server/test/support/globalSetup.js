import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { migrateDatabase } from '../../scripts/migrateDatabase.js';

/** Migrates one database, which each test file copies. */
export async function setup(project) {
  const templateUrl = await createTemporaryDatabase();
  await migrateDatabase(templateUrl);
  project.provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
