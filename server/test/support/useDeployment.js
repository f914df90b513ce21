import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, inject } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { startSmsGateway } from '../../dev/smsInbox.js';
import { systemClock } from '../../src/adapters/systemClock.js';
import { readConfig } from '../../src/config.js';
import { connectToDatabase } from '../../src/database/connection.js';
import { createClient } from './accountFixtures.js';
import { spawnServerProcess } from './serverProcess.js';

/** The same user, with a `client` that calls `server`. */
export function switchServer(user, server) {
  return { ...user, client: createClient(server, user.token) };
}

/**
 * Gives the calling test file a database, a media directory and an SMS gateway for production processes to share.
 * The returned object gains `directory`, `settings` and `dependencies` before the first test.
 */
export function useDeployment() {
  const processes = [];
  const deployment = { spawnProcess, startProcess, killProcesses };

  function spawnProcess(settings, options) {
    const env = { ...deployment.settings, ...settings };
    processes.push(spawnServerProcess({ cwd: deployment.directory, env, ...options }));
    return processes.at(-1);
  }

  /** Resolves with a listening process, which the fixtures accept as a `server`. */
  async function startProcess(settings, options) {
    const serverProcess = spawnProcess(settings, options);
    const { url, metricsUrl } = await serverProcess.waitForLogEntry('Listening');
    return { ...serverProcess, url, metricsUrl, dependencies: deployment.dependencies };
  }

  async function killProcesses() {
    await Promise.all(processes.splice(0).map((serverProcess) => serverProcess.sendSignal('SIGKILL')));
  }

  beforeAll(async () => {
    const smsGateway = await startSmsGateway();
    deployment.directory = await mkdtemp(path.join(os.tmpdir(), 'haulnote-deployment-'));
    deployment.settings = {
      DATABASE_URL: await createTemporaryDatabase(inject('templateUrl')),
      AUTH_SECRET: 'test-secret-of-at-least-32-characters',
      SMS_GATEWAY_URL: smsGateway.url,
      MEDIA_DIRECTORY: path.join(deployment.directory, 'media'),
      PORT: '0',
    };
    const config = readConfig(deployment.settings);
    const db = await connectToDatabase(config.databaseUrl);
    deployment.dependencies = { config, db, smsGateway, clock: systemClock };
  });

  afterAll(async () => {
    const { config, db, smsGateway } = deployment.dependencies;
    await killProcesses();
    smsGateway.stop();
    await db.destroy();
    await dropDatabase(config.databaseUrl);
    await rm(deployment.directory, { recursive: true });
  });

  return deployment;
}
