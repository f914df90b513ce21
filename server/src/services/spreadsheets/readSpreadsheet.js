import { readFile, stat } from 'node:fs/promises';
import pLimit from 'p-limit';
import { parseChosenColumns } from '../../domain/spreadsheets/headers.js';
import { MAX_SPREADSHEET_SIZE_BYTES, SpreadsheetLimitError } from '../../domain/spreadsheets/limits.js';
import { parseTable } from '../../domain/spreadsheets/table.js';
import { readCsvSheet } from './csv.js';
import { readWorkbookSheet } from './workbook.js';

const ZIP_SIGNATURE = 'PK\x03\x04';
// One at a time, so that the limits of one file bound the process's memory.
const limitConcurrency = pLimit(1);

/**
 * @typedef {object} SpreadsheetField
 * @property {'text' | 'identifier' | 'date' | 'weight'} type A date becomes `YYYY-MM-DD`, and a weight tonnes.
 * @property {RegExp[]} headerPatterns Best first. See `toHeaderKey` for what they are tested against.
 * @property {boolean} [isRequired]
 * @property {number} [maxLength]
 *
 * @typedef {object} SpreadsheetRow
 * @property {number} rowNumber As the spreadsheet shows it.
 * @property {Record<string, string | number | null>} values Null for a cell that is blank or has an error.
 * @property {{ field: string | null, code: string, text: string }[]} errors
 */

/**
 * Reads the table in a CSV or XLSX file.
 * @param {Record<string, SpreadsheetField>} fields
 * @param {{ columns?: string, sheetName?: string }} choices The request's multipart fields.
 * @returns {Promise<{ headers, columns, sheetName, sheetNames, rows: SpreadsheetRow[] }>}
 */
export async function readSpreadsheet(filePath, fields, choices = {}) {
  const chosenColumns = parseChosenColumns(choices.columns);
  const { size } = await stat(filePath);
  if (size > MAX_SPREADSHEET_SIZE_BYTES) throw new SpreadsheetLimitError(MAX_SPREADSHEET_SIZE_BYTES, 'bytes');

  const buffer = await readFile(filePath);
  const isWorkbook = buffer.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE;
  const readSheet = isWorkbook ? readWorkbookSheet : readCsvSheet;
  return limitConcurrency(async () => {
    const { rows, sheetName, sheetNames } = await readSheet(buffer, fields, choices.sheetName);
    return { ...parseTable(rows, fields, chosenColumns), sheetName, sheetNames };
  });
}
