import { createAuthRouter } from './auth.js';
import { createHealthRouter } from './health.js';
import { createInvitationsRouter } from './invitations.js';
import { createJobsRouter } from './jobs.js';
import { createMediaRouter } from './media.js';
import { createProfileRouter } from './profile.js';
import { createProofsRouter } from './proofs.js';
import { createTrackingRouter } from './tracking.js';
import { createUsersRouter } from './users.js';

export function createRouters(dependencies) {
  return [
    // First, because position requests outnumber all others and Express tries the routers in order.
    createTrackingRouter(dependencies),
    createAuthRouter(dependencies),
    createHealthRouter(dependencies),
    createInvitationsRouter(dependencies),
    createJobsRouter(dependencies),
    createMediaRouter(dependencies),
    createProfileRouter(dependencies),
    createProofsRouter(dependencies),
    createUsersRouter(dependencies),
  ];
}
