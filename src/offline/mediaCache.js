import { getFileName } from '../utils/files';

const MEDIA_DIRECTORY = 'media';

function getMediaPath({ objectKey, mime }) {
  return `${MEDIA_DIRECTORY}/${getFileName(objectKey, mime)}`;
}

/**
 * A session service that keeps copies of the server's files. A file reference is `{ mime, objectKey }` for a
 * file on the server, or `{ mime, relativePath }` for one that is still queued.
 */
export function createMediaCache({ apiUrl, fileStore, session }) {
  /** Resolves with null when the phone has no copy. */
  function findLocalUri(file) {
    return fileStore.findFileUri(file.relativePath ?? getMediaPath(file));
  }

  /** Downloads `apiPath` with the session's token, and resolves with the file's URI. */
  async function downloadFromApi(apiPath, relativePath) {
    const headers = { Authorization: `Bearer ${await session.getToken()}` };
    return fileStore.downloadFile({ url: apiUrl + apiPath, headers }, relativePath);
  }

  async function loadFile(file) {
    return (await findLocalUri(file)) ?? downloadFromApi(`/media/${file.objectKey}`, getMediaPath(file));
  }

  /** Keeps a file that this phone has uploaded, which saves downloading it again. */
  async function keepUploadedFile(sourceUri, file) {
    await fileStore.saveFile(sourceUri, getMediaPath(file));
  }

  return {
    findLocalUri,
    downloadFromApi,
    loadFile,
    keepUploadedFile,
    stop: () => fileStore.removeDirectory(MEDIA_DIRECTORY),
  };
}
