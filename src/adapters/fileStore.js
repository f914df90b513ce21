import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { AppError } from '../utils/errors';
import { getFileName } from '../utils/files';
import { generateId } from './generateId';

const MIN_FREE_SPACE_BYTES = 1024 * 1024;

function getFile(relativePath) {
  return new File(Paths.document, relativePath);
}

function prepareDestination(relativePath) {
  const file = getFile(relativePath);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** Files in the app's document directory, addressed by relative path: an app update can move that directory. */
export const fileStore = {
  async saveFile(sourceUri, relativePath) {
    const sourceFile = new File(sourceUri);
    if (!sourceFile.exists) {
      throw new AppError('file_missing', `The source of "${relativePath}" does not exist`);
    }
    await sourceFile.copy(prepareDestination(relativePath), { overwrite: true });
  },

  /** Resolves with the file's URI. An interrupted download leaves nothing at `relativePath`. */
  async downloadFile({ url, headers, onProgress }, relativePath) {
    // `totalBytes` is -1 for a response of unknown length.
    const reportProgress = ({ bytesWritten, totalBytes }) =>
      totalBytes > 0 && onProgress(bytesWritten / totalBytes);
    const options = { headers, onProgress: onProgress && reportProgress };
    const temporaryFile = new File(Paths.cache, generateId());
    await File.downloadFileAsync(url, temporaryFile, options).catch((error) => {
      // Android leaves the part that it has received.
      if (temporaryFile.exists) temporaryFile.delete();
      throw new AppError('download_failed', `Cannot download "${relativePath}"`, { cause: error });
    });
    const destination = prepareDestination(relativePath);
    await temporaryFile.move(destination, { overwrite: true });
    return destination.uri;
  },

  /** Resolves with null when the file does not exist. */
  async findFileUri(relativePath) {
    const file = getFile(relativePath);
    return file.exists ? file.uri : null;
  },

  /** Creates the file when it does not exist. */
  async appendText(relativePath, text) {
    // On iOS, appending to a full disk raises a native exception in place of an error.
    if (Paths.availableDiskSpace < MIN_FREE_SPACE_BYTES) {
      throw new AppError(
        'storage_full',
        `Less than ${MIN_FREE_SPACE_BYTES} bytes are free for "${relativePath}"`,
      );
    }
    prepareDestination(relativePath).write(text, { append: true });
  },

  /** Resolves with null when the file does not exist. */
  async readText(relativePath) {
    const file = getFile(relativePath);
    return file.exists ? file.text() : null;
  },

  async listFileNames(relativePath) {
    const directory = new Directory(Paths.document, relativePath);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  async getFileInfo(relativePath) {
    const file = getFile(relativePath);
    return { sizeBytes: file.size, modifiedAtMs: file.lastModified };
  },

  getFreeSpaceBytes: async () => Paths.availableDiskSpace,

  async removeFile(relativePath) {
    const file = getFile(relativePath);
    if (file.exists) file.delete();
  },

  async removeDirectory(relativePath) {
    const directory = new Directory(Paths.document, relativePath);
    if (directory.exists) directory.delete();
  },

  /** The value to append to a FormData. React Native streams the file from its URI. */
  async getUploadPart({ uri, mime }) {
    return { uri, type: mime, name: getFileName('upload', mime) };
  },

  async shareFile({ uri, mime }) {
    await shareAsync(uri, { mimeType: mime });
  },
};
