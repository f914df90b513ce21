import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import { canPromptForLocation } from '../domain/locationSharing';
import { LIGHT_COLORS } from '../theme/palettes';

const TASK_NAME = 'haulnote-location';
// The longest interval in which a vehicle at 120 km/h stays within the sampling distance of 200 m.
const UPDATE_INTERVAL_MS = 6000;
// The first fix after this interval, the fifth on Android, delivers a batch: one task in 30 s.
const DEFERRAL_INTERVAL_MS = 27_000;
const KMH_PER_METRE_PER_SECOND = 3.6;

const UPDATE_OPTIONS = {
  accuracy: Location.Accuracy.High,
  activityType: Location.ActivityType.AutomotiveNavigation,
  // Android waits for both intervals and iOS ignores `timeInterval`, so the tracker does its own sampling.
  timeInterval: UPDATE_INTERVAL_MS,
  distanceInterval: 0,
  // Applies in the background only.
  deferredUpdatesInterval: DEFERRAL_INTERVAL_MS,
  // The native default is true, and iOS does not resume by itself after the vehicle has been parked.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
};

// iOS reports an unknown speed, heading or accuracy as -1.
function isKnown(measurement) {
  return measurement !== null && measurement >= 0;
}

function convertLocation({ coords, timestamp }) {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    speedKmh: isKnown(coords.speed) ? Math.round(coords.speed * KMH_PER_METRE_PER_SECOND) : null,
    // Android reports a heading of 0 at a standstill.
    heading: isKnown(coords.heading) && coords.speed > 0 ? Math.round(coords.heading) : null,
    accuracyM: isKnown(coords.accuracy) ? Math.round(coords.accuracy) : null,
    timestampMs: timestamp,
  };
}

/** Passes location updates to `handleFixes`. Call it at module scope: the system may mount no component. */
export function defineLocationTask(handleFixes) {
  TaskManager.defineTask(TASK_NAME, ({ data, error }) =>
    // iOS reports a temporary loss of the GPS signal as an error.
    handleFixes(error ? [] : data.locations.map(convertLocation)),
  );
}

export const locationProvider = {
  /** Resolves with `{ lat, lng }`, or with null without permission. It may never settle, and never prompts. */
  async getCurrentPosition() {
    const { granted } = await Location.getForegroundPermissionsAsync();
    if (!granted) return null;

    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    });
    return { lat: coords.latitude, lng: coords.longitude };
  },

  /** @returns {Promise<import('../domain/locationSharing').LocationAccess>} */
  async getAccess() {
    if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';

    const { granted, status, canAskAgain, android, ios } = await Location.getForegroundPermissionsAsync();
    if (granted) {
      return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'approximate' : 'granted';
    }
    if (status === 'undetermined') return 'undetermined';
    return canAskAgain ? 'denied' : 'blocked';
  },

  /** Shows the system prompt, or opens the page of the settings that changes `currentAccess`. */
  async requestAccess(currentAccess) {
    if (canPromptForLocation(currentAccess)) {
      // Updates that start in the foreground continue in the background with this permission alone.
      await Location.requestForegroundPermissionsAsync();
    } else if (currentAccess === 'servicesOff' && Platform.OS === 'android') {
      await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
    } else {
      await Linking.openSettings();
    }
  },

  /** Android rejects this in the background. `title` and `body` are the foreground service's notification. */
  async startUpdates({ title, body }) {
    await Location.startLocationUpdatesAsync(TASK_NAME, {
      ...UPDATE_OPTIONS,
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        notificationColor: LIGHT_COLORS.primaryDeep,
        killServiceOnDestroy: false,
      },
    });
  },

  async stopUpdates() {
    if (await TaskManager.isTaskRegisteredAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },
};
