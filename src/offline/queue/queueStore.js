import { createStore } from 'zustand/vanilla';
import { logUnexpectedError } from '../../utils/logging';

const UNLOADED_STATE = {
  isLoaded: false,
  items: [],
  activeItemId: null,
  activeProgress: 0,
  // The references of the jobs that the user has yet to see each notice about. The names are also storage keys.
  jobRefsByNotice: { cancellations: [], manualDeliveries: [], handIns: [] },
};

function compareBySequence(first, second) {
  return first.sequenceNumber - second.sequenceNumber;
}

/** The signed-in user's queue, in order. Every change is written through to `queueStorage`. */
export function createQueueStore(queueStorage) {
  let lastSequenceNumber = 0;

  return createStore((set, get) => ({
    ...UNLOADED_STATE,
    userId: null,

    async loadItems(userId) {
      const items = (await queueStorage.loadItems(userId)).sort(compareBySequence);
      const jobRefsByNotice = {};
      for (const noticeName of Object.keys(UNLOADED_STATE.jobRefsByNotice)) {
        jobRefsByNotice[noticeName] =
          (await queueStorage.loadNoticeRefs(userId, noticeName).catch(logUnexpectedError)) ?? [];
      }
      lastSequenceNumber = items.at(-1)?.sequenceNumber ?? 0;
      set({ isLoaded: true, userId, items, jobRefsByNotice });
    },

    /**
     * The items stay in storage until their user signs in again. `userId` stays too, because a 401 can end the
     * session between a tap on Save and `addItem`.
     */
    unloadItems() {
      set(UNLOADED_STATE);
    },

    /** An item appears only once it is stored. */
    async addItem(fields, sourceFile) {
      lastSequenceNumber += 1;
      const { userId } = get();
      const item = await queueStorage.insertItem(
        { ...fields, userId, sequenceNumber: fields.sequenceNumber ?? lastSequenceNumber },
        sourceFile,
      );
      if (!get().isLoaded || get().userId !== userId) return;
      set({ items: [...get().items, item].sort(compareBySequence) });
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

    async setNoticeRefs(noticeName, jobRefs) {
      set({ jobRefsByNotice: { ...get().jobRefsByNotice, [noticeName]: jobRefs } });
      await queueStorage.saveNoticeRefs(get().userId, noticeName, jobRefs).catch(logUnexpectedError);
    },

    addNotice(noticeName, jobRef) {
      return get().setNoticeRefs(noticeName, [...new Set([...get().jobRefsByNotice[noticeName], jobRef])]);
    },
  }));
}
