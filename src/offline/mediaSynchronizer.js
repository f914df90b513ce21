import { createStore } from 'zustand/vanilla';
import { documentKeys } from '../services/documentQueries';
import { isJobDetailKey } from '../services/jobQueries';
import { flattenPages } from '../services/pagedQueries';
import { isJobOpen } from '../utils/jobStatus';
import { logUnexpectedError } from '../utils/logging';
import { serializeRuns } from '../utils/promises';

const FILE_RECORD_SCOPES = ['job', 'documents'];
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

/** Every UUID in cached jobs and documents, which includes their object keys, and the keys of files on screen. */
function collectReferencedKeys(queryClient) {
  const records = queryClient
    .getQueriesData({ predicate: ({ queryKey }) => FILE_RECORD_SCOPES.includes(queryKey[0]) })
    .map(([, data]) => data);
  const openFiles = queryClient
    .getQueriesData({ queryKey: ['media', 'file'], type: 'active' })
    .map(([queryKey]) => queryKey);
  return new Set(JSON.stringify([records, openFiles]).match(UUID_PATTERN));
}

/** True when a job's detail or documents were fetched or cleared. Manual updates include every live position. */
function isFileRecordChange({ query: { queryKey }, action }) {
  const isDataChange = (action?.type === 'success' && !action.manual) || action?.type === 'setState';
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

  function resetCachedUris(evictedKeys) {
    queryClient.resetQueries({
      queryKey: ['media'],
      predicate: ({ queryKey }) => evictedKeys.includes(queryKey.at(-1)),
    });
  }

  const evictFiles = serializeRuns(async () => {
    // Until the session has started, the query cache may not be restored yet.
    if (sessionStore.getState().status !== 'signedIn') return;
    await mediaCache.evictFiles(getRetention).then(resetCachedUris, logUnexpectedError);
  });

  function synchronizeFiles() {
    return Promise.all([evictFiles(), downloadMissingFiles()]);
  }

  queryClient.getQueryCache().subscribe((event) => {
    if (isFileRecordChange(event)) synchronizeFiles();
  });
  // Each new file may take the cache over its size limit, which does not count the files that are downloaded ahead.
  mediaCache.mediaStore.subscribe(() => {
    if (!downloadStore.getState().isDownloading) evictFiles();
  });

  return { downloadStore, synchronize: synchronizeFiles };
}
