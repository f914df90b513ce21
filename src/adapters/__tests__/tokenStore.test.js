import * as SecureStore from 'expo-secure-store';
import { tokenStore } from '../tokenStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  deleteItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test.each([
  ['setToken', 'setItemAsync', ['token']],
  ['getToken', 'getItemAsync', []],
  ['removeToken', 'deleteItemAsync', []],
])(
  '%s calls %s for a keychain item that a locked phone can read',
  async (methodName, libraryMethodName, values) => {
    await tokenStore[methodName](...values);

    expect(jest.mocked(SecureStore)[libraryMethodName]).toHaveBeenCalledWith('sessionToken', ...values, {
      keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
    });
  },
);
