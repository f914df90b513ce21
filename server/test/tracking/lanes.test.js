import { describe, expect, test } from 'vitest';
import { deleteDueUsers } from '../../src/services/accounts/deletion.js';
import { removeExpiredLaneTrips } from '../../src/services/tracking/lanes.js';
import { buildSite, createJobFixture, fetchJob } from '../support/jobFixtures.js';
import {
  completeRoadTrip,
  createLaneFixture,
  getRoadLocation,
  ROAD_MINUTES,
  startRoadTrip,
} from '../support/laneFixtures.js';
import { getEtaMinutes, getServerTime, MINUTE_MS, postPositions } from '../support/trackingFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();
const DAY_MS = 24 * 60 * MINUTE_MS;

async function countLaneTasks(job) {
  const { count } = await server.dependencies
    .db('graphile_worker.jobs')
    .where({ key: `lane-trip:${job.id}` })
    .count()
    .first();
  return count;
}

describe("a lane's ETA", () => {
  test('is the median remaining time, stops included', async () => {
    const { trip } = await createLaneFixture(server, [20, 30, 90]);

    await trip.simulateDriving(10);

    expect(getEtaMinutes(await trip.fetchRoute())).toBe(120);
  });

  test('holds still through a usual rest stop', async () => {
    const { trip } = await createLaneFixture(server, [30]);
    const etaTimes = [];

    for (const [action, minutes] of [
      ['simulateDriving', 49],
      ['simulateDriving', 1],
      ['simulateStop', 10],
      ['simulateStop', 20],
      ['simulateDriving', 1],
      ['simulateDriving', 10],
    ]) {
      await trip[action](minutes);
      etaTimes.push(Date.parse((await trip.fetchRoute()).etaAt));
    }

    expect(Math.max(...etaTimes) - Math.min(...etaTimes)).toBeLessThan(MINUTE_MS);
  });

  test('moves with a stop that earlier trips did not make', async () => {
    const { trip } = await createLaneFixture(server, [0]);
    await trip.simulateDriving(20);

    await trip.simulateStop(25);

    expect(getEtaMinutes(await trip.fetchRoute())).toBe(80);
  });

  test('has no range with two trips', async () => {
    const { trip } = await createLaneFixture(server, [0, 20]);

    expect(await trip.fetchRoute()).toMatchObject({
      etaSource: 'lane',
      etaEarliestAt: null,
      etaLatestAt: null,
    });
  });

  test('has a range with three trips', async () => {
    const { trip } = await createLaneFixture(server, [10, 20, 30]);

    const { etaEarliestAt, etaLatestAt } = await trip.fetchRoute();

    expect((new Date(etaLatestAt) - new Date(etaEarliestAt)) / MINUTE_MS).toBeCloseTo(16, 0);
  });

  test('gives way to the formula over 5 km from the line', async () => {
    const { trip } = await createLaneFixture(server, [0]);

    await trip.simulateDriving(25, { offsetKm: 7 });

    expect((await trip.fetchRoute()).etaSource).toBe('formula');
  });

  test('reaches a vehicle that left before the first trip arrived', async () => {
    const fixture = await createLaneFixture(server, []);

    await completeRoadTrip(server, fixture);

    expect((await fixture.trip.fetchRoute()).etaSource).toBe('lane');
  });

  test('sets isLate only once the vehicle moves after a long stop', async () => {
    const fixture = await createLaneFixture(server, [60]);
    const windowEnd = getServerTime(server, 170).toISOString();
    const trip = await startRoadTrip(server, fixture, {
      offloading: buildSite({ ...getRoadLocation(ROAD_MINUTES), windowEnd }),
    });
    await trip.simulateDriving(10);

    await trip.simulateStop(20);
    const routeDuringStop = await trip.fetchRoute();
    await trip.simulateDriving(2);

    expect([routeDuringStop.isLate, (await trip.fetchRoute()).isLate]).toEqual([false, true]);
  });
});

describe('a trip', () => {
  test('is scheduled for its lane at status "at_offloading"', async () => {
    const { job } = await createJobFixture(server, { status: 'at_offloading' });

    expect(await countLaneTasks(job)).toBe(1);
  });

  test('is scheduled again after late positions', async () => {
    const { trip } = await createLaneFixture(server, []);
    const positions = await trip.simulateDriving(ROAD_MINUTES, { isSent: false });
    await trip.recordArrival();
    await server.dependencies.db.raw('select graphile_worker.remove_job(?)', [`lane-trip:${trip.job.id}`]);

    await postPositions(trip.driver, trip.job, positions);

    expect(await countLaneTasks(trip.job)).toBe(1);
  });

  test('is skipped when most of its trail is missing', async () => {
    const { trip } = await createLaneFixture(server, []);
    await trip.simulateDriving(70, { isSent: false });
    await trip.simulateDriving(30);

    await trip.recordArrival();

    expect((await trip.fetchRoute()).laneTripCount).toBe(0);
  });

  test('is skipped when it ends far from the site', async () => {
    const { trip } = await createLaneFixture(server, []);
    await trip.simulateDriving(80);

    await trip.recordArrival();

    expect((await trip.fetchRoute()).laneTripCount).toBe(0);
  });

  test('ends when the vehicle arrives, not when the driver records the step', async () => {
    const { trip, transporter } = await createLaneFixture(server, []);
    const { loading, offloading } = trip.job;
    await trip.simulateDriving(ROAD_MINUTES);
    await trip.simulateStop(45);
    await trip.recordArrival();

    const { body } = await transporter.client.get('/lane').query({
      loadingLat: loading.lat,
      loadingLng: loading.lng,
      offloadingLat: offloading.lat,
      offloadingLng: offloading.lng,
    });

    expect(body.durationSeconds / 60).toBeCloseTo(ROAD_MINUTES, 0);
  });

  test('leaves its lane after 90 days', async () => {
    const { admin, trip } = await createLaneFixture(server, [0]);
    const clock = { getCurrentTime: () => new Date(Date.now() + 91 * DAY_MS) };

    await removeExpiredLaneTrips({ ...server.dependencies, clock });

    expect((await fetchJob(admin, trip.job)).isRouteEstimated).toBe(true);
  });

  test('leaves its lane when its driver is deleted', async () => {
    const { trip, earlierTrips } = await createLaneFixture(server, [0, 0]);
    await earlierTrips[0].driver.client.post('/me/deletion-request').expect(200);
    server.dependencies.clock.advanceTime(30 * DAY_MS);

    await deleteDueUsers(server.dependencies);

    expect((await trip.fetchRoute()).laneTripCount).toBe(1);
  });
});
