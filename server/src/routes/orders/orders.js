import { Router } from 'express';
import { closeOrder, reopenOrder } from '../../services/orders/closing.js';
import { createOrder, editOrder } from '../../services/orders/editing.js';
import { linkJobToOrder, listLinkableOrders } from '../../services/orders/links.js';
import { getNextLoadOffer, setSelfAssignment, takeNextLoad } from '../../services/orders/nextLoad.js';
import { getOfficeSummary, getOrder, listOrders } from '../../services/orders/orders.js';

export function createOrdersRouter(dependencies) {
  const router = Router();

  router.get('/office-summary', async (request, response) => {
    response.json(await getOfficeSummary(dependencies, request.user));
  });

  router.get('/orders', async (request, response) => {
    response.json(await listOrders(dependencies, request.user, request.query));
  });

  router.post('/orders', async (request, response) => {
    response.status(201).json(await createOrder(dependencies, request.user, request.body));
  });

  router.get('/orders/:id', async (request, response) => {
    response.json(await getOrder(dependencies, request.user, request.params.id));
  });

  router.patch('/orders/:id', async (request, response) => {
    response.json(await editOrder(dependencies, request.user, request.params.id, request.body));
  });

  router.post('/orders/:id/close', async (request, response) => {
    response.json(await closeOrder(dependencies, request.user, request.params.id, request.body));
  });

  router.post('/orders/:id/reopen', async (request, response) => {
    response.json(await reopenOrder(dependencies, request.user, request.params.id));
  });

  router.put('/orders/:id/self-assignment', async (request, response) => {
    response.json(await setSelfAssignment(dependencies, request.user, request.params.id, request.body));
  });

  router.put('/jobs/:id/order', async (request, response) => {
    response.json(await linkJobToOrder(dependencies, request.user, request.params.id, request.body));
  });

  router.get('/jobs/:id/linkable-orders', async (request, response) => {
    response.json(await listLinkableOrders(dependencies, request.user, request.params.id));
  });

  router.post('/jobs/:id/next-load', async (request, response) => {
    response
      .status(201)
      .json(await takeNextLoad(dependencies, request.user, request.params.id, request.body));
  });

  router.get('/next-load-offer', async (request, response) => {
    response.json(await getNextLoadOffer(dependencies, request.user));
  });

  return router;
}
