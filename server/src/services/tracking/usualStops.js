import { randomUUID } from 'node:crypto';
import { ConflictError, NotFoundError } from '../../domain/errors.js';
import { assertRole, STAFF_ROLES } from '../../domain/roles.js';
import {
  deleteUsualStopRow,
  insertUsualStop,
  selectUsualStopPage,
} from '../../repositories/tracking/usualStops.js';
import { updateTrackingAlerts } from './alerts.js';

export function listUsualStops({ db }, user, page) {
  assertRole(user, STAFF_ROLES);
  return selectUsualStopPage(db, user.orgId, page);
}

export async function createUsualStop(dependencies, user, { id = randomUUID(), name, lat, lng }) {
  assertRole(user, ['admin']);
  const usualStop = await insertUsualStop(dependencies.db, {
    id,
    orgId: user.orgId,
    name: name.trim(),
    lat,
    lng,
  });
  if (!usualStop) throw new ConflictError('id_in_use', `ID "${id}" belongs to a different record`);

  await updateTrackingAlerts(dependencies, user.orgId);
  return usualStop;
}

export async function deleteUsualStop({ db }, user, usualStopId) {
  assertRole(user, ['admin']);
  const rowCount = await deleteUsualStopRow(db, user.orgId, usualStopId);
  if (rowCount === 0) throw new NotFoundError('Usual stop', usualStopId);
}
