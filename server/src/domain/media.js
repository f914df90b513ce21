import { UnsupportedFileError, ValidationError } from './errors.js';

export const MAX_FILE_SIZE_BYTES = 15 * 1024 * 1024;
// Admits a 50-megapixel camera. Decoding a progressive JPEG takes up to 6 bytes a pixel.
export const MAX_IMAGE_PIXEL_COUNT = 52_000_000;
export const PDF_TYPE = 'application/pdf';
export const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
export const IMAGE_AND_PDF_TYPES = [...IMAGE_TYPES, PDF_TYPE];

export function assertFileAllowed({ mime, sizeBytes }, allowedTypes) {
  if (sizeBytes === 0) throw new ValidationError({ path: 'file', message: 'must not be empty' });
  if (!allowedTypes.includes(mime)) {
    throw new UnsupportedFileError(
      'type',
      `file has detected type "${mime ?? 'unknown'}"; expected one of ${allowedTypes.join(', ')}`,
    );
  }
}
