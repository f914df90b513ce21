import { isJobVisible } from '../domain/visibility.js';
import { listEndedSessionIds } from '../services/accounts/sessions.js';
import { getJobScopesById } from '../services/jobs/jobs.js';
import { startIntervalTask } from './intervalTask.js';
import { getJobRoom, listJoinedJobIds } from './rooms.js';

const REAUTHORISATION_INTERVAL_MS = 5000;

function removeFromJobRoom(socket, jobId) {
  socket.leave(getJobRoom(jobId));
  socket.emit('job:updated', { jobId });
}

async function reauthoriseSockets(io, dependencies) {
  // Read before the queries, so that a room that is joined meanwhile is not compared with an older row.
  const connections = Array.from(io.sockets.sockets.values(), (socket) => ({
    socket,
    user: socket.data.user,
    jobIds: listJoinedJobIds(socket),
  }));
  if (connections.length === 0) return;

  const joinedJobIds = connections.flatMap(({ jobIds }) => jobIds);
  const sessionIds = connections.map(({ user }) => user.sessionId);
  const scopesByJobId = await getJobScopesById(dependencies, joinedJobIds);
  const endedSessionIds = new Set(await listEndedSessionIds(dependencies, sessionIds));

  for (const { socket, user, jobIds } of connections) {
    const revokedJobIds = jobIds.filter((jobId) => !isJobVisible(scopesByJobId.get(jobId), user));
    for (const jobId of revokedJobIds) removeFromJobRoom(socket, jobId);
    if (endedSessionIds.has(user.sessionId)) socket.disconnect(true);
  }
}

/**
 * Compares the sessions and job rooms of this process's sockets with the database. An event normally ends a
 * socket's access at once, but that event is lost when a process fails between its commit and its NOTIFY.
 */
export function startReauthorisation(io, dependencies) {
  return startIntervalTask({
    intervalMs: REAUTHORISATION_INTERVAL_MS,
    runTask: () => reauthoriseSockets(io, dependencies),
    onError: (error) => dependencies.logger.warn({ err: error }, 'Cannot reauthorise sockets'),
  });
}
