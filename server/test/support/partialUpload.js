import http from 'node:http';
import { onTestFinished } from 'vitest';
import { TICKET_JPEG } from './jobFixtures.js';
import { listOrphanFileNames } from './mediaFiles.js';
import { waitUntil } from './waitUntil.js';

/**
 * Sends half of a proof, and resolves once the server is writing it to disk. `finishUpload` sends the rest, and
 * resolves with the response's status or the connection's error code.
 */
export async function startPartialUpload(server, user, fields) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.set(name, value);
  form.set('file', new Blob([TICKET_JPEG]), 'upload.jpg');
  const encodedForm = new Response(form);
  const body = Buffer.from(await encodedForm.arrayBuffer());
  const splitIndex = Math.floor(body.length / 2);
  const previousFileNames = await listOrphanFileNames(server);

  const request = http.request(`${server.url}/proofs`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${user.token}`,
      'Content-Type': encodedForm.headers.get('Content-Type'),
    },
  });
  const outcome = new Promise((resolve) => {
    request.on('response', (response) => resolve(response.resume().statusCode));
    request.on('error', (error) => resolve(error.code));
  });
  onTestFinished(() => request.destroy());
  request.write(body.subarray(0, splitIndex));
  await waitUntil(async () => (await listOrphanFileNames(server)).length > previousFileNames.length);

  function finishUpload() {
    request.end(body.subarray(splitIndex));
    return outcome;
  }

  return { finishUpload };
}
