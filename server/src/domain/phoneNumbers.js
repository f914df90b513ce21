import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { ValidationError } from './errors.js';
import { normalizeDigits, normalizeLine } from './text.js';

// By calling code. libphonenumber-js also accepts the shorter and longer service numbers of these countries,
// such as South Africa's 082 123 456, so it cannot tell that a digit is missing.
const MOBILE_DIGIT_COUNTS = { 27: 9, 91: 10 };

function parsePhone(text, country) {
  const cleanText = normalizeDigits(normalizeLine(text)).normalize('NFKC');
  return parsePhoneNumberFromString(cleanText.replace(/^00/, '+'), country);
}

function createPhoneError(path, expectedKind, country) {
  const expectedForm = country
    ? `of country ${country}, or one with its country code`
    : 'with its country code';
  return new ValidationError({ path, message: `must be a ${expectedKind} ${expectedForm}` });
}

/**
 * Converts a number as users type or paste it to E.164.
 * @param {string} [country] ISO 3166 code for a national number. Without it, `text` needs a country code.
 */
export function normalizePhone(text, country, fieldPath = 'phone') {
  const phoneNumber = parsePhone(text, country);
  if (!phoneNumber?.isPossible()) throw createPhoneError(fieldPath, 'phone number', country);
  return phoneNumber.number;
}

/** Returns `{ phone }` for a number that can receive sign-in codes, and otherwise `{ errorCode }`. */
export function parseMobilePhone(text, country) {
  const phoneNumber = parsePhone(text, country);
  if (!phoneNumber) return { errorCode: 'invalid_phone' };

  const digitCount = phoneNumber.nationalNumber.length;
  const expectedCount = MOBILE_DIGIT_COUNTS[phoneNumber.countryCallingCode];
  if (digitCount < expectedCount) return { errorCode: 'phone_too_short' };
  if (digitCount > expectedCount) return { errorCode: 'phone_too_long' };
  return phoneNumber.isPossible() ? { phone: phoneNumber.number } : { errorCode: 'invalid_phone' };
}

export function normalizeMobilePhone(text, country, fieldPath = 'phone') {
  const { phone } = parseMobilePhone(text, country);
  if (!phone) {
    throw createPhoneError(fieldPath, 'phone number, with all the digits of a mobile number,', country);
  }
  return phone;
}

/** The digits to search stored numbers for, or null when `query` is not part of a phone number. */
export function getPhoneSearchDigits(query) {
  if (/\p{L}/u.test(query)) return null;
  return normalizeDigits(query).replace(/\D/g, '').replace(/^0+/, '') || null;
}
