import { extractPhrases } from '../domain/geography/addressPhrases.js';
import { clipBorders, clipLand, getToleranceDegrees } from '../domain/geography/basemapGeometry.js';
import { getSpanDegrees, splitBounds } from '../domain/geography/bounds.js';
import { getDistanceKm } from '../domain/geography/geometry.js';
import { buildLocationDescription } from '../domain/geography/locationDescriptions.js';
import { parseLocationQuery } from '../domain/geography/locationQuery.js';
import { locateShortPlusCode } from '../domain/geography/plusCodes.js';
import { SUGGESTION_ARRIVAL_COUNT, suggestPin } from '../domain/geography/suggestedPin.js';
import { buildSearchTerms, rankMatches, selectNamedTowns } from '../domain/geography/townSearch.js';
import { assertRole, STAFF_ROLES } from '../domain/roles.js';
import { selectLatestArrivals } from '../repositories/geography/arrivals.js';
import { selectNearbyCountries, selectTownMatches } from '../repositories/geography/townNames.js';
import { findNearestTown, selectLargestTowns, selectNearestTowns } from '../repositories/geography/towns.js';
import { getAtlas } from '../repositories/geography/worldAtlas.js';

const MAX_TOWN_COUNT = 60;
const MAX_PLAUSIBLE_TOWN_DISTANCE_KM = 150;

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

function toGeocodeResult({ name, region, country, lat, lng }) {
  return { isExact: false, town: name, region, country, lat, lng };
}

async function buildExactResult(db, location, { nearbyCountries }) {
  const town = await findNearestTown(db, location);
  const isRemote =
    !nearbyCountries.includes(town.country) || getDistanceKm(town, location) > MAX_PLAUSIBLE_TOWN_DISTANCE_KM;
  return { ...toGeocodeResult(town), ...location, isExact: true, isRemote };
}

async function searchTowns(db, address, searchArea) {
  const phrases = extractPhrases(address);
  if (phrases.length === 0) return [];
  const matches = await selectTownMatches(db, buildSearchTerms(phrases), searchArea);
  return rankMatches(matches, phrases, searchArea);
}

/** Coordinates, plus codes and map links give their exact location, named after the nearest town. */
export async function geocodeQuery({ db }, user, query) {
  assertRole(user, STAFF_ROLES);
  const { location, address, shortPlusCode, errorCode } = parseLocationQuery(query);
  const searchArea = {
    homeCountry: user.country,
    nearbyCountries: await selectNearbyCountries(db, user.country),
  };
  const towns = await searchTowns(db, address, searchArea);

  const exactLocation = shortPlusCode
    ? locateShortPlusCode(shortPlusCode, selectNamedTowns(towns))
    : location;
  if (!exactLocation) return { items: towns.map(toGeocodeResult), nextCursor: null, errorCode };
  return {
    items: [await buildExactResult(db, exactLocation, searchArea)],
    nextCursor: null,
    errorCode: null,
  };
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

/** Gives each of `records`, which have `lat` and `lng`, a `locationDescription`. */
export async function addLocationDescriptions(db, records) {
  const descriptions = await describeLocations(db, records);
  return records.map((record, index) => ({ ...record, locationDescription: descriptions[index] }));
}

export async function getLocationDescription({ db }, location) {
  const [description] = await describeLocations(db, [location]);
  return description;
}

export async function getSuggestedPin({ db }, user, site) {
  assertRole(user, STAFF_ROLES);
  return { location: suggestPin(site, await selectLatestArrivals(db, user, site, SUGGESTION_ARRIVAL_COUNT)) };
}
