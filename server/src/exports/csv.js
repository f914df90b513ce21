import { setImmediate } from 'node:timers/promises';
import { stringify } from 'csv-stringify/sync';

const CHUNK_ROW_COUNT = 500;
// Where the list separator is ";", Excel starts a cell after each ";" or line break, even inside these quotes.
const INNER_FORMULA_PATTERN = /[;\r\n](?="*[=+\-@])/g;

const CSV_OPTIONS = {
  record_delimiter: 'windows',
  escape_formulas: true,
  quoted_match: /[\r\n\t;]/,
  cast: {
    boolean: (value) => (value ? 'Yes' : 'No'),
    string: (value) => value.replace(INNER_FORMULA_PATTERN, (separator) => `${separator}'`),
  },
};

/**
 * An unknown value is an empty cell. A chunk that continues a file has no header.
 * @param {Record<string, string>} columns The header of each field.
 */
export function renderCsv(columns, rows, { hasHeader = true } = {}) {
  // Without a byte order mark, Excel does not read the file as UTF-8.
  return stringify(rows, { ...CSV_OPTIONS, columns, header: hasHeader, bom: hasHeader });
}

/** `renderCsv` for `toRow(item)` of each item, in chunks between which other requests run. */
export async function* streamCsv(columns, items, toRow) {
  yield renderCsv(columns, []);
  for (let start = 0; start < items.length; start += CHUNK_ROW_COUNT) {
    await setImmediate();
    yield renderCsv(columns, items.slice(start, start + CHUNK_ROW_COUNT).map(toRow), { hasHeader: false });
  }
}

/** Returns a function that formats an instant in `timeZone` as "2027-01-14 06:12", which spreadsheets read as a time. */
export function createCsvTimeFormatter(timeZone) {
  // The Swedish date format is ISO 8601.
  return new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' }).format;
}
