import { Router } from 'express';
import { listMessages, sendMessage } from '../services/messages.js';

export function createMessagesRouter(dependencies) {
  const router = Router();

  router.get('/jobs/:id/messages', async (request, response) => {
    response.json(await listMessages(dependencies, request.user, request.params.id, request.query));
  });

  router.post('/jobs/:id/messages', async (request, response) => {
    const input = { ...request.body, jobId: request.params.id };
    response.status(201).json(await sendMessage(dependencies, request.user, input));
  });

  return router;
}
