import { NotFoundError } from '../domain/errors.js';
import { getVisibilityScope } from '../domain/visibility.js';
import { assertThreadVisible, markThreadRead, sendMessage } from '../services/messages.js';
import { assertPayloadValid } from './payloadValidation.js';
import { getJobRoom, getPositionRoom, listJoinedPositionRooms, POSITION_FILTER_ROOM } from './rooms.js';

async function joinJobRoom(dependencies, user, { jobId }, socket) {
  await assertThreadVisible(dependencies, user, jobId);
  await socket.join(getJobRoom(jobId.toLowerCase(), getVisibilityScope(user)));
  return { jobId };
}

async function leaveJobRoom(dependencies, user, { jobId }, socket) {
  await socket.leave(getJobRoom(jobId.toLowerCase(), getVisibilityScope(user)));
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
