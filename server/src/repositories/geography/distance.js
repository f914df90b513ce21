const KM_PER_DEGREE = 111.195;

/** The SQL of the distance between two nearby locations, each `{ lat, lng }` in SQL. */
export function getDistanceKmSql(first, second) {
  return `${KM_PER_DEGREE} * sqrt((${first.lat} - ${second.lat}) ^ 2 + ((${first.lng} - ${second.lng}) * cosd(${second.lat})) ^ 2)`;
}
