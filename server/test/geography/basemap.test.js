import { beforeAll, expect, test } from 'vitest';
import { getSignedArea } from '../../src/domain/geography/basemapGeometry.js';
import { getEnclosingBounds } from '../../src/domain/geography/bounds.js';
import { createOrganisationFixture } from '../support/accountFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const WORLD = { west: -180, south: -90, east: 180, north: 90 };
const SOUTH_AFRICA = { west: 15, south: -36, east: 34, north: -22 };
const INLAND_STREET = { west: 29.23, south: -25.872, east: 29.235, north: -25.868 };
const NORWEGIAN_COAST = { west: 4, south: 58, east: 10, north: 64 };
const FIJI = { west: 176, south: -20, east: -178, north: -15 };

const server = useTestServer();
let driver;

beforeAll(async () => {
  ({ driver } = await createOrganisationFixture(server));
});

async function fetchBasemap(bounds) {
  const { body } = await driver.client.get('/basemap').query(bounds).expect(200);
  return body;
}

test('fills an inland box with land', async () => {
  const { land } = await fetchBasemap(INLAND_STREET);

  expect(getEnclosingBounds(land.coordinates.flat(2))).toEqual(INLAND_STREET);
});

test.each([
  ['the Atlantic Ocean', { west: 0, south: -30, east: 1, north: -29 }],
  ['the Caspian Sea, a hole in a continent', { west: 50.5, south: 41.5, east: 51, north: 42 }],
  ['a box beyond the latitudes of a Mercator map', { west: 0, south: -89, east: 10, north: -87 }],
])('returns no land for %s', async (description, bounds) => {
  const { land } = await fetchBasemap(bounds);

  expect(land.coordinates).toEqual([]);
});

test('returns the border of Lesotho for a box around it', async () => {
  const { borders } = await fetchBasemap({ west: 26, south: -32, east: 31, north: -28 });

  expect(getEnclosingBounds(borders.coordinates.flat())).toEqual({
    west: expect.closeTo(27.0, 1),
    south: expect.closeTo(-30.66, 1),
    east: expect.closeTo(29.44, 1),
    north: expect.closeTo(-28.57, 1),
  });
});

test.each([WORLD, INLAND_STREET, NORWEGIAN_COAST, FIJI])(
  'winds every exterior ring clockwise in %j',
  async (bounds) => {
    const { land } = await fetchBasemap(bounds);

    const areaSigns = land.coordinates.map(([exteriorRing]) => Math.sign(getSignedArea(exteriorRing)));
    expect(new Set(areaSigns)).toEqual(new Set([1]));
  },
);

test.each([WORLD, SOUTH_AFRICA, NORWEGIAN_COAST])('stays under 60 KB for %j', async (bounds) => {
  expect(JSON.stringify(await fetchBasemap(bounds)).length).toBeLessThan(60_000);
});

test('returns land on both sides of the antimeridian when west exceeds east', async () => {
  const { land } = await fetchBasemap(FIJI);

  const longitudeSigns = land.coordinates.flat(2).map(([lng]) => Math.sign(lng));
  expect(new Set(longitudeSigns)).toEqual(new Set([-1, 1]));
});

test('lists 60 towns, largest first', async () => {
  const { towns } = await fetchBasemap(SOUTH_AFRICA);

  expect(towns).toHaveLength(60);
  expect(towns).toEqual(towns.toSorted((first, second) => second.population - first.population));
});

test('lists only the towns in the box', async () => {
  const { towns } = await fetchBasemap(INLAND_STREET);

  expect(towns).toMatchObject([{ name: 'Emalahleni' }]);
});

test.each([
  ['north', -40],
  ['east', SOUTH_AFRICA.west],
  ['west', -181],
  ['south', 'abc'],
  ['south', undefined],
])('returns 400 when %s is %s', async (path, value) => {
  const response = await driver.client.get('/basemap').query({ ...SOUTH_AFRICA, [path]: value });

  expect(response.status).toBe(400);
  expect(response.body.errors).toMatchObject([{ path }]);
});
