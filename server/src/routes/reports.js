import { Router } from 'express';
import { exportDeliveries, getDeliveryReport, listDeliveries } from '../services/reports.js';
import { handleExport, sendFile } from './exports.js';

export function createReportsRouter(dependencies) {
  const router = Router();

  router.get('/reports/deliveries', async (request, response) => {
    response.json(await getDeliveryReport(dependencies, request.user, request.query));
  });

  router.get('/reports/deliveries/jobs', async (request, response) => {
    response.json(await listDeliveries(dependencies, request.user, request.query));
  });

  router.get(
    '/reports/deliveries.csv',
    handleExport(dependencies, (request, response) =>
      sendFile(response, exportDeliveries(dependencies, request.user, request.query)),
    ),
  );

  return router;
}
