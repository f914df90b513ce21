import { acquireAdvisoryLock } from '../src/database/transactions.js';
import { findGazetteerScope, replaceGazetteer } from '../src/repositories/geography/gazetteer.js';
import { readTowns } from './gazetteerSources.js';

const WORLD_SCOPE = 'world';

function buildTownRow({ name, region, country, lat, lng, population }, id) {
  return { id, name, region, country, lat, lng, population };
}

function buildNameRows({ country, currentKey, alternateKeys }, townId) {
  const searchKeys = [...new Set([currentKey, ...alternateKeys])];
  return searchKeys.map((searchKey) => ({ searchKey, country, townId, isCurrent: searchKey === currentKey }));
}

/** Loads the towns of `countries`, or of the world, in one transaction. Does nothing if they are loaded. */
export function importGazetteer(db, countries) {
  const scope = countries ? countries.toSorted().join() : WORLD_SCOPE;
  return db.transaction(async (transaction) => {
    await acquireAdvisoryLock(transaction, 'gazetteer');
    if ([scope, WORLD_SCOPE].includes(await findGazetteerScope(transaction))) return;

    const towns = await readTowns(countries);
    await replaceGazetteer(transaction, {
      scope,
      towns: towns.map(buildTownRow),
      names: towns.flatMap(buildNameRows),
    });
  });
}
