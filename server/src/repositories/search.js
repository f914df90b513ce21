import { getPhoneSearchDigits } from '../domain/phoneNumbers.js';
import { listSearchWords, normalizeLine } from '../domain/text.js';

/** The database's search key of a text or an SQL expression. It holds no LIKE wildcard. */
export function selectSearchKey(db, value) {
  return db.raw('to_search_key(?)', [value]);
}

/** A LIKE pattern for the search keys that contain `word`. */
export function selectWordPattern(db, word) {
  return db.raw("('%' || to_search_key(?) || '%')", [word]);
}

/**
 * A knex `where` callback for the search rule: every word of `searchText` is part of one of `keys`, in any order.
 * @param {object[]} keys SQL expressions, each a search key or null.
 * @param {string} [phoneColumn] Also matched by a number in national form.
 */
export function buildSearchFilter(db, searchText, keys, phoneColumn) {
  const patterns = listSearchWords(searchText).map((word) => selectWordPattern(db, word));
  const values = phoneColumn ? [...keys, db.ref(phoneColumn)] : keys;
  const phoneDigits = phoneColumn && getPhoneSearchDigits(searchText);
  const listPlaceholders = (items) => items.map(() => '?').join(', ');

  return (filter) => {
    if (!normalizeLine(searchText)) return;
    filter.where(false);
    if (phoneDigits) filter.orWhereLike(phoneColumn, `%${phoneDigits}%`);
    if (patterns.length === 0) return;
    filter.orWhereRaw(
      `concat_ws(' ', ${listPlaceholders(values)}) like all (array[${listPlaceholders(patterns)}])`,
      [...values, ...patterns],
    );
  };
}
