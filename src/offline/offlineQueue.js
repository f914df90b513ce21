import { isJobDetailKey } from '../services/jobQueries';
import { createQueueSender } from './queueSender';
import { createQueueStorage } from './queueStorage';
import { createQueueStore } from './queueStore';
import { isRejectionOutdated } from './rejections';
import { isContinuationOf } from './sendOrder';

/** A session service and the one path of every driver write: persist, send, remove once acknowledged. */
export function createOfflineQueue(context) {
  const queueStore = createQueueStore(createQueueStorage(context));
  const { flushQueue, interruptSending } = createQueueSender({ ...context, queueStore });
  const { loadItems, unloadItems, addItem, updateItems, removeItems } = queueStore.getState();

  /**
   * Resolves with the item's ID once it is stored, without waiting for the network.
   * @param {{ kind: string, job: object, payload: object, sourceFile?: { uri: string, mime: string },
   *   at?: string, isUrgent?: boolean, dependsOnId?: string }} write
   */
  async function enqueueWrite({ job, sourceFile, at = context.serverClock.getTimestamp(), ...fields }) {
    const id = context.generateId();
    await addItem({ id, jobId: job.id, jobRef: job.ref, at, ...fields }, sourceFile);
    if (fields.isUrgent) interruptSending();
    flushQueue();
    return id;
  }

  async function retryItem(item) {
    await updateItems(({ id }) => id === item.id, { rejectionCode: null });
    await flushQueue();
  }

  /** Also discards the items that have no meaning without it. */
  async function discardItem(item) {
    await removeItems((other) => other.id === item.id || isContinuationOf(other, item));
    flushQueue();
  }

  function stopQueue() {
    unloadItems();
    interruptSending();
  }

  // Staff can add the missing proof too. Only a fetched job counts, because the cached one may predate a rejection.
  context.queryClient.getQueryCache().subscribe(({ query, action }) => {
    if (action?.type !== 'success' || action.manual || !isJobDetailKey(query.queryKey)) return;
    queueStore
      .getState()
      .items.filter((item) => isRejectionOutdated(item, action.data))
      .forEach(retryItem);
  });

  return {
    queueStore,
    enqueueWrite,
    retryItem,
    discardItem,
    flushQueue,
    start: (user) => loadItems(user.id),
    synchronize: flushQueue,
    poll: flushQueue,
    stop: stopQueue,
  };
}
