import { assertWindowsInOrder, normalizeJobFields } from '../../domain/jobs/fields.js';
import { normalizePhone } from '../../domain/phoneNumbers.js';
import { findNearestTown } from '../../repositories/geography/towns.js';

/** @param {'loading' | 'offloading'} siteField */
async function resolveSite(db, user, site, siteField) {
  const contactPhone =
    site.contactPhone && normalizePhone(site.contactPhone, user.country, `${siteField}.contactPhone`);
  const town = site.town ?? (await findNearestTown(db, site)).name;
  return { ...site, contactPhone, town };
}

/** Normalises and validates the EDITABLE_JOB_FIELDS of `input`, and adds `pickupAt`. */
export async function resolveJobFields(db, user, input) {
  const fields = normalizeJobFields(input);
  assertWindowsInOrder(fields);
  return {
    ...fields,
    loading: await resolveSite(db, user, fields.loading, 'loading'),
    offloading: await resolveSite(db, user, fields.offloading, 'offloading'),
    pickupAt: new Date(fields.loading.windowStart),
  };
}
