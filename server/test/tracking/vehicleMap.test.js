import { describe, expect, test } from 'vitest';
import { createTransporterFixture, createUserFixture } from '../support/accountFixtures.js';
import { postIssue } from '../support/issueFixtures.js';
import { addJob, buildSite, createJobFixture } from '../support/jobFixtures.js';
import { createTrackedJobFixture, getServerTime, MINUTE_MS } from '../support/trackingFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

describe('GET /vehicles', () => {
  test('lists a driver with two active jobs once, with the job furthest along', async () => {
    const fixture = await createTrackedJobFixture(server);
    await addJob(fixture, { status: 'accepted' });

    const response = await fixture.admin.client.get('/vehicles');

    expect(response.body.items).toMatchObject([
      { jobId: fixture.job.id, lastPosition: { heading: 180 }, isLate: false, hasOpenIssue: false },
    ]);
  });

  test("carries the warnings of the driver's other jobs", async () => {
    const fixture = await createTrackedJobFixture(server);
    const closedWindow = { windowStart: getServerTime(server, -60), windowEnd: getServerTime(server, -1) };
    const { id } = await addJob(fixture, { status: 'accepted', loading: buildSite(closedWindow) });

    const { body } = await fixture.admin.client.get('/vehicles');

    expect(body.items).toMatchObject([
      { jobId: fixture.job.id, isLate: true, otherJobs: [{ id, isLate: true }] },
    ]);
  });

  test.each([
    ['registration', () => 'hb 17'],
    ['job', ({ ref }) => ref],
    ['driver', ({ driverName }) => driverName],
  ])('finds a vehicle by its %s', async (description, getQuery) => {
    const fixture = await createTrackedJobFixture(server);
    const driver = await createUserFixture(server, fixture.transporter, { name: 'Zanele Khumalo' });
    const job = await addJob({ ...fixture, driver }, { status: 'accepted', vehicleReg: 'HB17LM MP' });

    const { body } = await fixture.admin.client.get('/vehicles').query({ query: getQuery(job) });

    expect(body.items).toMatchObject([{ jobId: job.id }]);
  });

  test('reports no missing signal before a takeover', async () => {
    const { transporter, job } = await createTrackedJobFixture(server);
    const { id: driverId } = await createUserFixture(server, transporter);
    await transporter.client.post(`/jobs/${job.id}/reassign`).send({ driverId });
    server.dependencies.clock.advanceTime(20 * MINUTE_MS);

    const { body } = await transporter.client.get('/vehicles');

    expect(body.items).toMatchObject([{ isAwaitingTakeover: true, noSignalSince: null }]);
  });

  test.each(['assigned', 'delivered', 'cancelled'])('omits a job with status "%s"', async (status) => {
    const { admin } = await createJobFixture(server, { status });

    expect((await admin.client.get('/vehicles')).body.items).toEqual([]);
  });

  test("omits another transporter's vehicles", async () => {
    const { admin } = await createTrackedJobFixture(server);
    const { transporter } = await createTransporterFixture(server, admin, 'Karoo Carriers');

    expect((await transporter.client.get('/vehicles')).body.items).toEqual([]);
  });

  test('returns 403 for a driver', async () => {
    const { driver } = await createTrackedJobFixture(server);

    expect((await driver.client.get('/vehicles')).status).toBe(403);
  });
});

describe('GET /vehicle-map', () => {
  function buildSiteWithWindowEnd(offsetMinutes) {
    return buildSite({
      windowStart: getServerTime(server, -60),
      windowEnd: getServerTime(server, offsetMinutes),
    });
  }

  async function fetchCounts(user) {
    const { body } = await user.client.get('/vehicle-map').expect(200);
    return body.counts;
  }

  test.each([
    ['assigned', -1, 1],
    ['assigned', 1, 0],
    ['accepted', -1, 1],
  ])(
    'for a second job with status "%s" whose window ends in %i minutes, counts %i late vehicles',
    async (status, offsetMinutes, expectedCount) => {
      const fixture = await createTrackedJobFixture(server);
      await addJob(fixture, { status, loading: buildSiteWithWindowEnd(offsetMinutes) });

      expect(await fetchCounts(fixture.admin)).toMatchObject({ all: 1, late: expectedCount });
    },
  );

  test('counts no vehicle for a driver whose only job is a late, assigned one', async () => {
    const { admin } = await createJobFixture(server, { loading: buildSiteWithWindowEnd(-1) });

    expect(await fetchCounts(admin)).toEqual({ all: 0 });
  });

  test("counts an issue on the driver's second job", async () => {
    const fixture = await createTrackedJobFixture(server);
    await postIssue(fixture.driver, await addJob(fixture, { status: 'accepted' })).expect(201);

    expect(await fetchCounts(fixture.admin)).toMatchObject({ all: 1, issue: 1 });
  });

  test('sends a small fleet whole, whatever the bounds', async () => {
    const { admin, job } = await createTrackedJobFixture(server);

    const { body } = await admin.client.get('/vehicle-map').query({ west: 0, south: 0, east: 1, north: 1 });

    expect(body).toMatchObject({ isComplete: true, vehicles: [{ jobId: job.id }] });
  });
});

test.each([
  ['at_offloading', false],
  ['delivered', true],
  ['cancelled', true],
])('the tracking row of a job with status "%s" has isEnded %s', async (status, isEnded) => {
  const { job } = await createJobFixture(server, { status });

  const row = await server.dependencies.db('jobTracking').where({ jobId: job.id }).first();

  expect(row.isEnded).toBe(isEnded);
});

test("a driver's second job names the job before it", async () => {
  const fixture = await createTrackedJobFixture(server);

  const secondJob = await addJob(fixture, { status: 'accepted' });

  expect(secondJob.precedingJobRef).toBe(fixture.job.ref);
});
