import { ApiError, ValidationError } from './errors.js';

export const MAX_FILE_SIZE_BYTES = 15 * 1024 * 1024;
export const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
export const IMAGE_AND_PDF_TYPES = [...IMAGE_TYPES, 'application/pdf'];

export function assertFileAllowed({ mime, sizeBytes }, allowedTypes) {
  if (sizeBytes === 0) throw new ValidationError({ path: 'file', message: 'must not be empty' });
  if (!allowedTypes.includes(mime)) {
    throw new ApiError(
      415,
      'unsupported_file',
      `file has detected type "${mime ?? 'unknown'}"; expected one of ${allowedTypes.join(', ')}`,
    );
  }
}
