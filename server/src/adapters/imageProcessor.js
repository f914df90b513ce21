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

// No file is read twice in a row, so libvips's cache would only hold memory.
sharp.cache(false);

function rejectDamagedImage() {
  throw new UnsupportedFileError('damaged', 'file is a truncated or damaged image');
}

export function createImageProcessor() {
  // Together these leave one of libuv's four threads for file access.
  const limitSmallImages = pLimit(2);
  const limitLargeImages = pLimit(1);

  /** Runs the sharp pipeline of `buildPipeline(metadata)` within the limits on pixels and concurrency. */
  async function decodeImage(filePath, buildPipeline) {
    const metadata = await sharp(filePath, { failOn: 'none', limitInputPixels: false })
      .metadata()
      .catch(rejectDamagedImage);
    const pixelCount = metadata.width * metadata.height;
    if (pixelCount > MAX_IMAGE_PIXEL_COUNT) {
      throw new UnsupportedFileError(
        'too_complex',
        `file has ${pixelCount} pixels; expected ${MAX_IMAGE_PIXEL_COUNT} at most`,
      );
    }
    const limitConcurrency = pixelCount > LARGE_IMAGE_PIXEL_COUNT ? limitLargeImages : limitSmallImages;
    return limitConcurrency(() => buildPipeline(metadata).toBuffer()).catch(rejectDamagedImage);
  }

  async function assertImageReadable(filePath, sizeBytes) {
    await decodeImage(filePath, ({ format, width, height, isProgressive }) => {
      if (
        format === 'jpeg' &&
        isProgressive &&
        width * height > sizeBytes * MAX_PROGRESSIVE_PIXELS_PER_BYTE
      ) {
        rejectDamagedImage();
      }
      // Every row of a progressive image depends on the file's tail.
      return sharp(filePath, { failOn: isProgressive ? 'none' : 'truncated' })
        .extract({ left: 0, top: 0, width: 1, height: Math.ceil(height * MIN_INTACT_FRACTION) })
        .raw();
    });
  }

  /** Returns an upright JPEG that fits in a square of `maxSidePx`. */
  function resizeImage(filePath, maxSidePx) {
    return decodeImage(filePath, () =>
      sharp(filePath, { failOn: 'none', autoOrient: true })
        .resize(maxSidePx, maxSidePx, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .jpeg(),
    );
  }

  return { assertImageReadable, resizeImage };
}
