import { ValidationError } from './errors.js';

// Far above any request of the contract, and far below a stack overflow.
const MAX_NESTING_DEPTH = 20;

/** Trims a single-line value and collapses its runs of white space. */
export function normalizeLine(text) {
  return text.trim().replace(/\s+/g, ' ');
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

/** Removes case, Latin accents, spaces and punctuation, so "Beit Bridge" and "Beitbridge" have one key. */
export function toSearchKey(name) {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|[^\p{L}\p{M}\p{N}]/gu, '');
}
