import { getDistanceKm } from '../geography/geometry.js';
import { NO_SIGNAL_TIMEOUT_MS } from './alerts.js';
import { canReach } from './outliers.js';
import { MIN_MOVING_SPEED_KMH } from './speedWindow.js';
import { getMarkerPosition, isVehicleMoving } from './track.js';

const SAME_VEHICLE_RADIUS_KM = 0.2;
// Three reporting intervals.
const HANDOVER_TIMEOUT_MS = 90 * 1000;

/** Whether `position`, from another session than the followed one, comes from the phone that is in the vehicle. */
function isFromVehicle(track, sessionId, position) {
  const markerPosition = getMarkerPosition(track);
  if (getDistanceKm(markerPosition, position) <= SAME_VEHICLE_RADIUS_KM) return true;

  const silenceMs = Math.abs(position.at - track.latestAt);
  const isMoving = position.speedKmh >= MIN_MOVING_SPEED_KMH;
  if (!canReach(markerPosition, position)) {
    return isMoving && (!isVehicleMoving(track) || silenceMs >= NO_SIGNAL_TIMEOUT_MS);
  }
  // A phone that was left at home becomes reachable once the vehicle has been offline for long enough.
  return isMoving || (silenceMs >= HANDOVER_TIMEOUT_MS && sessionId !== track.ignoredSessionId);
}

/** A driver can be signed in on two phones. Returns the track with the `sessionId` to follow after this batch. */
export function selectFollowedSession(track, sessionId, positions) {
  if (track.sessionId === sessionId) return track;
  if (!track.sessionId || positions.some((position) => isFromVehicle(track, sessionId, position))) {
    return { ...track, sessionId, ignoredSessionId: track.sessionId };
  }
  return { ...track, ignoredSessionId: sessionId };
}
