import { createAuthRouter } from './auth.js';
import { createDispatchRouter } from './dispatch.js';
import { createDocumentsRouter } from './documents.js';
import { createGeographyRouter } from './geography.js';
import { createHealthRouter } from './health.js';
import { createInvitationsRouter } from './invitations.js';
import { createIssuesRouter } from './issues.js';
import { createJobsRouter } from './jobs.js';
import { createMediaRouter } from './media.js';
import { createMessagesRouter } from './messages.js';
import { createNotificationsRouter } from './notifications.js';
import { createProfileRouter } from './profile.js';
import { createProofsRouter } from './proofs.js';
import { createReportsRouter } from './reports.js';
import { createTrackingRouter } from './tracking.js';
import { createUsersRouter } from './users.js';

export function createRouters(dependencies) {
  return [
    // First, because position requests outnumber all others and Express tries the routers in order.
    createTrackingRouter(dependencies),
    createAuthRouter(dependencies),
    createDispatchRouter(dependencies),
    createDocumentsRouter(dependencies),
    createGeographyRouter(dependencies),
    createHealthRouter(dependencies),
    createInvitationsRouter(dependencies),
    createIssuesRouter(dependencies),
    createJobsRouter(dependencies),
    createMediaRouter(dependencies),
    createMessagesRouter(dependencies),
    createNotificationsRouter(dependencies),
    createProfileRouter(dependencies),
    createProofsRouter(dependencies),
    createReportsRouter(dependencies),
    createUsersRouter(dependencies),
  ];
}
