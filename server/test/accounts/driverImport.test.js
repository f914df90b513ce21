import { describe, expect, test } from 'vitest';
import {
  createAdminFixture,
  createOrganisationFixture,
  generatePhone,
  signInUser,
} from '../support/accountFixtures.js';
import { fetchAllPages } from '../support/pages.js';
import { fetchImportRows, postDriverImport } from '../support/spreadsheetFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

function postBatch(user, invitations) {
  return user.client.post('/invitation-batches').send({ invitations });
}

function buildInvitation(fields) {
  return { name: 'Abel Khoza', phone: generatePhone(), transporterName: 'Karoo Bulk', ...fields };
}

async function fetchTransporterNames(admin) {
  return (await fetchAllPages(admin, '/transporters')).map(({ name }) => name);
}

describe('POST /driver-imports', () => {
  test('stores nothing', async () => {
    const admin = await createAdminFixture(server);

    await fetchImportRows(admin, `Name,Phone,Company\nAbel,${generatePhone()},Karoo Bulk`);

    expect([
      ...(await fetchAllPages(admin, '/invitations')),
      ...(await fetchTransporterNames(admin)),
    ]).toEqual([]);
  });

  test.each([
    ['RIDGEWAY haulage', { status: 'existing', errorCode: null }],
    ['', { status: 'existing', errorCode: null }],
    ['Karoo Bulk', { status: 'invalid', errorCode: 'phone_in_use' }],
  ])(
    'gives a driver of Ridgeway Haulage under "%s" the result %j',
    async (transporterName, expectedResult) => {
      const { admin, driver } = await createOrganisationFixture(server);

      const rows = await fetchImportRows(
        admin,
        `Name,Phone,Company\nSipho,${driver.phone},${transporterName}`,
      );

      expect(rows).toMatchObject([expectedResult]);
    },
  );

  test.each([
    ['Musa,082 555 01,', { errorCode: 'phone_too_short', errorText: '082 555 01' }],
    ['Musa,2.78256E+10,', { errorCode: 'damaged_value' }],
    [',0715550135,', { errorCode: 'missing_value', errorField: 'name' }],
    ['Musa,+27 82 555 0171,', { errorCode: 'duplicate_phone', errorText: '2' }],
    ['Musa,0715550135,Karoo Bulk', { errorCode: 'other_transporter' }],
    ['Sithole, Musa,0715550135,Ridgeway', { errorCode: 'extra_cells' }],
    ['Sithole, Musa,0715550135,', { errorCode: 'extra_cells' }],
  ])('reports the row "%s" of a transporter as %j', async (line, expectedError) => {
    const { transporter } = await createOrganisationFixture(server);

    const rows = await fetchImportRows(transporter, `Name,Phone,Company\nAbel,0825550171,Ridgeway\n${line}`);

    expect(rows).toMatchObject([{ status: 'new' }, { rowNumber: 3, status: 'invalid', ...expectedError }]);
  });

  test.each([
    ['Ridge way Haulage (Pty) Ltd', null],
    ['', null],
    ['Ridge', 'other_transporter'],
  ])('gives "%s" in the list of Ridgeway Haulage the error %s', async (transporterName, expectedCode) => {
    const { transporter } = await createOrganisationFixture(server);

    const rows = await fetchImportRows(
      transporter,
      `Name,Phone,Company\nAbel,${generatePhone()},${transporterName}`,
    );

    expect(rows).toMatchObject([{ errorCode: expectedCode }]);
  });

  test('finds nothing new in a list that was invited', async () => {
    const admin = await createAdminFixture(server);
    const invitation = buildInvitation();
    await postBatch(admin, [invitation]).expect(201);

    const rows = await fetchImportRows(admin, `Name,Phone,Company\nAbel,${invitation.phone},Karoo Bulk`);

    expect(rows).toMatchObject([{ status: 'existing' }]);
  });

  test('finds a column for each header of the sample file', async () => {
    const admin = await createAdminFixture(server);
    const { text } = await admin.client.get('/driver-imports/sample.csv').expect(200);

    const { body } = await postDriverImport(admin, text).expect(200);

    expect(Object.values(body.columns).filter(Boolean)).toEqual(body.headers);
  });
});

describe('POST /invitation-batches', () => {
  test('creates one transporter for the spellings of a name', async () => {
    const admin = await createAdminFixture(server);

    await postBatch(admin, [buildInvitation(), buildInvitation({ transporterName: 'KAROO-BULK' })]).expect(
      201,
    );

    expect(await fetchTransporterNames(admin)).toEqual(['Karoo Bulk']);
  });

  test('skips only the phone that is in use', async () => {
    const { admin, driver } = await createOrganisationFixture(server);
    const invitation = buildInvitation();

    const { body } = await postBatch(admin, [buildInvitation({ phone: driver.phone }), invitation]);

    expect(body).toMatchObject({ items: [{ phone: invitation.phone }], skippedPhones: [driver.phone] });
  });

  test('stores each invitation once for concurrent batches', async () => {
    const admin = await createAdminFixture(server);
    const invitations = [buildInvitation(), buildInvitation()];

    await Promise.all(
      [invitations, invitations.toReversed()].map((batch) => postBatch(admin, batch).expect(201)),
    );

    expect(await fetchAllPages(admin, '/invitations')).toHaveLength(2);
  });

  test('names the item whose phone is invalid', async () => {
    const admin = await createAdminFixture(server);

    const { body } = await postBatch(admin, [buildInvitation(), buildInvitation({ phone: '082' })]);

    expect(body.errors).toMatchObject([{ path: 'invitations.1.phone' }]);
  });

  test('gives the driver the vehicle and licence of their invitation', async () => {
    const admin = await createAdminFixture(server);
    const licence = { licenceNo: '4029 0171', licenceExpiry: '2029-03-14' };
    const invitation = buildInvitation({ vehicleReg: 'dk71pl mp', trailerReg: 'LT11VB MP', ...licence });
    await postBatch(admin, [invitation]).expect(201);

    const driver = await signInUser(server, invitation.phone);

    expect(driver).toMatchObject({ lastVehicleReg: 'DK71PL MP', lastTrailerReg: 'LT11VB MP', ...licence });
  });
});
