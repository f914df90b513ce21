import { copyFile, mkdir, readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { createTemporaryDatabase } from '../../dev/databases.js';
import { useDatabase } from '../../src/database/connection.js';
import { migrateTaskSchema } from '../../src/database/migrations.js';

const FIXTURE_DIRECTORY = path.join(import.meta.dirname, 'fixtures');
const RELEASED_MIGRATION_COUNT = 11;

export const RELEASED_OBJECT_KEYS = await readdir(path.join(FIXTURE_DIRECTORY, 'media'));

const DATA_SQL = await readFile(path.join(FIXTURE_DIRECTORY, 'data.sql'), 'utf8');

export const RELEASED_TABLES = DATA_SQL.match(/(?<=^INSERT INTO public\.)\w+/gm);

export function getReleasedFilePath(objectKey) {
  return path.join(FIXTURE_DIRECTORY, 'media', objectKey);
}

/** Creates a database with the schema and data of release 1.0.0, and returns its address. */
export async function createReleasedDatabase() {
  const databaseUrl = await createTemporaryDatabase();
  await migrateTaskSchema(databaseUrl);
  await useDatabase(databaseUrl, async (db) => {
    for (let count = 0; count < RELEASED_MIGRATION_COUNT; count += 1) await db.migrate.up();
    await db.raw(DATA_SQL);
  });
  return databaseUrl;
}

/** Returns the rows of each of RELEASED_TABLES, by table name. */
export function readTables(databaseUrl) {
  return useDatabase(databaseUrl, async (db) => {
    const rowsByTable = {};
    for (const table of RELEASED_TABLES) rowsByTable[table] = await db(table);
    return rowsByTable;
  });
}

export async function copyReleasedFiles(mediaDirectory) {
  for (const objectKey of RELEASED_OBJECT_KEYS) {
    const outputDirectory = path.join(mediaDirectory, objectKey.slice(0, 2));
    await mkdir(outputDirectory, { recursive: true });
    await copyFile(getReleasedFilePath(objectKey), path.join(outputDirectory, objectKey));
  }
}
