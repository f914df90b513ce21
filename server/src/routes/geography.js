import { Router } from 'express';
import { geocodeQuery, getBasemap, getLocationDescription, getSuggestedPin } from '../services/geography.js';

const BASEMAP_MAX_AGE_SECONDS = 7 * 24 * 60 * 60;

export function createGeographyRouter(dependencies) {
  const router = Router();

  router.get('/geocode', async (request, response) => {
    response.json(await geocodeQuery(dependencies, request.user, request.query.query));
  });

  router.get('/location-description', async (request, response) => {
    response.json(await getLocationDescription(dependencies, request.query));
  });

  router.get('/suggested-pin', async (request, response) => {
    response.json(await getSuggestedPin(dependencies, request.user, request.query));
  });

  router.get('/basemap', async (request, response) => {
    const basemap = await getBasemap(dependencies, request.query);
    response.set('Cache-Control', `private, max-age=${BASEMAP_MAX_AGE_SECONDS}`).json(basemap);
  });

  return router;
}
