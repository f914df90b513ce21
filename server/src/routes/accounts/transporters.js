import { Router } from 'express';
import {
  deleteTransporter,
  editTransporter,
  listTransporters,
} from '../../services/accounts/transporters.js';

export function createTransportersRouter(dependencies) {
  const router = Router();

  router.get('/transporters', async (request, response) => {
    response.json(await listTransporters(dependencies, request.user, request.query));
  });

  router.patch('/transporters/:id', async (request, response) => {
    response.json(await editTransporter(dependencies, request.user, request.params.id, request.body));
  });

  router.delete('/transporters/:id', async (request, response) => {
    await deleteTransporter(dependencies, request.user, request.params.id);
    response.status(204).end();
  });

  return router;
}
