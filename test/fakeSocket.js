import { EventEmitter } from 'node:events';

/** A Socket.IO client that never connects by itself. A test delivers server events with `receiveEvent`. */
export function createFakeSocket() {
  const emitter = new EventEmitter();
  const socket = {
    connected: false,
    on: (event, listener) => emitter.on(event, listener),
    off: (event, listener) => emitter.off(event, listener),
    emit: jest.fn(),
    emitWithAck: jest.fn(async () => ({ data: {} })),
    timeout: () => socket,
    connect: jest.fn(() => socket),
    disconnect: jest.fn(() => socket),
    receiveEvent: (event, payload) => emitter.emit(event, payload),
  };
  return socket;
}
