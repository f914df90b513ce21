import { beforeAll, describe, expect, test } from 'vitest';
import {
  createOrganisationFixture,
  createTransporterFixture,
  createUserFixture,
} from '../support/accountFixtures.js';
import { addJob, buildSite } from '../support/jobFixtures.js';
import { fetchAllPages } from '../support/pages.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

async function searchRefs(user, query, criteria) {
  const { body } = await user.client
    .get('/jobs')
    .query({ query, ...criteria })
    .expect(200);
  return body.items.map((job) => job.ref);
}

describe('GET /jobs?query=', () => {
  let users;

  beforeAll(async () => {
    users = await createOrganisationFixture(server);
    await addJob(users);
    await server.dependencies
      .db('organisations')
      .where({ id: users.admin.orgId })
      .update({ lastJobNumber: 4820 });
    const driver = await createUserFixture(server, users.transporter, { name: 'André van Wyk' });
    await addJob(
      { ...users, driver },
      {
        vehicleReg: 'CPK418 NC',
        trailerReg: 'CRB-902',
        loading: buildSite({ town: 'Port Nolloth' }),
        offloading: buildSite({ town: 'नई दिल्ली' }),
      },
    );
  });

  test.each([
    'J-004821',
    '4821',
    'j 4821',
    ' j4821 ',
    'ANDRE',
    'van  wyk',
    'vanwyk',
    'cpk 418nc',
    'crb902',
    'PORT nolloth',
    'दिल्ली',
  ])('finds the job by "%s"', async (query) => {
    expect(await searchRefs(users.admin, query)).toEqual(['J-004821']);
  });

  test.each(['%', 'c_k', '\\', "'; --", 'Durban'])('finds nothing for "%s"', async (query) => {
    expect(await searchRefs(users.admin, query)).toEqual([]);
  });

  test('finds a one-digit job number', async () => {
    expect(await searchRefs(users.admin, '1')).toEqual(['J-000001']);
  });

  test('matches two characters of a registration in an open segment', async () => {
    expect(await searchRefs(users.admin, 'nc', { segment: 'assigned' })).toEqual(['J-004821']);
  });

  test.each([1, 2])('lists matches in the order of all jobs, with limit %i', async (limit) => {
    const expectedJobs = await fetchAllPages(users.admin, '/jobs');

    expect(await fetchAllPages(users.admin, '/jobs', { query: 'J-00', limit })).toEqual(expectedJobs);
  });

  test('lists every job for a blank query', async () => {
    expect(await searchRefs(users.admin, ' ')).toHaveLength(2);
  });

  test("does not find another transporter's job", async () => {
    const { transporter } = await createTransporterFixture(server, users.admin, 'Karoo Bulk');

    expect(await searchRefs(transporter, '4821')).toEqual([]);
  });

  test("does not find another driver's job", async () => {
    expect(await searchRefs(users.driver, 'andre')).toEqual([]);
  });
});
