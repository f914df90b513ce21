import { extractPhrases } from '../domain/addressPhrases.js';
import { parseLocationQuery } from '../domain/mapLinks.js';
import { assertRole, STAFF_ROLES } from '../domain/roles.js';
import { buildSearchTerms, rankMatches } from '../domain/townSearch.js';
import { selectNearbyCountries, selectTownMatches } from '../repositories/townNames.js';
import { findNearestTown } from '../repositories/towns.js';

function toGeocodeResult({ name, region, country, lat, lng, isExact = false }) {
  return { isExact, town: name, region, country, lat, lng };
}

async function searchTowns(db, address, homeCountry) {
  const phrases = extractPhrases(address);
  const searchArea = { homeCountry, nearbyCountries: await selectNearbyCountries(db, homeCountry) };
  const matches = await selectTownMatches(db, buildSearchTerms(phrases), searchArea);
  return rankMatches(matches, phrases, searchArea);
}

/** Coordinates and map links give their exact location, named after the nearest town. */
export async function geocodeQuery({ db }, user, query) {
  assertRole(user, STAFF_ROLES);
  const { location, address } = parseLocationQuery(query);
  const towns = location
    ? [{ ...(await findNearestTown(db, location)), ...location, isExact: true }]
    : await searchTowns(db, address, user.country);
  return { items: towns.map(toGeocodeResult), nextCursor: null };
}
