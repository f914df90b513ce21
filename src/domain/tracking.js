/** A job in progress has "no signal" once it has had no position for this long. */
export const NO_SIGNAL_TIMEOUT_MS = 10 * 60 * 1000;

/** The ratio of road distance to great-circle distance. */
export const ROAD_DISTANCE_FACTOR = 1.2;

/** The site whose window the vehicle can still miss. A job with any other status is never late. */
export const DUE_SITE_BY_STATUS = {
  assigned: 'loading',
  accepted: 'loading',
  en_route_to_load: 'loading',
  at_loading: 'offloading',
  loaded: 'offloading',
  en_route_to_offload: 'offloading',
};
