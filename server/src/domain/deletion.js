import { parsePhoneNumberWithError } from 'libphonenumber-js';

const WITHDRAWAL_PERIOD_MS = 14 * 24 * 60 * 60 * 1000;
const SEPARATOR_PATTERN = '[\\s().-]*';

export function getDeletionTime(deletionRequestedAt) {
  return new Date(deletionRequestedAt.getTime() + WITHDRAWAL_PERIOD_MS);
}

/** A deletion that was requested at or before this time is due. */
export function getDeletionThreshold(currentTime) {
  return new Date(currentTime - WITHDRAWAL_PERIOD_MS);
}

export function getAnonymousName({ role }) {
  return role === 'driver' ? 'Former driver' : 'Former staff member';
}

function buildPhrasePattern(phrase) {
  const escapedPhrase = phrase.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&').replace(/\s+/g, '\\s*');
  return `(?<!\\w)${escapedPhrase}(?!\\w)`;
}

function buildPhonePattern(phone) {
  const { countryCallingCode, nationalNumber } = parsePhoneNumberWithError(phone);
  const prefixPattern = `((\\+|00)?${countryCallingCode}${SEPARATOR_PATTERN})?(0${SEPARATOR_PATTERN})?`;
  return prefixPattern + [...nationalNumber].join(SEPARATOR_PATTERN);
}

/** A PostgreSQL regular expression for the user's full name, licence number and phone, as people type them. */
export function buildIdentityPattern({ name, licenceNo, phone }) {
  const phrasePatterns = [name, licenceNo].filter(Boolean).map(buildPhrasePattern);
  return [...phrasePatterns, buildPhonePattern(phone)].join('|');
}
