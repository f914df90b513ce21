import { getVisibilityScope, listJobScopes } from '../domain/visibility.js';

const POSITION_ROOM_PREFIX = 'positions:';

/** The sockets that receive `positions:updated` only for the jobs whose position rooms they have joined. */
export const POSITION_FILTER_ROOM = `${POSITION_ROOM_PREFIX}filtered`;

export function getScopeRoom({ field, id }) {
  return `${field}:${id}`;
}

export function getUserRoom(userId) {
  return `user:${userId}`;
}

export function getSessionRoom(sessionId) {
  return `session:${sessionId}`;
}

/**
 * The room that a client joins explicitly to follow a job's chat. Each scope has its own, and an event goes only to
 * those of the job's current scopes, so a former driver or transporter receives none.
 */
export function getJobRoom(jobId, scope) {
  return `job:${jobId}:${getScopeRoom(scope)}`;
}

/** Membership grants no access: the broadcaster also requires one of the job's viewer rooms. */
export function getPositionRoom(jobId) {
  return POSITION_ROOM_PREFIX + jobId;
}

export function listJoinedPositionRooms(socket) {
  return [...socket.rooms].filter((room) => room.startsWith(POSITION_ROOM_PREFIX));
}

/** The rooms that a socket joins when it connects. */
export function listInitialRooms(user) {
  return [getUserRoom(user.id), getSessionRoom(user.sessionId), getScopeRoom(getVisibilityScope(user))];
}

/** The rooms of everyone who may see `job`. */
export function listViewerRooms(job) {
  return listJobScopes(job).map(getScopeRoom);
}
