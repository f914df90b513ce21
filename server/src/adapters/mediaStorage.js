import { createHash } from 'node:crypto';
import { createReadStream, statSync } from 'node:fs';
import { access, constants, mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { fileTypeFromFile } from 'file-type';
import { StartupError } from '../domain/errors.js';
import { PDF_TYPE } from '../domain/media.js';

const OBJECT_KEY_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
// PDF readers accept a header anywhere in this range, such as after a line break or a byte order mark.
const PDF_HEADER_RANGE_BYTES = 1024;

async function createWritableDirectory(directory) {
  try {
    await mkdir(directory, { recursive: true });
    await access(directory, constants.W_OK);
  } catch (error) {
    throw new StartupError(`Cannot write to ${directory} (MEDIA_DIRECTORY): ${error.code}`);
  }
}

/** A request may remove its file between the listing and the `stat`. */
async function listFileNamesBefore(directory, thresholdTime) {
  const fileNames = await readdir(directory);
  return fileNames.filter(
    (fileName) => statSync(path.join(directory, fileName), { throwIfNoEntry: false })?.mtime < thresholdTime,
  );
}

async function flushToDisk(entryPath) {
  const handle = await open(entryPath);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Returns null when the type is unknown. */
async function detectMimeType(filePath) {
  const mime = (await fileTypeFromFile(filePath))?.mime ?? null;
  // These formats can contain a PDF.
  if (mime?.startsWith('image/') || mime === 'application/zip') return mime;
  const head = await buffer(createReadStream(filePath, { end: PDF_HEADER_RANGE_BYTES - 1 }));
  return head.includes('%PDF') ? PDF_TYPE : mime;
}

/** Identifies a file by its content. Also flushes it, so that `storeUpload` is quick within a transaction. */
async function inspectUpload(uploadPath) {
  const hash = createHash('sha256');
  const [mime, { size }] = await Promise.all([
    detectMimeType(uploadPath),
    stat(uploadPath),
    pipeline(createReadStream(uploadPath), hash),
    flushToDisk(uploadPath),
  ]);
  return { mime, sizeBytes: size, sha256: hash.digest('hex') };
}

/**
 * Uploads stream into `uploadDirectory`, on the same file system, so that storing one is an atomic rename. An empty
 * marker in `markerDirectory` represents each stored file whose upload has not been acknowledged yet.
 */
export async function createMediaStorage(mediaDirectory) {
  const uploadDirectory = path.join(mediaDirectory, 'uploads');
  const markerDirectory = path.join(mediaDirectory, 'unconfirmed');
  for (const directory of [mediaDirectory, uploadDirectory, markerDirectory]) {
    await createWritableDirectory(directory);
  }

  function getFilePath(objectKey) {
    return path.join(mediaDirectory, objectKey.slice(0, 2), objectKey);
  }

  /** Follows `inspectUpload`. Resolves once the file and its directory entry are durable. */
  async function storeUpload(uploadPath, objectKey) {
    const filePath = getFilePath(objectKey);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(path.join(markerDirectory, objectKey), '');
    await rename(uploadPath, filePath);
    await Promise.all([flushToDisk(path.dirname(filePath)), flushToDisk(mediaDirectory)]);
  }

  async function removeUnconfirmedMarker(objectKey) {
    await rm(path.join(markerDirectory, objectKey), { force: true });
    await flushToDisk(markerDirectory);
  }

  async function listUnconfirmedKeysBefore(thresholdTime) {
    const fileNames = await listFileNamesBefore(markerDirectory, thresholdTime);
    return fileNames.filter((fileName) => OBJECT_KEY_PATTERN.test(fileName));
  }

  async function removeUploadsBefore(thresholdTime) {
    for (const fileName of await listFileNamesBefore(uploadDirectory, thresholdTime)) {
      await rm(path.join(uploadDirectory, fileName), { force: true });
    }
  }

  function hasFile(objectKey) {
    return access(getFilePath(objectKey)).then(
      () => true,
      (error) => {
        if (error.code === 'ENOENT') return false;
        throw error;
      },
    );
  }

  return {
    uploadDirectory,
    getFilePath,
    inspectUpload,
    storeUpload,
    removeUnconfirmedMarker,
    listUnconfirmedKeysBefore,
    removeUploadsBefore,
    hasFile,
    removeUpload: (uploadPath) => rm(uploadPath, { force: true }),
    removeFile: (objectKey) => rm(getFilePath(objectKey), { force: true }),
  };
}
