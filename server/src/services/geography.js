import { extractPhrases } from '../domain/geography/addressPhrases.js';
import { clipBorders, clipLand, getToleranceDegrees } from '../domain/geography/basemapGeometry.js';
import { getSpanDegrees, splitBounds } from '../domain/geography/bounds.js';
import { buildLocationDescription } from '../domain/geography/locationDescriptions.js';
import { parseLocationQuery } from '../domain/geography/mapLinks.js';
import { buildSearchTerms, rankMatches } from '../domain/geography/townSearch.js';
import { assertRole, STAFF_ROLES } from '../domain/roles.js';
import { selectNearbyCountries, selectTownMatches } from '../repositories/geography/townNames.js';
import { findNearestTown, selectLargestTowns, selectNearestTowns } from '../repositories/geography/towns.js';
import { getAtlas } from '../repositories/geography/worldAtlas.js';

const MAX_TOWN_COUNT = 60;

export async function getBasemap({ db }, bounds) {
  const boxes = splitBounds(bounds);
  const spanDegrees = getSpanDegrees(bounds);
  const atlas = getAtlas(spanDegrees);
  const tolerance = getToleranceDegrees(spanDegrees);
  return {
    land: { type: 'MultiPolygon', coordinates: boxes.flatMap((box) => clipLand(atlas, box, tolerance)) },
    borders: {
      type: 'MultiLineString',
      coordinates: boxes.flatMap((box) => clipBorders(atlas, box, tolerance)),
    },
    towns: await selectLargestTowns(db, boxes, MAX_TOWN_COUNT),
  };
}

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

/**
 * Resolves with a `LocationDescription` for each of `locations`, in one query. It is null for an entry that is null
 * or has no coordinates.
 */
export async function describeLocations(db, locations) {
  const knownLocations = locations.filter((location) => Number.isFinite(location?.lat));
  const towns = knownLocations.length > 0 ? await selectNearestTowns(db, knownLocations) : [];
  const townsByLocation = new Map(towns.map((town, index) => [knownLocations[index], town]));
  return locations.map((location) =>
    townsByLocation.has(location) ? buildLocationDescription(location, townsByLocation.get(location)) : null,
  );
}

export async function getLocationDescription({ db }, location) {
  const [description] = await describeLocations(db, [location]);
  return description;
}
