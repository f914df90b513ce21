import { createDocumentFixture, postDocument } from '../support/documentFixtures.js';
import { hasItem, NONE } from './permissionTable.js';

// expected: admin, transporter, driver, other driver, other transporter, other organisation, anonymous
export const DOCUMENT_ROWS = [
  {
    operationId: 'listDocuments',
    expected: [200, 200, 200, NONE, NONE, NONE, 401],
    createRecord: (fixture) => createDocumentFixture(fixture, 'driver'),
    sendRequest: ({ client }) => client.get('/documents'),
    hasAccess: (response, { record }) => hasItem(response, record),
  },
  {
    operationId: 'addDocument',
    expected: [201, 201, 403, 403, 404, 404, 401],
    sendRequest: (caller, { job }) => postDocument(caller, { scope: 'job', jobId: job.id }),
  },
  {
    operationId: 'getDocument',
    expected: [200, 200, 200, 404, 404, 404, 401],
    createRecord: (fixture) => createDocumentFixture(fixture, 'driver'),
    sendRequest: ({ client }, { record }) => client.get(`/documents/${record.id}`),
  },
  {
    operationId: 'deleteDocument',
    expected: [204, 204, 403, 404, 404, 404, 401],
    createRecord: (fixture) => createDocumentFixture(fixture, 'driver'),
    sendRequest: ({ client }, { record }) => client.delete(`/documents/${record.id}`),
  },
];
