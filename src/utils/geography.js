import { distance } from '@turf/distance';

/** A position this close to a site's pin counts as being at the site. */
export const SITE_RADIUS_M = 500;

/** The great-circle distance between two `{ lat, lng }` objects. */
export function getDistanceM(origin, destination) {
  return distance([origin.lng, origin.lat], [destination.lng, destination.lat], { units: 'meters' });
}
