import { readFile } from 'node:fs/promises';
import { parseChosenColumns } from '../../domain/spreadsheets/headers.js';
import { parseTable } from '../../domain/spreadsheets/table.js';
import { readCsvSheet } from './csv.js';
import { readWorkbookSheet } from './workbook.js';

const ZIP_SIGNATURE = 'PK\x03\x04';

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
 * Reads the table in an uploaded CSV or XLSX file. It blocks its thread, so only workerFunctions.js calls it.
 * @param {Record<string, SpreadsheetField>} fields
 * @param {{ columns?: string, sheetName?: string }} choices The request's multipart fields.
 * @returns {Promise<{ headers, columns, sheetName, sheetNames, rows: SpreadsheetRow[] }>}
 */
export async function readSpreadsheet(filePath, fields, choices = {}) {
  const chosenColumns = parseChosenColumns(choices.columns);
  const buffer = await readFile(filePath);
  const isWorkbook = buffer.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE;
  const readSheet = isWorkbook ? readWorkbookSheet : readCsvSheet;
  const { rows, sheetName, sheetNames } = await readSheet(buffer, fields, choices.sheetName);
  return { ...parseTable(rows, fields, chosenColumns), sheetName, sheetNames };
}
