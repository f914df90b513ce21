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

  return { addProof };
}
