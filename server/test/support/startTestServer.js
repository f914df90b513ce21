import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { createAdjustableClock } from '../../dev/adjustableClock.js';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { createSmsInbox } from '../../dev/smsInbox.js';
import { readConfig } from '../../src/config.js';
import { createLogger } from '../../src/logger.js';
import { startServer } from '../../src/server.js';

/** Starts the real server on a free port, with its own copy of the database at `templateUrl`. */
export async function startTestServer(templateUrl, settings) {
  const config = {
    ...readConfig({
      DATABASE_URL: await createTemporaryDatabase(templateUrl),
      AUTH_SECRET: 'test-secret-of-at-least-32-characters',
      MEDIA_DIRECTORY: await mkdtemp(path.join(os.tmpdir(), 'haulnote-media-')),
      LOG_LEVEL: 'error',
      ...settings,
    }),
    port: 0,
    shouldValidateResponses: true,
  };
  const server = await startServer({
    config,
    logger: createLogger(config.logLevel, { write: (line) => console.error(line) }),
    clock: createAdjustableClock(),
    smsGateway: createSmsInbox(),
  });

  async function stopTestServer() {
    await server.stop();
    await dropDatabase(config.databaseUrl);
    await rm(config.mediaDirectory, { recursive: true });
  }

  return { ...server, stop: stopTestServer };
}
