import { Router } from 'express';
import { getLaneSummary } from '../services/tracking/lanes.js';
import { recordPositions } from '../services/tracking/positions.js';
import { getJobRoute } from '../services/tracking/trips.js';
import { createUsualStop, deleteUsualStop, listUsualStops } from '../services/tracking/usualStops.js';
import { getVehicleMap, listActiveVehicles } from '../services/tracking/vehicles.js';

/** Handles `POST /jobs/:id/positions`, which has its own middleware. */
export function createPositionHandler(dependencies) {
  return async (request, response) => {
    const { user, params, body } = request;
    response.json(await recordPositions(dependencies, user, params.id, body.positions));
  };
}

export function createTrackingRouter(dependencies) {
  const router = Router();

  router.get('/jobs/:id/route', async (request, response) => {
    response.json(await getJobRoute(dependencies, request.user, request.params.id));
  });

  router.get('/vehicles', async (request, response) => {
    response.json(await listActiveVehicles(dependencies, request.user, request.query));
  });

  router.get('/vehicle-map', async (request, response) => {
    response.json(await getVehicleMap(dependencies, request.user, request.query));
  });

  router.get('/lane', async (request, response) => {
    response.json(await getLaneSummary(dependencies, request.user, request.query));
  });

  router.get('/usual-stops', async (request, response) => {
    response.json(await listUsualStops(dependencies, request.user, request.query));
  });

  router.post('/usual-stops', async (request, response) => {
    response.status(201).json(await createUsualStop(dependencies, request.user, request.body));
  });

  router.delete('/usual-stops/:id', async (request, response) => {
    await deleteUsualStop(dependencies, request.user, request.params.id);
    response.status(204).end();
  });

  return router;
}
