import { createStore } from 'zustand/vanilla';
import { documentKeys } from '../services/documentQueries';
import { isJobDetailKey } from '../services/jobQueries';
import { flattenPages } from '../services/pagedQueries';
import { isJobOpen } from '../utils/jobStatus';
import { logUnexpectedError } from '../utils/logging';
import { serializeRuns } from '../utils/promises';

const UUID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

/** The files that a driver needs with no signal, in download order: the driver's own documents first. */
function listRequiredFiles(queryClient) {
  const documents = flattenPages(queryClient.getQueryData(documentKeys.offlineList)) ?? [];
  const proofs = queryClient
    .getQueriesData({ predicate: ({ queryKey }) => isJobDetailKey(queryKey) })
    .flatMap(([, job]) => (job && isJobOpen(job) ? job.proofs : []));
  return [
    ...documents.filter(({ scope }) => scope === 'driver'),
    ...proofs,
    ...documents.filter(({ scope }) => scope !== 'driver'),
  ];
}

/** Every UUID in the cached server data. That includes each object key, whichever field holds it. */
function collectReferencedKeys(queryClient) {
  const entries = queryClient.getQueriesData({ predicate: ({ queryKey }) => queryKey[0] !== 'media' });
  return new Set(JSON.stringify(entries.map(([, data]) => data)).match(UUID_PATTERN));
}

/** True for a query cache event that stores or clears a job's detail or documents. */
function isFileRecordChange({ query: { queryKey }, action }) {
  const isDataChange = action?.type === 'success' || action?.type === 'setState';
  return isDataChange && (isJobDetailKey(queryKey) || queryKey[0] === 'documents');
}

/**
 * A session service that makes the media cache follow the query cache: it downloads a driver's required files
 * ahead, and evicts the files whose records have gone.
 */
export function createMediaSynchronizer({ mediaCache, queryClient, sessionStore }) {
  const downloadStore = createStore(() => ({ isDownloading: false }));

  function listUserRequiredFiles() {
    return sessionStore.getState().user?.role === 'driver' ? listRequiredFiles(queryClient) : [];
  }

  function findMissingFile(attemptedKeys) {
    const { savedKeys } = mediaCache.mediaStore.getState();
    return listUserRequiredFiles().find(
      ({ objectKey }) => !savedKeys.has(objectKey) && !attemptedKeys.has(objectKey),
    );
  }

  // One file at a time, so that a weak signal completes the first files. The next run retries a failed one.
  const downloadMissingFiles = serializeRuns(async () => {
    const attemptedKeys = new Set();
    let file = findMissingFile(attemptedKeys);
    while (file) {
      downloadStore.setState({ isDownloading: true });
      attemptedKeys.add(file.objectKey);
      await mediaCache.loadFile(file).catch(logUnexpectedError);
      file = findMissingFile(attemptedKeys);
    }
    downloadStore.setState({ isDownloading: false });
  });

  function getRetention() {
    return {
      requiredKeys: new Set(listUserRequiredFiles().map((file) => file.objectKey)),
      referencedKeys: collectReferencedKeys(queryClient),
    };
  }

  const evictFiles = serializeRuns(async () => {
    // Until the session has started, the query cache may not be restored yet.
    if (sessionStore.getState().status !== 'signedIn') return;
    await mediaCache.evictFiles(getRetention).catch(logUnexpectedError);
  });

  function synchronizeFiles() {
    return Promise.all([evictFiles(), downloadMissingFiles()]);
  }

  queryClient.getQueryCache().subscribe((event) => {
    if (isFileRecordChange(event)) synchronizeFiles();
  });
  // Each new file may take the cache over its size limit.
  mediaCache.mediaStore.subscribe(evictFiles);

  return { downloadStore, synchronize: synchronizeFiles };
}
