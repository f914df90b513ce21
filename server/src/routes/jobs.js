import { Router } from 'express';
import { reassignJob } from '../services/jobAssignment.js';
import { createJob, editJob } from '../services/jobEditing.js';
import { getJobCounts, getJobDetail, listJobs } from '../services/jobs.js';
import { changeJobStatus } from '../services/jobStatus.js';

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

  return router;
}
