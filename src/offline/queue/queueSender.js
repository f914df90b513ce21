import { logUnexpectedError } from '../../utils/logging';
import { serializeRuns } from '../../utils/promises';
import { getBackoffDelayMs } from '../../utils/timing';
import { isFinalRejection, isReleasedBy } from './rejections';
import { hasFailedRepeatedly } from './retryPolicy';
import { selectNextItem } from './sendOrder';

const BACKOFF = { initialDelayMs: 1000, maxDelayMs: 60_000 };

/** Sends the queue one item at a time. */
export function createQueueSender({
  cachePersistence,
  connectionStore,
  handleRejection,
  queueStore,
  sendItem,
  serverClock,
}) {
  const { addNotice, updateItems, removeItems } = queueStore.getState();
  let activeController = null;
  let retryTimeoutId;
  let retryCount = 0;
  let retryAfterMs = 0;

  async function completeItem(item) {
    // Persist the query cache before removing the queue item, so that a restart finds one of them.
    await cachePersistence.saveCache();
    await updateItems((other) => isReleasedBy(other, item), { rejectionCode: null });
    await removeItems(({ id }) => id === item.id);
  }

  /** @returns {Promise<'acknowledged' | 'interrupted' | 'rejected' | 'failed'>} */
  async function attemptItem(item) {
    const controller = new AbortController();
    activeController = controller;
    queueStore.setState({ activeItemId: item.id, activeProgress: 0 });
    try {
      const onProgress = (activeProgress) => queueStore.setState({ activeProgress });
      const [resolvedItem] = await serverClock.resolveCaptureTimes([item]);
      const result = await sendItem(resolvedItem, { signal: controller.signal, onProgress });
      if (result?.isHandedIn) await addNotice('handIns', item.jobRef);
      await completeItem(item);
      return 'acknowledged';
    } catch (error) {
      if (controller.signal.aborted) return 'interrupted';
      if (isFinalRejection(error)) {
        await handleRejection(item, error.code);
        return 'rejected';
      }
      retryAfterMs = (error.retryAfterSeconds ?? 0) * 1000;
      logUnexpectedError(error);
      return 'failed';
    } finally {
      queueStore.setState({ activeItemId: null });
    }
  }

  /** Counts a failed attempt. The sender skips an item that has failed repeatedly while online. */
  async function recordFailure(item) {
    if (!connectionStore.getState().isOnline) return { canSkipItem: false };
    const failedAttemptCount = item.failedAttemptCount + 1;
    await updateItems(({ id }) => id === item.id, { failedAttemptCount });
    return { canSkipItem: hasFailedRepeatedly({ failedAttemptCount }) };
  }

  const flushQueue = serializeRuns(async () => {
    clearTimeout(retryTimeoutId);
    const failedIds = new Set();

    let item = selectNextItem(queueStore.getState().items, failedIds);
    while (item) {
      if ((await attemptItem(item)) === 'failed') {
        failedIds.add(item.id);
        const { canSkipItem } = await recordFailure(item);
        if (!canSkipItem) break;
      }
      item = selectNextItem(queueStore.getState().items, failedIds);
    }

    if (failedIds.size > 0) {
      retryTimeoutId = setTimeout(flushQueue, retryAfterMs + getBackoffDelayMs({ ...BACKOFF, retryCount }));
    }
    retryCount = failedIds.size > 0 ? retryCount + 1 : 0;
  });

  /** Aborts the request in flight. Its item stays queued, and the sender selects again. */
  function interruptSending() {
    clearTimeout(retryTimeoutId);
    activeController?.abort();
  }

  return { flushQueue, interruptSending };
}
