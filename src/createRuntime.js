<<<<<<< Updated upstream
import { createCore } from './runtime/createCore';
import { createSessionServices } from './runtime/createSessionServices';
import { subscribeToSynchronizationTriggers } from './runtime/synchronizationTriggers';
=======
import { createBasemapCache } from './offline/basemapCache';
import { createChatService } from './messaging/chatService';
import { createNotificationInbox } from './messaging/notificationInbox';
import { createNotificationService } from './messaging/notificationService';
import { createPushRegistration } from './messaging/pushRegistration';
import { createCachePersistence } from './offline/cachePersistence';
import { createCaptureRecovery } from './offline/captureRecovery';
import { createDocumentSynchronizer } from './offline/documentSynchronizer';
import { createExportFiles } from './offline/exportFiles';
import { createJobSynchronizer } from './offline/jobSynchronizer';
import { createMediaCache } from './offline/mediaCache';
import { createMediaSynchronizer } from './offline/mediaSynchronizer';
import { createOfflineQueue } from './offline/offlineQueue';
import { createQueryClient } from './offline/queryClient';
import { createServerClock } from './offline/serverClock';
import { createApi } from './services/createApi';
import { createHttpClient } from './services/httpClient';
import { createSocketClient } from './services/socketClient';
import { createConnectionStore } from './stores/connectionStore';
import { createProfileSynchronizer } from './stores/profileSynchronizer';
import { createSessionController } from './stores/sessionController';
import { createSessionStore } from './stores/sessionStore';
import { createSettingsStore } from './stores/settingsStore';
import { createToastStore } from './stores/toastStore';
import { createPositionFeed } from './tracking/positionFeed';
import { createTracker } from './tracking/tracker';

/** The adapters, stores and clients that session services are built from. */
function createCore(adapters) {
  const { apiUrl, keyValueStore, tokenStore } = adapters;
  const connectionStore = createConnectionStore();
  const sessionStore = createSessionStore();
  const settingsStore = createSettingsStore(adapters);
  const serverClock = createServerClock(settingsStore);
  const session = createSessionController({ sessionStore, keyValueStore, tokenStore });
  const socketClient = createSocketClient({ apiUrl, sessionStore, onUnauthorized: session.expireToken });
  const httpClient = createHttpClient({
    apiUrl,
    getToken: session.getToken,
    onUnauthorized: session.expireToken,
    onUnreachable: connectionStore.getState().recordRequestFailure,
    onApiResponse(response) {
      connectionStore.getState().recordApiResponse();
      serverClock.recordServerDate(response.headers.date);
    },
  });

  return {
    ...adapters,
    connectionStore,
    sessionStore,
    settingsStore,
    toastStore: createToastStore(),
    serverClock,
    session,
    httpClient,
    api: createApi(httpClient),
    queryClient: createQueryClient(connectionStore),
    socketClient,
    socket: socketClient.socket,
    pushGateway: adapters.createPushGateway(socketClient.socket),
  };
}

/** Anything may have been missed while the app was disconnected or in the background. */
function synchronizeOnReturn({ appStateMonitor, networkMonitor, socket, connectionStore, session }) {
  socket.on('connect', session.synchronizeServices);
  appStateMonitor.subscribe((isForeground) => {
    if (isForeground) session.synchronizeServices();
  });
  networkMonitor.subscribe((isOnline) => {
    const hasReconnected = isOnline && !connectionStore.getState().isReportedOnline;
    connectionStore.getState().recordNetworkState(isOnline);
    if (hasReconnected) session.synchronizeServices();
  });
}
>>>>>>> Stashed changes

/** Composition root. It uses no React, because a background task runs with no component mounted. */
export function createRuntime(adapters) {
  const core = createCore(adapters);
<<<<<<< Updated upstream
  const sessionServices = createSessionServices(core);
  core.session.addServices(Object.values(sessionServices));
  subscribeToSynchronizationTriggers(core);
  return { ...core, ...sessionServices };
=======
  const basemapCache = createBasemapCache(core);
  const cachePersistence = createCachePersistence(core);
  const captureRecovery = createCaptureRecovery(core);
  const mediaCache = createMediaCache(core);
  const mediaSynchronizer = createMediaSynchronizer({ ...core, mediaCache });
  const exportFiles = createExportFiles({ ...core, mediaCache });
  const offlineQueue = createOfflineQueue({ ...core, cachePersistence, mediaCache });
  const positionFeed = createPositionFeed(core);
  const tracker = createTracker({ ...core, offlineQueue });
  const chatService = createChatService(core);
  const notificationInbox = createNotificationInbox(core);
  const notificationService = createNotificationService({ ...core, chatService });

  core.session.addServices([
    cachePersistence,
    offlineQueue,
    tracker,
    core.socketClient,
    createProfileSynchronizer(core),
    createJobSynchronizer(core),
    createDocumentSynchronizer({ ...core, cachePersistence, mediaSynchronizer }),
    positionFeed,
    basemapCache,
    captureRecovery,
    mediaCache,
    exportFiles,
    mediaSynchronizer,
    chatService,
    createPushRegistration(core),
    notificationInbox,
    notificationService,
  ]);
  synchronizeOnReturn(core);

  return {
    ...core,
    basemapCache,
    captureRecovery,
    exportFiles,
    chatService,
    mediaCache,
    mediaSynchronizer,
    notificationInbox,
    notificationService,
    offlineQueue,
    positionFeed,
    tracker,
  };
>>>>>>> Stashed changes
}
