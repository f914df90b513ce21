import 'react-native-gesture-handler/jestSetup';
import { notifyManager } from '@tanstack/query-core';
import { act, configure } from '@testing-library/react-native';

// TanStack Query notifies components from a timer, which can fire between a test's own `act` calls.
notifyManager.setNotifyFunction((notify) => act(notify));

// The queue, the connection monitor and some libraries update components from real timers, which no test can wrap
// in `act`. Tests wait for those updates with `findBy` and `waitFor`.
const logError = console.error;
console.error = (format, ...values) => {
  if (!String(format).includes('was not wrapped in act')) logError(format, ...values);
};

configure({ asyncUtilTimeout: 15_000 });

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({ useFonts: () => [true], isLoaded: () => true }));
jest.mock('socket.io-client', () => ({ io: jest.requireActual('./fakeSocket').createFakeSocket }));

// FlashList renders nothing until it has measured its viewport.
jest.mock('@shopify/flash-list', () => ({ FlashList: jest.requireActual('react-native').FlatList }));
