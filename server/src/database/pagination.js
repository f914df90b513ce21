import { ValidationError } from '../domain/errors.js';

const DEFAULT_PAGE_SIZE = 50;
const CURSOR_PATTERN = /^(?<id>[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}) (?<sortValue>[^\0]*)$/;
const EPOCH_MS_PATTERN = /^-?\d{1,14}$/;
const INTEGER_PATTERN = /^\d{1,9}$/;

function encodeCursor(row, sortField) {
  const sortValue = row[sortField] instanceof Date ? row[sortField].getTime() : row[sortField];
  return Buffer.from(`${row.id} ${sortValue}`).toString('base64url');
}

function decodeCursor(cursor, sortType = 'instant') {
  const { id, sortValue } = Buffer.from(cursor, 'base64url').toString().match(CURSOR_PATTERN)?.groups ?? {};
  if (id && sortType === 'text') return [sortValue, id];
  if (id && sortType === 'integer' && INTEGER_PATTERN.test(sortValue)) return [Number(sortValue), id];
  if (id && sortType === 'instant' && EPOCH_MS_PATTERN.test(sortValue)) {
    return [new Date(Number(sortValue)), id];
  }
  throw new ValidationError({ path: 'cursor', message: 'must be a nextCursor of the same list' });
}

function listSortColumns({ table, field, tieBreakField = 'id' }) {
  return [`${table}.${field}`, `${table}.${tieBreakField}`];
}

export function orderRows(query, sort) {
  query.orderBy(listSortColumns(sort).map((column) => ({ column, order: sort.direction })));
}

/**
 * Runs `query` for one keyset page, ordered by `sort.field` and then by ID. A table whose rows are never
 * deleted can name another unique column as `sort.tieBreakField`.
 * @param {{ table: string, field: string, direction: 'asc' | 'desc', type?: 'instant' | 'integer' | 'text' }} sort
 * @returns {Promise<{ items: object[], nextCursor: string | null }>}
 */
export async function selectPage(query, sort, { cursor, limit = DEFAULT_PAGE_SIZE }) {
  if (cursor) {
    const columns = listSortColumns(sort);
    const operator = sort.direction === 'asc' ? '>' : '<';
    const [sortValue, id] = decodeCursor(cursor, sort.type);
    const tieBreakValue = sort.tieBreakField
      ? query.client.queryBuilder().from(sort.table).where({ id }).select(sort.tieBreakField)
      : id;
    query.whereRaw(`(??, ??) ${operator} (?, ?)`, [...columns, sortValue, tieBreakValue]);
  }

  const rows = await query.modify(orderRows, sort).limit(limit + 1);
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? encodeCursor(items.at(-1), sort.field) : null };
}
