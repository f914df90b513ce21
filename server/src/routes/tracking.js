import { Router } from 'express';
import { recordPositions } from '../services/tracking/positions.js';
import { getJobRoute, listActiveVehicles } from '../services/tracking/vehicles.js';

export function createTrackingRouter(dependencies) {
  const router = Router();

  router.post('/jobs/:id/positions', async (request, response) => {
    const { user, params, body } = request;
    response.json(await recordPositions(dependencies, user, params.id, body.positions));
  });

  router.get('/jobs/:id/route', async (request, response) => {
    response.json(await getJobRoute(dependencies, request.user, request.params.id));
  });

  router.get('/vehicles', async (request, response) => {
    response.json(await listActiveVehicles(dependencies, request.user));
  });

  return router;
}
