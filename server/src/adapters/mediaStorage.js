import { createHash } from 'node:crypto';
import { createReadStream, statSync } from 'node:fs';
import { access, constants, mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { fileTypeFromFile } from 'file-type';
import sharp from 'sharp';
import { StartupError } from '../domain/errors.js';

const OBJECT_KEY_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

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

/** Identifies a file by its content. `mime` is null when the type is unknown. */
async function inspectUpload(uploadPath) {
  const hash = createHash('sha256');
  const [fileType, { size }] = await Promise.all([
    fileTypeFromFile(uploadPath),
    stat(uploadPath),
    pipeline(createReadStream(uploadPath), hash),
  ]);
  return { mime: fileType?.mime ?? null, sizeBytes: size, sha256: hash.digest('hex') };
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

  /** Resolves once the file and its directory entry are durable. */
  async function storeUpload(uploadPath, objectKey) {
    const filePath = getFilePath(objectKey);
    await flushToDisk(uploadPath);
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

  /** Returns an upright JPEG that fits in a square of `maxSidePx`. */
  function resizeImage(objectKey, maxSidePx) {
    return sharp(getFilePath(objectKey), { failOn: 'none', autoOrient: true })
      .resize(maxSidePx, maxSidePx, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer();
  }

  return {
    uploadDirectory,
    getFilePath,
    inspectUpload,
    storeUpload,
    removeUnconfirmedMarker,
    listUnconfirmedKeysBefore,
    removeUploadsBefore,
    resizeImage,
    removeUpload: (uploadPath) => rm(uploadPath, { force: true }),
    removeFile: (objectKey) => rm(getFilePath(objectKey), { force: true }),
  };
}
