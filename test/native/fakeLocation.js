import { Platform } from 'react-native';
import { isAppInForeground, phone } from './phoneState';

// The behaviour of LocationModule.kt, LocationTaskConsumer.kt and EXLocationTaskConsumer.m.

const IOS_FIX_INTERVAL_MS = 1000;

export function findLocationTask() {
  return [...phone.registeredTasks.values()].find(({ type }) => type === 'location');
}

function getFirstFixTimeMs() {
  phone.receiverStartTimeMs ??= Date.now();
  return phone.receiverStartTimeMs + phone.firstFixDelayMs;
}

function readLocation() {
  return { coords: { ...phone.coords }, timestamp: Date.now() };
}

function canDeliverFix({ options, lastFixTimeMs }) {
  const isAndroid = Platform.OS === 'android';
  const isParked = phone.coords.speed === 0;
  if (
    isParked &&
    (options.distanceInterval !== 0 || (!isAndroid && options.pausesUpdatesAutomatically !== false))
  ) {
    return false;
  }
  // The app has no permission for background location, only for updates that it has started in the foreground.
  if (!isAppInForeground() && !phone.hasBackgroundSession) return false;
  const intervalMs = isAndroid ? options.timeInterval : IOS_FIX_INTERVAL_MS;
  return Date.now() >= getFirstFixTimeMs() && Date.now() - lastFixTimeMs >= intervalMs;
}

/** The locations that the library passes to `task` at this moment. */
export function takeDueLocations(task) {
  if (!canDeliverFix(task)) return [];
  task.lastFixTimeMs = Date.now();
  task.deferredLocations.push(readLocation());

  // Android defers only after it has seen the activity pause, which a headless process never does.
  const isDeferring = phone.process && !phone.process.isHeadless && !isAppInForeground();
  if (isDeferring && Date.now() - task.lastReportTimeMs < task.options.deferredUpdatesInterval) return [];
  task.lastReportTimeMs = Date.now();
  return task.deferredLocations.splice(0);
}

export const fakeLocation = {
  Accuracy: { High: 4 },
  ActivityType: { AutomotiveNavigation: 2 },
  hasServicesEnabledAsync: async () => phone.hasLocationServices,
  getForegroundPermissionsAsync: async () => phone.locationPermission,

  async requestForegroundPermissionsAsync() {
    if (phone.locationPermission.canAskAgain && phone.isPromptAccepted) {
      phone.locationPermission = { granted: true, status: 'granted' };
    }
    return phone.locationPermission;
  },

  async getCurrentPositionAsync() {
    const delayMs = getFirstFixTimeMs() - Date.now();
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    return readLocation();
  },

  async startLocationUpdatesAsync(name, options) {
    const isAndroid = Platform.OS === 'android';
    if (isAndroid && !isAppInForeground()) {
      throw new Error('A foreground service cannot start in the background');
    }
    phone.registeredTasks.set(name, {
      name,
      type: 'location',
      options,
      deferredLocations: [],
      lastFixTimeMs: Date.now(),
      lastReportTimeMs: Date.now(),
    });
    phone.receiverStartTimeMs ??= Date.now();
    phone.hasBackgroundSession = isAndroid ? Boolean(options.foregroundService) : isAppInForeground();
  },

  async stopLocationUpdatesAsync(name) {
    if (!phone.registeredTasks.delete(name)) throw new Error(`Task "${name}" is not registered`);
    phone.hasBackgroundSession = false;
  },
};

export const fakeTaskManager = {
  defineTask: (name, body) => phone.process.taskBodies.set(name, body),
  isTaskRegisteredAsync: async (name) => phone.registeredTasks.has(name),
};

export const fakeBackgroundTask = {
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: async (name, options) =>
    phone.registeredTasks.set(name, { name, type: 'periodic', options }),
};
