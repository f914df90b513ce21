import { previewConfig } from './previewConfig';

/** Reads from server/dev/toolsServer.js. */
export async function fetchFromTools(path) {
  const response = await fetch(previewConfig.toolsUrl + path);
  return response.json();
}
