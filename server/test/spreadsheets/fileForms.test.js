import { readFileSync } from 'node:fs';
import { beforeAll, expect, test } from 'vitest';
import { createAdminFixture } from '../support/accountFixtures.js';
import {
  buildArchive,
  buildWorkbook,
  fetchImportRows,
  postDriverImport,
} from '../support/spreadsheetFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const DRIVER_LIST = readFileSync(new URL('fixtures/drivers.csv', import.meta.url), 'utf8');
const DRIVER_CELLS = DRIVER_LIST.trim()
  .split('\n')
  .map((line) => line.split(','));
const server = useTestServer();
let admin;

beforeAll(async () => {
  admin = await createAdminFixture(server);
});

async function fetchPreviewDrivers(content, fields) {
  return (await fetchImportRows(admin, content, fields)).map(({ rowNumber, ...row }) => row);
}

function toTypedCells([name, phone, ...cells], index) {
  if (index === 0) return [name, phone, ...cells];
  const expiry = cells.pop();
  return [name, Number(phone.replace(/\D/g, '')), ...cells, expiry ? new Date(expiry) : null];
}

test('reads every field of a row', async () => {
  const [row] = await fetchImportRows(admin, DRIVER_LIST);

  expect(row).toEqual({
    rowNumber: 2,
    name: 'Abel Khoza',
    phone: '+27825550171',
    transporterId: null,
    transporterName: 'Karoo Bulk',
    vehicleReg: 'DK71PL MP',
    trailerReg: 'LT11VB MP',
    licenceNo: '4029 0171 2ABC',
    licenceExpiry: '2029-03-14',
    status: 'new',
    errorCode: null,
  });
});

test.each([
  ['a byte order mark and CRLF', () => `\ufeff${DRIVER_LIST.replaceAll('\n', '\r\n')}`],
  ['mixed line ends', () => DRIVER_LIST.replace('\n', '\r')],
  ['semicolons below a title', () => `Drivers, January 2027\n\n${DRIVER_LIST.replaceAll(',', ';')}`],
  ['a line of dashes', () => `${DRIVER_LIST}-----,-----`],
  ['tabs', () => DRIVER_LIST.replaceAll(',', '\t')],
  ['reversed columns', () => DRIVER_CELLS.map((cells) => cells.toReversed().join(', ')).join('\n')],
  ['an empty first column', () => DRIVER_LIST.replace(/^/gm, ',')],
  ['a repeated header and a totals row', () => `${DRIVER_LIST}${DRIVER_CELLS[0]}\nTotal,4\n`],
  [
    'other header names',
    () => DRIVER_LIST.replace('Driver,Cell no,Haulier', "DRIVER'S NAME,Mobile #,Company"),
  ],
  [
    'decomposed accents and invisible characters',
    () => DRIVER_LIST.normalize('NFD').replaceAll(' ', '\u200b\u00a0'),
  ],
  ['XLSX with text cells', () => buildWorkbook({ Drivers: DRIVER_CELLS })],
  ['XLSX with numbers and dates', () => buildWorkbook({ Drivers: DRIVER_CELLS.map(toTypedCells) })],
  [
    'XLSX with a cover sheet',
    () => buildWorkbook({ Notes: [['Fleet', 2027]], Drivers: [['Drivers'], [null], ...DRIVER_CELLS] }),
  ],
])('gives the same drivers for %s', async (description, buildContent) => {
  expect(await fetchPreviewDrivers(await buildContent())).toEqual(await fetchPreviewDrivers(DRIVER_LIST));
});

test('numbers the rows as the spreadsheet does', async () => {
  const rows = await fetchImportRows(
    admin,
    'Drivers\n\nName,Phone\n"Abel\nKhoza",0825550171\n\nMusa,0715550135',
  );

  expect(rows.map((row) => row.rowNumber)).toEqual([4, 6]);
});

test('joins a first name and a surname', async () => {
  expect(await fetchPreviewDrivers('Surname,First name,Cell\nKhoza,Abel,0825550171')).toMatchObject([
    { name: 'Abel Khoza' },
  ]);
});

test('keeps a driver whose transporter is called Total', async () => {
  expect(await fetchPreviewDrivers('Company,Name,Cell\nTotal,Abel,0825550171')).toHaveLength(1);
});

test('reads the first row of a list without a header from the chosen columns', async () => {
  const drivers = await fetchPreviewDrivers('Abel,082 555 0171\nMusa,071 555 0135', {
    columns: '{"name":"A","phone":"B"}',
  });

  expect(drivers).toMatchObject([
    { name: 'Abel', status: 'new' },
    { name: 'Musa', status: 'new' },
  ]);
});

test('reads the chosen sheet', async () => {
  const workbook = await buildWorkbook({
    North: DRIVER_CELLS,
    South: [
      ['Name', 'Cell'],
      ['Zola', '0825550199'],
    ],
  });

  expect(await fetchPreviewDrivers(workbook, { sheetName: 'South' })).toMatchObject([{ name: 'Zola' }]);
});

test.each(['{', '{"age":"Driver"}', '{"name":"Nickname"}'])('returns 400 for columns %s', async (columns) => {
  const response = await postDriverImport(admin, DRIVER_LIST, { columns });

  expect(response.body.errors).toMatchObject([{ path: 'columns' }]);
});

test('names the row of an unclosed quote', async () => {
  const response = await postDriverImport(admin, DRIVER_LIST.replace('Ayanda', '"Ayanda'));

  expect(response).toMatchObject({ status: 422, body: { errors: [{ path: 'rows.3' }] } });
});

test.each([
  ['Latin-1 text', 'unsupported_file', () => Buffer.from(DRIVER_LIST, 'latin1')],
  ['UTF-16 text', 'unsupported_file', () => Buffer.from(`\ufeff${DRIVER_LIST}`, 'utf16le')],
  [
    'a truncated workbook',
    'unsupported_file',
    async () => (await buildWorkbook({ Drivers: DRIVER_CELLS })).subarray(0, 1500),
  ],
  ['an empty file', 'spreadsheet_empty', () => ' '],
  ['an unclosed quote', 'unclosed_quote', () => DRIVER_LIST.replace('Ayanda', '"Ayanda')],
  ['20,001 rows', 'file_too_large', () => `Name,Phone\n${'Abel,1\n'.repeat(20_001)}`],
  ['over 5 MB', 'file_too_large', () => 'a'.repeat(5 * 1024 * 1024 + 1)],
  ['a workbook that unpacks to 41 MB', 'file_too_large', () => buildArchive(Buffer.alloc(41 * 1024 * 1024))],
  [
    'a value in the last cell of a sheet',
    'file_too_large',
    () => buildArchive('<sheetData><c r="XFD1048576"><v>1</v></c>'),
  ],
  [
    'a value in the last cell, with single quotes',
    'file_too_large',
    () => buildArchive("<sheetData><c r='XFD1048576'><v>1</v></c>"),
  ],
])('refuses %s with %s', async (description, expectedCode, buildContent) => {
  const response = await postDriverImport(admin, await buildContent());

  expect(response.body.code).toBe(expectedCode);
});
