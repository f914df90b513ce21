import { ConflictError, ValidationError } from '../errors.js';
import { normalizeLine, normalizeOptionalText, normalizeRegistration } from '../text.js';
import { isBeforeDeparture, isFinalStatus } from './status.js';

export function formatReference(prefix, number) {
  return `${prefix}-${String(number).padStart(6, '0')}`;
}

export function formatJobRef(jobNumber) {
  return formatReference('J', jobNumber);
}

/** Reads a search key such as "4821" or "j004821" as a reference. Returns null for any other key. */
export function parseJobRef(searchKey) {
  const jobNumber = searchKey.match(/^j?0*(\d+)$/)?.[1];
  return jobNumber ? formatJobRef(jobNumber) : null;
}

export function normalizeVehicle({ vehicleReg, trailerReg }) {
  return {
    vehicleReg: normalizeRegistration(vehicleReg) ?? '',
    trailerReg: normalizeRegistration(trailerReg),
  };
}

/** Every field of a site but its window. */
export function normalizeSiteDetails(site) {
  return {
    name: normalizeLine(site.name),
    address: normalizeLine(site.address),
    town: normalizeOptionalText(site.town),
    lat: site.lat,
    lng: site.lng,
    contactRole: normalizeLine(site.contactRole ?? ''),
    contactPhone: normalizeOptionalText(site.contactPhone),
    instructions: site.instructions?.trim() ?? '',
  };
}

/** @param {'loading' | 'offloading'} siteField */
function normalizeSite(site, siteField) {
  const windowStart = new Date(site.windowStart);
  const windowEnd = new Date(site.windowEnd);
  if (windowEnd < windowStart) {
    throw new ValidationError({
      path: `${siteField}.windowEnd`,
      message: `must not be before windowStart (${site.windowStart})`,
    });
  }

  return {
    ...normalizeSiteDetails(site),
    windowStart: windowStart.toISOString(),
    windowEnd: windowEnd.toISOString(),
  };
}

// The fields that staff enter. Creating, editing and reading a job all derive their columns from this table.
const FIELD_NORMALIZERS = {
  cargo: normalizeLine,
  plannedWeightT: Number,
  vehicleReg: (registration) => normalizeRegistration(registration) ?? '',
  trailerReg: normalizeRegistration,
  loading: (site) => normalizeSite(site, 'loading'),
  offloading: (site) => normalizeSite(site, 'offloading'),
};

export const EDITABLE_JOB_FIELDS = Object.keys(FIELD_NORMALIZERS);

export function normalizeJobFields(input) {
  return Object.fromEntries(
    EDITABLE_JOB_FIELDS.map((field) => [field, FIELD_NORMALIZERS[field](input[field])]),
  );
}

export function assertWindowsInOrder({ loading, offloading }) {
  if (new Date(offloading.windowEnd) < new Date(loading.windowStart)) {
    throw new ValidationError({
      path: 'offloading.windowEnd',
      message: `must not be before loading.windowStart (${loading.windowStart})`,
    });
  }
}

export function assertDistinctAssignments(assignments) {
  for (const field of ['id', 'driverId']) {
    const values = assignments.map((assignment) => assignment[field].toLowerCase());
    const repeatIndex = values.findIndex((value, index) => values.indexOf(value) < index);
    if (repeatIndex !== -1) {
      throw new ValidationError({
        path: `assignments.${repeatIndex}.${field}`,
        message: 'must be unique in the batch',
      });
    }
  }
}

export function assertJobEditable(job) {
  if (!isBeforeDeparture(job.status)) {
    throw new ConflictError('job_not_editable', `Cannot edit a job with status "${job.status}"`);
  }
}

export function assertReassignmentAllowed(job, transporterId) {
  if (isFinalStatus(job.status)) {
    throw new ConflictError('job_not_editable', `Cannot reassign a job with status "${job.status}"`);
  }
  if (!isBeforeDeparture(job.status) && transporterId !== job.transporterId) {
    throw new ConflictError(
      'transporter_mismatch',
      `driverId must belong to the job's transporter once the status is "${job.status}"`,
    );
  }
}
