import { postMultipart } from './postMultipart';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

export function createMediaApi(httpClient) {
  /**
   * @param {Schemas['PhotoUpload']} upload
   * @returns {Promise<Schemas['Photo']>}
   */
  async function addJobPhoto(upload, options) {
    const response = await postMultipart(httpClient, '/media', upload, options);
    return response.data;
  }

  return { addJobPhoto };
}
