import { isJobDetailKey } from '../../queries/jobs';
import { serializeRuns } from '../../utils/promises';
import { createQueueSender } from './queueSender';
import { createQueueStorage } from './queueStorage';
import { createQueueStore } from './queueStore';
import { createRejectionHandler, isRejectionOutdated } from './rejections';
import { isContinuationOf } from './sendOrder';

/** A correction has its own ID, because the server may already have stored the first one. */
function inheritCapture(item, { sequenceNumber, transporterId, at, unverifiedOffsetMs, payload }) {
  const capture = { sequenceNumber, transporterId, at, unverifiedOffsetMs };
  return { ...item, ...capture, payload: { ...item.payload, lat: payload.lat, lng: payload.lng } };
}

/** A session service and the one path of every driver write: persist, send, remove once acknowledged. */
export function createOfflineQueue({
  cachePersistence,
  connectionStore,
  fileStore,
  generateId,
  keyValueStore,
  queryClient,
  sendItem,
  serverClock,
  sessionStore,
  toastStore,
}) {
  const queueStore = createQueueStore(createQueueStorage({ fileStore, keyValueStore }));
  const handleRejection = createRejectionHandler({ cachePersistence, queryClient, queueStore, toastStore });
  const { flushQueue, interruptSending } = createQueueSender({
    cachePersistence,
    connectionStore,
    handleRejection,
    queueStore,
    sendItem,
    serverClock,
  });
  const { loadItems, unloadItems, addItem, updateItems, removeItems } = queueStore.getState();

  // Each write and each synchronisation repeats a load that failed at start.
  const loadQueue = serializeRuns(async () => {
    const { user } = sessionStore.getState();
    if (user && !queueStore.getState().isLoaded) await loadItems(user.id);
  });

  /**
   * Resolves with the item's ID once it is stored, without waiting for the network.
   * @param {{ kind: string, job: object, payload: object, sourceFile?: { uri: string, mime: string },
   *   deviceTimeMs?: number, isUrgent?: boolean, dependsOnId?: string, correctedItemId?: string }} write
   *   The write takes the position of `correctedItemId`, which is discarded if it is still queued.
   */
  async function enqueueWrite({ job, sourceFile, correctedItemId, deviceTimeMs = Date.now(), ...fields }) {
    if (!queueStore.getState().isLoaded) await loadQueue();
    const id = generateId();
    const correctedItem = queueStore.getState().items.find((item) => item.id === correctedItemId);
    const item = {
      id,
      jobId: job.id,
      jobRef: job.ref,
      transporterId: job.transporterId,
      ...serverClock.recordCaptureTime(deviceTimeMs),
      ...fields,
    };
    await addItem(correctedItem ? inheritCapture(item, correctedItem) : item, sourceFile);
    if (correctedItem) await discardItem(correctedItem);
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
    const { items, activeItemId } = queueStore.getState();
    // A retry may have delivered it while the user was confirming.
    if (!items.some(({ id }) => id === item.id)) return;

    if (item.id === activeItemId) interruptSending();
    await removeItems((other) => other.id === item.id || isContinuationOf(other, item));
    flushQueue();
  }

  function startQueue() {
    unloadItems();
    return loadQueue();
  }

  async function synchronizeQueue() {
    await loadQueue();
    await flushQueue();
  }

  function stopQueue() {
    unloadItems();
    interruptSending();
  }

  // Only a fetched job counts, because the cached one may predate a rejection.
  queryClient.getQueryCache().subscribe(({ query, action }) => {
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
    start: startQueue,
    synchronize: synchronizeQueue,
    poll: synchronizeQueue,
    stop: stopQueue,
  };
}
