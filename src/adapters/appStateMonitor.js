import { AppState } from 'react-native';

export const appStateMonitor = {
  isForeground: () => AppState.currentState === 'active',

  /** Calls `listener(isForeground)` on each change. Returns a function that unsubscribes. */
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
    return () => subscription.remove();
  },
};
