/** Makes the fake socket report a new connection. */
export function simulateConnect(socket) {
  socket.connected = true;
  socket.receiveEvent('connect');
}

export function listEmittedPayloads(socket, eventName) {
  return socket.emitWithAck.mock.calls.filter(([name]) => name === eventName).map(([, payload]) => payload);
}
