export const PDF_MIME = 'application/pdf';

const EXTENSIONS = { 'image/jpeg': 'jpg', 'image/png': 'png', 'image/webp': 'webp', [PDF_MIME]: 'pdf' };

/** Other apps identify a shared file by its extension. */
export function getFileName(baseName, mime) {
  return `${baseName}.${EXTENSIONS[mime]}`;
}
