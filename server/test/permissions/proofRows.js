import { hasItem, NONE } from './permissionTable.js';

// expected: admin, transporter, driver, other driver, other transporter, other organisation, anonymous
export const PROOF_ROWS = [
  {
    operationId: 'listPendingProofs',
    expected: [200, 403, 403, 403, 403, NONE, 401],
    jobStatus: 'loaded',
    sendRequest: ({ client }) => client.get('/proofs'),
    hasAccess: (response, { job }) => hasItem(response, job.proofs[0]),
  },
  {
    operationId: 'getProof',
    expected: [200, 200, 200, 404, 404, 404, 401],
    jobStatus: 'loaded',
    sendRequest: ({ client }, { job }) => client.get(`/proofs/${job.proofs[0].id}`),
  },
];
