import path from 'node:path';
import { migrateDatabase } from '../scripts/migrateDatabase.js';
import { systemClock } from '../src/adapters/systemClock.js';
import { DEFAULT_DATABASE_URL, readConfig } from '../src/config.js';
import { createLogger } from '../src/logger.js';
import { runCommand } from '../src/runCommand.js';
import { startServer } from '../src/server.js';
import { startTaskRunner } from '../src/tasks/taskRunner.js';
import { createDatabaseIfMissing } from './databases.js';
import { seedDatabase } from './seed/index.js';
import { TEST_LOGINS } from './seed/users.js';
import { createSmsInbox } from './smsInbox.js';
import { startToolsServer } from './toolsServer.js';
import { startVehicleSimulator } from './vehicleSimulator.js';

const DEVELOPMENT_SETTINGS = {
  DATABASE_URL: DEFAULT_DATABASE_URL,
  AUTH_SECRET: 'development-secret-never-for-production',
  // A phone's dev client connects over the local network.
  HOST: '0.0.0.0',
  MEDIA_DIRECTORY: path.join(import.meta.dirname, 'media'),
  CORS_ORIGINS: 'http://localhost:8090,http://127.0.0.1:8090',
  LOG_LEVEL: 'warn',
};

await runCommand(async () => {
  const config = readConfig({ ...DEVELOPMENT_SETTINGS, ...process.env });
  await createDatabaseIfMissing(config.databaseUrl);
  await migrateDatabase(config.databaseUrl);

  const smsInbox = createSmsInbox(({ to, text }) => console.log(`SMS to ${to}: ${text}`));
  const logger = createLogger(config.logLevel);
  const server = await startServer({ config, logger, smsGateway: smsInbox, clock: systemClock });
  await seedDatabase(server.dependencies);
  await startTaskRunner(server.dependencies);
  startVehicleSimulator(server.dependencies);
  await startToolsServer({
    db: server.dependencies.db,
    port: config.port + 1,
    corsOrigins: config.corsOrigins,
    smsInbox,
    testLogins: TEST_LOGINS,
  });

  console.log(`API      http://localhost:${config.port}`);
  console.log('Metro    http://localhost:8081 (for a dev client on a phone)');
  console.log('Preview  http://localhost:8090');
  console.log('Test logins. Each code appears here and beside the preview:');
  for (const { role, phone, name } of TEST_LOGINS) console.log(`  ${role.padEnd(12)} ${phone}  ${name}`);
});
