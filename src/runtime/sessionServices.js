import { createPhoneCheck } from '../diagnostics/phoneCheck';
import { createChatService } from '../messaging/chatService';
import { createNotificationInbox } from '../messaging/notificationInbox';
import { createNotificationService } from '../messaging/notificationService';
import { createPushRegistration } from '../messaging/pushRegistration';
import { createBasemapCache } from '../offline/cache/basemapCache';
import { createCachePersistence } from '../offline/cache/cachePersistence';
import { createDocumentSynchronizer } from '../offline/cache/documentSynchronizer';
import { createJobSynchronizer } from '../offline/cache/jobSynchronizer';
import { createCaptureRecovery } from '../offline/media/captureRecovery';
import { createExportFiles } from '../offline/media/exportFiles';
import { createMediaCache } from '../offline/media/mediaCache';
import { createMediaSynchronizer } from '../offline/media/mediaSynchronizer';
import { createItemSender } from '../offline/queue/kinds';
import { createOfflineQueue } from '../offline/queue/offlineQueue';
import { createBackgroundPoller } from '../session/backgroundPoller';
import { createProfileSynchronizer } from '../session/profileSynchronizer';
import { createPositionFeed } from '../tracking/positionFeed';
import { createPositionSubscription } from '../tracking/positionSubscription';
import { createTracker } from '../tracking/tracker';

/** The session controller starts these one after another. `tracker` reads the restored cache and the queue. */
export const START_ORDER = [
  'cachePersistence',
  'offlineQueue',
  'backgroundPoller',
  'tracker',
  'socketClient',
  'profileSynchronizer',
  'jobSynchronizer',
  'documentSynchronizer',
  'positionFeed',
  'basemapCache',
  'mediaCache',
  'exportFiles',
  'mediaSynchronizer',
  'chatService',
  'pushRegistration',
  'notificationInbox',
  'notificationService',
  'phoneCheck',
];

/** Each call names everything that its service depends on. */
export function createSessionServices(
  {
    apiUrl,
    appStateMonitor,
    deviceInfo,
    fileStore,
    generateId,
    isBasemapRequired,
    keyValueStore,
    locationProvider,
    mediaPicker,
  },
  {
    api,
    connectionStore,
    diagnosticLog,
    pushGateway,
    queryClient,
    serverClock,
    session,
    sessionStore,
    settingsStore,
    socket,
    toastStore,
    tokenRevoker,
  },
) {
  const cachePersistence = createCachePersistence({ keyValueStore, queryClient });
  const mediaCache = createMediaCache({ apiUrl, fileStore, session });
  const mediaSynchronizer = createMediaSynchronizer({ mediaCache, queryClient, sessionStore });
  const chatService = createChatService({
    api,
    appStateMonitor,
    keyValueStore,
    pushGateway,
    queryClient,
    sessionStore,
    socket,
  });
  const sendItem = createItemSender({
    api,
    appStateMonitor,
    connectionStore,
    fileStore,
    mediaCache,
    queryClient,
    socket,
  });
  const offlineQueue = createOfflineQueue({
    cachePersistence,
    connectionStore,
    fileStore,
    generateId,
    keyValueStore,
    queryClient,
    sendItem,
    serverClock,
    sessionStore,
    toastStore,
  });
  const documentSynchronizer = createDocumentSynchronizer({
    api,
    cachePersistence,
    mediaSynchronizer,
    queryClient,
    sessionStore,
  });
  const jobSynchronizer = createJobSynchronizer({
    api,
    cachePersistence,
    documentSynchronizer,
    queryClient,
    sessionStore,
  });
  const profileSynchronizer = createProfileSynchronizer({
    api,
    queryClient,
    session,
    sessionStore,
    settingsStore,
  });
  const backgroundPoller = createBackgroundPoller({
    appStateMonitor,
    cachePersistence,
    keyValueStore,
    session,
    sessionStore,
    tokenRevoker,
  });
  const tracker = createTracker({
    api,
    appStateMonitor,
    backgroundPoller,
    fileStore,
    generateId,
    keyValueStore,
    locationProvider,
    offlineQueue,
    pushGateway,
    queryClient,
    serverClock,
    session,
  });

  return {
    backgroundPoller,
    basemapCache: createBasemapCache({ api, isBasemapRequired, keyValueStore, queryClient, sessionStore }),
    cachePersistence,
    captureRecovery: createCaptureRecovery({ fileStore, keyValueStore, mediaPicker, sessionStore }),
    chatService,
    documentSynchronizer,
    exportFiles: createExportFiles({ fileStore, mediaCache }),
    jobSynchronizer,
    mediaCache,
    mediaSynchronizer,
    notificationInbox: createNotificationInbox({ api, keyValueStore, pushGateway, queryClient }),
    notificationService: createNotificationService({
      api,
      chatService,
      jobSynchronizer,
      keyValueStore,
      profileSynchronizer,
      pushGateway,
      queryClient,
      serverClock,
      sessionStore,
      socket,
    }),
    offlineQueue,
    phoneCheck: createPhoneCheck({
      deviceInfo,
      diagnosticLog,
      fileStore,
      offlineQueue,
      pushGateway,
      sessionStore,
      settingsStore,
      tracker,
    }),
    positionFeed: createPositionFeed({ queryClient }),
    positionSubscription: createPositionSubscription({ appStateMonitor, sessionStore, socket }),
    profileSynchronizer,
    pushRegistration: createPushRegistration({ api, appStateMonitor, pushGateway }),
    tracker,
  };
}
