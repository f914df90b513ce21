import { fetchAllItems, flattenPages, getPagedQuery, TRANSIENT_QUERY_OPTIONS } from './pagination';

export const documentKeys = {
  all: ['documents'],
  lists: ['documents', 'list'],
  list: (filters) => ['documents', 'list', filters],
  offlineList: ['documents', 'list', 'offline'],
  document: (documentId) => ['documents', 'document', documentId],
};

/** @param {{ scope: string, jobId?: string, driverId?: string }} filters */
export function getDocumentListQuery(api, filters) {
  return getPagedQuery(documentKeys.list(filters), (cursor) =>
    api.documents.listDocuments({ ...filters, cursor }),
  );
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

export function isDocumentKey([scope]) {
  return scope === documentKeys.all[0];
}

export function listCachedDocuments(queryClient) {
  return queryClient
    .getQueriesData({ queryKey: documentKeys.all })
    .flatMap(([, data]) => (data?.pages ? flattenPages(data) : (data ?? [])));
}
