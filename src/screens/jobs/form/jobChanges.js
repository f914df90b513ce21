import { i18n } from '../../../i18n';
import { formatFieldValue } from '../changeText';

// The site properties in each of the API's JobChange units that has more than one.
const PROPERTIES_BY_UNIT = {
  location: ['name', 'address', 'town', 'lat', 'lng'],
  window: ['windowStart', 'windowEnd'],
};

/** The edited fields with their original values, so that the server keeps what a colleague has changed meanwhile. */
export function buildJobChanges(originalInput, input) {
  const fields = Object.keys(input).filter(
    (field) => JSON.stringify(input[field]) !== JSON.stringify(originalInput[field]),
  );
  const pickFields = (source) => Object.fromEntries(fields.map((field) => [field, source[field]]));
  return {
    ...pickFields(input),
    original: { ...pickFields(originalInput), driverId: originalInput.driverId },
  };
}

/** `input` with the values that `fields`, such as "loading.window", have in `source`. */
export function adoptFields(input, source, fields) {
  const result = { ...input, loading: { ...input.loading }, offloading: { ...input.offloading } };
  for (const [field, unit] of fields.map((path) => path.split('.'))) {
    if (!unit) {
      result[field] = source[field];
      continue;
    }
    for (const property of PROPERTIES_BY_UNIT[unit] ?? [unit]) {
      result[field][property] = source[field][property];
    }
  }
  return result;
}

function formatCurrentValue(job, path) {
  if (path === 'driverId') return job.driverName;
  const [field, unit] = path.split('.');
  return formatFieldValue(path, unit && !PROPERTIES_BY_UNIT[unit] ? job[field][unit] : job[field]);
}

/** The current values of the conflicting `fields`, or null when there are none. */
export function describeConflict(job, fields) {
  if (fields.length === 0) return null;
  const changes = fields.map((path) =>
    i18n.t('dispatch.form.currentValue', {
      field: i18n.t(`jobs.field.${path}`),
      value: formatCurrentValue(job, path),
    }),
  );
  return i18n.t('dispatch.form.conflict', { changes: changes.join('; ') });
}
