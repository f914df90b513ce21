import { createKannelSmsGateway } from './adapters/smsGateway.js';
import { systemClock } from './adapters/systemClock.js';
import { loadEnvironmentFile, readConfig, readSmsGatewayUrl } from './config.js';
import { assertSchemaMigrated } from './database/migrations.js';
import { createLogger } from './logger.js';
import { runCommand } from './runCommand.js';
import { startServer } from './server.js';
import { startTaskRunner } from './tasks/taskRunner.js';

const SHUTDOWN_TIMEOUT_MS = 60_000;

await runCommand(async () => {
  loadEnvironmentFile();
  const config = readConfig(process.env);
  const logger = createLogger(config.logLevel);
  const smsGateway = createKannelSmsGateway(readSmsGatewayUrl(process.env));

  await assertSchemaMigrated(config.databaseUrl);
  const server = await startServer({ config, logger, smsGateway, clock: systemClock });
  const taskRunner = await startTaskRunner(server.dependencies);

  const stopRequest = new Promise((resolve) => {
    process.once('SIGTERM', () => resolve({ reason: 'SIGTERM', exitCode: 0 }));
    process.once('SIGINT', () => resolve({ reason: 'SIGINT', exitCode: 0 }));
    taskRunner.completion.then(() => resolve({ reason: 'The task runner has stopped', exitCode: 1 }));
  });
  logger.info({ url: server.url, metricsUrl: server.metricsUrl }, 'Listening');

  const { reason, exitCode } = await stopRequest;
  logger[exitCode === 0 ? 'info' : 'error']({ reason }, 'Shutting down');
  setTimeout(() => {
    logger.error(`Requests or tasks are still running after ${SHUTDOWN_TIMEOUT_MS} ms`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS);
  await taskRunner.stop();
  await server.stop();
  process.exit(exitCode);
});
