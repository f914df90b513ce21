import { createInvitationFixture, generatePhone } from '../support/accountFixtures.js';
import { createDocumentFixture } from '../support/documentFixtures.js';
import { addIssue } from '../support/issueFixtures.js';
import { postDriverImport } from '../support/spreadsheetFixtures.js';
import { NONE } from './permissionTable.js';

const MANAGERS_ONLY = [200, 200, 403, 403, 404, 404, 401];
const STAFF_ONLY = [200, 200, 403, 403, 200, 200, 401];

function buildInvitationRow(operationId, action) {
  return {
    operationId,
    expected: MANAGERS_ONLY,
    createRecord: ({ transporter }) => createInvitationFixture(transporter),
    sendRequest: ({ client }, { record }) => client.post(`/invitations/${record.id}/${action}`),
  };
}

async function createUnusedTransporter({ admin }) {
  const invitation = await createInvitationFixture(admin, { transporterName: 'Unused Freight' });
  await admin.client.post(`/invitations/${invitation.id}/revoke`).expect(200);
  return { id: invitation.transporterId };
}

// expected: admin, transporter, driver, other driver, other transporter, other organisation, anonymous
export const FLEET_ROWS = [
  buildInvitationRow('renewInvitation', 'renew'),
  buildInvitationRow('sendInvitationSms', 'sms'),
  buildInvitationRow('issueInvitationCode', 'sign-in-code'),
  {
    operationId: 'issueUserCode',
    expected: MANAGERS_ONLY,
    sendRequest: ({ client }, { driver }) => client.post(`/users/${driver.id}/sign-in-code`),
  },
  {
    operationId: 'createInvitationBatch',
    expected: [201, 201, 403, 403, 404, 404, 401],
    sendRequest: ({ client }, { driver: { transporterId } }) =>
      client
        .post('/invitation-batches')
        .send({ invitations: [{ name: 'Abel', phone: generatePhone(), transporterId }] }),
  },
  {
    operationId: 'previewDriverImport',
    expected: [200, 200, 403, 403, NONE, NONE, 401],
    sendRequest: (caller, { driver }) => postDriverImport(caller, `Name,Phone\nSipho,${driver.phone}`),
    hasAccess: ({ body }) => body.rows[0].status === 'existing',
  },
  {
    operationId: 'getSampleDriverList',
    expected: STAFF_ONLY,
    sendRequest: ({ client }) => client.get('/driver-imports/sample.csv'),
  },
  {
    operationId: 'editTransporter',
    expected: [200, 403, 403, 403, 403, 404, 401],
    sendRequest: ({ client }, { driver }) =>
      client.patch(`/transporters/${driver.transporterId}`).send({ name: 'Ridgeway' }),
  },
  {
    operationId: 'deleteTransporter',
    expected: [204, 403, 403, 403, 403, 404, 401],
    createRecord: createUnusedTransporter,
    sendRequest: ({ client }, { record }) => client.delete(`/transporters/${record.id}`),
  },
  {
    operationId: 'editDocument',
    expected: [200, 200, 403, 404, 404, 404, 401],
    createRecord: (fixture) => createDocumentFixture(fixture, 'driver'),
    sendRequest: ({ client }, { record }) =>
      client.patch(`/documents/${record.id}`).send({ title: 'Permit' }),
  },
  {
    operationId: 'listVehicleWarnings',
    expected: [200, 200, 403, 403, NONE, NONE, 401],
    jobStatus: 'accepted',
    createRecord: ({ driver, job }) => addIssue(driver, job, { category: 'breakdown' }),
    sendRequest: ({ client }, { job }) =>
      client.get('/vehicle-warnings').query({ registrations: job.vehicleReg }),
    hasAccess: ({ body }) => body.items.length > 0,
  },
];
