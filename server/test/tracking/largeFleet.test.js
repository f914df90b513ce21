import { beforeAll, expect, test } from 'vitest';
import { sumValues } from '../../src/domain/tracking/statistics.js';
import { createJobFixture } from '../support/jobFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();
const VEHICLE_COUNT = 300;

// Copies a job and its driver. The copies lie in a line, 0.01 degrees apart, and the original has no position.
const COPY_VEHICLES_SQL = `
  with copies as (
    select gen_random_uuid() as id, number from generate_series(1, :copyCount) as number
  ), new_users as (
    insert into users (id, org_id, transporter_id, role, name, phone, created_at)
    select copies.id, org_id, transporter_id, 'driver', 'Driver ' || number, '+2771' || (1000000 + :copyCount * 1000 + number), now()
    from copies, jobs where jobs.id = :jobId
  ), new_jobs as (
    insert into jobs (
      id, ref, org_id, transporter_id, driver_id, cargo, planned_weight_t, vehicle_reg, loading, offloading, pickup_at,
      status, status_changed_at, created_at, updated_at
    )
    select copies.id, 'J-' || (100000 + number), org_id, transporter_id, copies.id, cargo, planned_weight_t,
      'AA ' || (100 + number), loading, offloading, pickup_at, status, now(), now(), now()
    from copies, jobs where jobs.id = :jobId
  )
  insert into job_tracking (job_id, started_at, position_at, lat, lng)
  select id, now(), now(), -26 - number / 100.0, 29 from copies`;

let admin;

async function createFleetFixture(vehicleCount) {
  const fixture = await createJobFixture(server, { status: 'accepted' });
  await server.dependencies.db.raw(COPY_VEHICLES_SQL, { jobId: fixture.job.id, copyCount: vehicleCount - 1 });
  return fixture;
}

beforeAll(async () => {
  ({ admin } = await createFleetFixture(VEHICLE_COUNT));
});

async function fetchVehicleMap(query) {
  const { body } = await admin.client
    .get('/vehicle-map')
    .query({ west: 28, east: 30, north: -26, ...query })
    .expect(200);
  return body;
}

test('clusters account for every vehicle of a view with over 150', async () => {
  const { vehicles, clusters } = await fetchVehicleMap({ south: -30 });

  expect(clusters.length).toBeGreaterThan(1);
  expect(vehicles.length + sumValues(clusters.map(({ count }) => count))).toBe(VEHICLE_COUNT - 1);
});

test('a view with few vehicles lists each of them', async () => {
  const { vehicles } = await fetchVehicleMap({ south: -26.025 });

  expect(vehicles.map(({ vehicleReg }) => vehicleReg)).toEqual(['AA 101', 'AA 102']);
});

test.each([
  [150, false, -27.505],
  [151, true, -27.515],
])('for %i vehicles in view, hasClusters is %s', async (vehicleCount, hasClusters, south) => {
  const { clusters } = await fetchVehicleMap({ south });

  expect(clusters.length > 0).toBe(hasClusters);
});

test('a fleet of 250 vehicles is sent whole', async () => {
  const fixture = await createFleetFixture(250);

  const { body } = await fixture.admin.client.get('/vehicle-map').expect(200);

  expect(body).toMatchObject({ isComplete: true, clusters: [], vehicles: { length: 250 } });
});

test('the totals cover the vehicles that are out of view', async () => {
  expect(await fetchVehicleMap({ south: -26.025 })).toMatchObject({
    isComplete: false,
    counts: { all: VEHICLE_COUNT },
    unlocatedCount: 1,
    bounds: { south: -28.99, north: -26.01 },
  });
});

test('a filter applies to the clusters', async () => {
  expect(await fetchVehicleMap({ south: -30, filter: 'late' })).toMatchObject({
    vehicles: [],
    clusters: [],
    bounds: null,
  });
});

test('GET /vehicles without a limit returns the whole fleet', async () => {
  expect((await admin.client.get('/vehicles')).body.items).toHaveLength(VEHICLE_COUNT);
});

test('GET /vehicles with a limit is paged by registration', async () => {
  const { body: firstPage } = await admin.client.get('/vehicles').query({ limit: 2 });

  const { body } = await admin.client.get('/vehicles').query({ limit: 1, cursor: firstPage.nextCursor });

  expect(body.items).toMatchObject([{ vehicleReg: 'AA 103' }]);
});
