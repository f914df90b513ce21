import { selectPage } from '../../database/pagination.js';
import { getVisibilityFilter } from '../../domain/visibility.js';

function selectVisibleTransporters(db, user) {
  const filter = getVisibilityFilter(user, 'transporters', { transporterId: 'id' });
  return db('transporters').where(filter).select('id', 'orgId', 'name', 'registrationNo');
}

export function findVisibleTransporter(db, user, transporterId) {
  return selectVisibleTransporters(db, user).where({ id: transporterId }).first();
}

export function selectTransporterPage(db, user, page) {
  const sort = { table: 'transporters', field: 'name', direction: 'asc', type: 'text' };
  return selectPage(selectVisibleTransporters(db, user), sort, page);
}

/** Returns the ID of the organisation's transporter with this name in any letter case, inserting it if needed. */
export async function upsertTransporter(db, transporter) {
  const [{ id }] = await db('transporters')
    .insert(transporter)
    .onConflict(db.raw('(org_id, lower(name))'))
    .merge(['orgId'])
    .returning('id');
  return id;
}
