import { listPositionUpdates } from '../services/tracking/vehicles.js';
import { startIntervalTask } from './intervalTask.js';
import { getPositionRoom, listViewerRooms, POSITION_FILTER_ROOM } from './rooms.js';

const BROADCAST_INTERVAL_MS = 1000;
const RELAY_EVENT = 'positions:changed';

function drainSet(set) {
  const values = [...set];
  set.clear();
  return values;
}

/** Without an unfiltered socket, only the jobs that some socket has subscribed to are read. */
function selectRequestedJobIds(io, jobIds) {
  const { rooms } = io.sockets.adapter;
  const hasUnfilteredSocket = io.sockets.sockets.size > (rooms.get(POSITION_FILTER_ROOM)?.size ?? 0);
  return hasUnfilteredSocket ? jobIds : jobIds.filter((jobId) => rooms.has(getPositionRoom(jobId)));
}

/** `listRecipients(row)` returns room names or socket IDs. */
function groupUpdates(rows, listRecipients) {
  const updatesByRecipient = new Map();
  for (const row of rows) {
    const { orgId, transporterId, ...update } = row;
    for (const recipient of listRecipients(row)) {
      if (!updatesByRecipient.has(recipient)) updatesByRecipient.set(recipient, []);
      updatesByRecipient.get(recipient).push(update);
    }
  }
  return updatesByRecipient;
}

function emitUpdates(io, rows) {
  const { rooms } = io.sockets.adapter;
  const listConnectedRooms = (row) => listViewerRooms(row).filter((room) => rooms.has(room));
  const listSubscriberIds = (row) =>
    [...(rooms.get(getPositionRoom(row.jobId)) ?? [])].filter((socketId) =>
      listConnectedRooms(row).some((room) => rooms.get(room).has(socketId)),
    );

  for (const [room, items] of groupUpdates(rows, listConnectedRooms)) {
    // Socket.IO's `except` would copy the IDs of all filtered sockets once for each room.
    const socketIds = [...rooms.get(room)].filter(
      (socketId) => !rooms.get(POSITION_FILTER_ROOM)?.has(socketId),
    );
    if (socketIds.length > 0) io.local.to(socketIds).emit('positions:updated', { items });
  }
  for (const [socketId, items] of groupUpdates(rows, listSubscriberIds)) {
    io.local.to(socketId).emit('positions:updated', { items });
  }
}

/**
 * Emits `positions:updated` once a second. An emit across processes costs a NOTIFY for each room, so the
 * processes exchange only job IDs, in one message, and each emits to its own sockets. A job's viewers are
 * read at that moment, so a reassignment in between is respected.
 */
export function startPositionBroadcaster(io, dependencies) {
  const jobIdsToRelay = new Set();
  const jobIdsToEmit = new Set();

  function queueJob(jobId) {
    jobIdsToRelay.add(jobId);
    jobIdsToEmit.add(jobId);
  }

  async function broadcastPositions() {
    if (jobIdsToRelay.size > 0) io.serverSideEmit(RELAY_EVENT, drainSet(jobIdsToRelay));

    const jobIds = selectRequestedJobIds(io, drainSet(jobIdsToEmit));
    if (jobIds.length > 0) emitUpdates(io, await listPositionUpdates(dependencies, jobIds));
  }

  io.on(RELAY_EVENT, (jobIds) => jobIds.forEach((jobId) => jobIdsToEmit.add(jobId)));

  const { stop } = startIntervalTask({
    intervalMs: BROADCAST_INTERVAL_MS,
    runTask: broadcastPositions,
    onError: (error) => dependencies.logger.warn({ err: error }, 'Cannot broadcast positions'),
  });

  return { queueJob, stop };
}
