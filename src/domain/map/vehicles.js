import { i18n } from '../../i18n';

const MIN_MOVING_SPEED_KMH = 5;

/** The keys are the API's `VehicleFilter`, the most urgent first. */
export const CONDITION_APPEARANCES = {
  issue: { icon: 'warning-outline', tone: 'error' },
  no_signal: { icon: 'cloud-offline-outline', tone: 'neutral' },
  off_route: { icon: 'git-branch-outline', tone: 'warning' },
  long_stop: { icon: 'pause-circle-outline', tone: 'warning' },
  long_wait: { icon: 'hourglass-outline', tone: 'warning' },
  late: { icon: 'time-outline', tone: 'warning' },
};

/** Takes a vehicle or a live job. The most urgent condition is first. */
export function listVehicleConditions(vehicle) {
  return [
    (vehicle.hasOpenIssue ?? vehicle.openIssue) && 'issue',
    vehicle.noSignalSince && 'no_signal',
    ...(vehicle.alertKinds ?? vehicle.alerts?.map(({ kind }) => kind) ?? []),
    vehicle.isLate && 'late',
  ].filter(Boolean);
}

export function matchesVehicleFilter(vehicle, filter) {
  return filter === 'all' || listVehicleConditions(vehicle).includes(filter);
}

export function countVehiclesByFilter(vehicles) {
  const counts = { all: vehicles.length };
  for (const condition of vehicles.flatMap(listVehicleConditions)) {
    counts[condition] = (counts[condition] ?? 0) + 1;
  }
  return counts;
}

export function formatCondition(condition) {
  return i18n.t(`map.vehicles.condition.${condition}`);
}

export function formatTakeoverWait({ driverName }) {
  return i18n.t('map.waitingFor', { name: driverName });
}

export function buildOwnMarker({ lat, lng, heading, speedKmh }) {
  // A GPS receiver at rest reports an arbitrary heading.
  const isStationary = speedKmh !== null && speedKmh < MIN_MOVING_SPEED_KMH;
  return {
    id: 'own',
    kind: 'vehicle',
    lat,
    lng,
    condition: 'normal',
    heading: isStationary ? null : heading,
  };
}

/** Takes a vehicle or a live job that has a position. */
export function buildLabelledMarker(vehicle) {
  return {
    ...buildOwnMarker(vehicle.lastPosition),
    id: vehicle.driverId,
    label: vehicle.vehicleReg,
    condition: listVehicleConditions(vehicle)[0] ?? 'normal',
    isApproximate: Boolean(vehicle.isPositionApproximate),
  };
}
