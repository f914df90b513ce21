import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/query-persist-client-core';
import { isJobOpen } from '../../domain/jobs';
import { documentKeys } from '../../queries/documents';
import { isJobDetailKey, jobKeys } from '../../queries/jobs';
import { logUnexpectedError } from '../../utils/logging';

const CACHE_FORMAT_VERSION = '1';

// Android cannot read an AsyncStorage entry above 2 MB, and a character takes up to 3 bytes.
const MAX_CACHE_LENGTH = 650_000;

/** Keeps the first page of a list, and drops the error of a refetch that failed while offline. */
function trimQuery(query) {
  const { data } = query.state;
  const trimmedData = data?.pages ? { pages: data.pages.slice(0, 1), pageParams: [null] } : data;
  return {
    ...query,
    state: { ...query.state, data: trimmedData, status: 'success', error: null, fetchFailureReason: null },
  };
}

/** What a driver cannot work without: open jobs, rejected proof, the lists that lead to them, and documents. */
function isEssential({ queryKey, state }) {
  if (isJobDetailKey(queryKey)) return isJobOpen(state.data) || Boolean(state.data.hasRejectedProof);
  return [jobKeys.lists, documentKeys.all].some(([scope]) => scope === queryKey[0]);
}

function compareByPriority(first, second) {
  return isEssential(second) - isEssential(first) || second.state.dataUpdatedAt - first.state.dataUpdatedAt;
}

/** Serialises the queries that fit in MAX_CACHE_LENGTH: the essential ones, then the most recently updated. */
function serializeCache(persistedClient) {
  const candidates = persistedClient.clientState.queries.map(trimQuery).sort(compareByPriority);

  const queries = [];
  let totalLength = 0;
  for (const query of candidates) {
    const queryLength = JSON.stringify(query).length;
    if (totalLength + queryLength > MAX_CACHE_LENGTH) continue;
    totalLength += queryLength;
    queries.push(query);
  }
  return JSON.stringify({ ...persistedClient, clientState: { mutations: [], queries } });
}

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

/** A session service that keeps the user's server data on the phone, so that the app opens offline. */
export function createCachePersistence({ queryClient, keyValueStore }) {
  const options = {
    queryClient,
    buster: CACHE_FORMAT_VERSION,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery },
  };
  let subscription = null;
  let hasUnsavedChanges = false;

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
      unsubscribe: subscribeToDataChanges(queryClient, () => {
        hasUnsavedChanges = true;
        persistQueryClientSave({ ...options, persister });
      }),
    };
  }

  /** Saves at once. It takes a new persister, because the subscribed one delays writes by up to a second. */
  async function saveCache() {
    if (!subscription) return;
    hasUnsavedChanges = false;
    await persistQueryClientSave({ ...options, persister: createPersister(subscription.userId) });
  }

  async function saveChanges() {
    if (hasUnsavedChanges) await saveCache();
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
    saveChanges,
    start: restoreCache,
    synchronize: () => queryClient.invalidateQueries(),
    stop: clearCache,
  };
}
