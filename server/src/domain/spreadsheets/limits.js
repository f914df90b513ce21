import { ApiError } from '../errors.js';

export const MAX_SPREADSHEET_SIZE_BYTES = 5 * 1024 * 1024;
export const MAX_UNPACKED_SIZE_BYTES = 40 * 1024 * 1024;
export const MAX_DATA_ROW_COUNT = 20_000;
export const MAX_COLUMN_COUNT = 200;
/** The header is among this many leading rows that are not empty. */
export const HEADER_SEARCH_ROW_COUNT = 50;
/** Parsing stops here, before the title, header and totals rows can be told from data. */
export const MAX_SHEET_ROW_COUNT = MAX_DATA_ROW_COUNT + HEADER_SEARCH_ROW_COUNT;

export class SpreadsheetLimitError extends ApiError {
  constructor(maxCount, unit) {
    super(413, 'file_too_large', `file exceeds ${maxCount} ${unit}`);
  }
}

export class UnreadableSpreadsheetError extends ApiError {
  constructor(reason, cause) {
    super(415, 'unsupported_file', `file ${reason}. Save it as CSV UTF-8 or XLSX`, cause);
  }
}
