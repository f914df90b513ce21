import { clampValue } from '../../utils/numbers';
import { getDegreesPerPixel, getPositionBounds } from './camera';

// A tile is a square of 360 / 2^level degrees. Fixed squares can be cached, unlike the bounds of a viewport.

const MIN_LEVEL = 2;
// About 40 km across. The source data has no more detail than this level shows.
const MAX_LEVEL = 10;
const MIN_TILE_WIDTH_PX = 360;

function getTileSpanDegrees(level) {
  return 360 / 2 ** level;
}

/** The most detailed level whose tiles are at least `spanDegrees` across. */
function getLevelForSpan(spanDegrees) {
  return clampValue(Math.floor(Math.log2(360 / spanDegrees)), MIN_LEVEL, MAX_LEVEL);
}

function createTile(level, column, row) {
  const span = getTileSpanDegrees(level);
  const bounds = {
    west: column * span,
    south: row * span,
    east: (column + 1) * span,
    north: (row + 1) * span,
  };
  return { key: `${level}/${column}/${row}`, level, column, row, bounds };
}

function listTiles({ west, south, east, north }, level) {
  const span = getTileSpanDegrees(level);
  const tiles = [];
  for (let column = Math.floor(west / span); column * span < east; column += 1) {
    for (let row = Math.floor(south / span); row * span < north; row += 1) {
      tiles.push(createTile(level, column, row));
    }
  }
  return tiles;
}

export function listViewportTiles(bounds, zoom) {
  return listTiles(bounds, getLevelForSpan(MIN_TILE_WIDTH_PX * getDegreesPerPixel(zoom)));
}

/** The tiles that show a job's route while offline: its region, its whole length, and one level closer. */
export function listJobTiles(job) {
  const bounds = getPositionBounds([job.loading, job.offloading]);
  const spanDegrees = Math.max(bounds.east - bounds.west, bounds.north - bounds.south);
  return [8, 1, 0.5].flatMap((factor) => listTiles(bounds, getLevelForSpan(spanDegrees * factor)));
}

function findTileOrAncestor(loadedTiles, { key, level, column, row }) {
  if (loadedTiles[key] || level === MIN_LEVEL) return loadedTiles[key];
  return findTileOrAncestor(loadedTiles, createTile(level - 1, Math.floor(column / 2), Math.floor(row / 2)));
}

/** The loaded version of each of `tiles`, or a coarser tile that covers it. Coarsest first, as they are drawn. */
export function selectDrawableTiles(loadedTiles, tiles) {
  const drawableTiles = new Set(tiles.map((tile) => findTileOrAncestor(loadedTiles, tile)).filter(Boolean));
  return [...drawableTiles].sort((first, second) => first.level - second.level);
}
