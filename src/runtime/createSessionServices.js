import { createChatService } from '../messaging/chatService';
import { createNotificationInbox } from '../messaging/notificationInbox';
import { createNotificationService } from '../messaging/notificationService';
import { createPushRegistration } from '../messaging/pushRegistration';
import { createBasemapCache } from '../offline/basemapCache';
import { createCachePersistence } from '../offline/cachePersistence';
import { createCaptureRecovery } from '../offline/captureRecovery';
import { createDocumentSynchronizer } from '../offline/documentSynchronizer';
import { createExportFiles } from '../offline/exportFiles';
import { createJobSynchronizer } from '../offline/jobSynchronizer';
import { createMediaCache } from '../offline/mediaCache';
import { createMediaSynchronizer } from '../offline/mediaSynchronizer';
import { createOfflineQueue } from '../offline/offlineQueue';
import { createProfileSynchronizer } from '../stores/profileSynchronizer';
import { createPositionFeed } from '../tracking/positionFeed';
import { createTracker } from '../tracking/tracker';

/** The session services by name, in the order in which they start: the tracker reads the cache and the queue. */
export function createSessionServices(core) {
  const cachePersistence = createCachePersistence(core);
  const mediaCache = createMediaCache(core);
  const mediaSynchronizer = createMediaSynchronizer({ ...core, mediaCache });
  const offlineQueue = createOfflineQueue({ ...core, cachePersistence, mediaCache });
  const chatService = createChatService(core);

  return {
    cachePersistence,
    offlineQueue,
    tracker: createTracker({ ...core, offlineQueue }),
    socketClient: core.socketClient,
    profileSynchronizer: createProfileSynchronizer(core),
    jobSynchronizer: createJobSynchronizer({ ...core, cachePersistence }),
    documentSynchronizer: createDocumentSynchronizer({ ...core, cachePersistence, mediaSynchronizer }),
    positionFeed: createPositionFeed(core),
    basemapCache: createBasemapCache(core),
    captureRecovery: createCaptureRecovery(core),
    mediaCache,
    exportFiles: createExportFiles({ ...core, mediaCache }),
    mediaSynchronizer,
    chatService,
    pushRegistration: createPushRegistration(core),
    notificationInbox: createNotificationInbox(core),
    notificationService: createNotificationService({ ...core, chatService }),
  };
}
