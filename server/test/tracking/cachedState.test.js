import { describe, expect, test } from 'vitest';
import { removeExpiredLaneTrips } from '../../src/services/tracking/lanes.js';
import { createUserFixture } from '../support/accountFixtures.js';
import { reassignLater } from '../support/assignmentFixtures.js';
import { createJobFixture, postStatus } from '../support/jobFixtures.js';
import { createLaneFixture } from '../support/laneFixtures.js';
import { buildPosition, MINUTE_MS, postPositions } from '../support/trackingFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();
const DAY_MS = 24 * 60 * MINUTE_MS;

async function createCachedJobFixture() {
  const fixture = await createJobFixture(server, { status: 'accepted' });
  await postPositions(fixture.driver, fixture.job, [buildPosition(server, { minutesAgo: 1 })]).expect(200);
  return fixture;
}

describe('a position request for a job whose state is cached', () => {
  test.each([
    ['is stored', {}],
    ['is dropped', { lat: 0, lng: 0 }],
  ])('returns the current status when its position %s', async (description, fields) => {
    const { driver, job } = await createCachedJobFixture();
    await postStatus(driver, job, 'en_route_to_load').expect(200);

    const { body } = await postPositions(driver, job, [buildPosition(server, fields)]);

    expect(body.jobStatus).toBe('en_route_to_load');
  });

  test('returns 404 after a reassignment', async () => {
    const { transporter, driver, job } = await createCachedJobFixture();
    await reassignLater(server, transporter, job, await createUserFixture(server, transporter));

    const response = await postPositions(driver, job, [buildPosition(server)]);

    expect(response.status).toBe(404);
  });

  test('returns 404 for another driver', async () => {
    const { transporter, job } = await createCachedJobFixture();
    const otherDriver = await createUserFixture(server, transporter);

    const response = await postPositions(otherDriver, job, [buildPosition(server)]);

    expect(response.status).toBe(404);
  });

  test('takes no ETA from a lane that has lost its trips', async () => {
    const { trip } = await createLaneFixture(server, [0]);
    const clock = { getCurrentTime: () => new Date(Date.now() + 91 * DAY_MS) };
    await removeExpiredLaneTrips({ ...server.dependencies, clock });

    await trip.simulateDriving(1);

    expect((await trip.fetchRoute()).etaSource).toBe('formula');
  });
});
