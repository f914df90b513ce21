import { useDatabase } from '../src/database/connection.js';
import { migrateSchema } from '../src/database/migrations.js';
import { importGazetteer } from './importGazetteer.js';

/**
 * Brings a database up to date. Production, development and tests all call this.
 * @param {{ countries?: string[] }} [options] `countries` limits the gazetteer to these ISO codes.
 */
export async function migrateDatabase(databaseUrl, { countries } = {}) {
  await migrateSchema(databaseUrl);
  await useDatabase(databaseUrl, (db) => importGazetteer(db, countries));
}
