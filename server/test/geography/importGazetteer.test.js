import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { importGazetteer } from '../../scripts/importGazetteer.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();
let db;

beforeEach(async () => {
  db = server.dependencies.db;
  await importGazetteer(db, ['LS']);
});

function selectCountries() {
  return db('towns').distinct().orderBy('country').pluck('country');
}

test('replaces the gazetteer when the countries differ', async () => {
  await importGazetteer(db, ['SZ', 'BW']);

  expect(await selectCountries()).toEqual(['BW', 'SZ']);
});

test('writes nothing when the countries are already loaded', async () => {
  await db('towns').where({ id: 0 }).update({ name: 'Edited' });

  await importGazetteer(db, ['LS']);

  expect(await db('towns').where({ id: 0 }).pluck('name')).toEqual(['Edited']);
});

test('stores each town once when two imports run together', async () => {
  await Promise.all([importGazetteer(db, ['BW']), importGazetteer(db, ['BW'])]);

  expect(await db('towns').where({ name: 'Gaborone' })).toHaveLength(1);
});

test('keeps the previous gazetteer when an import fails', async () => {
  await db.raw(`alter table town_names add constraint no_botswana check (country <> 'BW')`);
  onTestFinished(() => db.raw('alter table town_names drop constraint no_botswana'));

  await expect(importGazetteer(db, ['BW'])).rejects.toThrow('no_botswana');

  expect(await selectCountries()).toEqual(['LS']);
});
