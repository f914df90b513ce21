import { createStore } from 'zustand/vanilla';
import { isJobOpen } from '../../domain/jobs';
import { documentKeys, isDocumentKey, listCachedDocuments } from '../../queries/documents';
import { isJobDetailKey, listCachedDetails } from '../../queries/jobs';
import { listDisplayedFileKeys, resetFileQueries } from '../../queries/media';
import { listCachedPhotoKeys } from '../../queries/messages';
import { flattenPages } from '../../queries/pagination';
import { listCachedProofDetails } from '../../queries/proofs';
import { logUnexpectedError } from '../../utils/logging';
import { serializeRuns } from '../../utils/promises';

/** The files that a driver needs offline, in download order: the driver's own documents first. */
function listRequiredFiles(queryClient) {
  const documents = flattenPages(queryClient.getQueryData(documentKeys.offlineList)) ?? [];
  const proofs = listCachedDetails(queryClient)
    .filter(isJobOpen)
    .flatMap((job) => job.proofs);
  return [
    ...documents.filter(({ scope }) => scope === 'driver'),
    ...proofs,
    ...documents.filter(({ scope }) => scope !== 'driver'),
  ];
}

/** The object keys of the files that cached records refer to, and of those on screen. */
function collectReferencedKeys(queryClient) {
  const jobs = listCachedDetails(queryClient);
  const records = [
    ...jobs.flatMap((job) => job.proofs),
    ...listCachedProofDetails(queryClient),
    ...listCachedDocuments(queryClient),
  ];
  return new Set([
    ...records.map((record) => record.objectKey),
    ...jobs.flatMap((job) => job.issues).flatMap((issue) => issue.photoKeys),
    ...listCachedPhotoKeys(queryClient),
    ...listDisplayedFileKeys(queryClient),
  ]);
}

/** True when a job's detail or documents were fetched or cleared. Manual updates include every live position. */
function isFileRecordChange({ query: { queryKey }, action }) {
  const isDataChange = (action?.type === 'success' && !action.manual) || action?.type === 'setState';
  return isDataChange && (isJobDetailKey(queryKey) || isDocumentKey(queryKey));
}

/**
 * A session service that makes the media cache follow the query cache: it downloads a driver's required files
 * ahead, and evicts the files that no cached record refers to.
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

  // One file at a time, so that a slow connection completes the first files. The next run retries a failed one.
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
    await mediaCache
      .evictFiles(getRetention)
      .then((evictedKeys) => resetFileQueries(queryClient, evictedKeys), logUnexpectedError);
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
