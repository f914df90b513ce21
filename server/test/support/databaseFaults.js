import { onTestFinished } from 'vitest';
import { useDatabase } from '../../src/database/connection.js';
import { waitUntil } from './waitUntil.js';

function queryOwnConnections({ dependencies: { db } }) {
  return db('pgStatActivity').whereRaw('datname = current_database() and pid <> pg_backend_pid()');
}

/**
 * Makes writes to `tableName` wait, which holds a request in flight. Returns a function that releases the lock.
 * @param {'exclusive' | 'access exclusive'} [mode] The second makes reads wait too.
 */
export async function lockTable(server, tableName, mode = 'exclusive') {
  const transaction = await server.dependencies.db.transaction();
  await transaction.raw(`lock table ?? in ${mode} mode`, [tableName]);

  async function releaseLock() {
    if (!transaction.isCompleted()) await transaction.rollback();
  }

  onTestFinished(releaseLock);
  return releaseLock;
}

export function waitForBlockedQuery(server, queryCount = 1) {
  return waitUntil(() =>
    queryOwnConnections(server)
      .where({ waitEventType: 'Lock' })
      .offset(queryCount - 1)
      .first('pid'),
  );
}

/** Terminates only the connections on which the server's processes receive each other's socket events. */
export async function terminateListeningConnections(server) {
  await queryOwnConnections(server)
    .whereLike('query', 'LISTEN "socket.io%')
    .select(server.dependencies.db.raw('pg_terminate_backend(pid, 10000)'));
}

/** Terminates and refuses every connection to the server's own database. Returns a function that ends the outage. */
export async function startDatabaseOutage(server) {
  const maintenanceUrl = new URL(server.dependencies.config.databaseUrl);
  const databaseName = maintenanceUrl.pathname.slice(1);
  maintenanceUrl.pathname = 'postgres';

  async function endOutage() {
    await useDatabase(maintenanceUrl.href, (db) =>
      db.raw('alter database ?? allow_connections true', [databaseName]),
    );
  }

  onTestFinished(endOutage);
  await useDatabase(maintenanceUrl.href, async (db) => {
    await db.raw('alter database ?? allow_connections false', [databaseName]);
    await waitUntil(async () => {
      const connections = await db('pgStatActivity')
        .where({ datname: databaseName })
        .select(db.raw('pg_terminate_backend(pid)'));
      return connections.length === 0;
    });
  });
  return endOutage;
}
