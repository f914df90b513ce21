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
