import { createRuntime } from '../runtime/createRuntime';
import { logUnexpectedError } from '../utils/logging';
import { getApiUrl } from './apiUrl';
import { appStateMonitor } from './appStateMonitor';
import { schedulePeriodicTask } from './backgroundTask';
import { excludeFilesFromBackup } from './backupExclusion';
import DateTimeInput from './DateTimeInput';
import { deviceInfo } from './deviceInfo';
import { fileStore } from './fileStore';
import { generateId } from './generateId';
import { haptics } from './haptics';
import { keyValueStore } from './keyValueStore';
import { linkOpener } from './linkOpener';
import { defineLocationTask, locationProvider } from './locationProvider';
import { selectMapAdapter } from './mapView';
import { mediaPicker } from './mediaPicker';
import { createNetworkMonitor } from './networkMonitor';
import PdfView from './PdfView';
import { createPushGateway } from './pushGateway';
import { applyAppearanceSetting } from './systemAppearance';
import { tokenStore } from './tokenStore';
import { logUncaughtErrors } from './uncaughtErrors';

/** Builds the runtime on the native adapters. Call it at module scope: a background task mounts no component. */
export function startNativeRuntime() {
  const apiUrl = getApiUrl();
  const runtime = createRuntime({
    apiUrl,
    appStateMonitor,
    createPushGateway,
    DateTimeInput,
    deviceInfo,
    fileStore,
    generateId,
    haptics,
    keyValueStore,
    linkOpener,
    locationProvider,
    ...selectMapAdapter(),
    mediaPicker,
    networkMonitor: createNetworkMonitor(apiUrl),
    PdfView,
    tokenStore,
  });

  logUncaughtErrors(runtime.diagnosticLog);
  defineLocationTask(runtime.tracker.handleFixes);
  schedulePeriodicTask(runtime.backgroundPoller.runPeriodicTask).catch(logUnexpectedError);
  excludeFilesFromBackup().catch(logUnexpectedError);
  applyAppearanceSetting(runtime.settingsStore);
  return runtime;
}
