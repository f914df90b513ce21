/** @typedef {import('./apiTypes').components['schemas']} Schemas */

export function createProfileApi(httpClient) {
  /** @returns {Promise<Schemas['Profile']>} */
  async function getProfile() {
    const response = await httpClient.get('/me');
    return response.data;
  }

  /** @returns {Promise<Schemas['Profile']>} */
  async function requestDeletion() {
    const response = await httpClient.post('/me/deletion-request');
    return response.data;
  }

  /** @returns {Promise<Schemas['Profile']>} */
  async function withdrawDeletionRequest() {
    const response = await httpClient.delete('/me/deletion-request');
    return response.data;
  }

  /**
   * @param {Schemas['ProfileChanges']} changes
   * @returns {Promise<Schemas['Profile']>}
   */
  async function editProfile(changes) {
    const response = await httpClient.patch('/me', changes);
    return response.data;
  }

  return { getProfile, editProfile, requestDeletion, withdrawDeletionRequest };
}
