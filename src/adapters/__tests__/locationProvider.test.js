import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import { defineLocationTask, locationProvider } from '../locationProvider';

jest.mock('expo-linking', () => ({ openSettings: jest.fn(), sendIntent: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn(), isTaskRegisteredAsync: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const COORDS = { latitude: -25.87, longitude: 29.23, speed: 25, heading: 140, accuracy: 6 };

/** Returns the fixes that the task passes on for `body`. */
function runLocationTask(body) {
  defineLocationTask((fixes) => fixes);
  const [, runTask] = TaskManager.defineTask.mock.lastCall;
  return runTask(body);
}

function convertCoords(fields) {
  return runLocationTask({ data: { locations: [{ coords: { ...COORDS, ...fields }, timestamp: 1000 }] } })[0];
}

async function getStartOptions() {
  await locationProvider.startUpdates({ title: 'Title', body: 'Body' });
  return Location.startLocationUpdatesAsync.mock.lastCall[1];
}

beforeEach(() => jest.clearAllMocks());

describe('the location task', () => {
  test('converts a speed of 25 m/s to 90 km/h', () => {
    expect(convertCoords()).toEqual({
      lat: -25.87,
      lng: 29.23,
      speedKmh: 90,
      heading: 140,
      accuracyM: 6,
      timestampMs: 1000,
    });
  });

  test.each([-1, null])('reports measurements of %s as null', (value) => {
    const fix = convertCoords({ speed: value, heading: value, accuracy: value });

    expect(fix).toMatchObject({ speedKmh: null, heading: null, accuracyM: null });
  });

  test('reports no heading at a standstill', () => {
    expect(convertCoords({ speed: 0, heading: 0 })).toMatchObject({ speedKmh: 0, heading: null });
  });

  test('passes on no fixes for an error', () => {
    expect(runLocationTask({ data: null, error: { code: 0 } })).toEqual([]);
  });
});

describe('updates', () => {
  test('start under the name of the defined task', async () => {
    defineLocationTask(jest.fn());
    await getStartOptions();

    expect(Location.startLocationUpdatesAsync.mock.lastCall[0]).toBe(TaskManager.defineTask.mock.lastCall[0]);
  });

  test('continue while the vehicle is parked', async () => {
    expect(await getStartOptions()).toMatchObject({
      timeInterval: 5000,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
    });
  });

  test('run in a foreground service that outlives the activity', async () => {
    expect((await getStartOptions()).foregroundService).toMatchObject({
      notificationTitle: 'Title',
      notificationBody: 'Body',
      killServiceOnDestroy: false,
    });
  });

  test.each([
    [1, true],
    [0, false],
  ])('are stopped %i times when the task is registered: %s', async (callCount, isRegistered) => {
    TaskManager.isTaskRegisteredAsync.mockResolvedValue(isRegistered);

    await locationProvider.stopUpdates();

    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(callCount);
  });
});

describe('access', () => {
  test.each([
    ['granted', { granted: true, android: { accuracy: 'fine' } }],
    ['approximate', { granted: true, android: { accuracy: 'coarse' } }],
    ['approximate', { granted: true, ios: { accuracy: 'reduced' } }],
    ['undetermined', { status: 'undetermined', canAskAgain: true }],
    ['denied', { status: 'denied', canAskAgain: true }],
    ['blocked', { status: 'denied', canAskAgain: false }],
  ])('is "%s" for the permission %j', async (expectedAccess, permission) => {
    Location.hasServicesEnabledAsync.mockResolvedValue(true);
    Location.getForegroundPermissionsAsync.mockResolvedValue(permission);

    expect(await locationProvider.getAccess()).toBe(expectedAccess);
  });

  test('is "servicesOff" when location is switched off on the phone', async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(false);

    expect(await locationProvider.getAccess()).toBe('servicesOff');
  });

  test.each([
    ['undetermined', Location.requestForegroundPermissionsAsync],
    ['denied', Location.requestForegroundPermissionsAsync],
    ['blocked', Linking.openSettings],
    ['approximate', Linking.openSettings],
    ['servicesOff', Platform.select({ android: Linking.sendIntent, ios: Linking.openSettings })],
  ])('is requested from "%s" in the way that can change it', async (access, expectedFunction) => {
    await locationProvider.requestAccess(access);

    expect(expectedFunction).toHaveBeenCalledTimes(1);
  });
});

test('the current position is null without permission', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await locationProvider.getCurrentPosition()).toBeNull();
});
