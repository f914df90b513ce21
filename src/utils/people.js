import { i18n } from '../i18n';
import { joinDetails } from './text';

/** "Driver · Ridgeway Haulage" */
export function formatRoleAndCompany({ role, transporterName, organisationName }) {
  return joinDetails(i18n.t(`roles.${role}`), transporterName ?? organisationName);
}
