import Supercluster from 'supercluster';
import { getVisibleBounds } from '../../domain/map/camera';
import { buildLabelledMarker, formatCondition, listVehicleConditions } from '../../domain/map/vehicles';
import { i18n } from '../../i18n';
import { joinDetails } from '../../utils/text';

// About the width of a registration label.
const CLUSTER_RADIUS_PX = 64;
const OFFSCREEN_MARGIN_PX = 160;

function buildSelectableMarker(vehicle) {
  const marker = buildLabelledMarker(vehicle);
  return {
    ...marker,
    buttonLabel: joinDetails(vehicle.vehicleReg, ...listVehicleConditions(vehicle).map(formatCondition)),
  };
}

function buildClusterMarker({ id, lat, lng, count, hasIssue }) {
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

function buildFeatureMarker({ id, geometry, properties }) {
  if (!properties.cluster) return buildSelectableMarker(properties);
  const [lng, lat] = geometry.coordinates;
  return buildClusterMarker({ id, lat, lng, count: properties.point_count, hasIssue: properties.hasIssue });
}

function convertToFeature(vehicle) {
  const { lat, lng } = vehicle.lastPosition;
  return { type: 'Feature', geometry: { type: 'Point', coordinates: [lng, lat] }, properties: vehicle };
}

/**
 * The `markers` on and near the screen for the result of useFleet, and `listClusterVehicles(markerId)`.
 * `clusters` are the server's, for a large fleet. The selected vehicle is never clustered.
 */
export function buildFleetMarkers({ matchingVehicles, clusters }, selectedVehicle, { camera, viewport }) {
  const vehicles = matchingVehicles.filter(
    ({ lastPosition, driverId }) => lastPosition && driverId !== selectedVehicle.driverId,
  );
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
  }).load(vehicles.map(convertToFeature));

  const { west, south, east, north } = getVisibleBounds(camera, viewport, OFFSCREEN_MARGIN_PX);
  const markers = index
    .getClusters([west, south, east, north], level)
    .map(buildFeatureMarker)
    .concat(clusters.map(buildClusterMarker));
  if (selectedVehicle.lastPosition) {
    markers.push({ ...buildSelectableMarker(selectedVehicle), isSelected: true });
  }

  return {
    markers,
    listClusterVehicles: (markerId) =>
      index.getLeaves(markerId, Infinity).map((feature) => feature.properties),
  };
}
