import { postMultipart } from './postMultipart';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */
/** @typedef {import('./apiTypes').operations} Operations */

export function createAccountsApi(httpClient) {
  /**
   * @param {Operations['listUsers']['parameters']['query']} params
   * @returns {Promise<Schemas['UserPage']>}
   */
  async function listUsers(params) {
    const response = await httpClient.get('/users', { params });
    return response.data;
  }

  /**
   * @param {string} userId
   * @returns {Promise<Schemas['User']>}
   */
  async function getUser(userId) {
    const response = await httpClient.get(`/users/${userId}`);
    return response.data;
  }

  /**
   * @param {string} userId
   * @param {Schemas['UserChanges']} changes
   * @returns {Promise<Schemas['User']>}
   */
  async function editUser(userId, changes) {
    const response = await httpClient.patch(`/users/${userId}`, changes);
    return response.data;
  }

  /**
   * @param {string} userId
   * @returns {Promise<Schemas['User']>}
   */
  async function deactivateUser(userId) {
    const response = await httpClient.post(`/users/${userId}/deactivate`);
    return response.data;
  }

  /**
   * @param {string} userId
   * @returns {Promise<Schemas['User']>}
   */
  async function reactivateUser(userId) {
    const response = await httpClient.post(`/users/${userId}/reactivate`);
    return response.data;
  }

  /**
   * @param {Operations['listTransporters']['parameters']['query']} params
   * @returns {Promise<Schemas['TransporterPage']>}
   */
  async function listTransporters(params) {
    const response = await httpClient.get('/transporters', { params });
    return response.data;
  }

  /**
   * @param {Operations['listInvitations']['parameters']['query']} params
   * @returns {Promise<Schemas['InvitationPage']>}
   */
  async function listInvitations(params) {
    const response = await httpClient.get('/invitations', { params });
    return response.data;
  }

  /**
   * @param {Schemas['InvitationInput']} invitation
   * @returns {Promise<Schemas['Invitation']>}
   */
  async function createInvitation(invitation) {
    const response = await httpClient.post('/invitations', invitation);
    return response.data;
  }

  /**
   * @param {string} invitationId
   * @returns {Promise<Schemas['Invitation']>}
   */
  async function revokeInvitation(invitationId) {
    const response = await httpClient.post(`/invitations/${invitationId}/revoke`);
    return response.data;
  }

  /**
   * @param {string} invitationId
   * @returns {Promise<Schemas['Invitation']>}
   */
  async function renewInvitation(invitationId) {
    const response = await httpClient.post(`/invitations/${invitationId}/renew`);
    return response.data;
  }

  /**
   * @param {string} invitationId
   * @returns {Promise<Schemas['Invitation']>}
   */
  async function sendInvitationSms(invitationId) {
    const response = await httpClient.post(`/invitations/${invitationId}/sms`);
    return response.data;
  }

  /**
   * @param {string} invitationId
   * @returns {Promise<Schemas['SignInCode']>}
   */
  async function issueInvitationCode(invitationId) {
    const response = await httpClient.post(`/invitations/${invitationId}/sign-in-code`);
    return response.data;
  }

  /**
   * @param {string} userId
   * @returns {Promise<Schemas['SignInCode']>}
   */
  async function issueUserCode(userId) {
    const response = await httpClient.post(`/users/${userId}/sign-in-code`);
    return response.data;
  }

  /**
   * @param {Schemas['InvitationBatchInput']} batch
   * @returns {Promise<Schemas['InvitationBatch']>}
   */
  async function createInvitationBatch(batch) {
    const response = await httpClient.post('/invitation-batches', batch);
    return response.data;
  }

  /**
   * @param {Schemas['DriverImportUpload']} upload
   * @returns {Promise<Schemas['DriverImport']>}
   */
  async function previewDriverImport(upload, options) {
    const response = await postMultipart(httpClient, '/driver-imports', upload, options);
    return response.data;
  }

  /**
   * @param {string} transporterId
   * @param {Schemas['TransporterChanges']} changes
   * @returns {Promise<Schemas['Transporter']>}
   */
  async function editTransporter(transporterId, changes) {
    const response = await httpClient.patch(`/transporters/${transporterId}`, changes);
    return response.data;
  }

  /** @param {string} transporterId */
  async function deleteTransporter(transporterId) {
    await httpClient.delete(`/transporters/${transporterId}`);
  }

  return {
    listUsers,
    getUser,
    editUser,
    deactivateUser,
    reactivateUser,
    listTransporters,
    listInvitations,
    createInvitation,
    revokeInvitation,
    renewInvitation,
    sendInvitationSms,
    issueInvitationCode,
    issueUserCode,
    createInvitationBatch,
    previewDriverImport,
    editTransporter,
    deleteTransporter,
  };
}
