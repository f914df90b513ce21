import { Platform } from 'react-native';
import { phone } from './phoneState';

const AFTER_FIRST_UNLOCK = 'afterFirstUnlockThisDeviceOnly';

export const fakeAppState = {
  get currentState() {
    return phone.process?.appState;
  },

  addEventListener(eventName, listener) {
    const listeners = phone.process?.appStateListeners.add(listener);
    return { remove: () => listeners?.delete(listener) };
  },
};

export const fakeAsyncStorage = {
  getItem: async (key) => phone.storedValues.get(key) ?? null,
  setItem: async (key, value) => phone.storedValues.set(key, value),
  removeItem: async (key) => phone.storedValues.delete(key),
  getAllKeys: async () => [...phone.storedValues.keys()],
};

export const fakeSecureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: AFTER_FIRST_UNLOCK,
  setItemAsync: async (key, value, options) => phone.keychainItems.set(key, { value, ...options }),
  deleteItemAsync: async (key) => phone.keychainItems.delete(key),

  async getItemAsync(key) {
    const item = phone.keychainItems.get(key);
    if (item && Platform.OS === 'ios' && phone.isLocked && item.keychainAccessible !== AFTER_FIRST_UNLOCK) {
      throw new Error('User interaction is not allowed');
    }
    return item?.value ?? null;
  },
};

export function getNetworkState() {
  return { isConnected: phone.isOnline, isInternetReachable: phone.isOnline };
}

export const fakeNetInfo = {
  configure() {},

  addEventListener(listener) {
    const listeners = phone.process.networkListeners.add(listener);
    Promise.resolve(getNetworkState()).then(listener);
    return () => listeners.delete(listener);
  },
};

export const fakeLinking = {
  openSettings: async () => phone.openedSettings.push('app'),

  async sendIntent(action) {
    if (Platform.OS !== 'android') throw new Error('Linking.sendIntent is not available on ios');
    phone.openedSettings.push(action);
  },
};

export const fakeSharing = { shareAsync: async (uri) => phone.sharedUris.push(uri) };

export const fakeBlobUtil = {
  fs: { dirs: { DocumentDir: '/container/Documents' } },
  ios: { excludeFromBackupKey: async (path) => phone.backupExcludedPaths.push(path) },
};
