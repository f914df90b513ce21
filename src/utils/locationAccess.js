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
