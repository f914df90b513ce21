import { ValidationError } from '../errors.js';
import { toSearchKey } from '../text.js';
import { getCellText } from './cells.js';
import { HEADER_SEARCH_ROW_COUNT, MAX_COLUMN_COUNT } from './limits.js';
import { findWeightUnit, isWeightUnit } from './weights.js';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const MAX_HEADER_LENGTH = 100;
const HEADER_SPELLINGS = [
  // "Weight (gross)" must not become "weight".
  [/(weight|mass)\s*[([](gross|tare|nett?|first|second|in(?! )|out|[12])\b.*?[)\]]/g, '$1 $2'],
  // "Cell (next of kin)" becomes "kin cell", which names no field.
  [
    /^(.*?)[([][^)\]]*?\b(kin|emergency|spouse|wife|family|owner|office|prdp|pdp|medical|permit)\b.*/,
    '$2 $1',
  ],
  // "Reg (trailer)" becomes "trailer reg".
  [/^((?:reg|plate|number|licen[cs]e|expiry).*?)[([](truck|horse|vehicle|trailer)\b.*/, '$2 $1'],
  [/\(.*?\)|\[.*?\]|['’]s\b/g, ''],
  [/(number|\bnum|\bnr)\b|#/g, 'no'],
  [/license/g, 'licence'],
  [/registration|\bregn\b/g, 'reg'],
];

/** "Driver's License Number (new)" becomes "driverlicenceno". A field's `headerPatterns` are tested against this. */
function toHeaderKey(header) {
  let text = header.normalize('NFKC').toLowerCase().replaceAll('_', ' ');
  for (const [pattern, replacement] of HEADER_SPELLINGS) text = text.replace(pattern, replacement);
  return toSearchKey(text);
}

function getHeaderText(cell) {
  return getCellText(cell).slice(0, MAX_HEADER_LENGTH).toWellFormed();
}

function getColumnLetters(index) {
  const prefix = index < ALPHABET.length ? '' : getColumnLetters(Math.floor(index / ALPHABET.length) - 1);
  return prefix + ALPHABET[index % ALPHABET.length];
}

/** The header that matches the earliest of a field's `headerPatterns`, or null. */
function suggestHeader(headers, { headerPatterns }) {
  const keys = headers.map(toHeaderKey);
  const matchingHeaders = headerPatterns.flatMap((pattern) =>
    headers.filter((_, index) => pattern.test(keys[index])),
  );
  return matchingHeaders[0] ?? null;
}

/** A row that names more fields scores higher. Between rows that name equally many, the wider one does. */
function getHeaderScore({ cells }, fields) {
  const headers = cells.map(getHeaderText).filter(Boolean);
  // A single cell is a title, such as "Drivers", whatever it says.
  if (headers.length < 2) return 0;
  const fieldCount = Object.values(fields).filter((field) => suggestHeader(headers, field)).length;
  return fieldCount * (MAX_COLUMN_COUNT + 1) + headers.length;
}

function listHeaderScores(rows, fields) {
  return rows.slice(0, HEADER_SEARCH_ROW_COUNT).map((row) => getHeaderScore(row, fields));
}

/** Of several `{ rows }`, such as a workbook's sheets, the first with the best header row. */
export function selectSheet(sheets, fields) {
  const scores = sheets.map(({ rows }) => Math.max(-1, ...listHeaderScores(rows, fields)));
  return sheets[scores.indexOf(Math.max(...scores))];
}

// A phone number, ticket number or weight. A year or a date can be a header.
function isLongNumber(cell) {
  return /^\+?\d[\d .,]{4,}$|^([+() -]*\d){9,}$/.test(getCellText(cell));
}

function isUnitRow({ cells }) {
  return cells.map(getCellText).every((text) => text === '' || isWeightUnit(text));
}

/** `headerCells` is empty for a list that starts without a header. A row of units joins the header. */
export function splitAtHeader(rows, fields) {
  const scores = listHeaderScores(rows, fields);
  const bestScore = Math.max(...scores);
  const [{ cells }, ...dataRows] = rows.slice(scores.indexOf(bestScore));
  const hasSeveralFieldNames = bestScore > 2 * (MAX_COLUMN_COUNT + 1);
  if (!hasSeveralFieldNames && cells.some(isLongNumber)) return { headerCells: [], dataRows: rows };
  if (dataRows.length === 0 || !isUnitRow(dataRows[0])) return { headerCells: cells, dataRows };

  const headerCells = cells.map((cell, index) => {
    const unit = toSearchKey(getCellText(dataRows[0].cells[index]));
    return unit && !findWeightUnit(getCellText(cell)) ? `${getCellText(cell)} (${unit})` : cell;
  });
  return { headerCells, dataRows: dataRows.slice(1) };
}

/** A map from each distinct header to its column index. A column with neither header nor values is omitted. */
export function indexHeaders(headerCells, dataRows) {
  const columnCount = Math.max(headerCells.length, ...dataRows.map(({ cells }) => cells.length));
  const indexByHeader = new Map();
  for (let index = 0; index < columnCount; index += 1) {
    const text = getHeaderText(headerCells[index]);
    if (!text && !dataRows.some(({ cells }) => getCellText(cells[index]))) continue;

    const letters = getColumnLetters(index);
    const header = text || letters;
    indexByHeader.set(indexByHeader.has(header) ? `${header} (${letters})` : header, index);
  }
  return indexByHeader;
}

function createColumnsError(message) {
  return new ValidationError({ path: 'columns', message });
}

export function parseChosenColumns(columnsText) {
  try {
    return new Map(Object.entries(JSON.parse(columnsText || '{}')));
  } catch {
    throw createColumnsError('must be a JSON object from field to header');
  }
}

/** For each field, the header that the user chose, else a suggestion from the remaining headers, else null. */
export function resolveColumns(headers, fields, chosenColumns) {
  for (const [name, header] of chosenColumns) {
    if (!Object.hasOwn(fields, name)) {
      throw createColumnsError(`has field "${name}"; expected one of ${Object.keys(fields).join(', ')}`);
    }
    if (header !== null && !headers.includes(header)) {
      throw createColumnsError(
        `has ${JSON.stringify(header)} for "${name}", which is not a header of the file`,
      );
    }
  }

  const chosenHeaders = [...chosenColumns.values()];
  const remainingHeaders = headers.filter((header) => !chosenHeaders.includes(header));
  return Object.fromEntries(
    Object.entries(fields).map(([name, field]) => [
      name,
      chosenColumns.has(name) ? chosenColumns.get(name) : suggestHeader(remainingHeaders, field),
    ]),
  );
}
