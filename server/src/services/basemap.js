import { clipBorders, clipLand, getToleranceDegrees } from '../domain/basemapGeometry.js';
import { getSpanDegrees, splitBounds } from '../domain/bounds.js';
import { selectLargestTowns } from '../repositories/towns.js';
import { getAtlas } from '../repositories/worldAtlas.js';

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
