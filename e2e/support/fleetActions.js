import { generatePhone, signInUser } from '../../server/test/support/accountFixtures.js';
import { buildWorkbook } from '../../server/test/support/spreadsheetFixtures.js';
import { openFromOffice, openRow } from './accountActions.js';
import { pressButton } from './actions.js';

const TRANSPORTER_NAMES = [
  'Karoo Bulk',
  'Umvoti Carriers',
  'Delta Tippers',
  'Vaal Freight',
  'Nkosi & Sons',
  'Bosveld Vervoer',
];
const FIRST_NAMES = [
  'Abel',
  'Ayanda',
  'André',
  'Musa',
  'Zola',
  'Pieter',
  'Thandi',
  'Imran',
  'Lindiwe',
  'Jabu',
  'Riaan',
  'Neo',
];
const SURNAMES = [
  'Khoza',
  'Maseko',
  'van Wyk',
  'Sithole',
  "O'Neil",
  'Botha',
  'Naidoo',
  'Dube',
  'Molefe',
  'Zwane',
  'Jacobs',
];
// As a spreadsheet holds them: a number without its zero, spaced text, and international text.
const PHONE_FORMATTERS = [
  (phone) => Number(phone.slice(3)),
  (phone) => phone.replace(/^\+27(\d\d)(\d{3})/, '0$1 $2 '),
  (phone) => phone,
];

export function buildDrivers(driverCount) {
  return Array.from({ length: driverCount }, (_, index) => ({
    name: `${FIRST_NAMES[index % FIRST_NAMES.length]} ${SURNAMES[index % SURNAMES.length]}`,
    phone: generatePhone(),
    vehicleReg: `DK${index + 10}PL MP`,
  }));
}

/** A workbook of `drivers` with a title, mixed spellings, an empty row, a totals row and two faulty rows. */
export async function buildDriverListFile(drivers) {
  const rows = drivers.map(({ name, phone, vehicleReg }, index) => {
    const transporterName = TRANSPORTER_NAMES[index % TRANSPORTER_NAMES.length];
    return [
      ` ${name}`,
      PHONE_FORMATTERS[index % PHONE_FORMATTERS.length](phone),
      index % 7 === 6 ? transporterName.toUpperCase() : transporterName,
      vehicleReg.toLowerCase(),
    ];
  });
  const buffer = await buildWorkbook({
    Drivers: [
      ['Driver list 2027'],
      [null],
      ['DRIVER', 'CELL NO', 'HAULIER', 'HORSE REG'],
      ...rows,
      [null],
      ['Sipho Nkosi', '082 555 01', 'Karoo Bulk'],
      ['J. Botha', drivers[0].phone, 'Karoo Bulk'],
      ['Total', drivers.length],
    ],
  });
  return { name: 'drivers 2027.xlsx', mimeType: 'application/octet-stream', buffer };
}

export async function openImport(page) {
  await openFromOffice(page, 'People');
  await openRow(page, 'Import drivers');
}

export async function confirmTransporters(page) {
  for (const name of TRANSPORTER_NAMES) await pressButton(page, `Add ${name}`);
}

/** Signs in `drivers` for a new transporter. */
export async function signInDrivers(server, admin, drivers, transporterName) {
  const invitations = drivers.map((driver) => ({ ...driver, transporterName }));
  await admin.client.post('/invitation-batches').send({ invitations }).expect(201);
  for (const { phone } of drivers) await signInUser(server, phone);
}
