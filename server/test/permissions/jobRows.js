import { DECLINE, postResponse } from '../support/assignmentFixtures.js';
import { postManualDelivery } from '../support/deliveryFixtures.js';
import { addJob, buildJobInput, postProof, postStatus } from '../support/jobFixtures.js';
import { addReceipt } from '../support/reviewFixtures.js';
import { hasItem, NONE } from './permissionTable.js';

// expected: admin, transporter, driver, other driver, other transporter, other organisation, anonymous
export const JOB_ROWS = [
  {
    operationId: 'listJobs',
    expected: [200, 200, 200, NONE, NONE, NONE, 401],
    sendRequest: ({ client }) => client.get('/jobs'),
    hasAccess: (response, { job }) => hasItem(response, job),
  },
  {
    operationId: 'getJobCounts',
    expected: [200, 200, 200, NONE, NONE, NONE, 401],
    sendRequest: ({ client }) => client.get('/job-counts'),
    hasAccess: ({ body }) => body.assignedCount > 0,
  },
  {
    operationId: 'createJob',
    expected: [201, 201, 403, 403, 404, 404, 401],
    sendRequest: ({ client }, { driver }) => client.post('/jobs').send(buildJobInput(driver)),
  },
  {
    operationId: 'getJob',
    expected: [200, 200, 200, 404, 404, 404, 401],
    sendRequest: ({ client }, { job }) => client.get(`/jobs/${job.id}`),
  },
  {
    operationId: 'editJob',
    expected: [200, 200, 403, 404, 404, 404, 401],
    sendRequest: ({ client }, { job }) => client.patch(`/jobs/${job.id}`).send({ cargo: 'Sulphur' }),
  },
  {
    operationId: 'changeJobStatus',
    variant: 'to the next step',
    expected: [403, 403, 200, 404, 404, 404, 401],
    createRecord: (fixture) => addJob(fixture),
    sendRequest: (caller, { record }) => postStatus(caller, record, 'accepted'),
  },
  {
    operationId: 'changeJobStatus',
    variant: 'to "cancelled"',
    expected: [200, 200, 403, 404, 404, 404, 401],
    createRecord: (fixture) => addJob(fixture),
    sendRequest: (caller, { record }) => postStatus(caller, record, 'cancelled'),
  },
  {
    operationId: 'reassignJob',
    expected: [200, 200, 403, 404, 404, 404, 401],
    createRecord: (fixture) => addJob(fixture),
    sendRequest: ({ client }, { record, otherDriver }) =>
      client.post(`/jobs/${record.id}/reassign`).send({ driverId: otherDriver.id }),
  },
  {
    operationId: 'addProof',
    expected: [201, 201, 201, 404, 404, 404, 401],
    sendRequest: (caller, { job }) => postProof(caller, job),
  },
  {
    operationId: 'reviewProof',
    expected: [200, 403, 403, 404, 404, 404, 401],
    jobStatus: 'loaded',
    sendRequest: ({ client }, { job }) =>
      client.post(`/proofs/${job.proofs[0].id}/review`).send({ review: 'accepted' }),
  },
  {
    operationId: 'getMedia',
    expected: [200, 200, 200, 404, 404, 404, 401],
    jobStatus: 'loaded',
    sendRequest: ({ client }, { job }) => client.get(`/media/${job.proofs[0].objectKey}`),
  },
  {
    operationId: 'getThumbnail',
    expected: [200, 200, 200, 404, 404, 404, 401],
    jobStatus: 'loaded',
    sendRequest: ({ client }, { job }) => client.get(`/media/${job.proofs[0].objectKey}/thumbnail`),
  },
  {
    operationId: 'respondToAssignment',
    expected: [403, 403, 200, 404, 404, 404, 401],
    sendRequest: (caller, { job }) => postResponse(caller, job, DECLINE),
  },
  {
    operationId: 'recordManualDelivery',
    expected: [200, 403, 403, 404, 404, 404, 401],
    jobStatus: 'loaded',
    createRecord: ({ driver, job }) => addReceipt(driver, job),
    sendRequest: (caller, { job }) => postManualDelivery(caller, job),
  },
  {
    operationId: 'withdrawManualDelivery',
    expected: [200, 403, 403, 404, 404, 404, 401],
    sendRequest: ({ client }, { job }) => client.delete(`/jobs/${job.id}/manual-delivery`),
  },
];
