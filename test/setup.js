import 'react-native-gesture-handler/jestSetup';
import { notifyManager, timeoutManager } from '@tanstack/query-core';
import { act, configure } from '@testing-library/react-native';

// TanStack Query notifies components from a timer, which can fire between a test's own `act` calls.
notifyManager.setNotifyFunction((notify) => act(notify));

// Its retry delay and its persister's throttle cannot be cancelled, and would keep Jest's worker alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timeoutId) => clearTimeout(timeoutId),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: (intervalId) => clearInterval(intervalId),
});

// These library components update themselves from private timers, which no test can wrap in `act`.
const SELF_UPDATING_COMPONENT_NAMES = ['BottomTabView', 'VirtualizedList'];
const logError = console.error;
console.error = (format, ...values) => {
  const isActWarning = String(format).includes('was not wrapped in act');
  if (!isActWarning || !SELF_UPDATING_COMPONENT_NAMES.includes(values[0])) logError(format, ...values);
};

configure({ asyncUtilTimeout: 15_000 });

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({ useFonts: () => [true], isLoaded: () => true }));
jest.mock('socket.io-client', () => ({ io: jest.requireActual('./fakeSocket').createFakeSocket }));

// React Native's StatusBar keeps a `setImmediate` handle from one test to the next. Passing a fake one to the real
// `clearImmediate` corrupts Node's count of immediates, after which the process hangs.
jest.mock('expo-status-bar', () => ({ StatusBar: () => null }));

// FlashList renders nothing until it has measured its viewport.
jest.mock('@shopify/flash-list', () => ({ FlashList: jest.requireActual('react-native').FlatList }));
