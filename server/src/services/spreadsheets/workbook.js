import { text as readText } from 'node:stream/consumers';
import readExcelFile from 'read-excel-file/node';
import yauzl from 'yauzl';
import yazl from 'yazl';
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
const ROW_TAG_PATTERN = /<(?:\w+:)?row\b[^<>]*?\sr\s*=\s*["']([^"'<]*)/g;
const FILLED_CELL_TAG_PATTERN = /<(?:\w+:)?c\b(?![^<>]*\/>)[^<>]*?\sr\s*=\s*["']([A-Z]+)(\d+)/g;
const ERROR_CELL_TAG_PATTERN = /(<(?:\w+:)?c\b[^<>]*?\st=)["']e["']/g;
const XML_ENTRY_PATTERN = /\.(xml|rels)$/;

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

/** read-excel-file reads a failed formula, such as #REF!, as an empty cell. As text it is reported, as in CSV. */
function convertErrorCellsToText(xml) {
  return xml.replace(ERROR_CELL_TAG_PATTERN, '$1"str"');
}

/**
 * Returns a stream of an uncompressed archive with the XML entries of `buffer`. read-excel-file has no limits of its
 * own, so it receives only what was checked here. yauzl fails on an entry that is larger than its declared size.
 */
async function repackWithinLimits(buffer) {
  const archive = await yauzl.fromBufferPromise(buffer);
  const checkedArchive = new yazl.ZipFile();
  let unpackedSizeBytes = 0;
  let cellCount = 0;

  for await (const entry of archive.eachEntry()) {
    unpackedSizeBytes += entry.uncompressedSize;
    if (unpackedSizeBytes > MAX_UNPACKED_SIZE_BYTES) {
      throw new SpreadsheetLimitError(MAX_UNPACKED_SIZE_BYTES, 'bytes when unpacked');
    }
    if (!XML_ENTRY_PATTERN.test(entry.fileName)) continue;

    const xml = await readText(await archive.openReadStreamPromise(entry));
    if (xml.includes('sheetData')) cellCount += countSheetCells(xml);
    if (cellCount > MAX_CELL_COUNT) throw new SpreadsheetLimitError(MAX_CELL_COUNT, 'cells');
    checkedArchive.addBuffer(Buffer.from(convertErrorCellsToText(xml)), entry.fileName, { compress: false });
  }
  checkedArchive.end();
  return checkedArchive.outputStream;
}

async function readSheets(buffer) {
  try {
    return await readExcelFile(await repackWithinLimits(buffer));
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
