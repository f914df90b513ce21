/** Anything may have been missed while the app was disconnected or in the background. */
export function subscribeToSynchronizationTriggers(core) {
  const { appStateMonitor, networkMonitor, socket, connectionStore, session } = core;

  socket.on('connect', session.synchronizeServices);
  appStateMonitor.subscribe((isForeground) => {
    if (isForeground) session.restoreSession().then(session.synchronizeServices);
  });
  networkMonitor.subscribe((isOnline) => {
    const hasReconnected = isOnline && !connectionStore.getState().isReportedOnline;
    connectionStore.getState().recordNetworkState(isOnline);
    if (hasReconnected) session.synchronizeServices();
  });
}
