import { listEndedSessionIds } from '../services/accounts/sessions.js';
import { startIntervalTask } from './intervalTask.js';

const REAUTHORISATION_INTERVAL_MS = 5000;

async function reauthoriseSockets(io, dependencies) {
  const sockets = [...io.sockets.sockets.values()];
  if (sockets.length === 0) return;

  const sessionIds = sockets.map(({ data }) => data.user.sessionId);
  const endedSessionIds = new Set(await listEndedSessionIds(dependencies, sessionIds));
  for (const socket of sockets) {
    if (endedSessionIds.has(socket.data.user.sessionId)) socket.disconnect(true);
  }
}

/**
 * Compares the sessions of this process's sockets with the database. An event normally disconnects the socket of an
 * ended session at once, but that event is lost when a process fails between its commit and its NOTIFY.
 */
export function startReauthorisation(io, dependencies) {
  return startIntervalTask({
    intervalMs: REAUTHORISATION_INTERVAL_MS,
    runTask: () => reauthoriseSockets(io, dependencies),
    onError: (error) => dependencies.logger.warn({ err: error }, 'Cannot reauthorise sockets'),
  });
}
