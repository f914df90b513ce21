// A large file on a slow connection can take many minutes, so the short timeout applies only to a stalled upload.
const STALL_TIMEOUT_MS = 60_000;
// Native, so it also ends an upload while Android has suspended JavaScript timers.
const TOTAL_TIMEOUT_MS = 30 * 60_000;

/**
 * Posts `fields` as a multipart form, without those that are null or undefined.
 * @param {object} fields `fields.file` comes from `fileStore.getUploadPart`.
 * @param {{ signal?: AbortSignal, onProgress?: (fraction: number) => void }} [options]
 */
export async function postMultipart(httpClient, path, fields, { signal, onProgress } = {}) {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== null && value !== undefined) formData.append(name, value);
  }

  const controller = new AbortController();
  const abortUpload = () => controller.abort();
  let stallTimeoutId = setTimeout(abortUpload, STALL_TIMEOUT_MS);
  signal?.addEventListener('abort', abortUpload);
  if (signal?.aborted) abortUpload();

  try {
    return await httpClient.post(path, formData, {
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: TOTAL_TIMEOUT_MS,
      signal: controller.signal,
      onUploadProgress({ progress = 0 }) {
        clearTimeout(stallTimeoutId);
        stallTimeoutId = setTimeout(abortUpload, STALL_TIMEOUT_MS);
        onProgress?.(progress);
      },
    });
  } finally {
    clearTimeout(stallTimeoutId);
  }
}
