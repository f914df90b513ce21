import { describe, expect, test } from 'vitest';
import { decodePolyline } from '../../src/domain/geography/geometry.js';
import { createTransporterFixture, createUserFixture } from '../support/accountFixtures.js';
import { createJobFixture } from '../support/jobFixtures.js';
import {
  buildPosition,
  createTrackedJobFixture,
  fetchRoute,
  MINUTE_MS,
  postPositions,
} from '../support/trackingFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

describe('GET /jobs/:id/route', () => {
  test('marks the direct line between the sites as an estimate', async () => {
    const { driver, job } = await createJobFixture(server);

    const route = await fetchRoute(driver, job);

    expect(route.isRouteEstimated).toBe(true);
    expect(decodePolyline(route.routePolyline)).toEqual([
      { lat: -25.87, lng: 29.23 },
      { lat: -28.78, lng: 32.04 },
    ]);
  });

  test('omits positions older than 12 hours', async () => {
    const { driver, job } = await createTrackedJobFixture(server, [{ minutesAgo: 721 }, { minutesAgo: 715 }]);

    expect((await fetchRoute(driver, job)).positionCount).toBe(1);
  });

  test('keeps the breadcrumb of a job that was delivered a day ago', async () => {
    const { admin, job } = await createTrackedJobFixture(server, [{ minutesAgo: 5 }], {
      status: 'delivered',
    });

    server.dependencies.clock.advanceTime(24 * 60 * MINUTE_MS);

    expect((await fetchRoute(admin, job)).positionCount).toBe(1);
  });

  test('returns the last 20 positions, oldest first', async () => {
    const positionFields = Array.from({ length: 25 }, (value, index) => ({ minutesAgo: 25 - index }));
    const { driver, job, positions } = await createTrackedJobFixture(server, positionFields);

    const { recentPositions } = await fetchRoute(driver, job);

    expect(recentPositions.map(({ at }) => at)).toEqual(positions.slice(5).map(({ at }) => at));
  });

  test('keeps the turning point of a trip that returns to its start', async () => {
    const positionFields = [0, 5, 10, 5, 0].map((distanceKm, index) => ({
      distanceKm,
      minutesAgo: index * 5,
    }));
    const { driver, job } = await createTrackedJobFixture(server, positionFields);

    const { breadcrumbPolyline } = await fetchRoute(driver, job);

    expect(decodePolyline(breadcrumbPolyline).map(({ lat }) => lat)).toEqual([-25.87, -25.78007, -25.87]);
  });

  test('omits a position that jumps 200 km from the breadcrumb', async () => {
    const positionFields = [0, 200, 2].map((distanceKm, minutesAgo) => ({ distanceKm, minutesAgo }));
    const { driver, job } = await createTrackedJobFixture(server, positionFields);

    const { breadcrumbPolyline } = await fetchRoute(driver, job);

    expect(decodePolyline(breadcrumbPolyline).map(({ lat }) => lat)).toEqual([-25.85201, -25.87]);
  });

  test('stays under 20 KB for 12 hours on a winding road', async () => {
    const { driver, job } = await createJobFixture(server, { status: 'accepted' });
    const positions = Array.from({ length: 4000 }, (value, index) =>
      buildPosition(server, {
        minutesAgo: index / 6,
        distanceKm: index / 5,
        lng: 29.23 + Math.sin(index) / 500,
      }),
    );
    while (positions.length > 0) await postPositions(driver, job, positions.splice(0, 500));

    const route = await fetchRoute(driver, job);

    expect(route.positionCount).toBe(4000);
    expect(JSON.stringify(route).length).toBeLessThan(20_000);
  });

  test("returns 404 for another transporter's job", async () => {
    const { admin, job } = await createTrackedJobFixture(server);
    const { transporter } = await createTransporterFixture(server, admin, 'Karoo Carriers');

    expect((await transporter.client.get(`/jobs/${job.id}/route`)).status).toBe(404);
  });
});

describe('a reassignment', () => {
  async function createReassignedFixture() {
    const { transporter, job } = await createTrackedJobFixture(server, [{ minutesAgo: 20 }]);
    const newDriver = await createUserFixture(server, transporter);
    const response = await transporter.client
      .post(`/jobs/${job.id}/reassign`)
      .send({ driverId: newDriver.id });
    return { transporter, newDriver, job: response.body };
  }

  test('clears the live state', async () => {
    const { job } = await createReassignedFixture();

    expect(job).toMatchObject({ lastPosition: null, etaAt: null, remainingKm: null, noSignalSince: null });
  });

  test("hides the previous driver's positions from the new driver", async () => {
    const { newDriver, job } = await createReassignedFixture();

    expect(await fetchRoute(newDriver, job)).toMatchObject({ breadcrumbPolyline: '', recentPositions: [] });
  });

  test("keeps the previous driver's positions for staff", async () => {
    const { transporter, job } = await createReassignedFixture();

    expect((await fetchRoute(transporter, job)).positionCount).toBe(1);
  });
});
