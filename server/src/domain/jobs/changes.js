import { listChangedKeys, mergeEdit } from '../edits.js';
import { EditConflictError } from '../errors.js';
import { EDITABLE_JOB_FIELDS } from './fields.js';

const SITE_FIELDS = ['loading', 'offloading'];
const SITE_TEXT_FIELDS = ['contactRole', 'contactPhone', 'instructions'];

export const VEHICLE_FIELDS = ['vehicleReg', 'trailerReg'];

/** The EDITABLE_JOB_FIELDS as the units in which a job is compared and merged, such as `loading.window`. */
function flattenJobFields(job) {
  const values = Object.fromEntries(EDITABLE_JOB_FIELDS.map((field) => [field, job[field]]));
  for (const siteField of SITE_FIELDS) {
    const { name, address, town, lat, lng, windowStart, windowEnd, ...texts } = job[siteField];
    delete values[siteField];
    values[`${siteField}.location`] = { name, address, town, lat, lng };
    values[`${siteField}.window`] = { windowStart, windowEnd };
    for (const field of SITE_TEXT_FIELDS) values[`${siteField}.${field}`] = texts[field];
  }
  return values;
}

function unflattenJobFields(values) {
  const fields = Object.fromEntries(EDITABLE_JOB_FIELDS.map((field) => [field, values[field]]));
  for (const siteField of SITE_FIELDS) {
    fields[siteField] = { ...values[`${siteField}.location`], ...values[`${siteField}.window`] };
    for (const field of SITE_TEXT_FIELDS) fields[siteField][field] = values[`${siteField}.${field}`];
  }
  return fields;
}

/** @returns {{ field: string, oldValue: unknown, newValue: unknown }[]} */
export function listFieldChanges(previousJob, job) {
  const [oldValues, newValues] = [previousJob, job].map(flattenJobFields);
  return listChangedKeys(newValues, oldValues).map((field) => ({
    field,
    oldValue: oldValues[field],
    newValue: newValues[field],
  }));
}

/** True when the driver must go to another location, or at another time. */
export function hasScheduleChanged(previousJob, job) {
  return SITE_FIELDS.some((siteField) =>
    ['lat', 'lng', 'windowStart', 'windowEnd'].some(
      (field) => previousJob[siteField][field] !== job[siteField][field],
    ),
  );
}

/** `mergeEdit` for three versions of a job's `driverId` and EDITABLE_JOB_FIELDS. */
export function mergeJobEdit({ original, edited, current }) {
  // A vehicle is entered for one driver, and must not pass to a driver whom the editor has not seen.
  const isVehicleEdited = VEHICLE_FIELDS.some((field) => edited[field] !== original[field]);
  if (isVehicleEdited && ![original.driverId, edited.driverId].includes(current.driverId)) {
    throw new EditConflictError(['driverId']);
  }

  const toValues = (job) => ({ driverId: job.driverId, ...flattenJobFields(job) });
  const values = mergeEdit({
    original: toValues(original),
    edited: toValues(edited),
    current: toValues(current),
  });
  return { driverId: values.driverId, ...unflattenJobFields(values) };
}
