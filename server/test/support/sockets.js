import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

export function waitForEvent(socket, eventName) {
  return new Promise((resolve) => socket.once(eventName, resolve));
}

/** Resolves with a connected socket, which is closed when the test ends. */
export function connectSocket(server, { token }) {
  const socket = io(server.url, { auth: { token }, transports: ['websocket'], reconnection: false });
  onTestFinished(() => socket.close());
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', reject);
  });
}
