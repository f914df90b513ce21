/** @typedef {import('./apiTypes').components['schemas']} Schemas */

// Closing and voiding write to every load of the statement.
const WRITE_OPTIONS = { timeout: 60_000 };

export function createStatementsApi(httpClient) {
  /** @returns {Promise<Schemas['StatementDraftPage']>} */
  async function listDrafts() {
    const response = await httpClient.get('/statement-drafts');
    return response.data;
  }

  /** @returns {Promise<Schemas['StatementDraft']>} */
  async function getDraft({ transporterId, ...params }) {
    const response = await httpClient.get(`/statement-drafts/${transporterId}`, { params });
    return response.data;
  }

  /** @returns {Promise<Schemas['StatementLinePage']>} */
  async function listDraftLines({ transporterId, ...params }) {
    const response = await httpClient.get(`/statement-drafts/${transporterId}/lines`, { params });
    return response.data;
  }

  /** @returns {Promise<Schemas['JobPage']>} */
  async function listExcludedJobs({ transporterId, ...params }) {
    const response = await httpClient.get(`/statement-drafts/${transporterId}/excluded-jobs`, { params });
    return response.data;
  }

  /** @param {Schemas['StandingWaiver']} waiver */
  async function setStandingWaiver(jobId, waiver) {
    await httpClient.put(`/jobs/${jobId}/standing-waiver`, waiver);
  }

  /** @returns {Promise<Schemas['StatementPage']>} */
  async function listStatements(params) {
    const response = await httpClient.get('/statements', { params });
    return response.data;
  }

  /** @returns {Promise<Schemas['Statement']>} */
  async function getStatement(statementId) {
    const response = await httpClient.get(`/statements/${statementId}`);
    return response.data;
  }

  /** @returns {Promise<Schemas['StatementLinePage']>} */
  async function listStatementLines({ statementId, ...params }) {
    const response = await httpClient.get(`/statements/${statementId}/lines`, { params });
    return response.data;
  }

  /** @param {Schemas['StatementInput']} input */
  async function closeStatement(input) {
    const response = await httpClient.post('/statements', input, WRITE_OPTIONS);
    return response.data;
  }

  async function voidStatement(statementId, reason) {
    const response = await httpClient.post(`/statements/${statementId}/void`, { reason }, WRITE_OPTIONS);
    return response.data;
  }

  return {
    listDrafts,
    getDraft,
    listDraftLines,
    listExcludedJobs,
    setStandingWaiver,
    listStatements,
    getStatement,
    listStatementLines,
    closeStatement,
    voidStatement,
  };
}
