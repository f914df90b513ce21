import { listPositionUpdates } from '../services/tracking/vehicles.js';
import { startIntervalTask } from './intervalTask.js';
import { listViewerRooms } from './rooms.js';

const BROADCAST_INTERVAL_MS = 1000;
const RELAY_EVENT = 'positions:changed';

function drainSet(set) {
  const values = [...set];
  set.clear();
  return values;
}

function groupUpdatesByRoom(rows, connectedRooms) {
  const updatesByRoom = new Map();
  for (const row of rows) {
    const { orgId, transporterId, ...update } = row;
    for (const room of listViewerRooms(row).filter((name) => connectedRooms.has(name))) {
      if (!updatesByRoom.has(room)) updatesByRoom.set(room, []);
      updatesByRoom.get(room).push(update);
    }
  }
  return updatesByRoom;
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

    const jobIds = drainSet(jobIdsToEmit);
    const connectedRooms = io.sockets.adapter.rooms;
    if (jobIds.length === 0 || connectedRooms.size === 0) return;

    const rows = await listPositionUpdates(dependencies, jobIds);
    for (const [room, items] of groupUpdatesByRoom(rows, connectedRooms)) {
      io.local.to(room).emit('positions:updated', { items });
    }
  }

  io.on(RELAY_EVENT, (jobIds) => jobIds.forEach((jobId) => jobIdsToEmit.add(jobId)));

  const { stop } = startIntervalTask({
    intervalMs: BROADCAST_INTERVAL_MS,
    runTask: broadcastPositions,
    onError: (error) => dependencies.logger.warn({ err: error }, 'Cannot broadcast positions'),
  });

  return { queueJob, stop };
}
