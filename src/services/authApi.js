/** @typedef {import('./apiTypes').components['schemas']} Schemas */

export function createAuthApi(httpClient) {
  /** @param {Schemas['CodeRequest']} codeRequest */
  async function requestCode(codeRequest) {
    await httpClient.post('/auth/request-code', codeRequest);
  }

  /**
   * @param {Schemas['CodeVerification']} verification
   * @returns {Promise<Schemas['Session']>}
   */
  async function verifyCode(verification) {
    const response = await httpClient.post('/auth/verify', verification);
    return response.data;
  }

  /** @param {Schemas['Session']['token']} token */
  async function revokeToken(token) {
    await httpClient.post('/auth/sign-out', undefined, { token });
  }

  return { requestCode, verifyCode, revokeToken };
}
