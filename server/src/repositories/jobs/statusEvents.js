import { selectUserNameById } from '../accounts/userNames.js';

export function listStatusEvents(db, user, jobId) {
  return db('statusEvents as events')
    .join('jobAssignments as assignments', 'assignments.id', 'events.assignmentId')
    .where('events.jobId', jobId)
    .orderBy('events.sequenceNumber')
    .select('events.id', 'events.jobId', 'events.byUserId', 'events.at', 'events.receivedAt')
    .select('events.lat', 'events.lng', 'events.note', 'events.newDriverId')
    .select('events.siteDistanceM', 'assignments.vehicleReg', 'assignments.transporterId')
    .select({
      from: 'events.fromStatus',
      to: 'events.toStatus',
      byUserName: selectUserNameById(db, user, 'events.byUserId'),
      newDriverName: selectUserNameById(db, user, 'events.newDriverId'),
      codeIssuerName:
        user.role === 'admin' ? selectUserNameById(db, user, 'events.codeIssuedBy') : db.raw('null'),
    });
}

export async function hasStatusEvent(db, jobId, eventId) {
  return Boolean(await db('statusEvents').where({ id: eventId, jobId }).first('id'));
}

export async function insertStatusEvent(db, statusEvent) {
  await db('statusEvents').insert(statusEvent);
}
