import { registerRootComponent } from 'expo';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import App from './App';
import { getApiUrl } from './src/adapters/apiUrl';
import { appStateMonitor } from './src/adapters/appStateMonitor';
import { schedulePeriodicTask } from './src/adapters/backgroundTask';
import { excludeFilesFromBackup } from './src/adapters/backupExclusion';
import DateTimeInput from './src/adapters/DateTimeInput';
import { deviceInfo } from './src/adapters/deviceInfo';
import { fileStore } from './src/adapters/fileStore';
import { generateId } from './src/adapters/generateId';
import { haptics } from './src/adapters/haptics';
import { keyValueStore } from './src/adapters/keyValueStore';
import { linkOpener } from './src/adapters/linkOpener';
import { defineLocationTask, locationProvider } from './src/adapters/locationProvider';
import { selectMapAdapter } from './src/adapters/mapView';
import { mediaPicker } from './src/adapters/mediaPicker';
import { createNetworkMonitor } from './src/adapters/networkMonitor';
import PdfView from './src/adapters/PdfView';
import { createPushGateway } from './src/adapters/pushGateway';
import { applyAppearanceSetting } from './src/adapters/systemAppearance';
import { tokenStore } from './src/adapters/tokenStore';
import { createRuntime } from './src/runtime/createRuntime';
import { logUnexpectedError } from './src/utils/logging';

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

defineLocationTask(runtime.tracker.handleFixes);
schedulePeriodicTask(async () => {
  await runtime.session.restoreSession();
  await runtime.session.synchronizeServices();
}).catch(logUnexpectedError);
excludeFilesFromBackup().catch(logUnexpectedError);
applyAppearanceSetting(runtime.settingsStore);

preventAutoHideAsync();
registerRootComponent(() => <App runtime={runtime} onReady={hideAsync} />);
