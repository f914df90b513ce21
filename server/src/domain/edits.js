import { isDeepStrictEqual } from 'node:util';
import { EditConflictError } from './errors.js';

/** The keys of `values` whose value differs in `otherValues`. */
export function listChangedKeys(values, otherValues) {
  return Object.keys(values).filter((key) => !isDeepStrictEqual(values[key], otherValues[key]));
}

/**
 * A three-way merge: applies to `current` what the editor changed from `original` to `edited`. Throws
 * `edit_conflict` for the keys that another user has changed to a different value in the meantime.
 */
export function mergeEdit({ original, edited, current }) {
  const editedKeys = listChangedKeys(edited, original);
  const conflictingKeys = editedKeys.filter(
    (key) => !isDeepStrictEqual(current[key], original[key]) && !isDeepStrictEqual(current[key], edited[key]),
  );
  if (conflictingKeys.length > 0) throw new EditConflictError(conflictingKeys);
  return { ...current, ...Object.fromEntries(editedKeys.map((key) => [key, edited[key]])) };
}
