import { randomUUID } from 'node:crypto';
import { View } from 'react-native';
import VectorMap from '../src/components/map/vector/VectorMap';
import { PHOTO_FILE } from './builders';
import { createFakeLocationProvider } from './fakeLocationProvider';
import { createFakePushGateway } from './fakePushGateway';

/** What a phone keeps across restarts. Pass the same device to a second runtime to restart the app. */
export function createFakeDevice() {
  return {
    storedValues: new Map(),
    files: new Map(),
    token: null,
    endedTokens: [],
    documentDirectory: 'file:///documents/',
  };
}

function createFakeMonitor() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitChange: (value) => listeners.forEach((listener) => listener(value)),
  };
}

function createFakeFileStore(device) {
  const { files } = device;
  const findFileUri = async (relativePath) =>
    files.has(relativePath) ? device.documentDirectory + relativePath : null;

  return {
    findFileUri,
    saveFile: async (sourceUri, relativePath) => files.set(relativePath, sourceUri),
    downloadFile: jest.fn(({ url }, relativePath) => {
      files.set(relativePath, url);
      return findFileUri(relativePath);
    }),
    appendText: async (relativePath, text) => files.set(relativePath, (files.get(relativePath) ?? '') + text),
    readText: async (relativePath) => files.get(relativePath) ?? null,
    listFileNames: async (directory) =>
      [...files.keys()]
        .filter((path) => path.startsWith(`${directory}/`))
        .map((path) => path.slice(directory.length + 1)),
    getFileInfo: jest.fn(async () => ({ sizeBytes: PHOTO_FILE.sizeBytes, modifiedAtMs: Date.now() })),
    getFreeSpaceBytes: jest.fn(async () => 8_000_000_000),
    removeFile: async (relativePath) => files.delete(relativePath),
    async removeDirectory(directory) {
      for (const relativePath of files.keys()) {
        if (relativePath.startsWith(`${directory}/`)) files.delete(relativePath);
      }
    },
    getUploadPart: async ({ uri }) => uri,
    shareFile: jest.fn(async () => {}),
  };
}

export function createFakeAdapters(device) {
  const { storedValues } = device;
  const createAsyncMock = (result) => jest.fn(async () => result);

  return {
    apiUrl: 'https://api.test',
    appStateMonitor: { ...createFakeMonitor(), isForeground: () => true },
    createPushGateway: createFakePushGateway,
    // A test picks a date with `fireEvent(screen.getByLabelText(label), 'change', date)`.
    DateTimeInput: ({ label, ...props }) => <View aria-label={label} {...props} />,
    deviceInfo: {
      getAppVersion: () => '1.0.0',
      describeSystem: () => 'android 34',
      getCountry: () => 'ZA',
      listLanguages: () => ['en'],
    },
    fileStore: createFakeFileStore(device),
    generateId: randomUUID,
    haptics: { signalSuccess: jest.fn(), signalError: jest.fn() },
    isBasemapRequired: true,
    keyValueStore: {
      getItem: async (key) => storedValues.get(key) ?? null,
      setItem: async (key, value) => storedValues.set(key, value),
      removeItem: async (key) => storedValues.delete(key),
      getAllKeys: async () => [...storedValues.keys()],
    },
    linkOpener: {
      openMaps: createAsyncMock(),
      callPhone: createAsyncMock(),
      composeSms: createAsyncMock(),
      openUrl: createAsyncMock(),
      shareText: createAsyncMock(),
      openSettings: createAsyncMock(),
      openBatterySettings: createAsyncMock(),
    },
    locationProvider: createFakeLocationProvider(),
    MapView: VectorMap,
    mediaPicker: {
      pickFile: createAsyncMock(PHOTO_FILE),
      pickSpreadsheet: createAsyncMock({ ...PHOTO_FILE, name: 'list.xlsx' }),
      recoverPhoto: createAsyncMock(null),
    },
    networkMonitor: createFakeMonitor(),
    PdfView: ({ uri }) => <View testID="pdf-view" uri={uri} />,
    tokenStore: {
      getToken: async () => device.token,
      setToken: async (token) => Object.assign(device, { token }),
      removeToken: async () => Object.assign(device, { token: null }),
      getEndedTokens: async () => device.endedTokens,
      setEndedTokens: async (endedTokens) => Object.assign(device, { endedTokens }),
    },
  };
}
