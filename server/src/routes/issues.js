import { Router } from 'express';
import { acknowledgeIssue, getIssue, listIssues, reportIssue, resolveIssue } from '../services/issues.js';

export function createIssuesRouter(dependencies) {
  const router = Router();

  router.post('/jobs/:id/issues', async (request, response) => {
    response.status(201).json(await reportIssue(dependencies, request.user, request.params.id, request.body));
  });

  router.get('/issues', async (request, response) => {
    response.json(await listIssues(dependencies, request.user, request.query));
  });

  router.get('/issues/:id', async (request, response) => {
    response.json(await getIssue(dependencies, request.user, request.params.id));
  });

  router.post('/issues/:id/acknowledge', async (request, response) => {
    response.json(await acknowledgeIssue(dependencies, request.user, request.params.id));
  });

  router.post('/issues/:id/resolve', async (request, response) => {
    response.json(await resolveIssue(dependencies, request.user, request.params.id, request.body));
  });

  return router;
}
