import { Router } from 'express';
import { issueUserCode } from '../../services/accounts/staffCodes.js';
import {
  deactivateUser,
  editUser,
  getUser,
  listUsers,
  reactivateUser,
} from '../../services/accounts/users.js';

export function createUsersRouter(dependencies) {
  const router = Router();

  router.get('/users', async (request, response) => {
    response.json(await listUsers(dependencies, request.user, request.query));
  });

  router.get('/users/:id', async (request, response) => {
    response.json(await getUser(dependencies, request.user, request.params.id));
  });

  router.patch('/users/:id', async (request, response) => {
    response.json(await editUser(dependencies, request.user, request.params.id, request.body));
  });

  router.post('/users/:id/deactivate', async (request, response) => {
    response.json(await deactivateUser(dependencies, request.user, request.params.id));
  });

  router.post('/users/:id/reactivate', async (request, response) => {
    response.json(await reactivateUser(dependencies, request.user, request.params.id));
  });

  router.post('/users/:id/sign-in-code', async (request, response) => {
    response.json(await issueUserCode(dependencies, request.user, request.params.id));
  });

  return router;
}
