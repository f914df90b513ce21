import { Router } from 'express';
import {
  createInvitation,
  listPendingInvitations,
  revokeInvitation,
} from '../../services/accounts/invitations.js';

export function createInvitationsRouter(dependencies) {
  const router = Router();

  router.get('/invitations', async (request, response) => {
    response.json(await listPendingInvitations(dependencies, request.user, request.query));
  });

  router.post('/invitations', async (request, response) => {
    response.status(201).json(await createInvitation(dependencies, request.user, request.body));
  });

  router.post('/invitations/:id/revoke', async (request, response) => {
    response.json(await revokeInvitation(dependencies, request.user, request.params.id));
  });

  return router;
}
