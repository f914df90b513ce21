import { text as readText } from 'node:stream/consumers';
import readExcelFile from 'read-excel-file/universal';
import yauzl from 'yauzl';
import { ValidationError } from '../../domain/errors.js';
import { selectSheet } from '../../domain/spreadsheets/headers.js';
import {
  MAX_DATA_ROW_COUNT,
  MAX_SHEET_ROW_COUNT,
  MAX_UNPACKED_SIZE_BYTES,
  SpreadsheetLimitError,
  UnreadableSpreadsheetError,
} from '../../domain/spreadsheets/limits.js';
import { toSheetRow } from '../../domain/spreadsheets/table.js';

// read-excel-file allocates every cell between A1 and a sheet's last value.
const MAX_CELL_COUNT = 4_000_000;
const ROW_TAG_PATTERN = /<(?:\w+:)?row\b[^<>]*?\sr="([^"<]*)"/g;
const FILLED_CELL_TAG_PATTERN = /<(?:\w+:)?c\b(?![^<>]*\/>)[^<>]*?\sr="([A-Z]+)(\d+)"/g;

function getColumnNumber(letters) {
  return [...letters].reduce((number, letter) => number * 26 + Number.parseInt(letter, 36) - 9, 0);
}

/** The number of cells that parsing the sheet allocates. Throws as soon as the sheet has too many rows. */
function countSheetCells(xml) {
  const rowNumbers = new Set();
  let columnCount = 0;
  for (const [, letters, rowNumber] of xml.matchAll(FILLED_CELL_TAG_PATTERN)) {
    rowNumbers.add(Number(rowNumber));
    columnCount = Math.max(columnCount, getColumnNumber(letters));
    if (rowNumbers.size > MAX_SHEET_ROW_COUNT) throw new SpreadsheetLimitError(MAX_DATA_ROW_COUNT, 'rows');
  }

  // A row that has only formatting is allocated too.
  let rowCount = 0;
  for (const [, rowNumber] of xml.matchAll(ROW_TAG_PATTERN)) {
    rowCount = Math.max(rowCount, Number(rowNumber) || 0);
  }
  return rowCount + Math.max(0, ...rowNumbers) * columnCount;
}

/** read-excel-file has no limits of its own. yauzl fails on an entry that is larger than its declared size. */
async function assertWorkbookWithinLimits(buffer) {
  const archive = await yauzl.fromBufferPromise(buffer);
  let unpackedSizeBytes = 0;
  let cellCount = 0;

  for await (const entry of archive.eachEntry()) {
    unpackedSizeBytes += entry.uncompressedSize;
    if (unpackedSizeBytes > MAX_UNPACKED_SIZE_BYTES) {
      throw new SpreadsheetLimitError(MAX_UNPACKED_SIZE_BYTES, 'bytes when unpacked');
    }
    const content = await readText(await archive.openReadStreamPromise(entry));
    if (content.includes('sheetData')) cellCount += countSheetCells(content);
    if (cellCount > MAX_CELL_COUNT) throw new SpreadsheetLimitError(MAX_CELL_COUNT, 'cells');
  }
}

async function readSheets(buffer) {
  try {
    await assertWorkbookWithinLimits(buffer);
    return await readExcelFile(new Blob([buffer]));
  } catch (error) {
    if (error instanceof SpreadsheetLimitError) throw error;
    throw new UnreadableSpreadsheetError('is a damaged workbook or another kind of archive', error);
  }
}

/** The sheet named `chosenName`, by default the one whose header names the most of `fields`. */
export async function readWorkbookSheet(buffer, fields, chosenName) {
  const sheets = (await readSheets(buffer))
    .map(({ sheet, data }) => ({
      sheetName: sheet,
      rows: data.map((cells, index) => toSheetRow(cells, index + 1)).filter(Boolean),
    }))
    .filter(({ rows }) => rows.length > 0);
  const sheetNames = sheets.map(({ sheetName }) => sheetName);
  if (chosenName && !sheetNames.includes(chosenName)) {
    throw new ValidationError({
      path: 'sheetName',
      message: `must name a sheet of the file, received "${chosenName}"`,
    });
  }

  const sheet = chosenName ? sheets[sheetNames.indexOf(chosenName)] : selectSheet(sheets, fields);
  return { rows: [], ...sheet, sheetNames };
}
