import { issueKind } from './issueKind';
import { issuePhotoKind } from './issuePhotoKind';
import { messageKind } from './messageKind';
import { proofKind } from './proofKind';
import { responseKind } from './responseKind';
import { statusKind } from './statusKind';

/**
 * What the queue needs to know about each kind of write:
 * - `sendItem(dependencies, item, { signal, onProgress })` sends it and stores the response in the query cache. It
 *   throws unless the API has acknowledged this very item. It may resolve with `{ isHandedIn }`.
 * - `applyToJob(job, item)` returns the job as it will be after the write. It is pure.
 */
export const ITEM_KINDS = {
  issue: issueKind,
  issuePhoto: issuePhotoKind,
  message: messageKind,
  proof: proofKind,
  response: responseKind,
  status: statusKind,
};

/** Returns `sendItem(item, options)`. The arguments are all that a kind may depend on. */
export function createItemSender({
  api,
  appStateMonitor,
  connectionStore,
  fileStore,
  mediaCache,
  queryClient,
  socket,
}) {
  const dependencies = { api, appStateMonitor, connectionStore, fileStore, mediaCache, queryClient, socket };
  return (item, options) => ITEM_KINDS[item.kind].sendItem(dependencies, item, options);
}
