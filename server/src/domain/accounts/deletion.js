import { parsePhoneNumberWithError } from 'libphonenumber-js';
import { translateText } from '../../i18n/index.js';

const WITHDRAWAL_PERIOD_MS = 14 * 24 * 60 * 60 * 1000;
// PostgreSQL's \w lacks the vowel signs and viramas of Indic scripts. The ranges are the alphabetic scripts, without
// the Arabic and Indic punctuation marks.
const WORD_CHARACTER_PATTERN =
  '[\\w\\u00c0-\\u060b\\u0620-\\u06d3\\u06d5-\\u0963\\u0966-\\u1fff\\u200c\\u200d]';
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
  return `(?<!${WORD_CHARACTER_PATTERN})${escapedPhrase}(?!${WORD_CHARACTER_PATTERN})`;
}

function buildPhonePattern(phone) {
  const { countryCallingCode, nationalNumber } = parsePhoneNumberWithError(phone);
  const prefixPattern = `((\\+|00)?${countryCallingCode}${SEPARATOR_PATTERN})?(0${SEPARATOR_PATTERN})?`;
  return prefixPattern + [...nationalNumber].join(SEPARATOR_PATTERN);
}

/** A PostgreSQL regular expression for the user's full name, licence number and phones, as users type them. */
export function buildIdentityPattern({ name, licenceNo, phone, previousPhones }) {
  const phrasePatterns = [name, licenceNo].filter(Boolean).map(buildPhrasePattern);
  return [...phrasePatterns, ...[phone, ...previousPhones].map(buildPhonePattern)].join('|');
}
