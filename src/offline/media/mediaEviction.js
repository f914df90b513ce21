export const MAX_OPTIONAL_SIZE_BYTES = 100 * 1024 * 1024;
export const MAX_OPTIONAL_AGE_MS = 7 * 24 * 60 * 60 * 1000;

/**
 * The saved files to remove. A required file always stays. Any other stays while a cached record refers to it,
 * for MAX_OPTIONAL_AGE_MS at most, and the newest first within MAX_OPTIONAL_SIZE_BYTES.
 * @param {{ objectKey: string, sizeBytes: number, modifiedAtMs: number }[]} savedFiles
 * @param {{ requiredKeys: Set<string>, referencedKeys: Set<string>, currentTimeMs: number }} state
 */
export function selectFilesToEvict(savedFiles, { requiredKeys, referencedKeys, currentTimeMs }) {
  const optionalFiles = savedFiles
    .filter((file) => !requiredKeys.has(file.objectKey))
    .sort((first, second) => second.modifiedAtMs - first.modifiedAtMs);

  const evictedFiles = [];
  let keptSizeBytes = 0;
  for (const file of optionalFiles) {
    const isKept =
      referencedKeys.has(file.objectKey) &&
      currentTimeMs - file.modifiedAtMs <= MAX_OPTIONAL_AGE_MS &&
      keptSizeBytes + file.sizeBytes <= MAX_OPTIONAL_SIZE_BYTES;
    if (isKept) keptSizeBytes += file.sizeBytes;
    else evictedFiles.push(file);
  }
  return evictedFiles;
}
