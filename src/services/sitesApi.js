/** @typedef {import('./apiTypes').components['schemas']} Schemas */

export function createSitesApi(httpClient) {
  /**
   * @param {string} query
   * @returns {Promise<Schemas['SitePage']>}
   */
  async function listUsedSites(query) {
    const response = await httpClient.get('/sites', { params: { query } });
    return response.data;
  }

  /**
   * @param {string} query
   * @returns {Promise<Schemas['GeocodeResultPage']>}
   */
  async function geocodeQuery(query) {
    const response = await httpClient.get('/geocode', { params: { query } });
    return response.data;
  }

  return { listUsedSites, geocodeQuery };
}
