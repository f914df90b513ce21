import Supercluster from 'supercluster';
import { getVisibleBounds } from '../../domain/map/camera';
import { i18n } from '../../i18n';
import { joinDetails } from '../../utils/text';

// About the width of a registration label.
const CLUSTER_RADIUS_PX = 64;
const OFFSCREEN_MARGIN_PX = 160;
const MIN_MOVING_SPEED_KMH = 5;

/** The most urgent first. */
export const CONDITION_PREDICATES = {
  issue: (vehicle) => Boolean(vehicle.hasOpenIssue ?? vehicle.openIssue),
  noSignal: (vehicle) => Boolean(vehicle.noSignalSince),
  late: (vehicle) => vehicle.isLate,
};

/** Takes a vehicle or a live job. */
export function getVehicleCondition(vehicle) {
  return (
    Object.keys(CONDITION_PREDICATES).find((condition) => CONDITION_PREDICATES[condition](vehicle)) ??
    'normal'
  );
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
    condition: getVehicleCondition(vehicle),
  };
}

function buildSelectableMarker(vehicle) {
  const marker = buildLabelledMarker(vehicle);
  const conditionText = marker.condition !== 'normal' && i18n.t(`map.vehicles.condition.${marker.condition}`);
  return { ...marker, buttonLabel: joinDetails(vehicle.vehicleReg, conditionText) };
}

function buildClusterMarker({ id, geometry, properties }) {
  const [lng, lat] = geometry.coordinates;
  const { point_count: count, hasIssue } = properties;
  return {
    id,
    kind: 'cluster',
    lat,
    lng,
    count,
    hasIssue,
    buttonLabel: i18n.t('map.vehicles.cluster', { count }),
  };
}

function convertToFeature(vehicle) {
  const { lat, lng } = vehicle.lastPosition;
  return { type: 'Feature', geometry: { type: 'Point', coordinates: [lng, lat] }, properties: vehicle };
}

/**
 * The `markers` on and near the screen for `vehicles`, which all have a position, and `listClusterVehicles(markerId)`.
 * The selected vehicle is never clustered.
 */
export function buildFleetMarkers(vehicles, selectedVehicle, { camera, viewport }) {
  // Positions change every second, so the index is built each time, and for the current zoom alone.
  const level = Math.floor(camera.zoom);
  const index = new Supercluster({
    minZoom: level,
    maxZoom: level,
    radius: CLUSTER_RADIUS_PX,
    extent: 256 * 2 ** (camera.zoom - level),
    map: (vehicle) => ({ hasIssue: vehicle.hasOpenIssue }),
    reduce(cluster, member) {
      cluster.hasIssue ||= member.hasIssue;
    },
  }).load(vehicles.filter((vehicle) => vehicle !== selectedVehicle).map(convertToFeature));

  const { west, south, east, north } = getVisibleBounds(camera, viewport, OFFSCREEN_MARGIN_PX);
  const markers = index
    .getClusters([west, south, east, north], level)
    .map((feature) =>
      feature.properties.cluster ? buildClusterMarker(feature) : buildSelectableMarker(feature.properties),
    );
  if (selectedVehicle?.lastPosition) {
    markers.push({ ...buildSelectableMarker(selectedVehicle), isSelected: true });
  }

  return {
    markers,
    listClusterVehicles: (markerId) =>
      index.getLeaves(markerId, Infinity).map((feature) => feature.properties),
  };
}
