import { readFile } from 'node:fs/promises';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { UnsupportedFileError } from '../domain/errors.js';
import { MAX_IMAGE_PIXEL_COUNT } from '../domain/media.js';

// The app sends 4 megapixels at most.
const LARGE_IMAGE_PIXEL_COUNT = 8_000_000;
// A file with a damaged tail is still a usable photo, so only this top part of it must be intact.
const MIN_INTACT_FRACTION = 1 / 3;
// The first scan of a progressive JPEG takes at least one bit for each block of 64 pixels.
const MAX_PROGRESSIVE_PIXELS_PER_BYTE = 512;
// sharp's errors have no code. It reports some damaged PNGs as "Unknown error".
const DECODER_ERROR_PATTERN = /corrupt header|unsupported image format|jpeg|png|webp|VipsIcc|^Unknown error/i;
const RESOURCE_ERROR_PATTERN = /memory|thread|timeout|(system|unix) error/i;

// No file is read twice in a row, so libvips's cache would only hold memory.
sharp.cache(false);

function rejectDamagedImage() {
  throw new UnsupportedFileError('damaged', 'file is a truncated or damaged image');
}

function isDamageError({ message }) {
  return DECODER_ERROR_PATTERN.test(message) && !RESOURCE_ERROR_PATTERN.test(message);
}

/**
 * Resolves with `runOperation(bytes)`. A client does not retry `unsupported_file`, so only the file's content may
 * cause it. Node reads the file, because libvips reports a read error as a damaged image.
 */
async function processFile(filePath, runOperation) {
  const bytes = await readFile(filePath);
  try {
    // libvips's threads share one error buffer, so a single message may be incomplete or another image's.
    return await runOperation(bytes).catch(() => runOperation(bytes));
  } catch (error) {
    if (isDamageError(error)) rejectDamagedImage();
    throw error;
  }
}

function readMetadata(bytes) {
  return sharp(bytes, { failOn: 'none', limitInputPixels: false }).metadata();
}

function buildIntactPartPipeline(bytes, { format, width, height, isProgressive }) {
  const isProgressiveJpeg = format === 'jpeg' && isProgressive;
  if (isProgressiveJpeg && width * height > bytes.length * MAX_PROGRESSIVE_PIXELS_PER_BYTE) {
    rejectDamagedImage();
  }

  // Every row of a progressive image depends on the file's tail.
  return sharp(bytes, { failOn: isProgressive ? 'none' : 'truncated' })
    .extract({ left: 0, top: 0, width: 1, height: Math.ceil(height * MIN_INTACT_FRACTION) })
    .raw();
}

export function createImageProcessor() {
  // Together these leave one of libuv's four threads for file access.
  const limitSmallImages = pLimit(2);
  const limitLargeImages = pLimit(1);

  /** Runs the sharp pipeline of `buildPipeline(bytes, metadata)` within the limits on pixels and concurrency. */
  async function decodeImage(filePath, buildPipeline) {
    const metadata = await limitSmallImages(processFile, filePath, readMetadata);
    const pixelCount = metadata.width * metadata.height;
    if (pixelCount > MAX_IMAGE_PIXEL_COUNT) {
      throw new UnsupportedFileError(
        'too_complex',
        `file has ${pixelCount} pixels; expected ${MAX_IMAGE_PIXEL_COUNT} at most`,
      );
    }
    const limitConcurrency = pixelCount > LARGE_IMAGE_PIXEL_COUNT ? limitLargeImages : limitSmallImages;
    return limitConcurrency(processFile, filePath, (bytes) => buildPipeline(bytes, metadata).toBuffer());
  }

  async function assertImageReadable(filePath) {
    await decodeImage(filePath, buildIntactPartPipeline);
  }

  /** Returns an upright JPEG that fits in a square of `maxSidePx`. */
  function resizeImage(filePath, maxSidePx) {
    return decodeImage(filePath, (bytes) =>
      sharp(bytes, { failOn: 'none', autoOrient: true })
        .resize(maxSidePx, maxSidePx, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .jpeg(),
    );
  }

  return { assertImageReadable, resizeImage };
}
