import { describe, expect, test } from 'vitest';
import { moveVehicles } from '../../dev/vehicleSimulator.js';
import { getDistanceKm } from '../../src/domain/geography/geometry.js';
import { createTrackedJobFixture, fetchRoute } from '../support/trackingFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

function createDepartedJobFixture(minutesAgo) {
  return createTrackedJobFixture(server, [{ distanceKm: 0, minutesAgo }], { status: 'en_route_to_offload' });
}

describe('the development vehicle simulator', () => {
  test('continues from the stored position', async () => {
    const { admin, job, positions } = await createDepartedJobFixture(60);

    await moveVehicles(server.dependencies);

    const { lastPosition } = await fetchRoute(admin, job);
    expect(getDistanceKm(positions[0], lastPosition)).toBeCloseTo(0.1, 1);
  });

  test('adds no position while a client reports for the job', async () => {
    const { admin, job } = await createDepartedJobFixture(0);

    await moveVehicles(server.dependencies);

    expect((await fetchRoute(admin, job)).positionCount).toBe(1);
  });
});
