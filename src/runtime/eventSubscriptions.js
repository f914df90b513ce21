import { storeMessage } from '../queries/messages';

function subscribeToServerEvents({
  chatService,
  documentSynchronizer,
  jobSynchronizer,
  notificationService,
  positionFeed,
  positionSubscription,
  pushGateway,
  queryClient,
  session,
  socket,
}) {
  // The server does not replay the events that a disconnected socket has missed.
  socket.on('connect', session.synchronizeServices);
  socket.on('connect', documentSynchronizer.removeInactiveLists);
  socket.on('connect', chatService.resumeAfterConnect);
  socket.on('connect', positionSubscription.resumeAfterConnect);

  socket.on('job:updated', jobSynchronizer.handleJobUpdate);
  // A driver gains and loses a job's documents together with the job.
  socket.on('job:updated', documentSynchronizer.prefetchOfflineDocuments);
  socket.on('job:updated', positionFeed.scheduleVehicleRefresh);
  socket.on('positions:updated', positionFeed.storeUpdates);
  socket.on('documents:updated', documentSynchronizer.handleDocumentsUpdate);
  socket.on('message:new', (message) => storeMessage(queryClient, message));
  socket.on('message:read', chatService.handleReadReceipt);
  socket.on('thread:updated', chatService.handleThreadUpdate);
  pushGateway.onNotification(notificationService.handleNotification);
}

/** Any server event may have been missed while the app was offline or in the background. */
function subscribeToDeviceEvents({ appStateMonitor, connectionStore, networkMonitor, session }) {
  appStateMonitor.subscribe((isForeground) => {
    if (isForeground) session.restoreSession().then(session.synchronizeServices);
  });
  networkMonitor.subscribe((isOnline) => {
    const hasReconnected = isOnline && !connectionStore.getState().isReportedOnline;
    connectionStore.getState().recordNetworkState(isOnline);
    if (hasReconnected) session.synchronizeServices();
  });
}

export function subscribeToEvents(runtime) {
  subscribeToServerEvents(runtime);
  subscribeToDeviceEvents(runtime);
}
