import { toApiError } from '../domain/systemErrors.js';
import { authenticateToken } from '../services/sessions.js';
import { listInitialRooms } from './rooms.js';

export function registerSocketHandlers(io, dependencies) {
  io.use(async (socket, next) => {
    try {
      socket.data.user = await authenticateToken(dependencies, socket.handshake.auth.token);
      next();
    } catch (error) {
      // Socket.IO passes only `message` and `data` to the client's `connect_error` listener.
      const apiError = toApiError(error);
      next(Object.assign(new Error(apiError.message), { data: apiError.toJSON() }));
    }
  });

  io.on('connection', (socket) => {
    socket.join(listInitialRooms(socket.data.user));
  });
}
