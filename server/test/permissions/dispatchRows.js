import { randomUUID } from 'node:crypto';
import { buildJobInput } from '../support/jobFixtures.js';
import { hasItem, NONE } from './permissionTable.js';

function buildBatchInput(driver) {
  const { driverId, vehicleReg, ...load } = buildJobInput(driver);
  return { ...load, assignments: [{ id: randomUUID(), driverId, vehicleReg }] };
}

// expected: admin, transporter, driver, other driver, other transporter, other organisation, anonymous
export const DISPATCH_ROWS = [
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
];
