// world-atlas holds public-domain data from Natural Earth. Its geometry is spherical: a ring may cross the
// antimeridian or circle a pole. This module converts it to planar geometry, which a box can clip.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { feature, mesh } from 'topojson-client';
import { packLine } from '../../domain/geography/packedLines.js';

const require = createRequire(import.meta.url);

/** Removes the 360° jumps from a line, so that its longitudes may pass ±180. */
function unwrapLongitudes(points) {
  let [previousLng] = points[0];
  return points.map(([lng, lat]) => {
    previousLng = lng + 360 * Math.round((previousLng - lng) / 360);
    return [previousLng, lat];
  });
}

// Once unwrapped, the coast of Antarctica ends 360° from its start.
function closeAtSouthPole(ring) {
  const [firstLng] = ring[0];
  const [lastLng] = ring.at(-1);
  return firstLng === lastLng ? ring : [...ring, [lastLng, -90], [firstLng, -90], ring[0]];
}

/** A polygon that passes the antimeridian gains a copy, which enters the map from the other side. */
function toPlanarPolygons(sphericalRings) {
  const rings = sphericalRings.map(unwrapLongitudes).map(closeAtSouthPole);
  const outerPoint = rings[0].find(([lng]) => Math.abs(lng) > 180);
  if (!outerPoint) return [rings];

  const offset = -360 * Math.sign(outerPoint[0]);
  return [rings, rings.map((ring) => ring.map(([lng, lat]) => [lng + offset, lat]))];
}

function loadAtlas(fileName) {
  // Unlike `require`, this does not keep the parsed file in memory.
  const topology = JSON.parse(readFileSync(require.resolve(`world-atlas/${fileName}`), 'utf8'));
  const [land] = feature(topology, topology.objects.land).features;
  const borders = mesh(topology, topology.objects.countries, (country, neighbour) => country !== neighbour);
  return {
    landPolygons: land.geometry.coordinates.flatMap(toPlanarPolygons).map((rings) => rings.map(packLine)),
    borderLines: borders.coordinates.map(packLine),
  };
}

// Loaded at start-up, because parsing during a request would block the event loop.
const ATLASES = [
  { maxSpanDegrees: 6, ...loadAtlas('countries-10m.json') },
  { maxSpanDegrees: 50, ...loadAtlas('countries-50m.json') },
  { maxSpanDegrees: Infinity, ...loadAtlas('countries-110m.json') },
];

/** The land and borders of the world, at the level of detail for a map that is `spanDegrees` across. */
export function getAtlas(spanDegrees) {
  return ATLASES.find(({ maxSpanDegrees }) => spanDegrees <= maxSpanDegrees);
}
