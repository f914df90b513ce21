import { Router } from 'express';
import { addProof } from '../services/proofs/proofs.js';
import { getProofDetail, listPendingProofs, reviewProof } from '../services/proofs/review.js';
import { getUploadPath, parseOptionalDecimal } from './multipart.js';

export function createProofsRouter(dependencies) {
  const router = Router();

  router.get('/proofs', async (request, response) => {
    response.json(await listPendingProofs(dependencies, request.user, request.query));
  });

  router.get('/proofs/:id', async (request, response) => {
    response.json(await getProofDetail(dependencies, request.user, request.params.id));
  });

  router.post('/proofs', async (request, response) => {
    const input = {
      ...request.body,
      weightT: parseOptionalDecimal(request.body.weightT),
      lat: parseOptionalDecimal(request.body.lat),
      lng: parseOptionalDecimal(request.body.lng),
    };
    response.status(201).json(await addProof(dependencies, request.user, input, getUploadPath(request)));
  });

  router.post('/proofs/:id/review', async (request, response) => {
    response.json(await reviewProof(dependencies, request.user, request.params.id, request.body));
  });

  return router;
}
