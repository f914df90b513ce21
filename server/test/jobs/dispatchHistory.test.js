import { describe, expect, test } from 'vitest';
import { createOrganisationFixture, createTransporterFixture } from '../support/accountFixtures.js';
import { addJob, buildSite, createJobFixture } from '../support/jobFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

async function fetchItems(user, path, query = {}) {
  return (await user.client.get(path).query(query).expect(200)).body.items;
}

test('lists each recent route once, newest first', async () => {
  const users = await createJobFixture(server);
  await addJob(users, { plannedWeightT: 30 });
  const newestJob = await addJob(users, { cargo: 'COAL' });

  expect(await fetchItems(users.transporter, '/recent-routes')).toMatchObject([
    { plannedWeightT: 34, loading: newestJob.loading, offloading: newestJob.offloading },
    { plannedWeightT: 30 },
  ]);
});

describe('GET /sites', () => {
  test.each(['dry bulk', 'RICHARDSBAY', 'richards  terminal', 'harbour'])(
    'finds a site by "%s"',
    async (query) => {
      const { transporter, job } = await createJobFixture(server);

      expect(await fetchItems(transporter, '/sites', { query })).toEqual([job.offloading]);
    },
  );

  test('returns the latest version of an edited site', async () => {
    const { transporter, job } = await createJobFixture(server);
    const loading = buildSite({ lat: -25.9, instructions: 'Use lane 4.' });
    await transporter.client.patch(`/jobs/${job.id}`).send({ loading }).expect(200);

    expect(await fetchItems(transporter, '/sites', { query: 'colliery' })).toMatchObject([loading]);
  });

  test('lists a site that two transporters used once for an admin', async () => {
    const { admin } = await createJobFixture(server);
    await addJob(await createTransporterFixture(server, admin, 'Karoo Bulk'));

    expect(await fetchItems(admin, '/sites', { query: 'colliery' })).toHaveLength(1);
  });

  test('lists one site for a job that returns to its loading site', async () => {
    const { admin } = await createJobFixture(server, { offloading: buildSite() });

    expect(await fetchItems(admin, '/sites')).toHaveLength(1);
  });
});

describe.each(['/recent-routes', '/sites'])('visibility of %s', (path) => {
  test("omits another transporter's jobs", async () => {
    const { admin } = await createJobFixture(server);
    const { transporter } = await createTransporterFixture(server, admin, 'Karoo Bulk');

    expect(await fetchItems(transporter, path)).toEqual([]);
  });

  test('returns 403 for a driver', async () => {
    const { driver } = await createOrganisationFixture(server);

    expect((await driver.client.get(path)).status).toBe(403);
  });
});

describe('driver picker', () => {
  test("returns the registrations of the driver's last job", async () => {
    const users = await createJobFixture(server, { trailerReg: 'LT09VB MP' });
    await addJob(users, { vehicleReg: 'HB17LM MP' });

    expect(await fetchItems(users.transporter, '/users', { role: 'driver' })).toMatchObject([
      { lastVehicleReg: 'HB17LM MP', lastTrailerReg: null },
    ]);
  });

  test.each([
    ['assigned', false],
    ['accepted', true],
    ['delivered', false],
  ])('for a job with status "%s", isOnJob is %s', async (status, isOnJob) => {
    const { transporter } = await createJobFixture(server, { status });

    expect(await fetchItems(transporter, '/users', { role: 'driver' })).toMatchObject([{ isOnJob }]);
  });
});
