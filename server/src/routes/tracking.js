import { Router } from 'express';
import { getJobRoute, listActiveVehicles } from '../services/vehicleMap.js';
import { recordPositions } from '../services/positions.js';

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
