import { randomUUID } from 'node:crypto';
import { buildPage } from './fakeServer';

export function buildDocument(fields) {
  return {
    id: randomUUID(),
    scope: 'driver',
    jobId: null,
    driverName: 'Sipho Mahlangu',
    title: 'Driving permit',
    type: 'Permit',
    objectKey: randomUUID(),
    mime: 'application/pdf',
    expiresOn: null,
    ...fields,
  };
}

export function serveDocuments(server, documents) {
  server.setHandler('GET /documents', ({ params }) => ({
    data: buildPage(documents.filter((document) => !params.scope || document.scope === params.scope)),
  }));
}
