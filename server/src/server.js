import { createImageProcessor } from './adapters/imageProcessor.js';
import { createMediaStorage } from './adapters/mediaStorage.js';
import { createPdfWorkers } from './adapters/pdfWorkers.js';
import { createValhallaRouteProvider } from './adapters/routeProvider.js';
import { createSpreadsheetWorker } from './adapters/spreadsheetWorker.js';
import { createApp } from './app.js';
import { createBatchedQueries } from './database/batchedQueries.js';
import { connectToDatabase, LONG_RUNNING_POOL, REQUEST_POOL } from './database/connection.js';
import { createHttpServer, disableKeepAlive, startListening } from './httpServer.js';
import { countSmsFailures, createMetrics, startMetricsServer } from './metrics.js';
import { createLoadShedder } from './middleware/loadShedding.js';
import { createEventPublisher } from './realtime/eventPublisher.js';
import { startPositionBroadcaster } from './realtime/positionBroadcaster.js';
import { startReauthorisation } from './realtime/reauthorisation.js';
import { registerSocketHandlers } from './realtime/socketHandlers.js';
import { createSocketServer } from './realtime/socketServer.js';
import { createExportLimit } from './services/exportLimit.js';
import { createTrackingCache } from './services/tracking/cache.js';

/**
 * Composition root, shared by production, development and tests. `adapters` holds `config`, `logger`,
 * `clock` and `smsGateway`.
 */
export async function startServer(adapters) {
  const { config, logger } = adapters;
  const db = await connectToDatabase(config.databaseUrl, logger, REQUEST_POOL);
  const longRunningDb = await connectToDatabase(config.databaseUrl, logger, LONG_RUNNING_POOL);
  const socketServer = createSocketServer(adapters);
  const positionBroadcaster = startPositionBroadcaster(socketServer.io, { db, ...adapters });
  const metrics = createMetrics({ db, longRunningDb, io: socketServer.io });
  const dependencies = {
    db,
    longRunningDb,
    batchedQueries: createBatchedQueries(db),
    trackingCache: createTrackingCache(),
    eventPublisher: createEventPublisher(socketServer.io, positionBroadcaster),
    mediaStorage: await createMediaStorage(config.mediaDirectory),
    imageProcessor: createImageProcessor(),
    pdfWorkers: createPdfWorkers(),
    spreadsheetWorker: createSpreadsheetWorker(),
    exportLimit: createExportLimit(),
    routeProvider: config.routeProviderUrl ? createValhallaRouteProvider(config.routeProviderUrl) : null,
    loadShedder: createLoadShedder({ logger, metrics }),
    metrics,
    ...adapters,
    smsGateway: countSmsFailures(adapters.smsGateway, metrics),
  };

  const httpServer = createHttpServer(createApp(dependencies), dependencies.loadShedder.admitRequest);
  httpServer.on('connection', dependencies.loadShedder.pauseAdmission);
  socketServer.io.on('connection', (socket) => socket.onAny(dependencies.loadShedder.startYielding));
  socketServer.io.attach(httpServer);
  registerSocketHandlers(socketServer.io, dependencies);
  await startListening(httpServer, config);
  const metricsServer =
    config.metricsPort === undefined ? null : await startMetricsServer(metrics.registry, config.metricsPort);
  const reauthorisation = startReauthorisation(socketServer.io, dependencies);

  async function stopServer() {
    disableKeepAlive(httpServer);
    metricsServer?.close();
    await positionBroadcaster.stop();
    await reauthorisation.stop();
    await socketServer.close();
    await dependencies.pdfWorkers.close();
    await dependencies.spreadsheetWorker.close();
    await longRunningDb.destroy();
    await db.destroy();
  }

  return {
    dependencies,
    url: `http://${config.host}:${httpServer.address().port}`,
    metricsUrl: metricsServer?.url,
    stop: stopServer,
  };
}
