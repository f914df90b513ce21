import { randomBytes } from 'node:crypto';
import { readDatabaseUrl } from '../src/config.js';
import { useDatabase } from '../src/database/connection.js';

/** The address of another database on the server at DATABASE_URL. */
export function getDatabaseUrl(databaseName) {
  const url = new URL(readDatabaseUrl(process.env));
  url.pathname = databaseName;
  return url.href;
}

function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function useMaintenanceDatabase(callback) {
  return useDatabase(getDatabaseUrl('postgres'), callback);
}

export function createDatabaseIfMissing(databaseUrl) {
  const databaseName = getDatabaseName(databaseUrl);
  return useMaintenanceDatabase(async (db) => {
    const isPresent = await db('pgDatabase').where({ datname: databaseName }).first('oid');
    if (!isPresent) await db.raw('create database ??', [databaseName]);
  });
}

/** Creates a database with a random name, optionally as a copy of another, and returns its address. */
export async function createTemporaryDatabase(templateUrl) {
  const databaseName = `haulnote_test_${randomBytes(6).toString('hex')}`;
  const templateName = templateUrl ? getDatabaseName(templateUrl) : 'template1';
  await useMaintenanceDatabase((db) =>
    db.raw('create database ?? template ??', [databaseName, templateName]),
  );
  return getDatabaseUrl(databaseName);
}

export async function dropDatabase(databaseUrl) {
  await useMaintenanceDatabase((db) =>
    db.raw('drop database ?? with (force)', [getDatabaseName(databaseUrl)]),
  );
}
