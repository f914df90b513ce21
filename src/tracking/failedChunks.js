import { getElapsedMs } from '../utils/timing';

export const FAILED_CHUNK_RETRY_INTERVAL_MS = 60_000;

/**
 * The position chunks whose failure may be caused by their own content. They take no new positions and have their own
 * retry schedule, so that they delay no other chunk.
 */
export function createFailedChunks(progressStore) {
  function listPaths() {
    return progressStore.getState().failedChunkPaths;
  }

  function hasChunk({ relativePath }) {
    return listPaths().includes(relativePath);
  }

  /** A chunk that has failed again moves to the end. */
  function addChunk({ relativePath }) {
    const otherPaths = listPaths().filter((path) => path !== relativePath);
    progressStore.setState({ failedChunkPaths: [...otherPaths, relativePath] });
  }

  /** The failed ones of `chunks`, least recently attempted first. They are due once in each retry interval. */
  function takeDueChunks(chunks) {
    const isDue = getElapsedMs(progressStore.getState().chunkRetryTimeMs) >= FAILED_CHUNK_RETRY_INTERVAL_MS;
    if (!isDue || listPaths().length === 0) return [];

    const dueChunks = listPaths().flatMap((path) => chunks.filter((chunk) => chunk.relativePath === path));
    progressStore.setState({
      chunkRetryTimeMs: Date.now(),
      failedChunkPaths: dueChunks.map((chunk) => chunk.relativePath),
    });
    return dueChunks;
  }

  return { hasChunk, addChunk, takeDueChunks };
}
