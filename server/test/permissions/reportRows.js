import dayjs from 'dayjs';
import { hasItem, NONE } from './permissionTable.js';

const PERIOD = {
  startDate: dayjs().subtract(2, 'day').format('YYYY-MM-DD'),
  endDate: dayjs().add(2, 'day').format('YYYY-MM-DD'),
};

// expected: admin, transporter, driver, other driver, other transporter, other organisation, anonymous
export const REPORT_ROWS = [
  {
    operationId: 'getDeliveryReport',
    expected: [200, 200, 403, 403, NONE, NONE, 401],
    jobStatus: 'delivered',
    sendRequest: ({ client }) => client.get('/reports/deliveries').query(PERIOD),
    hasAccess: ({ body }) => body.jobCount > 0,
  },
  {
    operationId: 'listDeliveries',
    expected: [200, 200, 403, 403, NONE, NONE, 401],
    jobStatus: 'delivered',
    sendRequest: ({ client }) => client.get('/reports/deliveries/jobs').query(PERIOD),
    hasAccess: (response, { job }) => hasItem(response, job),
  },
  {
    operationId: 'exportDeliveries',
    expected: [200, 200, 403, 403, NONE, NONE, 401],
    jobStatus: 'delivered',
    sendRequest: ({ client }) => client.get('/reports/deliveries.csv').query(PERIOD),
    hasAccess: ({ text }, { job }) => text.includes(job.ref),
  },
  {
    operationId: 'exportDeliveryRecord',
    expected: [200, 200, 200, 404, 404, 404, 401],
    jobStatus: 'delivered',
    sendRequest: ({ client }, { job }) => client.get(`/jobs/${job.id}/delivery-record.pdf`),
  },
];
