import { selectPage } from '../../database/pagination.js';
import { acquireAdvisoryLock } from '../../database/transactions.js';
import { ConflictError, NotFoundError } from '../../domain/errors.js';
import { getVisibilityFilter } from '../../domain/visibility.js';
import { queryOpenDriverJobs } from './users.js';

const FOREIGN_KEY_VIOLATION = '23503';

export function selectVisibleTransporters(db, user) {
  const filter = getVisibilityFilter(user, 'transporters', { transporterId: 'id' });
  return db('transporters').where(filter).select('id', 'orgId', 'name', 'registrationNo');
}

export function findVisibleTransporter(db, user, transporterId) {
  return selectVisibleTransporters(db, user).where({ id: transporterId }).first();
}

export async function getVisibleTransporter(db, user, transporterId) {
  const transporter = await findVisibleTransporter(db, user, transporterId);
  if (!transporter) throw new NotFoundError('Transporter', transporterId);
  return transporter;
}

export function selectTransporterPage(db, user, page) {
  const transporterId = db.ref('transporters.id');
  const queryDrivers = () => db('users').where({ transporterId, role: 'driver', active: true });
  const query = selectVisibleTransporters(db, user).select({
    driverCount: queryDrivers().count(),
    freeDriverCount: queryDrivers().whereNotExists(queryOpenDriverJobs(db)).count(),
    invitationCount: db('invitations').where({ transporterId, status: 'pending' }).count(),
  });
  return selectPage(query, { table: 'transporters', field: 'name', direction: 'asc', type: 'text' }, page);
}

/** Serialises the transactions that add, rename or remove the organisation's transporters, or invite to them. */
export function lockTransporters(transaction, orgId) {
  return acquireAdvisoryLock(transaction, `transporters:${orgId}`);
}

export async function insertTransporters(db, transporters) {
  if (transporters.length > 0) await db('transporters').insert(transporters);
}

export async function updateTransporter(db, transporterId, changes) {
  await db('transporters').where({ id: transporterId }).update(changes);
}

/** Every table that refers to a transporter has a foreign key, which decides whether it is in use. */
export async function deleteUnusedTransporter(transaction, transporterId) {
  await transaction('invitations').where({ transporterId, status: 'revoked' }).delete();
  try {
    await transaction('transporters').where({ id: transporterId }).delete();
  } catch (error) {
    if (error.code !== FOREIGN_KEY_VIOLATION) throw error;
    throw new ConflictError(
      'transporter_in_use',
      `Transporter "${transporterId}" has users, invitations or other records`,
    );
  }
}
