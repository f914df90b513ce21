import { i18n } from '../i18n';
import { joinDetails } from '../utils/text';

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
