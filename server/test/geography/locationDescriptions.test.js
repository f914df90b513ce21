import { expect, test } from 'vitest';
import { formatLocationDescription } from '../../src/i18n/locationText.js';
import { describeLocations } from '../../src/services/geography.js';
import { createAdminFixture } from '../support/accountFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const ERMELO = { lat: -26.5333, lng: 29.9833 };
const KATHU = { lat: -27.6957, lng: 23.0493 };

const server = useTestServer();

test.each([
  [0.1, 0, '11 km north of Ermelo'],
  [0.05, 0.05, '7 km north-east of Ermelo'],
  [0, 0.1, '10 km east of Ermelo'],
  [-0.05, 0.05, '7 km south-east of Ermelo'],
  [-0.1, 0.01, '11 km south of Ermelo'],
  [-0.1, -0.01, '11 km south of Ermelo'],
  [-0.05, -0.05, '7 km south-west of Ermelo'],
  [0, -0.1, '10 km west of Ermelo'],
  [0.05, -0.05, '7 km north-west of Ermelo'],
  [0.01, 0.01, 'Near Ermelo'],
])('describes an offset of %d° north and %d° east as "%s"', async (latOffset, lngOffset, expectedText) => {
  const location = { lat: ERMELO.lat + latOffset, lng: ERMELO.lng + lngOffset };

  const [description] = await describeLocations(server.dependencies.db, [location]);

  expect(formatLocationDescription('en', description)).toBe(expectedText);
});

test('formats a description in Hindi', () => {
  const description = { town: 'Pune', distanceKm: 18, direction: 'north' };

  expect(formatLocationDescription('hi', description)).toBe('Pune से 18 किमी उत्तर में');
});

test('keeps the order of a batch that has entries without coordinates', async () => {
  const descriptions = await describeLocations(server.dependencies.db, [
    null,
    KATHU,
    { lat: null, lng: null },
    ERMELO,
  ]);

  expect(descriptions).toMatchObject([null, { town: 'Kathu' }, null, { town: 'Ermelo' }]);
});

test('returns the parts of a description', async () => {
  const { client } = await createAdminFixture(server);

  const response = await client.get('/location-description').query({ ...ERMELO, lat: ERMELO.lat + 0.1 });

  expect(response.body).toEqual({ town: 'Ermelo', distanceKm: 11, direction: 'north' });
});
