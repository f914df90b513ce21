import path from 'node:path';
import knex from 'knex';
import pg from 'pg';
import { StartupError } from '../domain/errors.js';

const CONNECTION_TIMEOUT_MS = 5000;
const PING_TIMEOUT_MS = 3000;
// PostgreSQL enforces its own timeouts. The client waits this much longer, for a server that does not respond at all.
const RESPONSE_GRACE_PERIOD_MS = 2000;

/** For requests. A row lock can cost two waits, which together stay below `acquireTimeoutMs`. */
export const REQUEST_POOL = {
  size: 10,
  acquireTimeoutMs: 5000,
  lockTimeoutMs: 2000,
  statementTimeoutMs: 8000,
  idleTransactionTimeoutMs: 8000,
};
/** For tasks, reports and exports, which therefore never take a request's connection. */
export const LONG_RUNNING_POOL = {
  size: 8,
  acquireTimeoutMs: 60_000,
  lockTimeoutMs: 60_000,
  statementTimeoutMs: 600_000,
  idleTransactionTimeoutMs: 60_000,
};
/** For migrations and other scripts. 0 disables a timeout. */
const SCRIPT_POOL = {
  size: 10,
  acquireTimeoutMs: 5000,
  lockTimeoutMs: 0,
  statementTimeoutMs: 0,
  idleTransactionTimeoutMs: 0,
};

// A connection that only waits for data would otherwise never detect that its peer is gone.
const TCP_KEEP_ALIVE = { keepAlive: true, keepAliveInitialDelayMillis: 10_000 };

// By default pg returns `date` as a local-time Date, and `numeric` and `bigint` as strings.
pg.types.setTypeParser(pg.types.builtins.DATE, String);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

function toSnakeCase(identifier) {
  return identifier.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

// Every cell of every result passes through `toCamelCase`, and the set of column names is small.
const camelCaseNames = new Map();

function toCamelCase(identifier) {
  if (!camelCaseNames.has(identifier)) {
    const name = identifier.replace(/_([a-z])/g, (match, letter) => letter.toUpperCase());
    camelCaseNames.set(identifier, name);
  }
  return camelCaseNames.get(identifier);
}

function convertRowKeys(row) {
  if (row === null || typeof row !== 'object') return row;
  const convertedRow = {};
  for (const column of Object.keys(row)) convertedRow[toCamelCase(column)] = row[column];
  return convertedRow;
}

function convertResultKeys(result) {
  if (result instanceof pg.Result) {
    return { rowCount: result.rowCount, rows: result.rows.map(convertRowKeys) };
  }
  return Array.isArray(result) ? result.map(convertRowKeys) : convertRowKeys(result);
}

/** These are statements, because PgBouncer refuses settings in the startup parameter `options`. */
function buildSessionSql({ lockTimeoutMs, statementTimeoutMs, idleTransactionTimeoutMs }) {
  // JIT compilation takes longer than any of our queries runs.
  return `set jit = off;
    set lock_timeout = ${lockTimeoutMs};
    set statement_timeout = ${statementTimeoutMs};
    set idle_in_transaction_session_timeout = ${idleTransactionTimeoutMs}`;
}

/** After a `query_timeout`, pg leaves the statement running and its transaction open. */
function isConnectionReusable(client) {
  return client.readyForQuery && client.getTransactionStatus() === 'I';
}

/** Identifiers are camelCase in the query builder and in result rows, and snake_case in raw SQL. */
export function getKnexConfig(databaseUrl, limits = SCRIPT_POOL) {
  return {
    client: 'pg',
    connection: {
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      query_timeout: limits.statementTimeoutMs && limits.statementTimeoutMs + RESPONSE_GRACE_PERIOD_MS,
      ...TCP_KEEP_ALIVE,
    },
    pool: {
      min: 0,
      max: limits.size,
      afterCreate: (client, callback) => client.query(buildSessionSql(limits), callback),
      validate: isConnectionReusable,
    },
    acquireConnectionTimeout: limits.acquireTimeoutMs,
    migrations: { directory: path.join(import.meta.dirname, '../../migrations') },
    // Keeps bound values out of error messages, and so out of the log.
    compileSqlOnError: false,
    wrapIdentifier: (identifier, quoteIdentifier) => quoteIdentifier(toSnakeCase(identifier)),
    postProcessResponse: convertResultKeys,
  };
}

/** Leaves out the credentials. */
export function describeDatabase(databaseUrl) {
  const { host, pathname } = new URL(databaseUrl);
  return `${host}${pathname} (DATABASE_URL)`;
}

export async function connectToDatabase(databaseUrl, logger, limits) {
  const db = knex({
    ...getKnexConfig(databaseUrl, limits),
    log: { warn: (message) => logger?.debug(message) },
  });
  try {
    await pingDatabase(db);
  } catch (error) {
    await db.destroy();
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${describeDatabase(databaseUrl)}: ${error.message || error.code}`,
    );
  }
  return db;
}

/** Runs `callback` with a connection pool that is closed afterwards. */
export async function useDatabase(databaseUrl, callback) {
  const db = await connectToDatabase(databaseUrl);
  try {
    return await callback(db);
  } finally {
    await db.destroy();
  }
}

/** A pg pool for libraries that cannot use knex. */
export function createPool(databaseUrl, maxSize, logger) {
  const pool = new pg.Pool({ connectionString: databaseUrl, max: maxSize, ...TCP_KEEP_ALIVE });
  const logError = (error) => logger.warn({ err: error }, 'Database connection lost');
  // Without an `error` listener on the pool and on each client, a dropped connection ends the process.
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return pool;
}

export async function pingDatabase(db) {
  await db.raw('select 1').timeout(PING_TIMEOUT_MS);
}
