import { fetchAllItems, flattenPages, getPagedQuery, TRANSIENT_QUERY_OPTIONS } from './pagination';

export const documentKeys = {
  all: ['documents'],
  lists: ['documents', 'list'],
  list: (filters) => ['documents', 'list', filters],
  offlineList: ['documents', 'list', 'offline'],
  document: (documentId) => ['documents', 'document', documentId],
  vehicleWarnings: (registrations) => ['vehicleWarnings', registrations],
};

/** @param {{ scope: string, jobId?: string, driverId?: string, vehicleReg?: string, query?: string }} filters */
export function getDocumentListQuery(api, filters) {
  return {
    ...getPagedQuery(documentKeys.list(filters), (cursor) =>
      api.documents.listDocuments({ ...filters, cursor }),
    ),
    ...(filters.query && TRANSIENT_QUERY_OPTIONS),
  };
}

/**
 * A driver's own, company and open-job documents. They form a single page, because only the first page of a list
 * is persisted.
 */
export function getOfflineDocumentsQuery(api) {
  return getPagedQuery(documentKeys.offlineList, async () => ({
    items: await fetchAllItems((page) =>
      api.documents.listDocuments({ excludeCompletedJobs: true, ...page }),
    ),
    nextCursor: null,
  }));
}

export function getDocumentQuery(api, documentId) {
  return {
    queryKey: documentKeys.document(documentId),
    queryFn: () => api.documents.getDocument(documentId),
    ...TRANSIENT_QUERY_OPTIONS,
    // A cached copy would keep the file on the phone after the document has left the lists.
    gcTime: 0,
  };
}

export function getVehicleWarningsQuery(api, registrations) {
  return {
    queryKey: documentKeys.vehicleWarnings(registrations),
    queryFn: () => api.documents.listVehicleWarnings(registrations),
    ...TRANSIENT_QUERY_OPTIONS,
  };
}

/** Access to a job's documents ends with access to the job, so an open one is requested again. */
export function invalidateOpenJobDocuments(queryClient, jobId) {
  queryClient.invalidateQueries({
    queryKey: documentKeys.all,
    predicate: ({ state }) => state.data?.jobId === jobId,
  });
}

export function isDocumentKey([scope]) {
  return scope === documentKeys.all[0];
}

export function listCachedDocuments(queryClient) {
  return queryClient
    .getQueriesData({ queryKey: documentKeys.all })
    .flatMap(([, data]) => (data?.pages ? flattenPages(data) : (data ?? [])));
}
