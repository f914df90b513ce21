import { readdir } from 'node:fs/promises';

/** The names of all files under MEDIA_DIRECTORY, stored or temporary. A stored file's name is its `objectKey`. */
export async function listMediaFileNames(server) {
  const { mediaDirectory } = server.dependencies.config;
  const entries = await readdir(mediaDirectory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
}

/** The names of the files that have no `media` row. */
export async function listOrphanFileNames(server) {
  const objectKeys = await server.dependencies.db('media').select('objectKey');
  const fileNames = await listMediaFileNames(server);
  return fileNames.filter((name) => !objectKeys.some(({ objectKey }) => objectKey === name));
}
