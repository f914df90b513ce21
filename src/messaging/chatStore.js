import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { logUnexpectedError } from '../utils/logging';

/** The stored value is the state itself, without the `{ state, version }` envelope of `createJSONStorage`. */
function createStateStorage(keyValueStore) {
  return {
    getItem: async (key) => ({ state: JSON.parse(await keyValueStore.getItem(key)) }),
    setItem: (key, { state }) => keyValueStore.setItem(key, JSON.stringify(state)).catch(logUnexpectedError),
    removeItem: (key) => keyValueStore.removeItem(key).catch(logUnexpectedError),
  };
}

/** An empty `value` removes the entry. */
function setEntry(entries, jobId, value) {
  const newEntries = { ...entries, [jobId]: value };
  if (!value) delete newEntries[jobId];
  return newEntries;
}

/** By job ID: the typed text in `drafts`, and the ID of the last message read in `unsentReceipts`. */
export function createChatStore(keyValueStore) {
  const createState = (set, get) => ({
    drafts: {},
    unsentReceipts: {},
    saveDraft: (jobId, text) => set({ drafts: setEntry(get().drafts, jobId, text) }),
    saveUnsentReceipt: (jobId, messageId) =>
      set({ unsentReceipts: setEntry(get().unsentReceipts, jobId, messageId) }),
  });
  return createStore(
    persist(createState, {
      name: 'session/chat',
      skipHydration: true,
      storage: createStateStorage(keyValueStore),
    }),
  );
}
