import { selectPage } from '../../database/pagination.js';

const USUAL_STOP_FIELDS = ['id', 'name', 'lat', 'lng'];
const NAME_SORT = { table: 'usualStops', field: 'name', direction: 'asc', type: 'text' };

export function selectUsualStops(db, orgIds) {
  return db('usualStops')
    .whereRaw('org_id = any(?)', [orgIds])
    .select('orgId', ...USUAL_STOP_FIELDS);
}

export function selectUsualStopPage(db, orgId, page) {
  return selectPage(db('usualStops').where({ orgId }).select(USUAL_STOP_FIELDS), NAME_SORT, page);
}

/** Returns the stored row, which is the earlier one for a repeated ID, or undefined when another organisation has the ID. */
export async function insertUsualStop(db, usualStop) {
  await db('usualStops').insert(usualStop).onConflict('id').ignore();
  return db('usualStops').where({ id: usualStop.id, orgId: usualStop.orgId }).first(USUAL_STOP_FIELDS);
}

export function deleteUsualStopRow(db, orgId, id) {
  return db('usualStops').where({ orgId, id }).delete();
}
