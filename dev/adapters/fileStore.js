import { AppError } from '../../src/utils/errors';

// A phone shares a file under its own name, which a blob URI does not carry.
const fileNamesByUri = new Map();

// The Cache API stands in for the document directory: it holds blobs by path and survives a reload.
function openStorage() {
  return caches.open('documents');
}

async function listRelativePaths(directory) {
  const requests = await (await openStorage()).keys();
  return requests
    .map(({ url }) => new URL(url).pathname.slice(1))
    .filter((path) => path.startsWith(`${directory}/`));
}

export const fileStore = {
  async saveFile(sourceUri, relativePath) {
    await (await openStorage()).put(`/${relativePath}`, await fetch(sourceUri));
  },

  async downloadFile({ url, headers }, relativePath) {
    const response = await fetch(url, { headers }).catch(() => null);
    if (!response?.ok) throw new AppError('download_failed', `Cannot download "${relativePath}"`);
    await (await openStorage()).put(`/${relativePath}`, new Response(await response.blob()));
    return fileStore.findFileUri(relativePath);
  },

  async findFileUri(relativePath) {
    const response = await (await openStorage()).match(`/${relativePath}`);
    if (!response) return null;

    const uri = URL.createObjectURL(await response.blob());
    fileNamesByUri.set(uri, relativePath.split('/').at(-1));
    return uri;
  },

  async appendText(relativePath, text) {
    const storedText = (await fileStore.readText(relativePath)) ?? '';
    await (await openStorage()).put(`/${relativePath}`, new Response(storedText + text));
  },

  async readText(relativePath) {
    const response = await (await openStorage()).match(`/${relativePath}`);
    return response ? response.text() : null;
  },

  async listFileNames(directory) {
    return (await listRelativePaths(directory)).map((path) => path.slice(directory.length + 1));
  },

  // The Cache API records no modification time, so files never age in the preview.
  async getFileInfo(relativePath) {
    const response = await (await openStorage()).match(`/${relativePath}`);
    return { sizeBytes: response ? (await response.blob()).size : 0, modifiedAtMs: Date.now() };
  },

  async getFreeSpaceBytes() {
    const { quota, usage } = await navigator.storage.estimate();
    return quota - usage;
  },

  async removeFile(relativePath) {
    await (await openStorage()).delete(`/${relativePath}`);
  },

  async removeDirectory(directory) {
    await Promise.all((await listRelativePaths(directory)).map(fileStore.removeFile));
  },

  async getUploadPart({ uri }) {
    return (await fetch(uri)).blob();
  },

  async shareFile({ uri }) {
    Object.assign(document.createElement('a'), {
      href: uri,
      download: fileNamesByUri.get(uri),
    }).click();
  },
};
