/** How each value of `useSharingStatus` is drawn. */
export const SHARING_APPEARANCES = {
  idle: { icon: 'location-outline', tone: 'neutral' },
  paused: { icon: 'pause-circle', tone: 'error' },
  approximate: { icon: 'warning-outline', tone: 'warning' },
  unavailable: { icon: 'alert-circle-outline', tone: 'error' },
  searching: { icon: 'locate-outline', tone: 'warning' },
  buffering: { icon: 'cloud-offline-outline', tone: 'info' },
  sharing: { icon: 'location', tone: 'success' },
};

/**
 * After 'denied' the system can prompt again. After 'blocked' only its settings can grant the permission.
 * @typedef {'granted' | 'approximate' | 'undetermined' | 'denied' | 'blocked' | 'servicesOff'} LocationAccess
 */

export function canReadLocation(access) {
  return access === 'granted' || access === 'approximate';
}

export function canPromptForLocation(access) {
  return access === 'undetermined' || access === 'denied';
}
