import { io } from 'socket.io-client';

const REFUSAL_RETRY_DELAY_MS = 5000;

/**
 * A session service that keeps one socket connected. `socket` outlives sessions, so its listeners are
 * registered once.
 */
export function createSocketClient({ apiUrl, sessionStore, onUnauthorized }) {
  let retryTimeoutId;
  const socket = io(apiUrl, { autoConnect: false, transports: ['websocket'], reconnectionDelayMax: 15_000 });

  function connectSocket() {
    const { token } = sessionStore.getState();
    if (!token || socket.connected) return;
    socket.auth = { token };
    // Disconnecting first cancels the reconnection backoff.
    socket.disconnect().connect();
  }

  // Socket.IO does not reconnect by itself after the server has refused or closed the connection.
  socket.on('connect_error', (error) => {
    if (error.data?.code === 'unauthorized') onUnauthorized(socket.auth.token);
    else if (!socket.active) retryTimeoutId = setTimeout(connectSocket, REFUSAL_RETRY_DELAY_MS);
  });
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') connectSocket();
  });

  function disconnectSocket() {
    clearTimeout(retryTimeoutId);
    socket.disconnect();
  }

  return { socket, synchronize: connectSocket, stop: disconnectSocket };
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
