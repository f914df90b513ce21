import { evictDeletedUsers } from '../queries/accounts';
import { invalidateOpenJobDocuments } from '../queries/documents';
import { storeMessage } from '../queries/messages';
import { invalidateOrders } from '../queries/orders';

/** In the background only urgent work is done. The return to the foreground refetches everything. */
function resumeServices({ appStateMonitor, session }) {
  return appStateMonitor.isForeground() ? session.synchronizeServices() : session.pollServices();
}

function subscribeToServerEvents({
  appStateMonitor,
  chatService,
  documentSynchronizer,
  jobSynchronizer,
  notificationInbox,
  notificationService,
  positionFeed,
  positionSubscription,
  pushGateway,
  queryClient,
  session,
  socket,
}) {
  // The server does not replay the events that a disconnected socket has missed.
  socket.on('connect', () => resumeServices({ appStateMonitor, session }));
  socket.on('connect', documentSynchronizer.removeInactiveLists);
  socket.on('connect', chatService.resumeAfterConnect);
  socket.on('connect', positionSubscription.resumeAfterConnect);

  socket.on('job:updated', jobSynchronizer.handleJobUpdate);
  socket.on('job:updated', ({ jobId }) => invalidateOpenJobDocuments(queryClient, jobId));
  socket.on('job:updated', positionFeed.scheduleVehicleRefresh);
  socket.on('positions:updated', positionFeed.storeUpdates);
  socket.on('documents:updated', documentSynchronizer.handleDocumentsUpdate);
  socket.on('orders:updated', () => invalidateOrders(queryClient));
  socket.on('user:deleted', session.synchronizeServices);
  socket.on('message:new', (message) => storeMessage(queryClient, message));
  socket.on('message:read', chatService.handleReadReceipt);
  socket.on('thread:updated', chatService.handleThreadUpdate);
  socket.on('notifications:cleared', notificationInbox.dismissNotifications);
  pushGateway.onNotification(notificationService.handleNotification);
}

/** Any server event may have been missed while the app was offline or in the background. */
function subscribeToDeviceEvents({
  appStateMonitor,
  connectionStore,
  networkMonitor,
  serverClock,
  session,
  tokenRevoker,
  tracker,
}) {
  appStateMonitor.subscribe((isForeground) => {
    if (!isForeground) return;
    serverClock.applyClockCorrection();
    tokenRevoker.sendRevocations();
    session.restoreSession().then(session.synchronizeServices);
  });
  // The monitor also reports the state at launch.
  networkMonitor.subscribe((isOnline) => {
    const hasReconnected = isOnline && !connectionStore.getState().isReportedOnline;
    connectionStore.getState().recordNetworkState(isOnline);
    if (isOnline) tokenRevoker.sendRevocations();
    if (!hasReconnected) return;
    tracker.retryPositions();
    resumeServices({ appStateMonitor, session });
  });
}

export function subscribeToEvents(runtime) {
  subscribeToServerEvents(runtime);
  subscribeToDeviceEvents(runtime);
  runtime.sessionStore.subscribe((state, previousState) =>
    evictDeletedUsers(runtime.queryClient, state, previousState),
  );
}
