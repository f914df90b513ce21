import { beforeAll, expect, test } from 'vitest';
import { createOrganisationFixture, createUserFixture, generatePhone } from '../support/accountFixtures.js';
import { addJob, buildSite } from '../support/jobFixtures.js';
import { fetchAllPages } from '../support/pages.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();
let fixture;

beforeAll(async () => {
  const users = await createOrganisationFixture(server);
  const driver = await createUserFixture(server, users.admin, {
    name: 'André O’Neil Botha',
    transporterName: 'Karoo Bulk',
  });
  const loading = buildSite({ name: 'Silicon Smelter', town: 'Polokwane' });
  const job = await addJob({ transporter: users.admin, driver }, { vehicleReg: 'CPK418 NC', loading });
  fixture = {
    admin: users.admin,
    otherTransporter: users.transporter,
    freeDriver: users.driver,
    driver,
    job,
  };
});

async function searchIds(path, criteria) {
  return (await fetchAllPages(fixture.admin, path, criteria)).map(({ id }) => id);
}

test.each(['andre', "O'Neil", 'Botha André', 'an\u200bdre', 'karoo andre', 'cpk 418', 'CPK٤١٨', 'cpk'])(
  'GET /users finds the driver by %j',
  async (query) => {
    expect(await searchIds('/users', { query })).toEqual([fixture.driver.id]);
  },
);

test.each(['andre cpk', 'cpk nc'])(
  'GET /users matches the letters of a registration in %j',
  async (query) => {
    expect(await searchIds('/users', { query })).toEqual([fixture.driver.id]);
  },
);

test('GET /invitations finds an invitation by its trailer', async () => {
  const { transporterId } = fixture.driver;
  const invitations = [
    { name: 'Abel Khoza', phone: generatePhone(), transporterId, trailerReg: 'LT11VB MP' },
  ];
  const { body } = await fixture.admin.client.post('/invitation-batches').send({ invitations }).expect(201);

  expect(await searchIds('/invitations', { query: 'lt11vb' })).toEqual([body.items[0].id]);
});

test.each(['/users', '/jobs'])("GET %s finds none of another transporter's records", async (path) => {
  expect(await fetchAllPages(fixture.otherTransporter, path, { query: 'cpk418' })).toEqual([]);
});

test.each(["O'Neil", 'Botha André', 'André Polokwane', 'smelter silicon', 'nc andre', 'CPK৪১৮'])(
  'GET /jobs finds the job by %j',
  async (query) => {
    expect(await searchIds('/jobs', { query })).toEqual([fixture.job.id]);
  },
);

test.each(['/users', '/jobs'])('GET %s requires every word to match', async (path) => {
  expect(await searchIds(path, { query: 'André Durban' })).toEqual([]);
});

test('GET /users?isFree=true omits a driver with an open job', async () => {
  expect(await searchIds('/users', { role: 'driver', isFree: true })).toEqual([fixture.freeDriver.id]);
});

test('GET /transporters counts the free drivers', async () => {
  expect(await fetchAllPages(fixture.admin, '/transporters')).toMatchObject([
    { name: 'Karoo Bulk', driverCount: 1, freeDriverCount: 0 },
    { name: 'Ridgeway Haulage', driverCount: 1, freeDriverCount: 1 },
  ]);
});
