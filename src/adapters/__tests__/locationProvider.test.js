import { Platform } from 'react-native';
import { phone, startProcess } from '../../../test/native/phoneState';
import '../../../test/native/simulatedPhone';
import { defineLocationTask, locationProvider } from '../locationProvider';

/** Returns the fixes that the task passes on for `body`. */
function runLocationTask(body) {
  defineLocationTask((fixes) => fixes);
  const [runTask] = phone.process.taskBodies.values();
  return runTask(body);
}

function convertCoords(fields) {
  return runLocationTask({
    data: { locations: [{ coords: { ...phone.coords, ...fields }, timestamp: 1000 }] },
  })[0];
}

beforeEach(() => startProcess('active'));

describe('the location task', () => {
  test('converts a speed of 25 m/s to 90 km/h', () => {
    expect(convertCoords()).toEqual({
      lat: -26.5,
      lng: 29.9,
      speedKmh: 90,
      heading: 180,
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

describe('access', () => {
  test.each([
    ['granted', { granted: true, android: { accuracy: 'fine' } }],
    ['approximate', { granted: true, android: { accuracy: 'coarse' } }],
    ['approximate', { granted: true, ios: { accuracy: 'reduced' } }],
    ['undetermined', { status: 'undetermined', canAskAgain: true }],
    ['denied', { status: 'denied', canAskAgain: true }],
    ['blocked', { status: 'denied', canAskAgain: false }],
  ])('is "%s" for the permission %j', async (expectedAccess, permission) => {
    phone.locationPermission = permission;

    expect(await locationProvider.getAccess()).toBe(expectedAccess);
  });

  test('is "servicesOff" when location is switched off on the phone', async () => {
    phone.hasLocationServices = false;

    expect(await locationProvider.getAccess()).toBe('servicesOff');
  });

  test.each(['undetermined', 'denied'])('is granted from "%s" by the system prompt', async (status) => {
    phone.locationPermission = { status, canAskAgain: true };

    await locationProvider.requestAccess(status);

    expect(await locationProvider.getAccess()).toBe('granted');
  });

  test.each([
    ['blocked', 'app'],
    ['approximate', 'app'],
    ['servicesOff', Platform.select({ android: 'android.settings.LOCATION_SOURCE_SETTINGS', ios: 'app' })],
  ])('is requested from "%s" on the settings page "%s"', async (access, expectedPage) => {
    await locationProvider.requestAccess(access);

    expect(phone.openedSettings).toEqual([expectedPage]);
  });
});

test('the current position is null without permission', async () => {
  phone.locationPermission = { granted: false };

  expect(await locationProvider.getCurrentPosition()).toBeNull();
});
