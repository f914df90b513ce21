import { canReadLocation } from '../../../domain/locationSharing';
import { i18n } from '../../../i18n';
import { formatDayAndTime } from '../../../utils/dates';

const BYTES_PER_MEGABYTE = 1_000_000;
const BYTES_PER_GIGABYTE = 1_000_000_000;
// Android starts to clear caches and refuse writes at about this level.
const LOW_STORAGE_BYTES = 500 * BYTES_PER_MEGABYTE;

/**
 * @typedef {object} Check
 * @property {string} name A key under `phoneCheck`.
 * @property {string} icon
 * @property {boolean} hasPassed
 * @property {string} text The state, with its remedy after a failure.
 * @property {string} [actionLabel] For the button of a failed check.
 */

function getText(key, values) {
  return i18n.t(`phoneCheck.${key}`, values);
}

function formatSize(sizeBytes) {
  if (sizeBytes < BYTES_PER_GIGABYTE) {
    return getText('storage.megabytes', { value: Math.floor(sizeBytes / BYTES_PER_MEGABYTE) });
  }
  return getText('storage.gigabytes', { value: Number((sizeBytes / BYTES_PER_GIGABYTE).toFixed(1)) });
}

function buildPermissionCheck(name, icon, hasPassed) {
  return {
    name,
    icon,
    hasPassed,
    text: getText(`${name}.${hasPassed ? 'on' : 'off'}`),
    actionLabel: getText(`${name}.action`),
  };
}

function checkLocation({ access, sharingStatus }) {
  const check = buildPermissionCheck('location', 'location-outline', canReadLocation(access));
  if (access === 'servicesOff') return { ...check, text: getText('location.servicesOff') };
  if (sharingStatus !== 'unavailable') return check;
  return {
    ...check,
    hasPassed: false,
    text: getText('location.unavailable'),
    actionLabel: getText('location.helpAction'),
  };
}

function checkStorage({ freeSpaceBytes }) {
  const hasPassed = freeSpaceBytes >= LOW_STORAGE_BYTES;
  const text = getText(hasPassed ? 'storage.on' : 'storage.off', { size: formatSize(freeSpaceBytes) });
  return { name: 'storage', icon: 'folder-outline', hasPassed, text };
}

function checkContact({ isReachable, lastContactTimeMs }) {
  const text = lastContactTimeMs
    ? getText(isReachable ? 'contact.on' : 'contact.off', {
        time: formatDayAndTime(lastContactTimeMs, { isInline: true }),
      })
    : getText('contact.never');
  return {
    name: 'contact',
    icon: 'cellular-outline',
    hasPassed: isReachable,
    text,
    actionLabel: getText('contact.action'),
  };
}

function checkUnsentWork({ unsentWork: { description, hasRejectedItem, itemCount } }) {
  const check = { name: 'unsent', icon: 'cloud-upload-outline' };
  if (!description) return { ...check, hasPassed: true, text: getText('unsent.on') };
  const text = getText(hasRejectedItem ? 'unsent.refused' : 'unsent.off', { details: description });
  return {
    ...check,
    hasPassed: false,
    text,
    actionLabel: itemCount > 0 ? getText('unsent.action') : undefined,
  };
}

/** @returns {Check[]} Staff are never tracked, so they get no location checks. */
export function listChecks(state) {
  const { access, hasNotificationPermission, isDriver } = state;
  return [
    isDriver && checkLocation(state),
    isDriver &&
      canReadLocation(access) &&
      buildPermissionCheck('precision', 'locate-outline', access === 'granted'),
    buildPermissionCheck('notifications', 'notifications-outline', hasNotificationPermission),
    checkStorage(state),
    checkContact(state),
    checkUnsentWork(state),
  ].filter(Boolean);
}
