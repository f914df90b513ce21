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

/** The EDITABLE_JOB_FIELDS of `input` as they would be stored. */
export async function resolveJobValues(db, user, input) {
  const values = normalizeJobFields(input);
  return {
    ...values,
    loading: await resolveSite(db, user, values.loading, 'loading'),
    offloading: await resolveSite(db, user, values.offloading, 'offloading'),
  };
}

/** Also validates the values against each other, and adds `pickupAt`. */
export async function resolveJobFields(db, user, input) {
  const values = await resolveJobValues(db, user, input);
  assertWindowsInOrder(values);
  return { ...values, pickupAt: new Date(values.loading.windowStart) };
}
