import pLimit from 'p-limit';
import { UnauthorizedError } from '../domain/errors.js';
import { toApiError } from '../domain/systemErrors.js';
import { createUserLimit } from '../services/accounts/requestLimits.js';
import { authenticateToken } from '../services/accounts/sessions.js';
import { dispatchClientEvent } from './clientEvents.js';
import { listInitialRooms } from './rooms.js';

function authenticateSocket(dependencies, socket) {
  return authenticateToken(dependencies, socket.handshake.auth.token);
}

/** Logs a server fault, and returns the error body for the client. */
function reportSocketError({ logger }, error) {
  const apiError = toApiError(error);
  if (apiError.status >= 500) logger.error({ err: error }, 'Socket request failed');
  return apiError.toJSON();
}

async function joinInitialRooms(dependencies, socket) {
  socket.join(listInitialRooms(socket.data.user));
  try {
    // A session that ended during the handshake found no socket in its room to disconnect.
    await authenticateSocket(dependencies, socket);
  } catch {
    // Closing the transport makes the client reconnect, and the next handshake reports the cause.
    socket.conn.close();
  }
}

/** Never rejects. `acknowledge` is undefined when the client passed no callback. */
async function processEvent(dependencies, socket, event, acknowledge) {
  try {
    const user = await authenticateSocket(dependencies, socket);
    const data = await dispatchClientEvent(dependencies, user, socket, event);
    acknowledge?.({ data });
  } catch (error) {
    const errorBody = reportSocketError(dependencies, error);
    acknowledge?.({ error: errorBody });
    if (error instanceof UnauthorizedError) socket.disconnect(true);
  }
}

/** A socket's events run one at a time, so that messages keep their order and a leave follows its join. */
function listenForEvents(dependencies, socket, userLimit) {
  const runInOrder = pLimit(1);
  socket.onAny(async (name, ...eventArguments) => {
    const acknowledge = typeof eventArguments.at(-1) === 'function' ? eventArguments.pop() : undefined;
    const event = { name, payload: eventArguments[0] };
    try {
      await userLimit.countRequest(socket.data.user.id, { isWrite: true });
      runInOrder(() => processEvent(dependencies, socket, event, acknowledge));
    } catch (error) {
      acknowledge?.({ error: reportSocketError(dependencies, error) });
    }
  });
}

export function registerSocketHandlers(io, dependencies) {
  const userLimit = createUserLimit(dependencies.config);

  io.use(async (socket, next) => {
    try {
      socket.data.user = await authenticateSocket(dependencies, socket);
      next();
    } catch (error) {
      // Socket.IO passes only `message` and `data` to the client's `connect_error` listener.
      const data = reportSocketError(dependencies, error);
      next(Object.assign(new Error(data.message), { data }));
    }
  });

  io.on('connection', (socket) => {
    listenForEvents(dependencies, socket, userLimit);
    joinInitialRooms(dependencies, socket);
  });
}
