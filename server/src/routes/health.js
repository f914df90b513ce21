import { Router } from 'express';
import { checkHealth } from '../services/health.js';

export function createHealthRouter(dependencies) {
  const router = Router();

  router.get('/health', async (request, response) => {
    response.json(await checkHealth(dependencies));
  });

  return router;
}
