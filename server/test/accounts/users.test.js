import { describe, expect, test } from 'vitest';
import {
  createAdminFixture,
  createInvitationFixture,
  createOrganisationFixture,
  createTransporterFixture,
  createUserFixture,
  signInUser,
} from '../support/accountFixtures.js';
import { buildFieldError } from '../support/fieldErrors.js';
import { addJob, createJobFixture } from '../support/jobFixtures.js';
import { fetchAllPages } from '../support/pages.js';
import { connectSocket, waitForEvent } from '../support/sockets.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

function postDeactivation(staffUser, user) {
  return staffUser.client.post(`/users/${user.id}/deactivate`);
}

async function fetchUserNames(staffUser, query) {
  return (await fetchAllPages(staffUser, '/users', query)).map((user) => user.name);
}

describe('the list', () => {
  test('pages by name, including equal names', async () => {
    const { admin, transporter } = await createOrganisationFixture(server);
    await createUserFixture(server, transporter, { name: 'Sipho Mahlangu' });

    const names = await fetchUserNames(admin, { limit: 1 });

    expect(names).toEqual(['Lerato Mokoena', 'Priya Naidoo', 'Sipho Mahlangu', 'Sipho Mahlangu']);
  });

  test.each([
    [{ query: ' sipho  MAH' }, ['Sipho Mahlangu']],
    [{ query: '%' }, []],
    [{ role: 'transporter' }, ['Lerato Mokoena']],
  ])('filters by %j', async (query, expectedNames) => {
    const { admin } = await createOrganisationFixture(server);

    expect(await fetchUserNames(admin, query)).toEqual(expectedNames);
  });

  test.each([
    [true, ['Lerato Mokoena', 'Priya Naidoo']],
    [false, ['Sipho Mahlangu']],
  ])('filters by active=%s', async (active, expectedNames) => {
    const { admin, driver } = await createOrganisationFixture(server);
    await postDeactivation(admin, driver).expect(200);

    expect(await fetchUserNames(admin, { active })).toEqual(expectedNames);
  });

  test('filters by transporterId', async () => {
    const { admin } = await createOrganisationFixture(server);
    const { driver } = await createTransporterFixture(server, admin, 'Karoo Bulk');

    const users = await fetchAllPages(admin, '/users', {
      role: 'driver',
      transporterId: driver.transporterId,
    });

    expect(users).toMatchObject([{ id: driver.id }]);
  });

  test('finds a user by the national form of their phone', async () => {
    const { admin, driver } = await createOrganisationFixture(server);

    expect(await fetchUserNames(admin, { query: driver.phone.replace('+2783', '083 ') })).toEqual([
      driver.name,
    ]);
  });
});

describe('editing', () => {
  test('keeps the fields that the request leaves out', async () => {
    const { transporter, driver } = await createOrganisationFixture(server);
    await transporter.client.patch(`/users/${driver.id}`).send({ licenceNo: ' 4029 0001 ' }).expect(200);

    const { body } = await transporter.client
      .patch(`/users/${driver.id}`)
      .send({ licenceExpiry: '2030-03-14' });

    expect(body).toMatchObject({ name: driver.name, licenceNo: '4029 0001', licenceExpiry: '2030-03-14' });
  });

  test('keeps both of two concurrent changes to different fields', async () => {
    const { transporter, driver } = await createOrganisationFixture(server);
    const changes = [{ licenceNo: '4029 0001' }, { licenceExpiry: '2030-03-14' }];

    await Promise.all(changes.map((fields) => transporter.client.patch(`/users/${driver.id}`).send(fields)));

    expect((await driver.client.get('/me')).body).toMatchObject({ ...changes[0], ...changes[1] });
  });

  test.each([
    ['licenceExpiry', '2030-02-30'],
    ['licenceExpiry', '14/03/2030'],
    ['name', ''],
    ['role', 'admin'],
  ])('refuses %s "%s"', async (path, value) => {
    const admin = await createAdminFixture(server);

    const response = await admin.client.patch(`/users/${admin.id}`).send({ [path]: value });

    expect(response).toMatchObject(buildFieldError(path));
  });
});

describe('deactivation', () => {
  test('signs the user out at the next request', async () => {
    const { transporter, driver } = await createOrganisationFixture(server);

    await postDeactivation(transporter, driver).expect(200);

    expect(await driver.client.get('/jobs')).toMatchObject({ status: 401 });
  });

  test("disconnects the user's socket", async () => {
    const { transporter, driver } = await createOrganisationFixture(server);
    const socket = await connectSocket(server, driver);
    const disconnection = waitForEvent(socket, 'disconnect');

    await postDeactivation(transporter, driver);

    await disconnection;
    expect(socket.connected).toBe(false);
  });

  test('reports the number of open jobs to reassign', async () => {
    const { transporter, driver } = await createJobFixture(server);
    await addJob({ transporter, driver }, { status: 'cancelled' });

    const { body } = await postDeactivation(transporter, driver);

    expect(body).toMatchObject({ active: false, openJobCount: 1 });
  });

  test('is reversed by reactivation', async () => {
    const { transporter, driver } = await createOrganisationFixture(server);
    await postDeactivation(transporter, driver).expect(200);

    await transporter.client.post(`/users/${driver.id}/reactivate`).expect(200);

    expect(await signInUser(server, driver.phone)).toMatchObject({ id: driver.id });
  });

  test('cannot be reversed once another organisation has invited the phone', async () => {
    const { transporter, driver } = await createOrganisationFixture(server);
    await postDeactivation(transporter, driver).expect(200);
    await createInvitationFixture(await createAdminFixture(server), { phone: driver.phone, role: 'admin' });

    const response = await transporter.client.post(`/users/${driver.id}/reactivate`);

    expect(response).toMatchObject({ status: 409, body: { code: 'phone_in_use' } });
  });

  test('is refused for the last admin', async () => {
    const admin = await createAdminFixture(server);

    expect(await postDeactivation(admin, admin)).toMatchObject({ status: 409, body: { code: 'last_admin' } });
  });

  test('succeeds for only one of two admins who deactivate each other', async () => {
    const firstAdmin = await createAdminFixture(server);
    const secondAdmin = await createUserFixture(server, firstAdmin, { role: 'admin' });

    const responses = await Promise.all([
      postDeactivation(firstAdmin, secondAdmin),
      postDeactivation(secondAdmin, firstAdmin),
    ]);

    expect(responses.filter((response) => response.ok)).toHaveLength(1);
  });
});
