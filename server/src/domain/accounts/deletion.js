import { parsePhoneNumberWithError } from 'libphonenumber-js';
import { translateText } from '../../i18n/index.js';

const WITHDRAWAL_PERIOD_MS = 14 * 24 * 60 * 60 * 1000;
const SEPARATOR_PATTERN = '[\\s().-]*';

export function getDeletionTime(deletionRequestedAt) {
  return new Date(deletionRequestedAt.getTime() + WITHDRAWAL_PERIOD_MS);
}

/** A deletion that was requested at or before this time is due. */
export function getDeletionThreshold(currentTime) {
  return new Date(currentTime - WITHDRAWAL_PERIOD_MS);
}

export function getAnonymousName({ role }, language) {
  return translateText(language, role === 'driver' ? 'anonymousNames.driver' : 'anonymousNames.staff');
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

/** A PostgreSQL regular expression for the user's full name, licence number and phone, as users type them. */
export function buildIdentityPattern({ name, licenceNo, phone }) {
  const phrasePatterns = [name, licenceNo].filter(Boolean).map(buildPhrasePattern);
  return [...phrasePatterns, buildPhonePattern(phone)].join('|');
}
