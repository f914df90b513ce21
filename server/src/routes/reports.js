import { Router } from 'express';
import { exportDeliveries, getDeliveryReport, getDriverMonth, listDeliveries } from '../services/reports.js';
import { handleExport, sendFile } from './exports.js';

export function createReportsRouter(dependencies) {
  const router = Router();

  router.get('/reports/deliveries', async (request, response) => {
    response.json(await getDeliveryReport(dependencies, request.user, request.query));
  });

  router.get('/reports/deliveries/jobs', async (request, response) => {
    response.json(await listDeliveries(dependencies, request.user, request.query));
  });

  router.get('/reports/driver-month', async (request, response) => {
    response.json(await getDriverMonth(dependencies, request.user));
  });

  router.get(
    '/reports/deliveries.csv',
    handleExport(dependencies, async (request, response) =>
      sendFile(response, await exportDeliveries(dependencies, request.user, request.query)),
    ),
  );

  return router;
}
