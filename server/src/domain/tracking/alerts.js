/** A job in progress has "no signal" once it has had no position for this long. */
export const NO_SIGNAL_TIMEOUT_MS = 10 * 60 * 1000;

/** The site whose window the vehicle can still miss. A job with any other status is never late. */
export const DUE_SITE_BY_STATUS = {
  assigned: 'loading',
  accepted: 'loading',
  en_route_to_load: 'loading',
  at_loading: 'offloading',
  loaded: 'offloading',
  en_route_to_offload: 'offloading',
};

export const ALERT_KINDS = ['long_stop', 'off_route', 'long_wait'];
/** A loaded vehicle's stop raises an alert after this long, away from both sites and every usual stop. */
export const LONG_STOP_MS = 30 * 60 * 1000;
export const OFF_ROUTE_TIMEOUT_MS = 10 * 60 * 1000;
export const DEFAULT_FREE_SITE_MINUTES = 3 * 60;
