import { Router } from 'express';
import { createJob, createJobBatch } from '../services/jobs/creation.js';
import { listRecentRoutes, listUsedSites } from '../services/jobs/dispatchHistory.js';
import { editJob, reassignJob } from '../services/jobs/editing.js';
import { getJobCounts, getJobDetail, listJobs } from '../services/jobs/jobs.js';
import { recordManualDelivery, withdrawManualDelivery } from '../services/jobs/manualDelivery.js';
import { respondToAssignment } from '../services/jobs/responses.js';
import { changeJobStatus } from '../services/jobs/status.js';

export function createJobsRouter(dependencies) {
  const router = Router();

  router.get('/jobs', async (request, response) => {
    response.json(await listJobs(dependencies, request.user, request.query));
  });

  router.get('/job-counts', async (request, response) => {
    response.json(await getJobCounts(dependencies, request.user, request.query));
  });

  router.post('/jobs', async (request, response) => {
    response.status(201).json(await createJob(dependencies, request.user, request.body));
  });

  router.get('/jobs/:id', async (request, response) => {
    response.json(await getJobDetail(dependencies, request.user, request.params.id));
  });

  router.patch('/jobs/:id', async (request, response) => {
    response.json(await editJob(dependencies, request.user, request.params.id, request.body));
  });

  router.post('/jobs/:id/status', async (request, response) => {
    response.json(await changeJobStatus(dependencies, request.user, request.params.id, request.body));
  });

  router.post('/jobs/:id/reassign', async (request, response) => {
    response.json(await reassignJob(dependencies, request.user, request.params.id, request.body));
  });

  router.post('/jobs/:id/assignment-response', async (request, response) => {
    response.json(await respondToAssignment(dependencies, request.user, request.params.id, request.body));
  });

  router.post('/jobs/:id/manual-delivery', async (request, response) => {
    response.json(await recordManualDelivery(dependencies, request.user, request.params.id, request.body));
  });

  router.delete('/jobs/:id/manual-delivery', async (request, response) => {
    response.json(await withdrawManualDelivery(dependencies, request.user, request.params.id));
  });

  router.post('/job-batches', async (request, response) => {
    response.status(201).json(await createJobBatch(dependencies, request.user, request.body));
  });

  router.get('/recent-routes', async (request, response) => {
    response.json(await listRecentRoutes(dependencies, request.user));
  });

  router.get('/sites', async (request, response) => {
    response.json(await listUsedSites(dependencies, request.user, request.query));
  });

  return router;
}
