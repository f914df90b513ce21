import { i18n } from '../../../i18n';

const SITE_PATH_PATTERN = /^(loading|offloading)(?:\.(\w+))?/;
// An edit has one driver, and its paths have no `assignments` prefix.
const ASSIGNMENT_PATH_PATTERN = /^(?:assignments\.(\d+)\.)?(driverId|vehicleReg|trailerReg)$/;

/** Converts the `path` of a server's field error to `{ name, message }` for the job form. Null when it has no field. */
export function toFormError(path, drivers) {
  const message = i18n.t('dispatch.refused.value');
  if (path === 'cargo' || path === 'plannedWeightT') return { name: path, message };

  const [, siteField, siteProperty] = path.match(SITE_PATH_PATTERN) ?? [];
  if (siteField) {
    return {
      name: siteField,
      message: i18n.t([`dispatch.refused.${siteProperty}`, 'dispatch.refused.site']),
    };
  }

  const [, index = 0, assignmentField] = path.match(ASSIGNMENT_PATH_PATTERN) ?? [];
  if (assignmentField === 'driverId') {
    return { name: 'drivers', message: i18n.t('dispatch.refused.driver', { name: drivers[index].name }) };
  }
  return assignmentField ? { name: `vehicles.${drivers[index].id}.${assignmentField}`, message } : null;
}
