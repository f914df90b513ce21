import { Router } from 'express';
import { endSession } from '../../services/accounts/sessions.js';
import { requestSignInCode, verifySignInCode } from '../../services/accounts/signIn.js';

export function createAuthRouter(dependencies) {
  const router = Router();

  router.post('/auth/request-code', async (request, response) => {
    await requestSignInCode(dependencies, request.body);
    response.status(204).end();
  });

  router.post('/auth/verify', async (request, response) => {
    response.json(await verifySignInCode(dependencies, request.body));
  });

  router.post('/auth/sign-out', async (request, response) => {
    await endSession(dependencies, request.user);
    response.status(204).end();
  });

  return router;
}
