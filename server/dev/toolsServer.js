import { once } from 'node:events';
import cors from 'cors';
import express from 'express';
import { NotFoundError } from '../src/domain/errors.js';
import { renderWeighbridgeFile } from './seed/weighbridgeFile.js';
import { listLegWaypoints } from './simulatedDriving.js';

/** Serves the test logins and the SMS inbox to the preview, and waypoints to its location stand-in. */
export async function startToolsServer({ db, port, corsOrigins, smsInbox, testLogins }) {
  const app = express();
  app.use(cors({ origin: corsOrigins }));
  app.get('/test-logins', (request, response) => response.json(testLogins));
  app.get('/sms', (request, response) => response.json(smsInbox.listMessages()));
  app.get('/weighbridge.csv', async (request, response) => {
    response.attachment('weighbridge.csv').send(await renderWeighbridgeFile(db));
  });
  app.get('/route-waypoints', async (request, response) => {
    const jobId = String(request.query.jobId);
    const job = await db('jobs').whereRaw('id::text = ?', [jobId]).first();
    if (!job) return response.status(404).json(new NotFoundError('jobId', jobId));
    response.json(listLegWaypoints(job));
  });

  // Loopback only: the inbox holds sign-in codes.
  const httpServer = app.listen(port, '127.0.0.1');
  await once(httpServer, 'listening');
  return httpServer;
}
