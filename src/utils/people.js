import { i18n } from '../i18n';
import { joinDetails } from './text';

/** "Driver · Ridgeway Haulage" */
export function formatRoleAndCompany({ role, transporterName, organisationName }) {
  return joinDetails(i18n.t(`roles.${role}`), transporterName ?? organisationName);
}

/** A key under `people.status`, or null for staff with nothing to report. */
export function getPersonStatus(person) {
  if (person.deletionScheduledAt) return 'deleting';
  if (!person.active) return 'deactivated';
  if (person.role !== 'driver') return null;
  if (person.isOnJob) return 'onJob';
  return person.openJobCount > 0 ? 'assigned' : 'free';
}

/** `person` is a user or an invitation that `staffUser` can see. */
export function canManagePerson(staffUser, person) {
  return staffUser.role === 'admin' || person.role === 'driver';
}
