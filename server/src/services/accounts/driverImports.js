import { stringify } from 'csv-stringify/sync';
import { addImportResults } from '../../domain/accounts/importResults.js';
import { assertRole, STAFF_ROLES } from '../../domain/roles.js';
import { selectPhoneAccounts } from '../../repositories/accounts/phones.js';
import { selectVisibleTransporters } from '../../repositories/accounts/transporters.js';

// The number has letters, so that a row which is left in the list invites nobody.
const SAMPLE_ROWS = [
  ['Name', 'Phone', 'Company', 'Truck', 'Trailer', 'Licence number', 'Licence expiry'],
  [
    'Example Driver',
    '0XX XXX XXXX',
    'Example Haulage',
    'AB12CD MP',
    'EF34GH MP',
    '4029 0171 2ABC',
    '14 Mar 2029',
  ],
];

export function getSampleDriverList(user) {
  assertRole(user, STAFF_ROLES);
  return stringify(SAMPLE_ROWS, { bom: true, record_delimiter: 'windows' });
}

/** What inviting each row of the file would do. It stores nothing. */
export async function previewDriverImport({ db, clock, spreadsheetWorker }, user, input, uploadPath) {
  assertRole(user, STAFF_ROLES);
  const { rows: driverRows, ...table } = await spreadsheetWorker.callFunction('readDriverList', {
    filePath: uploadPath,
    choices: input,
    country: user.country,
  });
  const rows = addImportResults(driverRows, {
    user,
    transporters: await selectVisibleTransporters(db, user),
    accountsByPhone: await selectPhoneAccounts(db, driverRows.map((row) => row.phone).filter(Boolean)),
    currentTime: clock.getCurrentTime(),
  });
  return { ...table, rows };
}
