const NEAREST_CANDIDATE_COUNT = 20;

/** Resolves with undefined only when the gazetteer is empty. */
export function findNearestTown(db, { lat, lng }) {
  // The index orders by degrees. A degree of longitude shrinks with latitude, so its result is sorted again.
  const candidates = db('towns')
    .orderByRaw('point(lng, lat) <-> point(:lng, :lat)', { lat, lng })
    .limit(NEAREST_CANDIDATE_COUNT);
  return db
    .from(candidates.as('candidates'))
    .orderByRaw('(lat - :lat) ^ 2 + ((lng - :lng) * cosd(:lat)) ^ 2', { lat, lng })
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
