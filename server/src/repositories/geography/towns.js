// Enough to reach a city's centre past its suburbs.
const NEAREST_CANDIDATE_COUNT = 100;
const KM_PER_DEGREE = 111.2;
const POPULATION_PER_SQUARE_KM = 2000;

const DISTANCE_KM_SQL = `${KM_PER_DEGREE} * sqrt((lat - origin_lat) ^ 2 + ((lng - origin_lng) * cosd(origin_lat)) ^ 2)`;
const TOWN_RADIUS_KM_SQL = `sqrt(population / pi() / ${POPULATION_PER_SQUARE_KM})`;

// The index orders by degrees. A degree of longitude shrinks with latitude, so its result is sorted again.
const NEAREST_TOWNS_SQL = `
  select nearest.*
  from unnest(cast(:latitudes as float8[]), cast(:longitudes as float8[]))
    with ordinality as origins (origin_lat, origin_lng, origin_number),
  lateral (
    select name, region, country, lat, lng
    from (
      select * from towns
      order by point(lng, lat) <-> point(origin_lng, origin_lat)
      limit ${NEAREST_CANDIDATE_COUNT}
    ) as candidates
    order by least(${DISTANCE_KM_SQL} / ${TOWN_RADIUS_KM_SQL}, 1), ${DISTANCE_KM_SQL}
    limit 1
  ) as nearest
  order by origin_number`;

/**
 * One town for each of `locations`, or none when the gazetteer is empty. Inside the estimated radius of several
 * towns, the distance counts relative to each radius, so that a city ranks before its suburbs.
 */
export async function selectNearestTowns(db, locations) {
  const { rows } = await db.raw(NEAREST_TOWNS_SQL, {
    latitudes: locations.map(({ lat }) => lat),
    longitudes: locations.map(({ lng }) => lng),
  });
  return rows;
}

export async function findNearestTown(db, location) {
  const [town] = await selectNearestTowns(db, [location]);
  return town;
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
