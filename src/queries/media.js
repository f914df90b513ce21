import { TRANSIENT_QUERY_OPTIONS } from './pagination';

const mediaKeys = { all: ['media'], files: ['media', 'file'], localCopies: ['media', 'localCopy'] };

function getMediaQuery(keyPrefix, file, queryFn) {
  return {
    queryKey: [...keyPrefix, file.relativePath ?? file.objectKey],
    queryFn,
    ...TRANSIENT_QUERY_OPTIONS,
  };
}

/** The URI of the file on the phone, which is downloaded when there is no copy. */
export function getFileQuery(mediaCache, file) {
  return getMediaQuery(mediaKeys.files, file, () => mediaCache.loadFile(file));
}

/** The URI of the file on the phone, or null. */
export function getLocalCopyQuery(mediaCache, file) {
  return getMediaQuery(mediaKeys.localCopies, file, () => mediaCache.findLocalUri(file));
}

export function listDisplayedFileKeys(queryClient) {
  return queryClient
    .getQueriesData({ queryKey: mediaKeys.files, type: 'active' })
    .map(([queryKey]) => queryKey.at(-1));
}

export function resetFileQueries(queryClient, objectKeys) {
  queryClient.resetQueries({
    queryKey: mediaKeys.all,
    predicate: ({ queryKey }) => objectKeys.includes(queryKey.at(-1)),
  });
}
