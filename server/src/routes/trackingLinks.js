import { Router } from 'express';
import { createTrackingLink, revokeTrackingLink } from '../services/trackingLinks.js';

export function createTrackingLinksRouter(dependencies) {
  const router = Router();

  router.post('/jobs/:id/tracking-link', async (request, response) => {
    response.json(await createTrackingLink(dependencies, request.user, request.params.id));
  });

  router.delete('/jobs/:id/tracking-link', async (request, response) => {
    await revokeTrackingLink(dependencies, request.user, request.params.id);
    response.status(204).end();
  });

  return router;
}
