import { beforeAll, describe, expect, test } from 'vitest';
import {
  createAdminFixture,
  createOrganisationFixture,
  createTransporterFixture,
} from '../support/accountFixtures.js';
import { addDelivery } from '../support/deliveryFixtures.js';
import { addJob, postProof } from '../support/jobFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const MARCH = { startDate: '2025-03-01', endDate: '2025-03-31' };

const server = useTestServer();

async function fetchReport(user, period = MARCH) {
  return (await user.client.get('/reports/deliveries').query(period).expect(200)).body;
}

describe('a month in Africa/Johannesburg', () => {
  const jobs = {};
  let ridgeway;

  beforeAll(async () => {
    ridgeway = await createOrganisationFixture(server);
    const karoo = { ...ridgeway, ...(await createTransporterFixture(server, ridgeway.admin, 'Karoo Bulk')) };

    await addDelivery(server, ridgeway, { deliveredAt: '2025-02-28T23:59:59.999+02:00' });
    await addDelivery(server, ridgeway, { deliveredAt: '2025-04-01T00:00:00+02:00' });
    jobs.surplus = await addDelivery(server, ridgeway, {
      deliveredAt: '2025-03-01T00:00:00+02:00',
      deliveredWeightT: 34.1,
    });
    jobs.short = await addDelivery(server, ridgeway, {
      deliveredAt: '2025-03-01T15:00:00+02:00',
      deliveredWeightT: 33.2,
      lateMinutes: 1,
      offloadingMinutes: 180,
    });
    jobs.unweighed = await addDelivery(server, karoo, {
      deliveredAt: '2025-03-15T12:00:00+02:00',
      deliveredWeightT: null,
    });
    jobs.unreviewed = await addDelivery(server, karoo, {
      deliveredAt: '2025-03-31T23:59:59.999+02:00',
      isReviewed: false,
    });
    await postProof(karoo.driver, jobs.unreviewed, { type: 'offloading_receipt', weightT: 33.9 }).expect(201);

    server.dependencies.clock.setCurrentTime('2025-03-10T12:00:00Z');
    await addJob(ridgeway, { status: 'cancelled' });
    await addJob(ridgeway, { status: 'at_offloading' });
  });

  test('totals each delivered job once', async () => {
    expect(await fetchReport(ridgeway.admin)).toMatchObject({
      jobCount: 4,
      deliveredWeightT: 101.2, // 34.1 + 33.2 + 33.9
      shortfallT: 0.9, // 0.8 + 0.1
      shortfallCount: 1,
      onTimeShare: 3 / 4,
      averageSiteMinutes: (90 + 210 + 90 + 90) / 4,
    });
  });

  test('counts incomplete jobs apart', async () => {
    expect(await fetchReport(ridgeway.admin)).toMatchObject({
      acceptedProofCount: 3,
      missingWeightCount: 1,
      unreviewedProofCount: 1,
      unreviewedWeightT: 33.9,
    });
  });

  test('assigns each delivery to its local day', async () => {
    const { days } = await fetchReport(ridgeway.admin);

    expect(days).toHaveLength(31);
    expect(days.filter((day) => day.jobCount > 0)).toEqual([
      { date: '2025-03-01', jobCount: 2, deliveredWeightT: 67.3 },
      { date: '2025-03-15', jobCount: 1, deliveredWeightT: 0 },
      { date: '2025-03-31', jobCount: 1, deliveredWeightT: 33.9 },
    ]);
  });

  test('breaks down by transporter for an admin', async () => {
    expect((await fetchReport(ridgeway.admin)).breakdown).toMatchObject([
      { name: 'Ridgeway Haulage', jobCount: 2, deliveredWeightT: 67.3, onTimeShare: 0.5 },
      { name: 'Karoo Bulk', jobCount: 2, deliveredWeightT: 33.9, missingWeightCount: 1 },
    ]);
  });

  test("breaks down a transporter's own jobs by driver", async () => {
    expect(await fetchReport(ridgeway.transporter)).toMatchObject({
      deliveredWeightT: 67.3,
      breakdownBy: 'driver',
      breakdown: [{ id: ridgeway.driver.id, name: ridgeway.driver.name, jobCount: 2 }],
    });
  });

  test("reports nothing of another organisation's jobs", async () => {
    expect(await fetchReport(await createAdminFixture(server))).toMatchObject({
      jobCount: 0,
      deliveredWeightT: 0,
      onTimeShare: null,
      averageSiteMinutes: null,
      breakdown: [],
    });
  });

  test.each([
    ['missing_weight', ['unweighed']],
    ['unreviewed_proof', ['unreviewed']],
    ['shortfall', ['short']],
    [undefined, ['unreviewed', 'unweighed', 'short', 'surplus']],
  ])('lists the jobs of group %s', async (group, expectedNames) => {
    const { body } = await ridgeway.admin.client.get('/reports/deliveries/jobs').query({ ...MARCH, group });

    expect(body.items.map((job) => job.ref)).toEqual(expectedNames.map((name) => jobs[name].ref));
  });
});

test('includes the last hour of a 25-hour day', async () => {
  const admin = await createAdminFixture(server, { timeZone: 'Europe/London' });
  const accounts = await createTransporterFixture(server, admin);
  await addDelivery(server, { admin, ...accounts }, { deliveredAt: '2025-10-26T23:30:00Z' });

  expect((await fetchReport(admin, { startDate: '2025-10-26', endDate: '2025-10-26' })).jobCount).toBe(1);
});

test('omits a negative time on site from the average', async () => {
  const users = await createOrganisationFixture(server);
  await addDelivery(server, users, { deliveredAt: '2025-03-05T12:00:00Z' });
  await addDelivery(server, users, { deliveredAt: '2025-03-06T12:00:00Z', loadingMinutes: -45 });

  expect((await fetchReport(users.admin)).averageSiteMinutes).toBe(90);
});

describe.each(['/reports/deliveries', '/reports/deliveries/jobs', '/reports/deliveries.csv'])(
  'GET %s',
  (path) => {
    test.each(['2025-02-28', '2026-03-02', '2025-04-31'])('returns 400 for endDate %s', async (endDate) => {
      const admin = await createAdminFixture(server);

      const { body } = await admin.client
        .get(path)
        .query({ ...MARCH, endDate })
        .expect(400);

      expect(body.errors[0].path).toBe('endDate');
    });

    test('returns 403 for a driver', async () => {
      const { driver } = await createOrganisationFixture(server);

      expect((await driver.client.get(path).query(MARCH)).status).toBe(403);
    });
  },
);
