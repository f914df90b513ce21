/** @typedef {import('./apiTypes').components['schemas']} Schemas */

export function createReportsApi(httpClient) {
  /**
   * @param {import('./apiTypes').operations['getDeliveryReport']['parameters']['query']} params
   * @returns {Promise<Schemas['DeliveryReport']>}
   */
  async function getDeliveryReport(params) {
    const response = await httpClient.get('/reports/deliveries', { params });
    return response.data;
  }

  /**
   * @param {import('./apiTypes').operations['listDeliveries']['parameters']['query']} params
   * @returns {Promise<Schemas['JobPage']>}
   */
  async function listDeliveries(params) {
    const response = await httpClient.get('/reports/deliveries/jobs', { params });
    return response.data;
  }

  /** @returns {Promise<Schemas['DriverMonth']>} */
  async function getDriverMonth() {
    const response = await httpClient.get('/reports/driver-month');
    return response.data;
  }

  return { getDeliveryReport, listDeliveries, getDriverMonth };
}
