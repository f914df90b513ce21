import { Router } from 'express';
import { getSampleDriverList, previewDriverImport } from '../../services/accounts/driverImports.js';
import { createInvitation, createInvitationBatch } from '../../services/accounts/invitationCreation.js';
import {
  listPendingInvitations,
  renewInvitation,
  revokeInvitation,
} from '../../services/accounts/invitations.js';
import { sendInvitationSms } from '../../services/accounts/invitationSms.js';
import { issueInvitationCode } from '../../services/accounts/staffCodes.js';
import { getUploadPath } from '../multipart.js';

export function createInvitationsRouter(dependencies) {
  const router = Router();

  router.get('/invitations', async (request, response) => {
    response.json(await listPendingInvitations(dependencies, request.user, request.query));
  });

  router.post('/invitations', async (request, response) => {
    response.status(201).json(await createInvitation(dependencies, request.user, request.body));
  });

  router.post('/invitations/:id/revoke', async (request, response) => {
    response.json(await revokeInvitation(dependencies, request.user, request.params.id));
  });

  router.post('/invitations/:id/renew', async (request, response) => {
    response.json(await renewInvitation(dependencies, request.user, request.params.id));
  });

  router.post('/invitations/:id/sms', async (request, response) => {
    response.json(await sendInvitationSms(dependencies, request.user, request.params.id));
  });

  router.post('/invitations/:id/sign-in-code', async (request, response) => {
    response.json(await issueInvitationCode(dependencies, request.user, request.params.id));
  });

  router.post('/invitation-batches', async (request, response) => {
    response.status(201).json(await createInvitationBatch(dependencies, request.user, request.body));
  });

  router.post('/driver-imports', async (request, response) => {
    response.json(
      await previewDriverImport(dependencies, request.user, request.body, getUploadPath(request)),
    );
  });

  router.get('/driver-imports/sample.csv', (request, response) => {
    const content = getSampleDriverList(request.user);
    response.attachment('drivers.csv').send(content);
  });

  return router;
}
