import { Router } from 'express';
import { acceptProofs, listTicketSites, reconcileTickets } from '../../services/orders/tickets.js';
import { getUploadPath } from '../multipart.js';

export function createTicketsRouter(dependencies) {
  const router = Router();

  router.get('/ticket-sites', async (request, response) => {
    response.json(await listTicketSites(dependencies, request.user));
  });

  router.post('/ticket-reconciliations', async (request, response) => {
    const json = await reconcileTickets(dependencies, request.user, request.body, getUploadPath(request));
    response.type('json').send(json);
  });

  router.post('/proof-acceptances', async (request, response) => {
    response.json(await acceptProofs(dependencies, request.user, request.body));
  });

  return router;
}
