/** @typedef {import('./apiTypes').components['schemas']} Schemas */

export function createProfileApi(httpClient) {
  /** @returns {Promise<Schemas['Profile']>} */
  async function getProfile() {
    const response = await httpClient.get('/me');
    return response.data;
  }

  return { getProfile };
}
