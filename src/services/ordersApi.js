import { postMultipart } from './postMultipart';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

// Closing an order cancels its jobs one at a time.
const CLOSE_TIMEOUT_MS = 60_000;

export function createOrdersApi(httpClient) {
  /** @returns {Promise<Schemas['OfficeSummary']>} */
  async function getOfficeSummary() {
    const response = await httpClient.get('/office-summary');
    return response.data;
  }

  /**
   * @param {import('./apiTypes').operations['listOrders']['parameters']['query']} params
   * @returns {Promise<Schemas['OrderPage']>}
   */
  async function listOrders(params) {
    const response = await httpClient.get('/orders', { params });
    return response.data;
  }

  /** @returns {Promise<Schemas['Order']>} */
  async function getOrder(orderId) {
    const response = await httpClient.get(`/orders/${orderId}`);
    return response.data;
  }

  /** @param {Schemas['OrderInput']} input */
  async function createOrder(input) {
    const response = await httpClient.post('/orders', input);
    return response.data;
  }

  /** @param {Schemas['OrderChanges']} changes */
  async function editOrder(orderId, changes) {
    const response = await httpClient.patch(`/orders/${orderId}`, changes);
    return response.data;
  }

  /** @param {Schemas['OrderClosure']} closure */
  async function closeOrder(orderId, closure) {
    const response = await httpClient.post(`/orders/${orderId}/close`, closure, {
      timeout: CLOSE_TIMEOUT_MS,
    });
    return response.data;
  }

  async function reopenOrder(orderId) {
    const response = await httpClient.post(`/orders/${orderId}/reopen`);
    return response.data;
  }

  async function setSelfAssignment(orderId, canSelfAssign) {
    const response = await httpClient.put(`/orders/${orderId}/self-assignment`, { canSelfAssign });
    return response.data;
  }

  /** @returns {Promise<Schemas['OrderPage']>} */
  async function listLinkableOrders(jobId) {
    const response = await httpClient.get(`/jobs/${jobId}/linkable-orders`);
    return response.data;
  }

  /** @returns {Promise<Schemas['JobDetail']>} */
  async function linkJobToOrder(jobId, orderId) {
    const response = await httpClient.put(`/jobs/${jobId}/order`, { orderId });
    return response.data;
  }

  /** @returns {Promise<Schemas['NextLoadOffer']>} */
  async function getNextLoadOffer() {
    const response = await httpClient.get('/next-load-offer');
    return response.data;
  }

  /** @returns {Promise<Schemas['JobDetail']>} */
  async function takeNextLoad(previousJobId, input) {
    const response = await httpClient.post(`/jobs/${previousJobId}/next-load`, input);
    return response.data;
  }

  /** @returns {Promise<Schemas['TicketSitePage']>} */
  async function listTicketSites() {
    const response = await httpClient.get('/ticket-sites');
    return response.data;
  }

  /**
   * @param {Schemas['TicketReconciliationInput']} fields
   * @returns {Promise<Schemas['TicketReconciliation']>}
   */
  async function reconcileTickets(fields, options) {
    const response = await postMultipart(httpClient, '/ticket-reconciliations', fields, options);
    return response.data;
  }

  /**
   * @param {Schemas['ProofAcceptanceInput']['proofs']} proofs
   * @returns {Promise<Schemas['ProofAcceptance']>}
   */
  async function acceptProofs(proofs) {
    const response = await httpClient.post('/proof-acceptances', { proofs });
    return response.data;
  }

  return {
    getOfficeSummary,
    listOrders,
    getOrder,
    createOrder,
    editOrder,
    closeOrder,
    reopenOrder,
    setSelfAssignment,
    listLinkableOrders,
    linkJobToOrder,
    getNextLoadOffer,
    takeNextLoad,
    listTicketSites,
    reconcileTickets,
    acceptProofs,
  };
}
