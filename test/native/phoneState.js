import { Platform } from 'react-native';

function buildInitialState() {
  return {
    // Hardware and settings.
    isOnline: true,
    isLocked: false,
    hasLocationServices: true,
    // Android restarts a foreground service in a new process. iOS does not resume the updates of an app that it has ended.
    canUpdatesSurviveKill: Platform.OS === 'android',
    locationPermission: { granted: true, status: 'granted' },
    firstFixDelayMs: 0,
    coords: { latitude: -26.5, longitude: 29.9, speed: 25, heading: 180, accuracy: 6 },
    hasCameraPermission: true,
    hasStoragePermission: true,
    notificationPermission: 'granted',
    isPromptAccepted: true,
    blockedChannelIds: [],

    // What the system keeps when the app's process ends.
    storedValues: new Map(),
    keychainItems: new Map(),
    registeredTasks: new Map(),
    receiverStartTimeMs: null,
    hasBackgroundSession: false,
    notificationChannels: new Map(),
    scheduledNotifications: new Map(),
    shownNotifications: new Map(),
    lastNotificationResponse: null,
    openPicker: null,

    // What a user or a test can observe.
    permissionRequestCount: 0,
    openedSettings: [],
    sharedUris: [],
    backupExcludedPaths: [],

    /** The app's JavaScript runtime with its native modules, or null. */
    process: null,
  };
}

/** The state behind every fake native module. It is reset before each test. */
export const phone = buildInitialState();

beforeEach(() => {
  Object.assign(phone, buildInitialState());
});

export function startProcess(appState) {
  phone.process = {
    appState,
    appStateListeners: new Set(),
    networkListeners: new Set(),
    taskBodies: new Map(),
    runningTaskCount: 0,
    notificationHandler: null,
    notificationResponseListeners: new Set(),
    isPickerOpen: false,
    pendingPickerResult: null,
    retainedBitmapCount: 0,
  };
}

export function setAppState(appState) {
  phone.process.appState = appState;
  for (const listener of [...phone.process.appStateListeners]) listener(appState);
}

export function isAppInForeground() {
  return phone.process?.appState === 'active';
}
