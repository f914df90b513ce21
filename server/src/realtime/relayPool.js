import { setTimeout } from 'node:timers/promises';
import { createPool } from '../database/connection.js';

// One connection listens and one publishes. A second publishing connection would reorder events.
const POOL_SIZE = 2;

/**
 * The pool of @socket.io/postgres-adapter, which calls `connect` for its listening connection and `query` for
 * everything else. The adapter replaces a lost listening connection, but neither reports nor releases it.
 */
export function createRelayPool({ config, logger }, onListenerLost) {
  const pool = createPool(config.databaseUrl, POOL_SIZE, logger);
  let isListening = false;
  let listeningPromise;
  let resolveListening;

  function resetListeningState() {
    isListening = false;
    listeningPromise = new Promise((resolve) => {
      resolveListening = resolve;
    });
  }

  async function connectListener() {
    const client = await pool.connect();
    // The adapter's first query on this connection is LISTEN.
    client.once('drain', () => {
      isListening = true;
      resolveListening();
    });
    client.once('end', () => {
      resetListeningState();
      client.release(true);
      onListenerLost();
    });
    return client;
  }

  /** Resolves with false when the connection is still down after `timeoutMs`. */
  async function waitUntilListening(timeoutMs) {
    if (!isListening) await Promise.race([listeningPromise, setTimeout(timeoutMs, null, { ref: false })]);
    return isListening;
  }

  resetListeningState();
  return {
    connect: connectListener,
    query: (text, values) => pool.query(text, values),
    end: () => pool.end(),
    isListening: () => isListening,
    waitUntilListening,
  };
}
