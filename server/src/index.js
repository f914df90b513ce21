import { createKannelSmsGateway } from './adapters/smsGateway.js';
import { systemClock } from './adapters/systemClock.js';
import { readConfig, readSmsGatewayUrl } from './config.js';
import { createLogger } from './logger.js';
import { runCommand } from './runCommand.js';
import { startServer } from './server.js';
import { startTaskRunner } from './tasks/taskRunner.js';

await runCommand(async () => {
  const config = readConfig(process.env);
  const logger = createLogger(config.logLevel);
  const smsGateway = createKannelSmsGateway(readSmsGatewayUrl(process.env));

  const server = await startServer({ config, logger, smsGateway, clock: systemClock });
  const taskRunner = await startTaskRunner(server.dependencies);
  logger.info({ url: server.url }, 'Listening');

  async function stopProcess(signal) {
    logger.info({ signal }, 'Shutting down');
    await taskRunner.stop();
    await server.stop();
  }

  process.once('SIGTERM', stopProcess);
  process.once('SIGINT', stopProcess);
});
