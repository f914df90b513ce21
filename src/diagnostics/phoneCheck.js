import { createStore } from 'zustand/vanilla';
import { EXPORT_DIRECTORY } from '../offline/media/exportFiles';
import { formatReport } from './reportText';

const REPORT_PATH = `${EXPORT_DIRECTORY}/haulnote-phone-report.txt`;

/** A session service that reads the phone's state for the Phone check screen, and logs changes of its permissions. */
export function createPhoneCheck({
  deviceInfo,
  diagnosticLog,
  fileStore,
  offlineQueue,
  pushGateway,
  sessionStore,
  settingsStore,
  tracker,
}) {
  // Both are null until read.
  const store = createStore(() => ({ hasNotificationPermission: null, freeSpaceBytes: null }));

  async function readDeviceState() {
    store.setState({ freeSpaceBytes: await fileStore.getFreeSpaceBytes() });
    const hasNotificationPermission = await pushGateway.hasPermission();
    store.setState({ hasNotificationPermission });
    diagnosticLog.recordPermission('notifications', hasNotificationPermission ? 'granted' : 'denied');
  }

  async function collectFacts() {
    await diagnosticLog.waitUntilWritten();
    const { entries, lastContactTimeMs } = diagnosticLog.store.getState();
    const { access, activeJobs, position, unsentPositionCount } = tracker.trackingStore.getState();
    return {
      ...store.getState(),
      appVersion: deviceInfo.getAppVersion(),
      system: deviceInfo.describeSystem(),
      role: sessionStore.getState().user?.role,
      clockOffsetMs: settingsStore.getState().clockOffsetMs,
      access,
      activeJobCount: activeJobs.length,
      lastFixAt: position?.at,
      unsentPositionCount,
      queueItems: offlineQueue.queueStore.getState().items,
      lastContactTimeMs,
      entries,
    };
  }

  async function shareReport() {
    const text = formatReport(await collectFacts());
    await fileStore.removeFile(REPORT_PATH);
    await fileStore.appendText(REPORT_PATH, text);
    await fileStore.shareFile({ uri: await fileStore.findFileUri(REPORT_PATH), mime: 'text/plain' });
  }

  tracker.trackingStore.subscribe(({ access }, previousState) => {
    if (access !== previousState.access) diagnosticLog.recordPermission('location', access);
  });

  return { store, shareReport, synchronize: readDeviceState };
}
