import { decode } from '@mapbox/polyline';
import { distance } from '@turf/distance';
import { i18n } from '../i18n';

/** A position this close to a site's pin counts as being at the site. */
export const SITE_RADIUS_M = 500;

/** The great-circle distance between two `{ lat, lng }` objects. */
export function getDistanceM(origin, destination) {
  return distance([origin.lng, origin.lat], [destination.lng, destination.lat], { units: 'meters' });
}

export function decodePolyline(polyline) {
  return decode(polyline).map(([lat, lng]) => ({ lat, lng }));
}

/** "450 m", "3.4 km" or "312 km" */
export function formatDistance(distanceM) {
  if (Math.round(distanceM) < 1000) return i18n.t('units.metres', { value: Math.round(distanceM) });
  const distanceKm = distanceM / 1000;
  return i18n.t('units.kilometres', { value: Number(distanceKm.toFixed(distanceKm < 10 ? 1 : 0)) });
}

/** "-25.87000, 29.23000" */
export function formatCoordinates({ lat, lng }) {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** "18 km north of Ermelo" or "Near Ermelo", from a `LocationDescription` of the API. */
export function formatLocationDescription({ town, distanceKm, direction }) {
  return i18n.t(`locations.${direction}`, { town, distanceKm });
}
