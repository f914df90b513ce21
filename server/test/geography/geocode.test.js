import { beforeAll, expect, test } from 'vitest';
import { createOrganisationFixture } from '../support/accountFixtures.js';
import { addJob, buildSite } from '../support/jobFixtures.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();
let users;

beforeAll(async () => {
  users = await createOrganisationFixture(server);
});

async function fetchResults(query) {
  const { body } = await users.transporter.client.get('/geocode').query({ query }).expect(200);
  return body.items;
}

test('describes a town by its region, country and coordinates', async () => {
  const [result] = await fetchResults('Richards Bay');

  expect(result).toEqual({
    isExact: false,
    town: 'Richards Bay',
    region: 'KwaZulu-Natal',
    country: 'ZA',
    lat: expect.closeTo(-28.78, 1),
    lng: expect.closeTo(32.04, 1),
  });
});

test.each([
  ['a partly typed name', 'Richa', 'Richards Bay'],
  ['a partly typed second word', 'Richards B', 'Richards Bay'],
  ['a partly typed name that ends an address', 'Gate 3, Richa', 'Richards Bay'],
  ['a name in another case, without its space', ' RICHARDSBAY ', 'Richards Bay'],
  ['a name without its accent', 'Luderitz', 'Lüderitz'],
  ['a former name', 'Port Elizabeth', 'Gqeberha'],
  ['a missing letter', 'Durbn', 'Durban'],
  ['transposed letters', 'Pretoira', 'Pretoria'],
  ['an address on a road named after a larger town', 'Ermelo, 4 Pretoria Road', 'Ermelo'],
  ['a link that holds only a name', 'https://maps.google.com/?q=Richards+Bay', 'Richards Bay'],
])('finds the town from %s', async (description, query, expectedTown) => {
  const [result] = await fetchResults(query);

  expect(result.town).toBe(expectedTown);
});

test.each([
  ['Middelburg', 'Mpumalanga'],
  ['Middelburg, Eastern Cape', 'Eastern Cape'],
  ['Middelburg EC', 'Eastern Cape'],
])('resolves "%s" to the town in %s', async (query, expectedRegion) => {
  const [result] = await fetchResults(query);

  expect(result).toMatchObject({ town: 'Middelburg', region: expectedRegion });
});

test('names exact coordinates after the nearest town', async () => {
  expect(await fetchResults('-28,8; 32,05')).toMatchObject([
    { isExact: true, town: 'Richards Bay', lat: -28.8, lng: 32.05 },
  ]);
});

test.each([
  ['in a suburb after the city', '-33.93, 18.54', 'Cape Town'],
  ['outside every town after the nearest one, however small', '-26.09, 28.97', 'Ogies'],
])('names coordinates %s', async (description, query, expectedTown) => {
  expect(await fetchResults(query)).toMatchObject([{ town: expectedTown }]);
});

test.each([
  '46JJ+22 eMalahleni',
  '46jj+22, Witbank, South Africa',
  '5G6F46JJ+22',
  'https://plus.codes/5G6F46JJ+22',
  'https://maps.google.com/?q=46JJ%2B22+eMalahleni',
])('locates the plus code in "%s"', async (query) => {
  expect(await fetchResults(query)).toMatchObject([
    { isExact: true, lat: expect.closeTo(-25.87, 3), lng: expect.closeTo(29.23, 3) },
  ]);
});

test.each([
  ['no town', '46JJ+22'],
  ['a name that two towns have', '46JJ+22 Middelburg'],
  ['only a road named after a town', '46JJ+22 Johannesburg Road'],
])('gives no exact result for a short plus code with %s', async (description, query) => {
  const { body } = await users.admin.client.get('/geocode').query({ query });

  expect(body.errorCode).toBe('incomplete_plus_code');
  expect(body.items.filter(({ isExact }) => isExact)).toEqual([]);
});

test('locates a short plus code by the region of its town', async () => {
  expect(await fetchResults('6FGG+22 Middelburg, Mpumalanga')).toMatchObject([
    { isExact: true, town: 'Middelburg' },
  ]);
});

test.each([
  ['-25.87, 29.23', false],
  ['29.23, -25.87', true],
  ['25.87, 29.23', true],
])('gives "%s" isRemote %s', async (query, isRemote) => {
  expect(await fetchResults(query)).toMatchObject([{ isRemote }]);
});

test('reads a link of 3,000 characters', async () => {
  const link = `https://www.google.com/maps/place/Port/data=!3d-28.8!4d32.05?g_ep=${'x'.repeat(3000)}`;

  expect(await fetchResults(link)).toMatchObject([{ lat: -28.8, lng: 32.05 }]);
});

test.each(['', ' ', 'qwerty uiop', 'to be confirmed', 'Gate 3, Main Road', `%_\\'?:{}`, '12345'])(
  'finds nothing for "%s"',
  async (query) => {
    expect(await fetchResults(query)).toEqual([]);
  },
);

test.each([
  ['missing', undefined],
  ['too long', 'x'.repeat(4001)],
])('returns 400 when the query is %s', async (description, query) => {
  const response = await users.admin.client.get('/geocode').query({ query });

  expect(response.status).toBe(400);
  expect(response.body.errors).toMatchObject([{ path: 'query' }]);
});

test('returns 403 to a driver', async () => {
  const response = await users.driver.client.get('/geocode').query({ query: 'Durban' });

  expect(response.status).toBe(403);
});

test('gives a site without a town the nearest one', async () => {
  const job = await addJob(users, { loading: buildSite({ town: undefined, lat: -27.72, lng: 23.0 }) });

  expect(job.loading.town).toBe('Kathu');
});

test('keeps the town that a site was given', async () => {
  const job = await addJob(users, { loading: buildSite({ town: 'Sishen Mine', lat: -27.72, lng: 23.0 }) });

  expect(job.loading.town).toBe('Sishen Mine');
});
