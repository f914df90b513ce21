import { ValidationError } from '../domain/errors.js';

/** The temporary path of the request's `file` part. */
export function getUploadPath({ file }) {
  if (!file) throw new ValidationError({ path: 'file', message: 'must be a file part with a filename' });
  return file.path;
}

/** Multipart fields are strings; the contract's patterns guarantee a decimal point or comma at most. */
export function parseOptionalDecimal(text) {
  return text?.trim() ? Number(text.replace(',', '.')) : null;
}
