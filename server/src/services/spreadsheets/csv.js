import { isUtf8 } from 'node:buffer';
import Papa from 'papaparse';
import { ApiError } from '../../domain/errors.js';
import { selectSheet } from '../../domain/spreadsheets/headers.js';
import {
  HEADER_SEARCH_ROW_COUNT,
  MAX_DATA_ROW_COUNT,
  MAX_SHEET_ROW_COUNT,
  SpreadsheetLimitError,
  UnreadableSpreadsheetError,
} from '../../domain/spreadsheets/limits.js';
import { toSheetRow } from '../../domain/spreadsheets/table.js';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 64 * 1024;

class UnclosedQuoteError extends ApiError {
  constructor(rowNumber) {
    super(
      422,
      'unclosed_quote',
      `Row ${rowNumber} of file has a quoted value that does not end at a separator`,
    );
    this.rowNumber = rowNumber;
  }

  toJSON() {
    return {
      ...super.toJSON(),
      errors: [{ path: `rows.${this.rowNumber}`, message: 'has an unclosed quote' }],
    };
  }
}

/** Papa Parse's own guess fails below a title, so the delimiter is the one that reveals the header. */
function selectDelimiter(text, fields) {
  const candidates = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse(text.slice(0, HEADER_SEARCH_LENGTH), { delimiter, skipEmptyLines: 'greedy' });
    return { delimiter, rows: data.slice(0, HEADER_SEARCH_ROW_COUNT).map(toSheetRow).filter(Boolean) };
  });
  return selectSheet(candidates, fields).delimiter;
}

export function readCsvSheet(buffer, fields) {
  if (!isUtf8(buffer)) throw new UnreadableSpreadsheetError('is not UTF-8 text');
  const text = new TextDecoder().decode(buffer).replace(/\r\n?/g, '\n').trimEnd();
  const rows = [];
  let rowNumber = 0;

  function addRow({ data, errors }) {
    rowNumber += 1;
    // The value would include the following rows, up to the next quote.
    if (errors.length > 0) throw new UnclosedQuoteError(rowNumber);
    const row = toSheetRow(data, rowNumber);
    if (row) rows.push({ ...row, separatorCount: data.length - 1 });
    if (rows.length > MAX_SHEET_ROW_COUNT) throw new SpreadsheetLimitError(MAX_DATA_ROW_COUNT, 'rows');
  }

  // Fast mode would split the whole text before `addRow` can stop it.
  Papa.parse(text, {
    delimiter: selectDelimiter(text, fields),
    newline: '\n',
    fastMode: false,
    step: addRow,
  });
  return { rows, sheetName: null, sheetNames: [] };
}
