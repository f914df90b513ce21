import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { createPool } from '../database.js';

// One connection listens and one publishes. A second publishing connection would reorder events.
const ADAPTER_POOL_SIZE = 2;
const MAX_EVENT_SIZE_BYTES = 64 * 1024;

export function createSocketServer({ config, logger }) {
  const pool = createPool(config.databaseUrl, ADAPTER_POOL_SIZE, logger);
  const io = new Server({
    adapter: createAdapter(pool, {
      errorHandler: (error) => logger.warn({ err: error }, 'Cannot relay a socket event'),
    }),
    cors: { origin: config.corsOrigins },
    maxHttpBufferSize: MAX_EVENT_SIZE_BYTES,
    serveClient: false,
  });

  /** Also closes the attached HTTP server, after its requests in flight have finished. */
  async function closeSocketServer() {
    await io.close();
    await pool.end();
  }

  return { io, close: closeSocketServer };
}
