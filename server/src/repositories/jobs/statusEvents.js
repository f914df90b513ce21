import { selectUserName } from '../accounts/userNames.js';

export function listStatusEvents(db, user, jobId) {
  return db('statusEvents as events')
    .join('users as authors', 'authors.id', 'events.byUserId')
    .join('jobAssignments as assignments', 'assignments.id', 'events.assignmentId')
    .leftJoin('users as newDrivers', 'newDrivers.id', 'events.newDriverId')
    .leftJoin('users as codeIssuers', 'codeIssuers.id', 'events.codeIssuedBy')
    .where('events.jobId', jobId)
    .orderBy('events.sequenceNumber')
    .select('events.id', 'events.jobId', 'events.byUserId', 'events.at', 'events.receivedAt')
    .select('events.lat', 'events.lng', 'events.note', 'events.newDriverId')
    .select('events.siteDistanceM', 'assignments.vehicleReg', 'assignments.transporterId')
    .select({
      from: 'events.fromStatus',
      to: 'events.toStatus',
      byUserName: selectUserName(db, user, 'authors'),
      newDriverName: selectUserName(db, user, 'newDrivers'),
      codeIssuerName: user.role === 'admin' ? selectUserName(db, user, 'codeIssuers') : db.raw('null'),
    });
}

export async function hasStatusEvent(db, jobId, eventId) {
  return Boolean(await db('statusEvents').where({ id: eventId, jobId }).first('id'));
}

export async function insertStatusEvent(db, statusEvent) {
  await db('statusEvents').insert(statusEvent);
}
