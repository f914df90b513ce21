import axios from 'axios';
import { Paths } from 'expo-file-system';
import { AppState, Platform } from 'react-native';
import { startNativeRuntime } from '../../src/adapters/nativeRuntime';
import { buildJob, buildUser } from '../builders';
import { serveJobs, signInUser } from '../createTestRuntime';
import { serveJobWrites } from '../fakeJobServer';
import { buildPage, createFakeServer } from '../fakeServer';
import { acceptPositions } from '../trackingFixtures';
import { findLocationTask, takeDueLocations } from './fakeLocation';
import { showDueNotifications } from './fakeNotifications';
import { fakeAppState, getNetworkState } from './fakeSystem';
import { isAppInForeground, phone, setAppState, startProcess } from './phoneState';

// A test imports this module before any adapter.
// jest-expo backs expo-file-system with the library's own in-memory file system.

jest.mock(
  '@react-native-async-storage/async-storage',
  () => jest.requireActual('./fakeSystem').fakeAsyncStorage,
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@react-native-community/netinfo', () => jest.requireActual('./fakeSystem').fakeNetInfo);
jest.mock('expo-background-task', () => jest.requireActual('./fakeLocation').fakeBackgroundTask);
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.0.0', extra: {} } }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-document-picker', () => jest.requireActual('./fakeImages').fakeDocumentPicker);
jest.mock('expo-image-manipulator', () => jest.requireActual('./fakeImages').fakeImageManipulator);
jest.mock('expo-image-picker', () => jest.requireActual('./fakeImages').fakeImagePicker);
jest.mock('expo-linking', () => jest.requireActual('./fakeSystem').fakeLinking);
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en', regionCode: 'ZA' }] }));
jest.mock('expo-location', () => jest.requireActual('./fakeLocation').fakeLocation);
jest.mock('expo-notifications', () => jest.requireActual('./fakeNotifications').fakeNotifications);
jest.mock('expo-secure-store', () => jest.requireActual('./fakeSystem').fakeSecureStore);
jest.mock('expo-sharing', () => jest.requireActual('./fakeSystem').fakeSharing);
jest.mock('expo-task-manager', () => jest.requireActual('./fakeLocation').fakeTaskManager);
jest.mock('react-native-blob-util', () => jest.requireActual('./fakeSystem').fakeBlobUtil);
jest.mock('react-native-maps', () => ({ __esModule: true, default: () => null }));
jest.mock('react-native-pdf', () => 'Pdf');

const STEP_MS = 1000;
const METRES_PER_DEGREE_OF_LATITUDE = 111_195;

/** Resolves once every promise that needs no timer has settled. */
export function flushPromises() {
  return new Promise(setImmediate);
}

function startRuntime(appState) {
  startProcess(appState);
  phone.runtimeCount += 1;
  phone.process.isHeadless = appState !== 'active';
  phone.process.runtime = startNativeRuntime();
}

/** The user unlocks the phone and opens the app. Resolves with its runtime. */
export async function openApp() {
  phone.isLocked = false;
  if (phone.process) setAppState('active');
  else startRuntime('active');
  phone.process.isHeadless = false;
  await phone.process.runtime.session.restoreSession();
  await flushPromises();
  return phone.process.runtime;
}

export async function lockPhone() {
  await flushPromises();
  phone.isLocked = true;
  setAppState('background');
}

export function killProcess() {
  const currentTimeMs = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(currentTimeMs);
  phone.process = null;
  if (!phone.canUpdatesSurviveKill) phone.hasBackgroundSession = false;
}

/** Registered tasks survive. Android drops the scheduled notifications that are overdue (ExpoSchedulingDelegate.kt). */
export function rebootPhone(downtimeMs) {
  killProcess();
  phone.hasBackgroundSession = false;
  jest.setSystemTime(Date.now() + downtimeMs);
  for (const [identifier, { dueTimeMs }] of phone.scheduledNotifications) {
    if (Platform.OS === 'android' && dueTimeMs < Date.now()) phone.scheduledNotifications.delete(identifier);
  }
}

/** Without `isReported`, the system raises no event, as when a weak signal stops or starts to carry data. */
export async function setOnline(isOnline, { isReported = true } = {}) {
  phone.isOnline = isOnline;
  if (isReported) phone.process?.networkListeners.forEach((listener) => listener(getNetworkState()));
  await flushPromises();
}

/** Starts a runtime when there is none, and destroys that runtime when its tasks have finished (TaskService.java). */
async function runTask({ name }, data) {
  if (!phone.process) startRuntime('background');
  const { process } = phone;

  process.runningTaskCount += 1;
  process.taskBodies
    .get(name)({ data })
    .then(() => {
      process.runningTaskCount -= 1;
    });
  await flushPromises();
  if (process.isHeadless && process.runningTaskCount === 0) killProcess();
}

/** The system decides when this happens, which on iOS can be the next night. */
export function runPeriodicTask() {
  return runTask([...phone.registeredTasks.values()].find(({ type }) => type === 'periodic'));
}

/** The vehicle moves south at `phone.coords.speed`. JavaScript timers fire only while the app is in the foreground. */
export async function advanceTime(durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
    if (isAppInForeground()) await jest.advanceTimersByTimeAsync(STEP_MS);
    else jest.setSystemTime(Date.now() + STEP_MS);
    phone.coords.latitude -= phone.coords.speed / METRES_PER_DEGREE_OF_LATITUDE;

    const task = findLocationTask();
    const locations = task ? takeDueLocations(task) : [];
    if (locations.length > 0) await runTask(task, { locations });
    await showDueNotifications();
  }
}

/** Opens the app as a driver with one job. `job` is the server's record, and `batches` collects its positions. */
export async function startJobOnPhone(status) {
  const { server } = phone;
  const user = buildUser({ id: 'driver-1' });
  const job = buildJob({ status });
  serveJobs(server, [job]);
  serveJobWrites(server, [job]);
  server.setData('GET /notifications', buildPage([]));
  const batches = acceptPositions(server, job, 'accepted');

  const runtime = await openApp();
  await signInUser(runtime, user);
  await flushPromises();
  return { batches, job, runtime, server, user };
}

export async function startLockedTrip() {
  const fixture = await startJobOnPhone('en_route_to_offload');
  await lockPhone();
  return fixture;
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  Object.defineProperties(AppState, Object.getOwnPropertyDescriptors(fakeAppState));
  Object.assign(phone, { server: createFakeServer(), requestCount: 0, runtimeCount: 0 });
  const offlineServer = createFakeServer();
  axios.defaults.adapter = (config) => {
    phone.requestCount += 1;
    return (phone.isOnline ? phone.server : offlineServer).handleRequest(config);
  };
});

afterEach(() => {
  jest.clearAllTimers();
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
});
