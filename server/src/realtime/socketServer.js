import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { createRelayPool } from './relayPool.js';

const MAX_EVENT_SIZE_BYTES = 64 * 1024;
// PostgreSQL's limit. The adapter's default is one byte more.
const MAX_NOTIFY_PAYLOAD_BYTES = 7999;
// The adapter tries to listen again every 1 to 3 s.
const LISTENER_TIMEOUT_MS = 5000;

/**
 * A process that is not listening misses the other processes' events, including those that end a socket's access.
 * It therefore holds no sockets in that state. Closing the transport makes a client reconnect and refetch.
 */
export function createSocketServer({ config, logger }) {
  const relayPool = createRelayPool({ config, logger }, closeLocalSockets);
  const io = new Server({
    adapter: createAdapter(relayPool, {
      errorHandler: handleRelayError,
      payloadThreshold: MAX_NOTIFY_PAYLOAD_BYTES,
    }),
    allowRequest: async (request, callback) => {
      callback(null, await relayPool.waitUntilListening(LISTENER_TIMEOUT_MS));
    },
    cors: { origin: config.corsOrigins },
    maxHttpBufferSize: MAX_EVENT_SIZE_BYTES,
    serveClient: false,
  });

  io.on('connection', (socket) => {
    if (!relayPool.isListening()) socket.conn.close();
  });

  function closeLocalSockets() {
    for (const socket of io.sockets.sockets.values()) socket.conn.close();
  }

  // A large event is read from a table, so a failed query can also mean a missed event.
  function handleRelayError(error) {
    logger.warn({ err: error }, 'Cannot relay a socket event');
    closeLocalSockets();
  }

  /** Also closes the attached HTTP server, after its requests in flight have finished. */
  async function closeSocketServer() {
    await io.close();
    await relayPool.end();
  }

  return { io, close: closeSocketServer };
}
