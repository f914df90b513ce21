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

/** Completes the two normalised sites of a job or an order with their town and an E.164 phone. */
export async function resolveSites(db, user, { loading, offloading }) {
  return {
    loading: await resolveSite(db, user, loading, 'loading'),
    offloading: await resolveSite(db, user, offloading, 'offloading'),
  };
}

/** The EDITABLE_JOB_FIELDS of `input` as they would be stored. */
export async function resolveJobValues(db, user, input) {
  const values = normalizeJobFields(input);
  return { ...values, ...(await resolveSites(db, user, values)) };
}

/** Also validates the values against each other, and adds `pickupAt`. */
export async function resolveJobFields(db, user, input) {
  const values = await resolveJobValues(db, user, input);
  assertWindowsInOrder(values);
  return { ...values, pickupAt: new Date(values.loading.windowStart) };
}
