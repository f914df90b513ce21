import { Router } from 'express';
import { requestDeletion, withdrawDeletionRequest } from '../../services/accounts/deletion.js';
import { editProfile, getProfile } from '../../services/accounts/profile.js';

export function createProfileRouter(dependencies) {
  const router = Router();

  router.get('/me', async (request, response) => {
    response.json(await getProfile(dependencies, request.user));
  });

  router.patch('/me', async (request, response) => {
    response.json(await editProfile(dependencies, request.user, { language: request.body.language }));
  });

  router.put('/me/push-token', async (request, response) => {
    response.json(await editProfile(dependencies, request.user, { pushToken: request.body.pushToken }));
  });

  router.post('/me/deletion-request', async (request, response) => {
    response.json(await requestDeletion(dependencies, request.user));
  });

  router.delete('/me/deletion-request', async (request, response) => {
    response.json(await withdrawDeletionRequest(dependencies, request.user));
  });

  return router;
}
