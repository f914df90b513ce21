import { normalizeSite } from '../domain/jobs.js';
import { normalizePhone } from '../domain/phoneNumbers.js';

/** @param {'loading' | 'offloading'} siteField */
export async function resolveSite(db, user, input, siteField) {
  const site = normalizeSite(input, siteField);
  const contactPhone =
    site.contactPhone && normalizePhone(site.contactPhone, user.country, `${siteField}.contactPhone`);
  return { ...site, contactPhone, town: site.town ?? site.name };
}
