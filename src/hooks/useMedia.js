import { useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { getFileQuery, getLocalCopyQuery } from '../queries/media';
import { useFeedback } from './useFeedback';
import { useRuntime } from './useRuntime';

// Each hook takes a file reference: `{ mime, objectKey }`, or `{ mime, relativePath }` while it is queued.

/** The whole file on the phone, downloaded when there is no copy. */
export function useFileUri(file) {
  const { mediaCache } = useRuntime();
  const { data, error, refetch } = useQuery(getFileQuery(mediaCache, file));
  return { uri: data, error, refetch };
}

/** An image `source`: the phone's copy, otherwise the server's thumbnail. Null until that is known. */
export function useThumbnailSource(file) {
  const { apiUrl, mediaCache, sessionStore } = useRuntime();
  const token = useStore(sessionStore, (session) => session.token);
  const { data: localUri } = useQuery(getLocalCopyQuery(mediaCache, file));

  return useMemo(() => {
    if (localUri) return { uri: localUri };
    if (localUri === undefined || !token || !file.objectKey) return null;
    return {
      uri: `${apiUrl}/media/${file.objectKey}/thumbnail`,
      headers: { Authorization: `Bearer ${token}` },
    };
  }, [apiUrl, file.objectKey, localUri, token]);
}

/** `mutate({ file, title })` opens the phone's share sheet. `title` names the file for its recipient. */
export function useShareFile() {
  const { mediaCache } = useRuntime();
  const { showError } = useFeedback();
  return useMutation({
    mutationFn: ({ file, title }) => mediaCache.shareFile(file, title),
    onError: showError,
  });
}
