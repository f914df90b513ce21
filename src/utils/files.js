export const PDF_MIME = 'application/pdf';

const EXTENSIONS = { 'image/jpeg': 'jpg', 'image/png': 'png', 'image/webp': 'webp', [PDF_MIME]: 'pdf' };

/** Other apps identify a shared file by its extension. */
export function getFileName(baseName, mime) {
  return `${baseName}.${EXTENSIONS[mime]}`;
}

/** The file reference of a chat or issue photo on the server. The app converts each to JPEG before it is sent. */
export function getPhotoReference(objectKey) {
  return { objectKey, mime: 'image/jpeg' };
}
