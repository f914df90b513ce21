import { addIssue, postIssue, postPhoto } from '../support/issueFixtures.js';
import { addJob } from '../support/jobFixtures.js';
import { postMessage } from '../support/messageFixtures.js';
import { fetchNotifications } from '../support/notificationFixtures.js';
import { hasItem, NONE } from './permissionTable.js';

function createIssue({ driver, job }) {
  return addIssue(driver, job);
}

async function fetchLatestNotification({ driver }) {
  const [notification] = await fetchNotifications(driver, 'assigned');
  return notification;
}

async function createNotification(fixture) {
  await addJob(fixture);
  return fetchLatestNotification(fixture);
}

// expected: admin, transporter, driver, other driver, other transporter, other organisation, anonymous
export const COMMUNICATION_ROWS = [
  {
    operationId: 'reportIssue',
    expected: [201, 201, 201, 404, 404, 404, 401],
    sendRequest: (caller, { job }) => postIssue(caller, job),
  },
  {
    operationId: 'listIssues',
    expected: [200, 200, 403, 403, NONE, NONE, 401],
    createRecord: createIssue,
    sendRequest: ({ client }) => client.get('/issues'),
    hasAccess: (response, { record }) => hasItem(response, record),
  },
  {
    operationId: 'getIssue',
    expected: [200, 200, 200, 404, 404, 404, 401],
    createRecord: createIssue,
    sendRequest: ({ client }, { record }) => client.get(`/issues/${record.id}`),
  },
  {
    operationId: 'acknowledgeIssue',
    expected: [200, 200, 403, 404, 404, 404, 401],
    createRecord: createIssue,
    sendRequest: ({ client }, { record }) => client.post(`/issues/${record.id}/acknowledge`),
  },
  {
    operationId: 'resolveIssue',
    expected: [200, 200, 403, 404, 404, 404, 401],
    createRecord: createIssue,
    sendRequest: ({ client }, { record }) => client.post(`/issues/${record.id}/resolve`).send({}),
  },
  {
    operationId: 'addJobPhoto',
    variant: 'for a message',
    expected: [201, 201, 201, 404, 404, 404, 401],
    sendRequest: (caller, { job }) => postPhoto(caller, job),
  },
  {
    operationId: 'addJobPhoto',
    variant: "for the driver's issue",
    expected: [403, 403, 201, 404, 404, 404, 401],
    createRecord: createIssue,
    sendRequest: (caller, { job, record }) => postPhoto(caller, job, { issueId: record.id }),
  },
  {
    operationId: 'listMessages',
    expected: [200, 200, 200, 404, 404, 404, 401],
    sendRequest: ({ client }, { job }) => client.get(`/jobs/${job.id}/messages`),
  },
  {
    operationId: 'sendMessage',
    expected: [201, 201, 201, 404, 404, 404, 401],
    sendRequest: (caller, { job }) => postMessage(caller, job),
  },
  {
    operationId: 'listNotifications',
    expected: [NONE, NONE, 200, NONE, NONE, NONE, 401],
    createRecord: fetchLatestNotification,
    sendRequest: ({ client }) => client.get('/notifications'),
    hasAccess: (response, { record }) => hasItem(response, record),
  },
  {
    operationId: 'acknowledgeNotifications',
    expected: [NONE, NONE, 204, NONE, NONE, NONE, 401],
    createRecord: createNotification,
    sendRequest: ({ client }, { record }) =>
      client.post('/notifications/acknowledge').send({ ids: [record.id] }),
    hasAccess: async (response, fixture) => (await fetchLatestNotification(fixture)).acknowledgedAt !== null,
  },
  {
    operationId: 'markAllNotificationsRead',
    expected: [NONE, NONE, 204, NONE, NONE, NONE, 401],
    createRecord: createNotification,
    sendRequest: ({ client }) => client.post('/notifications/read-all'),
    hasAccess: async (response, fixture) => (await fetchLatestNotification(fixture)).read,
  },
  {
    operationId: 'markNotificationRead',
    expected: [404, 404, 204, 404, 404, 404, 401],
    createRecord: fetchLatestNotification,
    sendRequest: ({ client }, { record }) => client.post(`/notifications/${record.id}/read`),
  },
];
