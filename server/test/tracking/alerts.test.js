import { describe, expect, test } from 'vitest';
import { addJob, buildSite, createJobFixture, fetchJob } from '../support/jobFixtures.js';
import { createTrackedJobFixture, getServerTime, MINUTE_MS } from '../support/trackingFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

function buildSiteClosingIn(minutes) {
  return buildSite({
    windowStart: getServerTime(server, -120).toISOString(),
    windowEnd: getServerTime(server, minutes).toISOString(),
  });
}

describe('isLate', () => {
  test.each([
    ['assigned', true],
    ['en_route_to_load', true],
    ['at_loading', false],
    ['cancelled', false],
  ])('for status "%s" after the loading window is %s', async (status, expectedValue) => {
    const { job } = await createJobFixture(server, { status, loading: buildSiteClosingIn(-1) });

    expect(job.isLate).toBe(expectedValue);
  });

  test.each([
    ['will arrive within the window', false, [{ speedKmh: 60 }]],
    ['moves too slowly for the window', true, [{ speedKmh: 30 }]],
    [
      'was too slow before its rest stop',
      true,
      [{ minutesAgo: 9, distanceKm: 103, speedKmh: 30 }, { minutesAgo: 3, speedKmh: 30 }, { speedKmh: 0 }],
    ],
    [
      'was fast enough before its rest stop',
      false,
      [{ minutesAgo: 20, distanceKm: 106 }, { minutesAgo: 14 }, { speedKmh: 0 }],
    ],
    ['is parked, and would miss the window at 80 km/h', true, [{ distanceKm: 210, speedKmh: 0 }]],
    ['is at a rest stop', false, [{ minutesAgo: 14, speedKmh: 0 }, { speedKmh: 0 }]],
    [
      'has just left a rest stop',
      false,
      [{ minutesAgo: 14, speedKmh: 0 }, { minutesAgo: 1, speedKmh: 0 }, { speedKmh: 70 }],
    ],
  ])('for a vehicle that %s is %s', async (description, expectedValue, positionFields) => {
    const { admin, job } = await createTrackedJobFixture(server, positionFields, {
      loading: buildSiteClosingIn(180),
    });

    expect((await fetchJob(admin, job)).isLate).toBe(expectedValue);
  });
});

describe('noSignalSince', () => {
  test('is the time of a last position that is 10 minutes old', async () => {
    const { admin, job, positions } = await createTrackedJobFixture(server, [{ minutesAgo: 10 }]);

    expect((await fetchJob(admin, job)).noSignalSince).toBe(positions[0].at);
  });

  test.each([
    ['last reported 9 minutes ago', [{ minutesAgo: 9 }]],
    [
      'has reported while parked for 15 minutes',
      Array.from({ length: 31 }, (value, index) => ({ minutesAgo: index / 2, speedKmh: 0 })),
    ],
  ])('is null for a vehicle that %s', async (description, positionFields) => {
    const { admin, job } = await createTrackedJobFixture(server, positionFields);

    expect((await fetchJob(admin, job)).noSignalSince).toBeNull();
  });

  test('is the time of acceptance for a job that has never reported', async () => {
    const { admin, job } = await createJobFixture(server, { status: 'en_route_to_load' });

    server.dependencies.clock.advanceTime(11 * MINUTE_MS);

    expect((await fetchJob(admin, job)).noSignalSince).toBe(job.events[0].receivedAt);
  });

  test.each(['assigned', 'delivered', 'cancelled'])('is null for status "%s"', async (status) => {
    const { admin, job } = await createJobFixture(server, { status });

    server.dependencies.clock.advanceTime(11 * MINUTE_MS);

    expect((await fetchJob(admin, job)).noSignalSince).toBeNull();
  });
});

describe('the job list', () => {
  async function createAlertFixture() {
    const fixture = await createTrackedJobFixture(server, [{ minutesAgo: 20 }]);
    const lateJob = await addJob(fixture, { loading: buildSiteClosingIn(-1) });
    await addJob(fixture, { status: 'accepted' });
    return { admin: fixture.admin, jobsByFilter: { late: lateJob, no_signal: fixture.job } };
  }

  test.each(['late', 'no_signal'])('lists only the jobs of filter "%s"', async (filter) => {
    const { admin, jobsByFilter } = await createAlertFixture();

    const response = await admin.client.get('/jobs').query({ filter });

    expect(response.body.items.map(({ id }) => id)).toEqual([jobsByFilter[filter].id]);
  });

  test('counts the jobs of each alert', async () => {
    const { admin } = await createAlertFixture();

    const { body } = await admin.client.get('/job-counts');

    expect(body.filterCounts).toMatchObject({ late: 1, no_signal: 1 });
  });
});
