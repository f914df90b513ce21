import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

export const VIEWPORT = { width: 390, height: 844, top: 72, bottom: 300 };

export function getTimestamp(offsetMinutes) {
  return new Date(Date.now() + offsetMinutes * 60_000).toISOString();
}

export function buildPosition(fields) {
  return { lat: -26.53, lng: 29.98, at: getTimestamp(-1), speedKmh: 72, heading: 135, ...fields };
}

export function buildVehicle(fields) {
  return {
    jobId: randomUUID(),
    driverId: randomUUID(),
    vehicleReg: 'KX42RT MP',
    status: 'en_route_to_offload',
    lastPosition: buildPosition(),
    isLate: false,
    noSignalSince: null,
    hasOpenIssue: false,
    jobRef: 'J-004821',
    driverName: 'Sipho Mahlangu',
    alertKinds: [],
    otherJobs: [],
    ...fields,
  };
}

/** The response of `GET /vehicle-map`, by default for a small fleet. */
export function buildVehicleMap(vehicles, fields) {
  return {
    isComplete: true,
    counts: { all: vehicles.length },
    unlocatedCount: 0,
    bounds: null,
    vehicles,
    clusters: [],
    ...fields,
  };
}

export function buildStop(fields) {
  return {
    lat: -26.53,
    lng: 29.98,
    startedAt: getTimestamp(-180),
    endedAt: getTimestamp(-70),
    isOngoing: false,
    isUnexpected: true,
    site: null,
    usualStop: null,
    location: { town: 'Pongola', distanceKm: 9, direction: 'west' },
    ...fields,
  };
}

/** An item of `positions:updated` that is newer than the default position. */
export function buildPositionUpdate({ id, jobId = id, driverId, status }, fields) {
  const lastPosition = buildPosition({ at: getTimestamp(0) });
  return {
    jobId,
    driverId,
    status,
    lastPosition,
    etaAt: getTimestamp(60),
    remainingKm: 75,
    trackVersion: 2,
    isLate: false,
    noSignalSince: null,
    ...fields,
  };
}

export function buildBasemap(towns = []) {
  return {
    land: { type: 'MultiPolygon', coordinates: [] },
    borders: { type: 'MultiLineString', coordinates: [] },
    towns,
  };
}

/** Jest computes no layout, and a map is drawn only once it is measured. */
export async function measureMap() {
  const { width, height, top, bottom } = VIEWPORT;
  const frame = await screen.findByTestId('map-frame');
  await act(async () => {
    fireEvent(frame, 'layout', { nativeEvent: { layout: { y: 0, width, height } } });
    fireEvent(screen.getByTestId('map-uncovered-area'), 'layout', {
      nativeEvent: { layout: { y: top, width, height: height - top - bottom } },
    });
  });
}

/** Drags the map of the open pin editor. */
export async function movePinEast(distancePx) {
  await measureMap();
  await act(async () =>
    fireGestureHandler(getByGestureTestId('map-pan'), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { translationX: -distancePx },
    ]),
  );
}

export function receivePositions({ socket }, items) {
  return act(async () => socket.receiveEvent('positions:updated', { items }));
}
