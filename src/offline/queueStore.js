import { createStore } from 'zustand/vanilla';
import { logUnexpectedError } from '../utils/logging';

const EMPTY_STATE = { userId: null, items: [], activeItemId: null, activeProgress: 0, cancelledJobRefs: [] };

/** The signed-in user's queue, in order. Every change is written through to `queueStorage`. */
export function createQueueStore(queueStorage) {
  let lastSequenceNumber = 0;

  return createStore((set, get) => ({
    ...EMPTY_STATE,

    async loadItems(userId) {
      const items = await queueStorage.loadItems(userId);
      lastSequenceNumber = items.at(-1)?.sequenceNumber ?? 0;
      set({ ...EMPTY_STATE, userId, items });
    },

    /** The items stay in storage until their user signs in again. */
    unloadItems() {
      set(EMPTY_STATE);
    },

    /** An item appears only once it is stored. */
    async addItem(fields, sourceFile) {
      lastSequenceNumber += 1;
      const { userId } = get();
      const item = await queueStorage.insertItem(
        { ...fields, userId, sequenceNumber: lastSequenceNumber },
        sourceFile,
      );
      if (get().userId !== userId) return;
      set({
        items: [...get().items, item].sort((first, second) => first.sequenceNumber - second.sequenceNumber),
      });
    },

    // When an update or a removal cannot be stored, the item is only sent once more after a restart.
    async updateItems(isMatch, changes) {
      const updatedItems = get()
        .items.filter(isMatch)
        .map((item) => ({ ...item, ...changes }));
      if (updatedItems.length === 0) return;
      set({ items: get().items.map((item) => updatedItems.find(({ id }) => id === item.id) ?? item) });
      await Promise.all(updatedItems.map(queueStorage.saveItem)).catch(logUnexpectedError);
    },

    async removeItems(isMatch) {
      const removedItems = get().items.filter(isMatch);
      set({ items: get().items.filter((item) => !isMatch(item)) });
      await Promise.all(removedItems.map(queueStorage.deleteItem)).catch(logUnexpectedError);
    },
  }));
}
