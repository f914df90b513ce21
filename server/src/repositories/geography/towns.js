// Enough to reach a city's centre past its suburbs.
const NEAREST_CANDIDATE_COUNT = 100;
const KM_PER_DEGREE = 111.2;
const POPULATION_PER_SQUARE_KM = 2000;

const DISTANCE_KM_SQL = `${KM_PER_DEGREE} * sqrt((lat - :lat) ^ 2 + ((lng - :lng) * cosd(:lat)) ^ 2)`;
const TOWN_RADIUS_KM_SQL = `sqrt(population / pi() / ${POPULATION_PER_SQUARE_KM})`;

/**
 * Inside the estimated radius of several towns, the distance counts relative to each radius, so that a city ranks
 * before its suburbs. Resolves with undefined only when the gazetteer is empty.
 */
export function findNearestTown(db, { lat, lng }) {
  // The index orders by degrees. A degree of longitude shrinks with latitude, so its result is sorted again.
  const candidates = db('towns')
    .orderByRaw('point(lng, lat) <-> point(:lng, :lat)', { lat, lng })
    .limit(NEAREST_CANDIDATE_COUNT);
  return db
    .from(candidates.as('candidates'))
    .orderByRaw(`least(${DISTANCE_KM_SQL} / ${TOWN_RADIUS_KM_SQL}, 1), ${DISTANCE_KM_SQL}`, { lat, lng })
    .first('name', 'region', 'country');
}

export function selectLargestTowns(db, boxes, limit) {
  const query = db('towns');
  for (const box of boxes) {
    query.orWhereRaw('point(lng, lat) <@ box(point(:west, :south), point(:east, :north))', box);
  }
  return query
    .orderBy([{ column: 'population', order: 'desc' }, 'id'])
    .limit(limit)
    .select('id', 'name', 'lat', 'lng', 'population');
}
