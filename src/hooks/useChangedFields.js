import { useState } from 'react';

/**
 * For a form that edits a record which a colleague may save meanwhile. `currentValues` are its editable fields as last
 * fetched, and `error` is that of the last save.
 */
export function useChangedFields(currentValues, error) {
  const [initialValues] = useState(currentValues);
  const conflictingFields = error?.code === 'edit_conflict' ? error.fieldErrors.map(({ path }) => path) : [];

  /** The changed fields with their `original` values. A conflict that has been shown is overwritten. */
  function buildChanges(values) {
    const changes = { original: {} };
    for (const [field, value] of Object.entries(values)) {
      if ((value || null) === (initialValues[field] ?? null)) continue;
      changes[field] = value;
      changes.original[field] = (conflictingFields.includes(field) ? currentValues : initialValues)[field];
    }
    return changes;
  }

  return { initialValues, conflictingFields, buildChanges };
}
