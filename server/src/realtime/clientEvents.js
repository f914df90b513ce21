import { NotFoundError } from '../domain/errors.js';
import { markThreadRead, sendMessage, subscribeToThread } from '../services/messages.js';
import { assertPayloadValid } from './payloadValidation.js';
import { getJobRoom, getPositionRoom, listJoinedPositionRooms, POSITION_FILTER_ROOM } from './rooms.js';

async function joinJobRoom(dependencies, user, { jobId }, socket) {
  await subscribeToThread(dependencies, user, jobId, (job) => socket.join(getJobRoom(job.id)));
  return { jobId };
}

async function leaveJobRoom(dependencies, user, { jobId }, socket) {
  await socket.leave(getJobRoom(jobId.toLowerCase()));
  return { jobId };
}

/** Replaces the socket's previous subscription. With `jobIds` null it receives every visible job, as by default. */
function subscribeToPositions(dependencies, user, { jobIds }, socket) {
  for (const room of listJoinedPositionRooms(socket)) socket.leave(room);
  if (jobIds) {
    socket.join([POSITION_FILTER_ROOM, ...jobIds.map((jobId) => getPositionRoom(jobId.toLowerCase()))]);
  }
  return {};
}

/** The events that a client may send. `schemaName` is the payload's schema in openapi.yaml. */
export const CLIENT_EVENTS = [
  { name: 'job:join', schemaName: 'JobRoomEvent', handleEvent: joinJobRoom },
  { name: 'job:leave', schemaName: 'JobRoomEvent', handleEvent: leaveJobRoom },
  { name: 'message:send', schemaName: 'MessageSendEvent', handleEvent: sendMessage },
  { name: 'message:read', schemaName: 'MessageReadEvent', handleEvent: markThreadRead },
  { name: 'positions:subscribe', schemaName: 'PositionSubscription', handleEvent: subscribeToPositions },
];

/** Validates and handles an event. Returns the `data` of its acknowledgement. */
export function dispatchClientEvent(dependencies, user, socket, { name, payload }) {
  const event = CLIENT_EVENTS.find((candidate) => candidate.name === name);
  if (!event) throw new NotFoundError('Event', name);

  assertPayloadValid(event.schemaName, payload);
  return event.handleEvent(dependencies, user, payload, socket);
}
