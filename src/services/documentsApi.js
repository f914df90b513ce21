import { postMultipart } from './postMultipart';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

export function createDocumentsApi(httpClient) {
  /**
   * @param {import('./apiTypes').operations['listDocuments']['parameters']['query']} params
   * @returns {Promise<Schemas['DocumentPage']>}
   */
  async function listDocuments(params) {
    const response = await httpClient.get('/documents', { params });
    return response.data;
  }

  /**
   * @param {string} documentId
   * @returns {Promise<Schemas['Document']>}
   */
  async function getDocument(documentId) {
    const response = await httpClient.get(`/documents/${documentId}`);
    return response.data;
  }

  /**
   * @param {Schemas['DocumentUpload']} upload
   * @returns {Promise<Schemas['Document']>}
   */
  async function addDocument(upload, options) {
    const response = await postMultipart(httpClient, '/documents', upload, options);
    return response.data;
  }

  /**
   * @param {string} documentId
   * @param {Schemas['DocumentChanges']} changes
   * @returns {Promise<Schemas['Document']>}
   */
  async function editDocument(documentId, changes) {
    const response = await httpClient.patch(`/documents/${documentId}`, changes);
    return response.data;
  }

  /** @param {Schemas['Document']['id']} documentId */
  async function deleteDocument(documentId) {
    await httpClient.delete(`/documents/${documentId}`);
  }

  /**
   * @param {string[]} registrations Without commas.
   * @returns {Promise<Schemas['VehicleWarnings']>}
   */
  async function listVehicleWarnings(registrations) {
    const response = await httpClient.get('/vehicle-warnings', {
      params: { registrations: registrations.join(',') },
    });
    return response.data;
  }

  return { listDocuments, getDocument, addDocument, editDocument, deleteDocument, listVehicleWarnings };
}
