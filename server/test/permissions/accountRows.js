import {
  createInvitationFixture,
  createUserFixture,
  generatePhone,
  requestCode,
} from '../support/accountFixtures.js';
import { hasItem, NONE } from './permissionTable.js';

// expected: admin, transporter, driver, other driver, other transporter, other organisation, anonymous
export const ACCOUNT_ROWS = [
  {
    operationId: 'getHealth',
    expected: [200, 200, 200, 200, 200, 200, 200],
    sendRequest: ({ client }) => client.get('/health'),
  },
  {
    operationId: 'requestCode',
    expected: [204, 204, 204, 204, 204, 204, 204],
    createRecord: ({ transporter }) => createInvitationFixture(transporter),
    sendRequest: ({ client }, { record }) => client.post('/auth/request-code').send({ phone: record.phone }),
  },
  {
    operationId: 'verifyCode',
    expected: [200, 200, 200, 200, 200, 200, 200],
    createRecord: async ({ driver: { phone } }, server) => ({
      phone,
      code: await requestCode(server, phone),
    }),
    sendRequest: ({ client }, { record }) => client.post('/auth/verify').send(record),
  },
  {
    operationId: 'signOut',
    expected: [204, 204, 204, 204, 204, 204, 401],
    sendRequest: ({ client }) => client.post('/auth/sign-out'),
  },
  {
    operationId: 'getProfile',
    expected: [200, 200, 200, 200, 200, 200, 401],
    sendRequest: ({ client }) => client.get('/me'),
  },
  {
    operationId: 'editProfile',
    expected: [200, 200, 200, 200, 200, 200, 401],
    sendRequest: ({ client }) => client.patch('/me').send({ language: 'hi' }),
  },
  {
    operationId: 'setPushToken',
    expected: [200, 200, 200, 200, 200, 200, 401],
    sendRequest: ({ client }) => client.put('/me/push-token').send({ pushToken: 'device-1' }),
  },
  {
    operationId: 'requestDeletion',
    variant: 'where each admin is the last',
    expected: [409, 200, 200, 200, 200, 409, 401],
    sendRequest: ({ client }) => client.post('/me/deletion-request'),
  },
  {
    operationId: 'withdrawDeletionRequest',
    expected: [200, 200, 200, 200, 200, 200, 401],
    sendRequest: ({ client }) => client.delete('/me/deletion-request'),
  },
  {
    operationId: 'listInvitations',
    expected: [200, 200, 403, 403, NONE, NONE, 401],
    createRecord: ({ transporter }) => createInvitationFixture(transporter),
    sendRequest: ({ client }) => client.get('/invitations'),
    hasAccess: (response, { record }) => hasItem(response, record),
  },
  {
    operationId: 'createInvitation',
    expected: [201, 201, 403, 403, 404, 404, 401],
    sendRequest: ({ client }, { driver: { transporterId } }) =>
      client
        .post('/invitations')
        .send({ name: 'Thabo', phone: generatePhone(), role: 'driver', transporterId }),
  },
  {
    operationId: 'revokeInvitation',
    expected: [200, 200, 403, 403, 404, 404, 401],
    createRecord: ({ transporter }) => createInvitationFixture(transporter),
    sendRequest: ({ client }, { record }) => client.post(`/invitations/${record.id}/revoke`),
  },
  {
    operationId: 'listTransporters',
    expected: [200, 200, 403, 403, NONE, NONE, 401],
    sendRequest: ({ client }) => client.get('/transporters'),
    hasAccess: (response, { job }) => hasItem(response, { id: job.transporterId }),
  },
  {
    operationId: 'listUsers',
    expected: [200, 200, 403, 403, NONE, NONE, 401],
    sendRequest: ({ client }) => client.get('/users'),
    hasAccess: (response, { driver }) => hasItem(response, driver),
  },
  {
    operationId: 'getUser',
    expected: [200, 200, 403, 403, 404, 404, 401],
    sendRequest: ({ client }, { driver }) => client.get(`/users/${driver.id}`),
  },
  {
    operationId: 'editUser',
    variant: 'of a driver',
    expected: [200, 200, 403, 403, 404, 404, 401],
    sendRequest: ({ client }, { driver }) => client.patch(`/users/${driver.id}`).send({ name: 'Sipho' }),
  },
  {
    operationId: 'editUser',
    variant: 'of a transporter',
    expected: [200, 403, 403, 403, 404, 404, 401],
    sendRequest: ({ client }, { transporter }) =>
      client.patch(`/users/${transporter.id}`).send({ name: 'Lerato' }),
  },
  {
    operationId: 'deactivateUser',
    variant: 'of a driver',
    expected: [200, 200, 403, 403, 404, 404, 401],
    createRecord: ({ transporter }, server) => createUserFixture(server, transporter),
    sendRequest: ({ client }, { record }) => client.post(`/users/${record.id}/deactivate`),
  },
  {
    operationId: 'deactivateUser',
    variant: 'of an admin',
    expected: [200, 404, 403, 403, 404, 404, 401],
    createRecord: ({ admin }, server) => createUserFixture(server, admin, { role: 'admin' }),
    sendRequest: ({ client }, { record }) => client.post(`/users/${record.id}/deactivate`),
  },
  {
    operationId: 'reactivateUser',
    expected: [200, 200, 403, 403, 404, 404, 401],
    sendRequest: ({ client }, { driver }) => client.post(`/users/${driver.id}/reactivate`),
  },
];
