import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/query-persist-client-core';
import { logUnexpectedError } from '../utils/logging';
import { serializeCache } from './cacheSerialization';

const CACHE_FORMAT_VERSION = '1';

function shouldDehydrateQuery(query) {
  return query.state.data !== undefined && !query.meta?.isTransient;
}

/**
 * Calls `listener` when persisted data changes, and returns the unsubscribe function. The library's own subscription
 * also rewrites the cache for a transient query, and for a refetch that returns equal data.
 */
function subscribeToDataChanges(queryClient, listener) {
  const previousDataByQuery = new WeakMap();
  return queryClient.getQueryCache().subscribe(({ type, query }) => {
    const hasChanged = type === 'removed' || previousDataByQuery.get(query) !== query.state.data;
    previousDataByQuery.set(query, query.state.data);
    if (hasChanged && !query.meta?.isTransient) listener();
  });
}

/** A session service that keeps the user's server data on the phone, so that the app opens with no signal. */
export function createCachePersistence({ queryClient, keyValueStore }) {
  const options = {
    queryClient,
    buster: CACHE_FORMAT_VERSION,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery },
  };
  let subscription = null;

  function createPersister(userId) {
    return createAsyncStoragePersister({
      storage: keyValueStore,
      key: `cache/${userId}`,
      serialize: serializeCache,
    });
  }

  async function restoreCache(user) {
    const persister = createPersister(user.id);
    queryClient.clear();
    await persistQueryClientRestore({ ...options, persister }).catch(logUnexpectedError);
    subscription = {
      userId: user.id,
      persister,
      unsubscribe: subscribeToDataChanges(queryClient, () =>
        persistQueryClientSave({ ...options, persister }),
      ),
    };
  }

  /** Saves at once. It takes a new persister, because the subscribed one delays writes by up to a second. */
  async function saveCache() {
    if (subscription)
      await persistQueryClientSave({ ...options, persister: createPersister(subscription.userId) });
  }

  async function clearCache() {
    if (!subscription) return;
    const { persister, unsubscribe } = subscription;
    subscription = null;
    unsubscribe();
    queryClient.clear();
    await persister.removeClient();
  }

  return {
    saveCache,
    start: restoreCache,
    synchronize: () => queryClient.invalidateQueries(),
    stop: clearCache,
  };
}
