import { Router } from 'express';
import {
  addDocument,
  deleteDocument,
  editDocument,
  getDocument,
  listDocuments,
} from '../services/documents/documents.js';
import { listVehicleWarnings } from '../services/documents/vehicleWarnings.js';
import { getUploadPath } from './multipart.js';

export function createDocumentsRouter(dependencies) {
  const router = Router();

  router.get('/documents', async (request, response) => {
    response.json(await listDocuments(dependencies, request.user, request.query));
  });

  router.post('/documents', async (request, response) => {
    const uploadPath = getUploadPath(request);
    response.status(201).json(await addDocument(dependencies, request.user, request.body, uploadPath));
  });

  router.get('/documents/:id', async (request, response) => {
    response.json(await getDocument(dependencies, request.user, request.params.id));
  });

  router.patch('/documents/:id', async (request, response) => {
    response.json(await editDocument(dependencies, request.user, request.params.id, request.body));
  });

  router.delete('/documents/:id', async (request, response) => {
    await deleteDocument(dependencies, request.user, request.params.id);
    response.status(204).end();
  });

  router.get('/vehicle-warnings', async (request, response) => {
    response.json(
      await listVehicleWarnings(dependencies, request.user, request.query.registrations.split(',')),
    );
  });

  return router;
}
