import { io } from 'socket.io-client';
import { getBackoffDelayMs } from '../utils/timing';

const REFUSAL_BACKOFF = { initialDelayMs: 5000, maxDelayMs: 60_000 };
// The jitter spreads a fleet's reconnections after a server restart.
const RECONNECTION_OPTIONS = {
  reconnectionDelay: 2000,
  reconnectionDelayMax: 30_000,
  randomizationFactor: 0.9,
};

/**
 * A session service that keeps one socket connected. `socket` outlives sessions, so its listeners are
 * registered once.
 */
export function createSocketClient({ apiUrl, appStateMonitor, sessionStore, onUnauthorized }) {
  let retryTimeoutId;
  let retryCount = 0;
  const socket = io(apiUrl, { autoConnect: false, transports: ['websocket'], ...RECONNECTION_OPTIONS });

  function connectSocket() {
    const { token } = sessionStore.getState();
    if (!token || socket.connected) return;
    socket.auth = { token };
    // Disconnecting first cancels the reconnection backoff.
    socket.disconnect().connect();
  }

  function scheduleRetry() {
    clearTimeout(retryTimeoutId);
    retryTimeoutId = setTimeout(connectSocket, getBackoffDelayMs({ ...REFUSAL_BACKOFF, retryCount }));
    retryCount += 1;
  }

  // A runtime that a background task has started ends with that task.
  function connectInForeground() {
    if (appStateMonitor.isForeground()) connectSocket();
  }

  socket.on('connect', () => {
    retryCount = 0;
  });
  // Socket.IO does not reconnect by itself after the server has refused or closed the connection.
  socket.on('connect_error', (error) => {
    if (error.data?.code === 'unauthorized') onUnauthorized(socket.auth.token);
    else if (!socket.active) scheduleRetry();
  });
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') connectSocket();
  });

  function disconnectSocket() {
    clearTimeout(retryTimeoutId);
    socket.disconnect();
  }

  return { socket, synchronize: connectInForeground, stop: disconnectSocket };
}

const ACKNOWLEDGEMENT_TIMEOUT_MS = 5000;

/**
 * Resolves with the acknowledgement, `{ data }` or `{ error }`, or with null when none arrives. Nothing is emitted
 * while disconnected, because Socket.IO would buffer the event for the next connection, which may be another user's.
 */
export async function emitSocketEvent(socket, eventName, payload) {
  if (!socket.connected) return null;
  return socket
    .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
    .emitWithAck(eventName, payload)
    .catch(() => null);
}
