import { Logger, runMigrations } from 'graphile-worker';
import { StartupError } from '../domain/errors.js';
import { describeDatabase, useDatabase } from './connection.js';

export function migrateTaskSchema(databaseUrl) {
  return runMigrations({ connectionString: databaseUrl, logger: new Logger(() => () => {}) });
}

async function applyPendingMigrations(db) {
  const [, appliedNames] = await db.migrate.latest();
  // A rewritten table has no visibility map, and so no index-only scans, until it is vacuumed.
  if (appliedNames.length > 0) await db.raw('vacuum analyze');
}

export async function migrateSchema(databaseUrl) {
  await useDatabase(databaseUrl, applyPendingMigrations);
  await migrateTaskSchema(databaseUrl);
}

async function hasPendingMigrations(db) {
  if (!(await db.schema.hasTable('knex_migrations'))) return true;
  // During a rolling upgrade, the database has migrations that an older process lacks.
  const [, pendingMigrations] = await db.migrate.list({ disableMigrationsListValidation: true });
  return pendingMigrations.length > 0;
}

export async function assertSchemaMigrated(databaseUrl) {
  if (await useDatabase(databaseUrl, hasPendingMigrations)) {
    throw new StartupError(
      `The database at ${describeDatabase(databaseUrl)} has pending migrations: run "npm run migrate"`,
    );
  }
}
