import { Router } from 'express';
import {
  getStatementDraft,
  listDraftLines,
  listExcludedJobs,
  listStatementDrafts,
  setStandingWaiver,
} from '../../services/orders/drafts.js';
import {
  closeStatement,
  getStatement,
  listStatementLines,
  listStatements,
  voidStatement,
} from '../../services/orders/statements.js';

function readDraft({ params, query }) {
  return { transporterId: params.id, endDate: query.endDate };
}

export function createStatementsRouter(dependencies) {
  const router = Router();

  router.get('/statement-drafts', async (request, response) => {
    response.json(await listStatementDrafts(dependencies, request.user));
  });

  router.get('/statement-drafts/:id', async (request, response) => {
    response.json(await getStatementDraft(dependencies, request.user, readDraft(request)));
  });

  router.get('/statement-drafts/:id/lines', async (request, response) => {
    response.json(await listDraftLines(dependencies, request.user, readDraft(request), request.query));
  });

  router.get('/statement-drafts/:id/excluded-jobs', async (request, response) => {
    response.json(await listExcludedJobs(dependencies, request.user, readDraft(request), request.query));
  });

  router.put('/jobs/:id/standing-waiver', async (request, response) => {
    await setStandingWaiver(dependencies, request.user, request.params.id, request.body);
    response.status(204).end();
  });

  router.get('/statements', async (request, response) => {
    response.json(await listStatements(dependencies, request.user, request.query));
  });

  router.post('/statements', async (request, response) => {
    response.status(201).json(await closeStatement(dependencies, request.user, request.body));
  });

  router.get('/statements/:id', async (request, response) => {
    response.json(await getStatement(dependencies, request.user, request.params.id));
  });

  router.get('/statements/:id/lines', async (request, response) => {
    response.json(await listStatementLines(dependencies, request.user, request.params.id, request.query));
  });

  router.post('/statements/:id/void', async (request, response) => {
    response.json(await voidStatement(dependencies, request.user, request.params.id, request.body));
  });

  return router;
}
