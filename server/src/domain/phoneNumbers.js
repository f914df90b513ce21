import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { ValidationError } from './errors.js';

const DEVANAGARI_DIGITS = '०१२३४५६७८९';
// By calling code. libphonenumber-js also accepts the shorter and longer service numbers of these countries,
// such as South Africa's 082 123 456, so it cannot tell that a digit is missing.
const MOBILE_DIGIT_COUNTS = { 27: 9, 91: 10 };

// libphonenumber-js reads Arabic and full-width digits, but not those of a Hindi keyboard.
function convertDevanagariDigits(text) {
  return text.replace(/[०-९]/g, (digit) => DEVANAGARI_DIGITS.indexOf(digit));
}

/**
 * Converts a number as users type or paste it to E.164.
 * @param {string} [country] ISO 3166 code for a national number. Without it, `text` needs a country code.
 */
export function normalizePhone(text, country, fieldPath = 'phone') {
  // Contacts apps wrap a copied number in invisible direction marks.
  const visibleText = convertDevanagariDigits(text)
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '');
  const phoneNumber = parsePhoneNumberFromString(visibleText.replace(/^\s*00/, '+'), country);
  if (!phoneNumber?.isPossible()) {
    const expectedForm = country
      ? `of country ${country}, or one with its country code`
      : 'with its country code';
    throw new ValidationError({ path: fieldPath, message: `must be a phone number ${expectedForm}` });
  }
  return phoneNumber.number;
}

/** As `normalizePhone`, for a number that must receive sign-in codes. */
export function normalizeMobilePhone(text, country) {
  const phone = normalizePhone(text, country);
  const { countryCallingCode, nationalNumber } = parsePhoneNumberFromString(phone);
  const expectedCount = MOBILE_DIGIT_COUNTS[countryCallingCode];
  if (expectedCount && nationalNumber.length !== expectedCount) {
    throw new ValidationError({
      path: 'phone',
      message: `must have ${expectedCount} digits after +${countryCallingCode}, received ${nationalNumber.length}`,
    });
  }
  return phone;
}

/** The digits to search stored numbers for, or null when `query` is not part of a phone number. */
export function getPhoneSearchDigits(query) {
  if (/\p{L}/u.test(query)) return null;
  return query.replace(/\D/g, '').replace(/^0+/, '') || null;
}
