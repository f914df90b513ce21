import { ValidationError } from './errors.js';

/** Reads the optional location of a write. Both coordinates are present, or both are null. */
export function getOptionalLocation({ lat = null, lng = null }) {
  if (lat === null && lng !== null)
    throw new ValidationError({ path: 'lat', message: 'is required with lng' });
  if (lng === null && lat !== null)
    throw new ValidationError({ path: 'lng', message: 'is required with lat' });
  return { lat, lng };
}
