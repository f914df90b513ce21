import { readFile } from 'node:fs/promises';
import { distance } from '@turf/distance';
import { beforeAll, expect, test } from 'vitest';
import { importGazetteer } from '../../scripts/importGazetteer.js';
import { geocodeQuery } from '../../src/services/geography.js';
import { useTestServer } from '../support/useTestServer.js';

// The addresses are model-written and model-labelled, and their coordinates are approximate.
const ADDRESSES = JSON.parse(await readFile(new URL('fixtures/addresses.json', import.meta.url)));
const KNOWN_FAILURES = [
  // Neither town is in the gazetteer.
  'Wessels mine Hotazel',
  'Kasumbalesa border DRC',
  // Country names are recognised only in English, and a town has this one's name.
  'Porto da Beira, Moçambique',
];
const IMPORT_TIMEOUT_MS = 300_000;

const server = useTestServer();

beforeAll(() => importGazetteer(server.dependencies.longRunningDb), IMPORT_TIMEOUT_MS);

async function findResults(query, country) {
  const { items } = await geocodeQuery(server.dependencies, { role: 'admin', country }, query);
  return items;
}

test.each(ADDRESSES.filter(({ query }) => !KNOWN_FAILURES.includes(query)))(
  'locates $query at $expected.town',
  async ({ query, organisationCountry, expected, toleranceKm }) => {
    const [result] = await findResults(query, organisationCountry);

    expect(distance([result.lng, result.lat], [expected.lng, expected.lat])).toBeLessThan(toleranceKm);
  },
);

test.each(['asdfgh', 'hello world', 'lorem ipsum dolor sit amet', 'call me when you get there'])(
  'finds no town in the world for "%s"',
  async (query) => {
    expect(await findResults(query, 'ZA')).toEqual([]);
  },
);

test.each(['ZA', 'AU'])("prefers the Newcastle in the organisation's country, %s", async (country) => {
  const [result] = await findResults('Newcastle', country);

  expect(result.country).toBe(country);
});

test.each([
  '12 Durban Road, Bellville',
  'Bellville',
  '4 Main Road, Woodstock',
  '9 Lake Street, Florida',
  '3 Bofors Circle, Epping',
])('offers no town abroad first for "%s"', async (query) => {
  const [result] = await findResults(query, 'ZA');

  expect(result?.country).toBeOneOf(['ZA', undefined]);
});

test.each([
  ['Rotterdam', 'NL'],
  ['Bell Ville, Argentina', 'AR'],
])('finds the distant town "%s"', async (query, expectedCountry) => {
  const [result] = await findResults(query, 'ZA');

  expect(result.country).toBe(expectedCountry);
});
