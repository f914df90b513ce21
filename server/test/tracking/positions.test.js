import { describe, expect, test } from 'vitest';
import { lockTracking } from '../../src/repositories/tracking/state.js';
import { recordPositions } from '../../src/services/tracking/positions.js';
import { createUserFixture } from '../support/accountFixtures.js';
import { createJobFixture, fetchJob } from '../support/jobFixtures.js';
import {
  buildPosition,
  createTrackedJobFixture,
  fetchRoute,
  postPositions,
} from '../support/trackingFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

function createActiveJobFixture() {
  return createJobFixture(server, { status: 'accepted' });
}

describe('POST /jobs/:id/positions', () => {
  test('makes the position the lastPosition of the job', async () => {
    const { transporter, job, positions } = await createTrackedJobFixture(server);

    const { accuracyM, ...expectedPosition } = positions[0];
    expect((await fetchJob(transporter, job)).lastPosition).toEqual(expectedPosition);
  });

  test.each([
    ['0,0', { lat: 0, lng: 0 }],
    ['a latitude out of range', { lat: 91 }],
    ['a longitude out of range', { lng: -181 }],
    ['a null coordinate', { lat: null }],
    ['a time 6 minutes ahead', { minutesAgo: -6 }],
    ['a time 31 days behind', { minutesAgo: 31 * 24 * 60 }],
    ['an unparsable time', { at: 'Invalid Date' }],
  ])('drops only the position with %s', async (description, fields) => {
    const { driver, job } = await createActiveJobFixture();
    const positions = [buildPosition(server, fields), buildPosition(server, { minutesAgo: 1 })];

    const response = await postPositions(driver, job, positions);

    expect(response.body).toEqual({ acceptedCount: 1, jobStatus: 'accepted' });
  });

  test.each([-1, null, undefined, 1e300])('stores a speed and heading of %s as null', async (value) => {
    const { driver, job } = await createTrackedJobFixture(server, [
      { speedKmh: value, heading: value, accuracyM: value },
    ]);

    expect((await fetchJob(driver, job)).lastPosition).toMatchObject({ speedKmh: null, heading: null });
  });

  test.each([
    ['one batch', [[0, 2, 1, 0]]],
    ['separate requests', [[0], [2], [1], [0]]],
  ])('orders and deduplicates positions sent in %s', async (description, batches) => {
    const { driver, job } = await createActiveJobFixture();
    const positions = [2, 1, 0].map((minutesAgo) => buildPosition(server, { minutesAgo }));

    for (const indexes of batches) {
      await postPositions(
        driver,
        job,
        indexes.map((index) => positions[index]),
      );
    }

    expect(await fetchRoute(driver, job)).toMatchObject({
      positionCount: 3,
      lastPosition: { at: positions[2].at },
    });
  });

  test('does not count a repeated batch', async () => {
    const { driver, job, positions } = await createTrackedJobFixture(server);

    expect((await postPositions(driver, job, positions)).body.acceptedCount).toBe(0);
  });

  test('loses no position of concurrent batches', async () => {
    const { driver, job } = await createActiveJobFixture();
    const positions = Array.from({ length: 12 }, (value, minutesAgo) =>
      buildPosition(server, { minutesAgo }),
    );

    await Promise.all(positions.map((position) => postPositions(driver, job, [position]).expect(200)));

    expect(await fetchRoute(driver, job)).toMatchObject({
      positionCount: 12,
      lastPosition: { at: positions[0].at },
    });
  });

  test('accepts a job ID in upper case', async () => {
    const { driver, job } = await createActiveJobFixture();

    const response = await postPositions(driver, { id: job.id.toUpperCase() }, [buildPosition(server)]);

    expect(response.body.acceptedCount).toBe(1);
  });

  test('drops every position while the job is assigned', async () => {
    const { driver, job } = await createJobFixture(server);

    const response = await postPositions(driver, job, [buildPosition(server)]);

    expect(response.body).toEqual({ acceptedCount: 0, jobStatus: 'assigned' });
  });

  test.each(['delivered', 'cancelled'])(
    'keeps only positions captured before status "%s"',
    async (status) => {
      const { driver, job } = await createJobFixture(server, { status });
      const positions = [2, 1, -1].map((minutesAgo) => buildPosition(server, { minutesAgo }));

      const response = await postPositions(driver, job, positions);

      expect(response.body).toEqual({ acceptedCount: 2, jobStatus: status });
    },
  );

  test.each([
    [0, 400],
    [500, 200],
    [501, 400],
  ])('responds to a batch of %i positions with %i', async (length, expectedStatus) => {
    const { driver, job } = await createActiveJobFixture();
    const positions = Array.from({ length }, (value, minutesAgo) => buildPosition(server, { minutesAgo }));

    expect((await postPositions(driver, job, positions)).status).toBe(expectedStatus);
  });

  test("returns 404 for another driver's job", async () => {
    const { transporter, job } = await createActiveJobFixture();
    const otherDriver = await createUserFixture(server, transporter);

    expect((await postPositions(otherDriver, job, [buildPosition(server)])).status).toBe(404);
  });

  test('returns 403 for staff', async () => {
    const { transporter, job } = await createActiveJobFixture();

    expect((await postPositions(transporter, job, [buildPosition(server)])).status).toBe(403);
  });
});

describe('recordPositions calls that share a statement', () => {
  function recordMinutes({ driver, job }, minutesAgoValues) {
    const positions = minutesAgoValues.map((minutesAgo) => buildPosition(server, { minutesAgo }));
    return recordPositions(server.dependencies, driver, job.id, positions);
  }

  test('each return the count of their own job', async () => {
    const fixtures = [await createActiveJobFixture(), await createActiveJobFixture()];

    const results = await Promise.all([recordMinutes(fixtures[0], [0]), recordMinutes(fixtures[1], [0, 1])]);

    expect(results.map((result) => result.acceptedCount)).toEqual([1, 2]);
  });

  test('count a position that both hold once', async () => {
    const fixture = await createActiveJobFixture();
    const positions = [buildPosition(server)];
    const recordBatch = () => recordPositions(server.dependencies, fixture.driver, fixture.job.id, positions);

    const results = await Promise.all([recordBatch(), recordBatch()]);

    expect(results.map((result) => result.acceptedCount)).toEqual([1, 0]);
  });

  test('succeed beside a call for a job whose live state is locked', async () => {
    const fixtures = [await createActiveJobFixture(), await createActiveJobFixture()];

    const results = await server.dependencies.db.transaction(async (transaction) => {
      await lockTracking(transaction, fixtures[0].job.id);
      return Promise.allSettled(fixtures.map((fixture) => recordMinutes(fixture, [0])));
    });

    expect(results).toMatchObject([{ reason: { status: 503 } }, { value: { acceptedCount: 1 } }]);
  });

  test("succeed beside a call for another driver's job", async () => {
    const [fixture, { job }] = [await createActiveJobFixture(), await createActiveJobFixture()];

    const results = await Promise.allSettled([
      recordMinutes({ ...fixture, job }, [0]),
      recordMinutes(fixture, [0]),
    ]);

    expect(results).toMatchObject([{ reason: { status: 404 } }, { value: { acceptedCount: 1 } }]);
  });
});
