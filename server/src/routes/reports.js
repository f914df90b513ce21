import { pipeline } from 'node:stream/promises';
import { Router } from 'express';
import {
  exportDeliveries,
  exportDeliveryRecord,
  getDeliveryReport,
  listDeliveries,
} from '../services/reports.js';

const EXPORT_HEADERS = { 'Cache-Control': 'private, no-store' };

function ignoreClientAbort(error) {
  if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
}

export function createReportsRouter(dependencies) {
  const router = Router();

  router.get('/reports/deliveries', async (request, response) => {
    response.json(await getDeliveryReport(dependencies, request.user, request.query));
  });

  router.get('/reports/deliveries/jobs', async (request, response) => {
    response.json(await listDeliveries(dependencies, request.user, request.query));
  });

  router.get('/reports/deliveries.csv', async (request, response) => {
    const { fileName, content } = exportDeliveries(dependencies, request.user, request.query);
    // A failure closes the socket, so that a client cannot mistake a partial file for a complete one.
    await pipeline(content, response.attachment(fileName).set(EXPORT_HEADERS)).catch(ignoreClientAbort);
  });

  router.get('/jobs/:id/delivery-record.pdf', async (request, response) => {
    const { fileName, content } = await exportDeliveryRecord(dependencies, request.user, request.params.id);
    response.attachment(fileName).set(EXPORT_HEADERS).send(content);
  });

  return router;
}
