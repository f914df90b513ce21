import 'react-native-gesture-handler/jestSetup';
import { notifyManager } from '@tanstack/query-core';
import { act, configure } from '@testing-library/react-native';

// TanStack Query notifies components from a timer, which can fire between a test's own `act` calls.
notifyManager.setNotifyFunction((notify) => act(notify));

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

// FlashList renders nothing until it has measured its viewport.
jest.mock('@shopify/flash-list', () => ({ FlashList: jest.requireActual('react-native').FlatList }));
