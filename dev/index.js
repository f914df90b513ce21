import { registerRootComponent } from 'expo';
import { Profiler } from 'react';
import App from '../App';
import { appStateMonitor } from '../src/adapters/appStateMonitor';
import { deviceInfo } from '../src/adapters/deviceInfo';
import { generateId } from '../src/adapters/generateId';
import { haptics } from '../src/adapters/haptics';
import { keyValueStore } from '../src/adapters/keyValueStore';
import VectorMap from '../src/components/map/vector/VectorMap';
import { createRuntime } from '../src/runtime/createRuntime';
import DateTimeInput from './adapters/DateTimeInput';
import { fileStore } from './adapters/fileStore';
import { linkOpener } from './adapters/linkOpener';
import { createBrowserLocationProvider } from './adapters/locationProvider';
import { mediaPicker } from './adapters/mediaPicker';
import { networkMonitor } from './adapters/networkMonitor';
import PdfView from './adapters/PdfView';
import { createPushGateway } from './adapters/pushGateway';
import { createSimulatedLocationProvider } from './adapters/simulatedLocationProvider';
import { tokenStore } from './adapters/tokenStore';
import { mountDeveloperPanel } from './panel/mountDeveloperPanel';
import './preview.css';
import { previewConfig } from './previewConfig';

const handleFixes = (fixes) => runtime.tracker.handleFixes(fixes);
const locationProvider = previewConfig.toolsUrl
  ? createSimulatedLocationProvider(handleFixes, () => runtime)
  : createBrowserLocationProvider(handleFixes);

const runtime = createRuntime({
  apiUrl: previewConfig.apiUrl,
  appStateMonitor,
  createPushGateway,
  DateTimeInput,
  deviceInfo,
  fileStore,
  generateId,
  haptics,
  isBasemapRequired: true,
  keyValueStore,
  linkOpener,
  locationProvider,
  MapView: VectorMap,
  mediaPicker,
  networkMonitor,
  PdfView,
  tokenStore,
});

// The app benchmarks define `window.reactProfile`.
function recordCommit(id, phase, durationMs) {
  window.reactProfile?.commitDurationsMs.push(durationMs);
}

function PreviewApp() {
  return (
    <Profiler id="app" onRender={recordCommit}>
      <App runtime={runtime} />
    </Profiler>
  );
}

// The data benchmarks run the background tasks themselves, also with no component mounted.
window.backgroundTasks = {
  runLocationTask: handleFixes,
  runPeriodicTask: runtime.backgroundPoller.runPeriodicTask,
};
// The screenshots change the language of an open screen.
window.settingsStore = runtime.settingsStore;
if (!window.isHeadlessLaunch) registerRootComponent(PreviewApp);
if (previewConfig.toolsUrl) mountDeveloperPanel(runtime);
