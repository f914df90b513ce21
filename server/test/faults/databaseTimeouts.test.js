import { describe, expect, onTestFinished, test } from 'vitest';
import { connectToDatabase, LONG_RUNNING_POOL, REQUEST_POOL } from '../../src/database/connection.js';
import { createAdminFixture, createClient } from '../support/accountFixtures.js';
import { waitForBlockedQuery } from '../support/databaseFaults.js';
import { startDatabaseProxy } from '../support/databaseProxy.js';
import { createJobFixture, postStatus } from '../support/jobFixtures.js';
import { useDeployment } from '../support/useDeployment.js';

const UNAVAILABLE = { status: 503, body: { code: 'database_unavailable' } };

const deployment = useDeployment();

describe('a transaction that holds the lock of a job', () => {
  /** `responses` is a promise for as many steps as the pool has connections, all waiting for that lock. */
  async function createBlockedPoolFixture() {
    const server = await deployment.startProcess();
    onTestFinished(deployment.killProcesses);
    const { driver, job } = await createJobFixture(server);
    const otherAdmin = await createAdminFixture(server);
    const transaction = await server.dependencies.db.transaction();
    onTestFinished(() => transaction.rollback());
    await transaction('jobs').where({ id: job.id }).forUpdate();

    const steps = Array.from({ length: REQUEST_POOL.size }, () => postStatus(driver, job, 'accepted'));
    const responses = Promise.allSettled(steps);
    await waitForBlockedQuery(server, REQUEST_POOL.size);
    return { otherAdmin, responses };
  }

  test('gives 503 to the requests that wait for it', async () => {
    const { responses } = await createBlockedPoolFixture();

    expect(await responses).toMatchObject(Array(REQUEST_POOL.size).fill({ value: UNAVAILABLE }));
  });

  test("does not fail another organisation's request", async () => {
    const { otherAdmin } = await createBlockedPoolFixture();

    expect((await otherAdmin.client.get('/jobs')).status).toBe(200);
  });
});

test.each([
  ['requests', REQUEST_POOL, ['8000', '2000', '8000']],
  ['tasks and exports', LONG_RUNNING_POOL, ['60000', '60000', '600000']],
  ['migrations and scripts', undefined, ['0', '0', '0']],
])(
  "sets PostgreSQL's idle, lock and statement timeouts for %s",
  async (description, limits, expectedSettings) => {
    const db = await connectToDatabase(deployment.settings.DATABASE_URL, null, limits);
    onTestFinished(() => db.destroy());

    const rows = await db('pgSettings')
      .whereIn('name', ['idle_in_transaction_session_timeout', 'lock_timeout', 'statement_timeout'])
      .orderBy('name');

    expect(rows.map(({ setting }) => setting)).toEqual(expectedSettings);
  },
);

describe('a database that stops responding', () => {
  test('fails the health check', async () => {
    const proxy = await startDatabaseProxy(deployment.settings.DATABASE_URL);
    const server = await deployment.startProcess({ DATABASE_URL: proxy.url });
    onTestFinished(deployment.killProcesses);

    proxy.pauseDatabase();

    expect(await createClient(server).get('/health')).toMatchObject(UNAVAILABLE);
  });

  test('leaves no open transaction for the next caller when it resumes', async () => {
    const proxy = await startDatabaseProxy(deployment.settings.DATABASE_URL);
    const db = await connectToDatabase(proxy.url, null, {
      ...REQUEST_POOL,
      size: 1,
      statementTimeoutMs: 1000,
    });
    onTestFinished(() => db.destroy());
    proxy.pauseDatabase();
    await expect(db.transaction(async () => {})).rejects.toThrow('Query read timeout');
    proxy.resumeDatabase();

    await db.raw('create table written_after_pause ()');

    expect(await deployment.dependencies.db.schema.hasTable('written_after_pause')).toBe(true);
  });
});
