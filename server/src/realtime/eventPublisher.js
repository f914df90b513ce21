import { belongsToJobTransporter } from '../domain/visibility.js';
import { getJobRoom, getScopeRoom, getSessionRoom, getUserRoom, listViewerRooms } from './rooms.js';

function listStaffRooms({ orgId, transporterId }) {
  return [
    getScopeRoom({ field: 'orgId', id: orgId }),
    getScopeRoom({ field: 'transporterId', id: transporterId }),
  ];
}

/** Services call these after their transaction has committed. Events reach the sockets of every process. */
export function createEventPublisher(io, positionBroadcaster) {
  /** Excludes the job's transporter and driver from the events of a message that belongs to another transporter. */
  function selectReaders(job, message) {
    if (belongsToJobTransporter(message, job)) return io;
    return io.except([
      getScopeRoom({ field: 'transporterId', id: job.transporterId }),
      getUserRoom(job.driverId),
    ]);
  }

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
      selectReaders(job, message).to(getJobRoom(job.id)).emit('message:new', message);
      selectReaders(job, message).to(listViewerRooms(job)).emit('thread:updated', update);
    },

    /** Also reaches the reader's other devices, whose unread counts have changed. */
    publishReadReceipt(job, message, receipt) {
      selectReaders(job, message)
        .to([getJobRoom(receipt.jobId), getUserRoom(receipt.userId)])
        .emit('message:read', receipt);
    },

    publishNotification(notification) {
      io.to(getUserRoom(notification.userId)).emit('notification:new', notification);
    },

    publishNotificationsCleared(userId, notifications) {
      const items = notifications.map(({ id, target }) => ({ id, target }));
      io.to(getUserRoom(userId)).emit('notifications:cleared', { items });
    },

    /** Removes from the job's room, and notifies, those who saw `previousJob` but may not see `job`. */
    revokeJobAccess(previousJob, job) {
      const formerViewers = io.to(listViewerRooms(previousJob)).except(listViewerRooms(job));
      formerViewers.socketsLeave(getJobRoom(job.id));
      formerViewers.emit('job:updated', { jobId: job.id });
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
