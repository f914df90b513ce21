import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { isJobOpen } from '../domain/jobs';
import { accountKeys } from '../queries/accounts';
import {
  documentKeys,
  getDocumentListQuery,
  getDocumentQuery,
  getOfflineDocumentsQuery,
} from '../queries/documents';
import { refetchAfterConflict } from '../queries/edits';
import { findInCachedPages } from '../queries/pagination';
import { usePagedQuery } from './usePagedQuery';
import { useRequestId } from './useRequestId';
import { useRuntime } from './useRuntime';
import { useIsDriver } from './useSession';

export function useDocumentList(filters) {
  const { api } = useRuntime();
  return usePagedQuery(getDocumentListQuery(api, filters));
}

/** Those of a driver's downloaded-ahead documents that have `scope`. */
export function useOfflineDocuments(scope) {
  const { api } = useRuntime();
  const list = usePagedQuery(getOfflineDocumentsQuery(api));
  return { ...list, items: list.items?.filter((document) => document.scope === scope) };
}

export function useJobDocuments(job) {
  const { api } = useRuntime();
  const isDownloadedAhead = useIsDriver() && isJobOpen(job);
  const list = usePagedQuery(
    isDownloadedAhead
      ? getOfflineDocumentsQuery(api)
      : getDocumentListQuery(api, { scope: 'job', jobId: job.id }),
  );
  return { ...list, items: list.items?.filter((document) => document.jobId === job.id) };
}

/** Until the request succeeds, `document` is the row of a cached list, if any. */
export function useDocument(documentId) {
  const { api, queryClient } = useRuntime();
  const { data, error, refetch } = useQuery(getDocumentQuery(api, documentId));
  if (error?.code === 'not_found') return { error, refetch };
  return { document: data ?? findInCachedPages(queryClient, documentKeys.lists, documentId), error, refetch };
}

function invalidateDocumentLists(queryClient) {
  queryClient.invalidateQueries({ queryKey: documentKeys.lists });
  // A user's `expiredDocumentCount` derives from their documents.
  queryClient.invalidateQueries({ queryKey: accountKeys.all });
}

/** `mutate` takes a DocumentUpload whose `file` is `{ uri, mime }`. `progress` runs from 0 to 1. */
export function useAddDocument() {
  const { api, fileStore, queryClient } = useRuntime();
  const getRequestId = useRequestId();
  const [progress, setProgress] = useState(0);

  const mutation = useMutation({
    async mutationFn(input) {
      setProgress(0);
      const upload = { id: getRequestId(input), ...input, file: await fileStore.getUploadPart(input.file) };
      return api.documents.addDocument(upload, { onProgress: setProgress });
    },
    onSuccess: () => invalidateDocumentLists(queryClient),
  });

  return { ...mutation, progress };
}

export function useEditDocument(documentId) {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (changes) => api.documents.editDocument(documentId, changes),
    onSuccess(document) {
      queryClient.setQueryData(documentKeys.document(documentId), document);
      invalidateDocumentLists(queryClient);
    },
    onError: (error) => refetchAfterConflict(queryClient, documentKeys.document(documentId), error),
  });
}

export function useDeleteDocument(documentId, onDeleted) {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: () => api.documents.deleteDocument(documentId),
    onSuccess() {
      invalidateDocumentLists(queryClient);
      onDeleted();
    },
  });
}
