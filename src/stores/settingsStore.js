import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

/** The phone's own settings, which outlive a session. `appearance` is 'system', 'light' or 'dark'. */
export function createSettingsStore(keyValueStore) {
  return createStore(
    persist(() => ({ appearance: 'system', clockOffsetMs: 0 }), {
      name: 'settings',
      version: 1,
      storage: createJSONStorage(() => keyValueStore),
    }),
  );
}
