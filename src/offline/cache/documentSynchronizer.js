import { DOCUMENT_SCOPES } from '../../domain/documents';
import { documentKeys, getOfflineDocumentsQuery } from '../../queries/documents';
import { logUnexpectedError } from '../../utils/logging';
import { serializeRuns } from '../../utils/promises';

/** A session service that keeps cached document lists current. mediaSynchronizer downloads their files. */
export function createDocumentSynchronizer({
  api,
  cachePersistence,
  mediaSynchronizer,
  queryClient,
  sessionStore,
}) {
  const prefetchOfflineDocuments = serializeRuns(async () => {
    if (sessionStore.getState().user?.role !== 'driver') return;
    await queryClient.prefetchInfiniteQuery({ ...getOfflineDocumentsQuery(api), staleTime: 0, retry: false });
    // A downloaded file is reachable after a restart only through its persisted record.
    await cachePersistence.saveCache().catch(logUnexpectedError);
  });

  /** Resolves after the downloads too, because a background task is suspended once its promise settles. */
  async function synchronizeDocuments() {
    await prefetchOfflineDocuments();
    await mediaSynchronizer.synchronize();
  }

  // A list that no screen shows is not refetched, and would keep a deleted document's file on the phone.
  function removeInactiveLists() {
    for (const scope of DOCUMENT_SCOPES) {
      queryClient.removeQueries({ queryKey: documentKeys.list({ scope }), type: 'inactive' });
    }
  }

  function handleDocumentsUpdate() {
    removeInactiveLists();
    queryClient.invalidateQueries({ queryKey: documentKeys.all });
    synchronizeDocuments();
  }

  return {
    handleDocumentsUpdate,
    prefetchOfflineDocuments,
    removeInactiveLists,
    synchronize: synchronizeDocuments,
  };
}
