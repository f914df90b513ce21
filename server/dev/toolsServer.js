import { once } from 'node:events';
import cors from 'cors';
import express from 'express';

/** Serves the test logins and the SMS inbox to the preview's developer panel. */
export async function startToolsServer({ port, corsOrigins, smsInbox, testLogins }) {
  const app = express();
  app.use(cors({ origin: corsOrigins }));
  app.get('/test-logins', (request, response) => response.json(testLogins));
  app.get('/sms', (request, response) => response.json(smsInbox.listMessages()));

  // Loopback only: the inbox holds sign-in codes.
  const httpServer = app.listen(port, '127.0.0.1');
  await once(httpServer, 'listening');
  return httpServer;
}
