import { once } from 'node:events';
import express from 'express';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';
import { countTasks } from './database/tasks.js';
import { StartupError } from './domain/errors.js';

const METRICS_HOST = '127.0.0.1';
const TASK_COUNT_TIMEOUT_MS = 2000;

function registerGauges(registers, { db, longRunningDb, io }) {
  new Gauge({
    name: 'haulnote_database_connections',
    help: 'Connections that are used or free, and callers that are waiting for one',
    labelNames: ['pool', 'state'],
    registers,
    collect() {
      for (const [name, { client }] of Object.entries({ request: db, long_running: longRunningDb })) {
        this.set({ pool: name, state: 'used' }, client.pool.numUsed());
        this.set({ pool: name, state: 'free' }, client.pool.numFree());
        this.set({ pool: name, state: 'waiting' }, client.pool.numPendingAcquires());
      }
    },
  });
  new Gauge({
    name: 'haulnote_sockets',
    help: 'Connected sockets',
    registers,
    collect() {
      this.set(io.sockets.sockets.size);
    },
  });
  new Gauge({
    name: 'haulnote_tasks',
    help: 'Tasks of all processes that are due and waiting, running, or out of attempts',
    labelNames: ['task', 'state'],
    registers,
    async collect() {
      // The other metrics matter most while the database is unavailable.
      const rows = await countTasks(db)
        .timeout(TASK_COUNT_TIMEOUT_MS)
        .catch(() => []);
      this.reset();
      for (const { count, ...labels } of rows) this.set(labels, count);
    },
  });
}

/** @param {{ db: object, longRunningDb: object, io: object }} sources */
export function createMetrics(sources) {
  const registry = new Registry();
  const registers = [registry];
  registerGauges(registers, sources);

  return {
    registry,
    requestDuration: new Histogram({
      name: 'haulnote_http_request_duration_seconds',
      help: 'Time from the request headers to the end of the response',
      labelNames: ['method', 'route', 'status'],
      registers,
    }),
    shedRequests: new Counter({
      name: 'haulnote_shed_requests_total',
      help: 'Position requests refused under overload',
      registers,
    }),
    smsFailures: new Counter({
      name: 'haulnote_sms_failures_total',
      help: 'Requests to the SMS gateway that failed or timed out',
      registers,
    }),
  };
}

/** The same gateway, whose failures are counted. */
export function countSmsFailures(smsGateway, metrics) {
  function sendSms(sms, options) {
    return smsGateway.sendSms(sms, options).catch((error) => {
      metrics.smsFailures.inc();
      throw error;
    });
  }

  return { ...smsGateway, sendSms };
}

/** Metrics need no sign-in, so they are served on loopback whatever HOST is. */
export async function startMetricsServer(registry, port) {
  // Includes the event loop's delay, memory and CPU time.
  collectDefaultMetrics({ register: registry });
  const httpServer = express()
    .get('/metrics', async (request, response) => {
      response.type(registry.contentType).send(await registry.metrics());
    })
    .listen(port, METRICS_HOST);
  await once(httpServer, 'listening').catch((error) => {
    throw new StartupError(`Cannot listen on ${METRICS_HOST}:${port} (METRICS_PORT): ${error.code}`);
  });

  return {
    url: `http://${METRICS_HOST}:${httpServer.address().port}/metrics`,
    close: () => httpServer.close().closeAllConnections(),
  };
}
