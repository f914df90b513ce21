import { documentKeys, getOfflineDocumentsQuery } from '../services/documentQueries';
import { logUnexpectedError } from '../utils/logging';
import { serializeRuns } from '../utils/promises';

/** A session service that keeps cached document lists current. mediaSynchronizer downloads their files. */
export function createDocumentSynchronizer({
  api,
  cachePersistence,
  mediaSynchronizer,
  queryClient,
  sessionStore,
  socket,
}) {
  const prefetchOfflineDocuments = serializeRuns(async () => {
    if (sessionStore.getState().user?.role !== 'driver') return;
    await queryClient.prefetchInfiniteQuery({ ...getOfflineDocumentsQuery(api), staleTime: 0, retry: false });
    // A downloaded file is reachable after a restart only through its persisted record.
    await cachePersistence.saveCache().catch(logUnexpectedError);
  });

  socket.on('documents:updated', () => {
    queryClient.invalidateQueries({ queryKey: documentKeys.all });
    prefetchOfflineDocuments();
  });
  // A driver gains and loses a job's documents together with the job.
  socket.on('job:updated', prefetchOfflineDocuments);

  /** Resolves after the downloads too, because a background task is suspended once its promise settles. */
  async function synchronizeDocuments() {
    await prefetchOfflineDocuments();
    await mediaSynchronizer.synchronize();
  }

  return { synchronize: synchronizeDocuments };
}
