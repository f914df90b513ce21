import { normalizeSite } from '../domain/jobs.js';
import { normalizePhone } from '../domain/phoneNumbers.js';
import { findNearestTown } from '../repositories/towns.js';

/** @param {'loading' | 'offloading'} siteField */
export async function resolveSite(db, user, input, siteField) {
  const site = normalizeSite(input, siteField);
  const contactPhone =
    site.contactPhone && normalizePhone(site.contactPhone, user.country, `${siteField}.contactPhone`);
  const town = site.town ?? (await findNearestTown(db, site)).name;
  return { ...site, contactPhone, town };
}
