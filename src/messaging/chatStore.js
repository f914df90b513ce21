import { createStore } from 'zustand/vanilla';
import { logUnexpectedError } from '../utils/logging';

const STORAGE_KEY = 'session/chat';
const EMPTY_STATE = { drafts: {}, unsentReceipts: {} };

/** By job ID: the typed text in `drafts`, and the ID of the last message read in `unsentReceipts`. */
export function createChatStore(keyValueStore) {
  return createStore((set, get) => {
    /** An empty `value` removes the entry. */
    function saveEntry(field, jobId, value) {
      const entries = { ...get()[field], [jobId]: value };
      if (!value) delete entries[jobId];
      set({ [field]: entries });

      const { drafts, unsentReceipts } = get();
      keyValueStore
        .setItem(STORAGE_KEY, JSON.stringify({ drafts, unsentReceipts }))
        .catch(logUnexpectedError);
    }

    return {
      ...EMPTY_STATE,
      saveDraft: (jobId, text) => saveEntry('drafts', jobId, text),
      saveUnsentReceipt: (jobId, messageId) => saveEntry('unsentReceipts', jobId, messageId),

      async loadState() {
        set(JSON.parse(await keyValueStore.getItem(STORAGE_KEY)) ?? EMPTY_STATE);
      },

      async clearState() {
        set(EMPTY_STATE);
        await keyValueStore.removeItem(STORAGE_KEY);
      },
    };
  });
}
