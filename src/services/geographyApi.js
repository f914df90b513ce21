/** @typedef {import('./apiTypes').components['schemas']} Schemas */

export function createGeographyApi(httpClient) {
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

  /**
   * @param {import('./apiTypes').operations['getBasemap']['parameters']['query']} bounds
   * @returns {Promise<Schemas['Basemap']>}
   */
  async function getBasemap(bounds) {
    const response = await httpClient.get('/basemap', { params: bounds });
    return response.data;
  }

  /** @returns {Promise<Schemas['LocationDescription']>} */
  async function getLocationDescription({ lat, lng }) {
    const response = await httpClient.get('/location-description', { params: { lat, lng } });
    return response.data;
  }

  /** @returns {Promise<Schemas['SuggestedPin']>} */
  async function getSuggestedPin({ name, lat, lng }) {
    const response = await httpClient.get('/suggested-pin', { params: { name, lat, lng } });
    return response.data;
  }

  return { listUsedSites, getSuggestedPin, geocodeQuery, getBasemap, getLocationDescription };
}
