import { i18n } from '../i18n';
import { formatDayAndTime } from '../utils/dates';
import { joinDetails, toSearchKey } from '../utils/text';

/** "Driver · Ridgeway Haulage" */
export function formatRoleAndTransporter({ role, transporterName, organisationName }) {
  return joinDetails(i18n.t(`roles.${role}`), transporterName ?? organisationName);
}

/** A key under `users.status`, or null for staff with nothing to report. */
export function getUserStatus(user) {
  if (user.deletionScheduledAt) return 'deleting';
  if (!user.active) return 'deactivated';
  if (user.role !== 'driver') return null;
  if (user.isOnJob) return 'onJob';
  return user.openJobCount > 0 ? 'assigned' : 'free';
}

/** `user` is a user or an invitation that `staffUser` can see. */
export function canManageUser(staffUser, user) {
  return staffUser.role === 'admin' || user.role === 'driver';
}

/** As on the server, names that differ only in letter case, accents, spaces or punctuation are one name. */
export function findTransporterByName(transporters, name) {
  return transporters?.find((transporter) => toSearchKey(transporter.name) === toSearchKey(name));
}

/** Who last issued a sign-in code for a user or an invitation, and when. Null when nobody has. */
export function formatLastCode({ lastCodeIssuerName, lastCodeIssuedAt }) {
  if (!lastCodeIssuedAt) return null;
  return i18n.t('users.code.lastIssued', {
    name: lastCodeIssuerName,
    time: formatDayAndTime(lastCodeIssuedAt),
  });
}
