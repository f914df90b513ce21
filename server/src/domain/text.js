import anyAscii from 'any-ascii';
import { ValidationError } from './errors.js';

// Far above any request of the contract, and far below a stack overflow.
const MAX_NESTING_DEPTH = 20;

// Control and format characters, such as the direction marks around a number that was copied from a contact.
const INVISIBLE_PATTERN = /(?![\t-\r]|\u200c|\u200d)[\p{Cc}\p{Cf}]/gu;
// A joiner shapes Indic and Arabic letters and emoji. After any other character it has no effect.
const UNUSED_JOINER_PATTERN = /(?<=^|[\s\p{ASCII}\p{Script=Latin}\p{Nd}])(?:\u200c|\u200d)+/gu;

/** Trims a single-line value, collapses its white space, composes its accents and removes invisible characters. */
export function normalizeLine(text) {
  return text
    .replace(INVISIBLE_PATTERN, '')
    .replace(UNUSED_JOINER_PATTERN, '')
    .normalize('NFC')
    .trim()
    .replace(/\s+/g, ' ');
}

/** Converts the decimal digits of every script to ASCII. */
export function normalizeDigits(text) {
  return text.replace(/(?!\d)\p{Nd}/gu, (digit) => anyAscii(digit));
}

/** Trims an optional value. Blank and absent both become null. */
export function normalizeOptionalText(text) {
  return text?.trim() || null;
}

/** Rejects the strings in `value` that PostgreSQL cannot store, naming the field. */
export function assertStorableText(value, path = '', depth = 0) {
  if (depth > MAX_NESTING_DEPTH) {
    throw new ValidationError({
      path,
      message: `must not be nested more than ${MAX_NESTING_DEPTH} levels deep`,
    });
  }
  if (typeof value === 'string' && (value.includes('\0') || !value.isWellFormed())) {
    throw new ValidationError({ path, message: 'must not contain NUL characters or unpaired surrogates' });
  }
  if (value === null || typeof value !== 'object') return;
  for (const [key, childValue] of Object.entries(value)) {
    assertStorableText(childValue, path ? `${path}.${key}` : key, depth + 1);
  }
}

/** Removes case, Latin accents, spaces and punctuation, so "Beit Bridge" and "Beitbridge" have one key. Digits become ASCII. */
export function toSearchKey(name) {
  return normalizeDigits(name)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[^\p{L}\p{M}\p{N}]/gu, '');
}

/** A vehicle's registration as it is stored. Null when it is blank or absent. */
export function normalizeRegistration(registration) {
  return normalizeDigits(normalizeLine(registration ?? '')).toUpperCase() || null;
}

/** The distinct words of a search that have a letter or digit. */
export function listSearchWords(searchText) {
  return [...new Set(normalizeLine(searchText).split(' '))].filter(toSearchKey);
}

/** The search key of each word of a name, in order. */
export function listWordKeys(name) {
  return name
    .split(/[\s,(]/)
    .map(toSearchKey)
    .filter(Boolean);
}
