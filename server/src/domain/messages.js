import { ValidationError } from './errors.js';
import { normalizeLine } from './text.js';

const MAX_PREVIEW_LENGTH = 120;

export function assertMessageNotEmpty({ text, photoKey }) {
  if (!text && !photoKey) {
    throw new ValidationError({ path: 'text', message: 'must not be blank without photoKey' });
  }
}

/** The start of a message on one line, for a notification. */
export function formatMessagePreview(text) {
  // Slicing the string itself could split a surrogate pair, which jsonb rejects.
  const codePoints = [...normalizeLine(text)];
  const ellipsis = codePoints.length > MAX_PREVIEW_LENGTH ? '…' : '';
  return codePoints.slice(0, MAX_PREVIEW_LENGTH).join('') + ellipsis;
}
