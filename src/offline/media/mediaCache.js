import { createStore } from 'zustand/vanilla';
import { AppError } from '../../utils/errors';
import { getFileName, getSharedFileName } from '../../utils/files';
import { selectFilesToEvict } from './mediaEviction';

const MEDIA_DIRECTORY = 'media';
const SHARED_DIRECTORY = 'shared';

function getMediaPath({ objectKey, mime }) {
  return `${MEDIA_DIRECTORY}/${getFileName(objectKey, mime)}`;
}

function getSharedDirectory({ objectKey, relativePath }) {
  return `${SHARED_DIRECTORY}/${objectKey ?? relativePath}`;
}

function parseObjectKey(fileName) {
  return fileName.split('.')[0];
}

/**
 * A session service that keeps copies of the server's files. A file reference is `{ mime, objectKey }` for a
 * file on the server, or `{ mime, relativePath }` for one that is still queued.
 */
export function createMediaCache({ apiUrl, fileStore, session }) {
  const mediaStore = createStore(() => ({ savedKeys: new Set() }));
  const downloadsByKey = new Map();
  // An upload's copy is saved before its record reaches the query cache, and must not be evicted in between.
  let unreferencedUploadKey = null;

  async function listSavedFiles() {
    const fileNames = await fileStore.listFileNames(MEDIA_DIRECTORY);
    return Promise.all(
      fileNames.map(async (fileName) => {
        const relativePath = `${MEDIA_DIRECTORY}/${fileName}`;
        return {
          relativePath,
          objectKey: parseObjectKey(fileName),
          ...(await fileStore.getFileInfo(relativePath)),
        };
      }),
    );
  }

  async function refreshSavedKeys() {
    const fileNames = await fileStore.listFileNames(MEDIA_DIRECTORY);
    mediaStore.setState({ savedKeys: new Set(fileNames.map(parseObjectKey)) });
  }

  function addSavedKey(objectKey) {
    mediaStore.setState(({ savedKeys }) => ({ savedKeys: new Set(savedKeys).add(objectKey) }));
  }

  /** Resolves with null when the phone has no copy. */
  function findLocalUri(file) {
    return fileStore.findFileUri(file.relativePath ?? getMediaPath(file));
  }

  /** Downloads `apiPath` with the session's token, and resolves with the file's URI. */
  async function downloadFromApi(apiPath, relativePath, onProgress) {
    const token = await session.getToken();
    const headers = { Authorization: `Bearer ${token}` };
    const uri = await fileStore.downloadFile({ url: apiUrl + apiPath, headers, onProgress }, relativePath);
    if (token === (await session.getToken())) return uri;

    await fileStore.removeFile(relativePath);
    throw new AppError('download_failed', `The session ended during the download of "${relativePath}"`);
  }

  async function downloadMedia(file) {
    try {
      const uri = await downloadFromApi(`/media/${file.objectKey}`, getMediaPath(file));
      addSavedKey(file.objectKey);
      return uri;
    } finally {
      downloadsByKey.delete(file.objectKey);
    }
  }

  /** Resolves with the URI of the phone's copy. Concurrent calls for one file share a download. */
  async function loadFile(file) {
    const localUri = await findLocalUri(file);
    if (localUri) return localUri;
    if (!downloadsByKey.has(file.objectKey)) downloadsByKey.set(file.objectKey, downloadMedia(file));
    return downloadsByKey.get(file.objectKey);
  }

  /** Keeps a file that this phone has uploaded, which saves downloading it again. */
  async function keepUploadedFile(sourceUri, file) {
    unreferencedUploadKey = file.objectKey;
    await fileStore.saveFile(sourceUri, getMediaPath(file));
    addSavedKey(file.objectKey);
  }

  /** Shares a copy that is named after `title`. The copy stays, because the receiving app may read it late. */
  async function shareFile(file, title) {
    const relativePath = `${getSharedDirectory(file)}/${getSharedFileName(title, file.mime)}`;
    await fileStore.saveFile(await loadFile(file), relativePath);
    await fileStore.shareFile({ uri: await fileStore.findFileUri(relativePath), mime: file.mime });
  }

  async function removeSavedFile(file) {
    await fileStore.removeDirectory(getSharedDirectory(file));
    await fileStore.removeFile(file.relativePath);
  }

  async function removeAllFiles() {
    await fileStore.removeDirectory(MEDIA_DIRECTORY);
    await fileStore.removeDirectory(SHARED_DIRECTORY);
  }

  /** Resolves with the evicted keys. `getRetention()` returns `{ requiredKeys, referencedKeys }`. */
  async function evictFiles(getRetention) {
    const savedFiles = await listSavedFiles();
    if (savedFiles.length === 0) return [];

    const retention = getRetention();
    if (retention.referencedKeys.has(unreferencedUploadKey)) unreferencedUploadKey = null;
    const evictedFiles = selectFilesToEvict(savedFiles, { ...retention, currentTimeMs: Date.now() }).filter(
      (file) => file.objectKey !== unreferencedUploadKey,
    );
    if (evictedFiles.length === 0) return [];

    await Promise.all(evictedFiles.map(removeSavedFile));
    await refreshSavedKeys();
    return evictedFiles.map((file) => file.objectKey);
  }

  return {
    mediaStore,
    findLocalUri,
    downloadFromApi,
    loadFile,
    keepUploadedFile,
    shareFile,
    evictFiles,
    start: refreshSavedKeys,
    stop: removeAllFiles,
  };
}
