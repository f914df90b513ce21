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

async function isScopeImported(db, scope) {
  return [scope, WORLD_SCOPE].includes(await findGazetteerScope(db));
}

/** Loads the towns of `countries`, or of the world, in one transaction. Does nothing if they are loaded. */
export async function importGazetteer(db, countries) {
  const scope = countries ? countries.toSorted().join() : WORLD_SCOPE;
  if (await isScopeImported(db, scope)) return;

  // Parsing takes longer than a transaction may be idle.
  const towns = await readTowns(countries);
  const gazetteer = { scope, towns: towns.map(buildTownRow), names: towns.flatMap(buildNameRows) };
  await db.transaction(async (transaction) => {
    await acquireAdvisoryLock(transaction, 'gazetteer');
    if (!(await isScopeImported(transaction, scope))) await replaceGazetteer(transaction, gazetteer);
  });
}
