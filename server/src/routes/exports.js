import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

// A client that reads nothing for this long would keep other exports waiting.
const STALLED_DOWNLOAD_TIMEOUT_MS = 60_000;

/**
 * A route handler that runs `sendExport(request, response, signal)` within the process's limit on concurrent
 * exports. `signal` aborts when the client disconnects.
 */
export function handleExport({ exportLimit }, sendExport) {
  return async (request, response) => {
    const controller = new AbortController();
    const { signal } = controller;
    if (response.closed) return;
    response.once('close', () => controller.abort());
    try {
      await exportLimit.runExport(request.user.id, signal, () => sendExport(request, response, signal));
    } catch (error) {
      const isClientAbort =
        signal.aborted && (error.name === 'AbortError' || error.code === 'ERR_STREAM_PREMATURE_CLOSE');
      if (!isClientAbort) throw error;
    }
  };
}

/**
 * Resolves after the last byte. A failure closes the socket, so that a partial file cannot pass as a complete one.
 * @param {{ fileName: string, content: Buffer | string | AsyncIterable<Buffer | string> }} file
 */
export async function sendFile(response, { fileName, content }) {
  response.attachment(fileName).set('Cache-Control', 'private, no-store');
  if (Buffer.isBuffer(content)) response.set('Content-Length', content.length);
  response.setTimeout(STALLED_DOWNLOAD_TIMEOUT_MS);
  await pipeline(Readable.from(content), response);
}
