export const PDF_MIME = 'application/pdf';

const EXTENSIONS = { 'image/jpeg': 'jpg', 'image/png': 'png', 'image/webp': 'webp', [PDF_MIME]: 'pdf' };
// Whitespace, and the ASCII punctuation that a file system or a file URI may refuse.
const RESERVED_CHARACTERS_PATTERN = /[^\w()\u00c0-\uffff-]+/g;
// A file name has at most 255 bytes, and a character takes up to 4.
const MAX_BASE_NAME_LENGTH = 60;
const DEFAULT_BASE_NAME = 'Haulnote';

/** Other apps identify a shared file by its extension. */
export function getFileName(baseName, mime) {
  return mime in EXTENSIONS ? `${baseName}.${EXTENSIONS[mime]}` : baseName;
}

export function getFileMime(fileName) {
  return Object.keys(EXTENSIONS).find((mime) => fileName.endsWith(`.${EXTENSIONS[mime]}`));
}

/** The file reference of a chat or issue photo on the server. The app converts each to JPEG before it is sent. */
export function getPhotoReference(objectKey) {
  return { objectKey, mime: 'image/jpeg' };
}

/** The name that a recipient sees, such as "Permit 2027 28.pdf" for the title "Permit 2027/28". */
export function getSharedFileName(title, mime) {
  const characters = [...title.replace(RESERVED_CHARACTERS_PATTERN, ' ')];
  const baseName = characters.slice(0, MAX_BASE_NAME_LENGTH).join('').trim();
  return getFileName(baseName || DEFAULT_BASE_NAME, mime);
}
