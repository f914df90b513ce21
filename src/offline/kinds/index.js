import { issueKind } from './issueKind';
import { issuePhotoKind } from './issuePhotoKind';
import { messageKind } from './messageKind';
import { proofKind } from './proofKind';
import { statusKind } from './statusKind';

/**
 * What the queue needs to know about each kind of write:
 * - `sendItem(context, item, { signal, onProgress })` sends it and stores the response in the query cache. It
 *   throws unless the API has acknowledged this very item.
 * - `applyToJob(job, item)` returns the job as it will be after the write. It is pure.
 */
export const ITEM_KINDS = {
  issue: issueKind,
  issuePhoto: issuePhotoKind,
  message: messageKind,
  proof: proofKind,
  status: statusKind,
};
