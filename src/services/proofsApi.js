import { postMultipart } from './postMultipart';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

export function createProofsApi(httpClient) {
  /**
   * @param {Schemas['ProofUpload']} upload
   * @returns {Promise<Schemas['Proof']>}
   */
  async function addProof(upload, options) {
    const response = await postMultipart(httpClient, '/proofs', upload, options);
    return response.data;
  }

  /**
   * @param {import('./apiTypes').operations['listPendingProofs']['parameters']['query']} params
   * @returns {Promise<Schemas['ProofQueuePage']>}
   */
  async function listPendingProofs(params) {
    const response = await httpClient.get('/proofs', { params });
    return response.data;
  }

  /**
   * @param {string} proofId
   * @returns {Promise<Schemas['ProofDetail']>}
   */
  async function getProof(proofId) {
    const response = await httpClient.get(`/proofs/${proofId}`);
    return response.data;
  }

  /**
   * @param {string} proofId
   * @param {Schemas['ProofReviewInput']} reviewInput
   * @returns {Promise<Schemas['ProofDetail']>}
   */
  async function reviewProof(proofId, reviewInput) {
    const response = await httpClient.post(`/proofs/${proofId}/review`, reviewInput);
    return response.data;
  }

  return { addProof, listPendingProofs, getProof, reviewProof };
}
