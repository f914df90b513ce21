import { belongsToJobTransporter, listJobScopes } from '../domain/visibility.js';
import { getJobRoom, getScopeRoom, getSessionRoom, getUserRoom, listViewerRooms } from './rooms.js';

function listStaffRooms({ orgId, transporterId }) {
  return [
    getScopeRoom({ field: 'orgId', id: orgId }),
    getScopeRoom({ field: 'transporterId', id: transporterId }),
  ];
}

/** The job's transporter and driver do not read a message that belongs to another transporter. */
function listReaderScopes(job, message) {
  return belongsToJobTransporter(message, job) ? listJobScopes(job) : [{ field: 'orgId', id: job.orgId }];
}

function listThreadRooms(job, message) {
  return listReaderScopes(job, message).map((scope) => getJobRoom(job.id, scope));
}

/** Services call these after their transaction has committed. Events reach the sockets of every process. */
export function createEventPublisher(io, positionBroadcaster) {
  return {
    publishJobUpdated(job) {
      io.to(listViewerRooms(job)).emit('job:updated', { jobId: job.id });
    },

    publishPositionUpdated(jobId) {
      positionBroadcaster.queueJob(jobId);
    },

    /** `thread:updated` keeps the unread counts current on devices that have not joined the job's room. */
    publishMessage(job, message) {
      const update = { jobId: job.id, messageId: message.id, senderId: message.senderId };
      io.to(listThreadRooms(job, message)).emit('message:new', message);
      io.to(listReaderScopes(job, message).map(getScopeRoom)).emit('thread:updated', update);
    },

    /** Also reaches the reader's other devices, whose unread counts have changed. */
    publishReadReceipt(job, message, receipt) {
      io.to([...listThreadRooms(job, message), getUserRoom(receipt.userId)]).emit('message:read', receipt);
    },

    publishNotification(notification) {
      io.to(getUserRoom(notification.userId)).emit('notification:new', notification);
    },

    publishNotificationsCleared(userId, notifications) {
      const items = notifications.map(({ id, target }) => ({ id, target }));
      io.to(getUserRoom(userId)).emit('notifications:cleared', { items });
    },

    /** Notifies those who saw `previousJob` but may not see `job`. */
    publishAccessLost(previousJob, job) {
      io.to(listViewerRooms(previousJob)).except(listViewerRooms(job)).emit('job:updated', { jobId: job.id });
    },

    publishDocumentsUpdated({ orgId, transporterId, driverIds }) {
      io.to([...listStaffRooms({ orgId, transporterId }), ...driverIds.map(getUserRoom)]).emit(
        'documents:updated',
      );
    },

    /** An order or a statement has changed, and with it possibly many jobs. */
    publishOrdersUpdated({ orgId, transporterIds }) {
      const staffScopes = [
        { field: 'orgId', id: orgId },
        ...transporterIds.map((id) => ({ field: 'transporterId', id })),
      ];
      io.to(staffScopes.map(getScopeRoom)).emit('orders:updated');
    },

    publishUserDeleted(user) {
      io.to(listStaffRooms(user)).emit('user:deleted');
    },

    disconnectSession(sessionId) {
      io.in(getSessionRoom(sessionId)).disconnectSockets(true);
    },

    disconnectUser(userId) {
      io.in(getUserRoom(userId)).disconnectSockets(true);
    },
  };
}
