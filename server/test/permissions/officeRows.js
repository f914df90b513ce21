import { randomUUID } from 'node:crypto';
import dayjs from 'dayjs';
import { buildJobInput } from '../support/jobFixtures.js';
import { hasItem, NONE } from './permissionTable.js';

const PERIOD = {
  startDate: dayjs().subtract(2, 'day').format('YYYY-MM-DD'),
  endDate: dayjs().add(2, 'day').format('YYYY-MM-DD'),
};

function buildBatchInput(driver) {
  const { driverId, vehicleReg, ...load } = buildJobInput(driver);
  return { ...load, assignments: [{ id: randomUUID(), driverId, vehicleReg }] };
}

// expected: admin, transporter, driver, other driver, other transporter, other organisation, anonymous
export const OFFICE_ROWS = [
  {
    operationId: 'listJobs',
    variant: 'with a search query',
    expected: [200, 200, 200, NONE, NONE, NONE, 401],
    sendRequest: ({ client }, { driver }) => client.get('/jobs').query({ query: driver.name }),
    hasAccess: (response, { job }) => hasItem(response, job),
  },
  {
    operationId: 'createJobBatch',
    expected: [201, 201, 403, 403, 404, 404, 401],
    sendRequest: ({ client }, { driver }) => client.post('/job-batches').send(buildBatchInput(driver)),
  },
  {
    operationId: 'listRecentRoutes',
    expected: [200, 200, 403, 403, NONE, NONE, 401],
    sendRequest: ({ client }) => client.get('/recent-routes'),
    hasAccess: ({ text }, { job }) => text.includes(job.loading.name),
  },
  {
    operationId: 'listUsedSites',
    expected: [200, 200, 403, 403, NONE, NONE, 401],
    sendRequest: ({ client }) => client.get('/sites'),
    hasAccess: ({ text }, { job }) => text.includes(job.loading.name),
  },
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
