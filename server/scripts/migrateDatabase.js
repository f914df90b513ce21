import { migrateSchema } from '../src/database.js';

/** Brings a database up to date. Production, development and tests all call this. */
export async function migrateDatabase(databaseUrl) {
  await migrateSchema(databaseUrl);
}
