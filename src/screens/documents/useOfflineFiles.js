import { useStore } from 'zustand';
import { useRuntime } from '../../hooks/useRuntime';

/** How many of the file references in `files` are not on the phone. A queued file always is. */
export function useOfflineFiles(files) {
  const { mediaCache, mediaSynchronizer } = useRuntime();
  const { savedKeys } = useStore(mediaCache.mediaStore);
  const isDownloading = useStore(mediaSynchronizer.downloadStore, (downloads) => downloads.isDownloading);
  const missingCount = files.filter((file) => !file.relativePath && !savedKeys.has(file.objectKey)).length;

  return { missingCount, isDownloading, retryDownloads: mediaSynchronizer.synchronize };
}
