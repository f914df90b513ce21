import { describe, expect, test } from 'vitest';
import { advanceJob, buildSite, fetchJob } from '../support/jobFixtures.js';
import {
  buildPosition,
  createTrackedJobFixture,
  getEtaMinutes,
  postPositions,
} from '../support/trackingFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

describe('the ETA', () => {
  test('uses the great-circle distance × 1.2 without a route provider', async () => {
    const { driver, job } = await createTrackedJobFixture(server, [{ distanceKm: 100 }]);

    expect((await fetchJob(driver, job)).remainingKm).toBe(120);
  });

  test.each([
    ['the speed of a single position', [{ speedKmh: 60 }], 120],
    ['the floor of 20 km/h', [{ speedKmh: 3 }], 360],
    [
      'the average speed weighted by time',
      [
        { minutesAgo: 12 },
        { minutesAgo: 3, speedKmh: 20 },
        { minutesAgo: 2, speedKmh: 100 },
        { speedKmh: 100 },
      ],
      180,
    ],
    [
      'only the last 15 minutes',
      [
        { minutesAgo: 30, speedKmh: 0 },
        { minutesAgo: 16, speedKmh: 0 },
        { minutesAgo: 5, speedKmh: 80 },
        { speedKmh: 80 },
      ],
      90,
    ],
    [
      'the distance covered when the speed is unknown',
      [{ minutesAgo: 10, distanceKm: 115, speedKmh: -1 }, { speedKmh: -1 }],
      80,
    ],
    [
      'no speed from a position that jumps 200 km',
      [
        { minutesAgo: 10, distanceKm: 110, speedKmh: -1 },
        { minutesAgo: 2, distanceKm: 102, speedKmh: -1 },
        { minutesAgo: 1, distanceKm: 300, speedKmh: -1 },
        { speedKmh: -1 },
      ],
      120,
    ],
  ])('uses %s', async (description, positionFields, expectedMinutes) => {
    const { driver, job } = await createTrackedJobFixture(server, positionFields);

    expect(getEtaMinutes(await fetchJob(driver, job))).toBe(expectedMinutes);
  });

  test('averages over the positions of earlier requests', async () => {
    const { driver, job } = await createTrackedJobFixture(server, [
      { minutesAgo: 10 },
      { minutesAgo: 5, speedKmh: 30 },
    ]);

    await postPositions(driver, job, [buildPosition(server, { speedKmh: 90 })]);

    expect(getEtaMinutes(await fetchJob(driver, job))).toBe(120);
  });

  test.each(['at_loading', 'at_offloading', 'delivered'])('is null for status "%s"', async (status) => {
    const { driver, job } = await createTrackedJobFixture(server);

    expect(await advanceJob(driver, job, status)).toMatchObject({ etaAt: null, remainingKm: null });
  });

  test('switches to the offloading site without a new position', async () => {
    const { driver, job } = await createTrackedJobFixture(server, [{ distanceKm: 0 }], {
      offloading: buildSite({ lat: -26.87 }),
    });

    expect((await advanceJob(driver, job, 'loaded')).remainingKm).toBeCloseTo(133.4, 1);
  });

  test('follows an edit that moves the site', async () => {
    const { transporter, job } = await createTrackedJobFixture(server, [{ distanceKm: 0 }], {
      status: 'accepted',
    });

    const response = await transporter.client
      .patch(`/jobs/${job.id}`)
      .send({ loading: buildSite({ lat: -26.87 }) });

    expect(response.body.remainingKm).toBeCloseTo(133.4, 1);
  });
});
