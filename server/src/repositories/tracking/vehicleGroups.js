import {
  MAX_COMPLETE_VEHICLE_COUNT,
  MAX_UNCLUSTERED_VEHICLE_COUNT,
} from '../../domain/tracking/vehicleMap.js';
import { buildFilterConditions, IS_IN_BOUNDS_SQL, queryVehicles } from './vehicles.js';

const DRIVER_IDS_SQL = `case
  when sum(count(*)) over () <= ${MAX_COMPLETE_VEHICLE_COUNT}
    or row_index is not null and (
      count(*) = 1 or sum(count(*)) filter (where row_index is not null) over () <= ${MAX_UNCLUSTERED_VEHICLE_COUNT}
    )
  then to_json(array_agg(driver_id))
end`;

const BOUNDS_SQL =
  "json_build_object('west', min(lng), 'south', min(lat), 'east', max(lng), 'north', max(lat))";

/**
 * Aggregates the whole fleet in one scan. Vehicles that match `filter` within `bounds` are grouped by grid cell.
 * The others, whose `rowIndex` is null, are grouped only by whether they match it. A group has `driverIds` when its
 * vehicles are sent one by one: the fleet is small, few vehicles are in view, or its cell holds only one.
 */
export function selectVehicleGroups(db, user, { filter, bounds, cellDegrees }, currentTime) {
  const conditions = buildFilterConditions(db, user, currentTime);
  const countEntries = Object.keys(conditions).map((name) => `'${name}', count(*) filter (where ${name})`);
  const isMatch = filter ? db.raw('?? is true', [filter]) : db.raw('true');
  const selectCellIndex = (column) =>
    db.raw(`case when :isMatch and ${IS_IN_BOUNDS_SQL} then floor(${column} / :cellDegrees) end`, {
      ...bounds,
      isMatch,
      cellDegrees,
    });
  const griddedVehicles = db('flaggedVehicles').select('*', {
    isMatch,
    rowIndex: selectCellIndex('lat'),
    columnIndex: selectCellIndex('lng'),
  });

  return queryVehicles(db, user, currentTime)
    .withMaterialized('flaggedVehicles', db('vehicles').select('driverId', 'lat', 'lng', conditions))
    .from(griddedVehicles.as('griddedVehicles'))
    .select('isMatch', 'rowIndex', {
      counts: db.raw(`json_build_object('all', count(*), ${countEntries.join(', ')})`),
      locatedCount: db.raw('count(lat)'),
      meanLat: db.raw('avg(lat)'),
      meanLng: db.raw('avg(lng)'),
      bounds: db.raw(BOUNDS_SQL),
      driverIds: db.raw(DRIVER_IDS_SQL),
    })
    .groupBy('isMatch', 'rowIndex', 'columnIndex');
}
