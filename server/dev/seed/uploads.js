import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Writes `content` where the HTTP layer would have streamed it, and returns the `uploadPath` for a service. */
export async function writeUpload({ mediaStorage }, content) {
  const uploadPath = path.join(mediaStorage.uploadDirectory, randomUUID());
  await writeFile(uploadPath, content);
  return uploadPath;
}
