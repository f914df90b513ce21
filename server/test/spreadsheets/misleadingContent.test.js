import { beforeAll, expect, test } from 'vitest';
import { DRIVER_FIELDS } from '../../src/domain/accounts/driverImport.js';
import { readWorkbookSheet } from '../../src/services/spreadsheets/workbook.js';
import { createAdminFixture } from '../support/accountFixtures.js';
import { buildWorkbookFromXml, fetchImportRows } from '../support/spreadsheetFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();
let admin;

beforeAll(async () => {
  admin = await createAdminFixture(server);
});

function buildSheetXml(truckCellXml) {
  const buildCell = (address, text) => `<c r="${address}" t="str"><v>${text}</v></c>`;
  return `<worksheet><sheetData>
    <row r="1">${buildCell('A1', 'Name')}${buildCell('B1', 'Phone')}${buildCell('C1', 'Truck')}</row>
    <row r="2">${buildCell('A2', 'Abel')}${buildCell('B2', '0825550171')}${truckCellXml}</row>
  </sheetData></worksheet>`;
}

test.each(['कुल बहादुर', 'योग राज', 'Sum Dara'])(
  'does not read the driver %s as a totals row',
  async (name) => {
    expect(await fetchImportRows(admin, `Name,Phone\n${name},0825550171`)).toMatchObject([
      { name, status: 'new' },
    ]);
  },
);

test('reports the missing phone of a driver of Total Logistics', async () => {
  const rows = await fetchImportRows(admin, 'Company,Name,Phone\nTotal Logistics,Abel,');

  expect(rows).toMatchObject([{ name: 'Abel', errorCode: 'missing_value' }]);
});

test.each(['Total,,', 'Total,1 driver,', ',Total drivers,1', 'कुल,-,1'])(
  'skips the totals row "%s"',
  async (line) => {
    expect(await fetchImportRows(admin, `Company,Name,Phone\nKaroo,Abel,0825550171\n${line}`)).toHaveLength(
      1,
    );
  },
);

test("does not suggest the next of kin's number as the driver's", async () => {
  const rows = await fetchImportRows(admin, 'Name,Phone,Cell (next of kin)\nAbel,0825550171,0715550135');

  expect(rows).toMatchObject([{ phone: '+27825550171' }]);
});

test('tells truck from trailer by a qualifier in parentheses', async () => {
  const rows = await fetchImportRows(
    admin,
    'Name,Phone,Reg no (trailer),Reg no (horse)\nAbel,0825550171,LT11,DK71',
  );

  expect(rows).toMatchObject([{ vehicleReg: 'DK71', trailerReg: 'LT11' }]);
});

test.each(['082-555-0171', '(082) 555 0171'])(
  'does not read a row with the phone %s as the header',
  async (phone) => {
    expect(await fetchImportRows(admin, `Musa,071-555-0135\nAbel,${phone},Karoo Bulk`)).toHaveLength(2);
  },
);

test.each(['ABEL KHOZA', 'Khoza, Abel'])('does not repeat the surname in "%s"', async (name) => {
  expect(await fetchImportRows(admin, `Full name;Surname;Cell\n${name};Khoza;0825550171`)).toMatchObject([
    { name },
  ]);
});

test('reports a failed formula in a workbook', async () => {
  const workbook = await buildWorkbookFromXml(buildSheetXml('<c r="C2" t="e"><v>#REF!</v></c>'));

  expect(await fetchImportRows(admin, workbook)).toMatchObject([
    { errorCode: 'damaged_value', errorField: 'vehicleReg' },
  ]);
});

// A thread for each sheet of a large workbook would exhaust the server's memory.
test('unpacks a large sheet without starting a thread', async () => {
  const workbook = await buildWorkbookFromXml(buildSheetXml(' '.repeat(1024 * 1024)));
  const workers = [];
  process.once('worker', (worker) => workers.push(worker));

  await readWorkbookSheet(workbook, DRIVER_FIELDS);

  expect(workers).toHaveLength(0);
});
