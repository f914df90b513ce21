import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir, open, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { fileTypeFromFile } from 'file-type';
import sharp from 'sharp';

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

/** Uploads stream into `uploadDirectory`, on the same file system, so that storing one is an atomic rename. */
export async function createMediaStorage(mediaDirectory) {
  const uploadDirectory = path.join(mediaDirectory, 'uploads');
  await mkdir(uploadDirectory, { recursive: true });

  function getFilePath(objectKey) {
    return path.join(mediaDirectory, objectKey.slice(0, 2), objectKey);
  }

  /** Resolves once the file and its directory entry are durable. */
  async function storeUpload(uploadPath, objectKey) {
    const filePath = getFilePath(objectKey);
    await flushToDisk(uploadPath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await rename(uploadPath, filePath);
    await Promise.all([flushToDisk(path.dirname(filePath)), flushToDisk(mediaDirectory)]);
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
    resizeImage,
    removeUpload: (uploadPath) => rm(uploadPath, { force: true }),
    removeFile: (objectKey) => rm(getFilePath(objectKey), { force: true }),
  };
}
