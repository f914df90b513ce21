import { Router } from 'express';
import { markAllNotificationsRead, markNotificationRead } from '../services/notifications/clearing.js';
import { acknowledgeNotifications, listNotifications } from '../services/notifications/notifications.js';

export function createNotificationsRouter(dependencies) {
  const router = Router();

  router.get('/notifications', async (request, response) => {
    response.json(await listNotifications(dependencies, request.user, request.query));
  });

  router.post('/notifications/acknowledge', async (request, response) => {
    await acknowledgeNotifications(dependencies, request.user, request.body.ids);
    response.status(204).end();
  });

  router.post('/notifications/read-all', async (request, response) => {
    await markAllNotificationsRead(dependencies, request.user, request.query);
    response.status(204).end();
  });

  router.post('/notifications/:id/read', async (request, response) => {
    await markNotificationRead(dependencies, request.user, request.params.id);
    response.status(204).end();
  });

  return router;
}
