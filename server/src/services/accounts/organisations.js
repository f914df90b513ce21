import { isSupportedCountry } from 'libphonenumber-js';
import { ValidationError } from '../../domain/errors.js';
import { normalizeMobilePhone } from '../../domain/phoneNumbers.js';
import { normalizeLine } from '../../domain/text.js';
import { insertOrganisation } from '../../repositories/accounts/organisations.js';
import { insertUser } from '../../repositories/accounts/users.js';
import { reservePhone } from './phones.js';

function normalizeCountry(text) {
  const country = text.trim().toUpperCase();
  if (!isSupportedCountry(country)) {
    throw new ValidationError({
      path: 'country',
      message: `must be a two-letter ISO code, received "${text}"`,
    });
  }
  return country;
}

function normalizeTimeZone(text) {
  try {
    return new Intl.DateTimeFormat('en', { timeZone: text.trim() }).resolvedOptions().timeZone;
  } catch {
    throw new ValidationError({ path: 'timeZone', message: `must be an IANA time zone, received "${text}"` });
  }
}

/** Creates an organisation and its first admin. */
export async function createOrganisation({ db, clock }, input) {
  const country = normalizeCountry(input.country);
  const timeZone = normalizeTimeZone(input.timeZone);
  const phone = normalizeMobilePhone(input.adminPhone, country);
  const createdAt = clock.getCurrentTime();

  return db.transaction(async (transaction) => {
    await reservePhone(transaction, phone, createdAt);
    const name = normalizeLine(input.name);
    const organisation = await insertOrganisation(transaction, { name, country, timeZone, createdAt });
    const admin = await insertUser(transaction, {
      orgId: organisation.id,
      role: 'admin',
      name: normalizeLine(input.adminName),
      phone,
      createdAt,
    });
    return { organisation, admin };
  });
}
