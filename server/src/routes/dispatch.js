import { Router } from 'express';
import { listRecentRoutes, listUsedSites } from '../services/dispatchHistory.js';
import { createJobBatch } from '../services/jobEditing.js';

export function createDispatchRouter(dependencies) {
  const router = Router();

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
