import { Router } from 'express';
import { getProfile, setPushToken } from '../services/profile.js';

export function createProfileRouter(dependencies) {
  const router = Router();

  router.get('/me', async (request, response) => {
    response.json(await getProfile(dependencies, request.user));
  });

  router.put('/me/push-token', async (request, response) => {
    response.json(await setPushToken(dependencies, request.user, request.body.pushToken));
  });

  return router;
}
