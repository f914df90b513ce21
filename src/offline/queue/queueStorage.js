import { AppError } from '../../utils/errors';
import { getFileMime, getFileName } from '../../utils/files';
import { logUnexpectedError } from '../../utils/logging';

const QUEUE_FORMAT_VERSION = 1;
const QUEUE_DIRECTORY = 'queue';

/**
 * @typedef {object} QueueItem
 * @property {number} formatVersion
 * @property {string} id Also the ID of the record that it creates, which makes a repeated request harmless.
 * @property {string} userId
 * @property {number} sequenceNumber
 * @property {string} kind A key of ITEM_KINDS, or 'unreadable'.
 * @property {string} jobId
 * @property {string} jobRef
 * @property {string} [transporterId] The job's at capture time, with which the record stays after a transfer.
 * @property {string} at The capture time. It is never rewritten.
 * @property {number} [unverifiedOffsetMs] The clock offset in `at`, when it must be measured again before sending.
 * @property {object} payload
 * @property {{ relativePath: string, mime: string } | null} file Relative, because an app update can move the
 *   document directory.
 * @property {boolean} [isUrgent] Sent ahead of the other items.
 * @property {string} [dependsOnId] An item that must be acknowledged first.
 * @property {number} failedAttemptCount Attempts that failed while online.
 * @property {string | null} rejectionCode The error code with which the API refused it.
 */

function getKeyPrefix(userId) {
  return `queue/${userId}/`;
}

// One key an item, because Android cannot read an AsyncStorage entry above 2 MB.
function getStorageKey(item) {
  return getKeyPrefix(item.userId) + item.id;
}

export function createQueueStorage({ keyValueStore, fileStore }) {
  /** Represents an entry that cannot be read, so that the user can share its file. It is never sent or stored. */
  async function buildUnreadableItem(userId, id) {
    const fileName = (await fileStore.listFileNames(QUEUE_DIRECTORY)).find((name) => name.startsWith(id));
    const file = fileName
      ? { relativePath: `${QUEUE_DIRECTORY}/${fileName}`, mime: getFileMime(fileName) }
      : null;
    return {
      id,
      userId,
      sequenceNumber: 0,
      kind: 'unreadable',
      payload: {},
      file,
      rejectionCode: 'unreadable',
    };
  }

  async function loadItem(userId, id) {
    try {
      const item = JSON.parse(await keyValueStore.getItem(getStorageKey({ userId, id })));
      if (item.formatVersion === QUEUE_FORMAT_VERSION) return item;
    } catch (error) {
      logUnexpectedError(error);
    }
    return buildUnreadableItem(userId, id);
  }

  async function loadItems(userId) {
    const keyPrefix = getKeyPrefix(userId);
    const keys = (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    return Promise.all(keys.map((key) => loadItem(userId, key.slice(keyPrefix.length))));
  }

  function saveItem(item) {
    return keyValueStore.setItem(getStorageKey(item), JSON.stringify(item));
  }

  /** Copies `sourceFile` out of the picker's purgeable cache, then stores the item that refers to the copy. */
  async function insertItem(fields, sourceFile) {
    const file = sourceFile
      ? {
          relativePath: `${QUEUE_DIRECTORY}/${getFileName(fields.id, sourceFile.mime)}`,
          mime: sourceFile.mime,
        }
      : null;
    const item = {
      formatVersion: QUEUE_FORMAT_VERSION,
      ...fields,
      file,
      failedAttemptCount: 0,
      rejectionCode: null,
    };
    try {
      if (file) await fileStore.saveFile(sourceFile.uri, file.relativePath);
      await saveItem(item);
    } catch (error) {
      if (file) await fileStore.removeFile(file.relativePath).catch(logUnexpectedError);
      if (error.code === 'file_missing') throw error;
      throw new AppError('storage_full', `Cannot store queue item "${item.id}"`, { cause: error });
    }
    return item;
  }

  async function deleteItem(item) {
    await keyValueStore.removeItem(getStorageKey(item));
    if (item.file) await fileStore.removeFile(item.file.relativePath);
  }

  async function loadNoticeRefs(userId, noticeName) {
    return JSON.parse(await keyValueStore.getItem(`${noticeName}/${userId}`));
  }

  function saveNoticeRefs(userId, noticeName, jobRefs) {
    return keyValueStore.setItem(`${noticeName}/${userId}`, JSON.stringify(jobRefs));
  }

  return { loadItems, insertItem, saveItem, deleteItem, loadNoticeRefs, saveNoticeRefs };
}
