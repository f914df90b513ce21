import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

/**
 * A store under `storageKey`, which `store.persist.rehydrate()` loads. `setState` resolves once the state is
 * written. When the phone's storage is full, the state stays in memory.
 */
export function createPersistedStore(keyValueStore, storageKey, initialState, version = 0) {
  const storage = {
    ...keyValueStore,
    // Not `logUnexpectedError`, because the diagnostic log is such a store.
    setItem: (key, value) => keyValueStore.setItem(key, value).catch(console.warn),
  };
  return createStore(
    persist(() => initialState, {
      name: storageKey,
      version,
      skipHydration: true,
      storage: createJSONStorage(() => storage),
    }),
  );
}

export function resetPersistedStore(store) {
  store.setState(store.getInitialState());
  store.persist.clearStorage();
}
