// About 12 positions.
const GROUP_SIZE_BYTES = 2000;
const MAX_WAIT_MS = 10;

/**
 * Holds requests until their bodies total GROUP_SIZE_BYTES, or for MAX_WAIT_MS, and then continues them together, so
 * that they share each batched statement and its commit. Only for requests that no user waits for.
 */
export function groupRequests() {
  let continuations = [];
  let sizeBytes = 0;
  let timer;

  function releaseGroup() {
    const group = continuations;
    continuations = [];
    sizeBytes = 0;
    clearTimeout(timer);
    for (const next of group) next();
  }

  return (request, response, next) => {
    if (continuations.length === 0) timer = setTimeout(releaseGroup, MAX_WAIT_MS);
    continuations.push(next);
    sizeBytes += Number(request.headers['content-length'] ?? 0);
    if (sizeBytes >= GROUP_SIZE_BYTES) releaseGroup();
  };
}
