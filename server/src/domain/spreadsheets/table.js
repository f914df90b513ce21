import { ApiError } from '../errors.js';
import { getCellText, isBlankText, isDamagedText, parseIdentifier } from './cells.js';
import { createDateParser } from './dates.js';
import { indexHeaders, resolveColumns, splitAtHeader } from './headers.js';
import { MAX_COLUMN_COUNT, MAX_DATA_ROW_COUNT, SpreadsheetLimitError } from './limits.js';
import { createWeightParser } from './weights.js';

// By field type. Each takes a column's `{ header, texts }`, and returns a function from a text to `{ value }` or
// `{ errorCode }`.
const PARSER_FACTORIES = {
  text: () => (value) => ({ value }),
  identifier: () => parseIdentifier,
  date: createDateParser,
  weight: createWeightParser,
};
const TOTALS_LABEL_PATTERN = /^((grand|sub|daily|day)[ -]?)?(totals?|totaal|sum|कुल|योग)(?![\p{L}\p{M}])/iu;
// "120" or "120 drivers".
const COUNT_PATTERN = /^\d{1,5}(\s\p{L}.*)?$/u;

function parseCell(text, { isRequired, maxLength }, parseText) {
  if (isBlankText(text)) return isRequired ? { errorCode: 'missing_value' } : {};
  if (isDamagedText(text)) return { errorCode: 'damaged_value' };
  if (text.length > maxLength) return { errorCode: 'value_too_long' };
  return parseText(text);
}

function isTotalsLabel(cell) {
  return typeof cell === 'string' && TOTALS_LABEL_PATTERN.test(cell.trim());
}

/**
 * A company can be called "Total" and a driver "कुल बहादुर". A row with a label is therefore data when a required cell
 * holds anything but a label or a count, or when all of them hold numbers.
 */
function isTotalsRow({ cells }, requiredIndexes) {
  if (!cells.some(isTotalsLabel)) return false;
  const valueTexts = requiredIndexes
    .map((index) => getCellText(cells[index]))
    .filter((text) => !isBlankText(text) && !isTotalsLabel(text));
  return valueTexts.length < requiredIndexes.length && valueTexts.every((text) => COUNT_PATTERN.test(text));
}

/** A printed report repeats its header on each page. */
function isRepeatedHeader({ cells }, headerCells) {
  return headerCells.length > 0 && headerCells.every((cell, index) => cell === cells[index]);
}

/** Some exports end every row with a separator, so the median row counts as well as the header. */
function getMaxSeparatorCount(headerCells, rows) {
  const separatorCounts = rows.map((row) => row.separatorCount ?? 0).sort((first, second) => first - second);
  return Math.max(headerCells.length - 1, separatorCounts[Math.floor((rows.length - 1) / 2)]);
}

/** In CSV, an unquoted separator within a value shifts the following values, even empty ones, into other columns. */
function listRowErrors({ cells, separatorCount = 0 }, headerCells, maxSeparatorCount) {
  if (headerCells.length === 0) return [];
  const text = cells.slice(headerCells.length).map(getCellText).find(Boolean) ?? '';
  return text || separatorCount > maxSeparatorCount ? [{ field: null, code: 'extra_cells', text }] : [];
}

/** Converts a sheet's non-empty rows, each `{ rowNumber, cells }`, to the result of `readSpreadsheet`. */
export function parseTable(sheetRows, fields, chosenColumns) {
  if (sheetRows.length === 0) throw new ApiError(422, 'spreadsheet_empty', 'file has no rows');

  const { headerCells, dataRows } = splitAtHeader(sheetRows, fields);
  const indexByHeader = indexHeaders(headerCells, dataRows);
  const headers = [...indexByHeader.keys()];
  const columns = resolveColumns(headers, fields, chosenColumns);
  const requiredIndexes = Object.keys(fields)
    .filter((name) => fields[name].isRequired)
    .map((name) => indexByHeader.get(columns[name]));
  const recordRows = dataRows.filter(
    (row) => !isTotalsRow(row, requiredIndexes) && !isRepeatedHeader(row, headerCells),
  );
  if (recordRows.length > MAX_DATA_ROW_COUNT) throw new SpreadsheetLimitError(MAX_DATA_ROW_COUNT, 'rows');

  const maxSeparatorCount = getMaxSeparatorCount(headerCells, recordRows);
  const rows = recordRows.map((row) => ({
    rowNumber: row.rowNumber,
    values: {},
    errors: listRowErrors(row, headerCells, maxSeparatorCount),
  }));
  for (const [name, field] of Object.entries(fields)) {
    const columnIndex = indexByHeader.get(columns[name]);
    const texts = recordRows.map(({ cells }) => getCellText(cells[columnIndex]));
    const parseText = PARSER_FACTORIES[field.type]({ header: columns[name] ?? '', texts });
    texts.forEach((text, rowIndex) => {
      const { value = null, errorCode } = parseCell(text, field, parseText);
      rows[rowIndex].values[name] = value;
      if (errorCode) rows[rowIndex].errors.push({ field: name, code: errorCode, text });
    });
  }
  return { headers, columns, rows };
}

/** A row for `parseTable`, or null when `cells` has no letter or digit, as in an empty row or a line of dashes. */
export function toSheetRow(cells, rowNumber) {
  const hasValue = cells.some((cell) => /[\p{L}\p{N}]/u.test(cell ?? ''));
  return hasValue ? { rowNumber, cells: cells.slice(0, MAX_COLUMN_COUNT) } : null;
}
